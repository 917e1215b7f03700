import { CLOCK_TOLERANCE, FUTURE_LIMIT, LATE_AFTER, MINUTE, OVERDUE_AFTER } from './limits.js';
import { minutesBetween } from './segments.js';
import { isOverdue, SHIFT_OPENERS } from './statusFlow.js';

export const FLAGS = [
  'rejected_punch',
  'missing_clock_out',
  'long_shift',
  'clock_skew',
  'time_entered',
  'late_arrival',
];

/** What the server decides about a punch once, when it first arrives. Times are epoch milliseconds. */
export function judgeReceipt(punch, { now, sentAt, deactivatedAt }) {
  const time = Date.parse(punch.deviceTime);
  const madeAt = punch.tappedAt ? Date.parse(punch.tappedAt) : time;
  const isDeactivated = typeof deactivatedAt === 'number';

  let rejectReason = null;
  if (time - now > FUTURE_LIMIT) rejectReason = 'future';
  else if (isDeactivated && time > deactivatedAt && SHIFT_OPENERS.includes(punch.type)) {
    rejectReason = 'inactive';
  }

  const receiptFlags = [];
  if (Math.abs(sentAt - now) > CLOCK_TOLERANCE) receiptFlags.push('clock_skew');
  if (now - madeAt > LATE_AFTER || isDeactivated) receiptFlags.push('late_arrival');
  return { rejectReason, receiptFlags };
}

function flagsOn(punch) {
  if (punch.rejectReason === 'voided') return [];
  const flags = punch.rejectReason ? ['rejected_punch'] : [];
  // Once an admin has set the time, the phone's clock no longer matters.
  if (punch.originalDeviceTime) return flags;
  const gap = punch.tappedAt ? Date.parse(punch.tappedAt) - Date.parse(punch.deviceTime) : 0;
  if (Math.abs(gap) > CLOCK_TOLERANCE) flags.push('time_entered');
  return flags.concat(punch.receiptFlags ?? []);
}

function causesInShift(shift, now) {
  const last = shift.steps.at(-1);
  if (isOverdue(shift, now)) return [{ flag: 'missing_clock_out', punch: shift.steps[0].punch }];
  const isLong = minutesBetween(shift.start, last.time) * MINUTE > OVERDUE_AFTER;
  return isLong && shift.state === 'done' ? [{ flag: 'long_shift', punch: last.punch }] : [];
}

export const isAccepted = (flag, punch) => Boolean(punch.acceptedFlags?.includes(flag));

/**
 * Why a day is flagged: `[{flag, punchId}]`. Each cause hangs on a punch, and an admin's
 * acceptance is kept in that punch's `acceptedFlags`, so a new cause raises the flag again.
 */
export function flagCausesOf(punches, shifts, now) {
  return [
    ...punches.flatMap((punch) => flagsOn(punch).map((flag) => ({ flag, punch }))),
    ...shifts.flatMap((shift) => causesInShift(shift, now)),
  ]
    .filter(({ flag, punch }) => !isAccepted(flag, punch))
    .map(({ flag, punch }) => ({ flag, punchId: punch.id }));
}

/** The instant from which a cause of a replay's day applies: only a missing clock-out has to wait. */
export function causeAppliesFrom({ flag, punchId }, { shifts }) {
  if (flag !== 'missing_clock_out') return 0;
  return shifts.find(({ steps }) => steps[0].punch.id === punchId).start + OVERDUE_AFTER;
}
