// What Excel files and printed pages share. The values follow the app's theme.

export const INK = '#0F172A';
export const WHITE = '#FFFFFF';
export const HEADER_FILL = '#0B2253';
export const TOTAL_FILL = '#EEF4FF';
export const RULE_COLOR = '#CBD5E1';

export const DAYS_PER_PAGE = 31;

const channelsOf = (color) => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));

/** White or dark text, whichever reads on `fill`. */
export function inkOn(fill) {
  const [red, green, blue] = channelsOf(fill);
  return red * 0.299 + green * 0.587 + blue * 0.114 < 140 ? WHITE : INK;
}

/** A pale form of `color`, as a ground for dark text. */
export function tintOf(color) {
  const paler = (channel) => Math.round(255 - (255 - channel) * 0.16).toString(16);
  return `#${channelsOf(color).map(paler).join('')}`;
}
