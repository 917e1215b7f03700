// Expo puts what the lazy screens share into one script. The page of a link holds only its address,
// so that signing up does not wait for it: see scripts/web-pages.js.
const address = document.querySelector('meta[name="shared-code"]')?.content;

let loading;

const addScript = (src) =>
  new Promise((resolve, reject) => {
    function onerror() {
      loading = undefined;
      reject(Object.assign(new Error(`Could not load ${src}`), { name: 'AsyncRequireError' }));
    }
    document.head.append(
      Object.assign(document.createElement('script'), { src, onload: resolve, onerror }),
    );
  });

/** Must resolve before the first lazy import. Any other page has loaded the script already. */
export async function loadSharedCode() {
  if (address) await (loading ??= addScript(address));
}
