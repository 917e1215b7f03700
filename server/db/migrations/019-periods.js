const addText = (db, name, initial) =>
  db.schema
    .alterTable('orgs')
    .addColumn(name, 'text', (column) => column.notNull().defaultTo(initial))
    .execute();

export async function up(db) {
  await addText(db, 'payPeriod', 'monthly');
  await addText(db, 'periodAnchor', '2024-01-01');
  await addText(db, 'earlierWeeks', '[]');
  await addText(db, 'upgrades', '[]');

  // Until now a format of the stored days was their rules version.
  await db.schema.alterTable('daysFormat').addColumn('rulesVersion', 'integer').execute();
  await db
    .updateTable('daysFormat')
    .set((eb) => ({ rulesVersion: eb.ref('format') }))
    .execute();
}
