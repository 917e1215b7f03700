import { causeAppliesFrom, dayOf, flagCausesOf, withStakes } from '#rules';

import { preparedForList, preparedQuery } from '../db/prepared.js';
import { noteDayChanges } from './dayChanges.js';

// A row of `days` is `finished` or `open`. A finished day is stored whole, as `record`. Its `sites`
// and `causes` stand apart, so that totals and the review list need not parse the rest. An open day
// has a shift with no clock-out and changes with the clock, so it stores only `causes`, and is
// replayed when read. Most punches therefore leave their day's row as it is.
// All of it is derived from the punches, except `marks`.

const VALUES = ['state', 'reviewFrom', 'causes', 'marks', 'sites', 'record'];
const COLUMNS = ['memberId', 'date', 'orgId', ...VALUES];
const NO_MARKS = '[]';

const selectRows = preparedQuery((db, { memberId, from, to }) =>
  db
    .selectFrom('days')
    .select(COLUMNS)
    .where('memberId', '=', memberId)
    .where('date', '>=', from)
    .where('date', '<=', to),
);

const upsertRows = preparedForList((db, rows) =>
  db
    .insertInto('days')
    .values(rows.map((row) => Object.fromEntries(COLUMNS.map((name) => [name, row[name]]))))
    .onConflict((conflict) =>
      conflict
        .columns(['memberId', 'date'])
        .doUpdateSet((eb) =>
          Object.fromEntries(VALUES.map((name) => [name, eb.ref(`excluded.${name}`)])),
        ),
    ),
);

const deleteRow = preparedQuery((db, { memberId, date }) =>
  db.deleteFrom('days').where('memberId', '=', memberId).where('date', '=', date),
);

/** A map from date to row. */
export async function readDayRows({ trx, memberId }, { from, to }) {
  const rows = await selectRows(trx, { memberId, from, to });
  return new Map(rows.map((row) => [row.date, row]));
}

function totalsFor(part, hours) {
  if (part.shifts.some(({ state }) => state !== 'done')) {
    return { state: 'open', sites: '', record: '' };
  }
  const day = dayOf(part, hours, Infinity);
  return { state: 'finished', sites: JSON.stringify(day.sites), record: JSON.stringify(day) };
}

/** The row for a date's `part` of a replay (see `splitByDate`), or null if it needs none. */
export function toDayRow({ memberId, org, hours }, part, marks = NO_MARKS) {
  if (part.punches.length === 0 && marks === NO_MARKS) return null;
  const causes = withStakes(flagCausesOf(part, hours, Infinity), part, hours);
  for (const cause of causes) cause.from = causeAppliesFrom(cause, part);
  const earliest = marks === NO_MARKS ? Math.min(...causes.map(({ from }) => from)) : 0;
  return {
    memberId,
    date: part.date,
    orgId: org.id,
    reviewFrom: earliest === Infinity ? null : earliest,
    causes: JSON.stringify(causes),
    marks,
    ...totalsFor(part, hours),
  };
}

const countOfFlagged = (row) => Number(Boolean(row) && row.reviewFrom !== null);

/** Stores `wanted`, a map from date to row or null, and brings `rows`, what was stored, into line. */
export async function storeDayRows(writer, rows, wanted) {
  const { trx, memberRow } = writer;
  await noteDayChanges(writer, rows, wanted);
  const changed = [];
  for (const [date, row] of wanted) {
    const stored = rows.get(date);
    memberRow.flaggedDays += countOfFlagged(row) - countOfFlagged(stored);
    if (row) {
      if (VALUES.some((name) => row[name] !== stored?.[name])) changed.push(row);
      rows.set(date, row);
    } else if (rows.delete(date)) {
      await deleteRow(trx, stored);
    }
  }
  await upsertRows(trx, changed);
}
