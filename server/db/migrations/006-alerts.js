import { sql } from 'kysely';

import { createIndex, ownedBy, required } from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('alerts')
    .addColumn('recipientId', 'text', ownedBy('members'))
    .addColumn('punchId', 'text', required)
    .addColumn('ordinal', 'bigint', required)
    .addColumn('memberId', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('deviceTime', 'bigint', required)
    .addColumn('text', 'text', required)
    .addPrimaryKeyConstraint('alerts_key', ['recipientId', 'punchId'])
    .execute();
  await createIndex(db, 'alerts', ['recipientId', 'ordinal']).execute();

  await db.schema
    .createTable('alertDevices')
    .addColumn('memberId', 'text', ownedBy('members'))
    .addColumn('token', 'text', required)
    .addColumn('deliveredUpTo', 'bigint', required)
    .addPrimaryKeyConstraint('alertDevices_key', ['memberId', 'token'])
    .execute();

  // Every clock-in asks who wants to hear of it.
  await createIndex(db, 'members', ['orgId', 'notifyTeamPunches'])
    .where(sql.ref('notifyTeamPunches'), '=', 1)
    .execute();
}
