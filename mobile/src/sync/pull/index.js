import { fetchChanges } from './fetchChanges.js';
import { offerFormerRecords } from './formerMembership.js';
import { giveBack } from './giveBack.js';
import { lostEntries } from './lostEntries.js';
import { saveChanges } from './saveChanges.js';

async function rescue(log, changes, parts) {
  const { member } = changes.reply;
  const lost = log.memberId === member.id ? lostEntries(log, changes) : [];
  await giveBack(lost, member.id, parts.outbox);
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
