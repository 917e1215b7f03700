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
    [null, 840],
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
  assert.match((await ok(admin.get('/requests'))).requests[0].preview.conflict, /too far apart/);
  for (const change of changes) await ok(correct(change));
});
