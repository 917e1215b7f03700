import data from 'moment-timezone/data/packed/latest.json' with { type: 'json' };
import moment from 'moment-timezone/moment-timezone.js';

// The library's usual entry reads all 600 zones, which holds up a slow phone's launch. Only choosing
// a zone needs them all.

function everyZone() {
  if (!moment.tz.dataVersion) moment.tz.load(data);
  return moment.tz;
}

export const timeZoneNames = () => everyZone().names();

/** The IANA spelling of a zone's name, or null if there is no such zone. */
export const canonicalTimeZone = (name) => everyZone().zone(name)?.name ?? null;

const unpacked = new Map();

/** The clock rules of a zone, by its IANA spelling. A link, `Source|Name`, shares another's rules. */
export function zoneNamed(name) {
  if (!unpacked.has(name)) {
    const source = data.links.find((link) => link.endsWith(`|${name}`))?.split('|')[0] ?? name;
    const packed = data.zones.find((zone) => zone.startsWith(`${source}|`));
    if (!packed) throw new RangeError(`There is no time zone named ${name}`);
    unpacked.set(name, new moment.tz.Zone(packed));
  }
  return unpacked.get(name);
}
