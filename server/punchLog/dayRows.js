import { causeAppliesFrom, daysOf, flagCausesOf, splitByDate } from '#rules';

import { preparedForList } from '../db/prepared.js';

// A row of `days` holds a finished day. Its `sites` and `causes` stand apart, so that totals and the
// review list need not parse the rest. A day with an open shift changes with the clock, so it has
// only `causes`, and is replayed when read. Most punches therefore leave their day's row as it is.

const VALUES = ['reviewFrom', 'causes', 'sites', 'record'];
const COLUMNS = ['memberId', 'date', 'orgId', ...VALUES];
const OPEN_DAY = { sites: '', record: '' };

const upsertDays = preparedForList((db, rows) =>
  db
    .insertInto('days')
    .values(rows.map((row) => Object.fromEntries(COLUMNS.map((name) => [name, row[name]]))))
    .onConflict((conflict) =>
      conflict
        .columns(['memberId', 'date'])
        .doUpdateSet((eb) =>
          Object.fromEntries(VALUES.map((name) => [name, eb.ref(`excluded.${name}`)])),
        )
        .where((eb) =>
          eb.or(
            ['causes', 'record'].map((name) =>
              eb(`days.${name}`, '!=', eb.ref(`excluded.${name}`)),
            ),
          ),
        ),
    ),
);

function totalsFor(part, hours) {
  if (part.shifts.some(({ state }) => state !== 'done')) return OPEN_DAY;
  const [day] = daysOf(part, hours, Infinity);
  return { sites: JSON.stringify(day.sites), record: JSON.stringify(day) };
}

function toDayRow({ member, hours }, part) {
  const causes = flagCausesOf(part.punches, part.shifts, Infinity).map((cause) => ({
    ...cause,
    from: causeAppliesFrom(cause, part),
  }));
  return {
    memberId: member.id,
    date: part.date,
    orgId: member.orgId,
    reviewFrom:
      causes.length > 0 ? causes.reduce((min, { from }) => Math.min(min, from), Infinity) : null,
    causes: JSON.stringify(causes),
    ...totalsFor(part, hours),
  };
}

/** Brings these dates' rows into line with the replay. */
export async function storeDays(trx, writer, replay, dates) {
  const parts = splitByDate(replay);
  const wanted = [...parts.values()].filter(({ date }) => dates.has(date));
  await upsertDays(
    trx,
    wanted.map((part) => toDayRow(writer, part)),
  );

  for (const date of dates) {
    if (parts.has(date)) continue;
    await trx
      .deleteFrom('days')
      .where((eb) => eb.and({ memberId: writer.member.id, date }))
      .execute();
  }
}
