import { hasPosition, isAdmin } from '@team-attendance/rules';

import { listPlaces, listTeamPunches } from '../../api/mapCalls';
import { useEngineState } from '../offline/useEngineState';
import { POLL_MS, useLiveQuery } from '../online/useLiveQuery';
import { useSession } from '../session/SessionContext';
import { useDay } from './useDays';

/** A date's punches that have a position, as a query: the team's for an admin, else one's own. */
export function useMappedPunches(date) {
  const { member } = useSession();
  const own = useDay(member.id, date);
  const team = useLiveQuery({
    queryKey: ['time', 'map', date],
    queryFn: () => listTeamPunches(date),
    enabled: isAdmin(member),
    refetchInterval: POLL_MS,
  });
  if (isAdmin(member)) return team;
  const isMapped = (punch) => hasPosition(punch) && !punch.rejectReason;
  return { ...own, data: own.data?.punches.filter(isMapped) };
}

/** For placing a site: the team's `sites`, a position to `startFrom`, and the address search. */
export function useSitePlacing() {
  const { sites } = useSession();
  const lastFix = useEngineState(({ prefs }) => prefs.lastFix);
  return {
    sites: sites.filter(({ archived }) => !archived),
    startFrom: lastFix ?? sites.findLast(hasPosition) ?? { lat: 0, lng: 0 },
    findPlaces: listPlaces,
  };
}
