import { preparedForList, preparedQuery } from '../db/prepared.js';
import { toPunch } from '../queries/punches.js';

const writeList = (list) => (list?.length > 0 ? list.join(',') : null);
const msOrNull = (instant) => (instant ? Date.parse(instant) : null);

/** The row for a punch that is written to a member's log `now`. What the punch lacks is null. */
const toPunchRow = (punch, { memberRow, now }) => ({
  memberId: memberRow.id,
  id: punch.id,
  orgId: memberRow.orgId,
  type: punch.type,
  deviceTime: msOrNull(punch.deviceTime),
  serverTime: msOrNull(punch.serverTime) ?? now,
  tappedAt: msOrNull(punch.tappedAt),
  undoneAt: msOrNull(punch.undoneAt),
  byMemberId: punch.byMemberId ?? null,
  byName: punch.byName ?? null,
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
  heldLabels: writeList(punch.heldLabels),
  relabelledLateAt: msOrNull(punch.relabelledLateAt),
  version: memberRow.version,
});

const COLUMNS = Object.keys(toPunchRow({}, { memberRow: {} }));
const columnsOf = (row) => Object.fromEntries(COLUMNS.map((name) => [name, row[name]]));

const insertPunchRows = preparedForList((db, rows) =>
  db.insertInto('punches').values(rows.map(columnsOf)),
);

const updatePunchRow = preparedQuery((db, row) => {
  const { id, memberId, ...values } = columnsOf(row);
  return db.updateTable('punches').set(values).where('id', '=', id);
});

/** Writes `punches`, of which those in the map `stored` have rows, and gives them as stored. */
export async function storePunches(writer, punches, stored) {
  const rows = punches.map((punch) => toPunchRow(punch, writer));
  await insertPunchRows(
    writer.trx,
    rows.filter(({ id }) => !stored.has(id)),
  );
  for (const row of rows) if (stored.has(row.id)) await updatePunchRow(writer.trx, row);
  return rows.map(toPunch);
}
