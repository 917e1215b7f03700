import { distanceBetween, hasPosition, segmentsOf } from '#rules';

/** The site of the segment that a punch with a fix begins or ends; a rejected one has only its own. */
function siteIdFor(punch, { shifts }, calendar) {
  const shift = shifts.findLast(({ steps }) => steps.some((step) => step.punch === punch));
  if (!shift) return punch.siteId ?? null;
  return segmentsOf(shift, calendar, Infinity).at(punch.type === 'clock_in' ? 0 : -1).siteId;
}

/**
 * Sets `distanceM` on the replay's punches of `dates` whose site is not the one last measured to.
 * So relabelling a segment measures again, and moving a site's pin leaves the past alone.
 */
export async function measureDistances(replay, dates, { calendar, labels }) {
  for (const punch of replay.punches) {
    if (!dates.has(punch.date) || !hasPosition(punch)) continue;
    const siteId = siteIdFor(punch, replay, calendar);
    if (siteId === (punch.distanceSiteId ?? null)) continue;
    punch.distanceSiteId = siteId;
    punch.distanceM = distanceBetween(punch, await labels.find('site', siteId));
  }
}
