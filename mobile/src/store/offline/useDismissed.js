import { useMemo } from 'react';

import { useEngineState } from './useEngineState';

const REMEMBERED = 100;

export const keyOfCause = ({ flag, punchId }) => `${flag}/${punchId}`;

export function dismiss(engine, key) {
  const before = engine.getState().prefs.dismissed ?? [];
  return engine.remember({ dismissed: [...before, key].slice(-REMEMBERED) });
}

/** The keys of the questions that the member has put aside on this phone. */
export function useDismissed() {
  const joined = useEngineState(({ prefs }) => prefs.dismissed?.join() ?? '');
  return useMemo(() => new Set(joined.split(',')), [joined]);
}
