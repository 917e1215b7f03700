import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { addDays } from '#rules';

import { connect } from '../db/connect.js';
import { withDatabase } from '../db/withDatabase.js';
import { addPaidCrew, workedIn } from './support/pay.js';
import { runCommand, startProcess, temporaryStorage } from './support/processes.js';
import { newPunch, sendPunches, today } from './support/records.js';
import { atOnce, ok, refused, startServer, tally } from './support/server.js';

const server = await startServer();

test('two admins at once make one run', async () => {
  const { work, tryPay, runs, owner, admin } = await addPaidCrew(server);
  await work(2);
  const replies = await atOnce(6, (at) => tryPay({}, at % 2 ? owner : admin));
  assert.deepEqual(tally(replies), { 200: 1, 409: 5 });
  assert.equal((await runs()).length, 1);
});

test('a request that is sent again gives the first run, and its id is no other team’s', async () => {
  const { work, pay, preview, runs } = await addPaidCrew(server);
  await work(2);
  const request = { id: randomUUID(), seen: (await preview()).seen };
  const [first, ...repeats] = await atOnce(4, () => pay(request));
  await work(3);
  for (const run of [...repeats, await pay(request)]) assert.deepEqual(run, first);
  assert.equal((await runs()).length, 1);

  const other = await addPaidCrew(server);
  await other.work(2);
  await refused(other.tryPay({ id: request.id }), 409, 'id_taken');
});

test('corrections, runs and undos at once pay each minute once', async () => {
  const { work, tryPay, undo, runs, days } = await addPaidCrew(server);
  const shift = await work(2);
  for (const minutes of [10, 20, 30, 40, 50]) {
    const [latest] = await runs();
    const undoing = latest && minutes % 20 === 0 && undo(latest);
    await Promise.all([tryPay(), shift.endAt(`16:${minutes}`), tryPay(), undoing]);
  }
  await tryPay();
  const standing = (await runs()).filter(({ undoneAt }) => !undoneAt);
  const paid = standing.reduce((sum, { totals }) => sum + totals.workedMin, 0);
  assert.deepEqual([paid, (await days())[0].workedMin], [530, 530]);
});

const DATES = [-3, -2].map((days) => addDays(today(), days));
const RUN = { from: DATES[0], through: DATES[1] };

/** A process whose owner has worked 960 minutes. */
async function startWorked(storage) {
  const process = await startProcess(storage);
  const owner = await process.addOwner();
  const punches = DATES.flatMap((date) => [
    newPunch('clock_in', Date.parse(`${date}T08:00Z`)),
    newPunch('clock_out', Date.parse(`${date}T16:00Z`)),
  ]);
  await ok(sendPunches(owner, owner.memberId, punches));
  return { process, owner };
}

test('two processes at once make one run', async () => {
  const storage = await temporaryStorage();
  const { process, owner } = await startWorked(storage);
  const callers = [process, await startProcess(storage)].map(({ as }) => as(owner.token));
  const replies = await atOnce(6, (at) => callers[at % 2].post('/pay-runs', RUN));
  assert.deepEqual(tally(replies), { 200: 1, 409: 5 });
});

// Each holds a run's commit after its first rows are written.
const STALLS = {
  sqlite: [
    `create view endless as with recursive up(n) as (select 1 union all select n + 1 from up)
      select n from up where n < 0`,
    'create trigger stall after insert on "payShares" begin select * from endless; end',
  ],
  postgres: [
    `create function stall() returns trigger language plpgsql
      as 'begin perform pg_sleep(3); return null; end'`,
    'create trigger stall after insert on "payShares" execute function stall()',
  ],
};

test('a kill in the middle leaves no run, and all of it is still owed', async () => {
  const storage = await temporaryStorage();
  const { process, owner } = await startWorked(storage);
  const execute = (statements) =>
    withDatabase(connect(storage), async (db) => {
      for (const statement of statements) await sql.raw(statement).execute(db);
    });
  await execute(STALLS[storage.databaseUrl ? 'postgres' : 'sqlite']);
  const request = { ...RUN, id: randomUUID() };
  const lost = assert.rejects(owner.post('/pay-runs', request));
  await sleep(1500);
  await process.stop('SIGKILL');
  await lost;
  await execute([storage.databaseUrl ? 'drop function stall cascade' : 'drop trigger stall']);

  const again = (await startProcess(storage)).as(owner.token);
  assert.deepEqual((await ok(again.get('/pay-runs'))).payRuns, []);
  const run = await ok(again.post('/pay-runs', request));
  assert.deepEqual([run.number, workedIn(run)], [1, 960]);
});

test('a backup taken during a run has all of it or none', async () => {
  const storage = await temporaryStorage();
  const { owner } = await startWorked(storage);
  const backup = await temporaryStorage({ postgres: false });
  let isOver = false;
  const backingUp = runCommand(storage, ['backup', backup.dataDir]).finally(() => (isOver = true));
  while (!isOver) {
    const { id } = await ok(owner.post('/pay-runs', RUN));
    await ok(owner.post(`/pay-runs/${id}/undo`));
  }
  assert.equal((await backingUp).code, 0);

  const restored = (await startProcess(backup)).as(owner.token);
  await restored.post('/pay-runs', RUN);
  const { payRuns } = await ok(restored.get('/pay-runs'));
  const standing = payRuns.filter(({ undoneAt }) => !undoneAt);
  assert.equal(standing.length, 1);
  assert.equal(workedIn(await ok(restored.get(`/pay-runs/${standing[0].id}`))), 960);
});
