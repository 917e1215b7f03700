import { PAY_FIGURES, toInstant, totalsOfLines } from '#rules';

import { giveWay } from '../db/giveWay.js';
import { instantOrNull } from '../db/rows.js';
import { notFound } from '../input/refusals.js';

// A run has a row of `payShares` for each member whom it was for, with or without lines.

const SHARES_PER_SLICE = 100;

export const packLines = (lines) =>
  JSON.stringify(
    lines.map((line) => [line.date, ...PAY_FIGURES.map((name) => line[name]), +line.isAdjustment]),
  );

export const unpackLines = (text) =>
  JSON.parse(text).map(([date, workedMin, overtimeMin, earlyMin, isAdjustment]) => ({
    ...{ date, workedMin, overtimeMin, earlyMin },
    isAdjustment: isAdjustment === 1,
  }));

const collator = new Intl.Collator('en', { numeric: true });

/** A run's `members`: those of its shares, `{memberId, displayName, payrollId, lines}`, that pay anything. */
export const membersIn = (shares) =>
  shares
    .filter(({ lines }) => lines.length > 0)
    .map(({ memberId, displayName, payrollId, lines }) => ({
      ...{ memberId, displayName, payrollId },
      ...totalsOfLines(lines),
      lines,
    }))
    .sort(
      (a, b) =>
        collator.compare(a.displayName, b.displayName) || collator.compare(a.memberId, b.memberId),
    );

export const toPayRun = (row) => ({
  id: row.id,
  number: row.number,
  from: row.fromDate,
  through: row.through,
  wholeTeam: row.isWholeTeam === 1,
  createdAt: toInstant(row.createdAt),
  createdBy: row.createdBy,
  undoneAt: instantOrNull(row.undoneAt),
  undoneBy: row.undoneBy,
  totals: JSON.parse(row.totals),
  running: JSON.parse(row.running),
});

const runsOf = (db, orgId) => db.selectFrom('payRuns').where('orgId', '=', orgId);
const standingRunsOf = (db, orgId) => runsOf(db, orgId).where('undoneAt', 'is', null);
const newestFirst = (runs) => runs.selectAll().orderBy('number', 'desc');

export const listPayRuns = async (db, orgId) =>
  (await newestFirst(runsOf(db, orgId)).execute()).map(toPayRun);

/** The rows of a team's `newest` run and of its latest that is `standing`, where it has them. */
export const findLatestRuns = async (db, orgId) => ({
  newest: await newestFirst(runsOf(db, orgId)).limit(1).executeTakeFirst(),
  standing: await newestFirst(standingRunsOf(db, orgId)).limit(1).executeTakeFirst(),
});

export const findRunRow = (db, orgId, id) =>
  runsOf(db, orgId).selectAll().where('id', '=', id).executeTakeFirst();

export async function readRunRow(db, orgId, id) {
  const row = await findRunRow(db, orgId, id);
  if (!row) throw notFound('payRun');
  return row;
}

/** The run of a row, with its `members`. */
export async function withMembers(db, row) {
  const stored = await db
    .selectFrom('payShares')
    .select(['memberId', 'displayName', 'payrollId', 'lines'])
    .where('payRunId', '=', row.id)
    .execute();
  const shares = [];
  for (const share of stored) {
    const count = shares.push({ ...share, lines: unpackLines(share.lines) });
    if (count % SHARES_PER_SLICE === 0) await giveWay();
  }
  const members = membersIn(shares);
  await giveWay();
  return { ...toPayRun(row), members };
}

const lastOf = async (query, column) =>
  (await query.select((eb) => eb.fn.max(column).as('date')).executeTakeFirstOrThrow()).date;

// Release 0.2.0 took an attendance file for a payment, and kept these.
const recordedExportsOf = (db, orgId) => db.selectFrom('recordedRanges').where('orgId', '=', orgId);

/** The last date in a whole team's attendance file from release 0.2.0, or null. */
const exportedThrough = (db, orgId) =>
  lastOf(recordedExportsOf(db, orgId).where('isWholeTeam', '=', 1), 'periodEnd');

/** The last date for which the whole team has been paid, or null. */
export const teamPaidThrough = async (db, orgId) =>
  (await lastOf(standingRunsOf(db, orgId).where('isWholeTeam', '=', 1), 'through')) ??
  exportedThrough(db, orgId);

/** The last date for which anyone in a team has been paid, or null. */
export async function coveredThrough(db, orgId) {
  const byRuns = await lastOf(standingRunsOf(db, orgId), 'through');
  const byExports = await lastOf(recordedExportsOf(db, orgId), 'periodEnd');
  return [byRuns, byExports].filter(Boolean).sort().at(-1) ?? null;
}
