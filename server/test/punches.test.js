import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { sql } from 'kysely';

import { createSharedCommit } from '../db/sharedCommit.js';
import { addCrew, at, punch, verdictsOf } from './support/log.js';
import { atOnce, ok, refused, startServer } from './support/server.js';

const server = await startServer();

test('a punch is stored in UTC, and answered with its verdict', async () => {
  const { send, punches, memberId, A } = await addCrew(server);
  const sent = punch('clock_in', '2026-03-10T17:00:00+09:00', { siteId: A, source: 'widget' });
  const [result] = await send(sent);
  assert.deepEqual([result.id, result.syncState, result.rejectReason], [sent.id, 'synced', null]);
  const expected = { deviceTime: at('08:00'), serverTime: at('20:00'), date: '2026-03-10' };
  assert.deepEqual(result.punch, { ...result.punch, ...sent, ...expected, memberId });
  assert.deepEqual(await punches(), [result.punch]);
});

test('a repeated id counts once: in one batch, in upper case, altered or at the same moment', async () => {
  const { send, punches } = await addCrew(server);
  const first = punch('clock_in', at('08:00'));
  const shouted = { ...first, id: first.id.toUpperCase(), deviceTime: at('09:00') };
  const replies = await atOnce(4, () => send(first, shouted));
  replies.push(await send({ ...first, type: 'clock_out' }, { ...shouted, type: 'nonsense' }));
  const stored = await punches();
  assert.deepEqual(
    stored.map(({ type, deviceTime }) => [type, deviceTime]),
    [['clock_in', at('08:00')]],
  );
  for (const results of replies) {
    assert.deepEqual(
      results.map((result) => [result.id, result.punch]),
      [first.id, shouted.id].map((id) => [id, stored[0]]),
    );
  }
});

test('a bad id, type or time is invalid, and the rest of the batch goes through', async () => {
  const { send, punches } = await addCrew(server);
  const bad = [
    ...[null, 7, 'text', [], {}],
    punch('clock_in', at('08:00'), { id: 'not\0an id' }),
    punch('lunch', at('08:00')),
    ...['2026-02-30T08:00:00Z', '2026-03-10T08:00:00', 1, null].map((t) => punch('clock_in', t)),
  ];
  const results = await send(...bad, punch('clock_in', at('08:00')));
  assert.deepEqual(verdictsOf(results), [...bad.map(() => 'invalid'), null]);
  assert.ok(results.slice(0, -1).every((result) => result.message && result.punch === null));
  assert.equal((await punches()).length, 1);
});

test('a bad optional field only becomes null', async () => {
  const { send, A } = await addCrew(server, { locationEnabled: true });
  const theirSite = (await addCrew(server)).A;
  const bad = { siteId: theirSite, vehicleId: A, workType: 'x'.repeat(101), source: 'fax' };
  const worse = { lat: 91, lng: '13', accuracyM: -1, tappedAt: 'noon' };
  const [first, second] = await send(
    punch('clock_in', at('08:00'), { ...bad, ...worse }),
    punch('site_switch', at('09:00'), { siteId: A.toUpperCase(), workType: ' 左官\0 work ' }),
  );
  assert.equal(first.syncState, 'synced');
  for (const name of Object.keys({ ...bad, ...worse })) assert.equal(first.punch[name], null, name);
  assert.deepEqual([second.punch.siteId, second.punch.workType], [A, '左官 work']);
});

test('a punch cannot set what the server decides', async () => {
  const { send, admin, memberId } = await addCrew(server);
  const forged = { memberId: admin.memberId, editedBy: admin.memberId, distanceM: 1 };
  const [{ punch: stored }] = await send(
    punch('clock_out', at('08:00'), { ...forged, acceptedFlags: ['rejected_punch'] }),
  );
  assert.deepEqual(
    [stored.memberId, stored.editedBy, stored.distanceM, stored.acceptedFlags],
    [memberId, null, null, []],
  );
});

test('a missing or bad sentAt loses no punch', async () => {
  const { member, days } = await addCrew(server);
  for (const [hour, sentAt] of [undefined, null, 'soon', 5].entries()) {
    const punches = [punch(hour % 2 ? 'clock_out' : 'clock_in', at(`1${hour}:00`))];
    await ok(member.post('/punches', { sentAt, punches }));
  }
  const [day] = await days();
  assert.deepEqual([day.workedMin, day.flags], [120, []]);
});

test("nothing is stored for, or shown of, someone else's membership or id", async () => {
  const { admin, memberId, send, punches } = await addCrew(server);
  const theirs = punch('clock_in', at('08:00'));
  for (const named of [memberId, randomUUID(), 'x\0']) {
    await refused(admin.post('/punches', { memberId: named, punches: [theirs] }), 403, 'forbidden');
  }
  await ok(admin.post('/punches', { punches: [theirs] }));
  const [result] = await send(theirs);
  assert.deepEqual([result.rejectReason, result.punch], ['invalid', null]);
  assert.deepEqual(await punches(), []);
});

test('a batch holds 500 punches and no more', async () => {
  const { member, send, days } = await addCrew(server);
  const batch = Array.from({ length: 501 }, (_, minute) =>
    punch(
      minute % 2 ? 'clock_out' : 'clock_in',
      new Date(Date.parse(at('08:00')) + minute * 60_000),
    ),
  );
  await refused(member.post('/punches', { punches: batch }), 400, 'invalid_input');
  assert.deepEqual(await send(), []);
  await send(...batch.slice(0, 500));
  assert.equal((await days())[0].workedMin, 250);
});

