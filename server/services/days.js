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
    .select(['date', 'record'])
    .where('memberId', '=', memberId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date'),
);

/** A day with an open shift is not stored, so it is replayed from its punches. */
export const runningDay = (date, punches, calendar, now) =>
  daysOf(replayLog(punches, calendar), calendar, now).find((day) => day.date === date) ??
  emptyDay(date);

// Days travel as JSON text: parsing a month only to write it out again took a third of the call.

async function recordAt(db, member, { date, record }, now) {
  if (record) return record;
  const calendar = calendarOf(await readOrg(db, member.orgId));
  const punches = await readPunches(db, member.id, { from: date, to: date });
  return JSON.stringify(runningDay(date, punches, calendar, now));
}

function withExtras(record, memberId, { note, photos } = noExtras()) {
  return `${record.slice(0, -1)},${JSON.stringify({ memberId, note, photos }).slice(1)}`;
}

async function readDayTexts(db, member, range, now) {
  const extras = await readDayExtras(db, member.id, range);
  const texts = [];
  for (const row of await selectDays(db, { memberId: member.id, ...range })) {
    texts.push(withExtras(await recordAt(db, member, row, now), member.id, extras.get(row.date)));
  }
  return { texts, extras };
}

/** A day for each of `dates`, punches or none. `member` is `{id, orgId}`. */
export async function readDaysOn(db, member, dates, now) {
  const days = [];
  for (const date of dates) {
    const { texts, extras } = await readDayTexts(db, member, { from: date, to: date }, now);
    const text =
      texts[0] ?? withExtras(JSON.stringify(emptyDay(date)), member.id, extras.get(date));
    days.push(JSON.parse(text));
  }
  return days;
}

/** `{days}` as JSON text: those that have any punch, in date order. */
export async function listDaysAsJson({ db, clock }, caller, query) {
  const range = readRange(query);
  const member = { ...caller.member, id: await visibleMemberId(db, caller, query.memberId) };
  const { texts } = await readDayTexts(db, member, range, clock());
  return `{"days":[${texts.join(',')}]}`;
}

const isFirstArrival = (trx, memberId, id) =>
  trx
    .insertInto('noteChanges')
    .values({ memberId, id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

export async function writeNote({ db, clock }, caller, typedDate, body) {
  const [date, note] = [fields.date(typedDate), fields.note(body.note)];
  const member = await ownMembership(db, caller, body.memberId);
  return db.transaction().execute(async (trx) => {
    await raiseMemberVersion(trx, member.id, clock());
    if (!body.changeId || (await isFirstArrival(trx, member.id, body.changeId))) {
      await trx
        .insertInto('notes')
        .values({ memberId: member.id, date, note })
        .onConflict((conflict) => conflict.columns(['memberId', 'date']).doUpdateSet({ note }))
        .execute();
    }
    return (await readDaysOn(trx, member, [date], clock()))[0];
  });
}
