import { useCallback, useSyncExternalStore } from 'react';

import { useSession } from '../session/SessionContext';
import { watchTime } from './useMinute';

/** As `useEngineState`, for a `select` that also reads the clock. */
export function useTimedState(select) {
  const { engine } = useSession();
  const subscribe = useCallback(
    (onChange) => {
      const stops = [engine.subscribe(onChange), watchTime(onChange)];
      return () => stops.forEach((stop) => stop());
    },
    [engine],
  );
  return useSyncExternalStore(subscribe, () => select(engine.getState()));
}
