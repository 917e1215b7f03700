import { useQuery, useQueryClient } from '@tanstack/react-query';
import { FIRST_DATE, HOUR, LAST_DATE, siteDirectoryOf, withWork } from '@team-attendance/rules';
import { useEffect, useMemo } from 'react';

import {
  listScheduleItems,
  postItemChanges,
  postItemCopy,
  postItemRemoval,
  postItemShift,
  postScheduleItem,
} from '../../api/scheduleCalls';
import { useOwnDays } from '../offline/useOwnTime';
import { useSession } from '../session/SessionContext';
import { queryKeys } from './queryKeys';
import { useLiveList } from './useLiveList';

const queryKey = queryKeys.schedule;

// A longer schedule does not fit the phone's saved replies, so fetching it ahead would be wasted.
const MAX_SAVED_ITEMS = 2000;

/** Keeps the phone's copy of the schedule current, so that it can be opened with no signal. */
export function useSavedSchedule() {
  const { org, sites, workTypes } = useSession();
  const queryClient = useQueryClient();
  // A change to an item raises its site's version.
  const versions = Object.keys(workTypes)
    .map((siteId) => siteDirectoryOf(sites).find(siteId)?.version)
    .join();
  useQuery({
    queryKey,
    queryFn: listScheduleItems,
    enabled: ({ state }) => org.scheduleEnabled && !(state.data?.length > MAX_SAVED_ITEMS),
    staleTime: HOUR,
    refetchOnReconnect: true,
    notifyOnChangeProps: [],
  });
  useEffect(() => {
    queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }, [queryClient, versions]);
}

/** The server's items with the member's own tags, which may be unsent, or newer than the saved chart. */
function useWithOwnWork(items) {
  const { days } = useOwnDays(FIRST_DATE, LAST_DATE);
  return useMemo(() => {
    const work = days.flatMap(({ date, segments }) =>
      segments.filter(({ workType }) => workType).map((segment) => ({ ...segment, date })),
    );
    return withWork(items ?? [], work);
  }, [items, days]);
}

/** Every site's schedule `items`, their `query`, and an admin's ways to change them. */
export function useSchedule() {
  const { refresh } = useSession();
  const queryClient = useQueryClient();
  const query = useLiveList({ queryKey, queryFn: listScheduleItems });
  const items = useWithOwnWork(query.data);

  // The reply goes straight into the chart, so that it shows even if the signal then drops.
  async function show(saved, replacedIds = saved.map(({ id }) => id)) {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (shown = []) => [
      ...shown.filter(({ id }) => !replacedIds.includes(id)),
      ...saved,
    ]);
    queryClient.invalidateQueries({ queryKey });
    // Home offers the work types from the session's saved copy.
    refresh();
  }

  return {
    query,
    items,
    create: async (item) => show([await postScheduleItem(item)]),
    change: async (id, changes) => show([await postItemChanges(id, changes)]),
    duplicate: async (id, copy) => show([await postItemCopy(id, copy)]),
    shift: async (shift) => show(await postItemShift(shift)),
    remove: async (id) => show([], [(await postItemRemoval(id)).id]),
  };
}
