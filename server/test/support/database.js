import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

/** Runs one statement on the PostgreSQL server, outside any test's own database. */
export async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * An empty `{dataDir, databaseUrl}` and the way to remove it: a new PostgreSQL database when
 * TEST_DATABASE_URL is set, otherwise just the folder, for SQLite.
 */
export async function createStorage({ postgres = Boolean(TEST_DATABASE_URL) } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'team-attendance-'));
  const databaseName = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgres) await administer(`create database ${databaseName}`);
  return {
    dataDir,
    databaseName,
    databaseUrl: postgres
      ? Object.assign(new URL(TEST_DATABASE_URL), { pathname: databaseName }).href
      : undefined,
    async remove() {
      if (postgres) await administer(`drop database ${databaseName} with (force)`);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
