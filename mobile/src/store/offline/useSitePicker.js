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

/** `name` is the one to show, which tells it from a site of the same name. */
function searchable(site, { name }) {
  const searchText = foldForSearch(`${name} ${site.address ?? ''}`);
  return { ...site, name, nameKey: foldForSearch(site.name), searchText };
}

const listed = (sites, withArchived) =>
  sites
    .filter((site) => (withArchived ? !site.mergedIntoId : !site.archived))
    .map((site) => searchable(site, siteDirectoryOf(sites).siteOf(site.id)))
    .sort((a, b) => a.archived - b.archived || (a.searchText < b.searchText ? -1 : 1));

/** The `sites` of a SitePicker, in the order of `pickerOrderOf`: the active ones, unless `withArchived`. */
export function useSitePicker({ withArchived = false } = {}) {
  const { sites, org } = useSession();
  const { shifts } = useEngineState(ownLogOf).replay;
  const { status, date, siteId, now } = useOwnStatus();
  const fix = org.locationEnabled ? freshFixOf(shifts, now) : null;
  const byName = useMemo(() => listed(sites, withArchived), [sites, withArchived]);
  return useMemo(() => {
    const { usableId } = siteDirectoryOf(sites);
    return pickerOrderOf(byName, suggestedSiteIds(shifts, { status, date, siteId }, usableId), fix);
  }, [sites, byName, shifts, status, date, siteId, fix]);
}
