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
import { createQueryClient, keepQueriesSaved, QUERY_CACHE_SUFFIX, readerOf } from './queryCache';
import { useFailureFollowUp } from './useFailureFollowUp';
import { useSyncTriggers } from './useSyncTriggers';

const SessionContext = createContext(null);
const NO_PROFILE = emptySavedCopy().profile;
const subscribeToNothing = () => () => {};

const { signIn, signUp, recover, signOut, setPassword, setEmail, deleteAccount } = device;
const { createTeam, joinTeam, leaveTeam, reopenTeam, discardTeam } = device;
const ACTIONS = {
  ...{ signIn, signUp, recover, signOut, setPassword, setEmail, deleteAccount },
  ...{ createTeam, joinTeam, leaveTeam, reopenTeam, discardTeam },
};

function phaseOf(loaded, user, member) {
  if (!loaded) return 'loading';
  if (!user) return 'signed_out';
  return member ? 'ready' : 'no_team';
}

function useLoadedDevice() {
  const [failure, setFailure] = useState(null);
  useEffect(() => {
    device.openEngine().catch(setFailure);
    return storage.onOutsideChange((keys) => {
      if (keys.some((key) => !key.endsWith(QUERY_CACHE_SUFFIX))) device.load().catch(setFailure);
    });
  }, []);
  const state = useSyncExternalStore(device.subscribe, device.getState);
  // Storage that cannot be read must not look like being signed out.
  if (failure) throw failure;
  return state;
}

/** Emptied for each user, team and role, so that nobody sees what was fetched for another. */
function useMemberQueryClient(userId, reader) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => {
    const stopSaving = reader && keepQueriesSaved(queryClient, userId, reader);
    return () => {
      stopSaving?.();
      queryClient.removeQueries({ type: 'inactive' });
      queryClient.resetQueries();
    };
  }, [queryClient, userId, reader]);
  return queryClient;
}

export function SessionProvider({ children }) {
  const { loaded, server, user, engine, signInExpired } = useLoadedDevice();
  const profile = useSyncExternalStore(
    engine?.subscribe ?? subscribeToNothing,
    () => engine?.getState().profile ?? NO_PROFILE,
  );
  const queryClient = useMemberQueryClient(user?.id, readerOf(profile.member));
  useSyncTriggers(engine, queryClient);
  useFailureFollowUp(engine, queryClient);

  const session = useMemo(() => {
    return {
      ...profile,
      ...ACTIONS,
      phase: phaseOf(loaded, user, profile.member),
      calendar: profile.org && calendarOf(profile.org),
      server,
      // The member's address follows a change made on another phone.
      user: user && { ...user, email: profile.member?.email ?? user.email },
      engine,
      signInExpired,
      /** Fetches the member, team, sites and vehicles again. Resolves with the error, or null. */
      refresh: engine?.pull,
    };
  }, [loaded, server, user, engine, signInExpired, profile]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export const useSession = () => useContext(SessionContext);
