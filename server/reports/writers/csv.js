import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify/sync';

import { formatHundredths } from '../../../rules/durations.js';

const BOM = '\ufeff';
// Semicolons and tabs are quoted because some locales split on them, which could bare a formula.
const OPTIONS = { record_delimiter: 'windows', escape_formulas: true, quoted_match: /[;\t]/ };

// A negative number is no formula, so hours go in as numbers, and `cast` gives them two decimals.
const optionsFor = (columns) => ({
  ...OPTIONS,
  cast: {
    number: (value, { index }) =>
      columns[index].type === 'decimal' ? formatHundredths(value) : String(value),
  },
});

// A space keeps a southern latitude from being read as a formula, where a name gets an apostrophe.
const csvValue = (value, { type }) =>
  type === 'position' && value?.startsWith('-') ? ` ${value}` : value;

const isInCsv = ({ type, inCsv }) => inCsv ?? (type !== 'bar' && type !== 'decimal');

/** Only the data: totals and bars would count twice, or say nothing, in a file with no styles. */
async function* linesOf(parts) {
  let hasHeader = false;
  for await (const { table, rows } of parts) {
    if (table.isSummary) continue;
    const columns = table.columns.filter(isInCsv);
    if (!hasHeader) yield BOM + stringify([columns.map(({ title }) => title)], OPTIONS);
    hasHeader = true;
    const records = rows
      .filter(({ kind }) => !kind)
      .map(({ cells }) => columns.map((column, at) => csvValue(cells[at], column)));
    yield stringify(records, optionsFor(columns));
  }
}

export const write = (parts, output) => pipeline(linesOf(parts), output);
