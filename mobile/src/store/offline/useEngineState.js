import { useSyncExternalStore } from 'react';

import { useSession } from '../session/SessionContext';

/** A part of the signed-in user's sync state. `select` must return the same value for the same state. */
export function useEngineState(select) {
  const { engine } = useSession();
  return useSyncExternalStore(engine.subscribe, () => select(engine.getState()));
}
