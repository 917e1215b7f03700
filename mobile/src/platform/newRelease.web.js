export const updatesByReload = true;

/** Has the browser download a new release, if there is one. public/offline.js starts it at the next load. */
export function fetchNewRelease() {
  navigator.serviceWorker
    ?.getRegistration()
    .then((registration) => registration?.update())
    // With no signal, the next try will do.
    .catch(() => {});
}
