import { sql } from 'kysely';

import { createIndex, ownedBy, primaryKey, required } from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('orgs')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('closingDay', 'integer', required)
    .addColumn('hoursHistory', 'text', required)
    .addColumn('scheduleEnabled', 'integer', required)
    .addColumn('locationEnabled', 'integer', required)
    .addColumn('travelEnabled', 'integer', required)
    .addColumn('catalogVersion', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  // An invite outlives a discarded team, so that its code is never issued again.
  await db.schema
    .createTable('invites')
    .addColumn('id', 'text', primaryKey)
    .addColumn('orgId', 'text', (column) => column.references('orgs.id').onDelete('set null'))
    .addColumn('code', 'text', (column) => column.notNull().unique())
    .addColumn('createdBy', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('revoked', 'integer', required)
    .execute();
  await createIndex(db, 'invites', ['orgId']).execute();

  await db.schema
    .createTable('members')
    .addColumn('id', 'text', primaryKey)
    .addColumn('orgId', 'text', ownedBy('orgs'))
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('inviteId', 'text', (column) => column.references('invites.id'))
    .addColumn('displayName', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('active', 'integer', required)
    .addColumn('notifyTeamPunches', 'integer', required)
    .addColumn('joinedAt', 'bigint', required)
    .addColumn('deactivatedAt', 'bigint')
    .execute();
  await createIndex(db, 'members', ['orgId']).execute();
  await createIndex(db, 'members', ['userId', 'orgId']).unique().execute();
  await createIndex(db, 'members', ['userId']).unique().where(sql.ref('active'), '=', 1).execute();
}
