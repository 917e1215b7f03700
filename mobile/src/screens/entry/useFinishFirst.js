import { t } from '@lingui/core/macro';
import { isOnTheClock } from '@team-attendance/rules';

import { useOutbox } from '../../store/offline/useOutbox';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useSession } from '../../store/session/SessionContext';

/**
 * What the member must do before they leave the team, as `{title, text}`, or null. Afterwards nobody
 * could close their shift from this phone, or see what it has not sent.
 */
export function useFinishFirst() {
  const { org, member } = useSession();
  const { status, overdueSince } = useOwnStatus();
  const { waiting } = useOutbox();
  const teamName = org.name;
  const title = t`Finish here first`;
  // Only an admin can close the overdue shift of someone who has left.
  if (isOnTheClock({ status }) || (overdueSince && member.active)) {
    return { title, text: t`Clock out of ${teamName}, and let everything be sent.` };
  }
  if (waiting.length === 0) return null;
  return {
    title,
    text: t`Not everything has been sent. Find a signal, and wait until Home says “All sent”.`,
  };
}
