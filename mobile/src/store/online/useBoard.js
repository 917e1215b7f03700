import { MINUTE } from '@team-attendance/rules';

import { getMemberTime, getSiteTime, getTeamStatus } from '../../api/boardCalls';
import { queryKeys } from './queryKeys';
import { useLiveQuery } from './useLiveQuery';

// The server leaves out what has not changed since the last poll.
async function pollBoard({ client, queryKey }) {
  const last = client.getQueryData(queryKey);
  return { ...last, ...(await getTeamStatus(last?.seen)) };
}

/** `{members, reviewCount}` */
export const useTeamStatus = () => useLiveQuery({ queryKey: queryKeys.board, queryFn: pollBoard });

const TIME_CALLS = { sites: getSiteTime, members: getMemberTime };

/** A period's time `by` 'sites', as `{sites, personDays}`, or by 'members', as `{members}`. */
export const useTeamTime = (by, period) =>
  useLiveQuery({
    queryKey: queryKeys.teamTime(by, period),
    queryFn: () => TIME_CALLS[by](period),
    refetchInterval: MINUTE,
  });
