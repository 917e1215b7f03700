import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { onNotificationTap } from '../../platform/notifications';
import { queryKeys } from '../online/queryKeys';
import { deliverAlerts, wantsAlerts } from './alertDelivery';
import { useSession } from './SessionContext';

const POLL_MS = 10_000;

/** Raises an admin's alerts while the app is open. `showInApp(text)` gets those that may go unseen. */
export function useAlertDelivery(showInApp) {
  const { member, org } = useSession();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!wantsAlerts(member)) return undefined;
    async function poll() {
      const raised = await deliverAlerts({ member, org });
      if (!raised) return;
      queryClient.invalidateQueries({ queryKey: queryKeys.alerts });
      if (!raised.wasSeen) showInApp(raised.text);
    }
    poll();
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, [member, org, queryClient, showInApp]);
}

/** Calls `open(tab)` when a notification is tapped. Give null until a tab can be opened. */
export function useNotificationTaps(open) {
  useEffect(() => (open ? onNotificationTap(open) : undefined), [open]);
}
