import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { FileMigrationProvider, Kysely, Migrator } from 'kysely';

import { Refusal } from '#rules';

import { withDatabase } from './withDatabase.js';

export const SQLITE_FILE = 'attendance.sqlite';

// Its presence says that the SQLite file beside it is out of date. A backup leaves it behind.
const movedMarkIn = (dataDir) => join(dataDir, `${SQLITE_FILE}.moved`);

function refuseIfMoved(dataDir) {
  if (!existsSync(movedMarkIn(dataDir))) return;
  throw new Refusal(
    'moved_database',
    `The data in ${dataDir} has moved to PostgreSQL, and its SQLite file is out of date. Set DATABASE_URL.
To return to SQLite, run "team-attendance backup FOLDER" with DATABASE_URL set, and use FOLDER as DATA_DIR.
To use the old file and lose all that came after the move, delete ${movedMarkIn(dataDir)}.`,
  );
}

export const markAsMoved = (dataDir) =>
  fs.writeFile(movedMarkIn(dataDir), 'This database has moved to PostgreSQL.\n', { flush: true });

async function loadDialect({ dataDir, databaseUrl, queryTimeout }) {
  if (databaseUrl) {
    return (await import('./postgres.js')).postgresDialect(databaseUrl, queryTimeout);
  }
  refuseIfMoved(dataDir);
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
  const { error, results } = await migrator.migrateToLatest();
  if (!error) return results.length > 0 && db.afterUpgrade();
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
export async function connect(config) {
  const dialect = await loadDialect(config);
  const db = new Kysely({ dialect });
  return Object.assign(db, {
    /** Clears the older versions of rows that the database keeps after a commit. */
    dropErasedAccounts: () => dialect.dropErasedAccounts(db),
    afterUpgrade: () => dialect.afterUpgrade?.(db),
  });
}

/** For commands, which would otherwise work on a new, empty database after a slip in DATA_DIR. */
export function refuseIfNoDatabase({ dataDir, databaseUrl }) {
  if (databaseUrl) return;
  refuseIfMoved(dataDir);
  if (existsSync(join(dataDir, SQLITE_FILE))) return;
  throw new Refusal('not_found', `There is no database in ${dataDir}. Set DATA_DIR.`);
}

/** Marks a file that the first release moved, or whose move was killed just after its commit. */
async function markIfMoved(dataDir, postgres) {
  if (!existsSync(join(dataDir, SQLITE_FILE)) || existsSync(movedMarkIn(dataDir))) return;
  const someUsers = (db) => db.selectFrom('users').select('id').limit(100);
  const users = await withDatabase(connect({ dataDir }), (sqlite) => someUsers(sqlite).execute());
  if (users.length === 0) return;
  const ids = users.map(({ id }) => id);
  if (await someUsers(postgres).where('id', 'in', ids).executeTakeFirst())
    await markAsMoved(dataDir);
}

/** The database, created or migrated as needed. */
export async function openDatabase(config) {
  await fs.mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  // On a connection of its own, since a migration may take longer than a query is given.
  await withDatabase(connect({ ...config, queryTimeout: null }), async (db) => {
    await migrate(db);
    if (config.databaseUrl) await markIfMoved(config.dataDir, db);
  });
  return connect(config);
}
