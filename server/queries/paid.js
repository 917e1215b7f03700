import { sumOfPay } from '#rules';

import { preparedQuery } from '../db/prepared.js';
import { unpackLines } from './payRuns.js';

// What has been paid for a member's date is the sum of its lines in the runs that stand. A date before
// the team's first `from` also has an opening figure, which counts as paid by other means. Copying all
// of those would make a first run cost as much as the history, so a member's `opening` is only their
// `version` at that run, and the figures of their `openDays`. Any other day stood as it does now, or
// as its first change since then found it.

/** Where a member's next run takes up, when they have had none. See owed.js. */
const NO_BOOKMARK = { through: null, version: -1, left: {} };

const standingShares = (db, { memberId }) =>
  db
    .selectFrom('payShares')
    .innerJoin('payRuns', 'payRuns.id', 'payShares.payRunId')
    .where('memberId', '=', memberId)
    .where('undoneAt', 'is', null);

const selectBookmark = preparedQuery((db, terms) =>
  standingShares(db, terms)
    .select(['bookmark', 'fromDate'])
    .orderBy('payShares.number', 'desc')
    .limit(1),
);

/** The `bookmark` of a member's latest run that stands, and that run's `from`. */
export async function readBookmark(db, memberId) {
  const [row] = await selectBookmark(db, { memberId });
  return { bookmark: row ? JSON.parse(row.bookmark) : NO_BOOKMARK, from: row?.fromDate };
}

const selectChanges = preparedQuery((db, { memberId, version }) =>
  db
    .selectFrom('dayChanges')
    .select(['date', 'before'])
    .where('memberId', '=', memberId)
    .where('version', '>', version)
    .orderBy('version'),
);

/** `[{date, before}]`, oldest first: see punchLog/dayChanges.js. */
export const listDayChanges = (db, memberId, version) => selectChanges(db, { memberId, version });

const selectLines = preparedQuery((db, terms) =>
  standingShares(db, terms)
    .select('lines')
    .where('lastDate', '>=', terms.from)
    .where('firstDate', '<=', terms.to),
);

const selectOpening = preparedQuery((db, { memberId }) =>
  db.selectFrom('payOpenings').selectAll().where('memberId', '=', memberId),
);

/** Undefined for someone who joined after the first run, and so had no days then. */
export async function readOpening(db, memberId) {
  const [row] = await selectOpening(db, { memberId });
  return row && { version: row.version, openDays: JSON.parse(row.openDays) };
}

const selectRecords = preparedQuery((db, { memberId, from, to }) =>
  db
    .selectFrom('recordedMonths')
    .select('records')
    .where('memberId', '=', memberId)
    .where((eb) => eb.between('month', from, to)),
);

/** What release 0.2.0 recorded of its files: `[exportedAt, "worked,early,overtime site…"]` by date. */
async function readRecordedFigures(db, memberId, { from, to }) {
  const months = await selectRecords(db, { memberId, from: from.slice(0, 7), to: to.slice(0, 7) });
  const records = months.flatMap(({ records }) => Object.entries(JSON.parse(records)));
  return records.map(([date, [, figures]]) => {
    const [workedMin, earlyMin, overtimeMin] = figures.split(/[, ]/, 3).map(Number);
    return [date, { workedMin, earlyMin, overtimeMin }];
  });
}

async function readOpeningFigures(db, { memberId, opening }, range) {
  const changes = await listDayChanges(db, memberId, opening.version);
  const found = changes.filter(({ before }) => before).reverse();
  // Of several for one date, the last counts.
  return new Map([
    ...found.map(({ date, before }) => [date, JSON.parse(before)]),
    ...Object.entries(opening.openDays),
    ...(await readRecordedFigures(db, memberId, range)),
  ]);
}

/** Gives `paidFor(day)` for a member's days in `range`. `from` is that of the team's first run. */
export async function readPaid(db, { memberId, from, opening }, range) {
  const shares = await selectLines(db, { memberId, ...range });
  const linesByDate = new Map();
  for (const line of shares.flatMap(({ lines }) => unpackLines(lines))) {
    linesByDate.set(line.date, [...(linesByDate.get(line.date) ?? []), line]);
  }
  const hasOpening = opening && range.from < from;
  const opened = hasOpening && (await readOpeningFigures(db, { memberId, opening }, range));
  return (day) => {
    const lines = linesByDate.get(day.date) ?? [];
    return sumOfPay(opened && day.date < from ? [opened.get(day.date) ?? day, ...lines] : lines);
  };
}
