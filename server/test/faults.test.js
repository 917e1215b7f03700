import assert from 'node:assert/strict';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import { sql } from 'kysely';

import { MINUTE, toInstant } from '#rules';

import { SQLITE_FILE } from '../db/connect.js';
import { startProcess, temporaryStorage } from './support/processes.js';
import { newPunch, sendPunches, storedPunches } from './support/records.js';
import { atOnce, ok, refused, startServer } from './support/server.js';

async function startOnSqlite() {
  const server = await startServer({ postgres: false, now: toInstant(Date.now()) });
  const { member } = await server.addTeam();
  return { ...server, member, send: (punches) => sendPunches(member, member.memberId, punches) };
}

test('a full disk gives a 5xx, stores no part of the batch, and needs no restart', async () => {
  const { db, member, send } = await startOnSqlite();
  const batch = Array.from({ length: 400 }, (_, index) =>
    newPunch(index % 2 ? 'clock_out' : 'clock_in', Date.now() - (400 - index) * MINUTE),
  );
  // SQLite reports this limit as it does a full disk.
  await sql`pragma max_page_count = 1`.execute(db);
  await refused(send(batch), 500, 'server_error');
  assert.deepEqual(await storedPunches(member), []);

  await sql`pragma max_page_count = 1000000`.execute(db);
  await ok(send(batch));
  assert.equal((await storedPunches(member)).length, 400);
});

test('no punch is confirmed into a database file that has gone', async () => {
  const { storage, signedOut, member, send } = await startOnSqlite();
  const file = join(storage.dataDir, SQLITE_FILE);
  const batch = [newPunch('clock_in')];
  await rename(file, `${file}.gone`);
  await refused(send(batch), 500, 'server_error');
  await refused(signedOut.get('/health'), 500, 'server_error');

  await rename(`${file}.gone`, file);
  assert.deepEqual(await storedPunches(member), []);
  assert.equal((await ok(send(batch))).results[0].syncState, 'synced');
});

test('every confirmed punch outlives a kill in mid-stream', async () => {
  const storage = await temporaryStorage();
  const server = await startProcess(storage);
  const owner = await server.addOwner();
  const confirmed = [];
  await atOnce(8, async () => {
    for (;;) {
      const punch = newPunch('clock_in');
      const reply = await sendPunches(owner, owner.memberId, [punch]).catch(() => null);
      if (!reply) return;
      await ok(reply);
      if (confirmed.push(punch.id) === 50) server.stop('SIGKILL');
    }
  });
  const stored = await storedPunches((await startProcess(storage)).as(owner.token));
  const storedIds = new Set(stored.map(({ id }) => id));
  assert.ok(confirmed.length >= 50 && confirmed.every((id) => storedIds.has(id)));
});
