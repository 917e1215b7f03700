import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { atOnce, ok, refused, startServer } from './support/server.js';

const FAULTS = {
  'is full': ['max_page_count = 1', 'max_page_count = 1000000'],
  'can only be read': ['query_only = on', 'query_only = off'],
};

for (const [fault, [breakIt, mendIt]] of Object.entries(FAULTS)) {
  test(`/health fails while the database ${fault}`, async () => {
    const { db, signedOut } = await startServer({ postgres: false });
    await sql`vacuum`.execute(db);
    await sql.raw(`pragma ${breakIt}`).execute(db);
    await refused(signedOut.get('/health'), 500, 'server_error');
    await sql.raw(`pragma ${mendIt}`).execute(db);
    await ok(signedOut.get('/health'));
  });
}

test('a flood of health checks makes one write, and a fault still shows soon after', async (t) => {
  const { db, signedOut } = await startServer({ postgres: false });
  const transactions = t.mock.method(db, 'transaction');
  await atOnce(20, () => ok(signedOut.get('/health')));
  assert.ok(transactions.mock.callCount() <= 2);
  await sql`pragma query_only = on`.execute(db);
  while ((await signedOut.get('/health')).status === 200) await sleep(100);
  await refused(signedOut.get('/health'), 500, 'server_error');
});

test("SQLite's commits reach a Mac's drive", async () => {
  const { db } = await startServer({ postgres: false });
  assert.deepEqual((await sql`pragma fullfsync`.execute(db)).rows, [{ fullfsync: 1 }]);
});
