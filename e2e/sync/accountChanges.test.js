import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ok, PASSWORD, startServer } from '../../server/test/support/server.js';
import { signedInPhone } from './support.js';

const server = await startServer();

/** A member whose clock-in cannot be sent, though every other call gets through. */
async function withPendingPunch() {
  const world = await signedInPhone(server);
  world.phone.fateOf = ({ url }) => (url === '/punches' ? 'lost_request' : 'ok');
  await world.tap('clock_in');
  return world;
}

test('a member who gets back in with a code finds their unsent punch, and it goes as theirs', async () => {
  const { phone, finish, owner, person, signal, typesOnServer } = await withPendingPunch();
  await finish(phone.device.signOut());
  signal('ok');
  const { code } = await ok(owner.post(`/members/${person.memberId}/sign-in-code`));
  await finish(phone.device.recover({ code, password: 'a new long password' }));
  assert.deepEqual([await typesOnServer(), phone.entries], [['clock_in'], []]);
});

for (const [name, change] of [
  ['leaving the team', (device) => device.leaveTeam()],
  ['deleting the account', (device) => device.deleteAccount(PASSWORD)],
]) {
  test(`${name} waits for a pending punch, and sends it first`, async () => {
    const { phone, finish, signal, person, punchesOnServer } = await withPendingPunch();
    await assert.rejects(finish(change(phone.device)), { code: 'unsent' });
    assert.equal(phone.entries.length, 1);
    signal('ok');
    await finish(change(phone.device));
    const stored = await punchesOnServer(person);
    assert.deepEqual(
      stored.map(({ type, syncState, receiptFlags }) => [type, syncState, receiptFlags]),
      [['clock_in', 'synced', []]],
    );
  });
}

test('a deleted account leaves nothing on its phone', async () => {
  const { phone, finish, tap } = await signedInPhone(server);
  await tap('clock_in');
  await finish(phone.device.deleteAccount(PASSWORD));
  assert.deepEqual([...phone.disk], [['tokens', 'null']]);
});

for (const [when, learn] of [
  ['while it is signed in', ({ phone, finish }) => finish(phone.engine.sync())],
  ['after it signed out', ({ phone, finish }) => finish(phone.device.signOut())],
]) {
  test(`another phone starts clean for an account that was deleted ${when} and made again`, async () => {
    const world = await withPendingPunch();
    const { phone, finish, owner, person } = world;
    const { id: userId } = phone.device.getState().user;
    await ok(person.post('/me/delete', { password: PASSWORD }));
    await learn(world);
    assert.equal(phone.device.getState().signInExpired, false);
    world.signal('ok');
    await finish(phone.device.signUp({ email: person.email, password: PASSWORD }));
    const { code } = await ok(owner.post('/invites'));
    await finish(phone.device.joinTeam({ code, displayName: 'Mia again' }));
    assert.deepEqual(
      [phone.entries, [...phone.disk.keys()].filter((key) => key.includes(userId))],
      [[], []],
    );
  });
}
