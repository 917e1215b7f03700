import {
  DAY,
  dayOf,
  emptyDay,
  flagsWith,
  partOn,
  replayLog,
  splitByDate,
  stakesOf,
  utcDateOf,
  withMarks,
} from '#rules';

import { preparedQuery } from '../db/prepared.js';
import { readHours } from './calendars.js';
import { noExtras, readDayExtras } from './notesAndPhotos.js';
import { readPunches } from './punches.js';

const NO_MARKS = '[]';

const daysFrom = (db, { memberId, from }) =>
  db.selectFrom('days').where('memberId', '=', memberId).where('date', '>=', from).orderBy('date');

const selectDays = preparedQuery((db, range) =>
  daysFrom(db, range).select(['date', 'state', 'marks', 'record']).where('date', '<=', range.to),
);

/** The dates whose punches `runningDay` needs. */
export const rangeOfRunningDay = (date, hours) => ({
  from: hours.weeklyRuleOn(date)?.from ?? date,
  to: date,
});

/** An open day's figures are not stored, so it is replayed from its punches. */
export const runningDay = (date, punches, hours, now) =>
  dayOf(partOn(splitByDate(replayLog(punches, hours)), date), hours, now);

// Days travel as JSON text: parsing a month only to write it out again took a third of the call.

const emptyRow = (date) => ({
  date,
  state: 'finished',
  marks: NO_MARKS,
  record: JSON.stringify(emptyDay(date)),
});

async function recordAt(db, membership, { date, state, record }, now) {
  if (state === 'finished') return record;
  const hours = await readHours(db, membership);
  const punches = await readPunches(db, membership.id, rangeOfRunningDay(date, hours));
  return JSON.stringify(runningDay(date, punches, hours, now));
}

function toDayText(record, marks, rest) {
  if (marks !== NO_MARKS) {
    return JSON.stringify({ ...withMarks(JSON.parse(record), JSON.parse(marks)), ...rest });
  }
  return `${record.slice(0, -1)},${JSON.stringify(rest).slice(1)}`;
}

/** The days that have a punch, a mark, a note or a photo, and those of `alsoOn`, in date order. */
export async function readDayTexts(db, membership, range, now, alsoOn = []) {
  const memberId = membership.id;
  const extras = await readDayExtras(db, memberId, range);
  const rows = new Map(
    (await selectDays(db, { memberId, ...range })).map((row) => [row.date, row]),
  );
  const withExtras = [...extras].filter(([, { note, photos }]) => note || photos.length > 0);
  const dates = new Set([...rows.keys(), ...withExtras.map(([date]) => date), ...alsoOn]);
  const texts = [];
  for (const date of [...dates].sort()) {
    const row = rows.get(date) ?? emptyRow(date);
    const { note, photos } = extras.get(date) ?? noExtras();
    const record = await recordAt(db, membership, row, now);
    texts.push(toDayText(record, row.marks, { memberId, note, photos }));
  }
  return texts;
}

/** A day for each of `dates`, punches or none. */
export async function readDaysOn(db, membership, dates, now) {
  const days = [];
  for (const date of dates) {
    const [text] = await readDayTexts(db, membership, { from: date, to: date }, now, [date]);
    days.push(JSON.parse(text));
  }
  return days;
}

const selectMarked = preparedQuery((db, range) =>
  daysFrom(db, range).select(['date', 'marks']).where('marks', '!=', NO_MARKS),
);

/** A member's marks from a date on: `[{date, flag, ...facts}]`. */
export async function listMarks(db, { memberId, fromDate }) {
  const rows = await selectMarked(db, { memberId, from: fromDate });
  return rows.flatMap(({ date, marks }) => JSON.parse(marks).map((mark) => ({ ...mark, date })));
}

/** The `{flags, causes, stakes}` of a row of `flaggedDays`, as they stand at `now`. */
export function flagsAt(row, now) {
  const stored = JSON.parse(row.causes).filter(({ from }) => from <= now);
  const { flags, causes } = flagsWith(stored, JSON.parse(row.marks));
  const stakes = stakesOf(causes);
  return { flags, causes: causes.map(({ flag, punchId }) => ({ flag, punchId })), stakes };
}

/** A query for a team's flagged days that selects what `flagsAt` reads. */
export const flaggedDays = (db, { orgId, now }) =>
  db
    .selectFrom('days')
    .select(['days.causes', 'days.marks'])
    .where('days.orgId', '=', orgId)
    .where('reviewFrom', '<=', now);

// Members count their rows that are flagged, or will be once a running shift is overdue.
const selectCount = preparedQuery((db, { orgId, now, recentFrom }) =>
  db.selectNoFrom([
    db
      .selectFrom('members')
      .select((eb) => eb.fn.sum('flaggedDays').as('sum'))
      .where('orgId', '=', orgId)
      .as('ever'),
    db
      .selectFrom('days')
      .select((eb) => eb.fn.countAll().as('count'))
      .where('orgId', '=', orgId)
      .where('date', '>=', recentFrom)
      .where('reviewFrom', '>', now)
      .as('notYet'),
  ]),
);

// A shift is overdue within 34 hours, and a team's date is within a day of UTC's.
const LONGEST_WAIT = 3 * DAY;

/** How many of a team's days are flagged. Its cost does not grow with their number. */
export async function countForReview(db, { orgId, now }) {
  const recentFrom = utcDateOf(now - LONGEST_WAIT);
  const [{ ever, notYet }] = await selectCount(db, { orgId, now, recentFrom });
  return ever - notYet;
}
