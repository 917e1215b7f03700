import { Mutex } from 'async-mutex';
import { labelsChangedBy, mayRelabel, Refusal } from '@team-attendance/rules';

import { ownLogOf } from '../sync/ownLog.js';
import { leadingLogOf } from './crew.js';
import { punchesAlongside } from './crewMends.js';

// More than one shift has.
const STAY_STARTS_KEPT = 30;

export function createRelabelling({ state, clock, queue, remember }) {
  const turns = new Mutex();

  /**
   * Changes any of a segment's `siteId`, `vehicleId` and `workType`, given its punch, for all whom a
   * lead had with them. A new site has a `siteName`.
   */
  async function relabel(punchId, details) {
    const current = state.get();
    const isIt = ({ id }) => id === punchId;
    const isOwn = ownLogOf(current).replay.punches.some(isIt);
    const { replay } = isOwn ? ownLogOf(current) : leadingLogOf(current, clock.now());
    const punch = replay.punches.find(isIt);
    const labels = labelsChangedBy(details, punch);
    if (!labels.every((label) => mayRelabel(punch, label))) {
      throw new Refusal('corrected', 'punch:set_by_admin');
    }
    if (labels.length === 0) return;
    // The crew's first: they are found by the label that this punch still has, should it take a second try.
    const punchIds = punchesAlongside(current, { replay, punch, details });
    if (punchIds.length > 0) await queue({ kind: 'crew_details', punchIds, details });
    if (isOwn) await queue({ kind: 'details', punchId, details });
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
