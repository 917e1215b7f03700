import { addDays, distanceBetween, isFar, LAST_DATE, siteAtFix } from '#rules';

import { calendarOf } from '../../queries/calendars.js';
import { listSites } from '../../queries/catalog.js';
import { flagsAt } from '../../queries/days.js';
import { findPunches } from '../../queries/punches.js';
import { readFlaggedRows } from '../../queries/teamDays.js';
import { readOrg } from '../../queries/teams.js';
import { readSiteFixes } from './sitePunches.js';

const MANY = 3;
const RECENT_DAYS = 62;
const MAX_COMPARED = 500;

async function recentFarClockIns(db, org, now) {
  const from = addDays(calendarOf(org).dateOf(now), -RECENT_DAYS);
  const ids = [];
  for await (const row of readFlaggedRows(db, { orgId: org.id, now, from, to: LAST_DATE })) {
    const far = flagsAt(row, now).causes.filter(({ flag }) => flag === 'far_from_site');
    ids.push(...far.map(({ punchId }) => punchId));
  }
  return [...(await findPunches(db, ids.slice(-MAX_COMPARED))).values()];
}

/**
 * The sites whose pin seems wrong, as `[{siteId, count, lat, lng, distanceM}]`: `count` flagged
 * clock-ins came from that place, which is where the site's crew mostly clocks in, and is no other site.
 */
export async function listMisplacedSites({ db, clock }, orgId) {
  const punches = await recentFarClockIns(db, await readOrg(db, orgId), clock());
  if (punches.length < MANY) return [];
  const sites = await listSites(db, orgId);
  const misplaced = [];
  for (const siteId of new Set(punches.map(({ distanceSiteId }) => distanceSiteId))) {
    const far = punches.filter(({ distanceSiteId }) => distanceSiteId === siteId);
    const { position } = far.length >= MANY && (await readSiteFixes(db, orgId, siteId));
    if (!position || siteAtFix(position, sites)) continue;
    const site = sites.find(({ id }) => id === siteId);
    const distanceM = distanceBetween(position, site);
    const count = far.filter((punch) => !isFar(punch, distanceBetween(punch, position))).length;
    if (count >= MANY && isFar(position, distanceM)) {
      misplaced.push({ siteId, count, ...position, distanceM });
    }
  }
  return misplaced;
}
