/* global document */
// Fetches the likely language's words beside the app's scripts, and not after them. The app chooses
// for itself, so a wrong guess costs only a download. scripts/web-pages.js lists the catalogs.
{
  const addresses = document.querySelector('meta[name="catalogs"]').content.split(' ');
  const addressOf = (tag) => addresses.find((each) => each.includes(`/${tag?.split('-')[0]}-`));
  const wanted = [localStorage.getItem('language'), ...navigator.languages, 'en'];
  const href = wanted.map(addressOf).find(Boolean);
  document.head.append(
    Object.assign(document.createElement('link'), { rel: 'preload', as: 'script', href }),
  );
}
