import { toInstant } from './dates.js';
import { flagCausesOf, FLAGS } from './flags.js';
import { OVERDUE_AFTER } from './limits.js';
import { segmentsOf } from './segments.js';
import { isOverdue } from './statusFlow.js';
import { totalsOf } from './totals.js';

function dayOf({ date, punches, shifts }, calendar, now) {
  const segments = shifts.flatMap((shift) => segmentsOf(shift, calendar, now));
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

/**
 * The days of a replay (see `replayLog`) as they stand at `now`, in date order.
 * With `now` as Infinity they are as seen long afterwards, which is the same from `settlesAt` on.
 */
export function daysOf({ punches, shifts }, calendar, now) {
  const byDate = new Map();
  for (const punch of punches) {
    const { date } = punch;
    if (!byDate.has(date)) byDate.set(date, { date, punches: [], shifts: [] });
    byDate.get(date).punches.push(punch);
  }
  for (const shift of shifts) byDate.get(shift.date).shifts.push(shift);
  return [...byDate.keys()].sort().map((date) => dayOf(byDate.get(date), calendar, now));
}

/** When a day stops changing with the clock: its open shift turning overdue. Null if it has none. */
export function settlesAt({ shifts }, date) {
  const open = shifts.findLast((shift) => shift.date === date && shift.state !== 'done');
  return open ? open.start + OVERDUE_AFTER : null;
}
