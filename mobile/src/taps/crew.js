import {
  canContinue,
  HOUR,
  idOfShift,
  isOverdue,
  MINUTE,
  shownStandingOf,
  tapTimeOf,
} from '@team-attendance/rules';

import { logOf, madeForOthersOf } from '../sync/crewLogs.js';
import { leadsCrew } from '../sync/pull/crew.js';
import { savedCrewOf } from '../sync/savedCopy.js';

// Who is with a lead. Whoever the lead's punches have put on the clock is, until they clock out or
// are let go, so that follows a tap or its Undo with no second write. `prefs.crew` has the rest, by
// member id: `isWith`, when they were `chosenAt`, when they last `leftAt`, and `isTakenOff`.

/** A choice that no shift has followed by then is forgotten. */
const CHOICE_LASTS = 3 * HOUR;

export const choiceOf = ({ prefs }, memberId) => prefs.crew?.[memberId] ?? {};

/** The steps of a companion's shift that the lead made. */
export const ledStepsOf = (shift) => shift?.steps.filter(({ punch }) => !punch.isStandIn) ?? [];

export const lastShiftOf = (state, memberId) => logOf(state, memberId).replay.shifts.at(-1);

/** When a member last clocked out, or when that was tapped if it is later. */
export function lastEndOf(state, memberId) {
  const { shifts } = logOf(state, memberId).replay;
  const end = shifts.findLast((shift) => shift.state === 'done')?.steps.at(-1);
  return end ? Math.max(end.time, tapTimeOf(end.punch)) : 0;
}

export function isOnShift(state, memberId, now) {
  const standing = shownStandingOf(logOf(state, memberId), state.prefs);
  return canContinue(standing, now) && !isOverdue(standing, now);
}

/** When the lead last tapped for a companion's shift. */
export const ledAtOf = (shift) =>
  Math.max(0, ...ledStepsOf(shift).map(({ punch }) => tapTimeOf(punch)));

/** Whether the lead had let a member go by `time`, during this `shift` of theirs. */
export function hadLeft(state, memberId, shift, time = Infinity) {
  const { leftAt, chosenAt } = choiceOf(state, memberId);
  return leftAt >= ledAtOf(shift) && leftAt <= time && !(chosenAt > leftAt && chosenAt <= time);
}

/** Whether a member was chosen for a shift that begins at `start`, and has not clocked out since. */
export function isChosenFor(state, memberId, { start, now }) {
  const { isWith, chosenAt, lastEnd } = choiceOf(state, memberId);
  return (
    Boolean(isWith) &&
    chosenAt > start - CHOICE_LASTS &&
    chosenAt < now + CHOICE_LASTS &&
    lastEndOf(state, memberId) <= Math.max(chosenAt, lastEnd)
  );
}

/** The others that a lead can punch for. Someone who has left the team is no longer among them. */
export const listedIdsOf = (state) =>
  savedCrewOf(state)
    .members.map(({ memberId }) => memberId)
    .filter((memberId) => memberId !== state.profile.member.id);

const punchedFor = (state) => listedIdsOf(state).filter((id) => madeForOthersOf(state).has(id));

/** Those for whom the lead made a punch of a shift that is still open. */
export const leftOpenBy = (state, now) =>
  punchedFor(state).filter((memberId) => {
    const shift = lastShiftOf(state, memberId);
    return canContinue(shift, now) && ledStepsOf(shift).length > 0;
  });

/** Of those on the clock, whoever is likeliest to stand where the lead's last tap left them. */
function likeliestOf(state, memberIds) {
  const rankOf = (memberId) => {
    const shift = lastShiftOf(state, memberId);
    return {
      memberId,
      hasStrayed: Boolean(shift.steps.at(-1).punch.isStandIn),
      start: shift.start,
    };
  };
  return memberIds.map(rankOf).sort((a, b) => a.hasStrayed - b.hasStrayed || a.start - b.start)[0]
    ?.memberId;
}

function buildCrew(state, now) {
  const { id: ownId } = state.profile.member;
  const isOn = (memberId) => isOnShift(state, memberId, now);
  const led = leftOpenBy(state, now).filter(
    (memberId) => isOn(memberId) && !hadLeft(state, memberId, lastShiftOf(state, memberId)),
  );
  const running = [ownId, ...led].filter((memberId) => memberId !== ownId || isOn(ownId));
  const isUnderWay = running.length > 0;
  const start = Math.min(now, ...running.map((memberId) => lastShiftOf(state, memberId).start));
  const chosen = listedIdsOf(state)
    .filter((memberId) => isChosenFor(state, memberId, { start, now }))
    .filter((memberId) => !isUnderWay || isOn(memberId));

  const companionIds = [...new Set([...led, ...chosen])];
  const staysOff = choiceOf(state, ownId).isWith === false && chosen.length > 0;
  const withMe = isUnderWay ? running.includes(ownId) : !staysOff;
  const guideId = withMe
    ? ownId
    : (likeliestOf(state, led) ?? chosen.find((memberId) => !isOn(memberId)) ?? chosen[0]);
  return { companionIds, withMe, guideId, isUnderWay };
}

const lastCrews = new WeakMap();
const PARTS = ['profile', 'log', 'crew', 'prefs'];

/**
 * Whom a tap goes for: the `companionIds`, and the signed-in member if `withMe`. Home and the labels
 * follow the shift of `guideId`: that member's own, or a companion's while they are off the clock.
 */
export function crewOf(state, time) {
  const { member } = state.profile;
  if (!leadsCrew(member)) return { companionIds: [], withMe: true, guideId: member.id };
  const now = Math.floor(time / MINUTE) * MINUTE;
  const last = lastCrews.get(state.entries);
  if (last?.now === now && PARTS.every((part) => last.state[part] === state[part]))
    return last.crew;
  const crew = buildCrew(state, now);
  lastCrews.set(state.entries, { state, now, crew });
  return crew;
}

/** `crewOf` for one tap. A lead who closes an old shift of their own guides that, whoever is on the clock now. */
export function crewOfTap(state, { shiftId }, now) {
  const crew = crewOf(state, now);
  const { id } = state.profile.member;
  const isOwn = shiftId && logOf(state, id).replay.shifts.some((one) => idOfShift(one) === shiftId);
  return isOwn ? { ...crew, withMe: true, guideId: id } : crew;
}

/** The log that Home's buttons act on. */
export const leadingLogOf = (state, now) => logOf(state, crewOf(state, now).guideId);

/**
 * Those who were with the lead at `time`, each with the `shift` of theirs that holds it, whether or
 * not it has ended since.
 */
export const companionsAt = (state, time) =>
  punchedFor(state).flatMap((memberId) => {
    const shift = logOf(state, memberId).replay.shifts.findLast(({ start }) => start <= time);
    const holdsIt =
      shift?.state === 'done' ? time <= shift.steps.at(-1).time : canContinue(shift, time);
    const wasWith =
      holdsIt && ledStepsOf(shift).length > 0 && !hadLeft(state, memberId, shift, time);
    return wasWith ? [{ memberId, shift }] : [];
  });
