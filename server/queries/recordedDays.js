import { addDays, NO_FIGURES, periodOf } from '#rules';

// A `record` is `[exportedAt, figures]`: what payroll was given for one member and date.

export const monthOf = (date) => date.slice(0, 7);

const rangesOf = (db, orgId) => db.selectFrom('recordedRanges').where('orgId', '=', orgId);

/** The recording exports that hold any date from `from` to `to`, oldest first. */
export const listRecordedRanges = (db, orgId, { from, to }) =>
  rangesOf(db, orgId)
    .select(['id', 'periodStart', 'periodEnd', 'exportedAt', 'isWholeTeam'])
    .where('periodEnd', '>=', from)
    .where('periodStart', '<=', to)
    .orderBy('exportedAt')
    .execute();

/** A subquery for `members.recordedThrough` of someone who joins now. */
export const teamRecordedThrough = (db, orgId) =>
  rangesOf(db, orgId)
    .select((eb) => eb.fn.max('periodEnd').as('date'))
    .where('isWholeTeam', '=', 1);

export async function firstRecordedDate(db, orgId) {
  const query = rangesOf(db, orgId).select((eb) => eb.fn.min('periodStart').as('date'));
  return (await query.executeTakeFirstOrThrow()).date;
}

/** The end of the last closing period whose last date is recorded, or null. */
export async function lastRecordedPeriodEnd(db, org) {
  const ranges = await rangesOf(db, org.id)
    .select(['periodStart', 'periodEnd'])
    .distinct()
    .execute();
  const ends = ranges.flatMap(({ periodStart, periodEnd }) => {
    const end = addDays(periodOf(addDays(periodEnd, 1), org).from, -1);
    return end >= periodStart ? [end] : [];
  });
  return ends.sort().at(-1) ?? null;
}

/** A Map from each of `memberIds` to their stored records by date, for the months of a range. */
export async function readStoredRecords(db, memberIds, { from, to }) {
  const rows = await db
    .selectFrom('recordedMonths')
    .select(['memberId', 'records'])
    .where('memberId', 'in', memberIds)
    .where((eb) => eb.between('month', monthOf(from), monthOf(to)))
    .execute();
  const byMember = new Map(memberIds.map((id) => [id, {}]));
  for (const row of rows) Object.assign(byMember.get(row.memberId), JSON.parse(row.records));
  return byMember;
}

/** A whole team's file also says that those who joined later had no hours. */
export function impliedRecord(ranges, { joinedAt }, date) {
  const range = ranges.find(
    ({ isWholeTeam, exportedAt, periodStart, periodEnd }) =>
      isWholeTeam && exportedAt <= joinedAt && periodStart <= date && date <= periodEnd,
  );
  return range && [range.exportedAt, NO_FIGURES];
}
