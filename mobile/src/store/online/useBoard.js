import { MINUTE } from '@team-attendance/rules';

import { getMemberTime, getReview, getSiteTime, getTeamStatus } from '../../api/boardCalls';
import { useLiveQuery } from './useLiveQuery';

/** `{members, reviewCount}` */
export const useTeamStatus = () =>
  useLiveQuery({ queryKey: ['time', 'board'], queryFn: getTeamStatus });

/** `{days, count}`, where `days` may be only the newest. */
export const useReview = () => useLiveQuery({ queryKey: ['time', 'review'], queryFn: getReview });

const TIME_CALLS = { sites: getSiteTime, members: getMemberTime };

/** A period's time `by` 'sites', as `{sites, personDays}`, or by 'members', as `{members}`. */
export const useTeamTime = (by, period) =>
  useLiveQuery({
    queryKey: ['time', 'team', by, period],
    queryFn: () => TIME_CALLS[by](period),
    refetchInterval: MINUTE,
  });
