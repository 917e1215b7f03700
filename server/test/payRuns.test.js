import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { at, punch, shiftOn, TODAY } from './support/log.js';
import { addPaidCrew, linesOf, workedIn } from './support/pay.js';
import { exportFile } from './support/reports.js';
import { ok, PASSWORD, refused, startServer } from './support/server.js';

const server = await startServer();
const setUp = (settings) => addPaidCrew(server, settings);
const [MAR_2, MAR_3, MAR_9] = ['2026-03-02', '2026-03-03', '2026-03-09'];

test('each run pays what the day holds, less what has been paid', async () => {
  const { work, pay, undo, tryPay, runs, admin, memberId } = await setUp();
  const shift = await work(2);
  const first = await pay();
  const line = { date: MAR_2, workedMin: 480, overtimeMin: 0, earlyMin: 0, isAdjustment: false };
  assert.deepEqual(first.members, [
    {
      ...{ memberId, displayName: 'Mia', payrollId: null, lines: [line] },
      ...{ workedMin: 480, overtimeMin: 0, earlyMin: 0, adjustedMin: 0 },
    },
  ]);
  assert.deepEqual([first.number, first.createdBy, first.undoneAt], [1, admin.memberId, null]);
  await refused(tryPay(), 409, 'nothing_owed');

  await shift.endAt('17:00');
  assert.deepEqual(linesOf(await pay()), [[MAR_2, 60, true]]);
  await shift.endAt('19:00');
  const [third] = (await pay()).members;
  assert.deepEqual([third.workedMin, third.overtimeMin, third.adjustedMin], [120, 120, 120]);
  await shift.void();
  const fourth = await pay();
  assert.deepEqual(linesOf(fourth), [[MAR_2, -660, true]]);
  await ok(undo(fourth));
  await work(2, '08:01', '18:01');
  assert.deepEqual(linesOf(await pay()), [[MAR_2, -60, true]]);

  const listed = (await runs()).map((run) => [run.number, Boolean(run.undoneAt), run.members]);
  assert.deepEqual(
    listed,
    [5, 4, 3, 2, 1].map((number) => [number, number === 4, undefined]),
  );
  assert.deepEqual(await ok(admin.get(`/pay-runs/${first.id}`)), first);
});

test('a change that is paid and then taken back is paid back', async () => {
  const { work, pay } = await setUp();
  const shift = await work(2);
  const paid = [await pay()];
  for (const end of ['17:00', '16:00']) {
    await shift.endAt(end);
    paid.push(await pay());
  }
  assert.deepEqual(paid.map(workedIn), [480, 60, -60]);
});

test("a leaver who is paid early is not paid again, and nobody else's hours are lost", async () => {
  const { work, pay, preview, addMember, owner, memberId } = await setUp();
  await work(2);
  await ok((await addMember('Noor')).post('/punches', { punches: shiftOn(3, '08:00', '12:00') }));
  await ok(owner.post(`/members/${memberId}`, { active: false }));
  assert.deepEqual(linesOf(await preview({ memberIds: memberId })), [[MAR_2, 480]]);
  assert.deepEqual(linesOf(await pay({ memberIds: [memberId] })), [[MAR_2, 480]]);
  server.clock.set('2026-05-01T09:00:00Z');
  assert.deepEqual(linesOf(await pay({ through: '2026-04-30' })), [[MAR_3, 240]]);
});

test('a file that is made only to look at pays nothing', async () => {
  const { work, pay, admin } = await setUp();
  const shift = await work(2);
  await exportFile(admin, 'attendance', 'pdf', { periodEnd: MAR_9 });
  await shift.endAt('17:00');
  assert.deepEqual(linesOf(await pay()), [[MAR_2, 540]]);
});

test('a week that is skipped is in the next run', async () => {
  const { work, pay } = await setUp();
  await work(2);
  await pay({ through: MAR_2 });
  await work(9);
  server.clock.set(at('20:00', 22));
  await work(17);
  const run = await pay({ through: '2026-03-22', from: '2026-03-16' });
  assert.deepEqual(linesOf(run), [
    [MAR_9, 480],
    ['2026-03-17', 480],
  ]);
});

