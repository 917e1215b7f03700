import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { afterPaint } from '../../platform/afterPaint';
import { finishBeforeSuspension } from '../../platform/backgroundTime';
import { onReconnect } from '../../platform/connectivity';

const SYNC_EVERY_MS = 30_000;
// A change of role or active state must show within 10 seconds, the call included.
const PULL_EVERY_MS = 8_000;

async function sendOnLeaving(engine) {
  await engine.stopWaitingForFixes();
  if (engine.getState().entries.some(({ problem }) => !problem)) await engine.sync();
}

/** Syncs on launch, on coming to the front, on reconnecting, and now and then while in front. */
export function useSyncTriggers(engine, queryClient) {
  useEffect(() => {
    if (!engine) return undefined;
    afterPaint(engine.sync);
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') engine.sync();
      // Not on `inactive`, which iOS reports for its own questions and for Control Centre.
      if (state === 'background') finishBeforeSuspension(() => sendOnLeaving(engine));
    });
    const stopListening = onReconnect(() => {
      engine.sync();
      queryClient.invalidateQueries();
    });
    const whileInFront = (work, ms) => setInterval(() => focusManager.isFocused() && work(), ms);
    // It sends too, for what another tab left unsent when it was closed.
    const timers = [
      whileInFront(engine.sync, SYNC_EVERY_MS),
      whileInFront(engine.pull, PULL_EVERY_MS),
    ];
    return () => {
      appState.remove();
      stopListening();
      timers.forEach((timer) => clearInterval(timer));
    };
  }, [engine, queryClient]);
}
