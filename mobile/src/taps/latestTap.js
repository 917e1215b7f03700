import { RULES_VERSION, tapTimeOf, UNDO_WINDOW } from '@team-attendance/rules';

import { ownLogOf } from '../sync/ownLog.js';

// A tap's punches are those with its time, so it needs no record that a kill could lose.

/** How far a tap's time may be moved on to keep it apart from the one before. */
const NUDGE_MS = 1000;

const isTappedByMember = ({ byMemberId, editedBy, restored }) =>
  !byMemberId && !editedBy && !restored;

const latestTaps = new WeakMap();

/** The signed-in member's latest tap: `{at, punches}`. */
function latestTapOf(state) {
  const ownLog = ownLogOf(state);
  if (!latestTaps.has(ownLog)) {
    const made = ownLog.replay.punches.filter(isTappedByMember);
    const at = made.reduce((latest, punch) => Math.max(latest, tapTimeOf(punch)), 0);
    latestTaps.set(ownLog, { at, punches: made.filter((punch) => tapTimeOf(punch) === at) });
  }
  return latestTaps.get(ownLog);
}

/** The time of a tap made when the clock reads `now`, which a coarse clock can read twice. */
export function timeOfNextTap(state, now) {
  const { at } = latestTapOf(state);
  return at >= now && at - now < NUDGE_MS ? at + 1 : now;
}

/** The latest tap, `{at, punches}`, while it can be taken back, or null. An older server has no Undo. */
export function undoableTapOf(state, now) {
  const tap = latestTapOf(state);
  const isRecent = now > tap.at - NUDGE_MS && now - tap.at <= UNDO_WINDOW;
  const isStanding = tap.punches.some(({ rejectReason }) => rejectReason !== 'voided');
  return isRecent && isStanding && state.profile.rulesVersion >= RULES_VERSION ? tap : null;
}
