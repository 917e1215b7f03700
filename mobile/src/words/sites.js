import { formatDate, formatDuration } from './format';

/** A site's address, unless its `name` holds it already, to tell it from a namesake. */
export const addressBeside = (name, address) => (name.endsWith(`(${address})`) ? null : address);

/** Who named a new site, when, and its time so far. */
export function describeNaming({ namedByName, namedOn, minutes }) {
  const date = formatDate(namedOn, 'monthDay');
  return minutes > 0
    ? `Named by ${namedByName} on ${date}\n${formatDuration(minutes)} so far`
    : `Named by ${namedByName} on ${date}\nNo time`;
}

/** What a merge of `from` into `into` does. Each has a `name`, and any `address` and `lat`. */
export const describeMerge = (from, into) =>
  [
    `All the time and the schedule of ${from.name} move there, and it leaves the list.`,
    from.address && !into.address && `${into.name} gets the address ${from.address}.`,
    from.address &&
      into.address &&
      from.address !== into.address &&
      `${into.name} keeps its own address, ${into.address}.`,
    from.lat !== null && into.lat === null && 'The pin moves there too.',
    from.lat !== null && into.lat !== null && `${into.name} keeps its own pin.`,
    'This cannot be undone.',
  ]
    .filter(Boolean)
    .join(' ');
