import { useMemo } from 'react';

import { undoableTapOf } from '../../taps/latestTap';
import { useSession } from '../session/SessionContext';
import { useTimedState } from './useTimedState';

/**
 * The latest tap while it can be taken back, or null: the `type` and `deviceTime` of its first punch,
 * the `count` of people that it went for, and `undo()`.
 */
export function useUndo() {
  const { engine, member } = useSession();
  const tap = useTimedState((state) => undoableTapOf(state, Date.now()));
  return useMemo(() => {
    if (!tap) return null;
    const { type, deviceTime } = tap.punches[0];
    const count = new Set(tap.punches.map(({ memberId = member.id }) => memberId)).size;
    return { type, deviceTime, count, undo: () => engine.undo() };
  }, [engine, member.id, tap]);
}
