import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { afterPaint } from '../../platform/afterPaint';
import { onReconnect } from '../../platform/connectivity';

const SYNC_EVERY_MS = 30_000;

/** Syncs on launch, on coming to the front, on reconnecting, and now and then while in front. */
export function useSyncTriggers(engine, queryClient) {
  useEffect(() => {
    if (!engine) return undefined;
    afterPaint(engine.sync);
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') engine.sync();
      // Not on `inactive`, which iOS reports for its own questions and for Control Centre.
      if (state === 'background') engine.stopWaitingForFixes();
    });
    const stopListening = onReconnect(() => {
      engine.sync();
      queryClient.invalidateQueries();
    });
    // It sends too, for what another tab left unsent when it was closed.
    const timer = setInterval(() => focusManager.isFocused() && engine.sync(), SYNC_EVERY_MS);
    return () => {
      appState.remove();
      stopListening();
      clearInterval(timer);
    };
  }, [engine, queryClient]);
}
