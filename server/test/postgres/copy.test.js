import assert from 'node:assert/strict';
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
  assert.match((await copy()).output, /already has accounts/);

  const onPostgres = await startProcess(storage);
  assert.deepEqual(await readBack(onPostgres), before);
  const credentials = { email: owner.email, password: PASSWORD };
  const { token } = await ok(onPostgres.as().post('/auth/login', credentials));
  const sent = await ok(sendPunches(onPostgres.as(token), owner.memberId, [newPunch('clock_in')]));
  assert.equal(sent.results[0].syncState, 'synced');
});
