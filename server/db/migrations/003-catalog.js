import { createIndex, ownedBy, primaryKey, required } from './columns.js';

const createListTable = (db, table) =>
  db.schema
    .createTable(table)
    .addColumn('id', 'text', primaryKey)
    .addColumn('orgId', 'text', ownedBy('orgs'))
    .addColumn('ordinal', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('archived', 'integer', required);

export async function up(db) {
  await createListTable(db, 'sites')
    .addColumn('address', 'text')
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .execute();
  await createIndex(db, 'sites', ['orgId', 'ordinal']).unique().execute();

  await createListTable(db, 'vehicles').addColumn('plate', 'text').execute();
  await createIndex(db, 'vehicles', ['orgId', 'ordinal']).unique().execute();
}
