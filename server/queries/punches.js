import { LAST_DATE, toInstant } from '#rules';

import { preparedForList, preparedQuery } from '../db/prepared.js';
import { instantOrNull } from '../db/rows.js';

const readList = (text) => (text ? text.split(',') : []);

/** A row of `punches` as the rules and the API have it. */
export const toPunch = (row) => ({
  ...row,
  deviceTime: toInstant(row.deviceTime),
  serverTime: toInstant(row.serverTime),
  tappedAt: instantOrNull(row.tappedAt),
  originalDeviceTime: instantOrNull(row.originalDeviceTime),
  receiptFlags: readList(row.receiptFlags),
  acceptedFlags: readList(row.acceptedFlags),
  syncState: row.rejectReason ? 'rejected' : 'synced',
});

const selectByIds = preparedForList((db, items) =>
  db
    .selectFrom('punches')
    .selectAll()
    .where(
      'id',
      'in',
      items.map(({ id }) => id),
    ),
);

/** A map of those that exist, whoever's they are. */
export async function findPunches(db, ids) {
  const rows = await selectByIds(
    db,
    ids.map((id) => ({ id })),
  );
  return new Map(rows.map((row) => [row.id, toPunch(row)]));
}

const selectInRange = preparedQuery((db, { memberId, from, to }) =>
  db
    .selectFrom('punches')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('date', '>=', from)
    .where('date', '<=', to),
);

/** A member's punches of these dates, in no order. */
export const readPunches = async (db, memberId, { from, to = LAST_DATE }) =>
  (await selectInRange(db, { memberId, from, to })).map(toPunch);