test('a late punch changes earlier verdicts either way, and nothing is dropped', async () => {
  const { send, punches, days } = await addCrew(server);
  const [out, second] = [punch('clock_out', at('07:45')), punch('clock_in', at('07:30'))];
  assert.deepEqual(verdictsOf(await send(punch('clock_out', at('07:15')), second, out)), [
    ...['sequence', null, null],
  ]);
  await send(punch('clock_in', at('07:00')));
  assert.deepEqual(verdictsOf(await punches()), [null, null, null, null]);
  await send(punch('clock_in', at('07:20')));
  assert.deepEqual(verdictsOf(await send(second, out)), ['sequence', null]);
  const [day] = await days();
  assert.deepEqual([day.workedMin, day.flags], [40, ['rejected_punch']]);
});

test('of two clock-ins at once, one stands', async () => {
  const { send, punches } = await addCrew(server);
  await atOnce(2, (index) => send(punch('clock_in', at(`08:0${index}`))));
  assert.deepEqual(verdictsOf(await punches()), [null, 'sequence']);
});

test('a punch over 24 hours ahead stays rejected when its time comes', async () => {
  const { send, boardRow } = await addCrew(server);
  const ahead = punch('clock_in', at('20:01', 11));
  assert.deepEqual(verdictsOf(await send(ahead)), ['future']);
  server.clock.set(at('21:00', 11));
  assert.deepEqual(verdictsOf(await send(ahead, punch('clock_out', at('21:00', 11)))), [
    ...['future', 'sequence'],
  ]);
  assert.equal((await boardRow()).status, 'not_started');
});

test('a wrong clock, an entered time and a late upload each raise their own flag', async () => {
  const { member, send, days } = await addCrew(server);
  const shift = (day, rest) => [
    punch('clock_in', at('08:00', day)),
    punch('clock_out', at('17:00', day), rest),
  ];
  await send(...shift(1), ...shift(9, { tappedAt: at('07:00') }));
  await ok(member.post('/punches', { sentAt: at('20:06'), punches: shift(10) }));
  assert.deepEqual(
    (await days()).map(({ workedMin, flags }) => [workedMin, flags]),
    ['late_arrival', 'time_entered', 'clock_skew'].map((flag) => [540, [flag]]),
  );
});

test('an archived site or vehicle, or travel switched off, costs no hours', async () => {
  const { admin, send, days, A } = await addCrew(server, { travelEnabled: false });
  const van = await ok(admin.post('/vehicles', { name: 'Van', archived: true }));
  await ok(admin.post(`/sites/${A}`, { archived: true }));
  await send(
    punch('travel_start', at('07:00'), { siteId: A, vehicleId: van.id }),
    punch('arrive', at('07:30')),
    punch('clock_out', at('09:00')),
  );
  const [day] = await days();
  assert.deepEqual(day.sites, [{ siteId: A, onSiteMin: 90, travelMin: 30 }]);
  assert.equal(day.segments[0].vehicleId, van.id);
});

test('a deactivated member finishes the shift, even from another team, and opens no other', async () => {
  const { admin, member, memberId, send, boardRow } = await addCrew(server);
  await send(punch('clock_in', at('12:00')));
  await ok(admin.post(`/members/${memberId}`, { active: false }));
  assert.equal((await boardRow()).active, false);

  server.clock.set(at('22:00'));
  await ok(member.post('/orgs', { name: 'Own', displayName: 'Mia', timeZone: 'UTC' }));
  const results = await send(punch('clock_out', at('21:00')), punch('clock_in', at('21:30')));
  assert.deepEqual(verdictsOf(results), [null, 'inactive']);
  assert.equal(await boardRow(), undefined);
  const range = 'from=2026-03-10&to=2026-03-10';
  const [day] = (await ok(admin.get(`/days?${range}&memberId=${memberId}`))).days;
  assert.deepEqual([day.workedMin, day.flags], [540, ['rejected_punch', 'late_arrival']]);
  assert.deepEqual((await ok(member.get(`/days?${range}`))).days, []);
});

test('a team with a punch can no longer be discarded', async () => {
  const owner = await server.addPerson();
  await ok(owner.post('/orgs', { name: 'Solo', displayName: 'Sam', timeZone: 'UTC' }));
  await ok(owner.post('/punches', { punches: [punch('clock_out', at('08:00'))] }));
  assert.equal((await ok(owner.get('/me'))).canDiscardTeam, false);
  await refused(owner.post('/orgs/discard'), 409, 'team_in_use');
});

test('a job that fails in a shared commit leaves nothing, and the others go through once', async () => {
  const { db } = server;
  await sql`create table marks (name text)`.execute(db);
  const commit = createSharedCommit(db);
  const transactions = new Map();
  const mark = (name) =>
    commit({ key: name, group: name }, async (trx) => {
      transactions.set(name, trx);
      await sql`insert into marks values (${name})`.execute(trx);
      if (name === 'b') await sql`select missing from marks`.execute(trx);
      return name;
    });

  const outcomes = await Promise.allSettled(['c', 'b', 'a'].map(mark));
  assert.deepEqual(
    outcomes.map(({ value }) => value),
    ['c', undefined, 'a'],
  );
  await Promise.all(['e', 'd'].map(mark));
  assert.equal(transactions.get('d'), transactions.get('e'));
  const { rows } = await sql`select name from marks order by name`.execute(db);
  assert.equal(rows.map(({ name }) => name).join(''), 'acde');
});
