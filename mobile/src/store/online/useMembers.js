import { useQuery } from '@tanstack/react-query';

import { listMembers, postMember } from '../../api/teamCalls';
import { useSession } from '../session/SessionContext';
import { useListWriter } from './useListWriter';

const queryKey = ['members'];

/** The whole team, deactivated members too. For admins. */
export const useMembers = (options) => useQuery({ queryKey, queryFn: listMembers, ...options });

/** Returns `change(memberId, changes)`. */
export function useMemberChange() {
  const { member, refresh } = useSession();
  const write = useListWriter(queryKey);
  return async (id, changes) => {
    await write(await postMember(id, changes));
    if (id === member.id) await refresh();
  };
}
