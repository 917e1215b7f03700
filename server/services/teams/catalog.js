import { randomUUID } from 'node:crypto';

import { fields, refuseInput } from '#rules';

import { toRow } from '../../db/rows.js';
import { asSent, readFields } from '../../input/fields.js';
import { idTaken, notFound } from '../../input/refusals.js';
import { listSites, listVehicles, toSite, toVehicle } from '../../queries/catalog.js';
import { raiseCatalogVersion } from '../common/catalogVersion.js';

/** A team's list of named things that punches point at, so they are archived and never deleted. */
function createList({ table, noun, readers, check, toItem, list }) {
  const findRow = (db, id) =>
    db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

  async function insertRow(trx, orgId, id, values) {
    const { count } = await trx
      .selectFrom(table)
      .select((eb) => eb.fn.countAll().as('count'))
      .where('orgId', '=', orgId)
      .executeTakeFirst();
    await trx
      .insertInto(table)
      .values({ archived: 0, ...values, id, orgId, ordinal: count })
      .execute();
  }

  const save = ({ db, clock }, { orgId, id, body, mayCreate }) =>
    db.transaction().execute(async (trx) => {
      await raiseCatalogVersion(trx, orgId, clock());
      const stored = await findRow(trx, id);
      if (stored?.orgId !== orgId && !mayCreate) throw notFound(noun);
      if (stored && stored.orgId !== orgId) throw idTaken();

      const values = toRow(readFields(body, { ...readers, archived: asSent }));
      if (stored) {
        await trx
          .updateTable(table)
          .set({ name: stored.name, ...values })
          .where('id', '=', id)
          .execute();
      } else {
        await insertRow(trx, orgId, id, values);
      }
      const item = toItem(await findRow(trx, id));
      check?.(item);
      return item;
    });

  return {
    list,
    /** A repeated `body.id` is a retry, perhaps of a mended form: it changes the first one. */
    create: (context, orgId, body) =>
      save(context, { orgId, id: body.id ?? randomUUID(), body, mayCreate: true }),
    change: (context, orgId, id, body) => save(context, { orgId, id, body }),
  };
}

export const sites = createList({
  table: 'sites',
  noun: 'site',
  readers: { name: fields.siteName, address: fields.address, lat: fields.lat, lng: fields.lng },
  check({ lat, lng }) {
    if ((lat === null) !== (lng === null)) refuseInput('Give both latitude and longitude.');
  },
  toItem: toSite,
  list: listSites,
});

export const vehicles = createList({
  table: 'vehicles',
  noun: 'vehicle',
  readers: { name: fields.vehicleName, plate: fields.plate },
  toItem: toVehicle,
  list: listVehicles,
});
