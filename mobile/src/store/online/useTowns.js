import { useQuery } from '@tanstack/react-query';

import { listPlaces } from '../../api/mapCalls';
import { queryKeys } from './queryKeys';

const TYPING_PAUSE_MS = 300;

/** The towns that `search` may name, as a query. It asks once the typing pauses. */
export const useTowns = (search) =>
  useQuery({
    queryKey: queryKeys.towns(search),
    queryFn: async ({ signal }) => {
      await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
      return signal.aborted ? [] : listPlaces(search);
    },
    enabled: Boolean(search?.trim()),
    gcTime: 0,
    meta: { saved: false },
  });
