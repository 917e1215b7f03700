import { datesIn } from '#rules';

// A report is a sequence of parts, `{table, rows, site?}`, which every writer takes alike.
//
// - A table is `{name, columns, frozen?, isSummary?}`. Its first part may have no rows.
// - A row is `{cells, fills?, kind?}`, with values and colours in the order of the columns. A row of
//   `kind` 'total' or 'bar' only restates the others.
// - A part with a `site` holds all of that site's rows, whose first cell is its name.

/** Widths in characters, by type. Days are of type 'minutes', or 'bar': a colour and no value. */
const WIDTHS = { text: 30, date: 14, dateTime: 20, minutes: 11, number: 13, position: 46 };

export const column = (title, type, rest) => ({ title, type, width: WIDTHS[type], ...rest });

export const dayColumns = (range, type) =>
  datesIn(range).map((date) => column(date, type, { isDay: true, width: 8 }));
