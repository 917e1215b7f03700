import { PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT = 10_000;

// Instants, counts and sums all fit a JavaScript number, which is what SQLite gives.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// A broken connection fails its query and leaves the pool. Unheard, its event would end the process.
const ignore = () => {};

export function postgresDialect(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
  });
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
