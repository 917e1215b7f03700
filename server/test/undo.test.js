import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addCrew, at, punch, TODAY, verdictsOf } from './support/log.js';
import { ok, refused, startServer } from './support/server.js';

const server = await startServer();

async function setUp() {
  const crew = await addCrew(server, { travelEnabled: true });
  const undo = ({ id }, undoneAt) => crew.member.post(`/punches/${id}/undo`, { undoneAt });
  return { ...crew, undo };
}

test('an undone clock-in leaves no minute, person-day, flag or alert, and both are in the history', async () => {
  const { admin, memberId, A, send, undo, days, entries, boardRow, review } = await setUp();
  await ok(admin.post(`/members/${admin.memberId}`, { notifyTeamPunches: true }));
  await ok(admin.post('/alerts/devices', { token: 'phone' }));
  const clockIn = punch('clock_in', at('19:59'), { siteId: A });
  await send(clockIn);
  assert.equal((await ok(undo(clockIn))).undoneAt, at('20:00'));

  server.clock.set(at('20:00', 12));
  const [day] = await days();
  assert.deepEqual([day.workedMin, day.overtimeMin, day.flags], [0, 0, []]);
  assert.equal((await boardRow()).status, 'not_started');
  assert.equal((await review()).count, 0);
  assert.equal((await ok(admin.get(`/team/site-time?from=${TODAY}&to=${TODAY}`))).personDays, 0);
  assert.deepEqual((await ok(admin.get('/alerts'))).alerts, []);
  assert.equal((await ok(admin.post('/alerts/collect', { token: 'phone' }))).count, 0);
  const [{ op, byMemberId, changes }] = await entries();
  assert.deepEqual(
    [op, byMemberId, changes[0].op, changes[0].before.deviceTime],
    ['undo', memberId, 'void', at('19:59')],
  );

  assert.equal((await ok(undo(clockIn))).undoneAt, at('20:00'));
  assert.deepEqual(verdictsOf(await send(clockIn)), ['voided']);
  assert.equal((await entries()).length, 1);
});

test('either punch of a tap takes the other with it', async () => {
  const { send, undo, punches } = await setUp();
  const tap = (time, ...types) => types.map((type) => punch(type, at(time)));
  const [first, second] = [tap('08:00', 'clock_in', 'travel_start'), tap('08:01', 'clock_in')];
  const afterBreak = tap('12:30', 'break_end', 'site_switch');
  await send(...first, ...second, ...tap('12:00', 'break_start'), ...afterBreak);
  await ok(undo(first[1], at('08:01')));
  await ok(undo(afterBreak[0], at('12:31')));
  assert.deepEqual(verdictsOf(await punches()), [
    'voided',
    'voided',
    null,
    null,
    'voided',
    'voided',
  ]);
});

test('an undone clock-out leaves the shift running', async () => {
  const { send, undo, boardRow } = await setUp();
  const clockOut = punch('clock_out', at('19:59'));
  await send(punch('clock_in', at('12:00')), clockOut);
  await ok(undo(clockOut));
  const { status, workedMin } = await boardRow();
  assert.deepEqual([status, workedMin], ['working', 480]);
});

test('the two minutes run from the tap, on the clock that timed it', async () => {
  const { send, undo, days } = await setUp();
  const entered = punch('clock_in', at('07:00'), { tappedAt: at('09:00') });
  const ahead = punch('clock_in', at('08:00', 13));
  await send(entered, ahead);
  await refused(undo(entered), 409, 'conflict');
  await refused(undo(entered, '2026-03-10T09:02:00.001Z'), 409, 'conflict');
  await refused(undo(entered, 'soon'), 400, 'invalid_input');
  await ok(undo(entered, at('09:02')));

  server.clock.set(at('20:03'));
  await refused(undo(ahead), 409, 'conflict');
  await ok(undo(ahead, at('08:01', 13)));
  assert.deepEqual(
    (await days()).flatMap(({ flags }) => flags),
    [],
  );
});

test('an undo that arrives over 48 hours late is flagged until it is accepted', async () => {
  const { send, undo, days, accept } = await setUp();
  const clockIn = punch('clock_in', at('19:00'));
  await send(clockIn);
  server.clock.set(at('19:02', 12));
  await ok(undo(clockIn, at('19:01')));
  assert.deepEqual((await days())[0].flags, ['late_arrival']);
  assert.deepEqual((await accept()).flags, []);
});

test('what an admin added or changed is not undone', async () => {
  const { send, undo, correct } = await setUp();
  const [clockIn, clockOut] = [punch('clock_in', at('19:59')), punch('clock_out', at('20:00'))];
  await send(clockIn);
  await ok(
    correct(
      { op: 'edit', punchId: clockIn.id, deviceTime: at('19:00') },
      { op: 'add', ...clockOut },
    ),
  );
  await refused(undo(clockIn), 409, 'conflict');
  await refused(undo(clockOut), 409, 'conflict');
});
