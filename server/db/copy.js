import { sql } from 'kysely';

import { Refusal } from '#rules';

// SQLite takes 32,766 values in a statement, so this suits tables of up to 65 columns.
const ROWS_PER_INSERT = 500;

/** Every table of a SQLite database, each after those that it refers to. */
async function tablesInOrder(sqlite) {
  const ordered = new Set();
  async function visit(table) {
    if (ordered.has(table)) return;
    const { rows } = await sql`select "table" from pragma_foreign_key_list(${table})`.execute(
      sqlite,
    );
    for (const { table: parent } of rows) if (parent !== table) await visit(parent);
    ordered.add(table);
  }
  for (const { name } of await sqlite.introspection.getTables()) await visit(name);
  return [...ordered];
}

async function* readSqlite(trx, table) {
  let rows = [];
  for await (const row of trx.selectFrom(table).selectAll().stream()) {
    if (rows.push(row) < ROWS_PER_INSERT) continue;
    yield rows;
    rows = [];
  }
  if (rows.length > 0) yield rows;
}

async function* readPostgres(trx, table) {
  await sql`declare copied cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(ROWS_PER_INSERT)} from copied`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copied`.execute(trx);
}

async function releaseOf(db) {
  const rows = await db.selectFrom('kysely_migration').select('name').orderBy('name').execute();
  return rows.map(({ name }) => name).join();
}

/** All or nothing. Resolves with the number of rows copied. */
const copyTables = ({ tables, source, read, target }) =>
  target.transaction().execute(async (trx) => {
    if ((await releaseOf(source)) !== (await releaseOf(trx))) {
      throw new Refusal('conflict', 'Run this command from the same release as the server.');
    }
    if (await trx.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
      throw new Refusal('conflict', 'The target database already has accounts. Use an empty one.');
    }
    let count = 0;
    for (const table of tables) {
      // Migrations put rows of their own in some tables.
      await trx.deleteFrom(table).execute();
      for await (const rows of read(source, table)) {
        await trx.insertInto(table).values(rows).execute();
        count += rows.length;
      }
    }
    return count;
  });

export async function copySqliteToPostgres(sqlite, postgres) {
  const tables = await tablesInOrder(sqlite);
  return copyTables({ tables, source: sqlite, read: readSqlite, target: postgres });
}

/** Reads one snapshot, so servers may go on writing. */
export async function copyPostgresToSqlite(postgres, sqlite) {
  const tables = await tablesInOrder(sqlite);
  return postgres
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((source) => copyTables({ tables, source, read: readPostgres, target: sqlite }));
}
