import { CHANGED_AFTER_EXPORT, LAST_DATE, sinceExportOf } from '#rules';

import { giveWay } from '../db/giveWay.js';
import { firstRecordedDate } from './recordedDays.js';
import { daysInRows, readFlaggedRows } from './teamDays.js';

const DATES_PER_READ = 500;

const markIn = ({ marks }) => JSON.parse(marks).find(({ flag }) => flag === CHANGED_AFTER_EXPORT);

/** The `changed_after_export` marks of some members' days, due or not: `[{memberId, date, mark}]`. */
export async function listExportMarks(db, memberIds, { from, to }) {
  const rows = await db
    .selectFrom('days')
    .select(['memberId', 'date', 'marks'])
    .where('memberId', 'in', memberIds)
    .where((eb) => eb.between('date', from, to))
    .where('reviewFrom', 'is not', null)
    .execute();
  return rows.map((row) => ({ ...row, mark: markIn(row) })).filter(({ mark }) => mark);
}

async function readChangesOn(db, { org, member, now }, dates) {
  const rows = await db
    .selectFrom('days')
    .select(['memberId', 'date', 'state', 'marks', 'record'])
    .where('memberId', '=', member.id)
    .where('date', 'in', dates)
    .orderBy('date')
    .execute();
  const days = await daysInRows(db, { org, members: [member], now }, rows);
  return rows.flatMap((row, at) => {
    const mark = markIn(row);
    const sinceExport = sinceExportOf(days[at], mark, now);
    return sinceExport ? [{ date: row.date, sinceExport, cause: mark.cause }] : [];
  });
}

/**
 * Yields `{member, changes: [{date, sinceExport, cause}]}` for the unsettled changes of `members`, in
 * their order, on dates up to `to`. A member with many comes more than once.
 */
export async function* readChanges(db, { org, members, now, to = LAST_DATE }) {
  const from = await firstRecordedDate(db, org.id);
  if (!from) return;
  const datesByMember = new Map(members.map(({ id }) => [id, []]));
  for await (const row of readFlaggedRows(db, { orgId: org.id, now, from, to })) {
    if (markIn(row)) datesByMember.get(row.memberId)?.push(row.date);
  }
  for (const member of members) {
    for (const dates = datesByMember.get(member.id); dates.length > 0; await giveWay()) {
      const changes = await readChangesOn(
        db,
        { org, member, now },
        dates.splice(0, DATES_PER_READ),
      );
      if (changes.length > 0) yield { member, changes };
    }
  }
}
