import { ownedBy, primaryKey, required } from './columns.js';

export const up = (db) =>
  db.schema
    .createTable('exports')
    .addColumn('id', 'text', primaryKey)
    .addColumn('orgId', 'text', ownedBy('orgs'))
    .addColumn('type', 'text', required)
    .addColumn('format', 'text', required)
    .addColumn('periodStart', 'text', required)
    .addColumn('periodEnd', 'text', required)
    .addColumn('createdBy', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('state', 'text', required)
    .addColumn('rowCount', 'integer', required)
    .addColumn('aliveAt', 'bigint', required)
    .execute();
