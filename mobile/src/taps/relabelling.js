import { Mutex } from 'async-mutex';
import { labelsChangedBy, mayRelabel, Refusal } from '@team-attendance/rules';

import { ownLogOf } from '../sync/ownLog.js';

// More than one shift has.
const STAY_STARTS_KEPT = 30;

export function createRelabelling({ state, queue, remember }) {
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

  /** Gives another `site` to the punches of one visit, which stays a visit of its own; see `stayOf`. */
  async function relabelVisit(punchIds, site) {
    const { stayStarts = [] } = state.get().prefs;
    await remember({ stayStarts: [...stayStarts, punchIds[0]].slice(-STAY_STARTS_KEPT) });
    for (const punchId of punchIds) await relabel(punchId, site);
  }

  return {
    relabel: (punchId, details) => turns.runExclusive(() => relabel(punchId, details)),
    relabelVisit: (punchIds, site) => turns.runExclusive(() => relabelVisit(punchIds, site)),
  };
}
