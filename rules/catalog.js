import { fields, refuseInput } from './fields.js';

// A team's catalog is its sites, its vehicles and the work types that its schedule names.

export const MAX_SITES = 20_000;
export const MAX_VEHICLES = 2000;
// Counted over a month, since a phone with no signal sends the sites of many days at once.
export const MAX_NAMED_SITES = 600;
export const NAMED_SITES_DAYS = 30;

const archived = { type: 'boolean', read: (isArchived) => isArchived };

function provisional(isProvisional) {
  if (isProvisional) refuseInput('site:not_provisional');
  return false;
}

/** What an admin may set on a site: each field's JSON type, whether it may be null, and its reader. */
export const SITE_FIELDS = {
  name: { type: 'string', read: fields.siteName },
  address: { type: 'string', optional: true, read: fields.address },
  lat: { type: 'number', optional: true, read: fields.lat },
  lng: { type: 'number', optional: true, read: fields.lng },
  archived,
  provisional: { type: 'boolean', read: provisional },
};

export const VEHICLE_FIELDS = {
  name: { type: 'string', read: fields.vehicleName },
  plate: { type: 'string', optional: true, read: fields.plate },
  archived,
};

export const readersOf = (table) =>
  Object.fromEntries(Object.entries(table).map(([name, { read }]) => [name, read]));

export function checkPosition({ lat, lng }) {
  if ((lat === null) !== (lng === null)) refuseInput('position:half');
}

/** Keeps the sum over every row exact in a JavaScript number. */
export const CHECKSUM_MODULUS = 1_000_000_007;

/** Of rows that each have a `version`. The server works out the same sum in SQL. */
export const checksumOf = (items) =>
  items.reduce((sum, { version }) => sum + (version % CHECKSUM_MODULUS) + 1, 0);

function withChanges(items, changes) {
  if (changes.length === 0) return items;
  return [...new Map([...items, ...changes].map((item) => [item.id, item])).values()];
}

/**
 * A phone's catalog, `{catalogVersion, sites, vehicles, workTypes}`, after a reply of `GET /sync`.
 * `saved` is the phone's profile. Null if the reply's changes do not fit it, as after a restore:
 * the whole catalog must then be asked for.
 */
export function catalogAfter(saved, reply) {
  const { catalogVersion, sites, vehicles, workTypes = {} } = reply.sites ? reply : saved;
  const changes = reply.catalogChanges;
  if (!changes) return { catalogVersion, sites, vehicles, workTypes };
  const next = {
    catalogVersion: reply.catalogVersion,
    sites: withChanges(sites, changes.sites),
    vehicles: withChanges(vehicles, changes.vehicles),
    workTypes: { ...workTypes },
  };
  for (const { id } of changes.sites) delete next.workTypes[id];
  Object.assign(next.workTypes, changes.workTypes);
  const fits =
    saved.org.scheduleEnabled === reply.org.scheduleEnabled &&
    checksumOf(next.sites) + checksumOf(next.vehicles) === changes.checksum;
  return fits ? next : null;
}
