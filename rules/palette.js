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

export const NO_SITE_NAME = 'No site';

/** A site's `colorIndex` is its place in the team's order of creation, so it never changes. */
export const colorOfSite = (site) =>
  site ? SITE_COLORS[site.colorIndex % SITE_COLORS.length] : NO_SITE_COLOR;
