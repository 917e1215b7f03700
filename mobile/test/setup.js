// The clock runs at its real pace from a fixed moment, so that no test crosses midnight.
const realNow = Date.now;
const shift = require('./clock').TESTS_START_AT - realNow();
Date.now = () => realNow() + shift;
globalThis.Date = new Proxy(Date, {
  construct: (RealDate, args, subclass) =>
    Reflect.construct(RealDate, args.length > 0 ? args : [Date.now()], subclass),
});

// The phone's own modules, which jest cannot load. Everything above them is the real app.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
// The navigators' own deprecation notices.
jest.mock('react-native/Libraries/Utilities/warnOnce');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { serverUrl: 'https://crew.example' } } },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(() => null),
  addEventListener: jest.fn(() => ({ remove() {} })),
  clearInitialURL() {},
}));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Berlin', uses24hourClock: true }]),
  getLocales: jest.fn(() => [{ languageTag: 'en-US' }]),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, text) => secrets.set(key, text),
  };
});

jest.mock('../src/platform/backgroundTime.ios', () =>
  jest.requireActual('../src/platform/backgroundTime.js'),
);
jest.mock('expo-image-manipulator', () => require('./phoneHardware').imageManipulator);
jest.mock('expo-image-picker', () => require('./phoneHardware').imagePicker);
jest.mock('expo-location', () => require('./phoneHardware').location);
jest.mock('expo-notifications', () => require('./phoneHardware').notifications);
jest.mock('react-native-maps', () => require('./phoneHardware').maps);
beforeEach(() => void require('./phoneHardware').resetPhone());

beforeAll(() => require('../src/platform/language').loadLanguage());

// Set before the app makes its client, which copies axios's defaults.
require('axios').default.defaults.adapter = require('./fakeServer').adapter;
require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });
// Cached queries would otherwise keep jest waiting for their two-week timers.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (work, ms) => setTimeout(work, ms).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (work, ms) => setInterval(work, ms).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
