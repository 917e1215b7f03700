import { fields, MAX_REQUEST_CHANGES, refuseInput } from '@team-attendance/rules';

import { ENTRY_KINDS } from './entryKinds.js';

/** A member's requests for a fix. Each action resolves once it is on disk, and waits for no network. */
export function createRequestActions({ state, queue }) {
  /** Asks an admin for the `changes` of a correction; with none it is a plain message. Resolves with its id. */
  async function askForFix({ date, reason, changes = [] }) {
    if (changes.length > MAX_REQUEST_CHANGES) {
      refuseInput(`A request holds up to ${MAX_REQUEST_CHANGES} changes.`);
    }
    const request = { date: fields.date(date), reason: fields.reason(reason), changes };
    return (await queue({ kind: 'request', ...request })).id;
  }

  async function withdrawRequest(requestId) {
    const unsent = state.get().entries.find(({ id }) => id === requestId);
    // It waits for the punches that its request waits for, or it would overtake the request.
    const punchIds = unsent && ENTRY_KINDS.request.punchIdsOf(unsent).filter(Boolean);
    await queue({ kind: 'request_withdrawal', requestId, punchIds });
  }

  return { askForFix, withdrawRequest };
}
