import { t } from '@lingui/core/macro';

import { formatDate } from './format';

/** "Today", or the date of a day that a night shift has carried past midnight. */
export const nameOfDay = (date, today) => (date === today ? t`Today` : formatDate(date));

export const describeClockIn = (time) =>
  t({ message: `In at ${time}`, comment: 'When the member clocked in' });

export const statusWords = () => ({
  not_started: t`Not started`,
  working: t`Working`,
  on_break: t`On break`,
  traveling: t`Traveling`,
  done: t({ message: 'Done', context: 'status: clocked out for the day' }),
});

/** The key of `tones` for each status. */
export const STATUS_TONES = {
  not_started: 'grey',
  working: 'green',
  on_break: 'amber',
  traveling: 'navy',
  done: 'grey',
};

/** Pill props for anything that this phone has yet to send. */
export const pendingPill = () => ({
  tone: 'amber',
  icon: 'cloud-upload-outline',
  text: t`Pending`,
});

/** What a button says. */
export const tapWords = () => ({
  clock_in: t`Clock in`,
  clock_in_with_travel: t`Clock in with travel`,
  break_start: t`Start break`,
  break_end: t`End break`,
  arrive: t`Arrive at site`,
  site_switch: t`Switch site`,
  travel_start: t`Travel there`,
  clock_out: t`Clock out`,
});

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
export const punchWords = () => ({
  clock_in: t`Clock-in`,
  break_start: t`Break start`,
  break_end: t`Break end`,
  arrive: t`Arrival`,
  site_switch: t`Site switch`,
  travel_start: t`Travel start`,
  clock_out: t`Clock-out`,
});

export const rejectionWords = () => ({
  sequence: t`Not counted: it does not follow from the punch before it.`,
  shift_open: t`Not counted: the shift before it had no clock-out.`,
  future: t`Not counted: the phone's clock was over a day ahead.`,
  inactive: t`Not counted: it was made after deactivation.`,
  not_leading: t`Not counted: its maker no longer led a crew.`,
  duplicate: t`Someone else had just punched this, so it counts once.`,
  other_version: t`Not counted: someone else recorded this differently.`,
  undone: t`Undone.`,
  voided: t`Voided by an admin.`,
});

export const heldByAdmin = () =>
  t`An admin has set this. To change it, ask for a fix under "Forgot to tap?".`;

export const locationExplanation = () =>
  t`Your team records your location when you clock in and out, and at no other time.`;
