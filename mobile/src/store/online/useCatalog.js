import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { MINUTE } from '@team-attendance/rules';
import { useMemo } from 'react';

import {
  getSiteFixes,
  listCatalog,
  listMisplacedSites,
  listNewSites,
  postCatalogChanges,
  postCatalogItem,
  postSiteMeasuring,
  postSiteMerge,
} from '../../api/catalogCalls';
import { useSession } from '../session/SessionContext';
import { queryKeys } from './queryKeys';
import { useListWriter } from './useListWriter';
import { useLiveList } from './useLiveList';
import { useLiveQuery } from './useLiveQuery';

/** The team's 'sites' or 'vehicles', for managing them. Pickers use the session's saved copies. */
export function useCatalog(kind) {
  const { refresh } = useSession();
  const query = useLiveList({
    queryKey: queryKeys.catalog(kind),
    queryFn: () => listCatalog(kind),
  });
  const write = useListWriter(queryKeys.catalog(kind));

  async function keep(item) {
    await write(item);
    await refresh();
  }
  const change = async (id, changes) => keep(await postCatalogChanges(kind, id, changes));

  const create = async (id, values) => keep(await postCatalogItem(kind, { id, ...values }));

  return { query, create, change };
}

/** Gives `namingOf(id)`: who named one of these provisional sites, when, and its minutes, once known. */
export function useNamings(sites) {
  const ids = sites.filter(({ provisional }) => provisional).map(({ id }) => id);
  const { data } = useLiveQuery({
    queryKey: [...queryKeys.time, 'newSites', ids.at(-1)],
    refetchInterval: MINUTE,
    queryFn: listNewSites,
    enabled: ids.length > 0,
    placeholderData: keepPreviousData,
  });
  const byId = useMemo(() => new Map(data?.map((naming) => [naming.id, naming])), [data]);
  return (id) => byId.get(id);
}

/** Returns a function for after a change that can show in any reply. */
function useReadAgain() {
  const { refresh } = useSession();
  const queryClient = useQueryClient();
  return async () => {
    queryClient.invalidateQueries();
    await refresh();
  };
}

/** The `places` where a site's crew clocks in far from its pin, given how many days are flagged for that. */
export function useMisplacedSites(farCount) {
  const readAgain = useReadAgain();
  const { data = [] } = useLiveQuery({
    queryKey: [...queryKeys.time, 'misplacedSites', farCount],
    queryFn: listMisplacedSites,
    enabled: farCount > 0,
  });
  const movePin = ({ siteId, lat, lng }) =>
    postCatalogChanges('sites', siteId, { lat, lng }).then(readAgain);
  return { places: data, movePin };
}

/** What an admin can do to the punches of a site. */
export function useSitePunches() {
  const queryClient = useQueryClient();
  const readAgain = useReadAgain();

  async function merge(id, terms) {
    await postSiteMerge(id, terms);
    await queryClient.cancelQueries({ queryKey: queryKeys.catalog('sites') });
    queryClient.setQueryData(queryKeys.catalog('sites'), (sites) =>
      sites?.filter((site) => site.id !== id),
    );
    await readAgain();
  }

  return { merge, fixesAt: getSiteFixes, measure: (id) => postSiteMeasuring(id).then(readAgain) };
}
