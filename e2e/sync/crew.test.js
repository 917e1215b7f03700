import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, idOfShift, MAX_CREW, MINUTE } from '#rules';

import { leadingLogOf } from '../../mobile/src/taps/crew.js';
import { previewEarlier } from '../../mobile/src/taps/planning.js';
import { ok, startServer } from '../../server/test/support/server.js';
import { leadsPhone } from './crewSupport.js';

const server = await startServer();

const reasonsOf = ({ leftOut }) => leftOut.map(({ displayName, reason }) => [displayName, reason]);

test('a van works three days with no signal, through restarts, and nobody is taken along unasked', async () => {
  const { tap, wait, choose, names, phone, finish, omar, pia, person, ...van } =
    await leadsPhone(server);
  van.signal('lost_request');
  for (const day of [0, 1, 2]) {
    assert.deepEqual([names(), names('lastCrew')], [[], day ? ['Omar', 'Pia'] : []]);
    await choose([omar, pia]);
    await tap('clock_in_with_travel', { siteId: van.siteIds[0] });
    for (const action of ['arrive', 'break_start', 'break_end', 'clock_out']) {
      await wait(HOUR);
      await finish(phone.launch());
      assert.equal((await tap(action)).memberIds.length, 3);
    }
    assert.deepEqual([names(), names('stillOn')], [[], []]);
    await wait(20 * HOUR);
  }
  assert.deepEqual(
    phone.entries.map(({ kind }) => kind),
    Array(15).fill('crew_punches'),
  );
  await van.reconnect();
  assert.deepEqual(await van.workedOf([person, omar, pia, van.noor]), [
    ...Array(3).fill([180, 180, 180]),
    [],
  ]);
  assert.deepEqual(phone.entries, []);
});

test('a choice that no shift follows is forgotten, and a second shift starts with nobody', async () => {
  const { tap, wait, choose, names, omar } = await leadsPhone(server);
  await choose([omar]);
  await wait(3 * HOUR + MINUTE);
  assert.deepEqual(names(), []);
  await choose([omar]);
  await tap('clock_in');
  await tap('clock_out');
  assert.equal((await tap('clock_in')).memberIds.length, 1);
});

test('people come late, leave early and carry on alone, also at an earlier time', async () => {
  const { tap, wait, names, phone, omar, pia, noor, person, ...van } = await leadsPhone(server);
  await van.choose([omar, noor]);
  await tap('clock_in', { siteId: van.siteIds[1] });
  await wait(2 * HOUR);
  await van.join([pia], { at: phone.now() - HOUR });
  await wait(2 * HOUR);
  await van.leave([omar], { at: phone.now() - HOUR });
  await van.release([noor]);
  assert.deepEqual(names(), ['Pia']);
  await wait(HOUR);
  await tap('clock_out');
  assert.deepEqual(names('stillOn'), ['Noor']);
  await wait(HOUR);
  await van.noorTaps('clock_out');
  await van.reconnect();
  assert.deepEqual(names('stillOn'), []);
  assert.deepEqual(await van.workedOf([person, omar, pia, noor]), [[300], [180], [240], [360]]);
  assert.equal((await van.daysOnServer(pia))[0].sites[0].siteId, van.siteIds[1]);
});

test('a lead who clocked in alone adds the crew from that time, with all that has happened since', async () => {
  const { tap, wait, crew, omar, person, siteIds, ...van } = await leadsPhone(server);
  await tap('clock_in_with_travel', { siteId: siteIds[0] });
  for (const action of ['arrive', 'break_start', 'break_end', 'site_switch']) {
    await wait(30 * MINUTE);
    await tap(action, action === 'site_switch' && { siteId: siteIds[1] });
  }
  await van.join([omar], { at: crew().startedAt });
  await wait(HOUR);
  await tap('clock_out');
  const [[own], [his]] = [await van.daysOnServer(person), await van.daysOnServer(omar)];
  assert.deepEqual(
    [his.workedMin, his.travelMin, his.sites, his.flags],
    [150, 30, own.sites, ['time_entered']],
  );
});

