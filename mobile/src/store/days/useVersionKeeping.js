import { newestVersionOf } from '@team-attendance/rules';

import { postKeptVersion } from '../../api/dayCalls';
import { useTimeRefresh } from './useTimeRefresh';

/** Returns `keep(maker)`, which corrects a member's day, as it is on show, to that maker's version. */
export function useVersionKeeping(memberId, { date, punches }) {
  const refreshTime = useTimeRefresh();
  const seenVersion = newestVersionOf(punches);
  // A refusal means that the screen was out of date, so it is read again either way.
  return (maker) =>
    postKeptVersion({ memberId, date, maker, seenVersion }).finally(() => refreshTime(memberId));
}
