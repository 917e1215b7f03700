import { applyRelabelling } from '@team-attendance/rules';

import { expectNamed } from '../verdicts.js';

/** Resolves with the punch as the server now has it. */
export async function sendDetails({ id, punchId, details, siteName }, calls) {
  const punch = await calls.sendDetails(punchId, { siteName, ...details, changeId: id });
  expectNamed(punch.id, punchId);
  return punch;
}

/** A change to the site, vehicle or work type of the segment that a punch begins. */
export const relabelling = {
  isWhole: ({ punchId, details }) => typeof punchId === 'string' && Boolean(details),
  punchIdsOf: ({ punchId }) => [punchId],

  layOver(own, { punchId, details }) {
    for (const punch of applyRelabelling([...own.punches.values()], punchId, details)) {
      const before = own.punches.get(punch.id);
      if (punch === before) continue;
      const siteName = punch.siteId === before.siteId ? before.siteName : details.siteName;
      own.punches.set(punch.id, { ...punch, siteName, pending: true });
    }
  },

  async deliver(entry, { calls, saved }) {
    await saved.confirmPunches(entry.memberId, [await sendDetails(entry, calls)], [entry.details]);
  },
};
