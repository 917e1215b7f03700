import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { storage } from '../../platform/storage';
import { calendarOf } from '../../sync/ownLog';
import { emptySavedCopy } from '../../sync/savedCopy';
import { device } from './device';
import { createQueryClient, keepQueriesSaved, QUERY_CACHE_SUFFIX } from './queryCache';
import { useSyncTriggers } from './useSyncTriggers';

const SessionContext = createContext(null);
const NO_PROFILE = emptySavedCopy().profile;
const subscribeToNothing = () => () => {};

function phaseOf(loaded, user, member) {
  if (!loaded) return 'loading';
  if (!user) return 'signed_out';
  return member ? 'ready' : 'no_team';
}

function useLoadedDevice() {
  const [failure, setFailure] = useState(null);
  useEffect(() => {
    const load = () => device.load().catch(setFailure);
    load();
    return storage.onOutsideChange((keys) => {
      if (keys.some((key) => !key.endsWith(QUERY_CACHE_SUFFIX))) load();
    });
  }, []);
  const state = useSyncExternalStore(device.subscribe, device.getState);
  // Storage that cannot be read must not look like being signed out.
  if (failure) throw failure;
  return state;
}

/** Emptied for each user and team, so that nobody sees what was fetched for another. */
function useMemberQueryClient(userId, memberId) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => {
    const stopSaving = memberId && keepQueriesSaved(queryClient, { userId, id: memberId });
    return () => {
      stopSaving?.();
      queryClient.removeQueries({ type: 'inactive' });
      queryClient.resetQueries();
    };
  }, [queryClient, userId, memberId]);
  return queryClient;
}

export function SessionProvider({ children }) {
  const { loaded, user, engine, signInExpired } = useLoadedDevice();
  const profile = useSyncExternalStore(
    engine?.subscribe ?? subscribeToNothing,
    () => engine?.getState().profile ?? NO_PROFILE,
  );
  const queryClient = useMemberQueryClient(user?.id, profile.member?.id);
  useSyncTriggers(engine, queryClient);

  const session = useMemo(() => {
    const { signIn, signUp, signOut, createTeam, joinTeam, discardTeam, setPassword } = device;
    return {
      ...profile,
      phase: phaseOf(loaded, user, profile.member),
      calendar: profile.org && calendarOf(profile.org),
      user,
      engine,
      signInExpired,
      ...{ signIn, signUp, signOut, createTeam, joinTeam, discardTeam, setPassword },
      /** Fetches the member, team, sites and vehicles again. Resolves with the error, or null. */
      refresh: engine?.pull,
    };
  }, [loaded, user, engine, signInExpired, profile]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export const useSession = () => useContext(SessionContext);
