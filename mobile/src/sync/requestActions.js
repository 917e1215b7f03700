import {
  changesOf,
  displacedAdds,
  fields,
  heldOn,
  refuseTooManyChanges,
  withMend,
} from '@team-attendance/rules';

import { ENTRY_KINDS } from './entryKinds.js';
import { ownLogOf } from './ownLog.js';

/** A member's requests for a fix. Each action resolves once it is on disk, and waits for no network. */
export function createRequestActions({ state, queue }) {
  /**
   * Asks an admin for `changes`, beside what waits about that day, less its changes to the punches in
   * `drops`. With neither it is a plain message. Resolves with the id of the request that holds it all.
   */
  async function askForFix({ date, reason, changes = [], drops = [] }) {
    const { requests, replay } = ownLogOf(state.get());
    const { punches } = replay;
    const held = heldOn(requests, fields.date(date), punches).changes;
    // These are named, so that they also go if an admin approves them before this arrives.
    const displaced = displacedAdds(held, changesOf({ changes }), punches).map(({ id }) => id);
    const mend = {
      ...{ date: fields.date(date), reason: fields.reason(reason), changes },
      drops: [...new Set([...drops, ...displaced])],
    };
    refuseTooManyChanges(changes);
    refuseTooManyChanges(withMend(requests, mend, punches).changes);
    // The server joins it by the punches that were in view here, and after the mends before it.
    const punchIds = punches.filter(({ pending }) => pending).map(({ id }) => id);
    return (await queue({ kind: 'request', ...mend, punchIds })).id;
  }

  async function withdrawRequest(requestId) {
    const unsent = state.get().entries.find(({ id }) => id === requestId);
    // It waits for the punches that its request waits for, or it would overtake the request.
    const punchIds = unsent && ENTRY_KINDS.request.punchIdsOf(unsent).filter(Boolean);
    await queue({ kind: 'request_withdrawal', requestId, punchIds });
  }

  return { askForFix, withdrawRequest };
}
