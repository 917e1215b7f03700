import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { onConnectivityChange } from '../platform/connectivity';

const PULL_EVERY_MS = 30_000;

/** Syncs on launch, on coming to the front, on reconnecting, and now and then while in front. */
export function useSyncTriggers(engine, queryClient) {
  useEffect(() => {
    if (!engine) return undefined;
    engine.sync();
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') engine.sync();
    });
    const stopListening = onConnectivityChange((isConnected) => {
      if (!isConnected) return;
      engine.sync();
      queryClient.invalidateQueries();
    });
    const timer = setInterval(() => focusManager.isFocused() && engine.pull(), PULL_EVERY_MS);
    return () => {
      appState.remove();
      stopListening();
      clearInterval(timer);
    };
  }, [engine, queryClient]);
}
