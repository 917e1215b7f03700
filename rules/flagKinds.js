import * as stakes from './flagStakes.js';
import { isAdmin, isOwner } from './roles.js';

/**
 * Every flag, in the order in which screens list them. What raises each is in flags.js,
 * and its words are in the app's words/flagKinds.js.
 *
 * - `about` is what a cause names besides its punch: the `span`, a break or trip, that it ends, or its `shift`.
 * - `lacks` is the punch that was probably forgotten.
 * - `stake` tells the minutes that ride on a cause; by default, all that its shift pays. With
 *   `neverSmall` it is not accepted along with others, however few they are.
 * - `memberMends`: the member is asked to mend it. `officeOnly`: only admins see it.
 * - `needsAnswer`: it cannot be accepted. `lapses`: its acceptance ends when its start or end moves.
 * - `doubtsTime`: it goes once an admin has set the punch's time.
 */
const FLAG_KINDS = {
  fix_requested: {
    needsAnswer: true,
  },
  two_versions: {
    stake: stakes.otherVersion,
    memberMends: true,
    neverSmall: true,
  },
  rejected_punch: {
    stake: stakes.uncountedPunch,
    memberMends: true,
  },
  missing_clock_out: {
    about: 'shift',
    lacks: 'clock_out',
    stake: stakes.unclosedShift,
    memberMends: true,
  },
  long_shift: {
    about: 'shift',
    memberMends: true,
    lapses: true,
  },
  long_break: {
    about: 'span',
    lacks: 'break_end',
    stake: stakes.breakBefore,
    memberMends: true,
    lapses: true,
  },
  long_travel: {
    about: 'span',
    lacks: 'arrive',
    stake: stakes.tripBefore,
    memberMends: true,
    lapses: true,
  },
  far_from_site: {
    stake: stakes.firstStay,
    neverSmall: true,
    memberMends: true,
  },
  clock_skew: {
    memberMends: true,
    doubtsTime: true,
  },
  time_entered: {
    stake: stakes.enteredTime,
    officeOnly: true,
    doubtsTime: true,
  },
  late_arrival: {
    officeOnly: true,
    doubtsTime: true,
  },
  own_edit: {
    stake: stakes.ownEdit,
    neverSmall: true,
    officeOnly: true,
  },
  restored: {
    stake: stakes.nothing,
    officeOnly: true,
  },
};

export const FLAGS = Object.keys(FLAG_KINDS);

const UNKNOWN_KIND = {};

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
