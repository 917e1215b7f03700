import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import Database from 'better-sqlite3';

import { SQLITE_FILE } from '../db/connect.js';
import { copyReleasedData, openReleasedData } from './support/release.js';
import { atOnce, ok, PASSWORD, startServer } from './support/server.js';

const filesThatHold = ({ dataDir }, text) =>
  readdirSync(dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.endsWith('-shm'))
    .filter((entry) => readFileSync(join(entry.parentPath, entry.name)).includes(text))
    .map(({ name }) => name);

test('nothing in the data folder holds a deleted account’s address, or its erased team', async () => {
  const { addPerson, storage } = await startServer({ postgres: false });
  await atOnce(100, () => addPerson());
  const owner = await addPerson('first.address@example.com');
  await ok(owner.post('/me/email', { email: 'second.address@example.com', password: PASSWORD }));
  await ok(owner.post('/orgs', { name: 'Gone Ltd', displayName: 'Olive', timeZone: 'UTC' }));
  const range = { periodStart: '2026-03-01', periodEnd: '2026-03-09' };
  const job = await ok(owner.post('/exports', { type: 'attendance', format: 'pdf', ...range }));
  assert.ok(filesThatHold(storage, 'Gone Ltd').includes(job.id));

  await ok(owner.post('/me/delete', { password: PASSWORD }));
  for (const text of ['first.address', 'second.address', 'Gone Ltd']) {
    assert.deepEqual(filesThatHold(storage, text), [], text);
  }
});

test('an upgrade clears what an earlier release left in free pages', async () => {
  const storage = await copyReleasedData('0.2.0');
  const earlier = new Database(join(storage.dataDir, SQLITE_FILE));
  earlier.exec('create table erased (email text)');
  const insert = earlier.prepare('insert into erased values (?)');
  earlier.transaction(() => {
    for (let row = 0; row < 500; row++) insert.run('old.address@example.com'.padEnd(1000));
  })();
  earlier.exec('drop table erased');
  earlier.close();
  assert.deepEqual(filesThatHold(storage, 'old.address'), [SQLITE_FILE]);

  await openReleasedData('0.2.0', storage);
  assert.deepEqual(filesThatHold(storage, 'old.address'), []);
});
