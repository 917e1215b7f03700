import { colorOfSite, daysBetween, hundredthsOf, personDaysOf, Refusal } from '#rules';

import { readTeamDays } from '../queries/teamDays.js';
import {
  column,
  dayColumns,
  decimalColumn,
  refuseIfTooLarge,
  totalRowOf,
  NO_SITE_NAME,
} from './columns.js';
import { HEADER_FILL, tintOf } from './writers/look.js';

const SUMS = [
  column('on site', 'minutes'),
  column('travel', 'minutes'),
  column('person-days', 'number'),
  decimalColumn('on site'),
  decimalColumn('travel'),
].map((sum) => ({ ...sum, isSum: true }));
const ROWS_PER_PART = 100;
// The site and the member.
const LABEL_COUNT = 2;
// Each has a tab, and a workbook slows with the square of their number.
const MAX_SITES_IN_EXCEL = 1000;

/** A Map from each of `siteIds` to a Map from member to their visits, `[day, onSiteMin, travelMin, isOpen]`. */
async function readVisits(db, scope, { siteIds, columnCount }) {
  const bySite = new Map(siteIds.map((id) => [id, new Map()]));
  let rowCount = 0;
  for await (const { member, days } of readTeamDays(db, { ...scope, sitesOnly: true })) {
    for (const { date, sites, segments = [] } of days) {
      for (const { siteId, onSiteMin, travelMin } of sites) {
        const byMember = bySite.get(siteId);
        if (!byMember) continue;
        if (!byMember.has(member)) {
          refuseIfTooLarge(scope.format, ++rowCount * columnCount);
          byMember.set(member, []);
        }
        const isOpen = segments.some((one) => one.end === null && one.siteId === siteId);
        byMember.get(member).push([daysBetween(scope.from, date), onSiteMin, travelMin, isOpen]);
      }
    }
  }
  return bySite;
}

function refuseIfTooManyTabs(format, bySite) {
  if (format !== 'xlsx') return;
  if ([...bySite.values()].filter(({ size }) => size > 0).length <= MAX_SITES_IN_EXCEL) return;
  throw new Refusal('too_large', 'export:too_many_sheets', { maxSites: MAX_SITES_IN_EXCEL });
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

/** The places in a row of the time of open shifts: their date's cell, or the sum of travel. */
const openCellsOf = (visits, dayCount) =>
  visits
    .filter(([, , , isOpen]) => isOpen)
    .map(([day, onSiteMin]) => LABEL_COUNT + (onSiteMin > 0 ? day : dayCount + 1));

function* slicesOfRows(site, byMember, dayCount) {
  const tint = tintOf(site.color);
  const members = [...byMember];
  const sums = [];
  while (members.length > 0) {
    const rows = members.splice(0, ROWS_PER_PART).map(([member, visits]) => {
      const figures = figuresOf(visits, dayCount);
      const tints = figures.slice(0, dayCount).map((minutes) => minutes && tint);
      const cells = [site.name, member.name, ...figures];
      return { cells, fills: [site.color, null, ...tints], openAt: openCellsOf(visits, dayCount) };
    });
    sums.push(totalRowOf(rows, LABEL_COUNT));
    yield rows;
  }
  const figures = totalRowOf(sums, LABEL_COUNT).cells.slice(LABEL_COUNT);
  yield [{ kind: 'total', cells: [site.name, 'Total', ...figures], fills: [site.color] }];
}

/** The last part of a sheet of several sites: each one's `totals`, a row's cells, and their sum. */
function togetherPart(table, totals) {
  const site = { id: 'together', name: 'All sites on this sheet', color: HEADER_FILL };
  const columns = [table.columns[0], table.columns[0], ...SUMS];
  const rows = totals.map((cells) => ({
    kind: 'site',
    cells: [site.name, cells[0], ...cells.slice(-SUMS.length)],
  }));
  const sums = totalRowOf(rows, LABEL_COUNT).cells.slice(LABEL_COUNT);
  rows.push({ kind: 'total', cells: [site.name, 'Total', ...sums] });
  return { table: { ...table, columns }, site, rows };
}

/**
 * For each site with any time, in its colour: members by dates, and the site's totals. Sites that
 * were chosen are one client's, so they share a sheet and a total.
 */
export async function* siteSheetParts(db, scope) {
  const days = dayColumns(scope, 'minutes');
  const columns = [column('site', 'text'), column('member', 'text'), ...days, ...SUMS];
  const table = {
    name: 'Site attendance',
    columns,
    frozen: 2,
    isSigned: true,
    isOneSheet: !scope.isEverySite,
  };
  yield { table, rows: [] };

  const sites = scope.isEverySite ? [...scope.sites, null] : scope.sites;
  const siteIds = sites.map((stored) => stored?.id ?? null);
  const bySite = await readVisits(db, scope, { siteIds, columnCount: columns.length });
  refuseIfTooManyTabs(scope.format, bySite);
  const totals = [];
  for (const stored of sites) {
    const byMember = bySite.get(stored?.id ?? null);
    if (byMember.size === 0) continue;
    const site = {
      id: stored?.id ?? null,
      name: stored?.name ?? NO_SITE_NAME,
      address: stored?.address,
      color: colorOfSite(stored),
    };
    for (const rows of slicesOfRows(site, byMember, days.length)) {
      if (table.isOneSheet && rows[0].kind === 'total') totals.push(rows[0].cells);
      yield { table, site, rows };
    }
  }
  if (totals.length > 1) yield togetherPart(table, totals);
}
