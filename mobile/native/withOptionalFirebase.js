const { withPlugins } = require('expo/config-plugins');

const { isSetUp } = require('./firebase');

const PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

/** Firebase's plugins fail on a platform that lacks its file, so their work there is left out. */
module.exports = (config) => {
  const untouched = Object.keys(isSetUp)
    .filter((platform) => !isSetUp[platform])
    .map((platform) => [platform, { ...config.mods?.[platform] }]);
  const withFirebase = withPlugins(config, PLUGINS);
  return { ...withFirebase, mods: { ...withFirebase.mods, ...Object.fromEntries(untouched) } };
};
