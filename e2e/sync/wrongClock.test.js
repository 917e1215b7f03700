import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE } from '#rules';

import { startServer } from '../../server/test/support/server.js';
import { signedInPhone } from './support.js';

const server = await startServer();

async function skewsOnServer({ punchesOnServer, person }) {
  const punches = await punchesOnServer(person);
  return punches.map(({ receiptFlags }) => receiptFlags.includes('clock_skew'));
}

test('a punch made with the clock set back is flagged, through a restart, though the clock is then put right', async () => {
  const world = await signedInPhone(server);
  const { phone, finish, tap, wait, signal } = world;
  signal('lost_request');
  phone.clockError = -3 * HOUR;
  await finish(phone.launch());
  await tap('clock_in');
  phone.clockError = 0;
  await finish(phone.launch());
  signal('ok');
  await wait(MINUTE);
  await tap('clock_out');
  assert.deepEqual(await skewsOnServer(world), [true, false]);
});

test('so is one made with the clock ahead, and sent only once that time has come', async () => {
  const world = await signedInPhone(server);
  const { phone, finish, tap, wait, signal } = world;
  await tap('clock_in');
  await wait(4 * HOUR);
  signal('lost_request');
  phone.clockError = 8 * HOUR;
  await tap('clock_out');
  phone.clockError = 0;
  await finish(phone.launch());
  signal('ok');
  await wait(9 * HOUR);
  assert.deepEqual(await skewsOnServer(world), [false, true]);
});

test('a small step back flags nothing, nor does a clock that was put right before the last contact', async () => {
  const world = await signedInPhone(server);
  const { phone, finish, tap, wait, signal } = world;
  for (const clockError of [2 * HOUR, 0]) {
    phone.clockError = clockError;
    await finish(phone.engine.sync());
  }
  signal('lost_request');
  await tap('clock_in');
  phone.clockError = -2 * MINUTE;
  await finish(phone.launch());
  await wait(HOUR);
  await tap('clock_out');
  signal('ok');
  await wait(MINUTE);
  assert.deepEqual(await skewsOnServer(world), [false, false]);
});
