import { createIndex, ownedBy, primaryKey, required } from './columns.js';

export async function up(db) {
  // One row for each export that recorded its figures. It has that export's id, and outlives it.
  await db.schema
    .createTable('recordedRanges')
    .addColumn('id', 'text', primaryKey)
    .addColumn('orgId', 'text', ownedBy('orgs'))
    .addColumn('periodStart', 'text', required)
    .addColumn('periodEnd', 'text', required)
    .addColumn('exportedAt', 'bigint', required)
    .addColumn('isWholeTeam', 'integer', required)
    .addColumn('settles', 'integer', required)
    .execute();
  await createIndex(db, 'recordedRanges', ['orgId', 'periodEnd']).execute();

  // A row for each day would make recording a month cost more than writing its file.
  await db.schema
    .createTable('recordedMonths')
    .addColumn('memberId', 'text', ownedBy('members'))
    .addColumn('month', 'text', required)
    .addColumn('records', 'text', required)
    .addPrimaryKeyConstraint('recordedMonths_key', ['memberId', 'month'])
    .execute();

  await db.schema
    .alterTable('exports')
    .addColumn('recorded', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema.alterTable('exports').addColumn('failure', 'text').execute();

  // The member's latest recorded date, so that a punch on a later one need not look anything up.
  await db.schema.alterTable('members').addColumn('recordedThrough', 'text').execute();
}
