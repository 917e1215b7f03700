const fs = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const zoneData = require('./zoneData');

const config = getDefaultConfig(__dirname);

config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
config.resolver.sourceExts.push('po');

// A module runs when it is first used, so a launch does not pay for what only other screens need.
// For browsers Babel does that, and for default imports too: see babel.config.js.
config.transformer.getTransformOptions = async (entryFiles, { platform }) => ({
  transform: { experimentalImportSupport: platform !== 'web', inlineRequires: platform !== 'web' },
});

const ZONES = path.join(__dirname, 'generated', 'zones.json');
fs.mkdirSync(path.dirname(ZONES), { recursive: true });
// Moved into place, since another build may be reading it.
fs.writeFileSync(`${ZONES}.${process.pid}`, JSON.stringify(zoneData()));
fs.renameSync(`${ZONES}.${process.pid}`, ZONES);
config.resolver.resolveRequest = (context, name, platform) =>
  name === 'moment-timezone/data/packed/latest.json'
    ? { type: 'sourceFile', filePath: ZONES }
    : context.resolveRequest(context, name, platform);

module.exports = config;
