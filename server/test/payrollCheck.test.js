import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { addCrew, at, punch, shiftOn } from './support/log.js';
import { ok, startServer } from './support/server.js';

const server = await startServer();

async function setUp(settings) {
  const crew = await addCrew(server, settings);
  return {
    ...crew,
    check: (from, to) => ok(crew.admin.get(`/exports/checks?from=${from}&to=${to}`)),
  };
}

test('a phone that fell silent on the last day is named, since another shift may have followed', async () => {
  const { member, memberId, send, check } = await setUp();
  const isNamed = async () =>
    (await check('2026-03-01', '2026-03-11')).wentSilent.some((one) => one.memberId === memberId);
  server.clock.set(at('07:00', 11));
  await ok(member.get('/sync'));
  assert.equal(await isNamed(), false);
  server.clock.set(at('09:00', 14));
  assert.equal(await isNamed(), true);

  server.clock.set(at('17:00', 11));
  await send(...shiftOn(11));
  server.clock.set(at('09:00', 14));
  assert.equal(await isNamed(), true);
  await ok(member.get('/sync'));
  assert.equal(await isNamed(), false);
});

test('someone deactivated while silent is named for their last period, and a leaver is not', async () => {
  const { owner, admin, memberId, addMember, send, check } = await setUp();
  const leaver = await addMember('Leo');
  await send(punch('clock_in', at('08:00')));
  server.clock.set(at('12:00', 13));
  await ok(owner.post(`/members/${memberId}`, { active: false }));
  await ok(leaver.get('/sync'));
  await ok(leaver.post('/me/leave'));
  server.clock.set(at('12:00', 25));
  for (const person of [owner, admin]) await ok(person.get('/sync'));

  const { silent, wentSilent } = await check('2026-03-01', '2026-03-15');
  assert.deepEqual([silent, wentSilent], [[], [{ memberId, lastSeenAt: at('20:00') }]]);
  assert.deepEqual((await check('2026-03-16', '2026-03-24')).wentSilent, []);
});

test('a waiting request is named whatever its date', async () => {
  const { member, memberId, check } = await setUp();
  await ok(member.post('/requests', { date: '2026-02-20', reason: 'I worked that day' }));
  assert.deepEqual((await check('2026-03-01', '2026-03-09')).otherRequests, [
    { memberId, date: '2026-02-20' },
  ]);
});

test('the check names silent phones, unpaid shifts, requests, new sites and time with no site', async () => {
  const crew = await setUp();
  await crew.send(...shiftOn(2, '08:00', '17:00', { siteId: crew.A }));
  const { memberId, owner, admin } = crew;
  const elm = { siteId: randomUUID(), siteName: '14 Elm Road' };
  await crew.send(...shiftOn(3, '08:00', '09:00'), ...shiftOn(4, '08:00', '09:00', elm));
  await crew.send(punch('clock_in', at('08:00', 5), { siteId: crew.A }));
  for (const { date } of (await crew.review()).days) await crew.accept(date);
  await ok(crew.member.post('/requests', { date: '2026-03-02', reason: 'I left later' }));
  server.clock.set(at('09:00', 12));
  for (const person of [owner, admin]) await ok(person.get('/sync?since=0'));

  const check = await crew.check('2026-03-01', '2026-03-07');
  assert.deepEqual(check.days, [
    { memberId, date: '2026-03-02', open: false, flags: ['fix_requested'] },
  ]);
  assert.deepEqual(check.uncounted, [{ memberId, date: '2026-03-05' }]);
  assert.deepEqual(check.noSite, [{ memberId, date: '2026-03-03', minutes: 60 }]);
  assert.deepEqual(
    check.newSites.map(({ name }) => name),
    [elm.siteName],
  );
  assert.deepEqual(check.silent, []);
  for (const periodEnd of ['2026-03-11', '2026-03-31']) {
    const { silent } = await crew.check('2026-03-01', periodEnd);
    assert.deepEqual(silent, [{ memberId, lastSeenAt: at('20:00') }]);
  }
});

test('someone with no account is never a silent phone', async () => {
  const { admin, check } = await setUp();
  const { id } = await ok(admin.post('/members', { displayName: 'Pat' }));
  const { silent, wentSilent } = await check('2026-03-01', '2026-03-09');
  assert.ok(silent.length > 0);
  assert.ok(![...silent, ...wentSilent].some(({ memberId }) => memberId === id));
});