test('a tap goes only to those whose status allows it, and names the others', async () => {
  const { tap, wait, names, phone, finish, omar, noor, ...van } = await leadsPhone(server);
  await van.noorTaps('clock_in');
  await finish(phone.engine.sync());
  await van.choose([omar, noor]);
  assert.deepEqual(reasonsOf(await tap('clock_in')), [['Noor', 'working']]);
  await wait(4 * HOUR);
  await van.noorTaps('break_start');
  await finish(phone.engine.sync());
  assert.deepEqual(reasonsOf(await tap('break_start')), [['Noor', 'on_break']]);
  await wait(30 * MINUTE);
  assert.deepEqual([reasonsOf(await tap('break_end')), names()], [[], ['Noor', 'Omar']]);
  await wait(HOUR);
  await tap('clock_out');
  assert.deepEqual(await van.workedOf([omar, noor]), [[300], [300]]);
  assert.deepEqual((await van.daysOnServer(noor))[0].flags, []);
});

test('someone last heard to be working, many hours ago, still gets the morning’s clock-in', async () => {
  const { tap, wait, phone, finish, noor, ...van } = await leadsPhone(server);
  await van.noorTaps('clock_in');
  await finish(phone.engine.sync());
  van.signal('lost_request');
  await wait(HOUR);
  await van.noorTaps('clock_out');
  await wait(9 * HOUR);
  await van.choose([noor]);
  assert.deepEqual((await tap('clock_in')).leftOut, []);
  await wait(HOUR);
  await tap('clock_out');
  await van.reconnect();
  assert.deepEqual(await van.workedOf([noor]), [[120]]);
});

test('the lead need not be on the clock, and can come and go', async () => {
  const { tap, wait, crew, phone, omar, pia, person, ...van } = await leadsPhone(server);
  await van.finish(phone.engine.chooseForNextShift({ siteId: van.siteIds[1] }));
  await van.choose([omar, pia], { withMe: false });
  await tap('clock_in');
  assert.deepEqual([crew().count, crew().withMe, van.status()], [2, false, 'not_started']);
  assert.equal(leadingLogOf(phone.engine.getState(), phone.now()).standing.siteId, van.siteIds[1]);
  await wait(HOUR);
  await van.join([person]);
  assert.equal(crew().count, 3);
  await wait(HOUR);
  await van.leave([person]);
  await wait(HOUR);
  await tap('clock_out');
  assert.equal(await van.finish(phone.engine.tap({ action: 'clock_in' })), null);
  assert.deepEqual(await van.workedOf([person, omar, pia]), [[60], [180], [180]]);
});

test('Undo takes a tap back for all of its people, who are then with the lead as before', async () => {
  const { tap, wait, names, phone, finish, omar, pia, noor, ...van } = await leadsPhone(server);
  await van.noorTaps('clock_in');
  await finish(phone.engine.sync());
  await van.choose([omar, noor]);
  await tap('clock_in');
  await wait(HOUR);
  await van.join([pia]);
  await finish(phone.engine.undo());
  await tap('clock_out');
  van.signal('lost_request');
  await finish(phone.engine.undo());
  assert.deepEqual(names(), ['Noor', 'Omar']);
  await wait(HOUR);
  await tap('clock_out');
  await van.reconnect();
  assert.deepEqual(await van.workedOf([omar, noor, pia]), [[120], [120], []]);
});

test('someone chosen by mistake is taken off at once, or later by a request', async () => {
  const { tap, wait, names, phone, finish, omar, pia, owner, ...van } = await leadsPhone(server);
  const takeOff = ({ memberId }) => finish(phone.engine.takeOffCrew(memberId, 'Off sick'));
  await van.choose([omar, pia, van.noor]);
  await tap('clock_in');
  assert.equal(await takeOff(omar), 'undone');
  await wait(HOUR);
  van.signal('lost_request');
  await tap('break_start');
  assert.equal(await takeOff(pia), 'asked');
  await tap('clock_out');
  assert.deepEqual([names('stillOn'), names('lastCrew')], [[], ['Noor']]);
  await van.reconnect();
  const [request] = await van.requestsOnServer(pia);
  await ok(owner.post(`/requests/${request.id}/approve`));
  assert.deepEqual(await van.workedOf([omar, pia, van.noor]), [[], [], [60]]);
});

