import { required } from './columns.js';

export async function up(db) {
  // An alert is now stored as facts. The earlier ones have only their sentence, which is kept.
  const columns = { memberName: 'text', siteName: 'text', onTheWay: 'integer', oldText: 'text' };
  for (const [name, type] of Object.entries(columns)) {
    await db.schema.alterTable('alerts').addColumn(name, type).execute();
  }
  await db
    .updateTable('alerts')
    .set((eb) => ({ oldText: eb.ref('text') }))
    .execute();
  await db.schema.alterTable('alerts').dropColumn('text').execute();

  // Always empty between transactions. The health check proves on it that a write can commit.
  await db.schema.createTable('trialWrites').addColumn('filler', 'text', required).execute();
}
