// Expo puts what the lazy screens share into one script, and has the page load it before all else.
// scripts/build-web.js leaves only its address there, so that signing up does not wait for it.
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

/** Must resolve before the first lazy import. The development server splits off no such script. */
export async function loadSharedCode() {
  if (address) await (loading ??= addScript(address));
}
