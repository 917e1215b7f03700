import { statusAt } from '@team-attendance/rules';
import { useMemo } from 'react';

import { ownDaysOf } from '../../sync/ownDays';
import { ownLogOf } from '../../sync/ownLog';
import { useEngineState } from './useEngineState';
import { useMinute } from './useMinute';

/**
 * The member's own days from `from` to `to`, replayed on the phone from the saved log and the
 * outbox (see `ownDaysOf`). The log is whole from `savedFrom` on: earlier days have to come from the server.
 */
export function useOwnDays(from, to) {
  const ownLog = useEngineState(ownLogOf);
  const savedFrom = useEngineState((state) => state.log.fromDate);
  const now = useMinute();
  const days = useMemo(() => ownDaysOf(ownLog, { from, to }, now), [ownLog, from, to, now]);
  return { days, savedFrom };
}

/** The member's present status (see `statusAt`), with `today`, `now` and the `standing` behind it. */
export function useOwnStatus() {
  const { standing, calendar } = useEngineState(ownLogOf);
  const now = useMinute();
  return useMemo(() => {
    const today = calendar.dateOf(now);
    return { ...statusAt(standing, now, today), today, now, standing };
  }, [standing, calendar, now]);
}
