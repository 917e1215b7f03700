const { formatter } = require('@lingui/format-po');

const { LANGUAGES } = require('./src/words/languages');

module.exports = {
  sourceLocale: 'en',
  locales: Object.keys(LANGUAGES),
  catalogs: [
    {
      path: '<rootDir>/src/words/catalogs/{locale}',
      include: ['<rootDir>/src', '<rootDir>/native', '<rootDir>/../server/words'],
    },
  ],
  // With no places in it, a catalog changes only when a string does.
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
};
