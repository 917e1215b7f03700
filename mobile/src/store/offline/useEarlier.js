import { changesForWrongClock } from '@team-attendance/rules';

import { ownLogOf } from '../../sync/ownLog';
import { previewEarlier, previewRequest } from '../../taps/planning';
import { useSession } from '../session/SessionContext';

/** True for a waiting request whose every change is made again by `changes`. */
const isReplacedBy = (changes) => (request) =>
  request.state === 'waiting' &&
  request.changes?.length > 0 &&
  request.changes.every(
    ({ punchId, deviceTime }) =>
      punchId && deviceTime && changes.some((change) => change.punchId === punchId),
  );

/**
 * Gives an `option` (see earlierOptions.js) its time, with the `site` chosen for a switch. `preview(at)`
 * is `previewEarlier`'s. `save` makes the tap, or asks for the fix, and resolves with whether it asked.
 */
export function useEarlier(option, site) {
  const { engine } = useSession();
  const tapAt = (at) => ({ ...option.tap, ...site, at });

  const preview = (at) =>
    option.steps
      ? previewRequest(engine.getState(), changesForWrongClock(option.steps, at), Date.now())
      : previewEarlier(engine.getState(), tapAt(at), Date.now());

  async function save(at, reason) {
    const { request } = preview(at);
    if (!request) {
      await engine.tap(tapAt(at));
      return false;
    }
    const replaced = ownLogOf(engine.getState()).requests.filter(isReplacedBy(request.changes));
    await engine.askForFix({ ...request, reason });
    for (const { id } of replaced) await engine.withdrawRequest(id);
    return true;
  }

  return { preview, save };
}
