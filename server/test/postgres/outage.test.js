import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sql } from 'kysely';

import { connect } from '../../db/connect.js';
import { administer } from '../support/database.js';
import { startProcess, temporaryStorage } from '../support/processes.js';
import { newPunch, sendPunches, storedPunches } from '../support/records.js';
import { atOnce, ok, refused } from '../support/server.js';

const storage = await temporaryStorage({ postgres: true });
const server = await startProcess(storage);

const allowConnections = (allowed) =>
  administer(`alter database ${storage.databaseName} allow_connections ${allowed}`);

const cutConnections = () =>
  administer(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${storage.databaseName}'`,
  );

test('a lost database gives a 5xx, signs nobody out, and is found again', async () => {
  const owner = await server.addOwner();
  const send = (punch) => sendPunches(owner, owner.memberId, [punch]);
  const refresh = () => server.as().post('/auth/refresh', { refreshToken: owner.refreshToken });
  const punch = newPunch('clock_in');

  await allowConnections(false);
  await cutConnections();
  await refused(send(punch), 500, 'server_error');
  await refused(refresh(), 500, 'server_error');
  await refused(server.as().get('/health'), 500, 'server_error');

  await allowConnections(true);
  await ok(refresh());
  assert.equal((await ok(send(punch))).results[0].syncState, 'synced');
});

test('connections cut in mid-transaction lose no confirmed punch', async () => {
  const owner = await server.addOwner();
  const confirmed = [];
  let cutting = true;
  const punching = atOnce(4, async () => {
    while (cutting) {
      const punch = newPunch('clock_in');
      const { status } = await sendPunches(owner, owner.memberId, [punch]);
      assert.match(String(status), /^(200|500)$/);
      if (status === 200) confirmed.push(punch.id);
    }
  });
  for (let cut = 0; cut < 5 || confirmed.length < 20; cut++) await cutConnections();
  cutting = false;
  await punching;

  const storedIds = new Set((await storedPunches(owner)).map(({ id }) => id));
  assert.ok(confirmed.every((id) => storedIds.has(id)));
});

test('a query that gets no answer fails, and its transaction goes with its connection', async (t) => {
  const db = await connect({ ...storage, queryTimeout: 2000 });
  t.after(() => db.destroy());
  const silent = db.transaction().execute(async (trx) => {
    await trx.insertInto('trialWrites').values({ filler: 'half done' }).execute();
    await sql`select pg_sleep(30)`.execute(trx);
  });
  await assert.rejects(silent);
  assert.deepEqual(await db.selectFrom('trialWrites').selectAll().execute(), []);
});
