import { LAST_DATE, MAX_PUNCHES_PER_READ, Refusal, toInstant } from '#rules';

import { preparedForList, preparedQuery } from '../db/prepared.js';
import { instantOrNull } from '../db/rows.js';

const readList = (text) => (text ? text.split(',') : []);

/** A row of `punches` as the rules and the API have it. */
export const toPunch = (row) => ({
  id: row.id,
  memberId: row.memberId,
  orgId: row.orgId,
  type: row.type,
  date: row.date,
  deviceTime: toInstant(row.deviceTime),
  serverTime: toInstant(row.serverTime),
  tappedAt: instantOrNull(row.tappedAt),
  undoneAt: instantOrNull(row.undoneAt),
  byMemberId: row.byMemberId,
  byName: row.byName,
  source: row.source,
  siteId: row.siteId,
  vehicleId: row.vehicleId,
  workType: row.workType,
  lat: row.lat,
  lng: row.lng,
  accuracyM: row.accuracyM,
  distanceM: row.distanceM,
  distanceSiteId: row.distanceSiteId,
  originalDeviceTime: instantOrNull(row.originalDeviceTime),
  editedBy: row.editedBy,
  editReason: row.editReason,
  heldLabels: readList(row.heldLabels),
  relabelledLateAt: instantOrNull(row.relabelledLateAt),
  rejectReason: row.rejectReason,
  receiptFlags: readList(row.receiptFlags),
  acceptedFlags: readList(row.acceptedFlags),
  version: row.version,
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

const inRange = (db, { memberId, from, to }) =>
  db
    .selectFrom('punches')
    .where('memberId', '=', memberId)
    .where('date', '>=', from)
    .where('date', '<=', to);

const selectInRange = preparedQuery((db, range) => inRange(db, range).selectAll());

const selectPastLimit = preparedQuery((db, range) =>
  inRange(db, range).select('date').limit(1).offset(MAX_PUNCHES_PER_READ),
);

export async function refuseIfTooManyToRead(db, memberId, { from, to = LAST_DATE }) {
  if ((await selectPastLimit(db, { memberId, from, to })).length === 0) return;
  throw new Refusal('too_large', 'punch:too_many_to_read', { max: MAX_PUNCHES_PER_READ });
}

/** A member's punches of these dates, in no order. */
export const readPunches = async (db, memberId, { from, to = LAST_DATE }) =>
  (await selectInRange(db, { memberId, from, to })).map(toPunch);
