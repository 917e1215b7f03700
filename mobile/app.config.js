const { blockedPermissions } = require('./native/blockedPermissions');
const firebase = require('./native/firebase');
const privacyManifests = require('./native/privacyManifest');
const { locales, PERMISSION_TEXTS, WIDGET_TEXTS } = require('./native/systemWords');

const APP_ID = process.env.APP_ID ?? 'app.teamattendance';
// Expo reads this file without Babel, so it cannot import src/constants.
const NAVY = '#0B2253';
const MAPS_KEY = process.env.GOOGLE_MAPS_API_KEY || undefined;

// The others are in `infoPlist`, where these plugins leave them be.
const PHOTO_PERMISSIONS = { microphonePermission: false };
const LOCATION_PERMISSIONS = {
  locationAlwaysAndWhenInUsePermission: false,
  locationAlwaysPermission: false,
};

const WIDGET = { name: 'PunchWidget' };

const androidWidget = {
  ...WIDGET,
  label: '@string/widget_name',
  description: '@string/widget_description',
  previewImage: './assets/widget-preview.png',
  minWidth: '250dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The least that Android allows. This is what turns the status over at midnight.
  updatePeriodMillis: 30 * 60 * 1000,
};

const iosWidget = {
  ...WIDGET,
  displayName: WIDGET_TEXTS.widget_name,
  description: WIDGET_TEXTS.widget_description,
  ios: { supportedFamilies: ['systemMedium'] },
};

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
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    // Only the system's own https. This answers App Store Connect's question at each upload.
    config: { usesNonExemptEncryption: false },
    googleServicesFile: firebase.files.ios,
    privacyManifests,
    infoPlist: { ...PERMISSION_TEXTS },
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
    ['expo-localization', { supportsRTL: false, supportedLocales: Object.keys(locales) }],
    ['expo-location', LOCATION_PERMISSIONS],
    ['expo-notifications', { color: NAVY, icon: './assets/icon-notification.png' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY, iosGoogleMapsApiKey: MAPS_KEY }],
    ['expo-splash-screen', SPLASH],
    // Plugins change the Xcode project last to first, and this one needs the widget's target.
    './native/withWidgetResources',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widget`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [iosWidget],
      },
    ],
    ['react-native-android-widget', { widgets: [androidWidget] }],
    './native/withWidgetStrings',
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
