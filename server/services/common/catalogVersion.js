import { lockOrg } from '../../queries/teams.js';

/**
 * Locks the team and tells phones that its sites, vehicles or schedule have changed. The version
 * follows the clock, so that it still rises after an older backup is restored.
 */
export async function raiseCatalogVersion(trx, orgId, now) {
  const { catalogVersion } = await lockOrg(trx, orgId);
  await trx
    .updateTable('orgs')
    .set({ catalogVersion: Math.max(catalogVersion + 1, now) })
    .where('id', '=', orgId)
    .execute();
}
