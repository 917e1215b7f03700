import { firstDateAffectedBy, SHIFT_LAPSES_AFTER } from '#rules';

import { catchUp, saveRecounts } from './recounts.js';
import { rewriteExcerpt } from './rewrite.js';
import { lockLog, raiseVersion, saveMemberRow } from './writer.js';

// The only writer of punches, days, their history and a member's standing. Each change replays an
// excerpt of the member's log, under the lock on their row, and stores what came out differently.

export { isRecorded, recordEvent } from './audit.js';
export { raiseTeamVersions, watchDaysThrough } from './dayChanges.js';
export { markDay } from './marks.js';
export { finishRecounts, requestRebuild, requestRecount, upgradeDays } from './recounts.js';
export { createExcerptCache } from './excerpts.js';
export { lockLog, saveMemberRow } from './writer.js';

/** Locks a member's log. A change of hours takes the same lock, so the writer's are current. */
export async function openWriter(trx, memberId, now) {
  const writer = await lockLog(trx, memberId, now);
  await catchUp(writer);
  return writer;
}

/** Tells a member's phones to pull. */
export async function raiseMemberVersion(trx, memberId, now) {
  const writer = await lockLog(trx, memberId, now);
  raiseVersion(writer);
  await saveMemberRow(writer);
}

/** The dates `{from, to}` to rewrite when punches at these instants, old or new, change. */
export const datesAround = (times, calendar, standing) => ({
  from: firstDateAffectedBy(Math.min(...times), calendar, standing),
  to: calendar.dateOf(Math.max(...times) + SHIFT_LAPSES_AFTER),
});

/**
 * Replaces the punches dated `from` to `to`, and a few days on, with `edit(punches)`, which may add
 * and alter but not drop, and records the `cause` (see audit.js) in the history of each day.
 * Resolves with the punches that were `written`, and those of them that are newly `accepted`.
 */
export async function rewriteLog(writer, range, edit, cause) {
  if (!cause?.op) throw new TypeError('A change to a log needs a cause');
  await catchUp(writer);
  const { written, accepted, resumeFrom } = await rewriteExcerpt(writer, range, { edit, cause });
  if (resumeFrom) await saveRecounts(writer, { from: resumeFrom, cause });
  return { written, accepted };
}