test('merging two sites owes nothing and flags nothing', async () => {
  const { work, pay, preview, admin, review, accept, A, B } = await setUp();
  await work(2, '08:00', '16:00', { siteId: A });
  await accept(MAR_2);
  await pay();
  await ok(admin.post(`/sites/${A}/merge`, { intoId: B }));
  assert.deepEqual([(await preview()).members, (await review()).count], [[], 0]);
});

test('a running shift is named and waits, and is no adjustment when it is paid', async () => {
  const { work, send, pay, preview, member, memberId } = await setUp();
  await work(9);
  await work(10, '06:00', '08:00');
  await send(punch('clock_in', at('18:00')));
  const run = await pay();
  assert.deepEqual([linesOf(run), run.running], [[[MAR_9, 480]], [{ memberId, date: TODAY }]]);
  assert.equal((await ok(member.get('/sync'))).pay.paidThrough, MAR_9);

  // With no clock-out it stops running by the clock alone.
  server.clock.set(at('20:00', 13));
  assert.deepEqual(linesOf(await preview()), [[TODAY, 120]]);
  await send(punch('clock_out', at('22:00')));
  assert.deepEqual(linesOf(await pay()), [[TODAY, 360]]);
});

test('dates before the first run count as paid as they stood, and their changes are adjustments', async () => {
  const { work, pay, preview, undo } = await setUp();
  const [early] = [await work(2), await work(9)];
  await early.endAt('15:00');
  assert.equal((await preview()).from, '2026-03-01');
  const first = await pay({ from: MAR_9 });
  assert.deepEqual(linesOf(first), [[MAR_9, 480]]);
  await early.endAt('16:00');
  await early.endAt('16:30');
  await work(3);
  const adjustments = [
    [MAR_2, 90, true],
    [MAR_3, 480, true],
  ];
  assert.deepEqual(linesOf(await preview({ from: '2026-01-01' })), adjustments);

  await ok(undo(first));
  server.clock.set('2026-04-20T09:00:00Z');
  const through = '2026-04-19';
  assert.deepEqual(linesOf(await preview({ through })), [...adjustments, [MAR_9, 480]]);
  assert.equal(workedIn(await pay({ through, from: '2026-03-01' })), 510 + 480 + 480);
});

test('the preview says why a paid day changed, and the member is told what is coming', async () => {
  const { work, pay, preview, admin, member, memberId } = await setUp();
  const shift = await work(2);
  const before = await ok(member.get('/sync'));
  assert.equal(before.pay, null);
  await pay({ through: MAR_9 });
  const pull = async () => (await ok(member.get(`/sync?since=${before.version}`))).pay;
  assert.deepEqual(await pull(), { paidThrough: MAR_9, adjustments: [] });

  await shift.endAt('17:30');
  await work(10);
  assert.deepEqual((await preview()).causes, [
    { memberId, date: MAR_2, op: 'correction', byMemberId: admin.memberId, reason: 'Asked to' },
  ]);
  assert.deepEqual((await pull()).adjustments, [
    { date: MAR_2, workedMin: 90, overtimeMin: 30, earlyMin: 0 },
  ]);
});

test('a run is refused if what is owed is no longer what was seen', async () => {
  const { work, pay, tryPay, preview, runs } = await setUp();
  const shift = await work(2);
  const { seen } = await preview({ through: MAR_9 });
  await shift.endAt('17:00');
  await refused(tryPay({ through: MAR_9, seen }), 409, 'conflict');
  assert.deepEqual(await runs(), []);
  await shift.endAt('16:00');
  await work(10);
  assert.equal(workedIn(await pay({ through: MAR_9, seen })), 480);
});

test('only the latest run that stands is undone, by its maker or an owner', async () => {
  const { work, pay, undo, owner, admin } = await setUp();
  await work(2);
  const first = await pay({ through: MAR_2 });
  await work(3);
  const second = await pay({}, owner);
  await refused(undo(first), 409, 'conflict');
  await refused(undo(second, admin), 403, 'forbidden');
  const undone = await ok(undo(second, owner));
  assert.deepEqual(undone, { ...second, undoneAt: at('20:00'), undoneBy: owner.memberId });
  server.clock.advance(1000);
  assert.deepEqual(await ok(undo(second, owner)), undone);
  await ok(undo(first, owner));
  assert.equal(workedIn(await pay()), 960);
});

