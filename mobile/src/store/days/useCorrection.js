import { useQuery, useQueryClient } from '@tanstack/react-query';
import { addDays } from '@team-attendance/rules';
import { useState } from 'react';

import { listPunches, postAcceptance, postCorrection } from '../../api/dayCalls';
import { useMinute } from '../offline/useMinute';
import { useSession } from '../session/SessionContext';
import { idOfChange, outstandingChanges, previewCorrection } from './correctionDraft';
import { useHours } from './useHours';

// A shift lasts 48 hours at most, so a change reaches no further than this either way.
const REACH_DAYS = 3;

async function fetchPunchesAround(memberId, dates) {
  const lists = await Promise.all(
    dates.map((date) =>
      listPunches({ memberId, from: addDays(date, -REACH_DAYS), to: addDays(date, REACH_DAYS) }),
    ),
  );
  return [...new Map(lists.flat().map((punch) => [punch.id, punch])).values()];
}

/** Has every screen, and the phone's own log, catch up with a change to a member's time. */
function useTimeRefresh(memberId) {
  const { member, refresh } = useSession();
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: ['time'] }),
      memberId === member.id && refresh(),
    ]);
}

/** Returns `accept(day)`, which accepts only the causes that the admin was shown. */
export function useFlagAcceptance(memberId) {
  const refreshTime = useTimeRefresh(memberId);
  return async ({ date, causes }) => {
    await postAcceptance({ memberId, date, causes });
    await refreshTime();
  };
}

/** An admin's unsaved changes to a member's day, one per punch, and what they would do. */
export function useCorrection(memberId, date) {
  const { calendar } = useSession();
  const hours = useHours(memberId);
  const refreshTime = useTimeRefresh(memberId);
  const [changes, setChanges] = useState([]);
  // An open shift's totals move with the clock.
  useMinute();

  const timed = changes.filter(({ deviceTime }) => deviceTime);
  const dates = [
    ...new Set([date, ...timed.map(({ deviceTime }) => calendar.dateOf(Date.parse(deviceTime)))]),
  ];
  const query = useQuery({
    queryKey: ['correction', memberId, dates],
    queryFn: () => fetchPunchesAround(memberId, dates),
    gcTime: 0,
    meta: { saved: false },
  });
  // Kept while a newly entered date is read, so that the changes made so far stay in view.
  const [punches, setPunches] = useState(query.data);
  if (query.data && query.data !== punches) setPunches(query.data);

  async function save(reason) {
    // An earlier try may have arrived without its reply.
    const latest = await query.refetch({ throwOnError: true });
    const left = outstandingChanges(changes, latest.data);
    if (left.length > 0) await postCorrection({ memberId, reason, changes: left });
    await refreshTime();
  }

  const without = (list, punchId) => list.filter((change) => idOfChange(change) !== punchId);

  return {
    query: punches ? { data: hours && punches } : query,
    changes,
    preview:
      punches && hours && previewCorrection(punches, changes, { date, hours, now: Date.now() }),
    put: (change) => setChanges((list) => [...without(list, idOfChange(change)), change]),
    undo: (punchId) => setChanges((list) => without(list, punchId)),
    save,
  };
}
