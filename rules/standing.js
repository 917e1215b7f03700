import { toInstant } from './dates.js';
import { isAccepted } from './flags.js';
import { minutesOfStretch, stretchesOf, workedUntilLastPunch } from './segments.js';
import { isOverdue } from './statusFlow.js';

/** What a member's status depends on, apart from the time: small enough to store. Null with no shift. */
export function standingOf({ shifts }, calendar) {
  const shift = shifts.at(-1);
  if (!shift) return null;
  const { time: lastPunchAt, punch } = shift.steps.at(-1);
  const { byName } = punch;
  return {
    state: shift.state,
    start: shift.start,
    longAt: shift.longAt,
    overdueAt: shift.overdueAt,
    paidBreakMinutes: shift.paidBreakMinutes,
    date: shift.date,
    lastPunchAt,
    lastPunchDate: calendar.dateOf(lastPunchAt),
    // On the shift's date, up to its last punch.
    workedMin: shifts
      .filter(({ date }) => date === shift.date)
      .reduce((sum, each) => sum + workedUntilLastPunch(each), 0),
    siteId: stretchesOf(shift).at(-1).siteId,
    excused: isAccepted('missing_clock_out', shift.steps[0].punch),
    ...(byName && { byName }),
  };
}

/**
 * A member's status for Home, the board and the widgets, given the team's date `today` at `now`.
 * `date` is the day that they are in, which follows a shift past midnight.
 * `overdueSince` is the start of a shift that still waits for its clock-out.
 */
export function statusAt(standing, now, today) {
  const overdue = isOverdue(standing, now);
  if (!standing || overdue || (standing.state === 'done' && standing.lastPunchDate < today)) {
    const overdueSince = overdue && !standing.excused ? toInstant(standing.start) : null;
    return { status: 'not_started', date: today, siteId: null, clockInAt: null, overdueSince };
  }
  const { state, date, siteId, start } = standing;
  return { status: state, date, siteId, clockInAt: toInstant(start), overdueSince: null };
}

/** The minutes worked so far on the standing's date, by a member whose `status` (see `statusAt`) it gave. */
export function workedMinAt(standing, status, now) {
  if (status === 'not_started') return 0;
  const { workedMin, lastPunchAt: start } = standing;
  if (status === 'done') return workedMin;
  const sinceLastPunch = { start, breaks: status === 'on_break' ? [{ start }] : [] };
  return workedMin + minutesOfStretch(sinceLastPunch, Math.max(start, now), standing).workedMin;
}
