import { useMemo } from 'react';

import { locate } from '../../platform/location';
import { leadsCrew } from '../../sync/pull/crew';
import { crewOf } from '../../taps/crew';
import { crewViewOf } from '../../taps/crewView';
import { useSession } from '../session/SessionContext';
import { thisMinute } from './useMinute';
import { useTimedState } from './useTimedState';

const views = new WeakMap();

function presentCrew(state) {
  if (!leadsCrew(state.profile.member)) return null;
  const now = thisMinute();
  const crew = crewOf(state, now);
  if (!views.has(crew)) views.set(crew, crewViewOf(state, now));
  return views.get(crew);
}

/**
 * A lead's crew, or null for anyone else. A person is `{memberId, displayName, status, siteId, isWith}`.
 * `people` are all but the lead, `companions` those with them, `lastCrew` those of the last day led, and
 * `stillOn` those whom the lead's punches left on the clock and whom no tap goes for any more. A tap goes
 * for `count` people, the lead among them if `withMe`. Once the shift `isUnderWay` it has `startedAt`.
 */
export function useCrew() {
  const { engine } = useSession();
  const view = useTimedState(presentCrew);
  return useMemo(
    () =>
      view &&
      // Not a spread, which would work out `people`.
      Object.assign(Object.create(view), {
        choose: engine.chooseCrew,
        join: (memberIds, options) => engine.joinCrew(memberIds, options, locate),
        leave: (memberIds, options) => engine.leaveCrew(memberIds, options, locate),
        release: engine.releaseFromCrew,
        takeOff: engine.takeOffCrew,
      }),
    [engine, view],
  );
}
