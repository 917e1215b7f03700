import { setImmediate as nextTurn } from 'node:timers/promises';

import { daysBetween } from '#rules';

import { hoursOf } from './calendars.js';
import { runningDay } from './days.js';
import { toPunch } from './punches.js';

const DAYS_PER_CHUNK = 1000;
const MAX_MEMBERS_PER_CHUNK = 500;

const distinct = (rows, name) => [...new Set(rows.map((row) => row[name]))];

/** Gives `punchesOf(row)` for these rows of `days`. */
async function readPunchesOn(db, rows) {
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
  return (row) => byDay.get(keyOf(row));
}

async function readChunk(db, { org, members, from, to, now, sitesOnly }) {
  const memberIds = members.map(({ id }) => id);
  const rows = await db
    .selectFrom('days')
    .select(['memberId', 'date', sitesOnly ? 'sites' : 'record'])
    .where('memberId', 'in', memberIds)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('memberId')
    .orderBy('date')
    .execute();
  const isRunning = (row) => !(row.sites || row.record);
  const punchesOf = await readPunchesOn(db, rows.filter(isRunning));
  const hours = new Map(members.map((member) => [member.id, hoursOf(org, member)]));

  function dayOf(row) {
    if (isRunning(row)) return runningDay(row.date, punchesOf(row), hours.get(row.memberId), now);
    return sitesOnly ? { date: row.date, sites: JSON.parse(row.sites) } : JSON.parse(row.record);
  }
  const byMember = new Map(memberIds.map((id) => [id, []]));
  for (const row of rows) byMember.get(row.memberId).push(dayOf(row));
  return byMember;
}

/**
 * Yields `{member, days}` for each of `members`, who are of `org`, in their order. Days are in date
 * order, as they stand at `now`, without notes and photos; `sitesOnly` leaves `date` and `sites`.
 * It reads a thousand days at a time and lets other requests in between.
 */
export async function* readTeamDays(db, { members, ...terms }) {
  const dates = daysBetween(terms.from, terms.to) + 1;
  const size = Math.min(MAX_MEMBERS_PER_CHUNK, Math.ceil(DAYS_PER_CHUNK / dates));
  for (let start = 0; start < members.length; start += size) {
    if (start > 0) await nextTurn();
    const chunk = members.slice(start, start + size);
    const byMember = await readChunk(db, { ...terms, members: chunk });
    for (const member of chunk) yield { member, days: byMember.get(member.id) };
  }
}
