import { useQuery } from '@tanstack/react-query';

import { listAlerts } from '../../api/alertCalls';
import { allowNotifications, areNotificationsAllowed } from '../../platform/notifications';
import { useSession } from '../session/SessionContext';
import { queryKeys } from './queryKeys';
import { useMemberChange } from './useMembers';

/** An admin's `alerts` as a query, their switch, and whether this phone blocks notifications. */
export function useAlerts() {
  const { member } = useSession();
  const changeMember = useMemberChange();
  const alerts = useQuery({ queryKey: queryKeys.alerts, queryFn: listAlerts });
  const permission = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: areNotificationsAllowed,
    meta: { saved: false },
  });
  const isOn = member.notifyTeamPunches;

  const allow = () => allowNotifications().then(permission.refetch, permission.refetch);

  function toggle() {
    // Asked within the tap, as browsers demand, and not awaited: the question may go unanswered.
    if (!isOn) allow();
    return changeMember(member.id, { notifyTeamPunches: !isOn });
  }

  return { alerts, isOn, toggle, isBlocked: isOn && permission.data === false, allow };
}
