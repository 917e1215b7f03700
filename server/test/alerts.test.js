import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE } from '#rules';

import { startProcess, temporaryStorage } from './support/processes.js';
import { newPunch, sendPunches } from './support/records.js';
import { ok, refused, startServer } from './support/server.js';

const punchAt = (type, instant, details) => newPunch(type, Date.parse(instant), details);
const setAlerts = (person, notifyTeamPunches) =>
  ok(person.post(`/members/${person.memberId}`, { notifyTeamPunches }));
const textsFor = async (admin) => (await ok(admin.get('/alerts'))).alerts.map(({ text }) => text);

async function setUp({ timeZone = 'UTC', ...options } = {}) {
  const server = await startServer(options);
  const team = await server.addTeam({ timeZone });
  await setAlerts(team.admin, true);
  const addSite = async (name) => ({ siteId: (await ok(team.owner.post('/sites', { name }))).id });
  const send = (...punches) => ok(team.member.post('/punches', { punches }));
  return { ...team, server, addSite, send };
}

test("an alert names the member, the site and the punch's own time on the team's clock", async () => {
  const { owner, admin, member, addSite, send } = await setUp({ timeZone: 'Asia/Tokyo' });
  const clockIn = punchAt('clock_in', '2026-03-09T22:30Z', await addSite('Site A'));
  await send(clockIn, punchAt('site_switch', '2026-03-10T02:00Z', await addSite('Site B')));
  assert.deepEqual((await ok(admin.get('/alerts'))).alerts, [
    {
      punchId: clockIn.id,
      memberId: member.memberId,
      memberName: 'Mia',
      type: 'clock_in',
      siteName: 'Site A',
      onTheWay: false,
      deviceTime: clockIn.deviceTime,
      text: 'Mia clocked in at Site A, 07:30',
    },
  ]);
  await send(punchAt('clock_out', '2026-03-10T09:00Z'));
  assert.equal((await textsFor(admin))[0], 'Mia clocked out at Site B, 18:00');
  assert.deepEqual(await textsFor(owner), []);
});

test('an earlier day, no site and travel are each worded as such', async () => {
  const { admin, addSite, send } = await setUp();
  const site = await addSite('Site A');
  await send(punchAt('clock_in', '2026-03-08T08:00Z'));
  await send(...['clock_in', 'travel_start'].map((t) => punchAt(t, '2026-03-10T07:00Z', site)));
  assert.deepEqual(await textsFor(admin), [
    'Mia clocked in on the way to Site A, 07:00',
    'Mia clocked in, 2026-03-08 08:00',
  ]);
});

test("an alert is worded when it is read, on the team's clock of that moment", async () => {
  const { server, admin, send } = await setUp();
  await send(punchAt('clock_in', '2026-03-10T08:00Z'));
  assert.deepEqual(await textsFor(admin), ['Mia clocked in, 08:00']);
  server.clock.set('2026-03-11T08:00Z');
  assert.deepEqual(await textsFor(admin), ['Mia clocked in, 2026-03-10 08:00']);
});

test('an alert names the site that the punch has been given since', async () => {
  const { admin, member, addSite, send } = await setUp();
  await ok(admin.post('/alerts/devices', { token: 'phone' }));
  const clockIn = punchAt('clock_in', '2026-03-10T08:00Z', await addSite('Wrong'));
  await send(clockIn, punchAt('clock_out', '2026-03-10T11:00Z'));
  await ok(member.post(`/punches/${clockIn.id}/details`, await addSite('Right')));
  const { alerts } = await ok(admin.get('/alerts'));
  assert.deepEqual(
    alerts.map(({ text }) => text),
    ['Mia clocked out at Right, 11:00', 'Mia clocked in at Right, 08:00'],
  );
  assert.deepEqual((await ok(admin.post('/alerts/collect', { token: 'phone' }))).newest, alerts);
});

test('a correction raises no alert as if the member had punched', async () => {
  const { owner, admin, member, send } = await setUp();
  await send(punchAt('clock_in', '2026-03-10T08:00Z'));
  const changes = [{ op: 'add', type: 'clock_out', deviceTime: '2026-03-10T11:00:00Z' }];
  await ok(owner.post('/corrections', { memberId: member.memberId, reason: 'Forgot', changes }));
  assert.deepEqual(await textsFor(admin), ['Mia clocked in, 08:00']);
});

