import { isDate, toInstant } from '@team-attendance/rules';

import { expectNamed } from '../verdicts.js';

function confirmRequest(saved, memberId, answer) {
  // A reply can be older than a pull, and a request never returns to waiting.
  const newest = (known) => (known.id === answer.id && known.state === 'waiting' ? answer : known);
  return saved.confirmBesidePunches(memberId, ({ requests }) => ({
    requests: requests.some(({ id }) => id === answer.id)
      ? requests.map(newest)
      : [...requests, answer],
  }));
}

/** A request for a fix. It has its entry's id. */
export const request = {
  isWhole: ({ date, reason, changes }) =>
    isDate(date) && typeof reason === 'string' && Array.isArray(changes) && changes.every(Boolean),
  punchIdsOf: ({ changes }) => changes.map(({ punchId }) => punchId),

  layOver(own, { id, memberId, date, reason, changes, createdAt }) {
    if (own.requests.some((known) => known.id === id)) return;
    const asked = { id, memberId, date, reason, changes, askedAt: toInstant(createdAt) };
    own.requests = [...own.requests, { ...asked, state: 'waiting', pending: true }];
  },

  async deliver({ id, memberId, date, reason, changes }, { calls, saved }) {
    const answer = await calls.askForFix({ id, memberId, date, reason, changes });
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
      known.id === requestId && known.state === 'waiting'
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
