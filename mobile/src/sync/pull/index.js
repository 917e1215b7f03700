import { fetchChanges } from './fetchChanges.js';
import { offerFormerRecords } from './formerMembership.js';
import { lostEntries } from './lostEntries.js';
import { saveChanges } from './saveChanges.js';

/** Puts what the server lacks into the outbox, before the log that shows it is overwritten. */
async function rescue(log, changes, parts) {
  const { member } = changes.reply;
  const lost = log.memberId === member.id ? lostEntries(log, changes) : [];
  for (const entry of lost) await parts.outbox.add({ ...entry, memberId: member.id });
  // A change that reached the server before the lost punch that it names was refused for that.
  if (lost.length > 0) await parts.outbox.release(({ problem }) => problem.code === 'not_found');
  if (log.memberId && log.memberId !== member.id) await parts.saved.keepFormerLog(log);
  if (changes.isWhole && member.active) await offerFormerRecords(member, parts);
  return lost.length > 0;
}

/**
 * Brings the saved copy up to date with the server: settings, sites, verdicts, corrections and
 * other phones' punches. Resolves with true if it put anything back into the outbox.
 */
export async function pull(parts) {
  const from = parts.state.get();
  const changes = await fetchChanges(from, parts.calls);
  const hasRescued = Boolean(changes.reply.member) && (await rescue(from.log, changes, parts));
  await saveChanges(from, changes, parts);
  return hasRescued;
}
