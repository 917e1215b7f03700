import { toInstant } from './dates.js';
import { isAccepted } from './flags.js';
import { CLOCK_TOLERANCE, MINUTE } from './limits.js';

// A punch made while the phone's clock was ahead holds later taps at its own time; see `planTap`.
const wasHeld = ({ punch, time }) =>
  time - Date.parse(punch.tappedAt) > CLOCK_TOLERANCE &&
  !punch.originalDeviceTime &&
  !isAccepted('time_entered', punch);

/** The latest run of a replay's steps that are dated ahead of the phone's clock, as it is or then was. */
export function stepsAheadOfClock({ shifts }, now) {
  const steps = shifts.flatMap((shift) => shift.steps);
  const last = steps.at(-1)?.time - now > CLOCK_TOLERANCE ? steps.at(-1) : steps.findLast(wasHeld);
  if (!last) return [];
  const firstHeld = steps.find((step) => last.time - step.time < MINUTE && wasHeld(step));
  const trueTime = firstHeld ? Math.min(now, Date.parse(firstHeld.punch.tappedAt)) : now;
  return steps.filter(({ time }) => time - trueTime > CLOCK_TOLERANCE && time <= last.time);
}

/** The changes that put those steps right, given when the first was really made. */
export function changesForWrongClock(steps, firstAt) {
  const ahead = steps[0].time - firstAt;
  return steps.map((step) => ({
    op: 'edit',
    punchId: step.punch.id,
    deviceTime: wasHeld(step) ? step.punch.tappedAt : toInstant(step.time - ahead),
  }));
}
