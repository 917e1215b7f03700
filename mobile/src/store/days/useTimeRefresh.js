import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../online/queryKeys';
import { useSession } from '../session/SessionContext';

/** Returns `refreshTime(...memberIds)`: every screen, and the phone's own log, catches up with them. */
export function useTimeRefresh() {
  const { member, refresh } = useSession();
  const queryClient = useQueryClient();
  return (...memberIds) =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: queryKeys.time }),
      memberIds.includes(member.id) && refresh(),
    ]);
}
