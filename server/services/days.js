import { daysOf, emptyDay, fields, replayLog } from '#rules';

import { preparedQuery } from '../db/prepared.js';
import { calendarOf } from './calendars.js';
import { noExtras, readDayExtras } from './dayExtras.js';
import { readOrg } from './orgs.js';
import { raiseMemberVersion } from './punchLog.js';
import { readPunches } from './punchRows.js';
import { readRange } from './ranges.js';
import { ownMembership, visibleMemberId } from './subjects.js';

const selectDays = preparedQuery((db, { memberId, from, to }) =>
  db
    .selectFrom('days')
    .select(['date', 'settlesAt', 'record'])
    .where('memberId', '=', memberId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date'),
);

/** A day whose shift is still running grows with the clock, so it is replayed from its punches. */
export const runningDay = (date, punches, calendar, now) =>
  daysOf(replayLog(punches, calendar), calendar, now).find((day) => day.date === date) ??
  emptyDay(date);

async function dayAt(db, member, { date, settlesAt, record }, now) {
  if (!(settlesAt > now)) return JSON.parse(record);
  const calendar = calendarOf(await readOrg(db, member.orgId));
  return runningDay(
    date,
    await readPunches(db, member.id, { from: date, to: date }),
    calendar,
    now,
  );
}

const withExtras = (day, memberId, extras) =>
  Object.assign(day, { memberId }, extras.get(day.date) ?? noExtras());

async function readDays(db, member, range, now) {
  const extras = await readDayExtras(db, member.id, range);
  const days = [];
  for (const row of await selectDays(db, { memberId: member.id, ...range })) {
    days.push(withExtras(await dayAt(db, member, row, now), member.id, extras));
  }
  return { days, extras };
}

/** A day for each of `dates`, punches or none. `member` is `{id, orgId}`. */
export async function readDaysOn(db, member, dates, now) {
  const found = [];
  for (const date of dates) {
    const { days, extras } = await readDays(db, member, { from: date, to: date }, now);
    found.push(days[0] ?? withExtras(emptyDay(date), member.id, extras));
  }
  return found;
}

/** The days that have any punch, in date order. */
export async function listDays({ db, clock }, caller, query) {
  const range = readRange(query);
  const member = { ...caller.member, id: await visibleMemberId(db, caller, query.memberId) };
  return (await readDays(db, member, range, clock())).days;
}

export async function writeNote({ db, clock }, caller, typedDate, body) {
  const [date, note] = [fields.date(typedDate), fields.note(body.note)];
  const member = await ownMembership(db, caller, body.memberId);
  return db.transaction().execute(async (trx) => {
    await raiseMemberVersion(trx, member.id, clock());
    await trx
      .insertInto('notes')
      .values({ memberId: member.id, date, note })
      .onConflict((conflict) => conflict.columns(['memberId', 'date']).doUpdateSet({ note }))
      .execute();
    return (await readDaysOn(trx, member, [date], clock()))[0];
  });
}
