import {
  CHANGED_AFTER_EXPORT,
  datesIn,
  dayOf,
  figuresOf,
  MINUTE,
  minutesInFigures,
  NO_FIGURES,
  OPEN_AT_EXPORT,
  partOn,
  replayLog,
  splitByDate,
  totalsInFigures,
} from '#rules';

import { preparedForList } from '../db/prepared.js';
import { listExportMarks } from '../queries/changesAfterExport.js';
import { readPunches } from '../queries/punches.js';
import {
  impliedRecord,
  listRecordedRanges,
  monthOf,
  readStoredRecords,
} from '../queries/recordedDays.js';
import { markDay } from './marks.js';

const upsertMonths = preparedForList((db, rows) =>
  db
    .insertInto('recordedMonths')
    .values(rows.map(({ memberId, month, records }) => ({ memberId, month, records })))
    .onConflict((conflict) =>
      conflict
        .columns(['memberId', 'month'])
        .doUpdateSet((eb) => ({ records: eb.ref('excluded.records') })),
    ),
);

/** Writes back what `readStoredRecords` gave, for members who are locked. */
function writeMonths(trx, recordsByMember) {
  const rows = [];
  for (const [memberId, records] of recordsByMember) {
    const months = {};
    for (const date in records) (months[monthOf(date)] ??= {})[date] = records[date];
    for (const month in months) {
      rows.push({ memberId, month, records: JSON.stringify(months[month]) });
    }
  }
  return upsertMonths(trx, rows);
}

/** Gives `dayOn(date)`: when that day's open shift is `overdueAt`, and the day and its figures at a time. */
async function replayDays({ trx, memberId, hours }, range) {
  const parts = splitByDate(replayLog(await readPunches(trx, memberId, range), hours));
  return (date) => {
    const part = partOn(parts, date);
    const at = (time) => dayOf(part, hours, time);
    const overdueAt = part.shifts.findLast(({ state }) => state !== 'done')?.overdueAt;
    return { overdueAt, at, figuresAt: (time) => figuresOf(at(time)) };
  };
}

/**
 * From when a day differs from `figures` with no further punch: 0 if it does already, else a time,
 * or null for never. An open shift's minutes grow until it is overdue, and then fall back.
 */
function differsFrom({ overdueAt, figuresAt }, figures, now) {
  const differsAt = (time) => figuresAt(time) !== figures;
  if (differsAt(now)) return 0;
  if (!(overdueAt > now)) return null;
  if (!differsAt(overdueAt - 1)) return differsAt(overdueAt) ? overdueAt : null;

  let [same, different] = [now, overdueAt - 1].map((time) => Math.floor(time / MINUTE));
  while (different - same > 1) {
    const middle = Math.floor((same + different) / 2);
    if (differsAt(middle * MINUTE)) different = middle;
    else same = middle;
  }
  return different * MINUTE;
}

/** The facts of a day's mark, or null for none. A change that leaves its totals leaves the `earlier` cause. */
function factsOf(day, { record: [exportedAt, figures], cause, earlier, now }) {
  const from = differsFrom(day, figures, now);
  if (from === null) return null;
  const changedTo = day.figuresAt(Infinity);
  const isAsEarlier =
    earlier?.exportedAt === exportedAt &&
    totalsInFigures(earlier.changedTo) === totalsInFigures(changedTo);
  const latest = isAsEarlier ? earlier.cause : cause;
  // A day that is equal now will differ only because the clock runs.
  const { op, byMemberId = null, reason = null } = from > 0 ? OPEN_AT_EXPORT : latest;
  const exported = minutesInFigures(figures);
  // A row is counted for review with no end, so only another flag may take over from this one.
  const fallsBack = changedTo === figures && day.at(Infinity).flags.length > 0;
  const span = fallsBack ? { from, until: day.overdueAt } : { from };
  return { exportedAt, exported, changedTo, cause: { op, byMemberId, reason }, ...span };
}

/** Flags those of `dates` that differ from what payroll was given, and clears the others. */
export async function compareWithRecorded(writer, dates, cause) {
  const { trx, memberId, memberRow, org, now } = writer;
  const recorded = [...dates].filter((date) => date <= (memberRow.recordedThrough ?? '')).sort();
  if (recorded.length === 0) return;

  const range = { from: recorded[0], to: recorded.at(-1) };
  const records = (await readStoredRecords(trx, [memberId], range)).get(memberId);
  const isStored = recorded.every((date) => records[date]);
  const ranges = isStored ? [] : await listRecordedRanges(trx, org.id, range);
  const marks = await listExportMarks(trx, [memberId], range);
  const dayOn = await replayDays(writer, range);
  for (const date of recorded) {
    const record = records[date] ?? impliedRecord(ranges, memberRow, date);
    const earlier = marks.find((marked) => marked.date === date)?.mark;
    const facts = record && factsOf(dayOn(date), { record, cause, earlier, now });
    if (facts || earlier) await markDay(writer, date, CHANGED_AFTER_EXPORT, facts);
  }
}

/** Records a flagged day's present figures, as when its difference has been paid. */
export async function settleDay(writer, date) {
  const { trx, memberId, now } = writer;
  const range = { from: date, to: date };
  const day = (await replayDays(writer, range))(date);
  const record = [now, day.figuresAt(now)];
  const recordsByMember = await readStoredRecords(trx, [memberId], range);
  recordsByMember.get(memberId)[date] = record;
  await writeMonths(trx, recordsByMember);
  await markDay(writer, date, CHANGED_AFTER_EXPORT, factsOf(day, { record, now }));
}

/**
 * Stores what an export gave for each date of its `range` (a row of `recordedRanges`). `entries` are
 * `[{id, figures}]`, with a member's figures by date. Later changes are compared with them; the
 * caller compares the days that changed before this commits.
 */
export async function storeRecords(trx, range, entries) {
  const { orgId, periodStart: from, periodEnd: to, exportedAt, settles } = range;
  const memberIds = entries.map(({ id }) => id);
  const members = await trx
    .selectFrom('members')
    .select(['id', 'joinedAt'])
    .where('id', 'in', memberIds)
    // In the order in which a shared commit locks them.
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const others = (await listRecordedRanges(trx, orgId, { from, to })).filter(
    ({ id }) => id !== range.id,
  );
  const recordsByMember = await readStoredRecords(trx, memberIds, { from, to });
  const figuresById = new Map(entries.map(({ id, figures }) => [id, figures]));
  const dates = datesIn({ from, to });
  for (const member of members) {
    const [records, figures] = [recordsByMember.get(member.id), figuresById.get(member.id)];
    const newDates = settles ? dates : dates.filter((date) => !records[date]);
    if (newDates.length === 0) recordsByMember.delete(member.id);
    for (const date of newDates) {
      const first = !settles && impliedRecord(others, member, date);
      records[date] = first || [exportedAt, figures[date] ?? NO_FIGURES];
    }
  }
  await writeMonths(trx, recordsByMember);
  await trx
    .updateTable('members')
    .set({ recordedThrough: to })
    .where('id', 'in', memberIds)
    .where((eb) => eb('recordedThrough', 'is', null).or('recordedThrough', '<', to))
    .execute();
}
