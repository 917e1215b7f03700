import { isWaiting, mayVouchFor, previewOfRequest } from '@team-attendance/rules';

import { listRequests } from '../../api/dayCalls';
import { ownLogOf } from '../../sync/ownLog';
import { wordRefusal } from '../../words/refusals';
import { useEngineState } from '../offline/useEngineState';
import { useOutbox } from '../offline/useOutbox';
import { queryKeys } from '../online/queryKeys';
import { useLiveQuery } from '../online/useLiveQuery';
import { useSession } from '../session/SessionContext';

/**
 * A day's requests, oldest first. One that waits has a `preview`: the server's, or else the phone's
 * own, which `isUnconfirmed` and cannot be approved. What a crew lead asked about one's own day is only
 * on the server, and is listed `withLeads`.
 */
export function useDayRequests(memberId, date, { enabled = true, withLeads = false } = {}) {
  const { member } = useSession();
  const { requests, replay, hours } = useEngineState(ownLogOf);
  const { fromDate: savedFrom, marks } = useEngineState(({ log }) => log);
  const isOwn = memberId === member.id;
  const isOnPhone = isOwn && (!savedFrom || date >= savedFrom);
  const onPhone = requests.filter((request) => isOwn && request.date === date);
  const mayHaveLeads =
    withLeads &&
    marks.some((mark) => mark.date === date) &&
    replay.punches.some((punch) => punch.date === date && punch.byMemberId);
  const { data = [] } = useLiveQuery({
    queryKey: queryKeys.requests(memberId, date),
    queryFn: () => listRequests({ memberId, date }),
    enabled:
      enabled &&
      (!isOnPhone || mayHaveLeads || (onPhone.some(isWaiting) && mayVouchFor(member, memberId))),
  });

  function withPreview(request) {
    if (!isWaiting(request)) return request;
    const listed = data.find(({ id }) => id === request.id);
    if (listed && (!isOnPhone || mayVouchFor(member, memberId))) {
      return { ...request, preview: listed.preview };
    }
    const terms = { hours, now: Date.now() };
    const preview = isOnPhone ? previewOfRequest(replay.punches, request, terms) : undefined;
    return { ...request, preview, isUnconfirmed: true };
  }
  const isOnlyOnServer = ({ id, byMemberId }) =>
    isOwn && byMemberId && isOnPhone
      ? mayHaveLeads
      : !isOnPhone && !onPhone.some((request) => request.id === id);
  return [...data.filter(isOnlyOnServer).reverse(), ...onPhone.map(withPreview)];
}

/** The signed-in member's `requests` about a day that the server refused, and their refused `withdrawals`. */
export function useRefusedRequests(memberId, date, dayRequests) {
  const own = useOutbox().setAside.filter((entry) => entry.memberId === memberId);
  return {
    requests: own
      .filter((entry) => entry.kind === 'request' && entry.date === date)
      .map((entry) => ({ ...entry, state: 'refused', problem: wordRefusal(entry.problem) })),
    withdrawals: own.filter(({ requestId }) => dayRequests.some(({ id }) => id === requestId)),
  };
}
