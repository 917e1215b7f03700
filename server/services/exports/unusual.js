import { SHIFTS_COMPARED, unusualIn } from '#rules';

import { preparedQuery } from '../../db/prepared.js';
import { hoursOf } from '../../queries/calendars.js';

// A few more than are compared, since a day may have no shift that counts.
const DAYS_BEFORE = SHIFTS_COMPARED + 5;

const selectDaysBefore = preparedQuery((db, { memberId, from }) =>
  db
    .selectFrom('days')
    .select('record')
    .where('memberId', '=', memberId)
    .where('date', '<', from)
    .where('state', '=', 'finished')
    .orderBy('date', 'desc')
    .limit(DAYS_BEFORE),
);

/** What is unusual about a member's whole `days`, which are those dated `from` on. */
export async function findUnusual(db, { org, from }, { member, days }) {
  if (days.length === 0) return [];
  const rows = await selectDaysBefore(db, { memberId: member.id, from });
  const daysBefore = rows.reverse().map(({ record }) => JSON.parse(record));
  const found = unusualIn(days, daysBefore, hoursOf(org, member));
  return found.map((row) => ({ memberId: member.id, ...row }));
}
