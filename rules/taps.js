import { toInstant } from './dates.js';
import { CLOCK_TOLERANCE, MINUTE, SHIFT_LAPSES_AFTER } from './limits.js';
import { Refusal } from './refusal.js';
import { effectOf, PUNCH_TYPES, SEGMENT_OPENERS } from './statusFlow.js';

/** A tap is a punch type, or this one, which writes two punches. */
const WITH_TRAVEL = 'clock_in_with_travel';

const punchTypesOf = (action) => (action === WITH_TRAVEL ? ['clock_in', 'travel_start'] : [action]);

// A clock that has jumped back must not date a tap before the punch that it follows.
const timeAfter = (standing, time) => (standing ? Math.max(time, standing.lastPunchAt + 1) : time);

/** The taps that a member's standing (see `standingOf`) allows, an overdue shift's included. */
export function allowedTaps(standing, now) {
  const time = timeAfter(standing, now);
  return [...PUNCH_TYPES, WITH_TRAVEL].filter((action) =>
    effectOf(punchTypesOf(action)[0], standing, time),
  );
}

function enteredClockOut(standing, at, now) {
  if (!standing || standing.state === 'done') {
    throw new Refusal('not_allowed_now', 'There is no open shift to close.');
  }
  if (at > now) throw new Refusal('future_time', 'That time is still to come.');
  // Times are typed to the minute, so the minute of the last punch still counts as after it.
  if (at + MINUTE <= standing.lastPunchAt) {
    throw new Refusal('before_last_punch', 'That is before your last punch of this shift.');
  }
  if (at - standing.start >= SHIFT_LAPSES_AFTER) {
    throw new Refusal('shift_too_long', 'A shift can last 48 hours at most.');
  }
  return at;
}

/**
 * The punches of a tap, or a `Refusal` if the member's standing no longer allows it.
 * `at` is the time entered for a forgotten clock-out. `aheadOfClock` says that the phone's clock
 * is well behind the punch before, which the member should be told.
 */
export function planTap(standing, tap, { now, newId }) {
  const { action, at, siteId = null, vehicleId = null, workType = null, source = 'app' } = tap;
  const types = punchTypesOf(action);
  const time = timeAfter(standing, at === undefined ? now : enteredClockOut(standing, at, now));
  if (!effectOf(types[0], standing, time)) {
    throw new Refusal('not_allowed_now', 'Your status has changed. Check it and tap again.');
  }
  const punches = types.map((type) => ({
    id: newId(type),
    type,
    deviceTime: toInstant(time),
    source,
    ...(time !== now && { tappedAt: toInstant(now) }),
    ...(SEGMENT_OPENERS.includes(type) && { siteId, vehicleId, workType }),
  }));
  return { punches, aheadOfClock: time - now > CLOCK_TOLERANCE };
}
