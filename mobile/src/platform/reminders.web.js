import { showNotification } from './notifications';

export { allowNotifications as allowReminders } from './notifications';

// A browser cannot schedule a notification, so these last only as long as the page.
export const REMINDS_WHILE_CLOSED = false;

const timers = new Map();

export async function cancelReminder(id) {
  clearTimeout(timers.get(id));
}

export async function setReminder(id, at, content) {
  clearTimeout(timers.get(id));
  const timer = setTimeout(() => showNotification(content), at - Date.now());
  timers.set(id, timer);
}
