import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { runCommand, startProcess, temporaryStorage } from './support/processes.js';
import { addRecords, newPunch, sendPunches, storedPunches } from './support/records.js';
import { ok } from './support/server.js';

const storage = await temporaryStorage();
const server = await startProcess(storage);
const { readBack } = await addRecords(server);

test('a backup taken while punches arrive restores everything, photos included', async () => {
  const backup = await temporaryStorage({ postgres: false });
  const busy = await server.addOwner();
  const sent = [];
  async function punchOnce() {
    const punch = newPunch(sent.length % 2 ? 'clock_out' : 'clock_in');
    await ok(sendPunches(busy, busy.memberId, [punch]));
    sent.push(punch.id);
  }

  await punchOnce();
  let result;
  runCommand(storage, ['backup', backup.dataDir]).then((ended) => (result = ended));
  while (!result) await punchOnce();
  assert.equal(result.code, 0, result.output);

  const restored = await startProcess(backup);
  assert.deepEqual(await readBack(restored), await readBack(server));
  const kept = (await storedPunches(restored.as(busy.token))).map(({ id }) => id);
  assert.ok(kept.length > 0);
  assert.deepEqual(new Set(kept), new Set(sent.slice(0, kept.length)));
});

test('a backup never writes over another, or into the data it copies', async () => {
  const { dataDir: folder } = await temporaryStorage({ postgres: false });
  const backUpTo = (target) => runCommand(storage, ['backup', target]);
  assert.equal((await backUpTo(folder)).code, 0);
  assert.deepEqual(await backUpTo(folder), { code: 1, output: `error: ${folder} is not empty.\n` });
  assert.match((await backUpTo(join(storage.dataDir, 'backups'))).output, /outside DATA_DIR/);
});
