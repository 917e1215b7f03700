import {
  CHANGED_AFTER_EXPORT,
  daysOf,
  emptyDay,
  figuresOf,
  MINUTE,
  minutesInFigures,
  replayLog,
  sameFigures,
  splitByDate,
} from '#rules';

import { preparedForList } from '../db/prepared.js';
import { readPunches } from '../queries/punches.js';
import {
  impliedRecord,
  listRecordedRanges,
  monthOf,
  readStoredRecords,
} from '../queries/recordedDays.js';
import { markDay } from './marks.js';

const STILL_OPEN = { op: 'open_at_export', byMemberId: null, reason: null };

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
export function storeRecords(trx, recordsByMember) {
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

/** Gives `dayOn(date)`: that day's `shifts`, and its `figuresAt(time)`. */
async function replayDays({ trx, member, hours }, range) {
  const parts = splitByDate(replayLog(await readPunches(trx, member.id, range), hours));
  return (date) => {
    const part = parts.get(date);
    return {
      shifts: part?.shifts ?? [],
      figuresAt: (time) => figuresOf(part ? daysOf(part, hours, time)[0] : emptyDay(date)),
    };
  };
}

/**
 * From when a day differs from `figures` with no further punch: 0 if it does already, else a time,
 * or null for never. An open shift's minutes grow until it is overdue, and then fall back.
 */
function differsFrom({ shifts, figuresAt }, figures, now) {
  const differsAt = (time) => !sameFigures(figuresAt(time), figures);
  if (differsAt(now)) return 0;
  const overdueAt = shifts.findLast(({ state }) => state !== 'done')?.overdueAt;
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

function factsOf(day, [exportedAt, figures], { op, byMemberId = null, reason = null }, now) {
  const from = differsFrom(day, figures, now);
  if (from === null) return null;
  // What changes a day that is equal now is only the clock.
  const cause = from > 0 ? STILL_OPEN : { op, byMemberId, reason };
  return { exportedAt, exported: minutesInFigures(figures), cause, from };
}

/** Flags those of `dates` that differ from what payroll was given, and clears the others. */
export async function compareWithRecorded(writer, dates, cause) {
  const { trx, member, org, now } = writer;
  const recorded = [...dates].filter((date) => date <= (member.recordedThrough ?? '')).sort();
  if (recorded.length === 0) return;

  const range = { from: recorded[0], to: recorded.at(-1) };
  const records = (await readStoredRecords(trx, [member.id], range)).get(member.id);
  const isStored = recorded.every((date) => records[date]);
  const ranges = isStored ? [] : await listRecordedRanges(trx, org.id, range);
  const dayOn = await replayDays(writer, range);
  for (const date of recorded) {
    const record = records[date] ?? impliedRecord(ranges, date);
    if (!record) continue;
    await markDay(writer, date, CHANGED_AFTER_EXPORT, factsOf(dayOn(date), record, cause, now));
  }
}

/** Records a flagged day's present figures, as when its difference has been paid. */
export async function settleDay(writer, date) {
  const { trx, member, now } = writer;
  const range = { from: date, to: date };
  const day = (await replayDays(writer, range))(date);
  const record = [now, day.figuresAt(now)];
  const recordsByMember = await readStoredRecords(trx, [member.id], range);
  recordsByMember.get(member.id)[date] = record;
  await storeRecords(trx, recordsByMember);
  await markDay(writer, date, CHANGED_AFTER_EXPORT, factsOf(day, record, STILL_OPEN, now));
}
