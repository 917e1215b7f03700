const { TESTS_START_AT } = require('./test/clock');

const UNTRANSPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'react-error-boundary',
  'uuid',
];

const PLATFORMS = ['ios', 'android'];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.js'],
  transform: { '\\.po$': './test/catalogTransform.js' },
  fakeTimers: { now: TESTS_START_AT },
  // A test named like widget.ios.test.js runs on that platform only.
  testPathIgnorePatterns: PLATFORMS.filter((other) => other !== platform).map(
    (other) => `\\.${other}\\.test\\.js$`,
  ),
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: PLATFORMS.map(project), testTimeout: 120_000 };
