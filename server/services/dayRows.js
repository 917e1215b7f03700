import { causeAppliesFrom, daysOf, FLAGS, settlesAt } from '#rules';

import { preparedForList } from '../db/prepared.js';

// A row of `days` holds a day as seen long afterwards, which is how it reads from `settlesAt` on.
// Its `sites` and `causes` stand apart, so that totals and the review list need not parse the rest.

const VALUES = ['settlesAt', 'reviewFrom', 'causes', 'sites', 'record'];
const COLUMNS = ['memberId', 'date', 'orgId', ...VALUES];

const upsertDays = preparedForList((db, rows) =>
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

function toDayRow(member, day, replay) {
  const causes = day.causes.map((cause) => ({ ...cause, from: causeAppliesFrom(cause, replay) }));
  return {
    memberId: member.id,
    date: day.date,
    orgId: member.orgId,
    settlesAt: settlesAt(replay, day.date),
    reviewFrom:
      causes.length > 0 ? causes.reduce((min, { from }) => Math.min(min, from), Infinity) : null,
    causes: JSON.stringify(causes),
    sites: JSON.stringify(day.sites),
    record: JSON.stringify(day),
  };
}

/** Brings these dates' rows into line with the replay. */
export async function storeDays(trx, { member, calendar }, replay, dates) {
  const isWanted = ({ date }) => dates.has(date);
  const part = { punches: replay.punches.filter(isWanted), shifts: replay.shifts.filter(isWanted) };
  const rows = daysOf(part, calendar, Infinity).map((day) => toDayRow(member, day, part));
  await upsertDays(trx, rows);

  const kept = new Set(rows.map(({ date }) => date));
  for (const date of dates) {
    if (kept.has(date)) continue;
    await trx
      .deleteFrom('days')
      .where((eb) => eb.and({ memberId: member.id, date }))
      .execute();
  }
}

/** A row's `{flags, causes}` as they stand at `now`. */
export function flagsAt(row, now) {
  const causes = JSON.parse(row.causes)
    .filter(({ from }) => from <= now)
    .map(({ flag, punchId }) => ({ flag, punchId }));
  return { flags: FLAGS.filter((flag) => causes.some((cause) => cause.flag === flag)), causes };
}
