import { readInstant, undoTap } from '@team-attendance/rules';

import { expectNamed, sendEach } from '../verdicts.js';

function layOver(log, { punchIds, undoneAt }) {
  for (const punch of punchIds.map((id) => log.punches.get(id)).filter(Boolean)) {
    const [undone] = undoTap([punch], punch.id, { undoneAt });
    log.punches.set(punch.id, { ...undone, pending: true });
  }
}

/** Takes back the punches of one tap. It follows them even if they are unsent: a reply may have been lost. */
export const undo = {
  isWhole: ({ punchIds, undoneAt }) => Array.isArray(punchIds) && readInstant(undoneAt) !== null,
  punchIdsOf: ({ punchIds }) => punchIds,

  layOver,
  layOverCrew: layOver,

  async deliver({ memberId, punchIds, undoneAt }, { calls, saved }) {
    async function send(punchId) {
      const punch = await calls.undoPunch(punchId, { undoneAt });
      expectNamed(punch.id, punchId);
      return punch;
    }
    await sendEach(punchIds, send, (punches) => saved.confirmPunches(memberId, punches));
  },
};
