import { isFar } from './distance.js';
import { flagKindOf } from './flagKinds.js';
import {
  CLOCK_TOLERANCE,
  FUTURE_LIMIT,
  LATE_AFTER,
  LONG_BREAK_AFTER,
  LONG_TRAVEL_AFTER,
  MINUTE,
} from './limits.js';
import { disputedBreaksIn } from './makers.js';
import { minutesBetween, stretchesOf } from './segments.js';
import { isOverdue, SHIFT_OPENERS } from './statusFlow.js';

/** The reasons that `judgeReceipt` gives. An admin can count such a punch after all. */
export const REFUSED_ON_ARRIVAL = ['future', 'inactive', 'not_leading'];

/**
 * What the server decides about a punch once, when it first arrives. Times are epoch milliseconds.
 * `leadUntil` is when the right of the crew lead who sent it ended.
 */
export function judgeReceipt(punch, { now, sentAt, deactivatedAt, leadUntil = Infinity }) {
  const time = Date.parse(punch.deviceTime);
  const madeAt = punch.tappedAt ? Date.parse(punch.tappedAt) : time;
  const isDeactivated = typeof deactivatedAt === 'number';

  let rejectReason = null;
  if (time - now > FUTURE_LIMIT) rejectReason = 'future';
  else if (Math.max(time, madeAt) > leadUntil) rejectReason = 'not_leading';
  else if (isDeactivated && time > deactivatedAt && SHIFT_OPENERS.includes(punch.type)) {
    rejectReason = 'inactive';
  }

  const isClockWrong =
    Math.abs(sentAt - now) > CLOCK_TOLERANCE ||
    Math.max(time, madeAt) - now > CLOCK_TOLERANCE ||
    punch.clockWentBack;
  const receiptFlags = [];
  if (isClockWrong) receiptFlags.push('clock_skew');
  if (now - madeAt > LATE_AFTER || isDeactivated || leadUntil !== Infinity)
    receiptFlags.push('late_arrival');
  if (punch.restored) receiptFlags.push('restored');
  return { rejectReason, receiptFlags };
}

/** Whether a member's relabelling of a punch, arriving `now`, is late. */
export const isRelabelledLate = (punch, now) => now - Date.parse(punch.deviceTime) > LATE_AFTER;

function flagsOn(punch) {
  const { receiptFlags = [] } = punch;
  if (punch.rejectReason === 'duplicate') return [];
  if (punch.undoneAt) return receiptFlags;
  // Voiding can add to one's own pay too, by taking out a break.
  if (punch.rejectReason === 'voided') return receiptFlags.filter((flag) => flag === 'own_edit');
  const gap = punch.tappedAt ? Date.parse(punch.tappedAt) - Date.parse(punch.deviceTime) : 0;
  const flags = [
    punch.rejectReason &&
      (punch.rejectReason === 'other_version' ? 'two_versions' : 'rejected_punch'),
    Math.abs(gap) > CLOCK_TOLERANCE && 'time_entered',
    ...receiptFlags,
  ].filter((flag) => flag && !(punch.originalDeviceTime && flagKindOf(flag).doubtsTime));
  if (punch.relabelledLateAt && !flags.includes('late_arrival')) flags.push('late_arrival');
  return flags;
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

function beganFarFromSite(shift) {
  const [{ punch }] = shift.steps;
  if (!isFar(punch)) return false;
  const [{ kind, siteId, start, end }] = stretchesOf(shift);
  const wasLeftAtOnce = end !== null && minutesBetween(start, end) <= 1;
  // A phone knows of a new site before the server has measured to it.
  return kind === 'work' && siteId === punch.distanceSiteId && !wasLeftAtOnce;
}

/** `[{flag, punch, span}]`. The `span` of what ran too long is its start and end, as text. */
function causesInShift(shift, now) {
  const { start, longAt, state, steps } = shift;
  const causes = [];
  for (let at = 1; at < steps.length; at++) {
    const [previous, step] = [steps[at - 1], steps[at]];
    const flag = flagOnStep(step, previous);
    if (flag) causes.push({ flag, punch: step.punch, span: `${previous.time}-${step.time}` });
  }
  if (beganFarFromSite(shift)) causes.push({ flag: 'far_from_site', punch: steps[0].punch });
  for (const punch of disputedBreaksIn(shift)) causes.push({ flag: 'two_versions', punch });
  const last = steps.at(-1);
  if (isOverdue(shift, now)) causes.push({ flag: 'missing_clock_out', punch: steps[0].punch });
  if (state === 'done' && isOver(longAt - start, start, last.time)) {
    causes.push({ flag: 'long_shift', punch: last.punch, span: `${start}-${last.time}` });
  }
  return causes;
}

const lapses = (flag) => flagKindOf(flag).lapses;

const spansIn = ({ shifts }) =>
  new Map(
    shifts
      .flatMap((shift) => causesInShift(shift, Infinity))
      .map(({ flag, punch, span }) => [flag + punch.id, span]),
  );

/**
 * An admin accepts a long break, trip or shift as they saw it. Gives the replay's punches without
 * the acceptances of those that are gone or differ from `replayBefore()`, or null if none was accepted.
 */
export function withoutLapsedAcceptances(replay, replayBefore) {
  const hasAny = ({ acceptedFlags }) => acceptedFlags?.some(lapses);
  if (!replay.punches.some(hasAny)) return null;
  const [before, after] = [spansIn(replayBefore()), spansIn(replay)];
  return replay.punches.map((punch) => {
    const isAsSeen = (key) => after.has(key) && before.get(key) === after.get(key);
    const stands = (flag) => !lapses(flag) || isAsSeen(flag + punch.id);
    return hasAny(punch) ? { ...punch, acceptedFlags: punch.acceptedFlags.filter(stands) } : punch;
  });
}

export const isAccepted = (flag, punch) => Boolean(punch.acceptedFlags?.includes(flag));

/**
 * Why a day is flagged: `[{flag, punchId}]`. Each cause hangs on a punch, and an admin's
 * acceptance is kept in that punch's `acceptedFlags`, so a new cause raises the flag again.
 */
export function flagCausesOf({ date, punches, shifts }, hours, now) {
  return [
    ...punches.flatMap((punch) => flagsOn(punch).map((flag) => ({ flag, punch }))),
    ...shifts.flatMap((shift) => causesInShift(shift, now)),
  ]
    .filter(({ flag, punch }) => !isAccepted(flag, punch) && hours.mayRaise(flag, date))
    .map(({ flag, punch }) => ({ flag, punchId: punch.id }));
}

/** The instant from which a cause of a replay's day applies: only a missing clock-out has to wait. */
export function causeAppliesFrom({ flag, punchId }, { shifts }) {
  if (flag !== 'missing_clock_out') return 0;
  return shifts.find(({ steps }) => steps[0].punch.id === punchId).overdueAt;
}
