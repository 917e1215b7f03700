import { sql } from 'kysely';

import { createIndex, ownedBy, primaryKey, required } from './columns.js';

const indexTaggedPunches = (db, columns) =>
  createIndex(db, 'punches', columns)
    .where(sql.ref('workType'), 'is not', null)
    .where(sql.ref('rejectReason'), 'is', null);

export async function up(db) {
  await db.schema
    .createTable('scheduleItems')
    .addColumn('id', 'text', primaryKey)
    .addColumn('orgId', 'text', ownedBy('orgs'))
    .addColumn('siteId', 'text', ownedBy('sites'))
    .addColumn('workType', 'text', required)
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('color', 'text')
    .addColumn('sortOrder', 'integer', required)
    .addColumn('lastShiftId', 'text')
    .addColumn('lastShiftDays', 'integer')
    .execute();
  await createIndex(db, 'scheduleItems', ['orgId', 'siteId']).execute();

  // Partial, so that a punch with no work type pays nothing for them.
  await indexTaggedPunches(db, ['siteId', 'workType', 'date']).execute();
  await indexTaggedPunches(db, ['orgId'])
    .where(sql.ref('siteId'), 'is', null)
    .where(sql.ref('type'), '=', 'arrive')
    .execute();
}
