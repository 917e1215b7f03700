import { pipeline } from 'node:stream/promises';

import { formatHundredths } from '../../../rules/durations.js';
import { inkOn } from './look.js';
import { STYLE } from './pageStyle.js';
import {
  columnRuns,
  datesOf,
  dayTitleOf,
  hasOpenShift,
  OPEN_MARK,
  OPEN_NOTE,
  placedColumns,
  signedTablesOf,
  SIGNING_LINES,
  WHOLE_PERIOD,
  wholeSites,
} from './siteTables.js';

// This writes a print-ready page. The app turns it into the PDF, with the fonts of the phone.

const SIGNING = `<div class="signing">${SIGNING_LINES.map((line) => `<span>${line}</span>`).join('')}</div>`;

// A longer table of a site would leave too much of a page empty if it could not break.
const MAX_UNBROKEN_ROWS = 12;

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

function rowHtml(columns, { cells, fills, kind, openAt }) {
  const cellsHtml = columns.map(
    ({ at, ...column }) =>
      `<td class="${classOf(column)}"${painted(fills?.[at])}>${textOf(cells[at], column.type)}${openAt?.includes(at) ? OPEN_MARK : ''}</td>`,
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
  const sumCount = columns.filter(({ isSum }) => isSum).length;
  const cell = (span, html) =>
    `<th class="site" colspan="${span}"${painted(site.color)}>${html}</th>`;
  const dates = datesOf(columns);
  const name = cell(
    columns.length - sumCount,
    `<bdi>${escaped(site.name)}</bdi>${dates && ` · ${dates}`}`,
  );
  return `<tr>${name}${sumCount > 0 ? cell(sumCount, WHOLE_PERIOD) : ''}</tr>`;
}

/** A table that `isWhole` goes to the next page rather than break. */
function tableOpening(columns, { site, isWhole } = {}) {
  const titleOf = ({ title, isDay }) => (isDay ? dayTitleOf(title, '<br>') : escaped(title));
  const headers = columns.map((column) => `<th class="${classOf(column)}">${titleOf(column)}</th>`);
  const band = site ? bandHtml(columns, site) : '';
  const classes = [site && 'days', isWhole && 'whole'].filter(Boolean).join(' ');
  return `<table${classes && ` class="${classes}"`}><thead>${band}<tr>${headers.join('')}</tr></thead>\n`;
}

const siteTableHtml = (site, columns, rows) =>
  `${tableOpening(columns, { site, isWhole: rows.length <= MAX_UNBROKEN_ROWS })}${rowsHtml(columns, rows)}</table>`;

/** Each run of dates has only the items with a bar in it. An item is a row and the thin one beneath. */
function* chartTables({ table, site, rows }) {
  for (const columns of columnRuns(table)) {
    const hasBar = ({ fills }) => columns.some(({ at, isDay }) => isDay && fills[at]);
    const shown = rows.filter((row, at) => hasBar(row) || hasBar(rows[row.kind ? at - 1 : at + 1]));
    if (shown.length > 0) yield siteTableHtml(site, columns, shown);
  }
}

const titleHtml = ({ title, subtitle }) => `<h1>${escaped(title)}</h1><p>${escaped(subtitle)}</p>`;

/** One client's pages, which name no other sites than these. */
function* signedSheet(sites, heading) {
  yield `<section class="sheet">${titleHtml(heading)}`;
  for (const part of sites) {
    const { site } = part;
    yield `<h2${painted(site.color)}><bdi>${escaped(site.name)}</bdi></h2>`;
    if (site.address) yield `<p>${escaped(site.address)}</p>`;
    for (const { columns, rows } of signedTablesOf(part)) {
      yield siteTableHtml(site, columns, rows);
    }
  }
  if (hasOpenShift(sites)) yield `<p class="note">${OPEN_NOTE}</p>`;
  yield `${SIGNING}</section>\n`;
}

function headingHtml({ legend = [], places, ...heading }) {
  const keys = legend.map((key) => `<span class="key"${painted(key.color)}>${key.title}</span>`);
  const lines = [...places.map(escaped), keys.join('')].map((line) => `<p>${line}</p>`);
  return `${titleHtml(heading)}${lines.join('')}\n`;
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
      yield* part.sheet ? signedSheet(part.sheet, heading) : chartTables(part);
      continue;
    }
    const columns = placedColumns(table);
    if (openTable !== table.name) {
      if (openTable) yield '</table>';
      if (table.isSummary) yield `<h2>${table.name}</h2>`;
      yield tableOpening(columns, { isWhole: table.isSummary });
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
