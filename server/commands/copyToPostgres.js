import { sql } from 'kysely';

import { Refusal, refuseInput } from '#rules';

import { markAsMoved, openDatabase, refuseIfNoDatabase } from '../db/connect.js';
import { copySqliteToPostgres } from '../db/copy.js';
import { withDatabase } from '../db/withDatabase.js';

// A server that kept running would confirm punches that the copy does not have.
async function holdAlone(sqlite) {
  try {
    await sql`pragma busy_timeout = 0`.execute(sqlite);
    await sql`pragma locking_mode = exclusive`.execute(sqlite);
    await sqlite.transaction().execute(async () => {});
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new Refusal('conflict', 'Stop the server first. Phones keep their punches meanwhile.');
  }
}

export async function copyToPostgres({ dataDir, databaseUrl }) {
  if (!databaseUrl) refuseInput('Set DATABASE_URL to an empty PostgreSQL database.');
  refuseIfNoDatabase({ dataDir });
  const count = await withDatabase(openDatabase({ dataDir, databaseUrl }), (postgres) =>
    withDatabase(openDatabase({ dataDir }), async (sqlite) => {
      await holdAlone(sqlite);
      const copied = await copySqliteToPostgres(sqlite, postgres);
      await markAsMoved(dataDir);
      return copied;
    }),
  );
  console.log(`Copied ${count} rows. Start the server with DATABASE_URL and the same DATA_DIR.`);
}