test('a retry or a rejected punch alerts nobody, and one accepted late alerts once', async () => {
  const { admin, send } = await setUp();
  const clockIn = punchAt('clock_in', '2026-03-10T08:00Z');
  await send(punchAt('clock_out', '2026-03-10T11:00Z'));
  assert.deepEqual(await textsFor(admin), []);
  await Promise.all([send(clockIn), send(clockIn)]);
  await send(clockIn, punchAt('clock_in', '2026-03-10T08:01Z'));
  assert.deepEqual(await textsFor(admin), ['Mia clocked out, 11:00', 'Mia clocked in, 08:00']);
});

test('alerts go only to admins who had them on at the time, and not for their own punches', async () => {
  const { owner, admin, addMember, send } = await setUp();
  const demoted = await addMember('Dana', 'admin');
  await setAlerts(demoted, true);
  const setRole = (role) => ok(owner.post(`/members/${demoted.memberId}`, { role }));
  await setRole('member');
  await ok(admin.post('/punches', { punches: [punchAt('clock_in', '2026-03-10T07:00Z')] }));
  await send(punchAt('clock_in', '2026-03-10T08:00Z'));
  await Promise.all([setAlerts(admin, false), setAlerts(owner, true), setRole('admin')]);
  await send(punchAt('clock_out', '2026-03-10T11:00Z'));

  assert.deepEqual(await textsFor(admin), ['Mia clocked in, 08:00']);
  assert.deepEqual(await textsFor(owner), ['Mia clocked out, 11:00']);
  assert.deepEqual(await textsFor(demoted), ['Mia clocked out, 11:00']);
});

test('each phone collects an alert once, and a new phone gets no old ones', async () => {
  const { admin, send } = await setUp();
  const register = (token) => ok(admin.post('/alerts/devices', { token }));
  const countFor = async (token) => (await ok(admin.post('/alerts/collect', { token }))).count;
  await refused(admin.post('/alerts/collect', { token: 'phone' }), 404, 'not_found');
  await send(punchAt('clock_in', '2026-03-10T08:00Z'));
  await register('phone');
  assert.deepEqual((await Promise.all([countFor('phone'), countFor('phone')])).sort(), [0, 1]);

  await register('tablet');
  await send(punchAt('clock_out', '2026-03-10T11:00Z'));
  assert.equal(await countFor('tablet'), 1);
  await register('phone');
  assert.deepEqual([await countFor('phone'), await countFor('phone')], [1, 0]);
});

test('the log keeps the latest 500, and a backlog names the latest three', async () => {
  const { admin, send } = await setUp();
  const start = Date.parse('2026-03-10T00:00Z');
  const punches = Array.from({ length: 520 }, (_, index) =>
    newPunch(index % 2 ? 'clock_out' : 'clock_in', start + index * MINUTE),
  );
  await send(...punches.slice(0, 100));
  await textsFor(admin);
  await send(...punches.slice(100));
  await ok(admin.post('/alerts/devices', { token: 'phone' }));
  const { count, newest } = await ok(admin.post('/alerts/collect', { token: 'phone' }));
  assert.deepEqual([count, newest.length, newest[0].text], [500, 3, 'Mia clocked out, 08:39']);
});

const BROKEN_GATEWAYS = {
  throws() {
    throw new Error('Down');
  },
  rejects: () => Promise.reject(new Error('Down')),
  hangs: () => new Promise(() => {}),
};

for (const [fault, notifyTeam] of Object.entries(BROKEN_GATEWAYS)) {
  test(`a gateway that ${fault} loses no punch`, async (t) => {
    const push = { notifyTeam: t.mock.fn(notifyTeam) };
    const { member, send } = await setUp({ gateways: { push } });
    const { results } = await send(punchAt('clock_in', '2026-03-10T08:00Z'));
    const { punches } = await ok(member.get('/punches?from=2026-03-10&to=2026-03-10'));
    assert.deepEqual([results[0].syncState, punches.length], ['synced', 1]);
    assert.equal(push.notifyTeam.mock.callCount(), 1);
  });
}

test('an alert raised just before the server stops is kept', async () => {
  const storage = await temporaryStorage();
  const server = await startProcess(storage);
  const [owner, member] = [await server.addOwner(), await server.signUp()];
  const { code } = await ok(owner.post('/invites'));
  await ok(member.post('/invites/join', { code, displayName: 'Mia' }));
  await setAlerts(owner, true);
  await ok(sendPunches(member, undefined, [newPunch('clock_in')]));
  await server.stop();

  const restarted = await startProcess(storage);
  assert.equal((await textsFor(restarted.as(owner.token))).length, 1);
  await restarted.stop();
});
