import { OFFERED, readEntriesOfAll } from '../outbox.js';
import { readPartOfAll } from '../savedCopy.js';
import { entriesForWholeCrew } from './lostCrewEntries.js';
import { entriesForAllOf } from './lostEntries.js';

// A restore erases whoever joined since the backup. They come back as a new member, often with a new
// account, and what the phone holds for the old one can then only be sent as the new one's.

function asRestored({ userId: _userId, key: _key, ...entry }) {
  const restored = (punch) => ({
    ...punch,
    ...(punch.siteId && entry.siteName && { siteName: entry.siteName }),
    restored: true,
  });
  return entry.punches ? { ...entry, punches: entry.punches.map(restored) } : entry;
}

/**
 * Moves what the phone holds of this person's earlier membership of the same team into their outbox,
 * set aside as `OFFERED`: nothing changes hands until they send it. What they tapped for others
 * stays those people's.
 */
export async function offerFormerRecords(member, { storage, outbox, userId }) {
  const isFormer = ({ memberId, owner, ...record }) =>
    memberId !== member.id &&
    owner?.orgId === member.orgId &&
    (record.userId === userId || owner.email === member.email);
  const logs = (await readPartOfAll(storage, 'log')).filter(isFormer);
  const crews = (await readPartOfAll(storage, 'crew')).filter((crew) =>
    isFormer({ ...crew, memberId: crew.leadId }),
  );
  const hasFormerLog = ({ memberId }) => logs.some((log) => log.memberId === memberId);
  const unsent = (await readEntriesOfAll(storage)).filter((e) => isFormer(e) || hasFormerLog(e));

  for (const { order: _order, ...entry } of [
    ...logs.flatMap(entriesForAllOf),
    ...crews.flatMap(entriesForWholeCrew),
    ...unsent.map(asRestored),
  ]) {
    await outbox.add({ ...entry, memberId: member.id, owner: undefined, problem: OFFERED });
  }
  const moved = [...logs, ...crews, ...unsent.filter((entry) => entry.userId !== userId)];
  if (moved.length > 0) await storage.remove(moved.map(({ key }) => key));
}
