import { useEffect } from 'react';
import { AppState } from 'react-native';

import { askToKeepStorage } from '../platform/homeScreen';
import { fetchNewRelease } from '../platform/newRelease';

/** A browser looks for a release only when it loads a page, and an installed one may live for weeks. */
export function useUpkeep() {
  useEffect(() => {
    askToKeepStorage();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') fetchNewRelease();
    });
    return () => subscription.remove();
  }, []);
}
