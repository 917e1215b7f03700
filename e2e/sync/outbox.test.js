import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { HOUR, MINUTE, stepsAheadOfClock, toInstant } from '#rules';

import { drawPhoto } from '../../server/test/support/photos.js';
import { ok, startServer } from '../../server/test/support/server.js';
import { signedInPhone } from './support.js';

const server = await startServer();

test('a failed save says so and changes nothing, for both punches of a tap', async () => {
  const { tap, phone, status, typesOnServer } = await signedInPhone(server);
  phone.writeFails = () => true;
  await assert.rejects(tap('clock_in_with_travel'), { code: 'no_space' });
  assert.deepEqual([status(), phone.entries, await typesOnServer()], ['not_started', [], []]);
});

test('a tap that said "Not saved" does not come back at the next launch', async () => {
  const { tap, phone, finish, typesOnServer } = await signedInPhone(server);
  phone.writeFails = () => 'lingers';
  await assert.rejects(tap('clock_in'), { code: 'no_space' });
  phone.writeFails = () => false;
  await tap('clock_in');
  await finish(phone.launch());
  assert.deepEqual(await typesOnServer(), ['clock_in']);
});

test('a double tap makes one punch, even on the button that has just appeared', async () => {
  const { phone, finish, wait, typesOnServer } = await signedInPhone(server);
  const tap = (action) => phone.engine.tap({ action });
  await finish(Promise.all([tap('clock_in'), tap('clock_in')]));
  await wait(300);
  assert.equal(await finish(tap('clock_out')), null);
  assert.deepEqual(await typesOnServer(), ['clock_in']);
});

test('a clock set back dates the tap just after the punch before it, and warns', async () => {
  const { tap, phone } = await signedInPhone(server);
  const [clockIn] = (await tap('clock_in')).punches;
  phone.clockError = -HOUR;
  const { punches } = await tap('clock_out');
  assert.equal(Date.parse(punches[0].deviceTime), Date.parse(clockIn.deviceTime) + 1);
  assert.equal(punches[0].tappedAt, toInstant(phone.now()));
  assert.equal(stepsAheadOfClock(phone.ownLog.replay, phone.now()).length, 2);
});

test('only the sending waits for a fix, and for 10 seconds at most', async () => {
  const { tap, wait, status, phone, typesOnServer } = await signedInPhone(server, {
    locationEnabled: true,
  });
  await tap('clock_in', {}, () => new Promise(() => {}));
  assert.deepEqual([status(), await typesOnServer()], ['working', []]);
  await wait(10_000);
  assert.deepEqual(await typesOnServer(), ['clock_in']);
  assert.equal(phone.engine.getState().prefs.locationMissed, true);
});

for (const fault of [
  'unavailable',
  'forbidden',
  'lost_reply',
  'login_page',
  'empty_success',
  'proxy_unauthorized',
  'gateway_unauthorized',
  'gateway_not_found',
]) {
  test(`an entry stays, and nobody is signed out, on ${fault}`, async () => {
    const { tap, signal, wait, phone } = await signedInPhone(server);
    signal(fault);
    await tap('clock_in');
    await wait(MINUTE);
    assert.deepEqual(
      phone.entries.map(({ problem }) => problem),
      [undefined],
    );
    assert.ok(phone.engine.getState().waitReason.message);
  });
}

test('a damaged entry and an invalid one are set aside, kept, and block nothing', async () => {
  const { tap, phone, person, finish, typesOnServer } = await signedInPhone(server);
  const entry = { format: 1, order: 1, kind: 'punches', memberId: person.memberId };
  const punch = { id: 'not an id', type: 'clock_out', deviceTime: toInstant(phone.now()) };
  phone.disk.set(`outbox/${person.userId}/a`, '{"format":1,"kind":"pun');
  phone.disk.set(`outbox/${person.userId}/b`, JSON.stringify({ ...entry, punches: [punch] }));
  phone.disk.set(
    `outbox/${person.userId}/c`,
    JSON.stringify({ ...entry, memberId: 'nobody', punches: [punch] }),
  );
  await finish(phone.launch());
  await tap('clock_in');
  assert.deepEqual(await typesOnServer(), ['clock_in']);
  assert.deepEqual(phone.entries.map(({ id }) => id).sort(), ['a', 'b', 'c']);
  assert.deepEqual(
    phone.entries.filter(({ id }) => id !== 'c').map(({ problem }) => problem.code),
    ['unreadable', 'invalid'],
  );
});

