import { pipeline } from 'node:stream/promises';

import moment from 'moment';

import { DAYS_PER_PAGE, HEADER_FILL, INK, inkOn, RULE_COLOR, TOTAL_FILL, WHITE } from './look.js';

// This writes a print-ready page. The app turns it into the PDF, with the fonts of the phone.

const STYLE = `
@page { size: A4 landscape; margin: 10mm }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { margin: 0; color: ${INK}; font: 8pt/1.3 -apple-system, Roboto, Arial, sans-serif; -webkit-text-size-adjust: none }
h1 { margin: 0; font-size: 15pt }
h2 { margin: 5mm 0 0; font-size: 11pt; break-after: avoid }
p { margin: 1mm 0 0 }
.key { display: inline-block; margin-right: 1.5mm; padding: .5mm 2.5mm; border-radius: 1mm }
table { width: 100%; margin-top: 3mm; border-collapse: collapse }
tr, .pair { break-inside: avoid }
th, td { padding: .9mm 1.3mm; text-align: left; vertical-align: top; white-space: nowrap }
th { background: ${HEADER_FILL}; color: ${WHITE}; white-space: normal }
td { border-bottom: .5pt solid ${RULE_COLOR} }
.site { font-size: 10pt; overflow-wrap: anywhere }
td.text { min-width: 19mm; white-space: normal; overflow-wrap: anywhere }
td.position { white-space: pre }
.minutes, .number { text-align: right }
.days { font-size: 6.5pt }
.days td:first-child { width: 42mm }
.days th, .days td { padding: .9mm .7mm }
.days .day { width: 6.3mm; padding: .9mm .2mm; text-align: center; border-left: .5pt solid ${RULE_COLOR} }
.days .day.bar { width: 4.4mm }
.total td { background: ${TOTAL_FILL}; font-weight: 700 }
.pair tr:first-child td { border-bottom: 0 }
.days .pair td.day { background-clip: content-box; padding: 1mm 0 0 }
.days .thin td { height: 2mm; padding: 0 }
.days .thin td.day { height: 2.6mm; padding: .5mm 0 .8mm }
`;

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const escaped = (value) => String(value).replace(/[&<>"]/g, (sign) => ENTITIES[sign]);
const painted = (fill) => (fill ? ` style="background-color:${fill};color:${inkOn(fill)}"` : '');

const hoursAndMinutes = (minutes) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

function textOf(value, type) {
  if (value === null || value === undefined) return '';
  if (type === 'minutes') return hoursAndMinutes(value);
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

function tableOpening(columns, site) {
  const days = columns.filter(({ isDay }) => isDay).map(({ title }) => title);
  const titleOf = ({ title, isDay }) =>
    isDay ? moment.utc(title).format('D[<br>]dd') : escaped(title);
  const headers = columns.map((column) => `<th class="${classOf(column)}">${titleOf(column)}</th>`);
  const band =
    site &&
    `<tr><th class="site" colspan="${columns.length}"${painted(site.color)}><bdi>${escaped(site.name)}</bdi> · ${days[0]} to ${days.at(-1)}</th></tr>`;
  return `<table${days.length > 0 ? ' class="days"' : ''}><thead>${band ?? ''}<tr>${headers.join('')}</tr></thead>\n`;
}

const placedColumns = ({ columns }) => columns.map((column, at) => ({ ...column, at }));

/** The columns in runs that fit a page. Each repeats those before the days; the last has the totals. */
function columnRuns(table) {
  // The site's column is left out, since its name heads the table.
  const columns = placedColumns(table).slice(1);
  const days = columns.filter(({ isDay }) => isDay);
  const leading = columns.filter(({ at }) => at < days[0].at);
  const runs = [];
  while (days.length > 0) runs.push([...leading, ...days.splice(0, DAYS_PER_PAGE)]);
  const lastDay = runs.at(-1).at(-1);
  runs.at(-1).push(...columns.filter(({ at }) => at > lastDay.at));
  return runs;
}

/** A run of dates with no bar in it would be a table of nothing. */
function* siteTables({ table, site, rows }) {
  const isDrawn = ({ at, type }) => type !== 'bar' || rows.some(({ fills }) => fills[at]);
  for (const columns of columnRuns(table)) {
    if (!columns.filter(({ isDay }) => isDay).some(isDrawn)) continue;
    yield `${tableOpening(columns, site)}${rowsHtml(columns, rows)}</table>`;
  }
}

function pageOpening({ title, subtitle, legend = [] }) {
  const keys = legend.map((key) => `<span class="key"${painted(key.color)}>${key.title}</span>`);
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${escaped(title)}</title><style>${STYLE}</style></head>
<body><h1>${escaped(title)}</h1><p>${escaped(subtitle)}</p><p>${keys.join('')}</p>\n`;
}

async function* pageOf(parts, heading) {
  yield pageOpening(heading);
  let [firstTable, openTable, isEmpty] = [null, null, true];
  for await (const part of parts) {
    const { table, site, rows } = part;
    firstTable ??= table;
    if (rows.length === 0) continue;
    isEmpty = false;
    if (site) {
      yield* siteTables(part);
      continue;
    }
    const columns = placedColumns(table);
    if (openTable !== table.name) {
      if (openTable) yield `</table><h2>${table.name}</h2>`;
      yield tableOpening(columns);
      openTable = table.name;
    }
    yield rowsHtml(columns, rows);
  }
  if (openTable) yield '</table>';
  if (isEmpty) {
    const columns = firstTable.columns.some(({ isDay }) => isDay)
      ? columnRuns(firstTable)[0]
      : firstTable.columns;
    yield `${tableOpening(columns)}</table><h2>No records</h2>`;
  }
  yield '</body></html>\n';
}

export const write = (parts, output, heading) => pipeline(pageOf(parts, heading), output);
