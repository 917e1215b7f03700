import { datesIn, EXPORT_FORMATS, Refusal } from '#rules';

// A report is a sequence of parts, `{table, rows, site?}`, which every writer takes alike.
//
// - A table is `{name, columns, frozen?, isSummary?, isSigned?, isOneSheet?}`. Its first part may have no rows.
//   An `isSigned` table gives each site a printed sheet for its client, or `isOneSheet` all its sites.
// - A row is `{cells, fills?, kind?, openAt?}`, with values and colours in the order of the columns.
//   One with a `kind`, such as 'total', has no minutes of its own. `openAt` lists the cells of open shifts.
// - The parts of one `site` follow each other, and their rows' first cell is its name.

/** Widths in characters, by type. Days are of type 'minutes', or 'bar': a colour and no value. */
const WIDTHS = {
  text: 30,
  date: 14,
  dateTime: 20,
  minutes: 11,
  decimal: 17,
  number: 13,
  position: 46,
};

export const column = (title, type, rest) => ({ title, type, width: WIDTHS[type], ...rest });

export const dayColumns = (range, type) =>
  datesIn(range).map((date) =>
    column(date, type, { isDay: true, width: type === 'bar' ? 2.7 : 8 }),
  );

/** Its cells hold `hundredthsOf` their minutes, so that a total is the sum of the printed rows. */
export const decimalColumn = (title) => column(`${title} (hours)`, 'decimal');

/** A last row that adds up the `rows`, whose first `labelCount` cells are words. Blanks add up to a blank. */
export function totalRowOf(rows, labelCount = 1) {
  const sumAt = (at) =>
    rows.reduce((sum, { cells }) => (cells[at] === null ? sum : sum + cells[at]), null);
  const cellAt = (_, at) => (at < labelCount ? null : sumAt(at));
  return { kind: 'total', cells: rows[0].cells.map(cellAt).with(0, 'Total') };
}

export function refuseIfTooLarge(format, cellCount) {
  const { title, maxCells } = EXPORT_FORMATS[format];
  if (cellCount <= maxCells) return;
  throw new Refusal('too_large', 'export:too_many_cells', { max: maxCells, format: title });
}

export const NO_SITE_NAME = 'No site';
