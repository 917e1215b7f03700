import { allowLocation } from '../../platform/location';
import { useSession } from '../session/SessionContext';
import { useEngineState } from './useEngineState';

// `locationMissed` is unset until the member has read the explanation, or punched beside it.
export function locationNoticeOf({ profile, prefs: { locationMissed } }) {
  if (!profile.org?.locationEnabled) return null;
  if (locationMissed === undefined) return 'explanation';
  return locationMissed ? 'missed' : null;
}

/** What Home says about location: the `notice` is 'explanation', 'missed' or null. */
export function useLocationNotice() {
  const { engine } = useSession();
  const dismiss = () => engine.remember({ locationMissed: false });
  return {
    notice: useEngineState(locationNoticeOf),
    dismiss,
    /** Asks now, so that the question does not use up the first punch's wait for a fix. */
    allow: () => Promise.all([dismiss(), allowLocation()]),
  };
}
