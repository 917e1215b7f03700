import {
  barsOf,
  chartGroupsOf,
  colorOfSite,
  overrunDaysOf,
  progressOf,
  SCHEDULE_STATUSES,
  showsIn,
} from '#rules';

import { listItems } from '../queries/schedule.js';
import { column, dayColumns } from './columns.js';

const FACTS = [
  column('site', 'text'),
  column('work type', 'text'),
  column('status', 'text', { width: 14 }),
  column('start', 'date'),
  column('end', 'date'),
  column('actual start', 'date'),
  column('actual end', 'date'),
  column('progress', 'text', { width: 12 }),
  column('days over', 'number'),
];

function paint(fills, bars) {
  for (const { column: first, days, color } of bars) {
    for (let day = first; day < first + days; day++) fills[FACTS.length + day] = color;
  }
  return fills;
}

/** The planned bar's row, and a thin one beneath it for the actual bar. */
function rowsOf(site, item, window) {
  const { planned, actual } = barsOf(item, window);
  const cells = [
    site.name,
    item.workType,
    SCHEDULE_STATUSES[item.status].title,
    item.startDate,
    item.endDate,
    item.actual?.firstDate ?? null,
    item.actual?.lastDate ?? null,
    progressOf(item),
    overrunDaysOf(item) || null,
  ];
  return [
    { cells, fills: paint([site.color, item.color], planned) },
    { kind: 'bar', cells: [], fills: paint([site.color], actual) },
  ];
}

/** For each site, the items with a bar in the period, as the app's chart draws them. */
export async function* scheduleParts(db, scope) {
  const table = { name: 'Schedule', columns: [...FACTS, ...dayColumns(scope, 'bar')], frozen: 2 };
  yield { table, rows: [] };

  const shown = (await listItems(db, scope.org.id)).filter((item) => showsIn(item, scope));
  for (const group of chartGroupsOf(scope.sites, shown)) {
    const site = { id: group.site.id, name: group.site.name, color: colorOfSite(group.site) };
    yield { table, site, rows: group.items.flatMap((item) => rowsOf(site, item, scope)) };
  }
}
