import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, DAY, newestVersionOf } from '#rules';

import { addCrew, at, punch, TODAY } from './support/log.js';
import { ok, refused, startServer } from './support/server.js';

const server = await startServer();

const edit = ({ id }, changes) => ({ op: 'edit', punchId: id, ...changes });
const shiftOn = (day, end = '17:00') => [
  punch('clock_in', at('08:00', day)),
  punch('clock_out', at(end, day)),
];

test("an admin's correction of their own day needs a second person, each time", async () => {
  const { admin, owner } = await addCrew(server);
  const log = shiftOn(10);
  const correctAs = async (person, changes) =>
    (await ok(person.post('/corrections', { reason: 'Mine', changes }))).days[0].flags;
  const acceptAs = (person) =>
    person.post('/review/accept', { memberId: admin.memberId, date: TODAY });
  const adding = (punches) => punches.map((each) => ({ op: 'add', ...each }));

  assert.deepEqual(await correctAs(admin, adding(log)), ['own_edit']);
  await refused(acceptAs(admin), 403, 'forbidden');
  for (const changes of [
    [edit(log[1], { deviceTime: at('18:00') })],
    log.map(({ id }) => ({ op: 'void', punchId: id })),
  ]) {
    assert.deepEqual((await ok(acceptAs(owner))).flags, []);
    assert.deepEqual(await correctAs(admin, changes), ['own_edit']);
  }
  assert.deepEqual(await correctAs(owner, adding(shiftOn(10))), []);
});

test("whoever corrects an admin's own edit has accepted it, but not by approving a request", async () => {
  const { admin, owner } = await addCrew(server);
  const { memberId } = admin;
  const log = [...shiftOn(9), ...shiftOn(10)];
  const changes = log.map((each) => ({ op: 'add', ...each }));
  await ok(admin.post('/corrections', { reason: 'Mine', changes }));
  const flagged = async () => (await ok(owner.get('/review'))).days.map(({ date }) => date);

  const asked = { date: TODAY, reason: 'Tiles', changes: [edit(log[2], { workType: 'Tiling' })] };
  await ok(owner.post(`/requests/${(await ok(admin.post('/requests', asked))).id}/approve`));
  assert.deepEqual(await flagged(), [TODAY, '2026-03-09']);

  const earlier = [edit(log[3], { deviceTime: at('16:00') })];
  await ok(owner.post('/corrections', { memberId, reason: 'Left at four', changes: earlier }));
  assert.deepEqual(await flagged(), ['2026-03-09']);
  const { entries } = await ok(owner.get(`/days/${TODAY}/history?memberId=${memberId}`));
  assert.deepEqual(
    entries.at(-1).changes.map(({ op }) => op),
    ['accept', 'edit'],
  );
});

test('each listed day has its stakes, and the largest lead', async () => {
  const { send, review } = await addCrew(server);
  await send(
    ...[...shiftOn(8, '08:12'), punch('clock_out', at('17:00', 8))],
    ...[...shiftOn(9), punch('clock_in', at('08:02', 9))],
    punch('clock_in', at('07:15'), { tappedAt: at('08:00') }),
    punch('clock_out', at('17:00')),
  );
  const stakes = (await review()).days.flatMap((day) => day.stakes);
  assert.deepEqual(
    stakes.filter(({ flag }) => flag !== 'late_arrival'),
    [
      {
        flag: 'rejected_punch',
        effect: 'unpaid',
        minutes: 528,
        from: at('08:12', 8),
        to: at('17:00', 8),
      },
      { flag: 'time_entered', effect: 'added', minutes: 45, from: at('08:00'), to: at('07:15') },
      {
        flag: 'rejected_punch',
        effect: 'doubted',
        minutes: 2,
        from: at('08:00', 9),
        to: at('08:02', 9),
      },
    ],
  );
});

test('a switch that is put inside a break is refused for that reason', async () => {
  const { send, correct, A } = await addCrew(server);
  await send(...shiftOn(10), punch('break_start', at('12:00')), punch('break_end', at('12:30')));
  const { body } = await correct({
    op: 'add',
    type: 'site_switch',
    deviceTime: at('12:10'),
    siteId: A,
  });
  assert.match(body.message, /12:10 would be inside the break from 12:00/);
});

