import { distanceBetween, hasPosition, segmentOfPunch } from '#rules';

/**
 * Sets `distanceM` on the replay's punches of `dates` whose site is not the one last measured to.
 * So relabelling a segment measures again, and moving a site's pin leaves the past alone.
 * Resolves with the punches that it measured.
 */
export async function measureDistances(replay, dates, { labels }) {
  const measured = [];
  for (const punch of replay.punches) {
    if (!dates.has(punch.date) || !hasPosition(punch)) continue;
    const siteId = (segmentOfPunch(punch, replay) ?? punch).siteId ?? null;
    if (siteId === (punch.distanceSiteId ?? null)) continue;
    punch.distanceSiteId = siteId;
    punch.distanceM = distanceBetween(punch, await labels.find('site', siteId));
    measured.push(punch);
  }
  return measured;
}
