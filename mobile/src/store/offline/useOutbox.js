import { RULES_VERSION } from '@team-attendance/rules';
import { useMemo } from 'react';

import { ENTRY_KINDS } from '../../sync/entryKinds';
import { OFFERED } from '../../sync/outbox';
import { useSession } from '../session/SessionContext';
import { useEngineState } from './useEngineState';

function listed(entry) {
  const icon = ENTRY_KINDS[entry.kind]?.icon ?? 'help';
  return { ...entry, icon, isOffered: entry.problem?.code === OFFERED.code };
}

function olderOf({ profile: { rulesVersion = RULES_VERSION } }) {
  if (rulesVersion === RULES_VERSION) return null;
  return rulesVersion > RULES_VERSION ? 'app' : 'server';
}

/**
 * The user's unsent `entries` (see sync/outbox.js): those `waiting`, those `setAside` with a `problem`,
 * and those `offered` after a restore. `waitReason` is the error that holds the waiting ones back, or
 * null. `older` is 'app' or 'server' if that one counts by older rules than the other.
 */
export function useOutbox() {
  const { engine } = useSession();
  const entries = useEngineState((state) => state.entries);
  const waitReason = useEngineState((state) => state.waitReason);
  const older = useEngineState(olderOf);
  return useMemo(() => {
    const all = entries.map(listed);
    return {
      entries,
      waiting: all.filter(({ problem }) => !problem),
      setAside: all.filter(({ problem, isOffered }) => problem && !isOffered),
      offered: all.filter(({ isOffered }) => isOffered),
      waitReason,
      older,
      sendOffered: engine.sendOffered,
      syncNow: engine.syncEverything,
      discard: engine.discard,
    };
  }, [engine, entries, waitReason, older]);
}
