import { segmentsOf } from '@team-attendance/rules';

import { ownLogOf } from './ownLog.js';

/** Site ids, the most recently used first. */
export function recentSiteIds(state) {
  const used = ownLogOf(state).replay.punches.filter(
    (punch) => punch.siteId && !punch.rejectReason,
  );
  return [...new Set(used.map((punch) => punch.siteId).reverse())];
}

/** What Clock in will use: the member's choice since their last punch, else the last site used. */
export function nextShiftLabels(state) {
  const { profile, prefs } = state;
  const usable = (records, id) =>
    records.some((each) => each.id === id && !each.archived) ? id : null;
  const isFresh = prefs.choice?.afterPunchAt === (ownLogOf(state).standing?.lastPunchAt ?? null);
  const labels = { siteId: recentSiteIds(state)[0], workType: null, ...(isFresh && prefs.choice) };
  return {
    siteId: usable(profile.sites, labels.siteId),
    vehicleId: usable(profile.vehicles, labels.vehicleId),
    workType: labels.workType,
  };
}

/** The site, vehicle and work type that a tap gets unless the member names others. */
export function labelsForTap(state, action) {
  const { replay, standing, hours } = ownLogOf(state);
  if (action.startsWith('clock_in') || !standing || standing.state === 'done') {
    return nextShiftLabels(state);
  }
  const { siteId, vehicleId } = segmentsOf(replay.shifts.at(-1), hours, Infinity).at(-1);
  return { siteId, vehicleId, workType: null };
}
