import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  listScheduleItems,
  postItemChanges,
  postItemCopy,
  postItemRemoval,
  postItemShift,
  postScheduleItem,
} from '../../api/scheduleCalls';
import { useSession } from '../session/SessionContext';

const queryKey = ['schedule-items'];

/** Every site's schedule items as `query`, and an admin's ways to change them. */
export function useSchedule() {
  const { refresh } = useSession();
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey, queryFn: listScheduleItems });

  // The reply goes straight into the chart, so that it shows even if the signal then drops.
  async function show(saved, replacedIds = saved.map(({ id }) => id)) {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (items = []) => [
      ...items.filter(({ id }) => !replacedIds.includes(id)),
      ...saved,
    ]);
    queryClient.invalidateQueries({ queryKey });
    // Home offers the work types from the session's saved copy.
    refresh();
  }

  return {
    query,
    create: async (item) => show([await postScheduleItem(item)]),
    change: async (id, changes) => show([await postItemChanges(id, changes)]),
    duplicate: async (id, copy) => show([await postItemCopy(id, copy)]),
    shift: async (shift) => show(await postItemShift(shift)),
    remove: async (id) => show([], [(await postItemRemoval(id)).id]),
  };
}
