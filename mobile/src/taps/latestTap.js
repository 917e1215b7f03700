import { RULES_VERSION, tapTimeOf, UNDO_WINDOW } from '@team-attendance/rules';

import { madeForOthersOf } from '../sync/crewLogs.js';
import { ownLogOf } from '../sync/ownLog.js';

// A tap's punches are those with its time, so it needs no record that a kill could lose.

/** How far a tap's time may be moved on to keep it apart from the one before. */
const NUDGE_MS = 1000;

const isTapped = ({ editedBy, restored }) => !editedBy && !restored;

const latestTaps = new WeakMap();

/** The signed-in member's latest tap, for themself or for others: `{at, punches}`. */
function latestTapOf(state) {
  const [ownLog, forOthers] = [ownLogOf(state), madeForOthersOf(state)];
  const last = latestTaps.get(ownLog);
  if (last?.forOthers === forOthers) return last.tap;
  const own = ownLog.replay.punches.filter(({ byMemberId }) => !byMemberId);
  const made = [own, ...forOthers.values()].flat().filter(isTapped);
  const times = made.map(tapTimeOf);
  const at = times.reduce((latest, time) => Math.max(latest, time), 0);
  const isLeft = (punch, index) => times[index] === at && punch.rejectReason !== 'voided';
  const tap = { at, punches: made.filter(isLeft) };
  latestTaps.set(ownLog, { forOthers, tap });
  return tap;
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
  return isRecent && tap.punches.length > 0 && state.profile.rulesVersion >= RULES_VERSION
    ? tap
    : null;
}
