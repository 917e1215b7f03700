import { randomUUID } from 'node:crypto';

import { dayOf, isReplayVerdict, isRunning, LABELS, partOn, totalsOf } from '#rules';

import { preparedInsert } from '../db/prepared.js';
import { raiseVersion, saveMemberRow } from './writer.js';

// A change to a log leaves a row of `dayEvents` on each day that it concerns, and a row of
// `punchChanges` for each punch that it was aimed at. They share the change's version.

/**
 * @typedef {object} Cause Why a log changes. Any further fields are kept as the event's facts.
 * @property {string} op Such as `punches`, `details`, `correction`, `accept`, `hours` or `merge`.
 * @property {?string} byMemberId Null for the server itself.
 * @property {?string} [reason]
 * @property {string} [changeId] For `isRecorded`.
 */

const SHARED = [
  'memberId',
  'date',
  'version',
  'op',
  'at',
  'byMemberId',
  'reason',
  'before',
  'after',
];
const insertEvents = preparedInsert('dayEvents', [...SHARED, 'facts']);
const insertChanges = preparedInsert('punchChanges', [...SHARED, 'id', 'punchId', 'ordinal']);

function rowFor({ memberId, memberRow, now }, cause) {
  const { op, byMemberId, reason = null, changeId, ...facts } = cause;
  const { version } = memberRow;
  return { memberId, version, at: now, op, byMemberId, reason, facts: JSON.stringify(facts) };
}

/** History for something that changed no punch, such as a note. Phones are told to pull. */
export async function recordEvent(writer, date, cause, facts) {
  raiseVersion(writer);
  const row = { ...rowFor(writer, { ...cause, ...facts }), date, before: 'null', after: 'null' };
  await insertEvents(writer.trx, [row]);
  await saveMemberRow(writer);
}

const EDITABLE = ['deviceTime', 'originalDeviceTime', 'editedBy', 'editReason', ...LABELS];
const lastingReasonOf = ({ rejectReason }) => (isReplayVerdict(rejectReason) ? null : rejectReason);

const newlyAccepted = (before, after) =>
  (after.acceptedFlags ?? []).filter((flag) => !before?.acceptedFlags.includes(flag));

/** What was done to a punch, or null if it only followed from what was done to others. */
function opOn(before, after, cause) {
  if (!before) return cause.op === 'punches' ? 'received' : 'add';
  if (after.rejectReason === 'voided' && before.rejectReason !== 'voided') return 'void';
  if (newlyAccepted(before, after).length > 0) return 'accept';
  const isEdited =
    EDITABLE.some((name) => (before[name] ?? null) !== (after[name] ?? null)) ||
    lastingReasonOf(before) !== lastingReasonOf(after);
  if (!isEdited) return null;
  return cause.op === 'correction' ? 'edit' : cause.op;
}

const labelledTimeOf = (punch) => ({
  deviceTime: punch.deviceTime,
  ...Object.fromEntries(LABELS.map((label) => [label, punch[label] ?? null])),
});

function toChangeRow(shared, { op, before, after }, ordinal) {
  const flags = op === 'accept' ? newlyAccepted(before, after) : undefined;
  return {
    ...shared,
    byMemberId: shared.byMemberId ?? shared.memberId,
    id: randomUUID(),
    punchId: after.id,
    date: before?.date ?? null,
    ordinal,
    op,
    before: JSON.stringify(before ? labelledTimeOf(before) : null),
    after: JSON.stringify({ ...labelledTimeOf(after), flags }),
  };
}

const figuresOf = ({ workedMin, breakMin, travelMin, earlyMin, overtimeMin, sites }) =>
  JSON.stringify({ workedMin, breakMin, travelMin, earlyMin, overtimeMin, sites });

/** A day's figures before a change, or null while it is still under way. */
function figuresBefore({ hours, calendar, standing, now }, date, { rows, oldParts }) {
  const row = rows.get(date);
  if (!row) return date < calendar.dateOf(now) ? figuresOf(totalsOf([])) : null;
  if (row.state === 'finished') return figuresOf(JSON.parse(row.record));
  if (standing?.date === date && isRunning(standing, now)) return null;
  return figuresOf(dayOf(partOn(oldParts(), date), hours, Infinity));
}

/**
 * Records a change to `dates`. `changed` is `[{before, after}]` of punches, `rows` are the days'
 * rows as they were, and `oldParts()` and `parts` the replay before and after, by date.
 * An ordinary punch leaves no history: it changes no day that was finished.
 */
export async function recordRewrite(writer, cause, { changed, dates, parts, ...old }) {
  const { trx, hours, now } = writer;
  const changes = changed
    .map(({ before, after }) => ({ op: opOn(before, after, cause), before, after }))
    .filter(({ op }) => op);
  const isArrival = cause.op === 'punches';
  const aimedAt = new Set(
    isArrival ? [] : changes.flatMap(({ before, after }) => [before?.date, after.date]),
  );

  const events = [];
  for (const date of dates) {
    const before = figuresBefore(writer, date, old);
    const figuresAt = (time) => figuresOf(dayOf(partOn(parts, date), hours, time));
    if (!aimedAt.has(date) && (before === null || before === figuresAt(Infinity))) continue;
    events.push({ date, before: before ?? 'null', after: before ? figuresAt(now) : 'null' });
  }
  if (events.length === 0 && aimedAt.size === 0) return;

  const shared = rowFor(writer, cause);
  const eventDates = new Set(events.map(({ date }) => date));
  const changeRows = changes
    .filter(({ after }) => !isArrival || eventDates.has(after.date))
    .map((change, ordinal) => toChangeRow(shared, change, ordinal));
  if (cause.changeId && changeRows.length > 0) changeRows[0].id = cause.changeId;
  await insertChanges(trx, changeRows);
  await insertEvents(
    trx,
    events.map((event) => ({ ...shared, ...event })),
  );
}

/** Whether a change with this `changeId` has been made. */
export const isRecorded = async ({ trx, memberId }, id) =>
  Boolean(
    await trx
      .selectFrom('punchChanges')
      .select('id')
      .where((eb) => eb.and({ memberId, id }))
      .executeTakeFirst(),
  );
