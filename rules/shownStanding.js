import { OVERDUE_GRACE, SHIFT_LAPSES_AFTER } from './limits.js';

/** When the member last said "Still working" about the shift of this standing, or null. */
export const saidStillWorkingAt = (standing, { stillWorking }) =>
  stillWorking && stillWorking.start === standing?.start ? stillWorking.at : null;

/**
 * The standing that Home and the widgets show. A punch or a "Still working" past the longest normal
 * shift puts the next question off, and a member who has said so is never told "Not started".
 */
export function shownStandingOf(standing, prefs) {
  if (!standing || standing.state === 'done') return standing;
  const saidAt = saidStillWorkingAt(standing, prefs);
  const lastSign = Math.max(saidAt ?? 0, standing.lastPunchAt);
  if (lastSign < standing.longAt) return standing;
  const isResumed = saidAt !== null || lastSign >= standing.overdueAt;
  const overdueAt = isResumed ? standing.start + SHIFT_LAPSES_AFTER : standing.overdueAt;
  return { ...standing, longAt: Math.min(lastSign + OVERDUE_GRACE, overdueAt), overdueAt };
}
