import { MINUTE } from '@team-attendance/rules';

import { getReview, getTeamStatus, listSiteTime } from '../../api/boardCalls';
import { POLL_MS, useLiveQuery } from './useLiveQuery';

/** `{members, reviewCount}` */
export const useTeamStatus = () =>
  useLiveQuery({ queryKey: ['time', 'board'], queryFn: getTeamStatus, refetchInterval: POLL_MS });

/** `{days, count}`, where `days` may be only the newest. */
export const useReview = () => useLiveQuery({ queryKey: ['time', 'review'], queryFn: getReview });

export const useSiteTime = (period) =>
  useLiveQuery({
    queryKey: ['time', 'sites', period],
    queryFn: () => listSiteTime(period),
    refetchInterval: MINUTE,
  });
