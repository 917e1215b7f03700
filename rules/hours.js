import { instantIn } from './calendar.js';
import { addDays } from './dates.js';
import { DAY, DEFAULT_LONGEST_SHIFT_HOURS, HOUR, OVERDUE_GRACE } from './limits.js';

/** Standard hours on a date as `{start, end}`, or null for someone who has none. */
function spanOn(date, { timeZone, stdStart, stdEnd }) {
  if (!stdStart) return null;
  return {
    start: instantIn(timeZone, date, stdStart),
    end: instantIn(timeZone, stdEnd < stdStart ? addDays(date, 1) : date, stdEnd),
  };
}

/**
 * One member's hours: the team's, or their own where their `hoursHistory` (`[{from, hours}]`, oldest
 * first) has any. Replays take this and not the team's `calendar`, so none can use the wrong hours.
 */
export function createHours(calendar, ownHistory) {
  const newestFirst = [...ownHistory].reverse();

  const termsAt = (ms, date = calendar.dateOf(ms)) => ({
    longestShiftHours: DEFAULT_LONGEST_SHIFT_HOURS,
    ...calendar.entryAt(ms),
    ...newestFirst.find(({ from }) => from <= date)?.hours,
  });

  /** The standard hours `{start, end}` that a shift is measured against, or null if there are none. */
  function standardHoursFor(shiftStart, shiftEnd) {
    const date = calendar.dateOf(shiftStart);
    const terms = termsAt(shiftStart, date);
    if (!terms.stdStart) return null;
    const dateBefore = addDays(date, -1);
    const dayBefore = spanOn(dateBefore, termsAt(shiftStart - DAY, dateBefore));
    if (dayBefore && shiftStart >= dayBefore.start && shiftStart < dayBefore.end) return dayBefore;
    const dayAfter = spanOn(addDays(date, 1), terms);
    const insideDayAfter = Math.min(shiftEnd, dayAfter.end) - Math.max(shiftStart, dayAfter.start);
    return insideDayAfter * 2 > shiftEnd - shiftStart ? dayAfter : spanOn(date, terms);
  }

  /** When a shift that began at `start` passes the longest normal shift, and when it turns overdue. */
  function limitsOf(start) {
    const longAt = start + termsAt(start).longestShiftHours * HOUR;
    return { longAt, overdueAt: longAt + OVERDUE_GRACE };
  }

  return { calendar, standardHoursFor, limitsOf };
}
