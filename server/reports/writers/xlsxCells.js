// Not all of the rules, whose time zones would slow the start of every thread.
import { DAY, MINUTE } from '../../../rules/limits.js';
import { INK, inkOn, RULE_COLOR, TOTAL_FILL } from './look.js';
import { OPEN_MARK } from './siteTables.js';

/** Landscape A4, as many pages long as it takes. */
export const PAGE_SETUP = {
  paperSize: 9,
  orientation: 'landscape',
  fitToPage: true,
  fitToWidth: 1,
  fitToHeight: 0,
  margins: { left: 0.4, right: 0.4, top: 0.4, bottom: 0.6, header: 0.2, footer: 0.3 },
};

// Excel counts days from 1899-12-30, and has no zones: times are as on the team's clock.
const UNIX_EPOCH_SERIAL = 25_569;
const serialOf = (text) => Date.parse(text) / DAY + UNIX_EPOCH_SERIAL;

// Excel would decode "_x0041_" in a name as "A", and XML has no room for the last two characters.
export const cellText = (text) =>
  text.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_').replace(/[\ufffe\uffff]/g, '\ufffd');

const durationOf = (minutes) => (minutes * MINUTE) / DAY;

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
  minutes: { valueOf: durationOf, numFmt: '[h]:mm', side: 'right' },
  openMinutes: { valueOf: durationOf, numFmt: `[h]:mm"${OPEN_MARK}"`, side: 'right' },
  decimal: { valueOf: (hundredths) => hundredths / 100, numFmt: '0.00', side: 'right' },
  bar: {},
  dayHeader: { valueOf: serialOf, numFmt: 'mmm d', side: 'center', textRotation: 90 },
  figureHeader: { valueOf: String, side: 'right', wrapText: true },
};

export const LINE_HEIGHT = 15;
const MAX_ROW_HEIGHT = 409;
const BAR_ROW_HEIGHT = 6;
export const argb = (color) => ({ argb: `FF${color.slice(1).toUpperCase()}` });
const RULE = { style: 'thin', color: argb(RULE_COLOR) };

// exceljs knows a style that it has met by its identity, which is much faster than comparing it.
const styles = new Map();

function styleOf(type, fill, kind) {
  const key = fill || kind ? `${type}${fill}${kind}` : type;
  if (!styles.has(key)) {
    const { numFmt, side, wrapText, textRotation } = TYPES[type];
    const bold = kind === 'header' || kind === 'total';
    styles.set(key, {
      numFmt,
      font: { name: 'Calibri', size: 11, bold, color: argb(fill ? inkOn(fill) : INK) },
      alignment: {
        horizontal: side,
        vertical: 'middle',
        wrapText,
        textRotation,
        indent: side === 'left' ? 1 : 0,
      },
      ...(fill && { fill: { type: 'pattern', pattern: 'solid', fgColor: argb(fill) } }),
      ...((kind === 'bar' || kind === 'ruled') && { border: { bottom: RULE } }),
    });
  }
  return styles.get(key);
}

// East Asian letters are twice as wide, and wrapping at words wastes some of each line.
export const linesFor = (text, width) =>
  text
    .replace(/[\u1100-\uffff]/g, '  ')
    .split('\n')
    .reduce((lines, { length }) => lines + Math.max(1, Math.ceil((length * 1.15) / width)), 0);

/** LibreOffice does not fit the rows of an exceljs file to their wrapped names, so this does. */
export function heightOf(columns, { cells, kind }) {
  if (kind === 'bar') return BAR_ROW_HEIGHT;
  const lines = columns.reduce(
    (most, { type, width }, at) =>
      type === 'text' && cells[at] ? Math.max(most, linesFor(cells[at], width)) : most,
    1,
  );
  return lines > 1 ? Math.min(lines * LINE_HEIGHT, MAX_ROW_HEIGHT) : undefined;
}

export function addRow(sheet, columns, { cells, fills, kind, height }) {
  const row = sheet.addRow();
  row.height = height ?? heightOf(columns, { cells, kind });
  columns.forEach(({ type }, at) => {
    const value = cells[at] ?? null;
    const fill = fills?.[at] ?? (kind === 'total' ? TOTAL_FILL : null);
    if (value === null && !fill && !kind) return;
    const cell = row.getCell(at + 1);
    if (value !== null) cell.value = TYPES[type].valueOf(value);
    cell.style = styleOf(type, fill, kind);
  });
  row.commit();
  return row;
}

export function headerColumnOf({ type, isDay }) {
  if (isDay) return { type: 'dayHeader' };
  return { type: TYPES[type].side === 'right' ? 'figureHeader' : 'label' };
}
