const HOUR = 3_600_000;

const addList = (db, table, name) =>
  db.schema
    .alterTable(table)
    .addColumn(name, 'text', (column) => column.notNull().defaultTo('[]'))
    .execute();

export async function up(db) {
  await addList(db, 'members', 'hoursHistory');
  await addList(db, 'orgs', 'earlierClosings');

  // A standing now carries its shift's limits. Until now they were the same for everyone.
  const members = await db
    .selectFrom('members')
    .select(['id', 'standing'])
    .where('standing', '!=', 'null')
    .execute();
  for (const { id, standing } of members) {
    const shift = JSON.parse(standing);
    const limits = { longAt: shift.start + 12 * HOUR, overdueAt: shift.start + 16 * HOUR };
    await db
      .updateTable('members')
      .set({ standing: JSON.stringify({ ...shift, ...limits }) })
      .where('id', '=', id)
      .execute();
  }
}
