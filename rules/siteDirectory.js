import { colorOfSite, NO_SITE_NAME } from './palette.js';
import { foldForSearch } from './text.js';

// Another admin may have added it since this phone last fetched the lists.
export const NOT_YET_KNOWN = 'Not synced yet';

/** A map from the id of each site that shares its name to the name with its address, or else a number. */
function namesakeLabelsOf(sites) {
  const byName = new Map();
  for (const site of sites) {
    const key = foldForSearch(site.name);
    if (byName.has(key)) byName.get(key).push(site);
    else byName.set(key, [site]);
  }
  const labels = new Map();
  for (const namesakes of byName.values()) {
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

function createDirectory(sites) {
  const byId = new Map(sites.map((site) => [site.id, site]));
  let labels;

  /** The site of that id, or the one that it was merged into. */
  function find(id) {
    const site = byId.get(id);
    return byId.get(site?.mergedIntoId) ?? site;
  }

  /** `{id, name, color, colorIndex}` to show, for "No site" too. Sites of one name are told apart. */
  function siteOf(id = null) {
    const site = find(id);
    if (!site) return { id, name: id ? NOT_YET_KNOWN : NO_SITE_NAME, color: colorOfSite(null) };
    labels ??= namesakeLabelsOf(sites.filter((each) => !each.mergedIntoId));
    const name = labels.get(site.id) ?? site.name;
    return { id: site.id, name, color: colorOfSite(site), colorIndex: site.colorIndex };
  }

  /** The id under which a site can be chosen now, or null. */
  function usableId(id) {
    const site = find(id);
    return site && !site.archived ? site.id : null;
  }

  return { find, siteOf, usableId };
}

const directories = new WeakMap();

/** Look-ups in a team's list of sites, built once for each list. */
export function siteDirectoryOf(sites) {
  if (!directories.has(sites)) directories.set(sites, createDirectory(sites));
  return directories.get(sites);
}

/**
 * `sites` and those that a member has `typed`, `[[id, name]]`, which the server has yet to list. Each
 * `isTyped`. As on the server, one with the name of an active site stands for that site.
 */
export function withTypedSites(sites, typed) {
  if (typed.length === 0) return sites;
  const all = [...sites];
  for (const [id, name] of typed) {
    const key = foldForSearch(name);
    const same = all.find((site) => !site.archived && foldForSearch(site.name) === key);
    all.push({ id, name, isTyped: true, archived: Boolean(same), mergedIntoId: same?.id });
  }
  return all;
}
