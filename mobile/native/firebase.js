// Crash reports are optional, per platform: Firebase is built in only where its file is present.
const fs = require('node:fs');
const path = require('node:path');

const ifPresent = (file) => (fs.existsSync(path.join(__dirname, '..', file)) ? file : undefined);

const files = {
  android: ifPresent('./google-services.json'),
  ios: ifPresent('./GoogleService-Info.plist'),
};

const isSetUp = { android: Boolean(files.android), ios: Boolean(files.ios) };
const packages = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

// From CocoaPods, as static frameworks. Firebase's Swift packages need dynamic ones, and CocoaPods
// refuses those for react-native-maps, whose Google Maps SDK is a static binary.
const iosLinking = isSetUp.ios
  ? { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }
  : {};

module.exports = { files, iosLinking, isSetUp, packages };
