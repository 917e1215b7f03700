const { blockedPermissions } = require('./native/blockedPermissions');
const firebase = require('./native/firebase');
const privacyManifests = require('./native/privacyManifest');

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
  // Never shown. App Store Connect refuses an app that links CoreMotion, as expo-location does, without it.
  motionUsagePermission:
    'Team Attendance does not read your motion activity, and never asks for it.',
};

const WIDGET = { name: 'PunchWidget', description: "Today's status, and punches in one tap." };

const androidWidget = {
  ...WIDGET,
  label: 'Punch',
  previewImage: './assets/widget-preview.png',
  minWidth: '250dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The least that Android allows. This is what turns the status over at midnight.
  updatePeriodMillis: 30 * 60 * 1000,
};

const iosWidget = { ...WIDGET, displayName: 'Punch', ios: { supportedFamilies: ['systemMedium'] } };

const SPLASH = { backgroundColor: NAVY, image: './assets/icon-foreground.png', imageWidth: 288 };

// One entry only, since a second would reset the first's properties. iOS 27 ends an app that has no scenes.
const BUILD_PROPERTIES = { ios: { enableSceneSupport: true, ...firebase.iosLinking } };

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
    // Only the system's own https. This answers App Store Connect's question at each upload.
    config: { usesNonExemptEncryption: false },
    googleServicesFile: firebase.files.ios,
    privacyManifests,
    infoPlist: {
      // A release would otherwise have none, and iOS would not let it reach a server in the office.
      NSLocalNetworkUsageDescription:
        "Your punches go to your team's server, which may be on this network.",
    },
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
    ['expo-build-properties', BUILD_PROPERTIES],
    ['expo-image-picker', PHOTO_PERMISSIONS],
    // The chart and the code boxes are laid out from left to right, like the app's English.
    ['expo-localization', { supportsRTL: false }],
    ['expo-location', LOCATION_PERMISSIONS],
    ['expo-notifications', { color: NAVY, icon: './assets/icon-notification.png' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY, iosGoogleMapsApiKey: MAPS_KEY }],
    ['expo-splash-screen', SPLASH],
    // Plugins change the Xcode project last to first, and this one needs the widget's target.
    './native/withWidgetPrivacyManifest',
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
