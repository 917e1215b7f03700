import { toInstant } from './dates.js';
import { MINUTE, SHIFT_LAPSES_AFTER } from './limits.js';
import { Refusal } from './refusal.js';
import { stretchesOf } from './segments.js';
import { effectOf, SEGMENT_OPENERS, STATE_AFTER } from './statusFlow.js';
import { stayOf } from './stays.js';
import { TAPS } from './taps.js';

// What it takes to put a forgotten tap at its true time in a member's replay (see `replayLog`).

const MISFITS = {
  clock_in: 'earlier:was_clocked_in',
  break_start: 'earlier:not_working',
  break_end: 'earlier:not_on_break',
  arrive: 'earlier:not_traveling',
  site_switch: 'earlier:not_working',
  clock_out: 'earlier:not_clocked_in',
};

export const idOfShift = ({ steps }) => steps[0].punch.id;

/** A shift as it stood before `time`, with its `lastPunchAt`, or nothing if it had not begun. */
function shiftBefore(shift, time) {
  const steps = shift?.steps.filter((step) => step.time < time) ?? [];
  const last = steps.at(-1);
  return last && { ...shift, steps, state: STATE_AFTER[last.punch.type], lastPunchAt: last.time };
}

/**
 * What bounds the clock-out that a shift lacks, or null if it has one: `{id, date, start, longAt,
 * from, to, clockInId, clockInAt}`. The last two are of a clock-in that will count once it is closed.
 */
export function openEndOf({ punches, shifts }, shiftId) {
  const place = shifts.findLastIndex((shift) => idOfShift(shift) === shiftId);
  const shift = shifts[place];
  if (!shift || shift.state === 'done') return null;
  const { date, start, longAt } = shift;
  const to = Math.min(start + SHIFT_LAPSES_AFTER - 1, shifts[place + 1]?.start ?? Infinity);
  const { clockInId = null, clockInAt = null } =
    punches
      .filter(({ type, rejectReason }) => type === 'clock_in' && rejectReason === 'sequence')
      .map(({ id, deviceTime }) => ({ clockInId: id, clockInAt: Date.parse(deviceTime) }))
      .findLast(({ clockInAt }) => clockInAt >= longAt && clockInAt <= to) ?? {};
  const from = shiftBefore(shift, clockInAt ?? Infinity).lastPunchAt;
  return { id: shiftId, date, start, longAt, from, to, clockInId, clockInAt };
}

/** The standing from which to plan a clock-out entered for `at` on any shift that lacks one. */
export function standingToClose(replay, shiftId, at) {
  const end = openEndOf(replay, shiftId);
  if (!end) throw new Refusal('not_allowed_now', 'earlier:shift_closed');
  if (at > end.to && at - end.start < SHIFT_LAPSES_AFTER) {
    throw new Refusal('after_next_shift', 'earlier:after_next_shift');
  }
  const shift = replay.shifts.findLast((each) => idOfShift(each) === shiftId);
  // What was tapped after a waiting clock-in belongs to the shift that it will open.
  return shiftBefore(shift, at <= end.clockInAt ? end.clockInAt : Infinity);
}

/** The punch that records this tap too late, if there is one among the `later` steps. */
function lateTapAmong(later, { action, siteId }) {
  if (TAPS[action].opensShift) return later[0]?.punch;
  const isMove = SEGMENT_OPENERS.includes(action);
  const next = later.find(({ punch }) => !isMove || SEGMENT_OPENERS.includes(punch.type))?.punch;
  if (action === 'site_switch' && (next?.siteId ?? null) !== siteId) return undefined;
  return next?.type === action ? next : undefined;
}

/** The punches from `time` on that only changed the work type, and so still name the site of that time. */
function restOfStay(shift, time) {
  const { opener } = stretchesOf(shift).findLast(({ start }) => start < time);
  return stayOf(shift, opener.id).punches.filter(
    ({ deviceTime }) => Date.parse(deviceTime) >= time,
  );
}

function changesForBreak(start, end, nextStep) {
  if (end > nextStep.time) {
    throw new Refusal('out_of_sequence', 'earlier:break_past_punch');
  }
  return [
    { op: 'add', type: 'break_start', deviceTime: toInstant(start) },
    { op: 'add', type: 'break_end', deviceTime: toInstant(end) },
  ];
}

/**
 * How a tap `{action, at, lastedMin?}` gets its earlier time. Null if it has not been made and nothing follows
 * it, so that it counts at once. Otherwise the changes to ask an admin for. `labelsAfter`
 * gives the labels of a punch that follows a shift as it then stood. Throws a `Refusal` if it cannot fit.
 */
export function changesForEarlier({ shifts }, tap, labelsAfter) {
  const { action, at } = tap;
  const { opensShift } = TAPS[action];
  // Times are typed to the minute, so a punch of the same minute came before.
  const after = at + MINUTE;
  const place = shifts.findLastIndex(({ start }) => start < after);
  const before = shiftBefore(shifts[place], after);
  const time = Math.max(at, (before?.lastPunchAt ?? 0) + 1);
  if (effectOf(action, before, time) !== (opensShift ? 'opens' : 'continues')) {
    throw new Refusal('out_of_sequence', MISFITS[action]);
  }
  if (!shifts.at(-1)?.steps.some((step) => step.time >= after)) return null;

  const shift = shifts[opensShift ? place + 1 : place];
  const later = shift.steps.filter((step) => step.time >= after);
  if (tap.lastedMin) return changesForBreak(time, time + tap.lastedMin * MINUTE, later[0]);
  const late = lateTapAmong(later, tap);
  if (['clock_out', 'break_start'].includes(action) && !late && later.length > 0) {
    throw new Refusal('before_last_punch', 'earlier:before_others');
  }
  const deviceTime = toInstant(time);
  if (!late) {
    const labels = SEGMENT_OPENERS.includes(action) && labelsAfter(before);
    const rest = action === 'site_switch' ? restOfStay(shift, after) : [];
    return [
      { op: 'add', type: action, deviceTime, ...labels },
      ...rest.map(({ id }) => ({ op: 'edit', punchId: id, siteId: labels.siteId })),
    ];
  }
  // A clock-in with travel is two punches, and its trip began with the shift.
  const moved = later.filter(
    ({ punch, time }) => punch === late || (opensShift && time === shift.start),
  );
  return moved.map(({ punch }) => ({ op: 'edit', punchId: punch.id, deviceTime }));
}
