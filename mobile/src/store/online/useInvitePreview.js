import { useQuery } from '@tanstack/react-query';

import { previewInvite } from '../../api/inviteCalls';
import { useSession } from '../session/SessionContext';
import { queryKeys } from './queryKeys';

/** `{teamName}` of a code, and for a member `isSameTeam`. It asks sparingly: an unknown code is a guess. */
export function useInvitePreview(code) {
  const { server, org } = useSession();
  return useQuery({
    queryKey: queryKeys.invitePreview(server.address, org?.id, code),
    queryFn: () => previewInvite(code, org?.id),
    enabled: Boolean(code && server.address),
    refetchOnWindowFocus: false,
    gcTime: 0,
    meta: { saved: false },
  });
}
