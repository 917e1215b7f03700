import { toInstant } from './dates.js';
import { MINUTE, SHIFT_LAPSES_AFTER } from './limits.js';
import { Refusal } from './refusal.js';
import { effectOf, isLong, SEGMENT_OPENERS, SHIFT_OPENERS, STATE_AFTER } from './statusFlow.js';

/**
 * Every tap, for Home, the engine and both widgets, which show them in this order. `types` are the
 * punches that it writes. `keepsWorkType` carries the last stretch's work type into the next.
 */
export const TAPS = {
  arrive: { types: ['arrive'], onWidget: true, keepsWorkType: true },
  break_end: { types: ['break_end'], onWidget: true },
  site_switch: { types: ['site_switch'] },
  break_start: { types: ['break_start'], onWidget: true },
  clock_out: { types: ['clock_out'], onWidget: true, takesFix: true },
  clock_in: { types: ['clock_in'], onWidget: true, takesFix: true, opensShift: true },
  travel_start: { types: ['travel_start'], startsTravel: true },
  clock_in_with_travel: {
    types: ['clock_in', 'travel_start'],
    onWidget: true,
    takesFix: true,
    opensShift: true,
    startsTravel: true,
  },
};

const ACTIONS = Object.keys(TAPS);

export const statusAfter = (action) => STATE_AFTER[TAPS[action].types.at(-1)];

/** The `Refusal` of a tap that this member may not make in this team, whatever their status. */
export function refusalOfTap(action, { member, org }) {
  const { types, startsTravel } = TAPS[action];
  if (!member.active && types.some((type) => SHIFT_OPENERS.includes(type))) {
    return new Refusal('deactivated', 'tap:deactivated');
  }
  if (startsTravel && !org.travelEnabled) {
    return new Refusal('not_allowed_now', 'tap:no_travel');
  }
  return null;
}

// A clock that has jumped back must not date a tap before the punch that it follows.
const timeAfter = (standing, time) => (standing ? Math.max(time, standing.lastPunchAt + 1) : time);

/** The taps to offer beside a `status` that is on show, for the `member` and `org` of a profile. */
export function offeredTaps(status, profile) {
  const shift = status === 'not_started' ? null : { state: status, start: 0 };
  return ACTIONS.filter((action) => {
    const { types, opensShift } = TAPS[action];
    const effect = opensShift ? 'opens' : 'continues';
    return effectOf(types[0], shift, 0) === effect && !refusalOfTap(action, profile);
  });
}

function enteredTime(standing, { action, at }, now) {
  const { opensShift } = TAPS[action];
  if (!opensShift && (!standing || standing.state === 'done')) {
    throw new Refusal('not_allowed_now', 'tap:no_open_shift');
  }
  if (at > now) throw new Refusal('future_time', 'tap:future');
  // Times are typed to the minute, so the minute of the last punch still counts as after it.
  if (standing && at + MINUTE <= standing.lastPunchAt) {
    throw new Refusal('before_last_punch', 'tap:before_last_punch');
  }
  if ((opensShift ? now - at : at - standing.start) >= SHIFT_LAPSES_AFTER) {
    throw new Refusal('shift_too_long', 'tap:shift_too_long');
  }
  return at;
}

function endOfBreak(start, { lastedMin }, now) {
  const end = start + lastedMin * MINUTE;
  if (end > now) throw new Refusal('future_time', 'tap:break_not_over');
  return end;
}

/**
 * The punches of a tap, or a `Refusal` if the member's standing no longer allows it. `at` is the time
 * entered for a tap that was forgotten, and `lastedMin` ends such a break. `opensStretch` follows it with a stretch under the tap's labels.
 * `afterLongShift` lets a clock-in be kept although the last shift is open: it counts once that is closed.
 */
export function planTap(standing, tap, { now, newId }) {
  const { action, at, siteId = null, vehicleId = null, workType = null, source = 'app' } = tap;
  const types = [...TAPS[action].types, ...(tap.opensStretch ? ['site_switch'] : [])];
  const time = timeAfter(standing, at === undefined ? now : enteredTime(standing, tap, now));
  const isKept = tap.afterLongShift && TAPS[action].opensShift && isLong(standing, time);
  if (!isKept && !effectOf(types[0], standing, time)) {
    throw new Refusal('not_allowed_now', 'tap:status_changed');
  }
  const siteName = siteId && tap.siteName;
  const labels = { siteId, ...(siteName && { siteName }), vehicleId, workType };
  const punchOf = (type, time) => ({
    id: newId(type),
    type,
    deviceTime: toInstant(time),
    source,
    ...(time !== now && { tappedAt: toInstant(now) }),
    ...(SEGMENT_OPENERS.includes(type) && labels),
  });
  const punches = types.map((type) => punchOf(type, time));
  if (tap.lastedMin) punches.push(punchOf('break_end', endOfBreak(time, tap, now)));
  return { punches };
}
