import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  finishRecounts,
  markDay,
  openWriter,
  recordEvent,
  requestRecount,
} from '../punchLog/index.js';
import { addCrew, at, punch, shiftOn, TODAY } from './support/log.js';
import { ok, startServer } from './support/server.js';

const server = await startServer();

const inBrief = ({ op, before, after }) => [op, before?.workedMin, after?.workedMin];

test('a day of punches made on time has no history, though it has two shifts', async () => {
  const { send, entries } = await addCrew(server);
  for (const each of [...shiftOn(10, '08:00', '12:00'), ...shiftOn(10, '13:00', '17:00')]) {
    server.clock.set(each.deviceTime);
    await send(each);
  }
  assert.deepEqual(await entries(), []);
});

test('a break that arrives late shows in the history, with the minutes before and after', async () => {
  const { send, entries } = await addCrew(server);
  await send(...shiftOn(10));
  await send(punch('break_start', at('12:00')), punch('break_end', at('13:00')));
  const [entry, ...others] = await entries();
  assert.deepEqual([inBrief(entry), entry.byName, others], [['punches', 540, 480], 'Mia', []]);
  assert.deepEqual(
    entry.changes.map(({ op, punchType }) => `${op} ${punchType}`),
    ['received break_start', 'received break_end'],
  );
});

test('a shift that a correction moves shows on both of its dates', async () => {
  const { send, correct, entries } = await addCrew(server);
  const [start, end] = shiftOn(10, '01:00', '05:00');
  await send(start, end);
  await ok(correct({ op: 'edit', punchId: start.id, deviceTime: at('23:00', 9) }));
  assert.deepEqual((await entries()).map(inBrief), [['correction', 240, 0]]);
  const [entry] = await entries('2026-03-09');
  assert.deepEqual(
    [inBrief(entry), entry.reason, entry.changes.map(({ punchId }) => punchId)],
    [['correction', 0, 360], 'Asked to', [start.id]],
  );
});

test('a change of hours shows on the days whose minutes it changed', async () => {
  const { owner, send, entries } = await addCrew(server);
  await send(...shiftOn(8, '08:00', '15:00'), ...shiftOn(9));
  await ok(owner.post('/settings', { stdEnd: '16:00', hoursFrom: '2026-03-01' }));
  const { op, before, after } = (await entries('2026-03-09')).at(-1);
  assert.deepEqual([op, before.overtimeMin, after.overtimeMin], ['hours', 0, 60]);
  assert.deepEqual((await entries('2026-03-08')).map(inBrief), [['punches', 0, 420]]);
});

test("a merge moves each day's minutes, and shows in its history", async () => {
  const { org, owner, send, days, entries, A, B } = await addCrew(server);
  await send(...shiftOn(9, '08:00', '17:00', { siteId: A }));

  const cause = { op: 'merge', byMemberId: owner.memberId, siteId: A, intoId: B };
  await requestRecount(server.db, { orgId: org.id }, cause);
  await finishRecounts(server, { orgId: org.id });
  const [day] = await days();
  assert.deepEqual(day.sites, [{ siteId: B, onSiteMin: 540, travelMin: 0 }]);
  assert.deepEqual(day.flags, []);
  const { op, byName, before, after } = (await entries('2026-03-09')).at(-1);
  assert.deepEqual(
    [op, byName, before.sites[0].siteId, after.sites[0].siteId],
    ['merge', 'Olive', A, B],
  );
});

