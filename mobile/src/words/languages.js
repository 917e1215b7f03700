// In CommonJS, since the build's own settings read it too.
/* global exports */

/** Each language under its own name. A browser fetches only the catalog that it loads. */
exports.LANGUAGES = {
  en: { name: 'English', load: () => import('./catalogs/en.po') },
  es: { name: 'Español', load: () => import('./catalogs/es.po') },
};
