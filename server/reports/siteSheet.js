import { colorOfSite, daysBetween, hundredthsOf, NO_SITE_NAME, personDaysOf } from '#rules';

import { readTeamDays } from '../queries/teamDays.js';
import { column, dayColumns, decimalColumn, refuseIfTooLarge, totalRowOf } from './columns.js';
import { tintOf } from './writers/look.js';

const SUMS = [
  column('on site', 'minutes'),
  column('travel', 'minutes'),
  column('person-days', 'number'),
  decimalColumn('on site'),
  decimalColumn('travel'),
].map((sum) => ({ ...sum, isSum: true }));
const ROWS_PER_PART = 100;

/** A Map from each of `siteIds` to a Map from member to their visits, `[day, onSiteMin, travelMin]`. */
async function readVisits(db, scope, { siteIds, columnCount }) {
  const bySite = new Map(siteIds.map((id) => [id, new Map()]));
  let rowCount = 0;
  for await (const { member, days } of readTeamDays(db, { ...scope, sitesOnly: true })) {
    for (const { date, sites } of days) {
      for (const { siteId, onSiteMin, travelMin } of sites) {
        const byMember = bySite.get(siteId);
        if (!byMember) continue;
        if (!byMember.has(member)) {
          refuseIfTooLarge(scope.format, ++rowCount * columnCount);
          byMember.set(member, []);
        }
        byMember.get(member).push([daysBetween(scope.from, date), onSiteMin, travelMin]);
      }
    }
  }
  return bySite;
}

/** On-site minutes for each date, or null for none; then SUMS. */
function figuresOf(visits, dayCount) {
  const byDay = new Array(dayCount).fill(null);
  let [onSite, travel, personDays] = [0, 0, 0];
  for (const [day, onSiteMin, travelMin] of visits) {
    if (onSiteMin > 0) byDay[day] += onSiteMin;
    onSite += onSiteMin;
    travel += travelMin;
    personDays += personDaysOf({ onSiteMin });
  }
  return [...byDay, onSite, travel, personDays, hundredthsOf(onSite), hundredthsOf(travel)];
}

function* slicesOfRows(site, byMember, dayCount) {
  const tint = tintOf(site.color);
  const members = [...byMember];
  const sums = [];
  while (members.length > 0) {
    const rows = members.splice(0, ROWS_PER_PART).map(([member, visits]) => {
      const figures = figuresOf(visits, dayCount);
      const tints = figures.slice(0, dayCount).map((minutes) => minutes && tint);
      return { cells: [site.name, member.name, ...figures], fills: [site.color, null, ...tints] };
    });
    sums.push(totalRowOf(rows, 2));
    yield rows;
  }
  const figures = totalRowOf(sums, 2).cells.slice(2);
  yield [{ kind: 'total', cells: [site.name, 'Total', ...figures], fills: [site.color] }];
}

/** For each site with any time, in its colour: members by dates, and the site's totals. */
export async function* siteSheetParts(db, scope) {
  const days = dayColumns(scope, 'minutes');
  const columns = [column('site', 'text'), column('member', 'text'), ...days, ...SUMS];
  const table = { name: 'Site attendance', columns, frozen: 2, isSigned: true };
  yield { table, rows: [] };

  const sites = scope.isEverySite ? [...scope.sites, null] : scope.sites;
  const siteIds = sites.map((stored) => stored?.id ?? null);
  const bySite = await readVisits(db, scope, { siteIds, columnCount: columns.length });
  for (const stored of sites) {
    const byMember = bySite.get(stored?.id ?? null);
    if (byMember.size === 0) continue;
    const site = {
      id: stored?.id ?? null,
      name: stored?.name ?? NO_SITE_NAME,
      address: stored?.address,
      color: colorOfSite(stored),
    };
    for (const rows of slicesOfRows(site, byMember, days.length)) yield { table, site, rows };
  }
}
