import { t } from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';

// Its handler also shows a reminder while the app is open.
import './notifications';

const CHANNEL = 'reminders';

export const REMINDS_WHILE_CLOSED = true;

// Android 13 asks for permission only once the app has a channel. iOS has none, and ignores this.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t`Reminders to punch`,
    importance: Notifications.AndroidImportance.HIGH,
  });

/** Shows the system's question, unless it has been answered, and resolves with the answer. */
export async function allowReminders() {
  await openChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Replaces any reminder of this `id`. `at` has to be in the future, or iOS throws. */
export async function setReminder(id, at, content) {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { ...content, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL,
    },
  });
}

/** Also takes it off the screen, if it has been shown. */
export async function cancelReminder(id) {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}
