import { PostgresDialect, sql } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT = 10_000;
const KEEP_ALIVE_AFTER = 10_000;
const QUERY_TIMEOUT = 60_000;

// Instants, counts and sums all fit a JavaScript number, which is what SQLite gives.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// A broken connection fails its query and leaves the pool. Unheard, its event would end the process.
const ignore = () => {};

// pg's own `query_timeout` would hand the silent connection, in mid-transaction, to the next caller.
const clientThatHangsUpAfter = (ms) =>
  class extends pg.Client {
    query(...args) {
      const timer = setTimeout(() => this.end(), ms);
      return super.query(...args).finally(() => clearTimeout(timer));
    }
  };

/** A `queryTimeout` of null waits for ever. */
export function postgresDialect(connectionString, queryTimeout = QUERY_TIMEOUT) {
  const pool = new pg.Pool({
    connectionString,
    types,
    Client: queryTimeout ? clientThatHangsUpAfter(queryTimeout) : pg.Client,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_AFTER,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
  });
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return Object.assign(new PostgresDialect({ pool }), {
    dropErasedAccounts: (db) => sql`vacuum (skip_locked) users`.execute(db),
  });
}
