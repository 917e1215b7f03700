import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { addCrew, at, punch, TODAY, verdictsOf } from './support/log.js';
import { ok, refused, startServer } from './support/server.js';

const server = await startServer();

const edit = ({ id }, changes) => ({ op: 'edit', punchId: id, ...changes });
const voiding = ({ id }) => ({ op: 'void', punchId: id });

async function addWorkday() {
  const crew = await addCrew(server);
  const log = [
    punch('clock_in', at('08:00'), { siteId: crew.A }),
    punch('site_switch', at('12:00'), { siteId: crew.B }),
    punch('clock_out', at('17:00')),
  ];
  await crew.send(...log);
  return { ...crew, log };
}

test('an edit keeps the first time, is logged for the member, and outlives a resend', async () => {
  const { admin, correct, send, history, log } = await addWorkday();
  await ok(correct(edit(log[1], { deviceTime: at('11:00') })));
  const { days } = await ok(correct(edit(log[1], { deviceTime: '2026-03-10T11:00:00+01:00' })));
  assert.deepEqual(
    days.map((day) => [day.workedMin, day.sites.map((site) => site.onSiteMin), day.flags]),
    [[540, [120, 420], []]],
  );
  const [{ punch: stored }] = await send(log[1]);
  assert.deepEqual(
    [stored.deviceTime, stored.originalDeviceTime, stored.editedBy, stored.editReason],
    [at('10:00'), at('12:00'), admin.memberId, 'Asked to'],
  );
  assert.deepEqual(
    (await history()).map((c) => [
      c.op,
      c.punchType,
      c.byName,
      c.before.deviceTime,
      c.after.deviceTime,
    ]),
    [
      ['edit', 'site_switch', 'Adam', at('12:00'), at('11:00')],
      ['edit', 'site_switch', 'Adam', at('11:00'), at('10:00')],
    ],
  );
});

test('a correction applies whole or not at all', async () => {
  const { admin, memberId, correct, punches, history, log } = await addWorkday();
  const other = await addWorkday();
  const before = await punches();
  const good = edit(log[0], { deviceTime: at('07:00') });
  const add = { op: 'add', type: 'site_switch', deviceTime: at('13:00') };
  for (const [bad, status, error] of [
    [edit(log[2], { deviceTime: at('11:00') }), 409, 'conflict'],
    [{ ...add, type: 'break_end' }, 409, 'conflict'],
    [{ ...add, id: log[1].id }, 409, 'conflict'],
    [{ ...add, id: other.log[1].id }, 409, 'id_taken'],
    [edit(log[2], { deviceTime: at('20:01') }), 400, 'future_time'],
    [edit(log[2], { deviceTime: '17:00' }), 400, 'invalid_input'],
    [{ op: 'add', type: 'break_start' }, 400, 'invalid_input'],
    [edit(log[1], { siteId: other.A }), 404, 'not_found'],
    [voiding(other.log[1]), 404, 'not_found'],
    [voiding({ id: randomUUID() }), 404, 'not_found'],
  ]) {
    await refused(correct(good, bad), status, error);
  }
  const noReason = { memberId, reason: '  ', changes: [good] };
  await refused(admin.post('/corrections', noReason), 400, 'invalid_input');
  assert.deepEqual([await punches(), await history()], [before, []]);
});

test('an added clock-out mends an old overdue shift, and raises no flag about time', async () => {
  const { correct, send, review } = await addCrew(server);
  await send(punch('clock_in', at('08:00', 9)));
  server.clock.set(at('08:00', 20));
  assert.deepEqual((await review()).days[0].flags, ['missing_clock_out']);
  const { days } = await ok(correct({ op: 'add', type: 'clock_out', deviceTime: at('17:00', 9) }));
  assert.deepEqual([days[0].workedMin, days[0].flags], [540, []]);
  assert.deepEqual(await review(), { days: [], count: 0 });
});

test('voided punches are kept, and the board falls back on the shift before', async () => {
  const { correct, send, punches, boardRow, log } = await addWorkday();
  await send(punch('clock_in', at('08:00', 2)));
  const { days } = await ok(correct(...log.map(voiding)));
  assert.deepEqual([days[0].workedMin, days[0].flags], [0, []]);
  await send(...log);
  assert.deepEqual(verdictsOf(await punches()), [null, 'voided', 'voided', 'voided']);
  assert.equal((await boardRow()).overdueSince, at('08:00', 2));
});

test('a shift moved to another day leaves its first, and both show the change', async () => {
  const { correct, send, days, history, A } = await addCrew(server);
  const pair = ['clock_in', 'travel_start'].map((type) => punch(type, at('01:00'), { siteId: A }));
  await send(...pair, punch('clock_out', at('02:00')));
  const reply = await ok(correct(edit(pair[0], { deviceTime: at('23:00', 9) })));
  const travel = (list) => list.map(({ date, travelMin }) => `${date} ${travelMin}`);
  assert.deepEqual(travel(reply.days), ['2026-03-09 180', `${TODAY} 0`]);
  assert.deepEqual(travel(await days()), ['2026-03-09 180']);
  assert.equal((await history()).length, 2);
  assert.deepEqual(await history('2026-03-09'), await history());
});

