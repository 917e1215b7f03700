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

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
