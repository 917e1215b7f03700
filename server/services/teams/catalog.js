import { randomUUID } from 'node:crypto';

import {
  checkPosition,
  foldForSearch,
  MAX_SITES,
  MAX_VEHICLES,
  readersOf,
  Refusal,
  SITE_FIELDS,
  VEHICLE_FIELDS,
} from '#rules';

import { toRow } from '../../db/rows.js';
import { readFields } from '../../input/fields.js';
import { idTaken, notFound } from '../../input/refusals.js';
import { finishRecounts, requestRecount } from '../../punchLog/index.js';
import { listSites, listVehicles, nextOrdinal, toSite, toVehicle } from '../../queries/catalog.js';
import { raiseCatalogVersion } from '../common/catalogVersion.js';
import { createTurns } from '../common/turns.js';

// A full list takes megabytes, so a team's are read one at a time.
const inTurn = createTurns();

// Only a phone's copy of the catalog needs these.
const published = ({ version, mergedIntoId, ...item }) => item;

/** A team's list of named things that punches point at, so they are archived and never deleted. */
function createList({ table, thing, fields, max, whenFull, derive, check, follow, toItem, list }) {
  const readers = readersOf(fields);
  const findRow = (db, id) =>
    db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

  const read = async (db, id) => published(toItem(await findRow(db, id)));

  async function insertRow(trx, orgId, id, values) {
    const ordinal = await nextOrdinal(trx, table, orgId);
    if (ordinal >= max) {
      throw new Refusal('conflict', whenFull, { max });
    }
    await trx
      .insertInto(table)
      .values({ archived: 0, ...values, id, orgId, ordinal })
      .execute();
  }

  const store = ({ db, clock }, { orgId, id, body, mayCreate }) =>
    db.transaction().execute(async (trx) => {
      const version = await raiseCatalogVersion(trx, orgId, clock());
      const stored = await findRow(trx, id);
      if (stored?.orgId !== orgId && !mayCreate) throw notFound(thing);
      if (stored && stored.orgId !== orgId) throw idTaken();
      if (stored?.mergedIntoId) {
        throw new Refusal('conflict', 'site:merged');
      }

      const typed = readFields(body, readers);
      const values = toRow({ ...typed, ...derive?.({ ...stored, ...typed }, typed), version });
      if (stored) await trx.updateTable(table).set(values).where('id', '=', id).execute();
      else await insertRow(trx, orgId, id, values);
      const item = await read(trx, id);
      check?.(item);
      if (stored) await follow?.(trx, stored, item);
      return item;
    });

  async function save(context, terms) {
    const item = await store(context, terms);
    if (follow) await finishRecounts(context, { orgId: terms.orgId });
    return item;
  }

  return {
    fields,
    read,
    list: async (db, orgId) =>
      (await inTurn([orgId], () => list(db, orgId)))
        .filter((item) => !item.mergedIntoId)
        .map(published),
    /** A repeated `body.id` is a retry, perhaps of a mended form: it changes the first one. */
    create: (context, orgId, body) =>
      save(context, { orgId, id: body.id ?? randomUUID(), body, mayCreate: true }),
    change: (context, orgId, id, body) => save(context, { orgId, id, body }),
  };
}

/** A pin that is put right clears the flags of the clock-ins that were made there. */
async function followPin(trx, before, { id: siteId, lat, lng }) {
  if (before.lat === null || (before.lat === lat && before.lng === lng)) return;
  const cause = { op: 'repin', byMemberId: null, siteId, pin: { lat, lng } };
  await requestRecount(trx, { orgId: before.orgId }, cause);
}

export const sites = createList({
  table: 'sites',
  thing: 'site',
  whenFull: 'site:too_many',
  fields: SITE_FIELDS,
  max: MAX_SITES,
  // Archiving a new site is an admin's answer too, so no punch brings it back.
  derive: ({ name }, { archived }) => ({
    nameKey: foldForSearch(name),
    ...(archived !== undefined && { provisional: false }),
  }),
  check: checkPosition,
  follow: followPin,
  toItem: toSite,
  list: listSites,
});

export const vehicles = createList({
  table: 'vehicles',
  thing: 'vehicle',
  whenFull: 'vehicle:too_many',
  fields: VEHICLE_FIELDS,
  max: MAX_VEHICLES,
  toItem: toVehicle,
  list: listVehicles,
});
