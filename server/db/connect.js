import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { Kysely, Migrator } from 'kysely';

import { Refusal } from '#rules';

import { migrations } from './migrations/index.js';

export const SQLITE_FILE = 'attendance.sqlite';

async function loadDialect({ dataDir, databaseUrl }) {
  if (databaseUrl) return (await import('./postgres.js')).postgresDialect(databaseUrl);
  return (await import('./sqlite.js')).sqliteDialect(join(dataDir, SQLITE_FILE));
}

async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  // Kysely compares the lists of migrations before it changes anything.
  if (/previously executed migration .* is missing/.test(error.message)) {
    throw new Refusal(
      'newer_database',
      'This database was written by a newer release and has been left untouched. Install that release to use it.',
    );
  }
  throw error;
}

/** A migrated database: PostgreSQL at `databaseUrl`, or else SQLite in `dataDir`. */
export async function openDatabase(config) {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const db = new Kysely({ dialect: await loadDialect(config) });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
