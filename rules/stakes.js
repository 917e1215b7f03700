import { toInstant } from './dates.js';
import { flagKindOf } from './flagKinds.js';
import { unknown, wholeShift } from './flagStakes.js';

/** A day with no more than this at stake may be accepted along with others, unread. */
export const SMALL_STAKE_MIN = 30;

// What the punches do not tell may well be a working day.
const UNKNOWN_STAKE_MIN = 8 * 60;

const isRecord = ({ rejectReason }) => rejectReason !== 'voided' && rejectReason !== 'duplicate';

/** A map from each punch's id to its Place; see flagStakes.js. */
function placesIn(part, hours) {
  const shifts = new Map(
    part.shifts.flatMap((shift) => shift.steps.map(({ punch }) => [punch.id, shift])),
  );
  const places = new Map();
  let previous, counted;
  for (const punch of part.punches) {
    const time = Date.parse(punch.deviceTime);
    const step = { punch, time };
    // Not a spread, as in replay.js: every punch of a running shift comes through here.
    const shift = shifts.get(punch.id);
    places.set(punch.id, { punch, time, previous, counted, next: undefined, shift, part, hours });
    if (!isRecord(punch)) continue;
    if (previous) places.get(previous.punch.id).next = step;
    previous = step;
    if (!punch.rejectReason) counted = step;
  }
  return places;
}

/** The `causes` of a date's `part` of a replay, each with its `stake`. */
export function withStakes(causes, part, hours) {
  if (causes.length === 0) return causes;
  const places = placesIn(part, hours);
  return causes.map((cause) => {
    const { stake = wholeShift } = flagKindOf(cause.flag);
    const place = places.get(cause.punchId);
    return Object.assign({}, cause, { stake: place ? stake(place) : unknown() });
  });
}

const instantOrNull = (time) => (typeof time === 'number' ? toInstant(time) : null);

/**
 * What is at stake in causes from `withStakes`: `[{flag, effect, minutes, from, to}]`, with instants.
 * Causes that share a stake count once, and those of nothing not at all.
 */
export function stakesOf(causes) {
  const stakes = new Map();
  for (const { flag, stake = unknown() } of causes) {
    const { needsAnswer, neverSmall } = flagKindOf(flag);
    if (needsAnswer || (stake.minutes === 0 && !neverSmall)) continue;
    const { effect, minutes } = stake;
    const [from, to] = [stake.from, stake.to].map(instantOrNull);
    stakes.set([flag, effect, from, to].join(), { flag, effect, minutes, from, to });
  }
  return [...stakes.values()];
}

const sumOf = (stakes, minutesIn) => stakes.reduce((sum, stake) => sum + minutesIn(stake), 0);

/** How much a day's stakes matter, in minutes. Several flags often doubt the same time, so the largest tells. */
export function sizeOfStakes(stakes) {
  const sizeOf = ({ minutes }) => Math.abs(minutes ?? UNKNOWN_STAKE_MIN);
  const ofFlag = (flag) => stakes.filter((stake) => stake.flag === flag);
  const flags = new Set(stakes.map(({ flag }) => flag));
  return Math.max(0, ...[...flags].map((flag) => sumOf(ofFlag(flag), sizeOf)));
}

export const isSmallStake = (stakes) =>
  sizeOfStakes(stakes) <= SMALL_STAKE_MIN &&
  !stakes.some(({ flag }) => flagKindOf(flag).neverSmall);

/** The known minutes of the stakes with this `effect`. */
export const minutesOfEffect = (stakes, effect) =>
  sumOf(stakes, (stake) => (stake.effect === effect ? (stake.minutes ?? 0) : 0));
