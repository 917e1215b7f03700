import { locate } from '../platform/location';
import { useEngineState } from './useEngineState';
import { useSession } from './SessionContext';

/**
 * What a member does on Home. Each call resolves once it is on disk, and rejects with a message to
 * show. `settling` is true just after a tap, while another would be the second half of a double tap.
 */
export function usePunch() {
  const { engine } = useSession();
  const settling = useEngineState((state) => state.settling);
  return {
    settling,
    tap: (request) => engine.tap(request, locate),
    relabel: engine.relabel,
    chooseForNextShift: engine.chooseForNextShift,
  };
}
