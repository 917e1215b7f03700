import * as stakes from './flagStakes.js';
import { isAdmin, isOwner } from './roles.js';

/**
 * Every flag, in the order in which screens list them. What raises each is in flags.js.
 *
 * - `detail` says what happened, and `pay` what that does to the hours.
 * - `about` is what a cause names besides its punch: the `span`, a break or trip, that it ends, or its `shift`.
 * - `lacks` is the punch that was probably forgotten, and `mend` the title of the button that adds it.
 * - `stake` tells the minutes that ride on a cause; by default, all that its shift pays. With
 *   `neverSmall` it is not accepted along with others, however few they are.
 * - `memberMends`: the member is asked to mend it, with `reason` filled in. `officeOnly`: only admins see it.
 * - `needsAnswer`: it cannot be accepted. `lapses`: its acceptance ends when its start or end moves.
 * - `doubtsTime`: it goes once an admin has set the punch's time.
 */
const FLAG_KINDS = {
  fix_requested: {
    title: 'Fix requested',
    detail: 'A request waits for an answer.',
    pay: 'Nothing moves until it is approved.',
    needsAnswer: true,
  },
  two_versions: {
    title: 'Two versions',
    detail: 'Two people recorded this day differently.',
    pay: 'Until one is kept, the earlier punch counts and every break comes off.',
    stake: stakes.otherVersion,
    neverSmall: true,
  },
  rejected_punch: {
    title: 'Rejected punch',
    detail: 'A punch could not be counted.',
    pay: 'The day is paid as if it had not been made.',
    stake: stakes.uncountedPunch,
    memberMends: true,
    reason: 'A punch was not counted',
  },
  missing_clock_out: {
    title: 'Missing clock-out',
    detail: 'A shift was never closed.',
    pay: 'Nothing after its last punch is paid.',
    about: 'shift',
    lacks: 'clock_out',
    mend: 'Add the clock-out',
    stake: stakes.unclosedShift,
    memberMends: true,
    reason: 'The clock-out was not punched',
  },
  long_shift: {
    title: 'Long shift',
    detail: 'A shift lasted longer than the longest normal one.',
    pay: 'All of it is paid, apart from unpaid breaks.',
    about: 'shift',
    memberMends: true,
    reason: 'The clock-out was punched late',
    lapses: true,
  },
  long_break: {
    title: 'Long break',
    detail: 'A break lasted over 2 hours.',
    pay: 'None of it is paid.',
    about: 'span',
    lacks: 'break_end',
    mend: "Add the break's end",
    stake: stakes.breakBefore,
    memberMends: true,
    reason: "The break's end was not punched in time",
    lapses: true,
  },
  long_travel: {
    title: 'Long trip',
    detail: 'A trip of over 3 hours ended with no arrival.',
    pay: 'All of it is paid as travel, and none as time on site.',
    about: 'span',
    lacks: 'arrive',
    mend: 'Add the arrival',
    stake: stakes.tripBefore,
    memberMends: true,
    reason: 'The arrival was not punched',
    lapses: true,
  },
  far_from_site: {
    title: 'Far from the site',
    detail: 'A clock-in was made over 500 m from its site.',
    pay: 'The time is paid, and counts for that site.',
    stake: stakes.firstStay,
    neverSmall: true,
    memberMends: true,
    reason: 'The wrong site was chosen',
  },
  clock_skew: {
    title: 'Phone clock wrong',
    detail: "The phone's clock was over 5 minutes off.",
    pay: 'The time shown is the one that is paid.',
    memberMends: true,
    reason: "The phone's clock was wrong",
    doubtsTime: true,
  },
  time_entered: {
    title: 'Time entered',
    detail: 'A punch has a time other than when it was tapped.',
    pay: 'The time shown is the one that is paid.',
    stake: stakes.enteredTime,
    officeOnly: true,
    doubtsTime: true,
  },
  late_arrival: {
    title: 'Sent late',
    detail:
      'A punch or its labels reached the server over 48 hours late, or after its sender lost the right to make it.',
    pay: 'It counts as sent.',
    officeOnly: true,
    doubtsTime: true,
  },
  own_edit: {
    title: 'Own correction',
    detail: 'An admin corrected their own day.',
    pay: 'It counts, and a second person has to accept it.',
    stake: stakes.ownEdit,
    neverSmall: true,
    officeOnly: true,
  },
  restored: {
    title: 'Sent again',
    detail: 'A phone sent a punch that the server had lost.',
    pay: 'It counts as the member last saw it.',
    stake: stakes.nothing,
    officeOnly: true,
  },
};

export const FLAGS = Object.keys(FLAG_KINDS);

const UNKNOWN_KIND = { title: 'Needs a look', detail: 'Update the app to see why.' };

/** A flag's row. A newer server may send one that this app does not know. */
export const flagKindOf = (flag) =>
  Object.hasOwn(FLAG_KINDS, flag) ? FLAG_KINDS[flag] : UNKNOWN_KIND;

/** A day without the flags that are none of this viewer's business. */
export function withFlagsFor(viewer, day) {
  const isShown = (flag) => !flagKindOf(flag).officeOnly;
  if (isAdmin(viewer) || day.flags.every(isShown)) return day;
  const causes = day.causes.filter(({ flag }) => isShown(flag));
  return { ...day, flags: day.flags.filter(isShown), causes };
}

/** Whether `viewer` may accept this member's flags and approve their requests: one's own take an owner. */
export const mayVouchFor = (viewer, memberId) =>
  viewer.id === memberId ? isOwner(viewer) : isAdmin(viewer);
