import { personDaysOf } from '#rules';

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

/** The team's minutes per site and member, most time first. A null `siteId` is "No site". */
export async function timeBySite({ db, clock }, orgId, query) {
  const terms = {
    ...readRange(query),
    org: await readOrg(db, orgId),
    members: await listMembers(db, orgId),
    now: clock(),
    sitesOnly: true,
  };
  const sites = new Map();
  for await (const { member, days } of readTeamDays(db, terms)) {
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
  return [...sites.values()].sort(longestFirst);
}
