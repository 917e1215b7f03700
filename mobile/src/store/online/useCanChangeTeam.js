import { isOwner } from '@team-attendance/rules';
import { useQuery } from '@tanstack/react-query';

import { getCanDiscardTeam } from '../../api/teamCalls';
import { useSession } from '../session/SessionContext';

/**
 * Whether the member is free to join another team: deactivated, or alone in one that has no
 * punches. Undefined until the server has said.
 */
export function useCanChangeTeam() {
  const { member } = useSession();
  const { data, isFetchedAfterMount, isError } = useQuery({
    queryKey: ['canDiscardTeam', member.id],
    queryFn: getCanDiscardTeam,
    enabled: isOwner(member),
    refetchOnMount: 'always',
  });
  if (!isOwner(member)) return !member.active;
  return isFetchedAfterMount && !isError ? data : undefined;
}
