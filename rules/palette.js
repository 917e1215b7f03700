// Shared so that exported files keep the colours of the screen. White text passes 4.5:1 on each.
const SITE_COLORS = [
  '#1D4ED8',
  '#0F766E',
  '#7E22CE',
  '#C2410C',
  '#BE185D',
  '#4D7C0F',
  '#0369A1',
  '#A16207',
  '#4338CA',
  '#9F1239',
  '#166534',
  '#78350F',
];
const NO_SITE_COLOR = '#64748B';

/** A site's `colorIndex` is its place in the team's order of creation, so it never changes. */
export const colorOfSite = (site) =>
  site ? SITE_COLORS[(site.colorIndex ?? 0) % SITE_COLORS.length] : NO_SITE_COLOR;

/**
 * A map from the id of each of `sites` to a colour that none of the others has, for as long as the
 * palette lasts. The oldest site of each colour keeps it.
 */
export function distinctColorsOf(sites) {
  // A site that has yet to reach the server has no index.
  const ageOf = ({ colorIndex }) => colorIndex ?? Number.MAX_SAFE_INTEGER;
  const oldestFirst = [...sites].sort((a, b) => ageOf(a) - ageOf(b));
  const spare = SITE_COLORS.filter((color) => !sites.some((site) => colorOfSite(site) === color));
  const colors = new Map();
  const taken = new Set();
  for (const site of oldestFirst) {
    if (colors.has(site.id)) continue;
    const own = colorOfSite(site);
    colors.set(site.id, taken.has(own) ? (spare.shift() ?? own) : own);
    taken.add(own);
  }
  return colors;
}
