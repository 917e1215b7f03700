import { toInstant } from './dates.js';
import { FLAGS } from './flagKinds.js';
import { flagCausesOf } from './flags.js';
import { segmentsOf } from './segments.js';
import { isOverdue } from './statusFlow.js';
import { totalsOf } from './totals.js';

function dayOf({ date, punches, shifts }, hours, now) {
  const segments = shifts.flatMap((shift) => segmentsOf(shift, hours, now));
  const causes = flagCausesOf(punches, shifts, now);
  const lastShift = shifts.at(-1);
  return {
    date,
    status: !lastShift || isOverdue(lastShift, now) ? 'not_started' : lastShift.state,
    clockInAt: lastShift ? toInstant(shifts[0].start) : null,
    clockOutAt: segments.at(-1)?.end ?? null,
    ...totalsOf(segments),
    segments,
    flags: FLAGS.filter((flag) => causes.some((cause) => cause.flag === flag)),
    causes,
  };
}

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
