import { t } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';
import { foldForSearch, isAdmin, Refusal } from '@team-attendance/rules';
import { useMemo, useState } from 'react';

import { listMembers, postMember, postPerson, postSignInCode } from '../../api/teamCalls';
import { newId } from '../../platform/ids';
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

/** Returns `add(names)`. A name keeps its id, so a list that failed halfway can be sent again. */
export function usePeopleAdding() {
  const write = useListWriter(queryKey);
  const [ids] = useState(() => new Map());
  return async (names) => {
    const keys = names.map(foldForSearch);
    const taken = (await listMembers()).find(({ id, displayName }) => {
      const key = foldForSearch(displayName);
      return keys.includes(key) && ids.get(key) !== id;
    });
    if (taken) {
      const name = taken.displayName;
      throw new Refusal(
        'name_taken',
        t`${name} is already in the team. If this is someone else, add an initial.`,
      );
    }
    for (const [at, key] of keys.entries()) {
      if (!ids.has(key)) ids.set(key, newId());
      await write(await postPerson({ id: ids.get(key), displayName: names[at] }));
    }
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
