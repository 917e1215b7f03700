// The page names the scripts that it leaves for later in meta tags: see scripts/web-pages.js.

const loading = new Map();

function addScript(src) {
  if (loading.has(src)) return loading.get(src);
  const added = new Promise((resolve, reject) => {
    function onerror() {
      loading.delete(src);
      reject(Object.assign(new Error(`Could not load ${src}`), { name: 'AsyncRequireError' }));
    }
    document.head.append(
      Object.assign(document.createElement('script'), { src, onload: resolve, onerror }),
    );
  });
  loading.set(src, added);
  return added;
}

async function loadListed(name) {
  const list = document.querySelector(`meta[name="${name}"]`);
  if (!list) return;
  await Promise.all(list.content.split(' ').map(addScript));
  list.remove();
}

/** Must resolve before the first lazy import. Only the page of a link has left this for later. */
export const loadSharedCode = () => loadListed('shared-code');

/**
 * Fetches every lazy screen, so that each opens once the signal has gone. A service worker has them
 * already, but a first visit has none yet, and plain http never has.
 */
export function keepScreensAtHand() {
  if (navigator.serviceWorker?.controller) return;
  loadListed('screen-code').catch(() =>
    window.addEventListener('online', keepScreensAtHand, { once: true }),
  );
}
