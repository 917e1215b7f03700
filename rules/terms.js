import { createCalendar } from './calendar.js';
import { addDays, toInstant } from './dates.js';
import { refuseInput } from './fields.js';
import { DAY, DEFAULT_LONGEST_SHIFT_HOURS, FUTURE_LIMIT, MAX_CHANGES_OF_HOURS } from './limits.js';
import { weekOf } from './periods.js';

// A team's terms are its zone and its hours. Their history is `[{since, ...terms}]`, oldest first, and
// is stored and sent under its released name, the team's `hoursHistory`. The first entry covers all
// earlier time. A change overwrites every later entry too, so that one saved while the server's clock
// ran ahead cannot hide it.

const startOf = ({ since }) => (since === null ? -Infinity : Date.parse(since));

/** An entry's zone and hours. Earlier releases stored only some of them. */
export const termsOf = (entry) => ({
  timeZone: entry.timeZone,
  stdStart: entry.stdStart,
  stdEnd: entry.stdEnd,
  longestShiftHours: entry.longestShiftHours ?? DEFAULT_LONGEST_SHIFT_HOURS,
  weeklyOvertimeHours: entry.weeklyOvertimeHours ?? null,
  paidBreakMinutes: entry.paidBreakMinutes ?? 0,
});

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

function withoutRepeats(history, valueOf) {
  const kept = history.filter(
    (entry, at) => at === 0 || !isSame(valueOf(entry), valueOf(history[at - 1])),
  );
  if (kept.length > MAX_CHANGES_OF_HOURS) {
    refuseInput('hours:too_many_changes', { max: MAX_CHANGES_OF_HOURS });
  }
  return kept;
}

function setFrom(history, start, values) {
  const inForce = history.findLast((entry) => startOf(entry) <= start);
  const later = history.filter((entry) => startOf(entry) > start);
  return [
    ...history.filter((entry) => startOf(entry) < start),
    ...[{ ...inForce, since: toInstant(start) }, ...later].map((entry) => ({
      ...entry,
      ...values,
    })),
  ];
}

// A new zone begins after the last stored shift did, so it moves none. It takes the place of a zone
// that was chosen within a day and that no shift has used, so that a mistake leaves no trace.
// And it begins before the old zone reached a date that is yet to come, as dates never run backwards.
function zoneStart(history, timeZone, now, lastShiftStart) {
  const today = createCalendar([{ timeZone }]).dateOf(now);
  const latest = Math.min(now, createCalendar(history).startOf(addDays(today, 1)));
  const earliest = Math.min(lastShiftStart, now + FUTURE_LIMIT) + 1;
  const unused = history.find(
    (entry, at) =>
      startOf(entry) >= Math.max(earliest, now - DAY) &&
      entry.timeZone !== history[at - 1].timeZone,
  );
  return Math.min(unused ? startOf(unused) : Infinity, Math.max(latest, earliest));
}

function firstDateOfHours(hoursFrom, today) {
  if (hoursFrom > today) refuseInput('hours:from_future');
  return hoursFrom ?? today;
}

// A start and an end make sense only as a pair.
const STANDARD = ['stdStart', 'stdEnd'];
const WEEKLY = ['weeklyOvertimeHours'];
const SET_TOGETHER = [STANDARD, WEEKLY, ['longestShiftHours'], ['paidBreakMinutes']];

/**
 * A team's history after `changes` to its settings. The hours that they name apply from the date
 * `changes.hoursFrom` (by default today), the weekly rule from the start of its week under
 * `closings`, and the zone from `now`. `lastShiftStart` is when the team's latest stored shift began.
 */
export function changeHours(history, changes, now, lastShiftStart = -Infinity, closings = {}) {
  const { timeZone, ...hours } = termsOf({ ...history.at(-1), ...changes });
  const calendar = createCalendar(history);
  const today = calendar.dateOf(now);
  const from = firstDateOfHours(changes.hoursFrom, today);
  const named = SET_TOGETHER.filter((names) => names.some((name) => name in changes));
  if (named.length === 0 && !changes.timeZone) return history;
  // The standard hours that replace a weekly rule take over its whole week.
  const endsWeeklyRule = history.at(-1).weeklyOvertimeHours && !hours.weeklyOvertimeHours;
  const byWeek = endsWeeklyRule ? [WEEKLY, STANDARD] : [WEEKLY];
  let withHours = setFrom(history, calendar.startOf(today), hours);
  for (const names of named) {
    const start = calendar.startOf(byWeek.includes(names) ? weekOf(from, closings).from : from);
    withHours = setFrom(
      withHours,
      start,
      Object.fromEntries(names.map((name) => [name, hours[name]])),
    );
  }
  const withZone = setFrom(withHours, zoneStart(history, timeZone, now, lastShiftStart), {
    timeZone,
  });
  return withoutRepeats(withZone, termsOf);
}

/** The first instant at which two of a team's histories differ, or null if they never do. */
export function firstDifference(before, after) {
  const onlyIn = (history, other) =>
    history.find((entry) => !other.some((each) => isSame(entry, each)));
  const starts = [onlyIn(before, after), onlyIn(after, before)].filter(Boolean).map(startOf);
  return starts.length > 0 ? Math.min(...starts) : null;
}

/** A member's own history once they have `hours` (null for the team's), and the date `from` when. */
export function changeOwnHours(history, { hours, hoursFrom }, today) {
  const from = firstDateOfHours(hoursFrom, today);
  const entries = [
    { hours: null },
    ...history.filter((entry) => entry.from < from),
    { from, hours },
  ];
  return { from, hoursHistory: withoutRepeats(entries, (entry) => entry.hours).slice(1) };
}
