import { SHIFT_LAPSES_AFTER } from './limits.js';

/** In the order that settles punches with equal times. */
export const PUNCH_TYPES = [
  'arrive',
  'break_end',
  'site_switch',
  'break_start',
  'clock_out',
  'clock_in',
  'travel_start',
];

export const SHIFT_OPENERS = ['clock_in', 'travel_start'];
export const SEGMENT_OPENERS = [...SHIFT_OPENERS, 'site_switch', 'arrive'];

export const STATE_AFTER = {
  clock_in: 'working',
  break_start: 'on_break',
  break_end: 'working',
  site_switch: 'working',
  travel_start: 'traveling',
  arrive: 'working',
  clock_out: 'done',
};

const CONTINUED_BY = {
  working: ['break_start', 'site_switch', 'travel_start', 'clock_out'],
  on_break: ['break_end', 'clock_out'],
  traveling: ['arrive', 'clock_out'],
};

/** True for a day, a board row or a member's status that is in the middle of a shift. */
export const isOnTheClock = ({ status }) => Object.hasOwn(CONTINUED_BY, status);

// A `shift` here is `{start, state, longAt, overdueAt}`, or nothing for a member who has never punched.

/** True for a shift that is still open past the member's longest normal one. */
export const isLong = (shift, time) =>
  Boolean(shift) && shift.state !== 'done' && time >= shift.longAt;

export const isOverdue = (shift, time) =>
  Boolean(shift) && shift.state !== 'done' && time >= shift.overdueAt;

export const canContinue = (shift, time) =>
  Boolean(shift) && shift.state !== 'done' && time - shift.start < SHIFT_LAPSES_AFTER;

/** What a punch does after the member's latest shift: 'opens' another, 'continues' it, or null if not allowed. */
export function effectOf(type, shift, time) {
  if (!canContinue(shift, time)) return SHIFT_OPENERS.includes(type) ? 'opens' : null;
  if (CONTINUED_BY[shift.state].includes(type)) return 'continues';
  return type === 'clock_in' && isOverdue(shift, time) ? 'opens' : null;
}
