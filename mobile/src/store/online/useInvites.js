import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { listInvites, postInvite, postInviteRevocation } from '../../api/inviteCalls';
import { newId } from '../../platform/ids';
import { queryKeys } from './queryKeys';
import { useListWriter } from './useListWriter';

const queryKey = queryKeys.invites;
const POLL_MS = 5000;

const listLive = async () => (await listInvites()).filter(({ state }) => state === 'active');

/** While `isShown`, polling keeps the counts moving while a foreman watches the crew join. */
export const useInvites = (isShown) =>
  useQuery({ queryKey, queryFn: listInvites, refetchInterval: POLL_MS, subscribed: isShown });

/** Returns `create(memberId?)`. A person who has a live code of their own gets that one again. */
export function useInviteCreation() {
  const write = useListWriter(queryKey);
  // Kept until the server answers, so that a retry after a lost reply makes no second code.
  const draftId = useRef(null);
  return async (memberId) => {
    const live = memberId && (await listLive()).find((invite) => invite.memberId === memberId);
    if (live) return write(live);
    draftId.current ??= newId();
    const invite = await postInvite({ id: draftId.current, memberId });
    draftId.current = null;
    return write(invite);
  };
}

export function useInviteRevoking() {
  const write = useListWriter(queryKey);
  return {
    listTeamCodes: async () => (await listLive()).filter(({ memberId }) => !memberId),
    revoke: async (id) => write(await postInviteRevocation(id)),
  };
}
