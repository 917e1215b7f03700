import { randomUUID } from 'node:crypto';

import { preparedForList } from '../db/prepared.js';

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
