import { isOwner } from '@team-attendance/rules';

import { useSession } from '../session/SessionContext';
import { useAccount } from './useAccount';

/** Whether the member owns a team with nobody else and no punches, as the server has just said. */
export function useCanChangeTeam() {
  const { member } = useSession();
  const { data, isFetchedAfterMount, isError } = useAccount({ enabled: isOwner(member) });
  return isOwner(member) && isFetchedAfterMount && !isError && data.canDiscardTeam;
}
