import { finished } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { constants } from 'node:zlib';

import WorkbookWriter from 'exceljs/lib/stream/xlsx/workbook-writer.js';

// Not all of the rules, whose time zones would slow the start of every thread.
import { DAY, MINUTE } from '../../../rules/limits.js';
import { DAYS_PER_PAGE, HEADER_FILL, INK, inkOn, RULE_COLOR, TOTAL_FILL } from './look.js';

// Excel counts days from 1899-12-30, and has no zones: times are as on the team's clock.
const UNIX_EPOCH_SERIAL = 25_569;
const serialOf = (text) => Date.parse(text) / DAY + UNIX_EPOCH_SERIAL;

// Excel would decode "_x0041_" in a name as "A", and XML has no room for the last two characters.
const cellText = (text) =>
  text.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_').replace(/[\ufffe\uffff]/g, '\ufffd');

const TYPES = {
  text: { valueOf: cellText, side: 'left', wrapText: true },
  label: { valueOf: String, side: 'left' },
  position: { valueOf: String, side: 'left' },
  number: { valueOf: (value) => value, side: 'right' },
  date: { valueOf: serialOf, numFmt: 'yyyy-mm-dd', side: 'left' },
  dateTime: {
    valueOf: (text) => serialOf(`${text.replace(' ', 'T')}Z`),
    numFmt: 'yyyy-mm-dd hh:mm',
    side: 'left',
  },
  // The brackets keep hours from rolling over into days.
  minutes: { valueOf: (minutes) => (minutes * MINUTE) / DAY, numFmt: '[h]:mm', side: 'right' },
  decimal: { valueOf: (hundredths) => hundredths / 100, numFmt: '0.00', side: 'right' },
  bar: {},
  dayHeader: { valueOf: serialOf, numFmt: 'mmm d', side: 'center' },
};

const A4 = 9;
const LINE_HEIGHT = 15;
const MAX_ROW_HEIGHT = 409;
const BAR_ROW_HEIGHT = 6;
const argb = (color) => ({ argb: `FF${color.slice(1).toUpperCase()}` });
const RULE = { style: 'thin', color: argb(RULE_COLOR) };

// exceljs knows a style that it has met by its identity, which is much faster than comparing it.
const styles = new Map();

function styleOf(type, fill, kind) {
  const key = fill || kind ? `${type}${fill}${kind}` : type;
  if (!styles.has(key)) {
    const { numFmt, side, wrapText } = TYPES[type];
    const bold = kind === 'header' || kind === 'total';
    styles.set(key, {
      numFmt,
      font: { name: 'Calibri', size: 11, bold, color: argb(fill ? inkOn(fill) : INK) },
      alignment: {
        horizontal: side,
        vertical: 'middle',
        wrapText,
        indent: side === 'left' ? 1 : 0,
      },
      ...(fill && { fill: { type: 'pattern', pattern: 'solid', fgColor: argb(fill) } }),
      ...(kind === 'bar' && { border: { bottom: RULE } }),
    });
  }
  return styles.get(key);
}

// East Asian letters are twice as wide, and wrapping at words wastes some of each line.
const linesFor = (text, width) =>
  text
    .replace(/[\u1100-\uffff]/g, '  ')
    .split('\n')
    .reduce((lines, { length }) => lines + Math.max(1, Math.ceil((length * 1.15) / width)), 0);

/** LibreOffice does not fit the rows of an exceljs file to their wrapped names, so this does. */
function heightOf(columns, { cells, kind }) {
  if (kind === 'bar') return BAR_ROW_HEIGHT;
  const lines = columns.reduce(
    (most, { type, width }, at) =>
      type === 'text' && cells[at] ? Math.max(most, linesFor(cells[at], width)) : most,
    1,
  );
  return lines > 1 ? Math.min(lines * LINE_HEIGHT, MAX_ROW_HEIGHT) : undefined;
}

function addRow(sheet, columns, { cells, fills, kind }) {
  const row = sheet.addRow();
  row.height = heightOf(columns, { cells, kind });
  columns.forEach(({ type }, at) => {
    const value = cells[at] ?? null;
    const fill = fills?.[at] ?? (kind === 'total' ? TOTAL_FILL : null);
    if (value === null && !fill && !kind) return;
    const cell = row.getCell(at + 1);
    if (value !== null) cell.value = TYPES[type].valueOf(value);
    cell.style = styleOf(type, fill, kind);
  });
  row.commit();
}

function headerColumnOf({ type, isDay }) {
  if (isDay) return { type: 'dayHeader' };
  return { type: TYPES[type].side === 'right' ? 'number' : 'label' };
}

function addSheet(workbook, { name, columns, frozen = 0 }) {
  const days = columns.filter(({ isDay }) => isDay);
  const sheet = workbook.addWorksheet(name, {
    views: [{ state: 'frozen', xSplit: frozen, ySplit: 1 }],
    pageSetup: {
      paperSize: A4,
      orientation: 'landscape',
      fitToPage: true,
      fitToWidth: Math.max(1, Math.ceil(days.length / DAYS_PER_PAGE)),
      fitToHeight: 0,
      printTitlesRow: '1:1',
    },
  });
  sheet.columns = columns.map(({ width }) => ({ width }));
  addRow(sheet, columns.map(headerColumnOf), {
    kind: 'header',
    cells: columns.map(({ title }) => title),
    fills: columns.map(() => HEADER_FILL),
  });
  return sheet;
}

function addLegend(workbook, legend) {
  const columns = [{ title: 'colour', type: 'text', width: 20 }];
  const sheet = addSheet(workbook, { name: 'Legend', columns });
  for (const { title, color } of legend) addRow(sheet, columns, { cells: [title], fills: [color] });
}

/** A sheet for each table, with its headers in row 1. */
export async function write(parts, output, { title, legend }) {
  const workbook = new WorkbookWriter({
    stream: output,
    useStyles: true,
    useSharedStrings: true,
    zip: { zlib: { level: constants.Z_BEST_SPEED } },
    creator: 'Team Attendance',
  });
  workbook.title = title;

  async function fill() {
    let sheet;
    for await (const { table, rows } of parts) {
      if (sheet?.name !== table.name) {
        sheet?.commit();
        sheet = addSheet(workbook, table);
      }
      for (const row of rows) addRow(sheet, table.columns, row);
      // exceljs has no back pressure, so this is when its compressor catches up.
      await nextTurn();
    }
    if (legend) addLegend(workbook, legend);
    await workbook.commit();
  }
  await Promise.all([fill(), finished(output)]);
}
