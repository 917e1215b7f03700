import { useMemo } from 'react';

import { hoursOf } from '../../sync/ownLog';
import { useMembers } from '../online/useMembers';
import { useSession } from '../session/SessionContext';

/** A member's hours (see `createHours`), or undefined until another member's have been read. */
export function useHours(memberId) {
  const { member, org } = useSession();
  const isOwn = memberId === member.id;
  const { data: members } = useMembers({ enabled: !isOwn });
  const whose = isOwn ? member : members?.find(({ id }) => id === memberId);
  return useMemo(() => whose && hoursOf(org, whose), [org, whose]);
}
