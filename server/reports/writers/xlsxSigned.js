import { HEADER_FILL, INK, inkOn } from './look.js';
import {
  dayTitleOf,
  datesOf,
  hasOpenShift,
  OPEN_NOTE,
  signedTablesOf,
  SIGNING_LINES,
  WHOLE_PERIOD,
} from './siteTables.js';
import {
  addRow,
  argb,
  cellText,
  heightOf,
  LINE_HEIGHT,
  linesFor,
  PAGE_SETUP,
} from './xlsxCells.js';

// A client's sheet in Excel, laid out to be printed and signed as the PDF is.

const NAME_WIDTH = 22;
const DAY_WIDTH = 6;
const SUM_WIDTH = 8;
// Fewer would leave no room for the title and the lines to sign on.
const MIN_FIGURES = 14;
const MAX_TAB_LENGTH = 31;

// In points, inside the margins. The height errs low, so that no program adds a break of its own.
const PAGE = { width: 784, height: 505 };
const POINTS_PER_CHARACTER = 5.25;
const GAP = 8;
const HEADER_HEIGHT = 2 * LINE_HEIGHT;
const SIGNING_ROOM = 36;

/** Excel takes 31 characters, none of these signs, and no name twice. "History" is its own. */
function createTabNames() {
  const taken = new Set(['history']);
  return (name) => {
    const plain = name.replace(/[\\/?*:[\]'_\ufffe\uffff ]+/g, ' ').trim() || 'Site';
    for (let count = 1; ; count++) {
      const mark = count > 1 ? ` (${count})` : '';
      const start = plain.slice(0, MAX_TAB_LENGTH - mark.length).replace(/[\ud800-\udbff]$/, '');
      const tab = start.trimEnd() + mark;
      if (taken.has(tab.toLowerCase())) continue;
      taken.add(tab.toLowerCase());
      return tab;
    }
  };
}

const textStyle = ({ size = 11, bold = false, fill, line }) => ({
  font: { name: 'Calibri', size, bold, color: argb(fill ? inkOn(fill) : INK) },
  alignment: { horizontal: 'left', vertical: line ? 'top' : 'middle', wrapText: true, indent: 1 },
  ...(fill && { fill: { type: 'pattern', pattern: 'solid', fgColor: argb(fill) } }),
  ...(line && { border: { top: { style: 'thin', color: argb(INK) } } }),
});

/** Writes down a worksheet whose columns have these `widths`, and breaks its pages. */
function createPages(sheet, widths) {
  const widthOf = (from, to) => widths.slice(from - 1, to).reduce((sum, width) => sum + width, 0);
  const scale = Math.min(1, PAGE.width / (widthOf(1, widths.length) * POINTS_PER_CHARACTER));
  const pageHeight = PAGE.height / scale;
  let [used, lastRow] = [0, null];

  /** Starts a new page unless `height` fits on this one, and tells whether it did. */
  function makeRoom(height) {
    if (used === 0 || used + height <= pageHeight) return false;
    lastRow.addPageBreak();
    used = 0;
    return true;
  }

  function added(row) {
    used += row.height;
    lastRow = row;
  }

  /** A row of texts, each `{text, from?, to?}` with the options of `textStyle`, across those columns. */
  function addTexts(texts, leastHeight = 0) {
    const row = sheet.addRow();
    row.height = leastHeight;
    for (const { text, from = 1, to = widths.length, ...look } of texts) {
      const zoom = (look.size ?? 11) / 11;
      const lines = linesFor(text, widthOf(from, to) / zoom);
      row.height = Math.max(row.height, Math.ceil(lines * LINE_HEIGHT * zoom));
      Object.assign(row.getCell(from), { value: cellText(text), style: textStyle(look) });
      if (to > from) sheet.mergeCells(row.number, from, row.number, to);
    }
    row.commit();
    added(row);
  }

  const addFigures = (columns, row) => added(addRow(sheet, columns, row));

  return { makeRoom, addTexts, addFigures, addGap: (height) => addTexts([], height) };
}

/** A row's cells in the order of these `columns`, which an open shift's mark changes the type of. */
function figuresOf(columns, { cells, fills, kind, openAt }) {
  const types = columns.map(({ type, at }) => ({
    type: openAt?.includes(at) ? 'openMinutes' : type,
    width: NAME_WIDTH,
  }));
  const row = {
    kind: kind === 'total' ? kind : 'ruled',
    cells: columns.map(({ at }) => cells[at]),
  };
  const height = heightOf(types, row) ?? LINE_HEIGHT;
  return { types, row: { ...row, height, fills: columns.map(({ at }) => fills?.[at]) } };
}

function addHeaders(pages, site, columns) {
  const lastDay = columns.findLastIndex(({ isSum }) => !isSum) + 1;
  const band = { bold: true, fill: site.color };
  const dates = datesOf(columns);
  pages.addTexts([
    { ...band, to: lastDay, text: dates && `${site.name} · ${dates}` },
    ...(lastDay < columns.length
      ? [{ ...band, from: lastDay + 1, to: columns.length, text: WHOLE_PERIOD }]
      : []),
  ]);
  pages.addFigures(
    columns.map((_, place) => ({ type: place === 0 ? 'label' : 'figureHeader' })),
    {
      kind: 'header',
      height: HEADER_HEIGHT,
      cells: columns.map(({ title, isDay }) => (isDay ? dayTitleOf(title, '\n') : title)),
      fills: columns.map(() => HEADER_FILL),
    },
  );
}

/** `below` is the height of what must share a page with its last row. */
function addTable(pages, site, { columns, rows }, below) {
  addHeaders(pages, site, columns);
  rows.forEach((source, place) => {
    const { types, row } = figuresOf(columns, source);
    // The total keeps the row above it company.
    const rest = { 1: below, 2: LINE_HEIGHT + below }[rows.length - place] ?? 0;
    if (pages.makeRoom(row.height + rest)) addHeaders(pages, site, columns);
    pages.addFigures(types, row);
  });
}

// A site's name, address and headers, and its first rows.
const TABLE_START = 9 * LINE_HEIGHT;

function addSite(pages, { site, tables }, below) {
  tables.forEach((table, place) => {
    const own = place === tables.length - 1 ? below : 0;
    pages.addGap(GAP);
    pages.makeRoom(TABLE_START + (table.rows.length <= 3 ? own : 0));
    if (place === 0) {
      pages.addTexts([{ text: site.name, size: 14, bold: true, fill: site.color }]);
      if (site.address) pages.addTexts([{ text: site.address }]);
      pages.addGap(GAP);
    }
    addTable(pages, site, table, own);
  });
}

function addSigning(pages, columnCount) {
  const span = Math.floor((columnCount - 1) / SIGNING_LINES.length);
  pages.addGap(SIGNING_ROOM);
  pages.addTexts(
    SIGNING_LINES.map((text, place) => ({
      ...{ text, line: true, from: place === 0 ? 1 : place * span + 1 },
      to: place === SIGNING_LINES.length - 1 ? columnCount : (place + 1) * span - 1,
    })),
  );
}

/** Each column is as narrow as the totals of all its `tables` allow, so that the page prints large. */
function widthsFor(tables) {
  const widths = [NAME_WIDTH, ...Array(MIN_FIGURES).fill(DAY_WIDTH)];
  for (const { columns, rows } of tables) {
    columns.slice(1).forEach(({ at, type, isSum }, place) => {
      const total = rows.at(-1).cells[at] ?? 0;
      const hours = Math.floor(total / (type === 'decimal' ? 100 : 60));
      const needed = `${hours}:00 `.length;
      widths[place + 1] = Math.max(widths[place + 1] ?? 0, isSum ? SUM_WIDTH : DAY_WIDTH, needed);
    });
  }
  return widths;
}

/** Gives the function that adds one client's worksheet, of the parts of their sites. */
export function createSignedSheets(workbook, { title, subtitle }) {
  const tabNameFor = createTabNames();

  return (sites) => {
    const [{ table, site }] = sites;
    const blocks = sites.map((part) => ({ site: part.site, tables: signedTablesOf(part) }));
    const widths = widthsFor(blocks.flatMap(({ tables }) => tables));
    const sheet = workbook.addWorksheet(tabNameFor(sites.length > 1 ? table.name : site.name), {
      properties: { tabColor: argb(site.color) },
      views: [{ showGridLines: false }],
      pageSetup: PAGE_SETUP,
      headerFooter: { oddFooter: `&L${title}&R&P / &N` },
    });
    sheet.columns = widths.map((width) => ({ width }));

    const pages = createPages(sheet, widths);
    pages.addTexts([{ text: title, size: 16, bold: true }]);
    pages.addTexts([{ text: subtitle }]);
    const closingHeight = SIGNING_ROOM + 3 * LINE_HEIGHT;
    for (const block of blocks) addSite(pages, block, block === blocks.at(-1) ? closingHeight : 0);
    if (hasOpenShift(sites)) pages.addTexts([{ text: OPEN_NOTE }], LINE_HEIGHT + GAP);
    addSigning(pages, widths.length);
    sheet.commit();
    return sheet;
  };
}
