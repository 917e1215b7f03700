import { randomUUID } from 'node:crypto';

import { fields, toInstant } from '#rules';

import { preparedForList, preparedQuery } from '../db/prepared.js';
import { visibleMemberId } from './subjects.js';

const labelledTimeOf = (punch) =>
  punch && {
    deviceTime: punch.deviceTime,
    siteId: punch.siteId ?? null,
    vehicleId: punch.vehicleId ?? null,
    workType: punch.workType ?? null,
  };

const COLUMNS = [
  ...['memberId', 'id', 'punchId', 'date', 'version', 'ordinal'],
  ...['op', 'at', 'byMemberId', 'reason', 'before', 'after'],
];

const insertChanges = preparedForList((db, rows) =>
  db
    .insertInto('punchChanges')
    .values(rows.map((row) => Object.fromEntries(COLUMNS.map((name) => [name, row[name]])))),
);

/** Logs `[{op, before, after, id?, flags?}]`, where `before` and `after` are punches. */
export const recordChanges = (
  { trx, member, version, now },
  changes,
  { byMemberId, reason = null },
) =>
  insertChanges(
    trx,
    changes.map(({ id = randomUUID(), op, before, after, flags }, ordinal) => ({
      memberId: member.id,
      id,
      punchId: after.id,
      date: before?.date ?? null,
      version,
      ordinal,
      op,
      at: now,
      byMemberId,
      reason,
      before: JSON.stringify(labelledTimeOf(before)),
      after: JSON.stringify({ ...labelledTimeOf(after), flags }),
    })),
  );

export const isRecorded = async ({ trx, member }, id) =>
  Boolean(
    await trx
      .selectFrom('punchChanges')
      .select('id')
      .where((eb) => eb.and({ memberId: member.id, id }))
      .executeTakeFirst(),
  );

// A punch that was moved to another day shows in the history of both.
const selectChanges = preparedQuery((db, { memberId, date }) =>
  db
    .selectFrom('punchChanges as change')
    .innerJoin('punches', 'punches.id', 'change.punchId')
    .innerJoin('members', 'members.id', 'change.byMemberId')
    .select(['change.id', 'punchId', 'op', 'at', 'byMemberId', 'displayName as byName'])
    .select(['reason', 'type as punchType', 'before', 'after'])
    .where('change.memberId', '=', memberId)
    .where((eb) => eb('change.date', '=', date).or('punches.date', '=', date))
    .orderBy('change.version')
    .orderBy('ordinal'),
);

/** Every change to a day's punches, oldest first. */
export async function listChanges({ db }, caller, typedDate, query) {
  const date = fields.date(typedDate);
  const memberId = await visibleMemberId(db, caller, query.memberId);
  return (await selectChanges(db, { memberId, date })).map((row) => ({
    ...row,
    at: toInstant(row.at),
    before: JSON.parse(row.before),
    after: JSON.parse(row.after),
  }));
}
