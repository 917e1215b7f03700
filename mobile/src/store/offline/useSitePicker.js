import {
  foldForSearch,
  freshFixOf,
  pickerOrderOf,
  siteDirectoryOf,
  suggestedSiteIds,
} from '@team-attendance/rules';
import { useMemo } from 'react';

import { ownLogOf } from '../../sync/ownLog';
import { useSession } from '../session/SessionContext';
import { useEngineState } from './useEngineState';
import { useOwnStatus } from './useOwnTime';

const searchable = (sites) =>
  sites
    .filter((site) => !site.archived)
    .map((site) => ({ ...site, searchText: foldForSearch(`${site.name} ${site.address ?? ''}`) }))
    .sort((a, b) => (a.searchText < b.searchText ? -1 : 1));

/** The `sites` of a SitePicker: the active ones, in the order of `pickerOrderOf`. */
export function useSitePicker() {
  const { sites, org } = useSession();
  const { shifts } = useEngineState(ownLogOf).replay;
  const { status, date, siteId, now } = useOwnStatus();
  const fix = org.locationEnabled ? freshFixOf(shifts, now) : null;
  const byName = useMemo(() => searchable(sites), [sites]);
  return useMemo(() => {
    const { usableId } = siteDirectoryOf(sites);
    return pickerOrderOf(byName, suggestedSiteIds(shifts, { status, date, siteId }, usableId), fix);
  }, [sites, byName, shifts, status, date, siteId, fix]);
}
