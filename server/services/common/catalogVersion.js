import { lockOrg } from '../../queries/teams.js';

/**
 * Locks the team and tells phones that its sites, vehicles or schedule have changed. Resolves with
 * the new version, for the rows that change. It follows the clock, so that it still rises after an
 * older backup is restored.
 */
export async function raiseCatalogVersion(trx, orgId, now) {
  const catalogVersion = Math.max((await lockOrg(trx, orgId)).catalogVersion + 1, now);
  await trx.updateTable('orgs').set({ catalogVersion }).where('id', '=', orgId).execute();
  return catalogVersion;
}
