import { sql } from 'kysely';

let count = 0;

/** Copies every table of a server on SQLite. Resolves with a function that puts the copy back. */
export async function backUp({ db }) {
  const names = (await db.introspection.getTables()).map(({ name }) => name);
  const tables = names.map((name) => [sql.id(name), sql.id(`backup${++count}`)]);
  for (const [table, copy] of tables) {
    await sql`create temp table ${copy} as select * from ${table}`.execute(db);
  }
  return () =>
    db.transaction().execute(async (trx) => {
      await sql`pragma defer_foreign_keys = on`.execute(trx);
      for (const [table] of tables) await sql`delete from ${table}`.execute(trx);
      for (const [table, copy] of tables) {
        await sql`insert into ${table} select * from ${copy}`.execute(trx);
      }
    });
}