test('an edited future punch rejoins the replay', async () => {
  const { correct, send, days } = await addCrew(server);
  const wrongYear = punch('clock_in', '2036-03-10T08:00:00Z');
  await send(wrongYear, punch('clock_out', at('17:00')));
  await ok(correct(edit(wrongYear, { deviceTime: at('08:00') })));
  assert.deepEqual(
    (await days()).map((day) => [day.workedMin, day.flags]),
    [[540, []]],
  );
  assert.deepEqual(await days('2036-03-10', '2036-03-10'), []);
});

test('accepting covers the causes that the admin saw, and a new one raises the flag again', async () => {
  const { admin, memberId, send, review, boardRow, history } = await addWorkday();
  const accept = (causes) => ok(admin.post('/review/accept', { memberId, date: TODAY, causes }));
  const stray = [punch('clock_in', at('09:00')), punch('clock_out', at('18:00'))];
  const causeOf = ({ id }) => ({ flag: 'rejected_punch', punchId: id });
  await send(stray[0]);
  const listed = { memberId, displayName: 'Mia', date: TODAY, flags: ['rejected_punch'] };
  const stakes = [
    { flag: 'rejected_punch', effect: 'doubted', minutes: 60, from: at('08:00'), to: at('09:00') },
  ];
  assert.deepEqual(await review(), {
    days: [{ ...listed, workedMin: 540, causes: [causeOf(stray[0])], stakes }],
    count: 1,
  });

  await send(stray[1]);
  assert.deepEqual((await accept([causeOf(stray[0])])).causes, [causeOf(stray[1])]);
  assert.deepEqual((await boardRow()).flags, ['rejected_punch']);
  assert.deepEqual((await accept()).flags, []);
  await accept();
  assert.deepEqual([(await review()).count, (await boardRow()).flags], [0, []]);
  assert.deepEqual(
    (await history()).map(({ op, punchId, after }) => [op, punchId, after.flags]),
    stray.map(({ id }) => ['accept', id, ['rejected_punch']]),
  );
});

test('accepting a running shift does not excuse the clock-out that it later misses', async () => {
  const { admin, memberId, send, boardRow } = await addCrew(server);
  const accept = () => ok(admin.post('/review/accept', { memberId, date: TODAY }));
  await send(punch('clock_in', at('19:00')));
  await accept();
  server.clock.set(at('12:00', 11));
  assert.deepEqual((await boardRow()).flags, ['missing_clock_out']);
  await accept();
  const { flags, overdueSince } = await boardRow();
  assert.deepEqual([flags, overdueSince], [[], null]);
});

test('a member relabels a segment whenever the change arrives, and a retry undoes nothing', async () => {
  const { admin, member, days, history, log, A, B } = await addWorkday();
  const van = await ok(admin.post('/vehicles', { name: 'Van' }));
  const relabel = (details) => ok(member.post(`/punches/${log[1].id}/details`, details));
  server.clock.set(at('08:00', 25));
  const first = { changeId: randomUUID(), siteId: A, vehicleId: van.id, workType: ' Tiling ' };
  await relabel(first);
  assert.deepEqual((await days())[0].sites, [{ siteId: A, onSiteMin: 540, travelMin: 0 }]);

  await relabel({ siteId: null });
  const stored = await relabel(first);
  assert.deepEqual(
    [stored.siteId, stored.vehicleId, stored.workType, stored.deviceTime, stored.editedBy],
    [null, van.id, 'Tiling', at('12:00'), null],
  );
  assert.deepEqual(
    (await history()).map(({ op, before, after }) => [op, before.siteId, after.siteId]),
    [
      ['details', B, A],
      ['details', A, null],
    ],
  );
});

test("relabelling is refused after a correction, on a clock-out, and for another team's site", async () => {
  const { member, correct, log, A } = await addWorkday();
  const relabel = ({ id }, siteId) => member.post(`/punches/${id}/details`, { siteId });
  await ok(correct(edit(log[1], { siteId: null })));
  await refused(relabel(log[1], A), 409, 'corrected');
  await refused(relabel(log[2], A), 400, 'invalid_input');
  await refused(relabel(log[0], (await addCrew(server)).A), 404, 'not_found');
});

test("distance is to the segment's site, again when that changes, but not when its pin moves", async () => {
  const { admin, member, send, punches, days, A, B } = await addCrew(server, {
    locationEnabled: true,
  });
  const fix = { lat: 52.0018, lng: 13, accuracyM: 8 };
  const distances = async () => (await punches()).map(({ distanceM }) => distanceM);
  const clockIn = punch('clock_in', at('08:00'), { siteId: A, ...fix });
  await send(clockIn, punch('clock_out', at('17:00'), fix));
  assert.deepEqual(await distances(), [200, 200]);

  await ok(admin.post(`/sites/${A}`, { lat: 50, lng: 13 }));
  const [late] = await send(punch('site_switch', at('12:00'), { siteId: B, ...fix }));
  assert.equal(late.punch.lat, null);
  assert.deepEqual(await distances(), [200, null, 912]);
  assert.deepEqual((await days())[0].segments[1].clockOutFix, { ...fix, distanceM: 912 });

  await ok(member.post(`/punches/${clockIn.id}/details`, { siteId: null }));
  assert.deepEqual(await distances(), [null, null, 912]);
});

test('coordinates are dropped while location is off', async () => {
  const { send, A } = await addCrew(server);
  const [result] = await send(
    punch('clock_in', at('08:00'), { siteId: A, lat: 52, lng: 13, accuracyM: 5 }),
  );
  const { lat, lng, accuracyM, distanceM } = result.punch;
  assert.deepEqual([lat, lng, accuracyM, distanceM], [null, null, null, null]);
});
