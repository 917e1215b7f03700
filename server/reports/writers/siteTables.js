import moment from 'moment';

import { DAYS_PER_PAGE } from './look.js';

// How a site's rows are cut into tables that fit a page, in Excel and in print alike.

// Fewer than on a chart, so that a client can read each day's figures.
const DAYS_PER_SIGNED_TABLE = 16;

export const SIGNING_LINES = ['Name', 'Date', 'Signature'];
export const WHOLE_PERIOD = 'Whole period';
export const OPEN_MARK = '*';
export const OPEN_NOTE = `${OPEN_MARK} Not clocked out when this sheet was made, so these hours may still change.`;

/** Each column with the place `at` which rows hold its cell. */
export const placedColumns = ({ columns }) => columns.map((column, at) => ({ ...column, at }));

/** The columns in runs that fit a page. Each repeats those before the days; the last has the totals. */
export function columnRuns(table) {
  // The site's column is left out, since its name heads the table.
  const columns = placedColumns(table).slice(1);
  const days = columns.filter(({ isDay }) => isDay);
  const leading = columns.filter(({ isDay, isSum }) => !isDay && !isSum);
  const runLength = table.isSigned ? DAYS_PER_SIGNED_TABLE : DAYS_PER_PAGE;
  const runs = [];
  do runs.push([...leading, ...days.splice(0, runLength)]);
  while (days.length > 0);
  runs.at(-1).push(...columns.filter(({ isSum }) => isSum));
  return runs;
}

/** A site's `[{columns, rows}]` on a client's sheet. Each table has only those with time in its columns. */
export const signedTablesOf = ({ table, rows }) =>
  columnRuns(table).flatMap((run) => {
    const hasDays = run.some(({ at, isDay }) => isDay && rows.at(-1).cells[at]);
    const columns = run.filter(({ isDay }) => hasDays || !isDay);
    const shown = rows.filter(({ cells }) => columns.slice(1).some(({ at }) => cells[at]));
    return shown.length > 0 ? { columns, rows: shown } : [];
  });

/** A date's column is headed by its day and weekday, on two lines. */
export const dayTitleOf = (date, lineBreak) =>
  moment.utc(date).format('D dd').replace(' ', lineBreak);

/** "2026-03-01 to 2026-03-16", or '' for columns with no dates. */
export function datesOf(columns) {
  const days = columns.filter(({ isDay }) => isDay).map(({ title }) => title);
  return days.length > 0 ? `${days[0]} to ${days.at(-1)}` : '';
}

export const hasOpenShift = (sites) =>
  sites.some(({ rows }) => rows.some(({ openAt }) => openAt?.length > 0));

/**
 * The parts, with those of each site joined, since its dates are printed in runs. The sites of one
 * client's sheet come together, as the first one's part with all of them as its `sheet`.
 */
export async function* wholeSites(parts) {
  let held = [];
  const whole = () => (held[0].table.isSigned ? { ...held[0], sheet: held } : held[0]);
  for await (const part of parts) {
    const last = held.at(-1);
    if (last && last.site.id === part.site?.id) {
      last.rows.push(...part.rows);
      continue;
    }
    if (last && !last.table.isOneSheet) {
      yield whole();
      held = [];
    }
    if (part.site) held.push(part);
    else yield part;
  }
  if (held.length > 0) yield whole();
}
