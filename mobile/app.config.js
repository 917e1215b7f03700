const APP_ID = process.env.APP_ID ?? 'app.teamattendance';
// Expo reads this file without Babel, so it cannot import src/constants.
const NAVY = '#0B2253';
const MAPS_KEY = process.env.GOOGLE_MAPS_API_KEY || undefined;

const PHOTO_PERMISSIONS = {
  cameraPermission: "The camera takes the photos that you attach to a day's work.",
  photosPermission: "The photos that you choose are attached to a day's work.",
  microphonePermission: false,
};

const LOCATION_PERMISSIONS = {
  locationWhenInUsePermission:
    'Your team records your location when you clock in and out, and at no other time.',
  locationAlwaysAndWhenInUsePermission: false,
  locationAlwaysPermission: false,
  motionUsagePermission: false,
};

module.exports = {
  name: 'Team Attendance',
  slug: 'team-attendance',
  version: require('./package.json').version,
  scheme: 'teamattendance',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: NAVY },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: NAVY },
  plugins: [
    'expo-background-task',
    ['expo-image-picker', PHOTO_PERMISSIONS],
    'expo-localization',
    ['expo-location', LOCATION_PERMISSIONS],
    ['expo-notifications', { color: NAVY }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY, iosGoogleMapsApiKey: MAPS_KEY }],
  ],
  extra: { hasMapsKey: Boolean(MAPS_KEY), serverUrl: process.env.SERVER_URL },
};
