import { idOfShift, isLong, openEndOf } from '@team-attendance/rules';
import { useMemo } from 'react';

import { ownLogOf } from '../../sync/ownLog';
import { useEngineState } from './useEngineState';
import { useMinute } from './useMinute';

/** The shifts that lack a clock-out (see `openEndOf`), oldest first. One of normal length is only running. */
export const unclosedShiftsOf = (replay, now) =>
  replay.shifts
    .filter((shift) => shift.state !== 'done')
    .filter((shift) => shift !== replay.shifts.at(-1) || isLong(shift, now))
    .map((shift) => openEndOf(replay, idOfShift(shift)));

export function useUnclosedShifts() {
  const { replay } = useEngineState(ownLogOf);
  const now = useMinute();
  return useMemo(() => unclosedShiftsOf(replay, now), [replay, now]);
}
