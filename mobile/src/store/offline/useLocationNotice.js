import { allowLocation } from '../../platform/location';
import { useSession } from '../session/SessionContext';
import { useEngineState } from './useEngineState';

// `locationMissed` is unset until the member has read the explanation, or punched beside it.
function noticeFor({ locationMissed }) {
  if (locationMissed === undefined) return 'explanation';
  return locationMissed ? 'missed' : null;
}

/** What Home says about location: the `notice` is 'explanation', 'missed' or null. */
export function useLocationNotice() {
  const { org, engine } = useSession();
  const notice = useEngineState(({ prefs }) => noticeFor(prefs));
  const dismiss = () => engine.remember({ locationMissed: false });
  return {
    notice: org.locationEnabled ? notice : null,
    dismiss,
    /** Asks now, so that the question does not use up the first punch's wait for a fix. */
    allow: () => Promise.all([dismiss(), allowLocation()]),
  };
}