test('a mark flags a date with or without punches, on the server and in the pull', async () => {
  const { member, memberId, send, days, review } = await addCrew(server);
  const mark = (facts) =>
    server.db.transaction().execute(async (trx) => {
      await markDay(await openWriter(trx, memberId, server.clock()), TODAY, 'fix_requested', facts);
    });
  const seen = async () => [
    (await days()).map(({ workedMin, flags }) => [workedMin, ...flags]),
    (await review()).count,
    (await ok(member.get('/sync'))).marks,
  ];
  const marks = [{ date: TODAY, flag: 'fix_requested', count: 1 }];

  await mark({ count: 1 });
  assert.deepEqual(await seen(), [[[0, 'fix_requested']], 1, marks]);
  await mark(null);
  assert.deepEqual(await seen(), [[], 0, []]);
  const [start, end] = shiftOn(10);
  await send(start);
  await mark({ count: 1 });
  await send(end);
  assert.deepEqual(await seen(), [[[540, 'fix_requested']], 1, marks]);
});

test('an accepted long break or shift is flagged again once its start moves', async () => {
  const { send, correct, accept, days, B } = await addCrew(server);
  const [start, end] = shiftOn(10, '05:00', '19:00');
  const pause = punch('break_start', at('12:00'));
  await send(start, pause, punch('break_end', at('15:00')), end);
  async function flagsAfter(change) {
    await accept();
    await ok(correct({ op: 'edit', ...change }));
    return (await days())[0].flags;
  }
  assert.deepEqual((await days())[0].flags, ['long_shift', 'long_break']);
  assert.deepEqual(await flagsAfter({ punchId: start.id, siteId: B }), []);
  assert.deepEqual(await flagsAfter({ punchId: pause.id, deviceTime: at('10:00') }), [
    'long_break',
  ]);
  assert.deepEqual(await flagsAfter({ punchId: start.id, deviceTime: at('04:00') }), [
    'long_shift',
  ]);
});

test('an accepted long shift that moved while it was not long is flagged when it is long again', async () => {
  const { owner, send, correct, accept, days } = await addCrew(server);
  const [start, end] = shiftOn(10, '05:00', '19:00');
  await send(start, end);
  await accept();
  await ok(owner.post('/settings', { longestShiftHours: 20 }));
  await ok(correct({ op: 'edit', punchId: start.id, deviceTime: at('01:00') }));
  await ok(owner.post('/settings', { longestShiftHours: 12 }));
  assert.deepEqual((await days())[0].flags, ['long_shift']);
});

test('an accepted long trip is flagged again when a late punch makes it another trip', async () => {
  const { send, accept, days } = await addCrew(server);
  await send(punch('travel_start', at('08:00')), punch('clock_out', at('17:00')));
  assert.deepEqual((await accept()).flags, []);
  await send(punch('arrive', at('09:00')), punch('travel_start', at('10:00')));
  assert.deepEqual((await days())[0].flags, ['long_travel']);
});

test('a very long history comes in pages, newest first, with nothing left out', async () => {
  const { member, memberId } = await addCrew(server);
  const numbers = Array.from({ length: 2600 }, (_, number) => number);
  await server.db.transaction().execute(async (trx) => {
    const writer = await openWriter(trx, memberId, server.clock());
    const cause = { op: 'photo_removed', byMemberId: memberId };
    for (const number of numbers) await recordEvent(writer, TODAY, cause, { number });
  });
  const newest = await ok(member.get(`/days/${TODAY}/history`));
  const oldest = await ok(member.get(`/days/${TODAY}/history?before=${newest.entries[0].id}`));
  assert.deepEqual([newest.hasOlder, oldest.hasOlder], [true, false]);
  assert.deepEqual(
    [...oldest.entries, ...newest.entries].map(({ facts }) => facts.number),
    numbers,
  );
});

test('a deactivated member reads their own days, punches and history, and no others', async () => {
  const { admin, member, memberId, send, days, punches, entries } = await addCrew(server);
  await send(...shiftOn(9));
  await ok(admin.post(`/members/${memberId}`, { active: false }));
  assert.deepEqual(
    [(await days())[0].workedMin, (await punches()).length, (await entries('2026-03-09')).length],
    [540, 2, 1],
  );
  const others = await member.get(`/days?from=${TODAY}&to=${TODAY}&memberId=${admin.memberId}`);
  assert.equal(others.status, 403);
});
