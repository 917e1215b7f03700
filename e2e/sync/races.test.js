// Replies that come late, and users, teams and clocks that change in the middle of something.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE } from '#rules';

import { ok, startServer } from '../../server/test/support/server.js';
import { signedInPhone } from './support.js';

const server = await startServer();

/** Has the server answer the next call to `path` at once, but holds the reply until told. */
function holdNextReply({ phone, finish }, path) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  phone.fateOf = ({ url }) => {
    if (!url.startsWith(path)) return 'ok';
    phone.fateOf = () => 'lost_request';
    return held;
  };
  return () => finish(release());
}

test('a tap stays in view when its verdict cannot be saved', async () => {
  const { tap, status, phone } = await signedInPhone(server);
  phone.writeFails = (key) => /\/log$/.test(key);
  await tap('clock_in');
  assert.equal(status(), 'working');
});

test('a pull that was answered before a tap does not hide it', async () => {
  const story = await signedInPhone(server);
  const { tap, status, phone, person, finish } = story;
  await ok(person.post('/days/2026-03-05/note', { note: 'From another phone' }));
  const release = holdNextReply(story, '/sync');
  await finish(void phone.engine.pull());
  phone.fateOf = ({ url }) => (url === '/punches' ? 'ok' : 'lost_request');
  await tap('clock_in');
  await release();
  assert.deepEqual([status(), phone.entries], ['working', []]);
});

test('a verdict that comes late does not undo a correction', async () => {
  const story = await signedInPhone(server);
  const { tap, signal, status, phone, person, owner, finish } = story;
  const release = holdNextReply(story, '/punches');
  const { punches } = await tap('clock_in');
  const changes = [{ op: 'void', punchId: punches[0].id }];
  await ok(owner.post('/corrections', { memberId: person.memberId, reason: 'Day off', changes }));
  signal('ok');
  await finish(phone.engine.pull());
  signal('lost_request');
  await release();
  assert.deepEqual([status(), phone.entries], ['not_started', []]);
});

for (const path of ['/punches', '/auth/refresh']) {
  test(`a reply from ${path} after signing out writes nothing back`, async () => {
    const story = await signedInPhone(server);
    const { tap, wait, phone, finish } = story;
    await wait(HOUR);
    if (path === '/punches') await finish(phone.engine.pull());
    const release = holdNextReply(story, path);
    await tap('clock_in');
    await finish(phone.device.signOut());
    const before = new Map(phone.disk);
    await release();
    assert.deepEqual(phone.disk, before);
  });
}

test('a tab that has not heard of a change of user sends nothing under the new one', async () => {
  const { tap, signal, phone, addPhone, signIn, people, finish } = await signedInPhone(server);
  signal('lost_request');
  await tap('clock_in');
  const otherTab = await addPhone();
  await finish(signIn(otherTab, people[1]));
  phone.disk.set('tokens', otherTab.disk.get('tokens'));
  signal('ok');
  phone.requests.length = 0;
  await finish(phone.engine.sync());
  const signedIn = phone.requests.filter(({ headers }) => headers.Authorization);
  assert.deepEqual([signedIn, phone.engine], [[], null]);
});

test('after a change of team, each punch counts for the team that it was made in', async () => {
  const { tap, wait, status, phone, person, owner, finish, typesOnServer } =
    await signedInPhone(server);
  phone.fateOf = ({ url }) => (url === '/punches' ? 'unavailable' : 'ok');
  await tap('clock_in');
  await wait(HOUR);
  await ok(owner.post(`/members/${person.memberId}`, { active: false }));
  await finish(phone.device.createTeam({ name: 'Own', displayName: 'Mia', timeZone: 'UTC' }));
  assert.equal(status(), 'not_started');
  await tap('clock_in');
  phone.fateOf = () => 'ok';
  await wait(MINUTE);
  const { punches } = await ok(person.get('/punches?from=2026-03-06&to=2026-03-06'));
  assert.deepEqual([await typesOnServer(), punches.length], [['clock_in'], 1]);
});

test('a clock set back does not prolong the wait for a fix', async () => {
  const { tap, phone, finish, typesOnServer } = await signedInPhone(server, {
    locationEnabled: true,
  });
  await tap('clock_in', {}, () => new Promise(() => {}));
  phone.clockError = -HOUR;
  await finish(phone.launch());
  assert.deepEqual(await typesOnServer(), ['clock_in']);
});

test('the later of two notes stands, though the clock was set back between them', async () => {
  const { signal, wait, phone, finish } = await signedInPhone(server);
  signal('lost_request');
  await finish(phone.engine.setNote('2026-03-06', 'First'));
  phone.clockError = -HOUR;
  await finish(phone.engine.setNote('2026-03-06', 'Second'));
  signal('ok');
  await wait(MINUTE);
  assert.deepEqual([phone.entries, phone.ownLog.dayExtras[0].note], [[], 'Second']);
});

test('a server that is down is asked once or twice a minute', async () => {
  const { tap, signal, wait, phone } = await signedInPhone(server);
  const waitMinutes = async (minutes) => {
    for (let seconds = 0; seconds < minutes * 60; seconds++) await wait(1000);
  };
  signal('unavailable');
  await tap('clock_in');
  await waitMinutes(2);
  phone.requests.length = 0;
  await waitMinutes(10);
  assert.ok(phone.requests.length >= 9 && phone.requests.length <= 21, `${phone.requests.length}`);
});
