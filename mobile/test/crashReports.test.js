import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import { render, screen } from '@testing-library/react-native';

import CrashGuard from '../src/components/ui/CrashGuard';
import { device, syncDevice } from '../src/store/session/device';
import { refusal, startFakeServer } from './fakeServer';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    expoConfig: {
      extra: { serverUrl: 'https://crew.example', firebase: { ios: true, android: true } },
    },
  },
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const SECRET = 'Gate code 4711\n    at 52.5200, 13.4050';

async function signIn() {
  const server = startFakeServer();
  await device.signIn({ email: 'mia@example.com', password: 'correct horse' });
  await syncDevice();
  return server;
}

function expectNoContent(report) {
  expect(Object.keys(report)).toEqual([]);
  expect(report.stack).not.toMatch(/Gate code|52\.52/);
}

beforeEach(() => recordError.mockClear());
afterEach(() => device.signOut());

test('reports carry the member id, until they sign out', async () => {
  await signIn();
  expect(setUserId).toHaveBeenLastCalledWith('crashlytics', 'mia');
  await device.signOut();
  expect(setUserId).toHaveBeenLastCalledWith('crashlytics', '');
});

test('a failing sync is reported once, by its kind and not its content', async () => {
  const server = await signIn();
  server.routes['GET /sync'] = () => Promise.reject(refusal(429, 'too_many', SECRET));
  await syncDevice();
  await syncDevice();
  expect(recordError).toHaveBeenCalledTimes(1);
  const [, report, name] = recordError.mock.lastCall;
  expect([report.message, name]).toEqual(['sync/pull: ApiError too_many 429', 'sync/pull']);
  expectNoContent(report);
});

test('a crashed screen is reported with its frames and without its message', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function Broken() {
    throw Object.assign(new TypeError(SECRET), { code: SECRET, token: 'abc' });
  }
  render(
    <CrashGuard>
      <Broken />
    </CrashGuard>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  const [, report] = recordError.mock.lastCall;
  expect(report.message).toBe('screen: TypeError');
  expect(report.stack).toMatch(/at Broken/);
  expectNoContent(report);
});

test('a build with no Firebase file never starts it', () => {
  getCrashlytics.mockClear();
  jest.isolateModules(() => {
    require('expo-constants').default.expoConfig.extra.firebase = { ios: false, android: false };
    require('../src/platform/crashReports').reportError(new Error('Lost'), 'screen');
  });
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});
