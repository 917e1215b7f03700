import { useRef, useState } from 'react';

import { explainFailure } from '../../platform/failures';
import { toast } from './feedback';

/** Runs a button's async `action` once however often it is tapped, and toasts a failure. */
export function useAction(action) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function onPress() {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action();
    } catch (error) {
      toast(explainFailure(error, 'button'), 'red');
    }
    running.current = false;
    setBusy(false);
  }

  return { busy, onPress };
}
