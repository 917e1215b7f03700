import { sql } from 'kysely';

import { createIndex } from './columns.js';

// The crew lead who asked. Null for a member's own request.
export async function up(db) {
  await db.schema.alterTable('requests').addColumn('byMemberId', 'text').execute();
  await createIndex(db, 'requests', ['byMemberId', 'date'])
    .where(sql.ref('byMemberId'), 'is not', null)
    .execute();
}
