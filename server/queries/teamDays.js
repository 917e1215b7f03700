import { datesIn, daysBetween, emptyDay } from '#rules';

import { giveWay } from '../db/giveWay.js';
import { hoursOf } from './calendars.js';
import { flaggedDays, rangeOfRunningDay, runningDay } from './days.js';
import { toPunch } from './punches.js';

const DAYS_PER_CHUNK = 1000;
// A whole day takes several times as long to parse as its sites.
const WHOLE_DAYS_PER_CHUNK = 200;
const MAX_MEMBERS_PER_CHUNK = 500;

const distinct = (rows, name) => [...new Set(rows.map((row) => row[name]))];

/** Gives `punchesOf(row)`: what it takes to replay each of these rows of `days`. */
async function readPunchesFor(db, open, hours) {
  const neededFor = ({ memberId, date }) =>
    datesIn(rangeOfRunningDay(date, hours.get(memberId))).map((each) => ({ memberId, date: each }));
  const rows = open.flatMap(neededFor);
  const byDay = new Map();
  const keyOf = ({ memberId, date }) => memberId + date;
  for (const row of rows) byDay.set(keyOf(row), []);
  if (rows.length > 0) {
    const punches = await db
      .selectFrom('punches')
      .selectAll()
      .where('memberId', 'in', distinct(rows, 'memberId'))
      .where('date', 'in', distinct(rows, 'date'))
      .execute();
    for (const punch of punches) byDay.get(keyOf(punch))?.push(toPunch(punch));
  }
  return (row) => neededFor(row).flatMap((day) => byDay.get(keyOf(day)));
}

/** The days that `rows` of these `members` stand for. A finished row has its `record` or its `sites`. */
export async function daysInRows(db, { org, members, now }, rows) {
  const isOpen = ({ state }) => state === 'open';
  const hours = new Map(members.map((member) => [member.id, hoursOf(org, member)]));
  const punchesOf = await readPunchesFor(db, rows.filter(isOpen), hours);
  return rows.map((row) => {
    if (isOpen(row)) return runningDay(row.date, punchesOf(row), hours.get(row.memberId), now);
    return row.record ? JSON.parse(row.record) : { date: row.date, sites: JSON.parse(row.sites) };
  });
}

const rowsOfChunk = (db, table, { members, from, to }) =>
  db
    .selectFrom(table)
    .select(['memberId', 'date'])
    .where('memberId', 'in', distinct(members, 'id'))
    .where((eb) => eb.between('date', from, to))
    .orderBy('memberId')
    .orderBy('date');

async function addNotes(db, terms, byMember) {
  const notes = await rowsOfChunk(db, 'notes', terms)
    .select('note')
    .where('note', '!=', '')
    .execute();
  for (const { memberId, date, note } of notes) {
    const days = byMember.get(memberId);
    const at = days.findLastIndex((day) => day.date <= date);
    if (days[at]?.date === date) days[at].note = note;
    else days.splice(at + 1, 0, { ...emptyDay(date), note });
  }
}

async function readChunk(db, terms) {
  const rows = await rowsOfChunk(db, 'days', terms)
    .select(['state', terms.sitesOnly ? 'sites' : 'record'])
    .execute();
  const days = await daysInRows(db, terms, rows);
  const byMember = new Map(terms.members.map(({ id }) => [id, []]));
  rows.forEach(({ memberId }, at) => byMember.get(memberId).push(days[at]));
  if (terms.withNotes) await addNotes(db, terms, byMember);
  return byMember;
}

/**
 * Yields `{member, days}` for each of `members`, who are of `org`, in their order. Days are in date
 * order, as they stand at `now`. `sitesOnly` leaves a finished day only its `date` and `sites`, and
 * `withNotes` adds each `note`. It reads a chunk at a time and lets other requests in between.
 */
export async function* readTeamDays(db, { members, ...terms }) {
  const dates = daysBetween(terms.from, terms.to) + 1;
  const daysPerChunk = terms.sitesOnly ? DAYS_PER_CHUNK : WHOLE_DAYS_PER_CHUNK;
  const size = Math.min(MAX_MEMBERS_PER_CHUNK, Math.ceil(daysPerChunk / dates));
  for (let start = 0; start < members.length; start += size) {
    if (start > 0) await giveWay();
    const chunk = members.slice(start, start + size);
    const byMember = await readChunk(db, { ...terms, members: chunk });
    for (const member of chunk) yield { member, days: byMember.get(member.id) };
  }
}

/** Yields the rows of `flaggedDays` from `from` to `to` in date order, likewise in chunks. */
export async function* readFlaggedRows(db, { orgId, now, from, to }) {
  for (let last = { date: from, memberId: '' }; last; await giveWay()) {
    const { date, memberId } = last;
    const rows = await flaggedDays(db, { orgId, now })
      .select(['memberId', 'date'])
      .where((eb) => eb.between('date', date, to))
      .where((eb) => eb('date', '>', date).or('memberId', '>', memberId))
      .orderBy('date')
      .orderBy('memberId')
      .limit(DAYS_PER_CHUNK)
      .execute();
    yield* rows;
    last = rows[DAYS_PER_CHUNK - 1];
  }
}
