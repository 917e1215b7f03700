import { createLabels } from '../../queries/catalog.js';
import { readTeamDays } from '../../queries/teamDays.js';
import { teamTermsFor } from '../days/teamTime.js';
import { checkDays } from './checks.js';

const keyOf = ({ memberId, date }) => memberId + date;

/** The members who were at any of these sites in the range, and on which days. */
async function readPresence(db, terms, siteIds) {
  const [memberIds, dayKeys] = [new Set(), new Set()];
  for await (const { member, days } of readTeamDays(db, { ...terms, sitesOnly: true })) {
    for (const { date, sites, segments = [] } of days) {
      // A shift with no clock-out may have no minutes yet.
      if (![...sites, ...segments].some(({ siteId }) => siteIds.has(siteId))) continue;
      memberIds.add(member.id);
      dayKeys.add(keyOf({ memberId: member.id, date }));
    }
  }
  return { memberIds, dayKeys };
}

/** The team's check, less what has no bearing on a report of the sites of `query.siteIds`. */
export async function checkSites(context, orgId, query) {
  const { db } = context;
  const labels = createLabels(db, orgId);
  const siteIds = new Set();
  for (const siteId of query.siteIds) siteIds.add((await labels.refuseUnknown({ siteId })).siteId);

  const terms = await teamTermsFor(context, orgId, query);
  const { memberIds, dayKeys } = await readPresence(db, terms, siteIds);
  // A concern is about a day, a member's phone or a site.
  function bears(concern) {
    if (concern.date) return dayKeys.has(keyOf(concern));
    return concern.memberId ? memberIds.has(concern.memberId) : siteIds.has(concern.id);
  }
  const members = terms.members.filter(({ id }) => memberIds.has(id));
  const check = await checkDays(db, { ...terms, members });
  return Object.fromEntries(Object.entries(check).map(([kind, all]) => [kind, all.filter(bears)]));
}
