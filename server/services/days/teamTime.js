import { personDaysOf, totalsOf } from '#rules';

import { readRange } from '../../input/ranges.js';
import { listMembers } from '../../queries/members.js';
import { readTeamDays } from '../../queries/teamDays.js';
import { readOrg } from '../../queries/teams.js';

const NO_TIME = { onSiteMin: 0, travelMin: 0, personDays: 0 };

function addTo(total, minutes) {
  total.onSiteMin += minutes.onSiteMin;
  total.travelMin += minutes.travelMin;
  total.personDays += personDaysOf(minutes);
}

const longestFirst = (a, b) => b.onSiteMin + b.travelMin - (a.onSiteMin + a.travelMin);

/** What `readTeamDays` needs for a whole team and a typed range. */
export async function teamTermsFor({ db, clock }, orgId, query) {
  const range = readRange(query);
  const [org, members] = [await readOrg(db, orgId), await listMembers(db, orgId)];
  return { ...range, org, members, now: clock() };
}

/**
 * The team's minutes per site and member, most time first. A null `siteId` is "No site".
 * The team's own `personDays` count a day at two sites once.
 */
export async function timeBySite(context, orgId, query) {
  const terms = { ...(await teamTermsFor(context, orgId, query)), sitesOnly: true };
  let personDays = 0;
  const sites = new Map();
  for await (const { member, days } of readTeamDays(context.db, terms)) {
    personDays += days.filter((day) => day.sites.some(personDaysOf)).length;
    for (const minutes of days.flatMap((day) => day.sites)) {
      const { siteId } = minutes;
      if (!sites.has(siteId)) sites.set(siteId, { siteId, ...NO_TIME, members: [] });
      const site = sites.get(siteId);
      if (site.members.at(-1)?.memberId !== member.id) {
        site.members.push({ memberId: member.id, displayName: member.displayName, ...NO_TIME });
      }
      addTo(site, minutes);
      addTo(site.members.at(-1), minutes);
    }
  }
  for (const site of sites.values()) site.members.sort(longestFirst);
  return { sites: [...sites.values()].sort(longestFirst), personDays };
}

/** The totals of each member who has a shift in the range. */
export async function timeByMember(context, orgId, query) {
  const terms = await teamTermsFor(context, orgId, query);
  const members = [];
  for await (const { member, days } of readTeamDays(context.db, terms)) {
    const worked = days.filter(({ segments }) => segments.length > 0);
    if (worked.length === 0) continue;
    const { travelMin, sites, ...minutes } = totalsOf(worked.flatMap(({ segments }) => segments));
    members.push({ memberId: member.id, days: worked.length, ...minutes });
  }
  return { members };
}
