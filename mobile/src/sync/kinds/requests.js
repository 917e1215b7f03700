import { isDate, isWaiting, toInstant, withMend, withNewRequest } from '@team-attendance/rules';

import { expectNamed } from '../verdicts.js';

const isFullList = (list) => Array.isArray(list) && list.every(Boolean);

function confirmRequest(saved, memberId, answer) {
  // A reply can be older than a pull, and a request never returns to waiting.
  const newest = (known) => (known.id === answer.id && isWaiting(known) ? answer : known);
  return saved.confirmBesidePunches(memberId, ({ requests }) => ({
    requests: requests.some(({ id }) => id === answer.id)
      ? requests.map(newest)
      : withNewRequest(requests, answer),
  }));
}

/** A mend of a day, which joins what waits about it. The request that holds both has the entry's id. */
export const request = {
  isWhole: ({ date, reason, changes, drops = [], punchIds = [] }) =>
    isDate(date) && typeof reason === 'string' && [changes, drops, punchIds].every(isFullList),
  punchIdsOf: ({ changes, punchIds = [] }) => [
    ...punchIds,
    ...changes.map(({ punchId }) => punchId),
  ],

  layOver(own, entry) {
    const { id, memberId, date, createdAt } = entry;
    if (own.requests.some((known) => known.id === id)) return;
    const joined = withMend(own.requests, entry, [...own.punches.values()]);
    const asked = { id, memberId, date, ...joined, askedAt: toInstant(createdAt) };
    own.requests = withNewRequest(own.requests, { ...asked, state: 'waiting', pending: true });
  },

  async deliver({ id, memberId, date, reason, changes, drops }, { calls, saved }) {
    const answer = await calls.askForFix({ id, memberId, date, reason, changes, drops });
    expectNamed(answer.id, id);
    await confirmRequest(saved, memberId, answer);
  },
};

/** Follows its request in the same lane, even an unsent one, which may have arrived without a reply. */
export const withdrawal = {
  isWhole: ({ requestId }) => typeof requestId === 'string',
  punchIdsOf: ({ punchIds = [] }) => punchIds,

  layOver(own, { requestId }) {
    own.requests = own.requests.map((known) =>
      known.id === requestId && isWaiting(known)
        ? { ...known, state: 'withdrawn', pending: true }
        : known,
    );
  },

  async deliver({ memberId, requestId }, { calls, saved }) {
    const answer = await calls.withdrawRequest(requestId).catch((error) => {
      if (error.code !== 'not_found') throw error;
    });
    // The server refused the request itself, so there is nothing to withdraw.
    if (!answer) return;
    expectNamed(answer.id, requestId);
    await confirmRequest(saved, memberId, answer);
  },
};
