import { t } from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';

const CHANNEL = 'team-punches';

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android 13 asks for permission only once the app has a channel. iOS has none, and ignores this.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t`Team clock-ins and clock-outs`,
    importance: Notifications.AndroidImportance.HIGH,
  });

export const areNotificationsAllowed = async () =>
  (await Notifications.getPermissionsAsync()).granted;

/** Shows the system's question, unless it has been answered, and resolves with the answer. */
export async function allowNotifications() {
  await openChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/**
 * Resolves with whether it is sure to be seen; if not, an open app should show it too.
 * `opens` names the tab that a tap on it opens.
 */
export async function showNotification({ title, body, opens }) {
  if (!(await areNotificationsAllowed())) return false;
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { opens } },
    trigger: { channelId: CHANNEL },
  });
  return true;
}

/** Calls `open` with the `opens` of each tapped notification, also of one that launched the app. */
export function onNotificationTap(open) {
  function answer(response) {
    const opens = response?.notification.request.content.data?.opens;
    if (!opens) return;
    Notifications.clearLastNotificationResponse();
    open(opens);
  }
  answer(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(answer);
  return () => subscription.remove();
}
