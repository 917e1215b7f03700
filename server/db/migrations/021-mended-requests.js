export async function up(db) {
  await db.schema.alterTable('requests').addColumn('replacedBy', 'text').execute();
  await db.schema.alterTable('requests').addColumn('gainedMin', 'integer').execute();
}
