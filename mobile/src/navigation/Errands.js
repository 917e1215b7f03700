import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { toast, useAfterPaint } from '../components/ui';
import { keepScreensAtHand } from '../platform/laterCode';
import { useLostPhotos } from '../store/offline/lostPhotos';
import { useSavedSchedule } from '../store/online/useSchedule';
import { useOpenedLink } from '../store/session/OpenedLinkContext';
import { useSession } from '../store/session/SessionContext';
import { useAlertDelivery, useNotificationTaps } from '../store/session/useAlertDelivery';
import InviteLinkOpener from './InviteLinkOpener';
import { isTab, screensFor } from './screens';

function useOpeningOfTabs() {
  const { member, org } = useSession();
  const navigation = useNavigation();
  const open = useCallback(
    (name) => {
      // The member may have lost the role since the notification came.
      if (!screensFor(member, org).some((screen) => isTab(screen) && screen.name === name)) return;
      navigation.navigate('Main', { screen: 'Tabs', params: { screen: name } }, { pop: true });
    },
    [navigation, member, org],
  );
  useNotificationTaps(open);
}

/** A new role decides which screens there are, so each change of screen asks for it. */
function useRefreshOnMove() {
  const { refresh } = useSession();
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('state', () => refresh()), [navigation, refresh]);
}

function RunningErrands() {
  const { code } = useOpenedLink();
  useAlertDelivery(toast);
  useLostPhotos(toast);
  useSavedSchedule();
  useOpeningOfTabs();
  useRefreshOnMove();
  useEffect(keepScreensAtHand, []);
  return code !== '' && <InviteLinkOpener key={code} />;
}

/** What goes on behind a member's screens. It starts once Home has been drawn and the navigators are ready. */
export default function Errands() {
  return useAfterPaint(true) && <RunningErrands />;
}
