import { LAST_DATE, toInstant } from '#rules';

import { preparedForList, preparedQuery } from '../db/prepared.js';
import { instantOrNull } from '../db/rows.js';

const readList = (text) => (text ? text.split(',') : []);
const writeList = (list) => (list?.length > 0 ? list.join(',') : null);
const msOrNull = (instant) => (instant ? Date.parse(instant) : null);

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

/** The row for a punch that is written to `member`'s log `now`. What the punch lacks is null. */
export const toPunchRow = (punch, { member, version, now }) => ({
  memberId: member.id,
  id: punch.id,
  orgId: member.orgId,
  type: punch.type,
  deviceTime: msOrNull(punch.deviceTime),
  serverTime: msOrNull(punch.serverTime) ?? now,
  tappedAt: msOrNull(punch.tappedAt),
  source: punch.source ?? null,
  siteId: punch.siteId ?? null,
  vehicleId: punch.vehicleId ?? null,
  workType: punch.workType ?? null,
  lat: punch.lat ?? null,
  lng: punch.lng ?? null,
  accuracyM: punch.accuracyM ?? null,
  distanceM: punch.distanceM ?? null,
  distanceSiteId: punch.distanceSiteId ?? null,
  originalDeviceTime: msOrNull(punch.originalDeviceTime),
  editedBy: punch.editedBy ?? null,
  editReason: punch.editReason ?? null,
  date: punch.date,
  rejectReason: punch.rejectReason ?? null,
  receiptFlags: writeList(punch.receiptFlags),
  acceptedFlags: writeList(punch.acceptedFlags),
  version,
});

const COLUMNS = Object.keys(toPunchRow({}, { member: {} }));
const columnsOf = (row) => Object.fromEntries(COLUMNS.map((name) => [name, row[name]]));

export const insertPunchRows = preparedForList((db, rows) =>
  db.insertInto('punches').values(rows.map(columnsOf)),
);

export const updatePunchRow = preparedQuery((db, row) => {
  const { id, memberId, ...values } = columnsOf(row);
  return db.updateTable('punches').set(values).where('id', '=', id);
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
