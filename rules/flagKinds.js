/** Every flag, in the order in which screens list them. What raises each is in flags.js. */
const FLAG_KINDS = {
  fix_requested: { title: 'Fix requested', detail: 'A request waits for an answer.' },
  changed_after_export: {
    title: 'Changed after export',
    detail: 'The minutes differ from those that went to payroll.',
  },
  rejected_punch: { title: 'Rejected punch', detail: 'A punch could not be counted.' },
  missing_clock_out: {
    title: 'Missing clock-out',
    detail: 'A shift was never closed, so it counts only up to its last punch.',
  },
  long_shift: { title: 'Long shift', detail: 'A shift lasted longer than the longest normal one.' },
  long_break: { title: 'Long break', detail: 'A break lasted over 2 hours.' },
  long_travel: { title: 'Long trip', detail: 'A trip of over 3 hours ended with no arrival.' },
  clock_skew: { title: 'Phone clock wrong', detail: "The phone's clock was over 5 minutes off." },
  time_entered: {
    title: 'Time entered',
    detail: 'A punch has a time other than when it was tapped.',
  },
  late_arrival: {
    title: 'Sent late',
    detail: 'A punch reached the server over 48 hours after the tap, or after deactivation.',
  },
  own_edit: { title: 'Own correction', detail: 'An admin corrected their own day.' },
  restored: { title: 'Sent again', detail: 'A phone sent a punch that the server had lost.' },
};

export const FLAGS = Object.keys(FLAG_KINDS);

const UNKNOWN_KIND = { title: 'Needs a look', detail: 'Update the app to see why.' };

/** A flag's row. A newer server may send one that this app does not know. */
export const flagKindOf = (flag) =>
  Object.hasOwn(FLAG_KINDS, flag) ? FLAG_KINDS[flag] : UNKNOWN_KIND;
