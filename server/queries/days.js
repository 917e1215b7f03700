import { daysOf, emptyDay, FLAGS, replayLog } from '#rules';

import { preparedQuery } from '../db/prepared.js';
import { readHours } from './calendars.js';
import { noExtras, readDayExtras } from './notesAndPhotos.js';
import { readPunches } from './punches.js';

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
export const runningDay = (date, punches, hours, now) =>
  daysOf(replayLog(punches, hours), hours, now).find((day) => day.date === date) ?? emptyDay(date);

// Days travel as JSON text: parsing a month only to write it out again took a third of the call.

async function recordAt(db, membership, { date, record }, now) {
  if (record) return record;
  const hours = await readHours(db, membership);
  const punches = await readPunches(db, membership.id, { from: date, to: date });
  return JSON.stringify(runningDay(date, punches, hours, now));
}

function withExtras(record, memberId, { note, photos } = noExtras()) {
  return `${record.slice(0, -1)},${JSON.stringify({ memberId, note, photos }).slice(1)}`;
}

export async function readDayTexts(db, membership, range, now) {
  const extras = await readDayExtras(db, membership.id, range);
  const texts = [];
  for (const row of await selectDays(db, { memberId: membership.id, ...range })) {
    texts.push(
      withExtras(await recordAt(db, membership, row, now), membership.id, extras.get(row.date)),
    );
  }
  return { texts, extras };
}

/** A day for each of `dates`, punches or none. */
export async function readDaysOn(db, membership, dates, now) {
  const days = [];
  for (const date of dates) {
    const { texts, extras } = await readDayTexts(db, membership, { from: date, to: date }, now);
    const text =
      texts[0] ?? withExtras(JSON.stringify(emptyDay(date)), membership.id, extras.get(date));
    days.push(JSON.parse(text));
  }
  return days;
}

/** A row's `{flags, causes}` as they stand at `now`. */
export function flagsAt(row, now) {
  const causes = JSON.parse(row.causes)
    .filter(({ from }) => from <= now)
    .map(({ flag, punchId }) => ({ flag, punchId }));
  return { flags: FLAGS.filter((flag) => causes.some((cause) => cause.flag === flag)), causes };
}

export const flaggedDays = (db, { orgId, now }) =>
  db.selectFrom('days').where('days.orgId', '=', orgId).where('reviewFrom', '<=', now);

const selectCount = preparedQuery((db, terms) =>
  flaggedDays(db, terms).select((eb) => eb.fn.countAll().as('count')),
);

export const countForReview = async (db, terms) => (await selectCount(db, terms))[0].count;
