import { useQuery } from '@tanstack/react-query';
import { isAdmin } from '@team-attendance/rules';
import { useMemo } from 'react';

import { listMembers, postMember, postSignInCode } from '../../api/teamCalls';
import { webLinkOf } from '../../words/links';
import { distinctNames } from '../../words/namesakes';
import { useSession } from '../session/SessionContext';
import { queryKeys } from './queryKeys';
import { useListWriter } from './useListWriter';
import { useLiveQuery } from './useLiveQuery';

const queryKey = queryKeys.members;

/** The whole team, deactivated members too. For admins. */
export const useMembers = (options) => useQuery({ queryKey, queryFn: listMembers, ...options });

export const useLiveMembers = () => useLiveQuery({ queryKey, queryFn: listMembers });

/** Returns `nameOf(memberId, fallback)`, which tells namesakes apart once an admin has the team's list. */
export function useMemberNames() {
  const { member } = useSession();
  const { data } = useMembers({ enabled: isAdmin(member) });
  return useMemo(() => {
    const names = distinctNames(data ?? [member]);
    return (memberId, fallback) => names.get(memberId) ?? fallback;
  }, [data, member]);
}

/** Returns `change(memberId, changes)`, which resolves with the member. */
export function useMemberChange() {
  const { member, engine } = useSession();
  const write = useListWriter(queryKey);
  return async (id, changes) => {
    const saved = await write(await postMember(id, changes));
    if (id === member.id) await engine.confirmProfile({ member: saved });
    return saved;
  };
}

/** Returns `give(memberId)`, which resolves with a new sign-in code as `{code, expiresAt, link}`. */
export function useSignInCodes() {
  const { address } = useSession().server;
  return async (id) => {
    const given = await postSignInCode(id);
    return { ...given, link: webLinkOf({ kind: 'recover', code: given.code, address }) };
  };
}
