import { addDays, MAX_RANGE_DAYS, periodOf } from '#rules';

import { listRecordedRanges } from '../../queries/recordedDays.js';

/** The runs of dates up to `to` that no range holds, from the first range on. */
function gapsIn(ranges, to) {
  const gaps = [];
  let next = null;
  const inOrder = ranges.toSorted((a, b) => a.periodStart.localeCompare(b.periodStart));
  for (const { periodStart, periodEnd } of inOrder) {
    if (next && next < periodStart) gaps.push({ from: next, to: addDays(periodStart, -1) });
    if (!next || next <= periodEnd) next = addDays(periodEnd, 1);
  }
  return next && next <= to ? [...gaps, { from: next, to }] : gaps;
}

const findWorkedDay = (db, orgId, { from, to }) =>
  db
    .selectFrom('days')
    .select('date')
    .where('memberId', 'in', db.selectFrom('members').select('id').where('orgId', '=', orgId))
    .where((eb) => eb.between('date', from, to))
    .where('sites', '!=', '[]')
    .limit(1)
    .executeTakeFirst();

/**
 * `[{from, to}]` of the year before the range's closing period: worked dates that the whole team's
 * exports have passed over, as a new closing day can make them do.
 */
export async function listUnexported(db, { org, from }) {
  const to = addDays(periodOf(from, org).from, -1);
  const ranges = await listRecordedRanges(db, org.id, { from: addDays(to, -MAX_RANGE_DAYS), to });
  const ofWholeTeam = ranges.filter(({ isWholeTeam }) => isWholeTeam);
  const worked = [];
  for (const gap of gapsIn(ofWholeTeam, to)) {
    if (await findWorkedDay(db, org.id, gap)) worked.push(gap);
  }
  return worked;
}
