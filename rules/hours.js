import { instantIn } from './calendar.js';
import { addDays, LAST_DATE } from './dates.js';
import { DAY, DEFAULT_LONGEST_SHIFT_HOURS, HOUR, MINUTE, OVERDUE_GRACE } from './limits.js';
import { weekOf } from './periods.js';
import { standardMinutesOf } from './standardDay.js';
import { createExemptions } from './upgrades.js';

const LAST_WHOLE_WEEK = addDays(LAST_DATE, -7);

/** Standard hours on a date as `{start, end}`, or null for someone who has none. */
function spanOn(date, { timeZone, stdStart, stdEnd }) {
  if (!stdStart) return null;
  return {
    start: instantIn(timeZone, date, stdStart),
    end: instantIn(timeZone, stdEnd < stdStart ? addDays(date, 1) : date, stdEnd),
  };
}

/** A standard day with a little to spare is always a normal shift. */
export const leastLongestShiftOf = (terms) =>
  terms.stdStart ? standardMinutesOf(terms) * MINUTE + 2 * HOUR : 0;

/** The longest normal shift under these terms, in milliseconds. */
export const longestShiftOf = (terms) =>
  Math.max(terms.longestShiftHours * HOUR, leastLongestShiftOf(terms));

/** Gives a date's `{from, to, limitMin}` if overtime goes by the week then, and otherwise null. */
function createWeeklyRules(calendar, team) {
  if (!team.hoursHistory?.some(({ weeklyOvertimeHours }) => weeklyOvertimeHours)) return () => null;
  const known = new Map();
  return (date) => {
    const week = weekOf(date, team);
    if (!known.has(week.to)) {
      // Read on its last day, so that a week has one rule even after its anchor or the zone has moved.
      const { weeklyOvertimeHours: hours } = calendar.entryAt(calendar.startOf(week.to) + DAY / 2);
      known.set(week.to, hours ? { ...week, limitMin: Math.round(hours * 60) } : null);
    }
    return known.get(week.to);
  };
}

/**
 * One member's hours: the team's, or their own where their `hoursHistory` (`[{from, hours}]`, oldest
 * first) has any. Replays take this and not the team's `calendar`, so none can use the wrong hours.
 * The `team` gives its weeks and its `upgrades`.
 */
export function createHours(calendar, ownHistory, team = {}) {
  const newestFirst = [...ownHistory].reverse();
  const weeklyRuleOn = createWeeklyRules(calendar, team);
  const { holds, mayRaise } = createExemptions(team.upgrades ?? [], calendar);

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

  /**
   * When a shift that began at `start` passes the longest normal shift and when it turns overdue,
   * and the longest break that is paid in it.
   */
  function limitsOf(start) {
    const terms = termsAt(start);
    const longest = longestShiftOf(terms);
    const awaited = holds('overdue_by_standard_day', start)
      ? longest
      : terms.longestShiftHours * HOUR;
    const overdueAt = start + awaited + OVERDUE_GRACE;
    const longAt = Math.min(start + longest, overdueAt);
    return { longAt, overdueAt, paidBreakMinutes: terms.paidBreakMinutes ?? 0 };
  }

  /** The dates to replay so that the overtime of `{from, to}` comes out right. */
  const withWholeWeeks = ({ from, to }) => ({
    from: weeklyRuleOn(from)?.from ?? from,
    to: (to < LAST_WHOLE_WEEK && weeklyRuleOn(to)?.to) || to,
  });

  return { calendar, standardHoursFor, limitsOf, weeklyRuleOn, withWholeWeeks, mayRaise };
}
