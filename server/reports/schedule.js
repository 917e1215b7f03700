import {
  barsOf,
  chartGroupsOf,
  colorOfSite,
  overrunDaysOf,
  progressOf,
  CHART_LEGEND,
  showsIn,
} from '#rules';

import { listItems } from '../queries/schedule.js';
import { column, dayColumns } from './columns.js';

const WORDS = {
  ...{ planned: 'Planned', in_progress: 'In progress', done: 'Done', delayed: 'Delayed' },
  ...{ actual: 'Actual', overrun: 'Overrun', ahead: 'Ahead', on_time: 'On time' },
};

export const SCHEDULE_LEGEND = Object.entries(CHART_LEGEND).map(([name, { color }]) => ({
  title: WORDS[name],
  color,
}));

// Narrow, so that a month's chart prints large enough to read.
const DATE = { width: 12 };
const FACTS = [
  column('site', 'text', { width: 15 }),
  column('work type', 'text', { width: 17 }),
  column('status', 'text', { width: 13 }),
  column('start', 'date', DATE),
  column('end', 'date', DATE),
  column('actual start', 'date', DATE),
  column('actual end', 'date', DATE),
  column('progress', 'text', { width: 10 }),
  column('days over', 'number', { width: 5 }),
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
    WORDS[item.status],
    item.startDate,
    item.endDate,
    item.actual?.firstDate ?? null,
    item.actual?.lastDate ?? null,
    WORDS[progressOf(item)] ?? null,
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
