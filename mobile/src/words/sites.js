import { t } from '@lingui/core/macro';

import { formatDate, formatDuration } from './format';

/** A site's address, unless its `name` holds it already, to tell it from a namesake. */
export const addressBeside = (name, address) => (name.endsWith(`(${address})`) ? null : address);

/** What stands for no site, or for a site or vehicle that this phone has yet to hear of. */
export const nameOfUnknown = (id) => (id ? t`Not synced yet` : t`No site`);

/** Who named a new site, when, and its time so far. */
export function describeNaming({ namedByName: name, namedOn, minutes }) {
  const [date, duration] = [formatDate(namedOn, 'monthDay'), formatDuration(minutes)];
  return [t`Named by ${name} on ${date}`, minutes > 0 ? t`${duration} so far` : t`No time`].join(
    '\n',
  );
}

/** What a merge of `from` into `into` does. Each has a `name`, and any `address` and `lat`. */
export function describeMerge(from, into) {
  const [merged, kept, address] = [from.name, into.name, into.address || from.address];
  const isOtherAddress = from.address && from.address !== into.address;
  return [
    t`All the time and the schedule of ${merged} move there, and it leaves the list.`,
    isOtherAddress &&
      (into.address
        ? t`${kept} keeps its own address, ${address}.`
        : t`${kept} gets the address ${address}.`),
    from.lat !== null &&
      (into.lat === null ? t`The pin moves there too.` : t`${kept} keeps its own pin.`),
    t`This cannot be undone.`,
  ]
    .filter(Boolean)
    .join(' ');
}
