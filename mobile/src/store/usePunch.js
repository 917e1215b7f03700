import { locate } from '../platform/location';
import { useEngineState } from './useEngineState';
import { useLocationNotice } from './useLocationNotice';
import { useSession } from './SessionContext';

/**
 * What a member does on Home. Each call resolves once it is on disk, and rejects with a message to
 * show. `settling` is true just after a tap, while another would be the second half of a double tap.
 * `onFirstLocate` runs before location is asked of a member who has not acknowledged the explanation.
 */
export function usePunch({ onFirstLocate }) {
  const { engine } = useSession();
  const settling = useEngineState((state) => state.settling);
  const { notice } = useLocationNotice();

  function explainAndLocate() {
    if (notice === 'explanation') onFirstLocate();
    return locate();
  }

  return {
    settling,
    tap: (request) => engine.tap(request, explainAndLocate),
    relabel: engine.relabel,
    chooseForNextShift: engine.chooseForNextShift,
  };
}
