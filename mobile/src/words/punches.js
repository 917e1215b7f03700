import { formatDate } from './format';

/** "Today", or the date of a day that a night shift has carried past midnight. */
export const nameOfDay = (date, today) => (date === today ? 'Today' : formatDate(date));

export const STATUS_WORDS = {
  not_started: 'Not started',
  working: 'Working',
  on_break: 'On break',
  traveling: 'Traveling',
  done: 'Done',
};

/** The key of `tones` for each status. */
export const STATUS_TONES = {
  not_started: 'grey',
  working: 'green',
  on_break: 'amber',
  traveling: 'navy',
  done: 'grey',
};

/** Pill props for anything that this phone has yet to send. */
export const PENDING_PILL = { tone: 'amber', icon: 'cloud-upload-outline', text: 'Pending' };

/** What a button says. */
export const TAP_WORDS = {
  clock_in: 'Clock in',
  clock_in_with_travel: 'Clock in with travel',
  break_start: 'Start break',
  break_end: 'End break',
  arrive: 'Arrive at site',
  site_switch: 'Switch site',
  travel_start: 'Travel there',
  clock_out: 'Clock out',
};

export const TAP_ICONS = {
  clock_in: 'log-in-outline',
  clock_in_with_travel: 'navigate-outline',
  break_start: 'cafe-outline',
  break_end: 'play',
  arrive: 'flag',
  site_switch: 'swap-horizontal',
  clock_out: 'log-out-outline',
};

/** What a punch is called once it is made. */
export const PUNCH_WORDS = {
  clock_in: 'Clock-in',
  break_start: 'Break start',
  break_end: 'Break end',
  arrive: 'Arrival',
  site_switch: 'Site switch',
  travel_start: 'Travel start',
  clock_out: 'Clock-out',
};

export const REJECTION_WORDS = {
  sequence: 'Not counted: it does not follow from the punch before it.',
  shift_open: 'Not counted: the shift before it had no clock-out.',
  future: "Not counted: the phone's clock was over a day ahead.",
  inactive: 'Not counted: it was made after deactivation.',
  not_leading: 'Not counted: its maker no longer led a crew.',
  duplicate: 'Someone else had just punched this, so it counts once.',
  other_version: 'Not counted: someone else recorded this differently.',
  undone: 'Undone.',
  voided: 'Voided by an admin.',
};

export const HELD_BY_ADMIN =
  'An admin has set this. To change it, ask for a fix under "Forgot to tap?".';

export const LOCATION_EXPLANATION =
  'Your team records your location when you clock in and out, and at no other time.';
