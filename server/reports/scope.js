import { foldForSearch, siteDirectoryOf } from '#rules';

import { readRange } from '../input/ranges.js';
import { notFound } from '../input/refusals.js';
import { listSites, listVehicles } from '../queries/catalog.js';
import { listMembers } from '../queries/members.js';
import { readOrg } from '../queries/teams.js';

const collator = new Intl.Collator('en', { numeric: true });
const inNameOrder = (things) => things.sort((a, b) => collator.compare(a.name, b.name));

/** Sorted by `name`, which is made to differ between namesakes by adding their `detailOf`. */
export function withDistinctNames(things, nameOf, detailOf) {
  const counts = new Map();
  const keys = things.map((thing) => foldForSearch(nameOf(thing)));
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return inNameOrder(
    things.map((thing, at) => {
      const detail = counts.get(keys[at]) > 1 && detailOf(thing);
      return { ...thing, name: detail ? `${nameOf(thing)} (${detail})` : nameOf(thing) };
    }),
  );
}

/** No ids, or an empty list, means all. */
function chosen(things, ids, thing) {
  if (!ids?.length) return things;
  const wanted = new Set(ids);
  const found = things.filter(({ id }) => wanted.has(id));
  if (found.length < wanted.size) throw notFound(thing);
  return found;
}

const isUnmerged = ({ mergedIntoId }) => !mergedIntoId;
const ownName = ({ name }) => name;

/**
 * What a report covers: `from`, `to`, and the chosen `members` and `sites`, deactivated and archived
 * ones too. `isEverySite` also takes in the time with no site.
 */
export async function readScope(db, orgId, { periodStart, periodEnd, memberIds, siteIds }) {
  const range = readRange({ from: periodStart, to: periodEnd });
  const members = withDistinctNames(
    await listMembers(db, orgId),
    ({ displayName }) => displayName,
    // A deleted account has no address.
    ({ email, joinedAt }) => email ?? `joined ${joinedAt.slice(0, 10)}`,
  );
  const stored = await listSites(db, orgId);
  const { find, siteOf } = siteDirectoryOf(stored);
  const asShown = (site) => ({ ...site, name: siteOf(site.id).name });
  const sites = inNameOrder(stored.filter(isUnmerged).map(asShown));
  const survivorIds = siteIds?.map((id) => find(id)?.id ?? id);
  return {
    ...range,
    org: await readOrg(db, orgId),
    members: chosen(members, memberIds, 'member'),
    sites: chosen(sites, survivorIds, 'site'),
    isEverySite: !siteIds?.length,
  };
}

/** A Map from id to name. */
export async function readVehicleNames(db, orgId) {
  const vehicles = withDistinctNames(await listVehicles(db, orgId), ownName, (one) => one.plate);
  return new Map(vehicles.map(({ id, name }) => [id, name]));
}
