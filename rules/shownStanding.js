import { idOfShift, openEndOf } from './earlier.js';
import { OVERDUE_GRACE, SHIFT_LAPSES_AFTER } from './limits.js';

/** When the member last said "Still working" about the shift of this standing, or null. */
export const saidStillWorkingAt = (standing, { stillWorking }) =>
  stillWorking && stillWorking.start === standing?.start ? stillWorking.at : null;

/**
 * The standing that Home and the widgets show. A punch or a "Still working" past the longest normal
 * shift puts the next question off, and after a "Still working" being overdue too. A clock-in that
 * cannot count until this shift has its clock-out makes it overdue at once, and sets `mustClose`.
 */
export function shownStandingOf({ replay, standing }, prefs) {
  if (!standing || standing.state === 'done') return standing;
  const saidAt = saidStillWorkingAt(standing, prefs);
  const { clockInAt } = openEndOf(replay, idOfShift(replay.shifts.at(-1)));
  if (clockInAt > (saidAt ?? 0))
    return { ...standing, overdueAt: standing.longAt, mustClose: true };
  const lastSign = Math.max(saidAt ?? 0, standing.lastPunchAt);
  if (lastSign < standing.longAt) return standing;
  const isResumed = saidAt !== null || lastSign >= standing.overdueAt;
  const overdueAt = isResumed
    ? Math.min(lastSign + 2 * OVERDUE_GRACE, standing.start + SHIFT_LAPSES_AFTER)
    : standing.overdueAt;
  return { ...standing, longAt: Math.min(lastSign + OVERDUE_GRACE, overdueAt), overdueAt };
}
