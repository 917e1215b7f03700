import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { addCrew, at, punch, shiftOn } from './support/log.js';
import { ok, refused, startServer } from './support/server.js';

// 2 March 2026 is a Monday.

const server = await startServer();

const eightHoursOn = (...days) => days.flatMap((day) => shiftOn(day, '07:00', '15:00'));

/** The days of the month that have overtime, with its minutes. */
const overtimeOf = async (crew) =>
  Object.fromEntries(
    (await crew.days())
      .filter(({ overtimeMin }) => overtimeMin > 0)
      .map(({ date, overtimeMin }) => [Number(date.slice(8)), overtimeMin]),
  );

test('overtime by the week falls on its last dates, and moves with an earlier day', async () => {
  const crew = await addCrew(server, { weeklyOvertimeHours: 40, closingDay: 4 });
  const punches = eightHoursOn(2, 3, 4, 5, 6, 7, 9);
  await crew.send(...punches);
  const week = await crew.days('2026-03-02', '2026-03-08');
  assert.deepEqual(
    week.map(({ workedMin, earlyMin, overtimeMin }) => [workedMin, earlyMin, overtimeMin]),
    [...Array(5).fill([480, 0, 0]), [480, 0, 480]],
  );

  const change = { op: 'edit', punchId: punches[1].id, deviceTime: at('16:00', 2) };
  const request = { id: randomUUID(), date: '2026-03-02', reason: 'Stayed on', changes: [change] };
  await ok(crew.member.post('/requests', request));
  const [{ preview }] = (await ok(crew.admin.get('/requests?state=waiting'))).requests;
  assert.deepEqual(
    preview.days.map(({ date, after }) => [date, after.workedMin, after.overtimeMin]),
    [
      ['2026-03-02', 540, 0],
      ['2026-03-06', 480, 60],
    ],
  );

  await ok(crew.admin.post('/pay-runs', { from: '2026-03-02', through: '2026-03-08' }));
  await ok(crew.correct(change));
  const { members } = await ok(crew.admin.get('/pay-runs/next?through=2026-03-08'));
  assert.deepEqual(members[0].lines, [
    { date: '2026-03-02', workedMin: 60, overtimeMin: 0, earlyMin: 0, isAdjustment: true },
    { date: '2026-03-06', workedMin: 0, overtimeMin: 60, earlyMin: 0, isAdjustment: true },
  ]);
  assert.deepEqual(await overtimeOf(crew), { 6: 60, 7: 480 });
  const [{ before, after }] = (await crew.entries('2026-03-06')).slice(-1);
  assert.deepEqual([before.overtimeMin, after.overtimeMin], [0, 60]);
  const { unusual } = await ok(crew.admin.get('/exports/checks?from=2026-03-01&to=2026-03-10'));
  assert.deepEqual(unusual, []);
});

test('what is paid keeps its periods and its overtime under a new anchor', async () => {
  const crew = await addCrew(server, { payPeriod: 'weekly', weeklyOvertimeHours: 20 });
  await crew.send(...eightHoursOn(2, 3, 4, 9));
  // An unclosed shift has no stored figures, and its overtime moves all the same.
  await crew.send(punch('clock_in', at('07:00', 6)), punch('break_start', at('09:00', 6)));
  await ok(crew.admin.post('/pay-runs', { through: '2026-03-08' }));
  await ok(crew.owner.post('/settings', { periodAnchor: '2026-03-04' }));
  assert.deepEqual(await overtimeOf(crew), { 4: 240, 6: 120 });
  const periodOf = (date) => ok(crew.member.get(`/periods?date=${date}`));
  assert.deepEqual(await periodOf('2026-03-04'), { from: '2026-03-02', to: '2026-03-08' });
  assert.deepEqual(await periodOf('2026-03-09'), { from: '2026-03-09', to: '2026-03-10' });

  const monday = await crew.punches('2026-03-02', '2026-03-02');
  await ok(crew.correct(...monday.map(({ id }) => ({ op: 'void', punchId: id }))));
  const { members } = await ok(crew.admin.get('/pay-runs/next?through=2026-03-08'));
  assert.deepEqual(
    members[0].lines.map(({ workedMin, overtimeMin }) => [workedMin, overtimeMin]),
    [
      [-480, 0],
      [0, -240],
      [0, -120],
    ],
  );
});

