// Safari on an iPhone has no Notification until the app is added to the Home Screen.

export const areNotificationsAllowed = async () => window.Notification?.permission === 'granted';

export const allowNotifications = async () =>
  (await window.Notification?.requestPermission()) === 'granted';

const tapListeners = new Set();
const announceTap = (opens) => tapListeners.forEach((open) => open(opens));

// A desktop may hide notifications without telling the page, so this is never sure of being seen.
export async function showNotification({ title, body, opens }) {
  if (!(await areNotificationsAllowed())) return false;
  try {
    new Notification(title, { body }).onclick = () => {
      window.focus();
      announceTap(opens);
    };
  } catch {
    // Mobile browsers allow them only through a service worker.
    const worker = await navigator.serviceWorker.getRegistration();
    await worker?.showNotification(title, { body, data: { opens } });
  }
  return false;
}

// From public/notification-taps.js, which tells an open tab, or opens a new one.
navigator.serviceWorker?.addEventListener(
  'message',
  ({ data }) => data.opens && announceTap(data.opens),
);
let launchedFor = new URLSearchParams(window.location.search).get('opens');

export function onNotificationTap(open) {
  if (launchedFor) open(launchedFor);
  launchedFor = null;
  tapListeners.add(open);
  return () => tapListeners.delete(open);
}
