import { useQueryClient } from '@tanstack/react-query';

import {
  getSiteFixes,
  listCatalog,
  postCatalogChanges,
  postCatalogItem,
  postSiteMeasuring,
  postSiteMerge,
} from '../../api/catalogCalls';
import { useSession } from '../session/SessionContext';
import { queryKeys } from './queryKeys';
import { useListWriter } from './useListWriter';
import { useLiveList } from './useLiveList';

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

/** What an admin can do to the punches of a site. */
export function useSitePunches() {
  const { refresh } = useSession();
  const queryClient = useQueryClient();

  async function readAgain() {
    queryClient.invalidateQueries();
    await refresh();
  }

  async function merge(id, intoId) {
    await postSiteMerge(id, intoId);
    await queryClient.cancelQueries({ queryKey: queryKeys.catalog('sites') });
    queryClient.setQueryData(queryKeys.catalog('sites'), (sites) =>
      sites?.filter((site) => site.id !== id),
    );
    await readAgain();
  }

  return { merge, fixesAt: getSiteFixes, measure: (id) => postSiteMeasuring(id).then(readAgain) };
}
