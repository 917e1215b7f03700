import { locate } from '../../platform/location';
import { useSession } from '../session/SessionContext';
import { useEngineState } from './useEngineState';
import { locationNoticeOf } from './useLocationNotice';

/** True just after a tap, while another would be the second half of a double tap. */
export const useSettling = () => useEngineState((state) => state.settling);

/**
 * What a member does on Home. Each call resolves once it is on disk, or rejects with words to show.
 * `onFirstLocate` runs before location is asked of a member who has not acknowledged the explanation.
 */
export function usePunch({ onFirstLocate }) {
  const { engine } = useSession();

  function explainAndLocate(watch) {
    if (locationNoticeOf(engine.getState()) === 'explanation') onFirstLocate();
    return locate(watch);
  }

  const { relabel, chooseForNextShift, chooseForAfterBreak, sayStillWorking } = engine;
  return {
    tap: (request) => engine.tap(request, explainAndLocate),
    ...{ relabel, chooseForNextShift, chooseForAfterBreak, sayStillWorking },
  };
}