test('a typed site, a work type and a position go for all, a late comer too', async () => {
  const van = await leadsPhone(server, { locationEnabled: true });
  const { tap, wait, phone, finish, omar, pia, person } = van;
  van.signal('lost_request');
  await van.choose([omar]);
  const fix = { lat: 40.7, lng: -74, accuracyM: 9 };
  const [{ id }] = (await tap('clock_in', { siteId: van.siteIds[0] }, async () => fix)).punches;
  await wait(HOUR);
  await van.join([pia]);
  await finish(phone.engine.relabelVisit([id], { siteId: crypto.randomUUID(), siteName: 'Mill' }));
  await finish(phone.engine.relabel(id, { workType: 'Paving' }));
  await van.reconnect();
  const mill = phone.engine.getState().profile.sites.filter(({ name }) => name === 'Mill');
  const firsts = await Promise.all(
    [person, omar, pia].map(async (each) => (await van.punchesOnServer(each))[0]),
  );
  assert.deepEqual(
    firsts.map(({ siteId, workType, lat }) => [siteId, workType, lat]),
    [40.7, 40.7, null].map((lat) => [mill[0].id, 'Paving', lat]),
  );
  assert.deepEqual([mill.length, phone.entries], [1, []]);
});

test('an earlier start is asked for all who shared that tap, and not for a late comer', async () => {
  const { tap, wait, phone, finish, omar, pia, person, owner, ...van } = await leadsPhone(server);
  await van.choose([omar]);
  await tap('clock_in');
  const at = phone.now() - HOUR;
  await wait(HOUR);
  await van.join([pia]);
  const { request } = previewEarlier(
    phone.engine.getState(),
    { action: 'clock_in', at },
    phone.now(),
  );
  await finish(phone.engine.askForFix({ ...request, reason: 'Forgot' }));
  await wait(HOUR);
  await tap('clock_out');
  for (const { id } of (await ok(owner.get('/requests'))).requests)
    await ok(owner.post(`/requests/${id}/approve`));
  assert.deepEqual(await van.workedOf([person, omar, pia]), [[180], [180], [60]]);
});

test('a forgotten clock-out is entered next morning for those who were there, and for nobody else', async () => {
  const { tap, wait, names, phone, finish, omar, noor, person, ...van } = await leadsPhone(server);
  await van.choose([omar, noor]);
  await tap('clock_in');
  const at = phone.now() + 8 * HOUR;
  await wait(HOUR);
  await van.release([noor]);
  await wait(23 * HOUR);
  await finish(phone.engine.sync());
  assert.deepEqual([names(), names('stillOn')], [[], ['Omar']]);
  const shiftId = idOfShift(phone.ownLog.replay.shifts[0]);
  await van.choose([omar]);
  await tap('clock_in');
  const { memberIds } = await tap('clock_out', { shiftId, at });
  assert.deepEqual([memberIds, names()], [[person.memberId, omar.memberId], ['Omar']]);
  assert.deepEqual(await van.workedOf([omar]), [[480, 0]]);
});

test('a crew has a limit, with a clear refusal', async () => {
  const { choose, join, tap, omar } = await leadsPhone(server);
  const many = Array.from({ length: MAX_CREW }, () => ({ memberId: crypto.randomUUID() }));
  const refusal = { code: 'crew_too_large', values: { max: 50 } };
  await assert.rejects(choose([...many, omar]), refusal);
  await choose([omar]);
  await tap('clock_in');
  await assert.rejects(join(many), refusal);
});
