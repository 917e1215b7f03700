import { readEntriesOfAll } from '../sync/outbox.js';

// What a phone stores for an account is keyed as KIND/USER_ID, or below that.
const userIdIn = (key) => /^[^/]+\/([0-9a-f-]{36})(\/|$)/.exec(key)?.[1];

// A server from before this call cannot tell.
const noneIfUnknown = (error) => (error.code === 'not_found' ? [] : Promise.reject(error));

/**
 * Drops all that the phone holds of accounts which were deleted on another device, and gives their
 * ids. It would otherwise pass for what a restored server has lost.
 */
export async function forgetDeletedAccounts({ storage, calls, photoFiles }, presentUserId) {
  const keys = await storage.keys('');
  const others = [...new Set(keys.map(userIdIn))].filter((id) => id && id !== presentUserId);
  if (others.length === 0) return [];
  const deleted = await calls.findDeleted(others).catch(noneIfUnknown);
  for (const { id, kind, userId } of await readEntriesOfAll(storage)) {
    if (kind === 'photo' && deleted.includes(userId)) await photoFiles.remove(id);
  }
  if (deleted.length > 0)
    await storage.remove(keys.filter((key) => deleted.includes(userIdIn(key))));
  return deleted;
}
