import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { FileMigrationProvider, Kysely, Migrator } from 'kysely';

import { Refusal } from '#rules';

export const SQLITE_FILE = 'attendance.sqlite';

async function loadDialect({ dataDir, databaseUrl }) {
  if (databaseUrl) return (await import('./postgres.js')).postgresDialect(databaseUrl);
  return (await import('./sqlite.js')).sqliteDialect(join(dataDir, SQLITE_FILE));
}

// Applied in the order of their names. Each is imported by URL, since Windows refuses a path.
const provider = new FileMigrationProvider({
  fs,
  path: { join: (...parts) => pathToFileURL(join(...parts)).href },
  migrationFolder: join(import.meta.dirname, 'migrations'),
});

async function migrate(db) {
  const migrator = new Migrator({ db, provider });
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

/** PostgreSQL at `databaseUrl`, or else SQLite in `dataDir`, as it is. */
export const connect = async (config) => new Kysely({ dialect: await loadDialect(config) });

/** For commands, which would otherwise work on a new, empty database after a slip in DATA_DIR. */
export function refuseIfNoDatabase({ dataDir, databaseUrl }) {
  if (databaseUrl || existsSync(join(dataDir, SQLITE_FILE))) return;
  throw new Refusal('not_found', `There is no database in ${dataDir}. Set DATA_DIR.`);
}

/** The database, created or migrated as needed. */
export async function openDatabase(config) {
  await fs.mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const db = await connect(config);
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
