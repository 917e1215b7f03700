// Only Apple's browsers have `navigator.standalone`, and a Mac has no touch screen.
const isIos = 'standalone' in navigator && navigator.maxTouchPoints > 0;

/** Opened from its icon, with no address bar and so no reload button. */
export const isInstalledPage =
  navigator.standalone === true || window.matchMedia('(display-mode: standalone)').matches;

/** An iPhone's icon knows nothing of what the browser has stored: no sign-in, and no punch. */
export const hasStorageApart = isIos && isInstalledPage;

const listeners = new Set();
let offer = null;

function holdOffer(event) {
  offer = event;
  listeners.forEach((listener) => listener());
}

window.addEventListener('beforeinstallprompt', (event) => {
  // Or the browser's own bar would come up over the punch buttons.
  event.preventDefault();
  holdOffer(event);
});
window.addEventListener('appinstalled', () => holdOffer(null));

/** 'prompt' if the browser can be asked, 'share' if the user must go through Share, or else null. */
export function readWayToInstall() {
  if (isInstalledPage) return null;
  if (offer) return 'prompt';
  return isIos ? 'share' : null;
}

export function watchWayToInstall(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** An offer can be used once. */
export async function askToInstall() {
  const used = offer;
  holdOffer(null);
  await used?.prompt();
}

/** Asks the browser not to clear unsent punches when it wants space. Plain http cannot ask. */
export const askToKeepStorage = () => void navigator.storage?.persist();
