import { useQuery } from '@tanstack/react-query';

import { listCatalog, postCatalogChanges, postCatalogItem } from '../../api/catalogCalls';
import { useSession } from '../session/SessionContext';
import { useListWriter } from './useListWriter';

/** The team's 'sites' or 'vehicles', for managing them. Pickers use the session's saved copies. */
export function useCatalog(kind) {
  const { refresh } = useSession();
  const query = useQuery({ queryKey: [kind], queryFn: () => listCatalog(kind) });
  const write = useListWriter([kind]);

  async function keep(item) {
    await write(item);
    await refresh();
  }
  const change = async (id, changes) => keep(await postCatalogChanges(kind, id, changes));

  const create = async (id, values) => keep(await postCatalogItem(kind, { id, ...values }));

  return { query, create, change };
}