test('several days are accepted at once, or none if one is refused', async () => {
  const { admin, memberId, send, review } = await addCrew(server);
  await send(punch('clock_out', at('17:00', 9)), punch('clock_out', at('17:00')));
  const days = (await review()).days.map(({ date, causes }) => ({ memberId, date, causes }));
  const accept = (list) => admin.post('/review/accept-days', { days: list });

  await refused(accept([...days, { date: TODAY }]), 403, 'forbidden');
  assert.equal((await review()).count, 2);
  await send(punch('clock_out', at('18:00')));
  assert.deepEqual(
    (await ok(accept(days))).days.map(({ date, flags }) => [date, flags]),
    [
      [TODAY, ['rejected_punch']],
      ['2026-03-09', []],
    ],
  );
});

test('a flag that this server does not know is taken, and clears nothing', async () => {
  const { admin, memberId, send } = await addCrew(server);
  await send(punch('clock_out', at('17:00')));
  const causes = [{ flag: 'from_a_later_release', punchId: null }];
  const day = await ok(admin.post('/review/accept', { memberId, date: TODAY, causes }));
  assert.deepEqual(day.flags, ['rejected_punch']);
});

test('a correction drafted before another was saved is refused', async () => {
  const { owner, memberId, send, correct, punches, days } = await addCrew(server);
  const log = shiftOn(10);
  await send(...log, ...shiftOn(9));
  const seenVersion = newestVersionOf(await punches());
  const draft = (version) => {
    const changes = [edit(log[1], { deviceTime: at('16:00') })];
    return owner.post('/corrections', { memberId, reason: 'Left', changes, seenVersion: version });
  };
  await ok(correct(edit(log[1], { deviceTime: at('18:00') })));
  await refused(draft(seenVersion), 409, 'conflict');
  assert.equal((await days())[1].workedMin, 600);

  const latest = await punches();
  await ok(correct(edit(latest[0], { deviceTime: at('07:00', 9) })));
  assert.equal((await ok(draft(newestVersionOf(latest)))).days[0].workedMin, 480);
});

test('a correction sets a vehicle, a work type and an archived site', async () => {
  const { admin, send, correct, A } = await addCrew(server);
  const log = shiftOn(9);
  await send(...log);
  await ok(admin.post(`/sites/${A}`, { archived: true }));
  const van = await ok(admin.post('/vehicles', { name: 'Van' }));
  const { days } = await ok(
    correct(edit(log[0], { siteId: A, vehicleId: van.id, workType: ' Tiling ' })),
  );
  const [{ siteId, vehicleId, workType }] = days[0].segments;
  assert.deepEqual([siteId, vehicleId, workType], [A, van.id, 'Tiling']);
});

test('an old request is listed ahead of more flagged days than the list holds', async () => {
  const { member, send, review } = await addCrew(server);
  const dates = Array.from({ length: 520 }, (_, back) => addDays(TODAY, -back));
  for (let start = 0; start < dates.length; start += 40) {
    const strays = dates.slice(start, start + 40).map((date) => `${date}T12:00:00Z`);
    await send(...strays.map((time) => punch('clock_out', time)));
  }
  await ok(member.post('/requests', { date: dates.at(-1), reason: 'I worked that day' }));
  const { days, count } = await review();
  assert.equal(count, 520);
  assert.deepEqual(
    days.map(({ date }) => date),
    [dates.at(-1), ...dates.slice(0, 499)],
  );
});

test('a listed day has its worked minutes, unless a shift of it is open', async () => {
  const { send, review } = await addCrew(server);
  await send(...shiftOn(8, '22:00'), punch('clock_in', at('08:00', 9)));
  assert.deepEqual(
    (await review()).days.map(({ workedMin }) => workedMin),
    [840, null],
  );
});

test('changes with over 5,000 punches between them are refused, and each by itself is taken', async () => {
  const { admin, member, send, correct } = await addCrew(server);
  const onDay = (back, seconds) =>
    new Date(Date.parse(at('01:00')) - back * DAY + seconds * 1000).toISOString();
  const log = Array.from({ length: 5100 }, (_, index) =>
    punch(index % 2 ? 'clock_out' : 'clock_in', onDay(Math.floor(index / 500), index % 500)),
  );
  for (let start = 0; start < log.length; start += 100)
    await send(...log.slice(start, start + 100));
  const changes = [log[0], log.at(-2)].map((each) => edit(each, { workType: 'Tiling' }));

  await refused(correct(...changes), 409, 'conflict');
  await ok(member.post('/requests', { date: TODAY, reason: 'Both', changes }));
  const { requests } = await ok(admin.get(`/requests?memberId=${member.memberId}&date=${TODAY}`));
  assert.match(requests[0].preview.conflict, /too far apart/);
  for (const change of changes) await ok(correct(change));
});
