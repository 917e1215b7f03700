import { finished } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';

import WorkbookWriter from 'exceljs/lib/stream/xlsx/workbook-writer.js';

import { DAY, MINUTE } from '../../../rules/limits.js';
import { HEADER_FILL, INK, inkOn, RULE_COLOR, TOTAL_FILL } from './look.js';

// Excel counts days from 1899-12-30, and has no zones: times are as on the team's clock.
const UNIX_EPOCH_SERIAL = 25_569;
const serialOf = (text) => Date.parse(text) / DAY + UNIX_EPOCH_SERIAL;

// Excel would decode "_x0041_" in a name as "A", and XML has no room for the last two characters.
const cellText = (text) =>
  text.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_').replace(/[\ufffe\uffff]/g, '\ufffd');

const TYPES = {
  text: { valueOf: cellText, side: 'left' },
  position: { valueOf: cellText, side: 'left' },
  number: { valueOf: (value) => value, side: 'right' },
  date: { valueOf: serialOf, numFmt: 'yyyy-mm-dd', side: 'left' },
  dateTime: {
    valueOf: (text) => serialOf(`${text.replace(' ', 'T')}Z`),
    numFmt: 'yyyy-mm-dd hh:mm',
    side: 'left',
  },
  // The brackets keep hours from rolling over into days.
  minutes: { valueOf: (minutes) => (minutes * MINUTE) / DAY, numFmt: '[h]:mm', side: 'right' },
  bar: {},
  dayHeader: { valueOf: serialOf, numFmt: 'mmm d', side: 'center' },
};

const A4 = 9;
const BAR_ROW_HEIGHT = 6;
const argb = (color) => ({ argb: `FF${color.slice(1).toUpperCase()}` });
const RULE = { style: 'thin', color: argb(RULE_COLOR) };

// exceljs knows a style that it has met by its identity, which is much faster than comparing it.
const styles = new Map();

function styleOf(type, fill, kind) {
  const key = `${type}${fill}${kind}`;
  if (!styles.has(key)) {
    const { numFmt, side } = TYPES[type];
    const bold = kind === 'header' || kind === 'total';
    styles.set(key, {
      numFmt,
      font: { name: 'Calibri', size: 11, bold, color: argb(fill ? inkOn(fill) : INK) },
      alignment: { horizontal: side, vertical: 'middle', wrapText: side === 'left' && !numFmt },
      ...(fill && { fill: { type: 'pattern', pattern: 'solid', fgColor: argb(fill) } }),
      ...(kind === 'bar' && { border: { bottom: RULE } }),
    });
  }
  return styles.get(key);
}

function addRow(sheet, types, { cells, fills, kind }) {
  const row = sheet.addRow();
  if (kind === 'bar') row.height = BAR_ROW_HEIGHT;
  types.forEach((type, at) => {
    const value = cells[at] ?? null;
    const fill = fills?.[at] ?? (kind === 'total' ? TOTAL_FILL : null);
    if (value === null && !fill && !kind) return;
    const cell = row.getCell(at + 1);
    if (value !== null) cell.value = TYPES[type].valueOf(value);
    cell.style = styleOf(type, fill, kind);
  });
  row.commit();
}

function headerTypeOf({ type, isDay }) {
  if (isDay) return 'dayHeader';
  return TYPES[type].side === 'right' ? 'number' : 'text';
}

function addSheet(workbook, { name, columns, frozen = 0 }) {
  const hasDays = columns.some(({ isDay }) => isDay);
  const sheet = workbook.addWorksheet(name, {
    views: [{ state: 'frozen', xSplit: frozen, ySplit: 1 }],
    pageSetup: {
      paperSize: A4,
      orientation: 'landscape',
      fitToPage: true,
      fitToWidth: hasDays ? Math.ceil(columns.length / 45) : 1,
      fitToHeight: 0,
      printTitlesRow: '1:1',
    },
  });
  sheet.columns = columns.map(({ width }) => ({ width }));
  addRow(sheet, columns.map(headerTypeOf), {
    kind: 'header',
    cells: columns.map(({ title }) => title),
    fills: columns.map(() => HEADER_FILL),
  });
  return sheet;
}

function addLegend(workbook, legend) {
  const columns = [{ title: 'colour', type: 'text', width: 20 }];
  const sheet = addSheet(workbook, { name: 'Legend', columns });
  for (const { title, color } of legend)
    addRow(sheet, ['text'], { cells: [title], fills: [color] });
}

/** A sheet for each table, with its headers in row 1. */
export async function write(parts, output, { title, legend }) {
  const workbook = new WorkbookWriter({
    stream: output,
    useStyles: true,
    useSharedStrings: true,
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
      const types = table.columns.map(({ type }) => type);
      for (const row of rows) addRow(sheet, types, row);
      // exceljs has no back pressure, so this is when its compressor catches up.
      await nextTurn();
    }
    if (legend) addLegend(workbook, legend);
    await workbook.commit();
  }
  await Promise.all([fill(), finished(output)]);
}
