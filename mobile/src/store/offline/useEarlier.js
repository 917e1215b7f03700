import { changesForWrongClock } from '@team-attendance/rules';

import { ownLogOf } from '../../sync/ownLog';
import { previewEarlier, previewRequest } from '../../taps/planning';
import { useSession } from '../session/SessionContext';

/** Whether two changes are about one tap: they move one punch, or add the same kind for one site. */
const isSameTap = (a, b) =>
  a.op === b.op &&
  (a.op === 'add'
    ? a.type === b.type && (a.siteId ?? null) === (b.siteId ?? null)
    : a.punchId === b.punchId);

/** True for a waiting request whose every change is made again by the one that is `asked`. */
function isReplacedBy(asked, { date, changes = [] }) {
  const isAskedAgain = (old) =>
    (old.op !== 'add' || date === asked.date) && asked.changes.some((each) => isSameTap(old, each));
  return changes.some(({ deviceTime }) => deviceTime) && changes.every(isAskedAgain);
}

/**
 * Gives an `option` (see earlierOptions.js) its time, with the `site` chosen for a switch. `preview(at)`
 * is `previewEarlier`'s, with the waiting requests that it `replaces` and the day's `others`. `save`
 * makes the tap, or asks for the fix, and resolves with whether it asked.
 */
export function useEarlier(option, site) {
  const { engine } = useSession();
  const tapAt = (at) => ({ ...option.tap, ...site, at });

  function preview(at) {
    const state = engine.getState();
    const outcome = option.steps
      ? previewRequest(state, changesForWrongClock(option.steps, at), Date.now())
      : previewEarlier(state, tapAt(at), Date.now());
    const waiting = ownLogOf(state).requests.filter((each) => each.state === 'waiting');
    const replaces = waiting.filter((old) => outcome.request && isReplacedBy(outcome.request, old));
    const others = waiting.filter(
      (old) => old.date === outcome.after.date && !replaces.includes(old),
    );
    return { ...outcome, replaces, others };
  }

  async function save(at, reason) {
    const { request, replaces } = preview(at);
    if (!request) {
      await engine.tap(tapAt(at));
      return false;
    }
    await engine.askForFix({ ...request, reason });
    for (const { id } of replaces) await engine.withdrawRequest(id);
    return true;
  }

  return { preview, save };
}
