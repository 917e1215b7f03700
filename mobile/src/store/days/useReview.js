import { flagKindOf, stakesOf } from '@team-attendance/rules';

import {
  getReview,
  listRequests,
  postAcceptances,
  postApproval,
  postDecline,
} from '../../api/dayCalls';
import { queryKeys } from '../online/queryKeys';
import { useLiveQuery } from '../online/useLiveQuery';
import { useTimeRefresh } from './useTimeRefresh';

const isAsked = ({ flags }) => flags.includes('fix_requested');

async function fetchReview() {
  const review = await getReview();
  const waiting = review.days.some(isAsked) ? await listRequests({ state: 'waiting' }) : [];
  const days = review.days.map((day) => ({
    ...day,
    // An older server tells none, and nothing is then taken for small.
    stakes: day.stakes ?? stakesOf(day.causes),
    requests: waiting.filter(
      ({ memberId, date }) => memberId === day.memberId && date === day.date,
    ),
  }));
  return { ...review, days };
}

/** `{days, count}`, where `days` may be only the newest. Each has its waiting `requests`. */
export const useReview = () => useLiveQuery({ queryKey: queryKeys.review, queryFn: fetchReview });

/** The causes of a day's flags that accepting it clears. */
export const acceptableCauses = ({ causes = [] }) =>
  causes.filter(({ flag }) => !flagKindOf(flag).needsAnswer);

/** Names what the admin was shown, so that nothing which arose since is accepted with it. */
function acceptanceOf(day) {
  const { memberId, date } = day;
  const causes = acceptableCauses(day).map(({ flag, punchId }) => ({ flag, punchId }));
  return { memberId, date, causes };
}

/** An admin's answers. `accept(days)` resolves with how many of them have changed and stay flagged. */
export function useAnswers() {
  const refreshTime = useTimeRefresh();

  // A refusal means that the screen was out of date, so it is read again either way.
  async function answer(post, subjects) {
    try {
      return await post;
    } finally {
      await refreshTime(...subjects.map(({ memberId }) => memberId));
    }
  }

  return {
    async accept(days) {
      const accepted = await answer(postAcceptances(days.map(acceptanceOf)), days);
      return accepted.filter((day) => acceptableCauses(day).length > 0).length;
    },
    approve: (request) =>
      answer(postApproval(request.id, { seenVersion: request.preview.version }), [request]),
    decline: (request, reason) => answer(postDecline(request.id, reason), [request]),
  };
}
