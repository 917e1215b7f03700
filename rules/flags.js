import {
  CLOCK_TOLERANCE,
  FUTURE_LIMIT,
  LATE_AFTER,
  LONG_BREAK_AFTER,
  LONG_TRAVEL_AFTER,
  MINUTE,
} from './limits.js';
import { minutesBetween } from './segments.js';
import { isOverdue, SHIFT_OPENERS } from './statusFlow.js';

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

const isOver = (limit, start, end) => minutesBetween(start, end) * MINUTE > limit;

/** The flag on a punch that ends a break or a trip which has run too long. */
function flagOnStep({ punch, time }, previous) {
  const isAfter = (type, limit) =>
    previous.punch.type === type && isOver(limit, previous.time, time);
  if (isAfter('break_start', LONG_BREAK_AFTER)) return 'long_break';
  const neverArrived = punch.type === 'clock_out' && isAfter('travel_start', LONG_TRAVEL_AFTER);
  return neverArrived ? 'long_travel' : null;
}

function causesInShift(shift, now) {
  const { start, longAt, state, steps } = shift;
  const causes = steps
    .slice(1)
    .map((step, at) => ({ flag: flagOnStep(step, steps[at]), punch: step.punch }))
    .filter(({ flag }) => flag);
  const last = steps.at(-1);
  if (isOverdue(shift, now)) causes.push({ flag: 'missing_clock_out', punch: steps[0].punch });
  if (state === 'done' && isOver(longAt - start, start, last.time)) {
    causes.push({ flag: 'long_shift', punch: last.punch });
  }
  return causes;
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
  return shifts.find(({ steps }) => steps[0].punch.id === punchId).overdueAt;
}
