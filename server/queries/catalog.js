import { preparedQuery } from '../db/prepared.js';
import { notFound } from '../input/refusals.js';

const selectIn = (table, columns) =>
  preparedQuery((db, { id, orgId }) =>
    db.selectFrom(table).select(columns).where('id', '=', id).where('orgId', '=', orgId),
  );

const LOOKUPS = {
  site: selectIn('sites', ['id', 'name', 'lat', 'lng']),
  vehicle: selectIn('vehicles', 'id'),
};

/** The team's sites and vehicles by id, archived ones too, each read once. */
export function createLabels(db, orgId) {
  const asked = new Map();

  /** `kind` is 'site' or 'vehicle'. Null for no id, and for one that is not this team's. */
  async function find(kind, id) {
    if (!id) return null;
    const key = kind + id;
    if (!asked.has(key)) asked.set(key, (await LOOKUPS[kind](db, { id, orgId }))[0] ?? null);
    return asked.get(key);
  }

  async function refuseUnknown({ siteId, vehicleId }) {
    if (siteId && !(await find('site', siteId))) throw notFound('site');
    if (vehicleId && !(await find('vehicle', vehicleId))) throw notFound('vehicle');
  }

  return { find, refuseUnknown };
}

export const toVehicle = ({ ordinal, archived, ...row }) => ({ ...row, archived: archived === 1 });

export const toSite = (row) => ({ ...toVehicle(row), colorIndex: row.ordinal });

/** Archived ones too, in order of creation. */
const listOf = (table, toItem) => async (db, orgId) => {
  const rows = await db
    .selectFrom(table)
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('ordinal')
    .execute();
  return rows.map(toItem);
};

export const listSites = listOf('sites', toSite);
export const listVehicles = listOf('vehicles', toVehicle);
