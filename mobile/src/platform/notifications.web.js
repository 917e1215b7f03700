// Safari on an iPhone has no Notification until the app is added to the Home Screen.

export const areNotificationsAllowed = async () => window.Notification?.permission === 'granted';

export const allowNotifications = async () =>
  (await window.Notification?.requestPermission()) === 'granted';

// A desktop may hide notifications without telling the page, so this is never sure of being seen.
export async function showNotification({ title, body }) {
  if (!(await areNotificationsAllowed())) return false;
  try {
    new Notification(title, { body });
  } catch {
    // Mobile browsers allow them only through a service worker.
    await (await navigator.serviceWorker.getRegistration())?.showNotification(title, { body });
  }
  return false;
}
