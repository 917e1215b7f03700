/* global window */
// Browsers offer service workers only on https and localhost.
const workers = navigator.serviceWorker;
let inUse = false;

for (const type of ['pointerdown', 'keydown']) {
  window.addEventListener(type, () => (inUse = true), { capture: true, once: true });
}

// A downloaded release waits for the next launch, so that it never reloads under someone's thumb.
workers?.getRegistration().then((registration) => {
  if (!registration?.waiting) return;
  workers.addEventListener('controllerchange', () => inUse || window.location.reload());
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
});

window.addEventListener('load', () => workers?.register('/sw.js'));
