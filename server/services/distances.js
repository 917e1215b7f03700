import { distanceBetween, hasPosition, stretchesOf } from '#rules';

/** The `kind` and `siteId` of the segment that a clock-in begins or a clock-out ends. A rejected punch has none. */
export function segmentOfPunch({ id, type }, { shifts }) {
  const shift = shifts.findLast(({ steps }) => steps.some(({ punch }) => punch.id === id));
  return shift && stretchesOf(shift).at(type === 'clock_in' ? 0 : -1);
}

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
