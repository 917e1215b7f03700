import { giveWay } from '../db/giveWay.js';
import { preparedQuery } from '../db/prepared.js';
import { notFound } from '../input/refusals.js';

const ROWS_PER_READ = 2000;

const selectIn = (table, columns) =>
  preparedQuery((db, { id, orgId }) =>
    db.selectFrom(table).select(columns).where('id', '=', id).where('orgId', '=', orgId),
  );

const selectSite = selectIn('sites', ['id', 'name', 'lat', 'lng', 'mergedIntoId']);
const selectAlias = selectIn('siteAliases', 'siteId');
const selectVehicle = selectIn('vehicles', 'id');

async function findSite(db, orgId, id) {
  const [site] = await selectSite(db, { id, orgId });
  if (site && !site.mergedIntoId) return site;
  const otherId = site?.mergedIntoId ?? (await selectAlias(db, { id, orgId }))[0]?.siteId;
  return otherId && findSite(db, orgId, otherId);
}

const LOOKUPS = {
  site: findSite,
  vehicle: async (db, orgId, id) => (await selectVehicle(db, { id, orgId }))[0],
};

/** The team's sites and vehicles by id, archived ones too, each read once. */
export function createLabels(db, orgId) {
  const found = new Map();

  /**
   * `kind` is 'site' or 'vehicle'. Null for no id, and for one that is not this team's. A merged
   * site, or an id that a phone made up, gives the site that stands for it: store the result's `id`.
   */
  async function find(kind, id) {
    if (!id) return null;
    const key = kind + id;
    if (!found.get(key)) found.set(key, await LOOKUPS[kind](db, orgId, id));
    return found.get(key) ?? null;
  }

  /** `labels` with the `siteId` to store. Refuses a site or vehicle that is not this team's. */
  async function refuseUnknown(labels) {
    const { siteId, vehicleId } = labels;
    const site = await find('site', siteId);
    if (siteId && !site) throw notFound('site');
    if (vehicleId && !(await find('vehicle', vehicleId))) throw notFound('vehicle');
    return site ? { ...labels, siteId: site.id } : labels;
  }

  return { find, refuseUnknown };
}

export const toVehicle = ({ id, orgId, name, plate, archived, version }) => ({
  ...{ id, orgId, name, plate, version },
  archived: archived === 1,
});

export const toSite = (row) => ({
  id: row.id,
  orgId: row.orgId,
  name: row.name,
  address: row.address,
  lat: row.lat,
  lng: row.lng,
  archived: row.archived === 1,
  provisional: row.provisional === 1,
  mergedIntoId: row.mergedIntoId,
  colorIndex: row.ordinal,
  version: row.version,
});

/** In order of creation, archived and merged ones too. With `since`, only those changed after that version. */
const listOf =
  (table, toItem) =>
  async (db, orgId, since = -1) => {
    const items = [];
    for (let after = -1; ; await giveWay()) {
      const rows = await db
        .selectFrom(table)
        .selectAll()
        .where('orgId', '=', orgId)
        .where('ordinal', '>', after)
        .where('version', '>', since)
        .orderBy('ordinal')
        .limit(ROWS_PER_READ)
        .execute();
      items.push(...rows.map(toItem));
      if (rows.length < ROWS_PER_READ) return items;
      after = rows.at(-1).ordinal;
    }
  };

export const listSites = listOf('sites', toSite);
export const listVehicles = listOf('vehicles', toVehicle);

/** The sites that punches have named and no admin has yet kept, merged or archived: `[{id, name}]`. */
export const listProvisionalSites = (db, orgId) =>
  db
    .selectFrom('sites')
    .select(['id', 'name'])
    .where((eb) => eb.and({ orgId, provisional: 1 }))
    .orderBy('ordinal')
    .execute();

/** Rows are never deleted, so this is also how many the team has. */
export async function nextOrdinal(db, table, orgId) {
  const { last } = await db
    .selectFrom(table)
    .select((eb) => eb.fn.max('ordinal').as('last'))
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  return (last ?? -1) + 1;
}
