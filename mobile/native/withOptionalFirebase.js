const { withPlugins } = require('expo/config-plugins');

const { isSetUp } = require('./firebase');

// From CocoaPods, as static frameworks. Firebase's Swift packages need dynamic ones, and CocoaPods
// refuses those for react-native-maps, whose Google Maps SDK is a static binary.
const IOS_LINKING = { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] };

const PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: IOS_LINKING }],
];

/** Firebase's plugins fail on a platform that lacks its file, so their work there is left out. */
module.exports = (config) => {
  const untouched = Object.keys(isSetUp)
    .filter((platform) => !isSetUp[platform])
    .map((platform) => [platform, { ...config.mods?.[platform] }]);
  const withFirebase = withPlugins(config, PLUGINS);
  return { ...withFirebase, mods: { ...withFirebase.mods, ...Object.fromEntries(untouched) } };
};
