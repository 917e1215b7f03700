import { sql } from 'kysely';

import { CHECKSUM_MODULUS } from '#rules';

import { listSites, listVehicles } from './catalog.js';
import { listWorkTypes } from './schedule.js';

async function checksumOf(db, table, orgId) {
  const { sum } = await db
    .selectFrom(table)
    .select(sql`coalesce(sum(version % ${sql.lit(CHECKSUM_MODULUS)} + 1), 0)`.as('sum'))
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  return Number(sum);
}

const readCatalog = async (db, org, since) => ({
  sites: await listSites(db, org.id, since),
  vehicles: await listVehicles(db, org.id, since),
  workTypes: await listWorkTypes(db, org, since),
});

/**
 * The catalog's part of `GET /sync`, which `catalogAfter` reads. A phone at version `catalogSince`
 * gets the changes.
 */
export async function readPhoneCatalog(db, org, { catalogSince }) {
  if (catalogSince === org.catalogVersion) return {};
  if (!(catalogSince < org.catalogVersion)) return readCatalog(db, org);
  const changes = await readCatalog(db, org, catalogSince);
  const checksum =
    (await checksumOf(db, 'sites', org.id)) + (await checksumOf(db, 'vehicles', org.id));
  return { catalogChanges: { ...changes, checksum } };
}
