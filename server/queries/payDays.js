import { sql } from 'kysely';

import { addDays, emptyDay, isOnTheClock, sumOfPay } from '#rules';

import { giveWay } from '../db/giveWay.js';
import { preparedQuery } from '../db/prepared.js';
import { daysInRows } from './teamDays.js';

// One member's days as a pay run sees them: `{date, isRunning, workedMin, overtimeMin, earlyMin}`.
// `terms` are `{org, member, now}`.

const DAYS_PER_READ = 200;

const rowsOf = (db, memberId) =>
  db
    .selectFrom('days')
    .select(['memberId', 'date', 'state', 'record'])
    .where('memberId', '=', memberId);

const toPayDay = (day) => ({ date: day.date, isRunning: isOnTheClock(day), ...sumOfPay([day]) });

const payDaysIn = async (db, { org, member, now }, rows) =>
  (await daysInRows(db, { org, members: [member], now }, rows)).map(toPayDay);

const selectRange = preparedQuery((db, { memberId, from, to }) =>
  rowsOf(db, memberId)
    .where((eb) => eb.between('date', from, to))
    .orderBy('date')
    .limit(DAYS_PER_READ),
);

/** Those from `from` to `to` that have punches. */
export async function readPayDays(db, terms, { from, to }) {
  const days = [];
  while (from <= to) {
    const rows = await selectRange(db, { memberId: terms.member.id, from, to });
    days.push(...(await payDaysIn(db, terms, rows)));
    if (rows.length < DAYS_PER_READ) break;
    from = addDays(rows.at(-1).date, 1);
    await giveWay();
  }
  return days;
}

/** One for each of `dates`, punches or none. */
export async function readPayDaysOn(db, terms, dates) {
  const days = [];
  for (let start = 0; start < dates.length; start += DAYS_PER_READ) {
    if (start > 0) await giveWay();
    const some = dates.slice(start, start + DAYS_PER_READ);
    const rows = await rowsOf(db, terms.member.id).where('date', 'in', some).execute();
    const found = new Map((await payDaysIn(db, terms, rows)).map((day) => [day.date, day]));
    days.push(...some.map((date) => found.get(date) ?? toPayDay(emptyDay(date))));
  }
  return days;
}

// The state is a literal, so that the index of open days applies.
const selectOpenDates = preparedQuery((db, { memberId, date }) =>
  db
    .selectFrom('days')
    .select('date')
    .where('memberId', '=', memberId)
    .where('state', '=', sql.lit('open'))
    .where('date', '<', date),
);

/** Those before `date` that have a shift with no clock-out. */
export async function readOpenPayDays(db, terms, date) {
  const rows = await selectOpenDates(db, { memberId: terms.member.id, date });
  const dates = rows.map((row) => row.date);
  return readPayDaysOn(db, terms, dates);
}
