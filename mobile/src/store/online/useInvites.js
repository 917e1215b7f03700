import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { listInvites, postInvite, postInviteRevocation } from '../../api/inviteCalls';
import { newId } from '../../platform/ids';
import { queryKeys } from './queryKeys';
import { useListWriter } from './useListWriter';

const queryKey = queryKeys.invites;
const POLL_MS = 5000;

/** While `isShown`, polling keeps the counts moving while a foreman watches the crew join. */
export function useInvites(isShown) {
  const query = useQuery({
    queryKey,
    queryFn: listInvites,
    refetchInterval: POLL_MS,
    subscribed: isShown,
  });
  const write = useListWriter(queryKey);
  // Kept until the server answers, so that a retry after a lost reply makes no second code.
  const draftId = useRef(null);

  async function create() {
    draftId.current ??= newId();
    const invite = await postInvite(draftId.current);
    draftId.current = null;
    return write(invite);
  }

  return { query, create };
}

export function useInviteRevoking() {
  const write = useListWriter(queryKey);
  return {
    listLive: async () => (await listInvites()).filter(({ state }) => state === 'active'),
    revoke: async (id) => write(await postInviteRevocation(id)),
  };
}
