import { QueryClient } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { useSyncTriggers } from '../src/store/session/useSyncTriggers';

const CELLULAR = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
const NONE = { type: 'NONE', isConnected: false, isInternetReachable: false };

function startTriggers() {
  const engine = {
    sync: jest.fn(),
    pull: jest.fn(),
    stopWaitingForFixes: jest.fn(),
    getState: () => ({ entries: [] }),
  };
  const queryClient = new QueryClient();
  renderHook(() => useSyncTriggers(engine, queryClient));
  engine.sync.mockClear();
  return engine;
}

afterEach(() => jest.useRealTimers());

test('a new network starts a sync, and a mere change of signal strength does not', () => {
  const engine = startTriggers();
  const [report] = addNetworkStateListener.mock.lastCall;
  [CELLULAR, CELLULAR, CELLULAR, NONE].forEach(report);
  expect(engine.sync).toHaveBeenCalledTimes(1);
  [CELLULAR, { ...CELLULAR, type: 'WIFI' }].forEach(report);
  expect(engine.sync).toHaveBeenCalledTimes(3);
});

test('an open app sends now and then, whoever queued the entries', () => {
  jest.useFakeTimers();
  const engine = startTriggers();
  jest.advanceTimersByTime(60_000);
  expect(engine.sync).toHaveBeenCalledTimes(2);
});

test('an open app asks for its member’s role in time to show it within 10 seconds', () => {
  jest.useFakeTimers();
  const engine = startTriggers();
  jest.advanceTimersByTime(9000);
  expect(engine.pull).toHaveBeenCalledTimes(1);
});

test('leaving the app ends the wait for a fix, and iOS’s `inactive` does not', () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  const engine = startTriggers();
  const [, report] = listen.mock.lastCall;
  report('inactive');
  expect(engine.stopWaitingForFixes).not.toHaveBeenCalled();
  report('background');
  expect(engine.stopWaitingForFixes).toHaveBeenCalledTimes(1);
});
