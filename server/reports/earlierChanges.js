import { addDays, describeChange, describeExportCause } from '#rules';

import { calendarOf } from '../queries/calendars.js';
import { readChanges } from '../queries/changesAfterExport.js';
import { column, decimalColumn, totalRowOf } from './columns.js';

const PAID = ['worked', 'early', 'overtime'];
const WORDS = [
  column('member', 'text'),
  column('date', 'date'),
  column('exported', 'dateTime'),
  column('change', 'text', { width: 36 }),
  column('cause', 'text', { width: 36 }),
];

// Minutes are plain numbers here, since Excel cannot show a negative duration.
const TABLE = {
  name: 'Changes to earlier periods',
  isSummary: true,
  columns: [
    ...WORDS,
    ...PAID.map((name) => column(`${name} (minutes)`, 'number', { width: 19 })),
    ...PAID.map(decimalColumn),
  ],
};

/** The chosen members' unsettled changes to days before the report's, if there are any. */
export async function* earlierChangeParts(db, scope) {
  const calendar = calendarOf(scope.org);
  const sums = [];
  const before = { ...scope, to: addDays(scope.from, -1) };
  for await (const { member, changes } of readChanges(db, before)) {
    const rows = changes.map(({ date, sinceExport, cause }) => {
      const minutes = PAID.map((name) => sinceExport[`${name}Min`]);
      const exported = calendar.dateTimeOf(Date.parse(sinceExport.exportedAt));
      const words = [describeChange(sinceExport), describeExportCause(cause.op)];
      return { cells: [member.name, date, exported, ...words, ...minutes, ...minutes] };
    });
    sums.push(totalRowOf(rows, WORDS.length));
    yield { table: TABLE, rows };
  }
  if (sums.length > 0) yield { table: TABLE, rows: [totalRowOf(sums, WORDS.length)] };
}
