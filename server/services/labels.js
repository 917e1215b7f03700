import { preparedQuery } from '../db/prepared.js';
import { notFound } from './refusals.js';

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
