import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { atOnce, ok, PASSWORD, refused, startServer, tally } from './support/server.js';

const { addPerson, db } = await startServer();
const TRIALS = 8;

test('of two accounts that take one address at once, one is told that it is taken', async () => {
  for (let trial = 0; trial < TRIALS; trial++) {
    const people = await atOnce(2, () => addPerson());
    const body = { email: `${randomUUID()}@example.com`, password: PASSWORD };
    const change = (at) => people[at].post('/me/email', body, { remoteAddress: `192.0.2.${at}` });
    assert.deepEqual(tally(await atOnce(2, change)), { 200: 1, 409: 1 });
  }
});

test('what is added to a team while it is deleted is taken or refused, and is no failure', async () => {
  for (let trial = 0; trial < TRIALS; trial++) {
    const owner = await addPerson();
    await ok(owner.post('/orgs', { name: 'Mistake', displayName: 'Sam', timeZone: 'UTC' }));
    const replies = await Promise.all([
      owner.post('/orgs/discard'),
      ...[1, 2, 3].flatMap(() => [
        owner.post('/invites'),
        owner.post('/vehicles', { name: randomUUID() }),
      ]),
    ]);
    assert.deepEqual(
      replies.filter(({ status }) => status >= 500),
      [],
    );
  }
});

test('a change of password is repeated by its id, and by nothing else', async () => {
  const person = await addPerson();
  const change = { id: randomUUID(), currentPassword: PASSWORD, newPassword: 'brand new words' };
  await ok(person.post('/me/password', change));
  await ok(person.post('/me/password', change));

  const tries = async () => (await db.selectFrom('attempts').selectAll().execute()).length;
  const before = await tries();
  for (const other of [
    { id: randomUUID() },
    { id: undefined },
    { newPassword: 'other new words' },
  ]) {
    await refused(person.post('/me/password', { ...change, ...other }), 400, 'wrong_password');
  }
  // One against the account and one against the address, for each.
  assert.equal((await tries()) - before, 6);
});
