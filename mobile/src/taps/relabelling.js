import { Mutex } from 'async-mutex';
import { labelsChangedBy, mayRelabel, Refusal } from '@team-attendance/rules';

import { ownLogOf } from '../sync/ownLog.js';

export function createRelabelling({ state, queue }) {
  const turns = new Mutex();

  /** Changes any of a segment's `siteId`, `vehicleId` and `workType`, given its punch. A new site has a `siteName`. */
  async function relabel(punchId, details) {
    const punch = ownLogOf(state.get()).replay.punches.find(({ id }) => id === punchId);
    const labels = labelsChangedBy(details, punch);
    if (!labels.every((label) => mayRelabel(punch, label))) {
      throw new Refusal('corrected', 'An admin has set this, so only an admin can change it.');
    }
    if (labels.length > 0) await queue({ kind: 'details', punchId, details });
  }

  return { relabel: (punchId, details) => turns.runExclusive(() => relabel(punchId, details)) };
}
