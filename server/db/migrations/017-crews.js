import { sql } from 'kysely';

import { createIndex } from './columns.js';

const COLUMNS = {
  // `byMemberId` is the crew lead who tapped, and `byName` their name at the time.
  punches: { undoneAt: 'bigint', byMemberId: 'text', byName: 'text' },
  members: { ledCrewUntil: 'bigint' },
  // The alerts of one crew tap share a `tapId`.
  alerts: { tapId: 'text', byMemberId: 'text', byName: 'text' },
};

export async function up(db) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const [name, type] of Object.entries(columns)) {
      await db.schema.alterTable(table).addColumn(name, type).execute();
    }
  }
  await db.schema
    .alterTable('members')
    .addColumn('leadsCrew', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await createIndex(db, 'punches', ['byMemberId', 'date'])
    .where(sql.ref('byMemberId'), 'is not', null)
    .execute();
}
