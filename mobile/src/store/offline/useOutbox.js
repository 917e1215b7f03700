import { useMemo } from 'react';

import { ENTRY_KINDS } from '../../sync/entryKinds';
import { useSession } from '../session/SessionContext';
import { useEngineState } from './useEngineState';

const UNREADABLE = { title: 'Unreadable entry', icon: 'help' };

function listed(entry) {
  const { title, icon } = ENTRY_KINDS[entry.kind] ?? UNREADABLE;
  return { ...entry, title, icon };
}

/**
 * The user's unsent entries (see sync/outbox.js): those `waiting`, those `setAside` with a
 * `problem`, and `waitReason`, the error that holds the waiting ones back, or null.
 */
export function useOutbox() {
  const { engine } = useSession();
  const entries = useEngineState((state) => state.entries);
  const waitReason = useEngineState((state) => state.waitReason);
  return useMemo(
    () => ({
      waiting: entries.filter((entry) => !entry.problem).map(listed),
      setAside: entries.filter((entry) => entry.problem).map(listed),
      waitReason,
      syncNow: engine.syncEverything,
      discard: engine.discard,
    }),
    [engine, entries, waitReason],
  );
}
