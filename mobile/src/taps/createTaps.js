import { Mutex } from 'async-mutex';
import { TAPS, toInstant } from '@team-attendance/rules';

import { FIX_WAIT_MS } from '../sync/kinds/punches.js';
import { ownLogOf } from '../sync/ownLog.js';
import { createFixWait } from './fixWait.js';
import { nextShiftLabels, withChoice } from './labels.js';
import { timeOfNextTap, undoableTapOf } from './latestTap.js';
import { planOwnTap } from './planning.js';

/** Longer than a double tap, and shorter than anyone's decision to punch again. */
export const SETTLE_MS = 700;

/** Turns taps into outbox entries. Each resolves once it is on disk, and waits for no network. */
export function createTaps(parts) {
  const { state, clock, clockWatch, newId, queue, remember } = parts;
  const { attachFix, stopWaitingForFixes } = createFixWait(parts);
  const turns = new Mutex();
  let lastTapAt = null;

  /**
   * `request` is an `action` with any labels, `at` and `source`; see `planOwnTap`. A tap that
   * reaches the app late also has `madeAt`, the clock's reading when it was made. `locate`
   * is called only where a fix is wanted; see `createFixWait`.
   * Resolves with `{punches}`, or null for the second half of a double tap.
   */
  async function tap(request, locate) {
    const current = state.get();
    const now = timeOfNextTap(current, request.madeAt ?? clock.now());
    const isLive = request.at === undefined;
    // The clock is checked too, because Android holds timers back between widget taps.
    if (isLive && current.settling && Math.abs(now - lastTapAt) < SETTLE_MS) return null;
    const plan = planOwnTap(current, request, { now, newId: () => newId() });
    const wantsFix =
      isLive && locate && current.profile.org.locationEnabled && TAPS[request.action].takesFix;
    const fixDueAt = wantsFix ? now + FIX_WAIT_MS : null;
    const doubt = clockWatch.hasGoneBack() && { clockWentBack: true };
    const content = { kind: 'punches', punches: plan.punches, fixDueAt, ...doubt };
    const entry = await queue(content, { settling: true });

    lastTapAt = clock.now();
    clock.setTimeout(() => state.set({ settling: false }), SETTLE_MS);
    if (wantsFix) attachFix(entry, locate);
    return plan;
  }

  /** Takes back the latest tap. Resolves with false if there is none left to take back. */
  async function undo() {
    const now = clock.now();
    const latest = undoableTapOf(state.get(), now);
    if (!latest) return false;
    await queue({
      kind: 'undo',
      punchIds: latest.punches.map(({ id }) => id),
      undoneAt: toInstant(now),
    });
    return true;
  }

  /** Queues the punches of one tap made outside the app. Their ids make a second import harmless. */
  async function importPunches(memberId, punches) {
    const [{ id }] = punches;
    const isKnown = ownLogOf(state.get()).replay.punches.some((punch) => punch.id === id);
    if (!isKnown) await queue({ id, memberId, kind: 'punches', punches });
  }

  const standing = () => ownLogOf(state.get()).standing;
  const untilNextPunch = (choice) => ({ ...choice, afterPunchAt: standing()?.lastPunchAt ?? null });

  /** Sets any of the labels that the next Clock in will use. */
  function chooseForNextShift(labels) {
    const choice = withChoice(nextShiftLabels(state.get(), clock.now()), labels);
    return remember({ choice: untilNextPunch(choice) });
  }

  return {
    tap: (request, locate) => turns.runExclusive(() => tap(request, locate)),
    undo: () => turns.runExclusive(undo),
    importPunches: (memberId, punches) =>
      turns.runExclusive(() => importPunches(memberId, punches)),
    stopWaitingForFixes,
    chooseForNextShift,
    /** Has the end of the running break begin a stretch of `{workType}`. Null takes that back. */
    chooseForAfterBreak: (choice) => remember({ afterBreak: choice && untilNextPunch(choice) }),
    /** Changes what is offered for a long shift, and writes no punch; see `shownStandingOf`. */
    sayStillWorking: (isSo) =>
      remember({ stillWorking: isSo ? { start: standing().start, at: clock.now() } : null }),
  };
}
