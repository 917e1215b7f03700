import {
  foldForSearch,
  freshFixOf,
  isOnTheClock,
  pickerOrderOf,
  siteDirectoryOf,
  suggestionsFor,
} from '@team-attendance/rules';
import { useMemo } from 'react';

import { knownSitesOf } from '../../taps/labels';
import { ownLogOf } from '../../sync/ownLog';
import { useSession } from '../session/SessionContext';
import { useEngineState } from './useEngineState';
import { useOwnStatus } from './useOwnTime';

/** `name` is the one to show, which tells it from a site of the same name. It also answers to `formerNames`. */
function searchable(site, { name }, formerNames = []) {
  const searchText = foldForSearch([name, site.address ?? '', ...formerNames].join(' '));
  const formerKeys = formerNames.map(foldForSearch);
  return { ...site, name, nameKey: foldForSearch(site.name), formerKeys, searchText };
}

/** A Map from a site's id to the names of those that were merged into it. */
function formerNamesIn(sites) {
  const names = new Map();
  for (const { name, mergedIntoId: id } of sites) {
    if (id) names.set(id, [...(names.get(id) ?? []), name]);
  }
  return names;
}

/** Archived sites come last. */
export const inNameOrder = (a, b) =>
  a.archived - b.archived || (a.searchText < b.searchText ? -1 : 1);

function listed(sites, withArchived) {
  const formerNames = formerNamesIn(sites);
  const { siteOf } = siteDirectoryOf(sites);
  return sites
    .filter((site) => (withArchived ? !site.mergedIntoId && !site.isTyped : !site.archived))
    .map((site) => searchable(site, siteOf(site.id), formerNames.get(site.id)))
    .sort(inNameOrder);
}

/**
 * The `sites` of a SitePicker, in the order of `pickerOrderOf`: those that a punch can name, typed
 * ones too, or `withArchived` all that the server holds. A member `isLeaving` their present site for it.
 */
export function useSitePicker({ withArchived = false, isLeaving = false } = {}) {
  const { org } = useSession();
  const sites = useEngineState(knownSitesOf);
  const { shifts } = useEngineState(ownLogOf).replay;
  const { status, date, siteId, now } = useOwnStatus();
  const fix = org.locationEnabled ? freshFixOf(shifts, now) : null;
  const byName = useMemo(() => listed(sites, withArchived), [sites, withArchived]);
  return useMemo(() => {
    const { usableId } = siteDirectoryOf(sites);
    return pickerOrderOf(byName, {
      ...suggestionsFor(shifts, { status, date, siteId }, usableId),
      fix,
      movingOn: isLeaving || status === 'traveling' || !isOnTheClock({ status }),
      leftId: isLeaving ? usableId(siteId) : null,
    });
  }, [sites, byName, shifts, status, date, siteId, fix, isLeaving]);
}
