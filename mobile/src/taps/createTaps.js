import { Mutex } from 'async-mutex';
import { toInstant } from '@team-attendance/rules';

import { FIX_WAIT_MS } from '../sync/kinds/punches.js';
import { ownLogOf } from '../sync/ownLog.js';
import { crewOf, leadingLogOf } from './crew.js';
import { createCrewActions } from './crewActions.js';
import { planCrewTap } from './crewPlanning.js';
import { createFixWait, takesFix } from './fixWait.js';
import { lastPunchAtOf, nextShiftLabels, withChoice } from './labels.js';
import { timeOfNextTap, undoableTapOf } from './latestTap.js';

/** Longer than a double tap, and shorter than anyone's decision to punch again. */
export const SETTLE_MS = 700;

/** Turns taps into outbox entries. Each resolves once it is on disk, and waits for no network. */
export function createTaps(parts) {
  const { state, clock, clockWatch, newId, queue, remember } = parts;
  const { attachFix, stopWaitingForFixes } = createFixWait(parts);
  const turns = new Mutex();
  const inTurn =
    (action) =>
    (...args) =>
      turns.runExclusive(() => action(...args));
  // By member id: who has just had a tap, and when.
  const lastTapAt = new Map();

  /**
   * Saves what `planned({now, newId})` gives, as one entry. A tap with no earlier time `at` is dropped,
   * with null, as the second half of a double tap if one of its `memberIds` has only just had one.
   */
  async function saveTap(planned, { at, madeAt, memberIds }, locate) {
    const current = state.get();
    const now = timeOfNextTap(current, madeAt ?? clock.now());
    const isLive = at === undefined;
    // The clock is checked too, because Android holds timers back between widget taps.
    const isResting = (memberId) => Math.abs(now - lastTapAt.get(memberId)) < SETTLE_MS;
    if (isLive && current.settling && memberIds.some(isResting)) return null;
    const plan = planned({ now, newId: () => newId() });
    const { punches } = plan;
    if (punches.length === 0) return plan;
    const wantsFix =
      isLive && locate && current.profile.org.locationEnabled && punches.some(takesFix);
    const fixDueAt = wantsFix ? now + FIX_WAIT_MS : null;
    const doubt = clockWatch.hasGoneBack() && { clockWentBack: true };
    const kind = punches.some(({ forMemberId }) => forMemberId) ? 'crew_punches' : 'punches';
    const entry = await queue({ kind, punches, fixDueAt, ...doubt }, { settling: true });

    for (const memberId of [...memberIds, ...plan.memberIds]) lastTapAt.set(memberId, clock.now());
    clock.setTimeout(() => state.set({ settling: false }), SETTLE_MS);
    if (wantsFix) attachFix(entry, locate);
    return plan;
  }

  /**
   * `request` is an `action` with any labels, `at` and `source`; see `planCrewTap`. A tap that
   * reaches the app late also has `madeAt`, the clock's reading when it was made. `locate`
   * is called only where a fix is wanted; see `createFixWait`. Resolves with the plan, or null.
   */
  function tap(request, locate) {
    const current = state.get();
    // The tapper counts even when off the clock: after the crew's clock-out, the button is theirs.
    const memberIds = [current.profile.member.id, ...crewOf(current, clock.now()).companionIds];
    return saveTap(
      (terms) => planCrewTap(current, request, terms),
      { ...request, memberIds },
      locate,
    );
  }

  const takeBack = (punchIds) =>
    queue({ kind: 'undo', punchIds, undoneAt: toInstant(clock.now()) });

  /** Takes back the latest tap. Resolves with false if there is none left to take back. */
  async function undo() {
    const latest = undoableTapOf(state.get(), clock.now());
    if (latest) await takeBack(latest.punches.map(({ id }) => id));
    return Boolean(latest);
  }

  /** Queues the punches of one tap made outside the app. Their ids make a second import harmless. */
  async function importPunches(memberId, punches) {
    const [{ id }] = punches;
    const isKnown = ownLogOf(state.get()).replay.punches.some((punch) => punch.id === id);
    if (!isKnown) await queue({ id, memberId, kind: 'punches', punches });
  }

  const standing = () => leadingLogOf(state.get(), clock.now()).standing;
  const untilNextPunch = (choice) => ({ ...choice, afterPunchAt: lastPunchAtOf(state.get()) });

  /** Sets any of the labels that the next Clock in will use. */
  function chooseForNextShift(labels) {
    const choice = withChoice(nextShiftLabels(state.get(), clock.now()), labels);
    return remember({ choice: untilNextPunch(choice) });
  }

  const crewActions = Object.entries(createCrewActions(parts, { saveTap, takeBack }));

  return {
    ...Object.fromEntries(crewActions.map(([name, action]) => [name, inTurn(action)])),
    tap: inTurn(tap),
    undo: inTurn(undo),
    importPunches: inTurn(importPunches),
    stopWaitingForFixes,
    chooseForNextShift,
    /** Has the end of the running break begin a stretch of `{workType}`. Null takes that back. */
    chooseForAfterBreak: (choice) => remember({ afterBreak: choice && untilNextPunch(choice) }),
    /** Changes what is offered for a long shift, and writes no punch; see `shownStandingOf`. */
    sayStillWorking: (isSo) =>
      remember({ stillWorking: isSo ? { start: standing().start, at: clock.now() } : null }),
  };
}
