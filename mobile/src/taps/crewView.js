import { shownStandingOf, statusAt } from '@team-attendance/rules';

import { latestTimeOf, logOf, madeForOthersOf } from '../sync/crewLogs.js';
import { savedCrewOf } from '../sync/savedCopy.js';
import { isStanding } from '../sync/standIns.js';
import {
  choiceOf,
  crewOf,
  hadLeft,
  isOnShift,
  lastShiftOf,
  leftOpenBy,
  listedIdsOf,
} from './crew.js';

/** A member as the lead sees them: `{memberId, displayName, status, siteId}`. */
export function personOf(state, memberId, now) {
  const { member } = state.profile;
  const listed = savedCrewOf(state).members.find((row) => row.memberId === memberId);
  const log = logOf(state, memberId);
  const standing = shownStandingOf(log, state.prefs);
  const { status, siteId } = statusAt(standing, now, log.calendar.dateOf(now));
  const displayName = memberId === member.id ? member.displayName : (listed?.displayName ?? null);
  return { memberId, displayName, status, siteId };
}

/** Those that the lead punched for on the last day that they led, less any who were taken off. */
function lastCrewIdsOf(state) {
  const lastShifts = [...madeForOthersOf(state)]
    .filter(([memberId, made]) => made.some(isStanding) && !choiceOf(state, memberId).isTakenOff)
    .map(([memberId, made]) => {
      const latest = Date.parse(latestTimeOf(made));
      const { shifts } = logOf(state, memberId).replay;
      return { memberId, date: shifts.findLast(({ start }) => start <= latest)?.date ?? '' };
    });
  const lastDate = lastShifts
    .map(({ date }) => date)
    .sort()
    .at(-1);
  return lastShifts.filter(({ date }) => date === lastDate).map(({ memberId }) => memberId);
}

/** An overdue shift of someone who was let go is no longer the lead's to close. */
const needsNoticing = (state, memberId, now) =>
  !choiceOf(state, memberId).isTakenOff &&
  (isOnShift(state, memberId, now) || !hadLeft(state, memberId, lastShiftOf(state, memberId)));

/** What Home shows of a lead's crew; see `useCrew`. */
export function crewViewOf(state, now) {
  const { companionIds, withMe, guideId, isUnderWay } = crewOf(state, now);
  const shown = (memberId) => ({
    ...personOf(state, memberId, now),
    isWith: companionIds.includes(memberId),
  });
  const listedIds = listedIdsOf(state);
  const listed = (ids) => listedIds.filter((memberId) => ids.includes(memberId)).map(shown);
  const openIds = leftOpenBy(state, now).filter((memberId) => !companionIds.includes(memberId));
  let people;
  return {
    withMe,
    isUnderWay,
    count: companionIds.length + (withMe ? 1 : 0),
    startedAt: isUnderWay ? lastShiftOf(state, guideId).start : null,
    companions: listed(companionIds),
    lastCrew: listed(lastCrewIdsOf(state)),
    stillOn: listed(openIds.filter((memberId) => needsNoticing(state, memberId, now))),
    // Only the picker reads it, and a tap must not wait for a large team's statuses.
    get people() {
      return (people ??= listedIds.map(shown));
    },
  };
}
