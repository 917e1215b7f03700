import { useQuery } from '@tanstack/react-query';
import { isAdmin } from '@team-attendance/rules';
import { useMemo } from 'react';

import { listMembers, postMember } from '../../api/teamCalls';
import { distinctNames } from '../../words/namesakes';
import { useSession } from '../session/SessionContext';
import { useListWriter } from './useListWriter';

const queryKey = ['members'];

/** The whole team, deactivated members too. For admins. */
export const useMembers = (options) => useQuery({ queryKey, queryFn: listMembers, ...options });

/** Returns `nameOf(memberId, fallback)`, which tells namesakes apart once an admin has the team's list. */
export function useMemberNames() {
  const { member } = useSession();
  const { data } = useMembers({ enabled: isAdmin(member) });
  return useMemo(() => {
    const names = distinctNames(data ?? [member]);
    return (memberId, fallback) => names.get(memberId) ?? fallback;
  }, [data, member]);
}

/** Returns `change(memberId, changes)`. */
export function useMemberChange() {
  const { member, refresh } = useSession();
  const write = useListWriter(queryKey);
  return async (id, changes) => {
    await write(await postMember(id, changes));
    if (id === member.id) await refresh();
  };
}
