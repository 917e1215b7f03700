import { distinctColorsOf } from '@team-attendance/rules';

/**
 * `siteOf` (see useNames) for a view that shows several sites together, so that no two share a
 * colour. `items` each have a `siteId`: a day's `segments`, or a day's or period's `sites`.
 */
export function distinctSites(siteOf, items) {
  const sites = items.map(({ siteId }) => siteOf(siteId)).filter(({ id }) => id);
  const colors = distinctColorsOf(sites);
  return (siteId) => {
    const site = siteOf(siteId);
    return { ...site, color: colors.get(site.id) ?? site.color };
  };
}
