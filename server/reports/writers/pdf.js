import { pipeline } from 'node:stream/promises';

import moment from 'moment';

import { formatHundredths } from '../../../rules/durations.js';
import { DAYS_PER_PAGE, inkOn } from './look.js';
import { STYLE } from './pageStyle.js';

// This writes a print-ready page. The app turns it into the PDF, with the fonts of the phone.

// Fewer than on a chart, so that a client can read each day's figures.
const DAYS_PER_SIGNED_TABLE = 16;
const SIGNING =
  '<div class="signing"><span>Name</span><span>Date</span><span>Signature</span></div>';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const escaped = (value) => String(value).replace(/[&<>"]/g, (sign) => ENTITIES[sign]);
const painted = (fill) => (fill ? ` style="background-color:${fill};color:${inkOn(fill)}"` : '');

const hoursAndMinutes = (minutes) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

function textOf(value, type) {
  if (value === null || value === undefined) return '';
  if (type === 'minutes') return hoursAndMinutes(value);
  if (type === 'decimal') return formatHundredths(value);
  return escaped(type === 'position' ? value.replace('; ', ';\n') : value);
}

const classOf = ({ type, isDay }) => (isDay ? `day ${type}` : type);

function rowHtml(columns, { cells, fills, kind }) {
  const cellsHtml = columns.map(
    ({ at, ...column }) =>
      `<td class="${classOf(column)}"${painted(fills?.[at])}>${textOf(cells[at], column.type)}</td>`,
  );
  const opening = { total: '<tr class="total">', bar: '<tr class="thin">' }[kind] ?? '<tr>';
  return `${opening}${cellsHtml.join('')}</tr>\n`;
}

/** A row with a bar beneath it shares a body with that bar, so that no page break parts them. */
const rowsHtml = (columns, rows) =>
  rows
    .map((row, at) => {
      const html = rowHtml(columns, row);
      if (rows[at + 1]?.kind === 'bar') return `<tbody class="pair">${html}`;
      return row.kind === 'bar' ? `${html}</tbody>` : html;
    })
    .join('');

/** Says whose table this is, and of which dates, on every page. Sums after the dates are the whole period's. */
function bandHtml(columns, site) {
  const days = columns.filter(({ isDay }) => isDay).map(({ title }) => title);
  const sumCount = columns.filter(({ isSum }) => isSum).length;
  const cell = (span, html) =>
    `<th class="site" colspan="${span}"${painted(site.color)}>${html}</th>`;
  const dates = days.length > 0 ? ` · ${days[0]} to ${days.at(-1)}` : '';
  const name = cell(columns.length - sumCount, `<bdi>${escaped(site.name)}</bdi>${dates}`);
  return `<tr>${name}${sumCount > 0 ? cell(sumCount, 'Whole period') : ''}</tr>`;
}

function tableOpening(columns, site) {
  const titleOf = ({ title, isDay }) =>
    isDay ? moment.utc(title).format('D[<br>]dd') : escaped(title);
  const headers = columns.map((column) => `<th class="${classOf(column)}">${titleOf(column)}</th>`);
  const band = site ? bandHtml(columns, site) : '';
  return `<table${site ? ' class="days"' : ''}><thead>${band}<tr>${headers.join('')}</tr></thead>\n`;
}

const placedColumns = ({ columns }) => columns.map((column, at) => ({ ...column, at }));

/** The columns in runs that fit a page. Each repeats those before the days; the last has the totals. */
function columnRuns(table) {
  // The site's column is left out, since its name heads the table.
  const columns = placedColumns(table).slice(1);
  const days = columns.filter(({ isDay }) => isDay);
  const leading = columns.filter(({ at }) => at < days[0].at);
  const runs = [];
  const runLength = table.isSigned ? DAYS_PER_SIGNED_TABLE : DAYS_PER_PAGE;
  while (days.length > 0) runs.push([...leading, ...days.splice(0, runLength)]);
  runs.at(-1).push(...columns.filter(({ isSum }) => isSum));
  return runs;
}

/** A run of dates with no bar in it would be a table of nothing. */
function* chartTables({ table, site, rows }) {
  for (const columns of columnRuns(table)) {
    if (!columns.some(({ at, isDay }) => isDay && rows.some(({ fills }) => fills[at]))) continue;
    yield `${tableOpening(columns, site)}${rowsHtml(columns, rows)}</table>`;
  }
}

const titleHtml = ({ title, subtitle }) => `<h1>${escaped(title)}</h1><p>${escaped(subtitle)}</p>`;

/** One client's pages, which name no other site. Each table has those with time in its columns. */
function* signedSheet({ table, site, rows }, heading) {
  yield `<section class="sheet">${titleHtml(heading)}`;
  yield `<h2${painted(site.color)}><bdi>${escaped(site.name)}</bdi></h2>`;
  if (site.address) yield `<p>${escaped(site.address)}</p>`;
  for (const run of columnRuns(table)) {
    const hasDays = run.some(({ at, isDay }) => isDay && rows.at(-1).cells[at]);
    const columns = run.filter(({ isDay }) => hasDays || !isDay);
    const shown = rows.filter(({ cells }) => columns.slice(1).some(({ at }) => cells[at]));
    if (shown.length > 0) yield `${tableOpening(columns, site)}${rowsHtml(columns, shown)}</table>`;
  }
  yield `${SIGNING}</section>\n`;
}

function headingHtml({ legend = [], places, ...heading }) {
  const keys = legend.map((key) => `<span class="key"${painted(key.color)}>${key.title}</span>`);
  const lines = [...places.map(escaped), keys.join('')].map((line) => `<p>${line}</p>`);
  return `${titleHtml(heading)}${lines.join('')}\n`;
}

/** Joins the parts of each site, since its dates are printed in runs. */
async function* wholeSites(parts) {
  let held = null;
  for await (const part of parts) {
    if (held?.site && held.site.id === part.site?.id) {
      held.rows.push(...part.rows);
      continue;
    }
    if (held) yield held;
    held = part;
  }
  yield held;
}

function noRecordsHtml(table) {
  const columns = table.columns.filter(({ isDay }) => !isDay);
  return `${tableOpening(columns)}</table><h2>No records</h2>`;
}

async function* bodyOf(parts, heading) {
  let [mainTable, openTable, hasBegun] = [null, null, false];
  for await (const part of wholeSites(parts)) {
    const { table, site, rows } = part;
    mainTable ??= table;
    if (rows.length === 0) continue;
    if (!hasBegun && !table.isSigned) yield headingHtml(heading);
    if (!hasBegun && table.isSummary) yield noRecordsHtml(mainTable);
    hasBegun = true;
    if (site) {
      yield* table.isSigned ? signedSheet(part, heading) : chartTables(part);
      continue;
    }
    const columns = placedColumns(table);
    if (openTable !== table.name) {
      if (openTable) yield '</table>';
      if (table.isSummary) yield `<h2>${table.name}</h2>`;
      yield tableOpening(columns);
      openTable = table.name;
    }
    yield rowsHtml(columns, rows);
  }
  if (openTable) yield '</table>';
  if (!hasBegun) yield headingHtml(heading) + noRecordsHtml(mainTable);
}

async function* pageOf(parts, heading) {
  yield `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${escaped(heading.title)}</title><style>${STYLE}</style></head>\n<body>`;
  yield* bodyOf(parts, heading);
  yield '</body></html>\n';
}

export const write = (parts, output, heading) => pipeline(pageOf(parts, heading), output);
