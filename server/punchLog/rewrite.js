import {
  addDays,
  LAST_DATE,
  partOn,
  replayLog,
  splitByDate,
  standingOf,
  withoutLapsedAcceptances,
} from '#rules';

import { readPunches } from '../queries/punches.js';
import { recordRewrite } from './audit.js';
import { storeDayRows, toDayRow } from './dayRows.js';
import { measureDistances } from './distances.js';
import { moveExtrasWithShifts } from './movedShifts.js';
import { storePunches } from './punchRows.js';
import { readExcerpt } from './excerpts.js';
import { raiseVersion, saveMemberRow } from './writer.js';

// A shift lapses after 48 hours, so only one that began on an excerpt's last three dates can take a
// later punch. If nothing on those dates changes, the rest of the log replays as it did.
const EDGE_DATES = 3;
const LAST_BOUNDED_DATE = addDays(LAST_DATE, -EDGE_DATES);

async function standingAfter({ trx, memberId, standing, calendar, hours }, replay, { from, to }) {
  if (standing?.date > to) return standing;
  if (replay.shifts.length > 0) return standingOf(replay, calendar);
  if (!standing || standing.date < from) return standing;
  // The last shift has been voided, so the one before it is the last now.
  const earlier = await trx
    .selectFrom('punches')
    .select('date')
    .where('memberId', '=', memberId)
    .where('date', '<', from)
    .where('rejectReason', 'is', null)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!earlier) return null;
  const punches = await readPunches(trx, memberId, { from: earlier.date, to: earlier.date });
  return standingOf(replayLog(punches, hours), calendar);
}

function differs(before, punch) {
  if (!before || before === punch) return !before;
  for (const name in before) {
    const [was, is] = [before[name], punch[name]];
    if (was !== is && !(Array.isArray(was) && was.join() === is.join())) return true;
  }
  return false;
}

function once(work) {
  let result;
  return () => (result ??= work());
}

/** The replay of edited punches, without the acceptances that the edit has made stale. */
function replayEdited(punches, hours, oldReplay) {
  const replay = replayLog(punches, hours);
  const lapsed = withoutLapsedAcceptances(replay, oldReplay);
  return lapsed ? replayLog(lapsed, hours) : replay;
}

/** Where overtime goes by the week, a change to these `dates` can move it on the rest of theirs. */
function laterInTheirWeeks(dates, parts, hours) {
  const rests = [...dates].map((date) => ({ after: date, to: hours.weeklyRuleOn(date)?.to }));
  return [...parts.keys()].filter((date) =>
    rests.some(({ after, to }) => date > after && date <= to),
  );
}

/**
 * Replaces the punches dated `from` to a few days after `to` with `edit(punches)`, and stores what
 * then comes out differently. `everyDay` works out again even the days whose punches are as they were.
 * `resumeFrom` is the date from which the rest of the log has to be counted again, if it has to be.
 */
export async function rewriteExcerpt(writer, asked, { edit, cause, everyDay = false }) {
  const { memberRow, hours } = writer;
  const range = hours.withWholeWeeks(asked);
  const isBounded = range.to < LAST_BOUNDED_DATE;
  const to = isBounded ? addDays(range.to, EDGE_DATES) : LAST_DATE;
  const excerpt = await readExcerpt(writer, { from: range.from, to });
  const { from, rows } = excerpt;
  const stored = new Map(excerpt.punches.map((punch) => [punch.id, punch]));
  const oldReplay = once(() => replayLog(excerpt.punches, hours));
  const replay = replayEdited(edit(excerpt.punches), hours, oldReplay);
  const changed = replay.punches.filter((punch) => differs(stored.get(punch.id), punch));

  const parts = splitByDate(replay);
  const oldParts = once(() => splitByDate(oldReplay()));
  const touched = new Set(everyDay ? [...parts.keys(), ...rows.keys()] : []);
  for (const { id, date } of changed) touched.add(date).add(stored.get(id)?.date ?? date);
  for (const date of laterInTheirWeeks(touched, parts, hours)) touched.add(date);
  const dates = [...touched].filter((date) => date <= range.to);
  const goesOn = isBounded && (everyDay || dates.length < touched.size);
  const resumeFrom = goesOn ? addDays(range.to, 1) : null;
  if (touched.size === 0) return { written: [], accepted: [], resumeFrom };

  raiseVersion(writer);
  const measured = await measureDistances(replay, touched, writer);
  const written = await storePunches(writer, [...new Set([...changed, ...measured])], stored);
  await recordRewrite(writer, cause, {
    changed: changed.map((after) => ({ before: stored.get(after.id), after })),
    dates,
    parts,
    rows,
    oldParts,
  });
  const rowOn = (date) => toDayRow(writer, partOn(parts, date), rows.get(date)?.marks);
  await storeDayRows(writer, rows, new Map(dates.map((date) => [date, rowOn(date)])));
  await moveExtrasWithShifts(writer, replay, stored);
  writer.standing = await standingAfter(writer, replay, excerpt);
  memberRow.standing = JSON.stringify(writer.standing);
  await saveMemberRow(writer);

  const isNewlyAccepted = ({ id, rejectReason }) =>
    !rejectReason && stored.get(id)?.rejectReason !== null;
  const accepted = written.filter(isNewlyAccepted);
  for (const punch of written) stored.set(punch.id, punch);
  const punches = [...stored.values()];
  writer.lastExcerpt = { from, to, punches, rows, version: memberRow.version };
  return { written, accepted, resumeFrom };
}
