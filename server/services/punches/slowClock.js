import { CLOCK_TOLERANCE, DAY, FUTURE_LIMIT, MAX_BATCH, replayLog } from '#rules';

import { datesAround, rewriteLog, saveMemberRow } from '../../punchLog/index.js';

// A punch from the future means that the phone's clock is fast, or that the server's is slow. What
// follows tells them apart: a server that is put right leaps past those punches between two contacts.
// `futureUntil` on the member's row is the time of the latest one.

const LOOK_BACK = 14 * DAY;
const CAUSE = { op: 'clock_mended', byMemberId: null };

/** A punch that is ahead of `sentAt` too was dated wrongly by the phone's own account. */
export function noteFuturePunches({ memberRow }, punches, sentAt) {
  for (const { rejectReason, deviceTime } of punches) {
    if (rejectReason !== 'future' || Date.parse(deviceTime) > sentAt + CLOCK_TOLERANCE) continue;
    memberRow.futureUntil = Math.max(memberRow.futureUntil, Date.parse(deviceTime));
  }
}

export const hasFutureCome = ({ futureUntil }, now) =>
  futureUntil !== null && futureUntil <= now + CLOCK_TOLERANCE;

/** Counts them all, unless that would leave any punch out of sequence. They stay flagged `clock_skew`. */
function counting(ids, punches, hours) {
  const counted = punches.map((punch) =>
    ids.has(punch.id) ? { ...punch, rejectReason: null } : punch,
  );
  const mustCount = new Set(counted.filter((punch) => !punch.rejectReason).map(({ id }) => id));
  const isBroken = ({ id, rejectReason }) => rejectReason && mustCount.has(id);
  return replayLog(counted, hours).punches.some(isBroken) ? punches : counted;
}

/** At a contact with the member's phone, before `lastSeenAt` moves. An admin's verdict stands. */
export async function countIfServerWasSlow(writer) {
  const { trx, memberId, memberRow, calendar, hours, now } = writer;
  if (!hasFutureCome(memberRow, now)) return;
  const { futureUntil, lastSeenAt } = memberRow;
  memberRow.futureUntil = null;
  await saveMemberRow(writer);
  if (futureUntil - lastSeenAt <= FUTURE_LIMIT) return;

  const rows = await trx
    .selectFrom('punches')
    .select(['id', 'deviceTime'])
    .where((eb) => eb.and({ memberId, rejectReason: 'future' }))
    .where('date', '>=', calendar.dateOf(futureUntil - LOOK_BACK))
    .where('acceptedFlags', 'is', null)
    .where('deviceTime', '<=', futureUntil)
    .limit(MAX_BATCH)
    .execute();
  if (rows.length === 0) return;
  const ids = new Set(rows.map(({ id }) => id));
  const times = rows.map(({ deviceTime }) => deviceTime);
  const edit = (punches) => counting(ids, punches, hours);
  await rewriteLog(writer, datesAround(times, calendar), edit, CAUSE);
}
