import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE } from '#rules';

import { startServer } from '../../server/test/support/server.js';
import { backUp } from './backup.js';
import { signedInPhone } from './support.js';

const server = await startServer({ postgres: false });

test('a phone sends again what a restored backup lost', async () => {
  const { tap, phone, finish, typesOnServer } = await signedInPhone(server);
  await tap('clock_in');
  const { punches } = await tap('clock_out');
  await server.db.deleteFrom('punches').where('id', '=', punches[0].id).execute();
  await finish(phone.engine.sync());
  assert.deepEqual(await typesOnServer(), ['clock_in', 'clock_out']);
});

test('it does so too where the backup is older than its tokens, once its member is back', async () => {
  const { tap, wait, phone, finish, signIn, people, typesOnServer } = await signedInPhone(server);
  await tap('clock_in');
  const restore = await backUp(server);
  await wait(8 * HOUR);
  await tap('clock_out');
  await restore();
  await finish(phone.engine.sync());
  assert.equal(phone.device.getState().signInExpired, true);

  await finish(signIn(phone, people[1]));
  assert.deepEqual(phone.ownLog.replay.punches, []);
  await finish(phone.device.signOut());
  await finish(signIn(phone, people[0]));
  assert.deepEqual(await typesOnServer(), ['clock_in', 'clock_out']);
});

test('a tap stays in view when the saved log was damaged', async () => {
  const { tap, signal, status, phone, person, finish } = await signedInPhone(server);
  phone.disk.set(`saved/${person.userId}/log`, '{"memberId":"');
  signal('lost_request');
  await finish(phone.launch());
  signal('ok');
  await tap('clock_in');
  assert.equal(status(), 'working');
});

test('a note for a team that is gone holds up no other', async () => {
  const { phone, person, finish } = await signedInPhone(server);
  const [memberId, oldId] = [crypto.randomUUID(), crypto.randomUUID()];
  const entry = { format: 1, order: 1, kind: 'note', memberId, date: '2026-03-05', note: 'Old' };
  phone.disk.set(`outbox/${person.userId}/${oldId}`, JSON.stringify(entry));
  await finish(phone.launch());
  await finish(phone.engine.setNote('2026-03-06', 'Rain'));
  assert.deepEqual(
    phone.entries.map(({ id }) => id),
    [oldId],
  );
  assert.equal(phone.engine.getState().waitReason.message, 'Not allowed');
});

test('a fix that comes after the phone has slept is not taken for the place of the tap', async () => {
  const { tap, wait, phone, finish, person, punchesOnServer } = await signedInPhone(server, {
    locationEnabled: true,
  });
  let giveFix;
  await tap('clock_in', {}, () => new Promise((resolve) => (giveFix = resolve)));
  // The clock moves on while timers stand still.
  phone.clockError = 3 * MINUTE;
  await finish(giveFix({ lat: 40, lng: -74, accuracyM: 5 }));
  await wait(MINUTE);
  assert.equal((await punchesOnServer(person))[0].lat, null);
});

test('a listener that throws once stops no sending', async () => {
  const { tap, signal, wait, phone, typesOnServer } = await signedInPhone(server);
  const stopListening = phone.engine.subscribe(() => {
    if (!phone.engine.getState().waitReason) return;
    stopListening();
    throw new Error('A widget failed');
  });
  signal('lost_request');
  await tap('clock_in');
  signal('ok');
  await wait(MINUTE);
  assert.deepEqual(await typesOnServer(), ['clock_in']);
});
