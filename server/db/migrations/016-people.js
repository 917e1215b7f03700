import { sql } from 'kysely';

import { createIndex } from './columns.js';

// A member may have no account. SQLite cannot loosen a column, so another takes its place.
async function makeAccountOptional(db) {
  const members = () => db.schema.alterTable('members');
  await db.schema.dropIndex('members_userId_orgId').execute();
  await db.schema.dropIndex('members_userId').execute();
  await members().renameColumn('userId', 'requiredUserId').execute();
  await members()
    .addColumn('userId', 'text', (column) => column.references('users.id'))
    .execute();
  await db
    .updateTable('members')
    .set({ userId: sql.ref('requiredUserId') })
    .execute();
  await members().dropColumn('requiredUserId').execute();
  await createIndex(db, 'members', ['userId', 'orgId']).unique().execute();
  await createIndex(db, 'members', ['userId']).unique().where(sql.ref('active'), '=', 1).execute();
}

export async function up(db) {
  await makeAccountOptional(db);
  // The person whom an invite is for. Members refer to invites, so a key back would make a cycle.
  await db.schema.alterTable('invites').addColumn('memberId', 'text').execute();
  await db.schema.alterTable('invites').addColumn('usedAt', 'bigint').execute();
  await db.schema.alterTable('users').addColumn('passwordChangeId', 'text').execute();
}
