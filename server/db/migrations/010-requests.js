import { sql } from 'kysely';

import { createIndex, ownedBy, primaryKey, required } from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('requests')
    .addColumn('id', 'text', primaryKey)
    .addColumn('memberId', 'text', ownedBy('members'))
    .addColumn('orgId', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('changes', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('askedAt', 'bigint', required)
    .addColumn('answeredAt', 'bigint')
    .addColumn('answeredBy', 'text')
    .addColumn('declineReason', 'text')
    .execute();
  await createIndex(db, 'requests', ['memberId', 'date']).execute();
  await createIndex(db, 'requests', ['orgId', 'state', 'askedAt']).execute();
  await createIndex(db, 'days', ['orgId', 'date'])
    .where(sql.ref('marks'), '!=', sql.lit('[]'))
    .execute();
}
