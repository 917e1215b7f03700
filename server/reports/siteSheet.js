import { colorOfSite, daysBetween, NO_SITE_NAME, personDaysOf } from '#rules';

import { readTeamDays } from '../queries/teamDays.js';
import { column, dayColumns } from './columns.js';
import { tintOf } from './writers/look.js';

const SUMS = [
  column('on site', 'minutes'),
  column('travel', 'minutes'),
  column('person-days', 'number'),
];

/** A Map from site id to a Map from member to figures: on-site minutes for each date, then SUMS. */
async function readFigures(db, scope, dayCount) {
  const bySite = new Map();
  for await (const { member, days } of readTeamDays(db, { ...scope, sitesOnly: true })) {
    for (const { date, sites } of days) {
      for (const minutes of sites) {
        if (!bySite.has(minutes.siteId)) bySite.set(minutes.siteId, new Map());
        const byMember = bySite.get(minutes.siteId);
        if (!byMember.has(member)) byMember.set(member, new Uint32Array(dayCount + SUMS.length));
        const figures = byMember.get(member);
        figures[daysBetween(scope.from, date)] = minutes.onSiteMin;
        figures[dayCount] += minutes.onSiteMin;
        figures[dayCount + 1] += minutes.travelMin;
        figures[dayCount + 2] += personDaysOf(minutes);
      }
    }
  }
  return bySite;
}

function rowsOf(site, byMember, dayCount) {
  const tint = tintOf(site.color);
  const totals = new Array(dayCount + SUMS.length).fill(0);
  const blankIfIdle = (figure, at) => (at < dayCount && figure === 0 ? null : figure);
  const rows = [...byMember].map(([member, figures]) => {
    figures.forEach((figure, at) => (totals[at] += figure));
    const cells = Array.from(figures, blankIfIdle);
    return {
      cells: [site.name, member.name, ...cells],
      fills: [site.color, null, ...cells.slice(0, dayCount).map((minutes) => minutes && tint)],
    };
  });
  const totalCells = [site.name, 'Total', ...totals.map(blankIfIdle)];
  return [...rows, { kind: 'total', cells: totalCells, fills: [site.color] }];
}

/** For each site with any time, in its colour: members by dates, and the site's totals. */
export async function* siteSheetParts(db, scope) {
  const days = dayColumns(scope, 'minutes');
  const columns = [column('site', 'text'), column('member', 'text'), ...days, ...SUMS];
  const table = { name: 'Site attendance', columns, frozen: 2 };
  yield { table, rows: [] };

  const bySite = await readFigures(db, scope, days.length);
  for (const stored of scope.isEverySite ? [...scope.sites, null] : scope.sites) {
    const byMember = bySite.get(stored?.id ?? null);
    if (!byMember) continue;
    const site = { name: stored?.name ?? NO_SITE_NAME, color: colorOfSite(stored) };
    yield { table, site, rows: rowsOf(site, byMember, days.length) };
  }
}
