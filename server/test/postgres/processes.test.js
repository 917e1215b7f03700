import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startProcess, temporaryStorage } from '../support/processes.js';
import { atOnce, ok, tally } from '../support/server.js';

// Both start together on an empty database, so they also race to migrate it.
const storage = await temporaryStorage({ postgres: true });
const servers = await atOnce(2, () => startProcess(storage));

/** `count` calls at once by one person, shared between the two processes. */
const onBoth = (count, { token }, call) =>
  atOnce(count, (index) => call(servers[index % 2].as(token), index));

test('people who join through both processes are each counted once', async () => {
  const owner = await servers[0].addOwner();
  const { code } = await ok(owner.post('/invites'));
  const people = await atOnce(12, (index) => servers[index % 2].signUp());
  await Promise.all(
    people.map((person) =>
      onBoth(2, person, (caller) => ok(caller.post('/invites/join', { code, displayName: 'N' }))),
    ),
  );
  assert.equal((await ok(owner.get('/invites'))).invites[0].useCount, 12);
});

test('the processes share the limits on guessing', async () => {
  const person = await servers[0].signUp();
  const codes = await onBoth(30, person, (caller) =>
    caller.post('/invites/join', { code: 'ZZZZZZZZ', displayName: 'Noor' }),
  );
  assert.deepEqual(tally(codes), { 404: 10, 429: 20 });
  const passwords = await onBoth(20, person, (caller) =>
    caller.post('/auth/login', { email: person.email, password: 'wrong' }),
  );
  assert.deepEqual(tally(passwords), { 401: 10, 429: 10 });
});

test('two owners who demote each other through different processes leave one', async () => {
  const first = await servers[0].addOwner();
  const second = await servers[1].signUp();
  const { code } = await ok(first.post('/invites'));
  second.memberId = (await ok(second.post('/invites/join', { code, displayName: 'N' }))).member.id;
  const pair = [first, second];
  const setRole = (actor, role) =>
    pair[actor].post(`/members/${pair[1 - actor].memberId}`, { role });

  let survivor = 0;
  for (let trial = 0; trial < 20; trial++) {
    await ok(setRole(survivor, 'owner'));
    const replies = await atOnce(2, (actor) => setRole(actor, 'admin'));
    assert.deepEqual(tally(replies), { 200: 1, 403: 1 });
    survivor = replies.findIndex(({ status }) => status === 200);
  }
});
