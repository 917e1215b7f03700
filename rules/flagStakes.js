import { minutesBetween, minutesOfStretch, stretchesOf, workedUntilLastPunch } from './segments.js';
import { SHIFT_OPENERS, STATE_AFTER } from './statusFlow.js';

// What rides on one cause of a flag. A row of flagKinds.js names one of these as its `stake`.

/**
 * @typedef {object} Place Where a cause's punch stands in its day. Its neighbours are steps: `{punch, time}`.
 * @property {Punch} punch With its `time`.
 * @property {?object} previous With `next`: the punches beside it that are not voided.
 * @property {?object} counted The last one before it that counts.
 * @property {?Shift} shift The shift that it counts in.
 * @property {object} part The day's part of the replay, under the member's `hours`.
 */

/**
 * @typedef {object} Stake Times are epoch milliseconds.
 * @property {?number} minutes Null if the punches do not tell.
 * @property {'unpaid'|'added'|'doubted'} effect Those minutes are not paid; were added to the pay by hand,
 *   or if negative taken off it; or are paid as they stand.
 * @property {?number} [from] With `to`: the span, or the old and the new time.
 */

const isPaidAfter = (step) => ['working', 'traveling'].includes(STATE_AFTER[step?.punch.type]);
const ENDS_WORK = ['break_start', 'site_switch', 'travel_start', 'arrive', 'clock_out'];

const span = (effect, from, to) => ({ effect, minutes: minutesBetween(from, to), from, to });

export const nothing = () => ({ effect: 'doubted', minutes: 0 });

export const unknown = () => ({ effect: 'doubted', minutes: null });

/** All that its shift pays. A punch that does not count pays nothing. */
export function wholeShift({ shift }) {
  if (!shift) return nothing();
  if (shift.state !== 'done') return { ...unknown(), from: shift.start };
  const to = shift.steps.at(-1).time;
  return { effect: 'doubted', minutes: workedUntilLastPunch(shift), from: shift.start, to };
}

export function firstStay({ shift }) {
  const [stay] = stretchesOf(shift);
  const minutes = stay.end && minutesOfStretch(stay, stay.end, shift).workedMin;
  return { effect: 'doubted', minutes, from: stay.start, to: stay.end };
}

export const unclosedShift = ({ time }) => ({ effect: 'unpaid', minutes: null, from: time });

export const breakBefore = ({ counted, time }) => span('unpaid', counted.time, time);

export const tripBefore = ({ counted, time }) => span('doubted', counted.time, time);

/** The time since the punch before. It is lost if this one says that it was worked, and it is not paid. */
export function uncountedPunch({ punch, time, previous, next, counted }) {
  if (isPaidAfter(counted)) return span('doubted', previous.time, time);
  const isOffTheClock = !counted || counted.punch.type === 'clock_out';
  if (SHIFT_OPENERS.includes(punch.type) && isOffTheClock && !isPaidAfter(previous)) {
    return next ? nothing() : unclosedShift({ time });
  }
  if (!previous) return { effect: 'unpaid', minutes: null, to: time };
  return ENDS_WORK.includes(punch.type) ? span('unpaid', previous.time, time) : nothing();
}

/** How far another maker's punch lies from the one that counts, or the break that only one of them has. */
export function otherVersion({ punch, time, counted, next }) {
  if (punch.rejectReason) return span('doubted', counted.time, time);
  return next ? span('doubted', time, next.time) : unknown();
}

/** What the pay gains when a punch moves from one time to another. */
function move({ punch, counted }, from, to) {
  const sign = Number(isPaidAfter(counted)) - Number(isPaidAfter({ punch }));
  const minutes = minutesBetween(from, to);
  return sign === 0
    ? { effect: 'doubted', minutes: Math.abs(minutes), from, to }
    : { effect: 'added', minutes: sign * minutes, from, to };
}

/** What an entered time pays beyond what the tap's own time would have. */
export function enteredTime(place) {
  const { punch, time, counted, next, shift } = place;
  const isSameTap = (step) => step?.punch.tappedAt === punch.tappedAt;
  if (!shift || isSameTap(counted)) return nothing();
  if (punch.type === 'break_start' && isSameTap(next)) {
    return { ...span('added', time, next.time), minutes: minutesBetween(next.time, time) };
  }
  const tappedAt = Date.parse(punch.tappedAt);
  // A shift that is closed only the next day would have been paid up to its last punch.
  const isAfterwards = punch.type === 'clock_out' && tappedAt >= shift.overdueAt;
  return move(place, isAfterwards ? counted.time : tappedAt, time);
}

export function ownEdit(place) {
  const { punch, time, shift } = place;
  if (!shift) return unknown();
  if (!punch.originalDeviceTime || punch.source === 'correction') return wholeShift(place);
  // The two punches of a clock-in with travel move together, and so share one stake.
  const counted = time === shift.start ? undefined : place.counted;
  return move({ punch, counted }, Date.parse(punch.originalDeviceTime), time);
}
