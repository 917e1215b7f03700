import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE } from '#rules';

import { ok, PASSWORD, startServer } from '../../server/test/support/server.js';
import { signedInPhone } from './support.js';

const server = await startServer();

const isRefresh = ({ url }) => url === '/auth/refresh';

test('many 401s at once cause one refresh', async () => {
  const { phone, finish, wait, typesOnServer } = await signedInPhone(server);
  await wait(HOUR);
  const { engine } = phone;
  await finish(
    Promise.all([
      engine.tap({ action: 'clock_in' }),
      engine.setNote('2026-03-06', 'Rain'),
      engine.pull(),
    ]),
  );
  assert.equal(phone.requests.filter(isRefresh).length, 1);
  assert.deepEqual([await typesOnServer(), phone.entries], [['clock_in'], []]);
});

test('a lost refresh reply signs nobody out', async () => {
  const { phone, tap, signal, wait, typesOnServer } = await signedInPhone(server);
  await wait(HOUR);
  phone.fateOf = (request) => (isRefresh(request) ? 'lost_reply' : 'ok');
  await tap('clock_in');
  await wait(MINUTE);
  signal('ok');
  await wait(MINUTE);
  assert.deepEqual(await typesOnServer(), ['clock_in']);
});

test('an unreadable secure store signs nobody out and stops no punch', async () => {
  const { phone, tap, finish, status } = await signedInPhone(server);
  phone.disk.set('tokens', 'locked');
  await finish(phone.launch());
  await tap('clock_in');
  assert.deepEqual([status(), phone.entries.length], ['working', 1]);
});

test('the outbox survives an ended sign-in and goes after the next', async () => {
  const { phone, person, tap, finish, typesOnServer } = await signedInPhone(server);
  await ok(
    person.post('/me/password', { currentPassword: PASSWORD, newPassword: 'another horse' }),
  );
  await tap('clock_in');
  assert.deepEqual([phone.engine, phone.device.getState().signInExpired], [null, true]);
  await finish(phone.device.signIn({ email: person.email, password: 'another horse' }));
  assert.deepEqual([phone.entries, phone.ownLog.replay.punches[0].syncState], [[], 'synced']);
  assert.deepEqual(await typesOnServer(), ['clock_in']);
});

test('signing out leaves only the outbox on the phone', async () => {
  const { phone, tap, signal, finish } = await signedInPhone(server);
  await tap('clock_in');
  signal('lost_request');
  await tap('clock_out');
  await finish(phone.device.signOut());
  const kept = [...phone.disk]
    .filter(([, text]) => text !== 'null')
    .map(([key]) => key.split('/')[0]);
  assert.deepEqual(kept, ['outbox']);
});

test('signing up again after a lost reply reaches the new account', async () => {
  const { addPhone, finish } = await signedInPhone(server);
  const phone = await addPhone();
  const credentials = { email: ' New.Hand@Example.com', password: PASSWORD };
  phone.fateOf = () => 'lost_reply';
  await assert.rejects(finish(phone.device.signUp(credentials)), { code: 'offline' });
  phone.fateOf = () => 'ok';
  await finish(phone.device.signUp(credentials));
  assert.equal(phone.device.getState().user.email, 'new.hand@example.com');
});

test('signing out keeps each person’s reminders and dismissed notices, and nothing else', async () => {
  const { phone, finish, people, signIn, siteIds } = await signedInPhone(server);
  const lasting = { reminders: true, dismissed: ['answer/1'], locationMissed: false };
  await finish(phone.engine.remember(lasting));
  await finish(phone.engine.chooseForNextShift({ siteId: siteIds[0] }));
  const prefsOf = async (person) => {
    await finish(phone.device.signOut());
    await finish(signIn(phone, person));
    return phone.engine.getState().prefs;
  };
  assert.deepEqual(await prefsOf(people[1]), {});
  assert.deepEqual(await prefsOf(people[0]), lasting);
});
