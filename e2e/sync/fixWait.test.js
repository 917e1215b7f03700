import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startServer } from '../../server/test/support/server.js';
import { signedInPhone } from './support.js';

const server = await startServer();
const ROUGH_FIX = { lat: 40, lng: -74, accuracyM: 60 };

/** A clock-in whose search for a fix never ends by itself. */
async function clockInSearching() {
  const world = await signedInPhone(server, { locationEnabled: true });
  let search;
  await world.tap('clock_in', {}, (given) => new Promise(() => (search = given)));
  const leaveApp = () => world.finish(world.phone.engine.stopWaitingForFixes());
  const accuracies = async () =>
    (await world.punchesOnServer(world.person)).map((p) => p.accuracyM);
  return { ...world, search, leaveApp, accuracies };
}

test('pocketing the phone sends the punch at once, with the best fix so far', async () => {
  const { search, leaveApp, accuracies } = await clockInSearching();
  search.onStart();
  search.onFix(ROUGH_FIX);
  assert.deepEqual(await accuracies(), []);
  await leaveApp();
  assert.deepEqual([await accuracies(), search.signal.aborted], [[60], true]);
});

test("Android's question about permission, which reports leaving the app, does not end the wait", async () => {
  const { search, leaveApp, accuracies, wait } = await clockInSearching();
  const released = leaveApp();
  await wait(1000);
  assert.deepEqual(await accuracies(), []);
  search.onStart();
  search.onFix(ROUGH_FIX);
  await wait(9000);
  await released;
  assert.deepEqual(await accuracies(), [60]);
});
