import { preparedForList, preparedQuery } from '../db/prepared.js';

const writeList = (list) => (list?.length > 0 ? list.join(',') : null);
const msOrNull = (instant) => (instant ? Date.parse(instant) : null);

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
