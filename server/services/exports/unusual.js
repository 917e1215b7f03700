import { FEWEST_COMPARED, SHIFTS_COMPARED, unusualIn } from '#rules';

import { preparedQuery } from '../../db/prepared.js';
import { hoursOf } from '../../queries/calendars.js';

// A few more than are compared, since a day may have no shift that counts.
const DAYS_BEFORE = SHIFTS_COMPARED + 5;

const selectDaysBefore = preparedQuery((db, { memberId, from, count }) =>
  db
    .selectFrom('days')
    .select('record')
    .where('memberId', '=', memberId)
    .where('date', '<', from)
    .where('state', '=', 'finished')
    .orderBy('date', 'desc')
    .limit(count),
);

const hasNoShift = ({ segments }) => segments.length === 0;

async function readDaysBefore(db, terms) {
  const rows = await selectDaysBefore(db, terms);
  return rows.reverse().map(({ record }) => JSON.parse(record));
}

/** What is unusual about a member's whole `days`, which are those dated `from` on. */
export async function findUnusual(db, { org, from }, { member, days }) {
  if (days.length === 0) return [];
  const [memberId, hours] = [member.id, hoursOf(org, member)];
  const lastFew = await readDaysBefore(db, { memberId, from, count: FEWEST_COMPARED });
  let found = unusualIn(days, lastFew, hours);
  // More shifts can only raise what is usual, so they are read only if these few leave a doubt.
  if (found.some(({ kind }) => kind === 'long') || lastFew.some(hasNoShift)) {
    const all = await readDaysBefore(db, { memberId, from, count: DAYS_BEFORE });
    found = unusualIn(days, all, hours);
  }
  return found.map((row) => ({ memberId, ...row }));
}
