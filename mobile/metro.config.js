const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so a launch does not pay for what only other screens need.
// For browsers Babel does that, and for default imports too: see babel.config.js.
config.transformer.getTransformOptions = async (entryFiles, { platform }) => ({
  transform: { experimentalImportSupport: platform !== 'web', inlineRequires: platform !== 'web' },
});

module.exports = config;
