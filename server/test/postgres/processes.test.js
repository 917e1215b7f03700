import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE } from '#rules';

import { startProcess, temporaryStorage } from '../support/processes.js';
import { newPunch, sendPhoto, sendPunches, storedPunches, today } from '../support/records.js';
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

test('of two clock-ins at once, one is accepted', async () => {
  const owner = await servers[0].addOwner();
  const shifts = 30;
  for (let shift = shifts; shift > 0; shift--) {
    const start = Date.now() - shift * HOUR;
    await onBoth(2, owner, (caller, index) =>
      ok(sendPunches(caller, owner.memberId, [newPunch('clock_in', start + index)])),
    );
    const accepted = (await storedPunches(owner)).filter(
      ({ deviceTime, syncState }) => Date.parse(deviceTime) >= start && syncState === 'synced',
    );
    assert.equal(accepted.length, 1);
    await ok(sendPunches(owner, owner.memberId, [newPunch('clock_out', start + MINUTE)]));
  }
});

test('one punch sent to both processes is stored once', async () => {
  const owner = await servers[0].addOwner();
  const punch = newPunch('clock_in');
  const replies = await onBoth(6, owner, (caller) =>
    ok(sendPunches(caller, owner.memberId, [punch])),
  );
  assert.ok(replies.every(({ results }) => results[0].syncState === 'synced'));
  assert.equal((await storedPunches(owner)).length, 1);
});

test('twelve photos at once leave five, which either process serves', async () => {
  const owner = await servers[0].addOwner();
  const date = today();
  const replies = await onBoth(12, owner, (caller) => sendPhoto(caller, date));
  const stored = replies.filter(({ status }) => status < 300);
  assert.deepEqual([stored.length, tally(replies)[409]], [5, 7]);
  for (const { body } of stored)
    await onBoth(2, owner, (caller) => ok(caller.get(`/photos/${body.id}`)));
});
