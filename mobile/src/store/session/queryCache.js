import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { DAY, isAdmin } from '@team-attendance/rules';

import { serverStorage as storage } from '../../platform/serverStorage';
import { SAVED_PREFIX } from '../../sync/savedCopy';

// Raised when a reply changes shape, so that no screen meets an older release's.
const REPLIES_FORMAT = 3;
const KEPT_FOR = 14 * DAY;
// It is rewritten whole at each change, and punches must always find room.
const MAX_SAVED_CHARACTERS = 500_000;

export const QUERY_CACHE_SUFFIX = '/queries';

export const createQueryClient = () =>
  new QueryClient({
    queryCache: new QueryCache({
      // Old data stays in view through a lost signal, but not once the server has refused it.
      onError: (error, query) => error.status === 403 && query.setState({ data: undefined }),
    }),
    defaultOptions: {
      // 'always' lets a call fail and say that it needs a signal, instead of pausing unseen.
      queries: {
        networkMode: 'always',
        gcTime: KEPT_FOR,
        retry: (failures, error) => failures < 1 && error.code === 'server_error',
      },
      mutations: { networkMode: 'always' },
    },
  });

/** Who replies are fetched for. When it changes they are all dropped, so a demoted admin keeps none. */
export const readerOf = (member) => member && `${member.id}/${member.active}/${isAdmin(member)}`;

function newestThatFit({ clientState, ...rest }) {
  let room = MAX_SAVED_CHARACTERS;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...rest, clientState: { mutations: [], queries } });
}

/**
 * Keeps a member's last known replies on the phone, except queries with `meta: {saved: false}`.
 * Returns a function that stops it.
 */
export function keepQueriesSaved(queryClient, userId, reader) {
  let stopped = false;
  const persister = createAsyncStoragePersister({
    key: SAVED_PREFIX + userId + QUERY_CACHE_SUFFIX,
    serialize: newestThatFit,
    storage: {
      getItem: storage.get,
      // A throttled write can fall due after signing out.
      setItem: async (key, text) => stopped || storage.set(key, text),
      removeItem: (key) => storage.remove([key]),
    },
  });
  const [unsubscribe] = persistQueryClient({
    queryClient,
    persister,
    maxAge: KEPT_FOR,
    buster: `${REPLIES_FORMAT}/${reader}`,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.saved !== false,
    },
  });
  return () => {
    stopped = true;
    unsubscribe();
  };
}
