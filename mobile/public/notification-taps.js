/* global self */
// Part of the service worker, which is what hears a tap on a notification in a mobile browser.

async function openApp(opens) {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (!tab) return self.clients.openWindow(`/?opens=${opens}`);
  tab.postMessage({ opens });
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data?.opens ?? ''));
});
