import { replayLog, standingOf } from '#rules';

import { preparedQuery } from '../db/prepared.js';
import { notFound } from '../input/refusals.js';
import { calendarOf, hoursOf } from '../queries/calendars.js';
import { createLabels } from '../queries/catalog.js';
import { readPunches, toPunch } from '../queries/punches.js';
import { readOrg } from '../queries/teams.js';
import { storeDays } from './dayRows.js';
import { measureDistances } from './distances.js';
import { moveExtrasWithShifts } from './movedShifts.js';
import { insertPunchRows, toPunchRow, updatePunchRow } from './punchRows.js';

export { isRecorded, recordChanges } from './audit.js';

// The only writer of punches, days and a member's standing. Each change replays the end of the
// member's log, under the lock on their row, and stores what came out differently.

const selectLocked = preparedQuery((db, { memberId }) =>
  db
    .selectFrom('members')
    .select(['id', 'orgId', 'displayName', 'deactivatedAt', 'version', 'standing', 'lastSeenAt'])
    .select('hoursHistory')
    .where('id', '=', memberId)
    .forNoKeyUpdate(),
);

export async function lockMember(trx, memberId) {
  const [member] = await selectLocked(trx, { memberId });
  if (!member) throw notFound('member');
  return { ...member, hoursHistory: JSON.parse(member.hoursHistory) };
}

/** Writes back what `lockMember` gave. */
export const saveMember = preparedQuery((db, { id, version, standing, lastSeenAt }) =>
  db.updateTable('members').set({ version, standing, lastSeenAt }).where('id', '=', id),
);

// It follows the clock, so that it still rises after an older backup is restored.
const nextVersion = (member, now) => Math.max(member.version + 1, now);

/** Locks a member and tells their phones that a note or photo has changed. */
export async function raiseMemberVersion(trx, memberId, now) {
  const member = await lockMember(trx, memberId);
  await saveMember(trx, { ...member, version: nextVersion(member, now) });
}

/** What `rewriteLog` works on. `member` is from `lockMember`, and `org` was read after it. */
export const writerOf = (trx, { member, org, now }) => ({
  trx,
  member,
  org,
  now,
  version: nextVersion(member, now),
  standing: JSON.parse(member.standing),
  calendar: calendarOf(org),
  hours: hoursOf(org, member),
  labels: createLabels(trx, org.id),
});

async function standingAfter({ trx, member, standing, calendar, hours }, replay, from) {
  if (replay.shifts.length > 0) return standingOf(replay, calendar);
  if (!standing || standing.date < from) return standing;
  // The last shift has been voided, so the one before it is the last now.
  const earlier = await trx
    .selectFrom('punches')
    .select('date')
    .where('memberId', '=', member.id)
    .where('date', '<', from)
    .where('rejectReason', 'is', null)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!earlier) return null;
  const punches = await readPunches(trx, member.id, { from: earlier.date, to: earlier.date });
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

async function storePunches(writer, punches, stored) {
  const { trx } = writer;
  const rows = punches.map((punch) => toPunchRow(punch, writer));
  await insertPunchRows(
    trx,
    rows.filter(({ id }) => !stored.has(id)),
  );
  for (const row of rows) if (stored.has(row.id)) await updatePunchRow(trx, row);
  return rows.map(toPunch);
}

/**
 * Replaces the punches dated `from` on with `edit(punches)`, which may add and alter but not drop.
 * Resolves with the punches that were `written`, and those of them that are newly `accepted`.
 * `everyDay` works out again even the days whose punches are as they were.
 */
export async function rewriteLog(writer, from, edit, { everyDay = false } = {}) {
  const { trx, member, hours, version } = writer;
  const punches = await readPunches(trx, member.id, { from });
  const stored = new Map(punches.map((punch) => [punch.id, punch]));
  const replay = replayLog(edit(punches), hours);
  const changed = replay.punches.filter((punch) => differs(stored.get(punch.id), punch));

  const dates = new Set();
  for (const punch of everyDay ? replay.punches : changed) {
    dates.add(punch.date).add(stored.get(punch.id)?.date ?? punch.date);
  }
  if (dates.size === 0) return { written: [], accepted: [] };

  const measured = await measureDistances(replay, dates, writer);
  const written = await storePunches(writer, [...new Set([...changed, ...measured])], stored);
  await storeDays(trx, writer, replay, dates);
  await moveExtrasWithShifts(writer, replay, stored);
  const standing = JSON.stringify(await standingAfter(writer, replay, from));
  await saveMember(trx, { ...member, version, standing });

  const isNewlyAccepted = ({ id, rejectReason }) =>
    !rejectReason && stored.get(id)?.rejectReason !== null;
  return { written, accepted: written.filter(isNewlyAccepted) };
}

/** Counts the days dated `from` on again, for one member or a whole team, whose row is locked. */
export async function recount(trx, { org, memberId: onlyId, from, now }) {
  const members = await trx
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', org.id)
    .$if(Boolean(onlyId), (query) => query.where('id', '=', onlyId))
    .execute();
  // In the order in which a shared commit locks them.
  for (const memberId of members.map(({ id }) => id).sort()) {
    const writer = writerOf(trx, { member: await lockMember(trx, memberId), org, now });
    await rewriteLog(writer, from, (punches) => punches, { everyDay: true });
  }
}

/** Locks a member's log for `rewriteLog`. A change of settings takes the same lock, so they are current. */
export async function openWriter(trx, memberId, now) {
  const member = await lockMember(trx, memberId);
  return writerOf(trx, { member, org: await readOrg(trx, member.orgId), now });
}
