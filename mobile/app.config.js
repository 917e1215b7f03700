const APP_ID = process.env.APP_ID ?? 'app.teamattendance';
// Expo reads this file without Babel, so it cannot import src/constants.
const NAVY = '#0B2253';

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
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
  ],
  extra: { serverUrl: process.env.SERVER_URL },
};
