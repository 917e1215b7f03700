import { useSyncExternalStore } from 'react';

import { askToInstall, readWayToInstall, watchWayToInstall } from '../../platform/homeScreen';
import { useSession } from '../session/SessionContext';
import { useEngineState } from './useEngineState';

/** The offer to put the web app on the home screen. Its `way` is null if there is none, or it was dismissed. */
export function useInstallOffer() {
  const { engine } = useSession();
  const way = useSyncExternalStore(watchWayToInstall, readWayToInstall);
  const isDismissed = useEngineState(({ prefs }) => prefs.installDismissed);
  return {
    way: isDismissed ? null : way,
    install: askToInstall,
    dismiss: () => engine.remember({ installDismissed: true }),
  };
}
