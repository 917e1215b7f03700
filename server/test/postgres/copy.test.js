import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import { runCommand, startProcess, temporaryStorage } from '../support/processes.js';
import { addRecords, newPunch, sendPunches } from '../support/records.js';
import { ok, PASSWORD } from '../support/server.js';

test('copy-to-postgres moves a stopped server over whole, and only once', async () => {
  const storage = await temporaryStorage({ postgres: true });
  const onSqlite = await startProcess({ dataDir: storage.dataDir });
  const { owner, readBack } = await addRecords(onSqlite);
  const before = await readBack(onSqlite);
  const copy = () => runCommand(storage, ['copy-to-postgres']);

  assert.match((await copy()).output, /Stop the server first/);
  await onSqlite.stop();
  const { code, output } = await copy();
  assert.equal(code, 0, output);
  assert.match((await copy()).output, /has moved to PostgreSQL/);

  const onPostgres = await startProcess(storage);
  assert.deepEqual(await readBack(onPostgres), before);
  const credentials = { email: owner.email, password: PASSWORD };
  const { token } = await ok(onPostgres.as().post('/auth/login', credentials));
  const sent = await ok(sendPunches(onPostgres.as(token), owner.memberId, [newPunch('clock_in')]));
  assert.equal(sent.results[0].syncState, 'synced');
});

async function moveToPostgres() {
  const storage = await temporaryStorage({ postgres: true });
  const forgetful = { dataDir: storage.dataDir };
  const onSqlite = await startProcess(forgetful);
  const owner = await onSqlite.addOwner();
  await onSqlite.stop();
  await runCommand(storage, ['copy-to-postgres']);
  return { storage, forgetful, owner, mark: join(storage.dataDir, 'attendance.sqlite.moved') };
}

test('the file left behind is neither backed up nor served, and the way back works', async () => {
  const { storage, forgetful, owner } = await moveToPostgres();
  const onPostgres = await startProcess(storage);
  await ok(onPostgres.as(owner.token).post('/sites', { name: 'Since the move' }));
  const folder = join((await temporaryStorage({ postgres: false })).dataDir, 'backup');

  for (const command of [['backup', folder], [], ['reset-password', owner.email]]) {
    const { code, output } = await runCommand(forgetful, command);
    assert.equal(code, 1);
    assert.match(output, /has moved to PostgreSQL[^]*To return to SQLite/);
  }

  assert.match((await runCommand(storage, ['backup', folder])).output, /Backed up/);
  const back = await startProcess({ dataDir: folder });
  assert.equal((await ok(back.as(owner.token).get('/sites'))).sites[0].name, 'Since the move');
});

test('a file that the first release moved is marked when the server starts', async () => {
  const { storage, forgetful, mark } = await moveToPostgres();
  await rm(mark);
  await (await startProcess(forgetful)).stop();
  await startProcess(storage);
  assert.match((await runCommand(forgetful, [])).output, /has moved to PostgreSQL/);
});

test('a target with other accounts is refused, and the file stays in use', async () => {
  const storage = await temporaryStorage({ postgres: true });
  for (const each of [storage, { dataDir: storage.dataDir }]) {
    const server = await startProcess(each);
    await server.addOwner();
    await server.stop();
  }
  assert.match((await runCommand(storage, ['copy-to-postgres'])).output, /already has accounts/);
  await startProcess({ dataDir: storage.dataDir });
});
