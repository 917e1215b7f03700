import { distanceBetween, foldForSearch } from '@team-attendance/rules';
import { useMemo } from 'react';

import { recentSiteIds } from '../../sync/labels';
import { useSession } from '../session/SessionContext';
import { useEngineState } from './useEngineState';

const UNPLACED = Number.MAX_SAFE_INTEGER;

const searchable = (sites) =>
  sites
    .filter((site) => !site.archived)
    .map((site) => ({ ...site, searchText: foldForSearch(`${site.name} ${site.address ?? ''}`) }))
    .sort((a, b) => (a.searchText < b.searchText ? -1 : 1));

function recentFirst(sites, recentIds) {
  const places = new Map(recentIds.map((id, place) => [id, place]));
  const placeOf = ({ id }) => places.get(id) ?? UNPLACED;
  return [...sites].sort((a, b) => placeOf(a) - placeOf(b));
}

const nearestFirst = (sites, fix) =>
  sites
    .map((site) => ({ ...site, distanceM: distanceBetween(fix, site) }))
    .sort((a, b) => (a.distanceM ?? UNPLACED) - (b.distanceM ?? UNPLACED));

/**
 * The `sites` of a SitePicker: the active ones, nearest to the last punch's fix first where there
 * is one, then by recent use, then by name.
 */
export function useSitePicker() {
  const { sites, org } = useSession();
  const fix = useEngineState(({ prefs }) => (org.locationEnabled && prefs.lastFix) || null);
  // Joined, so that the list is sorted again only when the order of use has changed.
  const recent = useEngineState((state) => recentSiteIds(state).join());
  const byName = useMemo(() => searchable(sites), [sites]);
  return useMemo(() => {
    const byUse = recentFirst(byName, recent.split(','));
    return fix ? nearestFirst(byUse, fix) : byUse;
  }, [byName, recent, fix]);
}
