import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addCrew, at, punch, shiftOn } from './support/log.js';
import { exportFile } from './support/reports.js';
import { ok, refused, startServer } from './support/server.js';

const server = await startServer();

async function setUp(settings) {
  const crew = await addCrew(server, settings);
  return {
    ...crew,
    check: (from, to) => ok(crew.admin.get(`/exports/checks?from=${from}&to=${to}`)),
    pay: (periodStart, periodEnd) =>
      exportFile(crew.owner, 'attendance', 'csv', { periodStart, periodEnd }),
  };
}

test("a phone that fell silent on the last day is named, unless that day's shift was finished", async () => {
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

test('worked dates that a new closing day leaves between two files are named until exported', async () => {
  const { owner, send, check, pay } = await setUp({ closingDay: 25 });
  server.clock.set(at('20:00', 30));
  await pay('2026-02-26', '2026-03-25');
  server.clock.set('2026-04-12T12:00:00Z');
  await ok(owner.post('/settings', { closingDay: 0 }));
  const unexported = async () => (await check('2026-04-01', '2026-04-30')).unexported;
  assert.deepEqual(await unexported(), []);

  await send(...shiftOn(29));
  assert.deepEqual(await unexported(), [{ from: '2026-03-26', to: '2026-03-31' }]);
  await pay('2026-03-26', '2026-03-31');
  assert.deepEqual(await unexported(), []);
});

test('a waiting request is named whatever its date', async () => {
  const { member, memberId, check } = await setUp();
  await ok(member.post('/requests', { date: '2026-02-20', reason: 'I worked that day' }));
  assert.deepEqual((await check('2026-03-01', '2026-03-09')).otherRequests, [
    { memberId, date: '2026-02-20' },
  ]);
});

test('an admin cannot settle their own change by replacing the file', async () => {
  const { owner, admin, memberId, check, pay } = await setUp();
  const period = { periodStart: '2026-03-01', periodEnd: '2026-03-10' };
  const replace = (caller, rest) =>
    caller.post('/exports', {
      type: 'attendance',
      format: 'csv',
      settle: true,
      ...period,
      ...rest,
    });
  await pay(period.periodStart, period.periodEnd);
  await ok(admin.post('/punches', { punches: shiftOn(10) }));
  await refused(replace(admin), 403, 'forbidden');
  await ok(replace(admin, { memberIds: [memberId] }));
  assert.equal((await check('2026-03-01', '2026-03-10')).changes.length, 1);
  await ok(replace(owner));
  assert.deepEqual((await check('2026-03-01', '2026-03-10')).changes, []);
});

test('a merge does not become the cause of hours that arrived late', async () => {
  const { admin, A, B, send, review, pay } = await setUp();
  await pay('2026-03-01', '2026-03-10');
  await send(...shiftOn(10, '08:00', '10:00', { siteId: A }));
  await ok(admin.post(`/sites/${A}/merge`, { intoId: B }));
  assert.equal((await review()).days[0].causes[0].cause.op, 'punches');
});
