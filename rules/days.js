import { toInstant } from './dates.js';
import { FLAGS } from './flagKinds.js';
import { flagCausesOf } from './flags.js';
import { segmentsOf } from './segments.js';
import { isOverdue } from './statusFlow.js';
import { totalsOf } from './totals.js';

/** Raised whenever the same punches would give other minutes or flags. The first release was 1. */
export const RULES_VERSION = 3;

/** In the order of `FLAGS`, and then any from a newer server. */
function flagsOf(causes) {
  const raised = new Set(causes.map(({ flag }) => flag));
  return [...new Set([...FLAGS.filter((flag) => raised.has(flag)), ...raised])];
}

/** The day of one date's part of a replay (see `splitByDate`), as it stands at `now`. */
export function dayOf({ date, punches, shifts }, hours, now) {
  const segments = shifts.flatMap((shift) => segmentsOf(shift, hours, now));
  const causes = flagCausesOf({ date, punches, shifts }, hours, now);
  const lastShift = shifts.at(-1);
  return {
    date,
    status: !lastShift || isOverdue(lastShift, now) ? 'not_started' : lastShift.state,
    clockInAt: lastShift ? toInstant(shifts[0].start) : null,
    clockOutAt: segments.at(-1)?.end ?? null,
    ...totalsOf(segments),
    segments,
    flags: flagsOf(causes),
    causes,
  };
}

// A mark, `{flag, ...facts}`, is a flag that comes from outside a day's punches.

/** The `{flags, causes}` of a day with these `causes` from its punches, and these `marks`. */
export function flagsWith(causes, marks) {
  const all = [...marks.map(({ flag }) => ({ flag, punchId: null })), ...causes];
  return { flags: flagsOf(all), causes: all };
}

export const withMarks = (day, marks) => ({ ...day, ...flagsWith(day.causes, marks) });

/** One date's part in what `splitByDate` gave, punches or none. */
export const partOn = (parts, date) => parts.get(date) ?? { date, punches: [], shifts: [] };

/** A day with no punches. */
export const emptyDay = (date) => dayOf({ date, punches: [], shifts: [] });

/** A map from each date of a replay (see `replayLog`) to its `{date, punches, shifts}`. */
export function splitByDate({ punches, shifts }) {
  const byDate = new Map();
  for (const punch of punches) {
    const { date } = punch;
    if (!byDate.has(date)) byDate.set(date, { date, punches: [], shifts: [] });
    byDate.get(date).punches.push(punch);
  }
  for (const shift of shifts) byDate.get(shift.date).shifts.push(shift);
  return byDate;
}

/** A replay's days in date order, as they stand at `now`; with Infinity, as seen long afterwards. */
export function daysOf(replay, hours, now) {
  const byDate = splitByDate(replay);
  return [...byDate.keys()].sort().map((date) => dayOf(byDate.get(date), hours, now));
}
