// What Metro's transformer does for a catalog, for jest.
const { createCompiledCatalog } = require('@lingui/cli/api');

const { format } = require('../lingui.config');

exports.process = (text) => {
  const entries = Object.entries(format.parse(text, {}));
  const messages = Object.fromEntries(entries.map(([id, { translation }]) => [id, translation]));
  return { code: createCompiledCatalog('en', messages, { namespace: 'cjs' }).source };
};
