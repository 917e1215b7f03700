export async function up(db) {
  await db.schema
    .alterTable('notes')
    .addColumn('writtenAt', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
}