test('a bad request makes no run', async () => {
  const { work, tryPay, admin, runs } = await setUp();
  await work(2);
  for (const body of [{ through: '2026-03-11' }, { through: 'March' }, { from: '2026-03-11' }]) {
    await refused(tryPay(body), 400, 'invalid_input');
    const query = { through: TODAY, ...body };
    await refused(admin.get('/pay-runs/next', { query }), 400, 'invalid_input');
  }
  const stranger = (await server.addTeam()).member.memberId;
  await refused(tryPay({ memberIds: [stranger] }), 404, 'not_found');
  await refused(admin.get(`/pay-runs/${randomUUID()}`), 404, 'not_found');
  assert.deepEqual(await runs(), []);
});

test('someone with no account is paid like anyone', async () => {
  const { admin, pay } = await setUp();
  const { id: memberId } = await ok(admin.post('/members', { displayName: 'Pat' }));
  const changes = shiftOn(2).map(({ type, deviceTime }) => ({ op: 'add', type, deviceTime }));
  await ok(admin.post('/corrections', { memberId, reason: 'From paper', changes }));
  assert.deepEqual(linesOf(await pay()), [[MAR_2, 540]]);
});

test('only admins set a payroll id, and no two active members share one', async () => {
  const { admin, owner, member, memberId } = await setUp();
  const set = (by, id, payrollId) => by.post(`/members/${id}`, { payrollId });
  await refused(set(member, memberId, '7'), 403, 'forbidden');
  assert.equal((await ok(set(admin, memberId, ' 007 '))).payrollId, '007');
  await ok(set(admin, memberId, '007'));
  await refused(set(admin, owner.memberId, '007'), 409, 'conflict');
  assert.equal((await ok(set(admin, memberId, ''))).payrollId, null);
  await ok(set(admin, owner.memberId, '007'));
  assert.equal((await ok(set(admin, owner.memberId, null))).payrollId, null);
});

test('a new closing day leaves a paid period its dates', async () => {
  const { owner, member, send, pay } = await setUp();
  await send(punch('clock_in', '2026-02-27T08:00:00Z'), punch('clock_out', '2026-02-27T09:00:00Z'));
  await pay({ through: '2026-02-28' });
  await ok(owner.post('/settings', { closingDay: 25 }));
  const periodOn = async (date) => Object.values(await ok(member.get(`/periods?date=${date}`)));
  assert.deepEqual(await periodOn('2026-02-27'), ['2026-02-01', '2026-02-28']);
  assert.deepEqual(await periodOn(TODAY), ['2026-03-01', '2026-03-25']);
});

test('a team that is erased takes its pay runs with it', async () => {
  const own = await startServer();
  const { work, pay, owner, admin, member } = await addPaidCrew(own);
  const shift = await work(2);
  await pay();
  await shift.endAt('17:00');
  const counts = () =>
    Promise.all(
      ['payRuns', 'payShares', 'payOpenings', 'dayChanges'].map(
        async (table) => (await own.db.selectFrom(table).selectAll().execute()).length,
      ),
    );
  assert.deepEqual(await counts(), [1, 3, 3, 1]);
  for (const one of [member, admin, owner])
    await ok(one.post('/me/delete', { password: PASSWORD }));
  assert.deepEqual(await counts(), [0, 0, 0, 0]);
});

test('with weekly overtime, an hour more on a paid Monday is overtime on the Friday', async () => {
  const { owner, work, pay } = await setUp();
  await ok(owner.post('/settings', { weeklyOvertimeHours: 40, hoursFrom: MAR_2 }));
  const monday = await work(2);
  for (const day of [3, 4, 5, 6, 7]) await work(day);
  const [first] = (await pay()).members;
  assert.deepEqual([first.workedMin, first.overtimeMin], [2880, 480]);
  await monday.endAt('17:00');
  assert.deepEqual((await pay()).members[0].lines, [
    { date: MAR_2, workedMin: 60, overtimeMin: 0, earlyMin: 0, isAdjustment: true },
    { date: '2026-03-06', workedMin: 0, overtimeMin: 60, earlyMin: 0, isAdjustment: true },
  ]);
});
