import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify/sync';

const BOM = '\ufeff';
// Semicolons and tabs are quoted because some locales split on them, which could bare a formula.
const OPTIONS = { record_delimiter: 'windows', escape_formulas: true, quoted_match: /[;\t]/ };

// A space keeps a southern latitude from being read as a formula, where a name gets an apostrophe.
const csvValue = (value, { type }) =>
  type === 'position' && value?.startsWith('-') ? ` ${value}` : value;

/** Only the data: totals and bars would count twice, or say nothing, in a file with no styles. */
async function* linesOf(parts) {
  let hasHeader = false;
  for await (const { table, rows } of parts) {
    if (table.isSummary) continue;
    const columns = table.columns.filter(({ type }) => type !== 'bar' && type !== 'decimal');
    if (!hasHeader) yield BOM + stringify([columns.map(({ title }) => title)], OPTIONS);
    hasHeader = true;
    const records = rows
      .filter(({ kind }) => !kind)
      .map(({ cells }) => columns.map((column, at) => csvValue(cells[at], column)));
    yield stringify(records, OPTIONS);
  }
}

export const write = (parts, output) => pipeline(linesOf(parts), output);
