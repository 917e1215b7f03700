import { sql } from 'kysely';

import { foldForSearch } from '#rules';

import { createIndex, ownedBy, required } from './columns.js';

const zero = (column) => column.notNull().defaultTo(0);

const addColumn = (db, table, ...column) =>
  db.schema
    .alterTable(table)
    .addColumn(...column)
    .execute();

export async function up(db) {
  // The team's catalog version at the row's last change, so that phones pull only what is newer.
  for (const table of ['sites', 'vehicles']) await addColumn(db, table, 'version', 'bigint', zero);

  await addColumn(db, 'sites', 'nameKey', 'text');
  for (const { id, name } of await db.selectFrom('sites').select(['id', 'name']).execute()) {
    await db
      .updateTable('sites')
      .set({ nameKey: foldForSearch(name) })
      .where('id', '=', id)
      .execute();
  }
  await createIndex(db, 'sites', ['orgId', 'nameKey']).execute();

  await addColumn(db, 'sites', 'provisional', 'integer', zero);
  await addColumn(db, 'sites', 'namedBy', 'text');
  await addColumn(db, 'sites', 'namedOn', 'text');
  await createIndex(db, 'sites', ['namedBy', 'namedOn'])
    .where(sql.ref('namedBy'), 'is not', null)
    .execute();

  await addColumn(db, 'sites', 'mergedIntoId', 'text');

  // Partial, so that a punch with no fix pays nothing for it.
  await createIndex(db, 'punches', ['distanceSiteId', 'date'])
    .where(sql.ref('distanceSiteId'), 'is not', null)
    .execute();

  // A JSON list of the tags, besides its work type, that draw an item's actual bar.
  await addColumn(db, 'scheduleItems', 'otherNames', 'text', (column) =>
    column.notNull().defaultTo('[]'),
  );

  // The ids that phones have made up for sites which are stored under another.
  await db.schema
    .createTable('siteAliases')
    .addColumn('orgId', 'text', ownedBy('orgs'))
    .addColumn('id', 'text', required)
    .addColumn('siteId', 'text', ownedBy('sites'))
    .addPrimaryKeyConstraint('siteAliases_key', ['orgId', 'id'])
    .execute();
  await createIndex(db, 'siteAliases', ['siteId']).execute();
}
