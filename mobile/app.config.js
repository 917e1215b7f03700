const { blockedPermissions } = require('./native/blockedPermissions');
const firebase = require('./native/firebase');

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

const WIDGET = { name: 'PunchWidget', description: "Today's status, and punches in one tap." };

const androidWidget = {
  ...WIDGET,
  label: 'Punch',
  minWidth: '250dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The least that Android allows. This is what turns the status over at midnight.
  updatePeriodMillis: 30 * 60 * 1000,
};

const iosWidget = { ...WIDGET, displayName: 'Punch', ios: { supportedFamilies: ['systemMedium'] } };

module.exports = {
  name: 'Team Attendance',
  slug: 'team-attendance',
  version: require('./package.json').version,
  scheme: 'teamattendance',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    googleServicesFile: firebase.files.ios,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: NAVY,
    },
    // A restored backup would bring back an old outbox, on a phone that did not make it.
    allowBackup: false,
    blockedPermissions,
    googleServicesFile: firebase.files.android,
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: NAVY },
  plugins: [
    'expo-background-task',
    ['expo-image-picker', PHOTO_PERMISSIONS],
    'expo-localization',
    ['expo-location', LOCATION_PERMISSIONS],
    ['expo-notifications', { color: NAVY, icon: './assets/icon-notification.png' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY, iosGoogleMapsApiKey: MAPS_KEY }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widget`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [iosWidget],
      },
    ],
    ['react-native-android-widget', { widgets: [androidWidget] }],
    ['./native/withWidgetTapTime', WIDGET],
    './native/withRoomForPunches',
    './native/withServerAddressCheck',
    './native/withOptionalFirebase',
  ],
  extra: {
    serverUrl: process.env.SERVER_URL?.replace(/\/+$/, ''),
    firebase: firebase.isSetUp,
    hasMapsKey: Boolean(MAPS_KEY),
  },
};
