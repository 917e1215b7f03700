import { statSync } from 'node:fs';

import Database from 'better-sqlite3';
import {
  CompiledQuery,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
} from 'kysely';
import { LruMap } from 'toad-cache';

const MAX_CACHED_STATEMENTS = 500;
const BEGIN = CompiledQuery.raw('begin immediate');
const COMMIT = CompiledQuery.raw('commit');

class DurableDriver extends SqliteDriver {
  constructor(config, file) {
    super(config);
    this.file = file;
    this.inode = statSync(file).ino;
  }

  // A plain BEGIN fails at its first write if another process wrote meanwhile; this one waits its turn.
  async beginTransaction(connection) {
    await connection.executeQuery(BEGIN);
  }

  // SQLite would go on committing to a deleted file, and all of it would be gone at the next start.
  async commitTransaction(connection) {
    if (statSync(this.file).ino !== this.inode) throw new Error(`${this.file} has been replaced`);
    await connection.executeQuery(COMMIT);
  }
}

// Makes Kysely run migrations in a transaction, so that a crash cannot leave half of one behind.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

// A transaction already holds the whole database, and SQLite has no words for locking a row.
class LockFreeCompiler extends SqliteQueryCompiler {
  visitSelectModifier(node) {
    if (node.modifier !== 'ForNoKeyUpdate') super.visitSelectModifier(node);
  }
}

// Rows come as arrays and are named here, in two thirds of the time that the addon takes to do it.
function withNamedRows(statement) {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values) {
    const row = { ...blank };
    for (let index = 0; index < names.length; index++) row[names[index]] = values[index];
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.raw(true).all(parameters).map(toRow),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
  };
}

function withStatementCache(database) {
  const statements = new LruMap(MAX_CACHED_STATEMENTS);
  return {
    prepare(text) {
      const cached = statements.get(text);
      if (cached) return cached;
      const statement = withNamedRows(database.prepare(text));
      statements.set(text, statement);
      return statement;
    },
    get inTransaction() {
      return database.inTransaction;
    },
    close: () => database.close(),
  };
}

export function sqliteDialect(file) {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  // In WAL mode the default syncs only at checkpoints, and a power cut would lose answered punches.
  database.pragma('synchronous = FULL');
  // On a Mac, an ordinary sync leaves the write in the drive's cache.
  database.pragma('fullfsync = ON');
  // A punch rewrites about seven pages, mostly the same ones. Rarer checkpoints copy each less often.
  database.pragma('wal_autocheckpoint = 4000');
  // Otherwise what was erased stays in the file until its space is used again.
  database.pragma('secure_delete = ON');
  const config = { database: withStatementCache(database) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new DurableDriver(config, file),
    createQueryCompiler: () => new LockFreeCompiler(),
    createAdapter: () => new TransactionalAdapter(),
    dropErasedAccounts: (db) => sql`pragma wal_checkpoint(truncate)`.execute(db),
    // Earlier releases left erased rows in free pages.
    afterUpgrade: (db) => sql`vacuum`.execute(db),
  });
}
