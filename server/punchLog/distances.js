import { distanceOfFix, hasPosition, stretchesOf } from '#rules';

/** A map from the id of each shift's first and last punch to the site where it was made. */
function sitesAtEnds(shifts) {
  const siteIds = new Map();
  for (const shift of shifts) {
    const stretches = stretchesOf(shift);
    siteIds.set(shift.steps.at(-1).punch.id, stretches.at(-1).siteId);
    siteIds.set(shift.steps[0].punch.id, stretches[0].siteId);
  }
  return siteIds;
}

/**
 * Sets `distanceM` on the replay's punches of `dates` whose site is not the one last measured to.
 * So relabelling a segment measures again, and moving a site's pin leaves the past alone.
 * Resolves with the punches that it measured.
 */
export async function measureDistances(replay, dates, { labels }) {
  const located = replay.punches.filter((punch) => dates.has(punch.date) && hasPosition(punch));
  if (located.length === 0) return [];
  const siteIds = sitesAtEnds(replay.shifts.filter(({ date }) => dates.has(date)));
  const measured = [];
  for (const punch of located) {
    const siteId = siteIds.has(punch.id) ? siteIds.get(punch.id) : (punch.siteId ?? null);
    if (siteId === (punch.distanceSiteId ?? null)) continue;
    punch.distanceSiteId = siteId;
    punch.distanceM = distanceOfFix(punch, await labels.find('site', siteId));
    measured.push(punch);
  }
  return measured;
}