test('an outbox in format 1 opens whole', async () => {
  const { phone, person, finish, siteIds, owner, punchesOnServer } = await signedInPhone(server);
  const text = readFileSync(new URL('outbox-format-1.json', import.meta.url), 'utf8');
  const entries = JSON.parse(
    text.replaceAll('MEMBER_ID', person.memberId).replaceAll('SITE_ID', siteIds[0]),
  );
  for (const entry of entries)
    phone.disk.set(`outbox/${person.userId}/${entry.id}`, JSON.stringify(entry));
  const photoIds = entries.filter(({ kind }) => kind === 'photo').map(({ id }) => id);
  for (const id of photoIds) phone.photos.set(id, await drawPhoto());
  await finish(phone.launch());
  const [day] = (
    await ok(owner.get(`/days?from=2026-03-05&to=2026-03-05&memberId=${person.memberId}`))
  ).days;
  assert.deepEqual([phone.entries, day.note, day.workedMin], [[], 'Gate was locked', 480]);
  assert.deepEqual(
    day.photos.map(({ id }) => id),
    photoIds.slice(1),
  );
  assert.equal((await punchesOnServer(person))[0].siteId, siteIds[0]);
});

test('a relabelling made offline follows its punch', async () => {
  const { tap, signal, wait, phone, finish, siteIds, person, daysOnServer } =
    await signedInPhone(server);
  signal('lost_request');
  const { punches } = await tap('clock_in', { siteId: siteIds[0] });
  await finish(phone.engine.relabel(punches[0].id, { siteId: siteIds[1] }));
  assert.equal(phone.ownLog.standing.siteId, siteIds[1]);
  signal('ok');
  await wait(MINUTE);
  assert.deepEqual(
    [(await daysOnServer(person))[0].segments[0].siteId, phone.entries],
    [siteIds[1], []],
  );
});

test('a photo and a note that cannot be sent hold up no punch', async () => {
  const { tap, phone, finish, typesOnServer } = await signedInPhone(server);
  phone.fateOf = ({ url }) => (/photos|note/.test(url) ? 'unavailable' : 'ok');
  await finish(phone.engine.addPhoto('2026-03-06', await drawPhoto()));
  await finish(phone.engine.setNote('2026-03-06', 'Rain'));
  await tap('clock_in');
  assert.deepEqual(
    [await typesOnServer(), phone.entries.map(({ kind }) => kind)],
    [['clock_in'], ['photo', 'note']],
  );
});

test('a note that arrives after its timeout does not overwrite a newer one', async () => {
  const { signal, wait, phone, finish } = await signedInPhone(server);
  signal('arrives_after_timeout');
  await finish(phone.engine.setNote('2026-03-06', 'Rain'));
  signal('lost_reply');
  await finish(phone.engine.setNote('2026-03-06', 'Rain until noon'));
  signal('ok');
  await finish(phone.engine.sync());
  assert.deepEqual(phone.entries, []);
  await wait(MINUTE);
  await finish(phone.engine.pull());
  assert.equal(phone.ownLog.dayExtras[0].note, 'Rain until noon');
});

test('2,000 queued punches go in order, in four calls', async () => {
  const { phone, person, finish, punchesOnServer } = await signedInPhone(server);
  const ids = Array.from({ length: 2000 }, () => crypto.randomUUID());
  ids.forEach((id, order) => {
    const deviceTime = toInstant(phone.now() - (2000 - order) * 3 * MINUTE);
    const punches = [{ id, type: order % 2 ? 'clock_out' : 'clock_in', deviceTime }];
    const entry = { format: 1, order, kind: 'punches', memberId: person.memberId, punches };
    phone.disk.set(`outbox/${person.userId}/${id}`, JSON.stringify(entry));
  });
  await finish(phone.launch());
  assert.deepEqual(
    (await punchesOnServer(person)).map(({ id }) => id),
    ids,
  );
  assert.equal(phone.requests.filter(({ url }) => url === '/punches').length, 4);
});

test('a member deactivated while offline still empties their outbox, and can start no new shift', async () => {
  const { tap, signal, wait, owner, person, typesOnServer } = await signedInPhone(server);
  signal('lost_request');
  await tap('clock_in');
  await wait(HOUR);
  await ok(owner.post(`/members/${person.memberId}`, { active: false }));
  signal('ok');
  await tap('clock_out');
  assert.deepEqual(await typesOnServer(), ['clock_in', 'clock_out']);
  await assert.rejects(tap('clock_in'), { code: 'deactivated' });
});
