import { toInstant } from './dates.js';
import { isAccepted } from './flags.js';
import { minutesBetween, stretchesOf } from './segments.js';
import { isOverdue } from './statusFlow.js';

function workedUntilLastPunch({ steps }) {
  let minutes = 0;
  for (let at = 1; at < steps.length; at++) {
    const { punch, time } = steps[at - 1];
    if (punch.type !== 'break_start') minutes += minutesBetween(time, steps[at].time);
  }
  return minutes;
}

/** What a member's status depends on, apart from the time: small enough to store. Null with no shift. */
export function standingOf({ shifts }, calendar) {
  const shift = shifts.at(-1);
  if (!shift) return null;
  const lastPunchAt = shift.steps.at(-1).time;
  return {
    state: shift.state,
    start: shift.start,
    longAt: shift.longAt,
    overdueAt: shift.overdueAt,
    date: shift.date,
    lastPunchAt,
    lastPunchDate: calendar.dateOf(lastPunchAt),
    // On the shift's date, up to its last punch.
    workedMin: shifts
      .filter(({ date }) => date === shift.date)
      .reduce((sum, each) => sum + workedUntilLastPunch(each), 0),
    siteId: stretchesOf(shift).at(-1).siteId,
    excused: isAccepted('missing_clock_out', shift.steps[0].punch),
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
