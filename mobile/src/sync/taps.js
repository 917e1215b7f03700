import { Mutex } from 'async-mutex';
import { planTap, Refusal } from '@team-attendance/rules';

import { FIX_WAIT_MS } from './fixWait.js';
import { labelsForTap, nextShiftLabels } from './labels.js';
import { ownLogOf } from './ownLog.js';

/** Longer than a double tap, and shorter than anyone's decision to punch again. */
export const SETTLE_MS = 700;

const takesFix = ({ action, at }) => action.startsWith('clock_') && at === undefined;

/** Turns taps into outbox entries. Each resolves once it is on disk, and waits for no network. */
export function createTaps({ state, clock, newId, queue, remember, attachFix }) {
  const turns = new Mutex();
  let lastTapAt = null;

  /**
   * `request` is `{action, at?, siteId?, vehicleId?, workType?, source?}`; see `planTap`. A tap that
   * reaches the app late also has `madeAt`, the clock's reading when it was made. `locate`
   * is called only where a fix is wanted; see `createFixWait`.
   * Resolves with `{punches, aheadOfClock}`, or null for the second half of a double tap.
   */
  async function tap(request, locate) {
    const now = request.madeAt ?? clock.now();
    const current = state.get();
    // The clock is checked too, because Android holds timers back between widget taps.
    if (current.settling && Math.abs(now - lastTapAt) < SETTLE_MS) return null;
    const { member, org } = current.profile;
    const { standing } = ownLogOf(current);
    if (!member.active && request.action.startsWith('clock_in')) {
      throw new Refusal('deactivated', 'You have been deactivated, so you cannot start a shift.');
    }
    const labels = labelsForTap(current, request.action);
    const plan = planTap(standing, { ...labels, ...request }, { now, newId: () => newId() });
    const wantsFix = Boolean(locate) && org.locationEnabled && takesFix(request);
    const fixDueAt = wantsFix ? now + FIX_WAIT_MS : null;
    const entry = await queue({ kind: 'punches', punches: plan.punches, fixDueAt });

    lastTapAt = clock.now();
    state.set({ settling: true });
    clock.setTimeout(() => state.set({ settling: false }), SETTLE_MS);
    if (wantsFix) attachFix(entry, locate);
    return plan;
  }

  /** Queues the punches of one tap made outside the app. Their ids make a second import harmless. */
  async function importPunches(memberId, punches) {
    const [{ id }] = punches;
    const isKnown = ownLogOf(state.get()).replay.punches.some((punch) => punch.id === id);
    if (!isKnown) await queue({ id, memberId, kind: 'punches', punches });
  }

  /** Sets any of the `siteId`, `vehicleId` and `workType` that the next Clock in will use. */
  function chooseForNextShift(labels) {
    const afterPunchAt = ownLogOf(state.get()).standing?.lastPunchAt ?? null;
    return remember({ choice: { ...nextShiftLabels(state.get()), ...labels, afterPunchAt } });
  }

  return {
    tap: (request, locate) => turns.runExclusive(() => tap(request, locate)),
    importPunches: (memberId, punches) =>
      turns.runExclusive(() => importPunches(memberId, punches)),
    chooseForNextShift,
  };
}
