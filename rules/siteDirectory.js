import { colorOfSite } from './palette.js';
import { foldForSearch } from './text.js';

// Another admin may have added it since this phone last fetched the lists.
function groupByName(sites) {
  const byName = new Map();
  for (const site of sites) {
    const key = foldForSearch(site.name);
    if (byName.has(key)) byName.get(key).push(site);
    else byName.set(key, [site]);
  }
  return byName;
}

/** A map from the id of each site that shares its name to the name with its address, or else a number. */
function namesakeLabelsOf(sites) {
  const labels = new Map();
  for (const namesakes of groupByName(sites).values()) {
    if (namesakes.length === 1) continue;
    const addresses = new Set(namesakes.map(({ address }) => address ?? null));
    const areDistinct = addresses.size === namesakes.length;
    const active = namesakes.filter(({ archived }) => !archived);
    // The only one in use, or the only one with no address, needs no mark.
    const plain =
      active.length === 1 ? active[0] : areDistinct && namesakes.find(({ address }) => !address);
    namesakes.forEach((site, place) => {
      const mark = (areDistinct && site.address) || place + 1;
      if (site !== plain) labels.set(site.id, `${site.name} (${mark})`);
    });
  }
  return labels;
}

const rankOf = ({ archived, mergedIntoId, provisional }) =>
  (archived ? 4 : 0) + (archived && !mergedIntoId ? 2 : 0) + (provisional ? 1 : 0);

/** Which of the sites of one name, oldest first, that name stands for: one in use, a merged or an archived one. */
export const siteForName = (namesakes) => [...namesakes].sort((a, b) => rankOf(a) - rankOf(b))[0];

function createDirectory(sites) {
  const byId = new Map(sites.map((site) => [site.id, site]));
  let labels, byName;

  /** The site of that id, or the one that it was merged into. */
  function find(id) {
    const site = byId.get(id);
    return byId.get(site?.mergedIntoId) ?? site;
  }

  /**
   * `{id, name, color, colorIndex}` to show; no site or an unknown one has no name. Sites of one name are told apart.
   * A site that has been merged reads as its survivor, with its own name as `formerName`.
   */
  function siteOf(id = null) {
    const site = find(id);
    if (!site) return { id, name: null, color: colorOfSite(null) };
    labels ??= namesakeLabelsOf(sites.filter((each) => !each.mergedIntoId));
    const name = labels.get(site.id) ?? site.name;
    const former = site.id !== id && !byId.get(id).isTyped && { formerName: byId.get(id).name };
    return { id: site.id, name, color: colorOfSite(site), colorIndex: site.colorIndex, ...former };
  }

  /** The id under which a site can be chosen now, or null. */
  function usableId(id) {
    const site = find(id);
    return site && !site.archived ? site.id : null;
  }

  /** The site that a typed name reaches, if any. */
  function named(name) {
    byName ??= groupByName(sites);
    const site = siteForName(byName.get(foldForSearch(name)) ?? []);
    return site && find(site.id);
  }

  return { find, named, siteOf, usableId };
}

const directories = new WeakMap();

/** Look-ups in a team's list of sites, built once for each list. */
export function siteDirectoryOf(sites) {
  if (!directories.has(sites)) directories.set(sites, createDirectory(sites));
  return directories.get(sites);
}

/**
 * `sites` and those that a member has `typed`, `[[id, name]]`, which the server has yet to list. Each
 * `isTyped`. One whose name reaches a site in use stands for that site. The name of an archived
 * site stays a typed one here, so that it can be chosen.
 */
export function withTypedSites(sites, typed) {
  if (typed.length === 0) return sites;
  const { named, usableId } = siteDirectoryOf(sites);
  const firstIds = new Map();
  const added = typed.map(([id, name]) => {
    const key = foldForSearch(name);
    const mergedIntoId = usableId(named(name)?.id) ?? firstIds.get(key);
    if (!mergedIntoId) firstIds.set(key, id);
    return { id, name, isTyped: true, archived: Boolean(mergedIntoId), mergedIntoId };
  });
  return [...sites, ...added];
}
