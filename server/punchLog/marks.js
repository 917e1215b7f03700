import { partOn, replayLog, splitByDate } from '#rules';

import { readPunches } from '../queries/punches.js';
import { readDayRows, storeDayRows, toDayRow } from './dayRows.js';
import { raiseVersion, saveMemberRow } from './writer.js';

/** Raises a flag that comes from outside the punches, with its `facts`, or clears it with null. */
export async function markDay(writer, date, flag, facts) {
  const range = { from: date, to: date };
  const rows = await readDayRows(writer, range);
  const stored = JSON.parse(rows.get(date)?.marks ?? '[]');
  const marks = stored.filter((mark) => mark.flag !== flag).concat(facts ? { flag, ...facts } : []);
  const text = JSON.stringify(marks.sort((a, b) => (a.flag < b.flag ? -1 : 1)));
  if (text === JSON.stringify(stored)) return;

  const { trx, memberId, hours } = writer;
  const replay = replayLog(await readPunches(trx, memberId, hours.withWholeWeeks(range)), hours);
  const row = toDayRow(writer, partOn(splitByDate(replay), date), text);
  await storeDayRows(writer, rows, new Map([[date, row]]));
  raiseVersion(writer);
  await saveMemberRow(writer);
}
