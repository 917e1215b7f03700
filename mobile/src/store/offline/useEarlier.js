import { changesForWrongClock, withFlagsFor } from '@team-attendance/rules';

import { previewEarlier, previewRequest } from '../../taps/planning';
import { useSession } from '../session/SessionContext';

/**
 * Gives an `option` (see earlierOptions.js) its time, with the `site` chosen for a switch. `preview(at)`
 * is `previewEarlier`'s. `save` makes the tap, or asks for the fix, and resolves with whether it asked.
 */
export function useEarlier(option, site) {
  const { engine, member } = useSession();
  const tapAt = (at) => ({ ...option.tap, ...site, at });

  function preview(at) {
    const state = engine.getState();
    const outcome = option.steps
      ? previewRequest(state, changesForWrongClock(option.steps, at), Date.now())
      : previewEarlier(state, tapAt(at), Date.now());
    return { ...outcome, after: withFlagsFor(member, outcome.after) };
  }

  async function save(at, reason) {
    const { request } = preview(at);
    if (!request) {
      await engine.tap(tapAt(at));
      return false;
    }
    await engine.askForFix({ ...request, reason });
    return true;
  }

  return { preview, save };
}
