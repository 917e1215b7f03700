import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR, toInstant } from '#rules';

import { requestRebuild } from '../punchLog/index.js';
import { addCrew, at, punch } from './support/log.js';
import { runCommand, startProcess } from './support/processes.js';
import { ok, startServer } from './support/server.js';

const MEMBERS = 12;
const DAYS = 250;

/** A server whose members have long histories, with a way to read and to spoil what is stored. */
async function startWithHistory() {
  const server = await startServer();
  const { db } = server;
  const crew = await addCrew(server);
  const people = [crew.member];
  while (people.length < MEMBERS) people.push(await crew.addMember(`Member ${people.length}`));
  for (const person of people) {
    const starts = Array.from({ length: DAYS }, (_, n) => Date.parse(at('06:00')) - n * DAY);
    const punches = starts.flatMap((start) => [
      punch('clock_in', toInstant(start)),
      punch('clock_out', toInstant(start + 13 * HOUR)),
    ]);
    await ok(person.post('/punches', { punches }));
  }
  const readRows = () =>
    db.selectFrom('days').selectAll().orderBy('memberId').orderBy('date').execute();
  async function spoil() {
    await db.updateTable('days').set({ record: '{}', causes: '[]', reviewFrom: null }).execute();
    await db.deleteFrom('days').where('date', '=', '2026-03-01').execute();
  }
  const countWaiting = async () =>
    (await db.selectFrom('members').select('id').where('recounts', 'is not', null).execute())
      .length;
  return { ...server, crew, rows: await readRows(), readRows, spoil, countWaiting };
}

const { db, storage, crew, rows, readRows, spoil, countWaiting } = await startWithHistory();

test('rebuild-days works out every stored day again', async () => {
  await spoil();
  const { code, output } = await runCommand(storage, ['rebuild-days']);
  assert.equal(code, 0, output);
  assert.deepEqual(await readRows(), rows);
  assert.equal((await crew.review()).count, MEMBERS * DAYS);
});

test('replies are right while a rebuild waits or is under way', async () => {
  const before = [await crew.days(), await crew.review()];
  await spoil();
  await requestRebuild(db);
  assert.deepEqual(await crew.days(), before[0]);
  assert.ok((await countWaiting()) > 0);
  assert.deepEqual(await crew.review(), before[1]);
});

test('days of an older format are rebuilt at the start, across a kill and by two processes', async () => {
  await spoil();
  await db.updateTable('daysFormat').set({ format: 1 }).execute();
  await (await startProcess(storage)).stop('SIGKILL');
  assert.ok((await countWaiting()) > 0);

  const servers = await Promise.all([startProcess(storage), startProcess(storage)]);
  while ((await countWaiting()) > 0) await new Promise((resolve) => setTimeout(resolve, 50));
  for (const server of servers) assert.doesNotMatch((await server.stop()).output, /Could not/);
  assert.deepEqual(await readRows(), rows);
  assert.equal((await crew.review()).count, MEMBERS * DAYS);
});
