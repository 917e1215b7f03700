import {
  foldForSearch,
  freshFixOf,
  pickerOrderOf,
  siteDirectoryOf,
  suggestedSiteIds,
} from '@team-attendance/rules';
import { useMemo } from 'react';

import { knownSitesOf } from '../../taps/labels';
import { ownLogOf } from '../../sync/ownLog';
import { useSession } from '../session/SessionContext';
import { useEngineState } from './useEngineState';
import { useOwnStatus } from './useOwnTime';

/** `name` is the one to show, which tells it from a site of the same name. */
function searchable(site, { name }) {
  const searchText = foldForSearch(`${name} ${site.address ?? ''}`);
  return { ...site, name, nameKey: foldForSearch(site.name), searchText };
}

/** Archived sites come last. */
export const inNameOrder = (a, b) =>
  a.archived - b.archived || (a.searchText < b.searchText ? -1 : 1);

const listed = (sites, withArchived) =>
  sites
    .filter((site) => (withArchived ? !site.mergedIntoId && !site.isTyped : !site.archived))
    .map((site) => searchable(site, siteDirectoryOf(sites).siteOf(site.id)))
    .sort(inNameOrder);

/**
 * The `sites` of a SitePicker, in the order of `pickerOrderOf`: those that a punch can name, typed
 * ones too, or `withArchived` all that the server holds.
 */
export function useSitePicker({ withArchived = false } = {}) {
  const { org } = useSession();
  const sites = useEngineState(knownSitesOf);
  const { shifts } = useEngineState(ownLogOf).replay;
  const { status, date, siteId, now } = useOwnStatus();
  const fix = org.locationEnabled ? freshFixOf(shifts, now) : null;
  const byName = useMemo(() => listed(sites, withArchived), [sites, withArchived]);
  return useMemo(() => {
    const { usableId } = siteDirectoryOf(sites);
    return pickerOrderOf(byName, suggestedSiteIds(shifts, { status, date, siteId }, usableId), fix);
  }, [sites, byName, shifts, status, date, siteId, fix]);
}