test('a new anchor takes back no overtime from a month that is paid in part', async () => {
  const crew = await addCrew(server, { weeklyOvertimeHours: 20 });
  await crew.send(...eightHoursOn(2, 3, 4, 5, 9));
  await ok(crew.admin.post('/pay-runs', { through: '2026-03-09' }));
  for (const periodAnchor of ['2026-03-05', '2026-03-10']) {
    await ok(crew.owner.post('/settings', { payPeriod: 'fortnightly', periodAnchor }));
    assert.deepEqual(await overtimeOf(crew), { 4: 240, 5: 480 });
    await refused(crew.admin.post('/pay-runs', { through: '2026-03-10' }), 409, 'nothing_owed');
  }
});

test("a running shift's overtime counts the week before it", async () => {
  const crew = await addCrew(server, { weeklyOvertimeHours: 10.5 });
  await crew.send(...eightHoursOn(9), punch('clock_in', at('16:00')));
  assert.deepEqual(await overtimeOf(crew), { 10: 90 });
  const { members } = await ok(crew.admin.get('/team/member-time?from=2026-03-10&to=2026-03-10'));
  assert.equal(members[0].overtimeMin, 90);
});

test("the weekly rule begins and ends with its date's week, and follows a new anchor", async () => {
  const crew = await addCrew(server);
  const change = (settings) => ok(crew.owner.post('/settings', settings));
  await crew.send(...shiftOn(1, '08:00', '18:00'), ...eightHoursOn(2, 3, 4, 5, 6, 7));
  await crew.send(...shiftOn(9, '08:00', '19:00'));
  await change({ weeklyOvertimeHours: 20, hoursFrom: '2026-03-06' });
  assert.deepEqual(await overtimeOf(crew), { 1: 60, 4: 240, 5: 480, 6: 480, 7: 480 });

  await change({ periodAnchor: '2026-03-05' });
  assert.deepEqual(await overtimeOf(crew), { 3: 360, 4: 480, 7: 240, 9: 660 });

  await change({ weeklyOvertimeHours: null, stdStart: null, stdEnd: null });
  assert.deepEqual(await overtimeOf(crew), { 3: 360, 4: 480 });
});

test('a short break is worked time at its site, also on the board', async () => {
  const crew = await addCrew(server, { paidBreakMinutes: 15 });
  const pause = (from, to) => [punch('break_start', at(from)), punch('break_end', at(to))];
  await crew.send(
    ...shiftOn(10, '08:00', '16:00', { siteId: crew.A }),
    ...pause('10:00', '10:10'),
    ...pause('12:00', '12:30'),
  );
  const [{ workedMin, breakMin, paidBreakMin, sites }] = await crew.days();
  assert.deepEqual([workedMin, breakMin, paidBreakMin, sites[0].onSiteMin], [450, 30, 10, 450]);

  await crew.send(punch('clock_in', at('19:00')), punch('break_start', at('19:50')));
  const worked = async () => [(await crew.days())[0].workedMin, (await crew.boardRow()).workedMin];
  assert.deepEqual(await worked(), [510, 510]);
  server.clock.set(at('20:06'));
  assert.deepEqual(await worked(), [500, 500]);
});

test('a shift a little over a long standard day is not flagged', async () => {
  const crew = await addCrew(server, { stdStart: '06:00', stdEnd: '18:00' });
  await crew.send(...shiftOn(9, '05:00', '19:01'), ...shiftOn(10, '05:52', '18:07'));
  assert.deepEqual(
    (await crew.days()).map(({ workedMin, flags }) => [workedMin, flags]),
    [
      [841, ['long_shift']],
      [735, []],
    ],
  );
});

test('a team can have no standard hours, and any of four pay periods', async () => {
  const crew = await addCrew(server, { stdStart: null, stdEnd: null, payPeriod: 'weekly' });
  await crew.send(...shiftOn(10, '05:00', '19:00'));
  const [{ earlyMin, overtimeMin }] = await crew.days();
  assert.deepEqual([earlyMin, overtimeMin], [0, 0]);

  const period = () => ok(crew.member.get('/periods?date=2026-03-10'));
  assert.deepEqual(await period(), { from: '2026-03-09', to: '2026-03-15' });
  await ok(crew.owner.post('/settings', { payPeriod: 'fortnightly', periodAnchor: '2026-03-04' }));
  assert.deepEqual(await period(), { from: '2026-03-04', to: '2026-03-17' });

  for (const wrong of [
    { stdStart: '08:00' },
    { payPeriod: 'daily' },
    { payPeriod: null },
    { periodAnchor: '2026-02-30' },
    { weeklyOvertimeHours: 0 },
    { weeklyOvertimeHours: 81 },
    { paidBreakMinutes: 31 },
  ]) {
    await refused(crew.owner.post('/settings', wrong), 400, 'invalid_input');
  }
});
