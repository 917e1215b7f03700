import { DAY, fields, Refusal } from '@team-attendance/rules';

import { madeForOthersOf } from '../sync/crewLogs.js';
import {
  choiceOf,
  crewOf,
  isOnShift,
  lastEndOf,
  lastShiftOf,
  ledAtOf,
  ledStepsOf,
} from './crew.js';
import { planJoining, planLeaving, refuseLargeCrew } from './crewPlanning.js';
import { undoableTapOf } from './latestTap.js';

const CHOICES_KEPT_FOR = 14 * DAY;

/** A lead's changes to who is with them (see crew.js). `saveTap` and `takeBack` are those of `createTaps`. */
export function createCrewActions({ state, clock, newId, queue, remember }, { saveTap, takeBack }) {
  /** Stores `changeOf(memberId)` for each of these members. */
  function note(memberIds, changeOf) {
    const isRecent = ([, { chosenAt = 0, leftAt = 0 }]) =>
      clock.now() - Math.max(chosenAt, leftAt) < CHOICES_KEPT_FOR;
    const kept = Object.entries(state.get().prefs.crew ?? {}).filter(isRecent);
    const changed = memberIds.map((id) => [id, { ...choiceOf(state.get(), id), ...changeOf(id) }]);
    return remember({ crew: Object.fromEntries([...kept, ...changed]) });
  }

  // Each comes after what it overrules, whatever the phone's clock has done.
  function chosen(memberId) {
    const [current, now] = [state.get(), clock.now()];
    const leftAt = Math.min(choiceOf(current, memberId).leftAt ?? 0, now - 1);
    return {
      isWith: true,
      isTakenOff: false,
      chosenAt: now,
      leftAt,
      lastEnd: lastEndOf(current, memberId),
    };
  }
  function letGo(memberId) {
    const { chosenAt = 0 } = choiceOf(state.get(), memberId);
    const ledAt = ledAtOf(lastShiftOf(state.get(), memberId));
    return { isWith: false, leftAt: Math.max(clock.now(), chosenAt, ledAt) };
  }

  /** Says who the next shift is for. It writes no punch. */
  async function choose(memberIds, { withMe = true } = {}) {
    const current = state.get();
    refuseLargeCrew(current, memberIds);
    const ownId = current.profile.member.id;
    const { companionIds } = crewOf(current, clock.now());
    const changeOf = (id) => {
      if (id === ownId) return { isWith: withMe, chosenAt: clock.now() };
      return memberIds.includes(id) ? chosen(id) : letGo(id);
    };
    await note([ownId, ...companionIds, ...memberIds], changeOf);
  }

  async function join(memberIds, { at } = {}, locate) {
    const [current, now] = [state.get(), clock.now()];
    const planned = (terms) => planJoining(current, { memberIds, at }, terms);
    // For anyone else their clock-in says it, and an Undo of that takes them off again.
    const toNote = planned({ now, newId }).memberIds.filter(
      (id) => isOnShift(current, id, now) || choiceOf(current, id).isWith === false,
    );
    // First, since nothing may fail once the punches are saved.
    if (toNote.length > 0) await note(toNote, chosen);
    return saveTap(planned, { at, memberIds }, locate);
  }

  const leave = (memberIds, { at } = {}, locate) =>
    saveTap(
      (terms) => planLeaving(state.get(), { memberIds, at }, terms),
      { at, memberIds },
      locate,
    );

  async function askFor(reason, requests) {
    const made = madeForOthersOf(state.get());
    const unsent = requests.flatMap(({ memberId }) =>
      made.get(memberId).filter(({ pending }) => pending),
    );
    await queue({
      ...{ kind: 'crew_requests', reason: fields.reason(reason) },
      requests: requests.map(({ memberId, ...request }) => ({
        id: newId(),
        forMemberId: memberId,
        ...request,
      })),
      // What a change adds must fit the punches that were in view here.
      punchIds: unsent.map(({ id }) => id),
    });
  }

  /** For someone chosen by mistake. Resolves with `undone`, or `asked` once that takes an admin. */
  async function takeOff(memberId, reason) {
    const [current, now] = [state.get(), clock.now()];
    const shift = lastShiftOf(current, memberId);
    const punchIds = ledStepsOf(shift).map(({ punch }) => punch.id);
    if (punchIds.length === 0) throw new Refusal('not_allowed_now', 'crew:no_punch_made');
    const latest = undoableTapOf(current, now)?.punches ?? [];
    const isUndoable = punchIds.every((id) => latest.some((punch) => punch.id === id));
    const changes = punchIds.map((punchId) => ({ op: 'void', punchId }));
    if (isUndoable) await takeBack(punchIds);
    else await askFor(reason, [{ memberId, date: shift.date, changes }]);
    await note([memberId], (id) => ({ ...letGo(id), isTakenOff: true }));
    return isUndoable ? 'undone' : 'asked';
  }

  return {
    chooseCrew: choose,
    joinCrew: join,
    leaveCrew: leave,
    /** They stay on the clock, alone or with another lead. */
    releaseFromCrew: (memberIds) => note(memberIds, letGo),
    takeOffCrew: takeOff,
    /** Asks an admin for `requests`: `[{memberId, date, changes}]`. */
    askForCrew: askFor,
  };
}
