import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addCrew, at, punch, shiftOn } from './support/log.js';
import { ok, startServer } from './support/server.js';

const server = await startServer();
const RANGE = 'from=2026-03-01&to=2026-03-31';

test('time by person adds up each member’s days, and a day at two sites is one person-day', async () => {
  const { admin, memberId, send, A, B } = await addCrew(server);
  await send(
    ...shiftOn(2, '07:30', '18:00', { siteId: A }),
    punch('site_switch', at('10:00', 2), { siteId: B }),
    punch('break_start', at('12:00', 2)),
    punch('break_end', at('12:45', 2)),
    punch('clock_in', at('16:00'), { siteId: A }),
  );
  assert.deepEqual((await ok(admin.get(`/team/member-time?${RANGE}`))).members, [
    {
      memberId,
      days: 2,
      workedMin: 825,
      breakMin: 45,
      paidBreakMin: 0,
      earlyMin: 30,
      overtimeMin: 240,
    },
  ]);
  const { sites, personDays } = await ok(admin.get(`/team/site-time?${RANGE}`));
  assert.deepEqual([personDays, ...sites.map((site) => site.personDays).sort()], [2, 1, 2]);
});

test('the board gives the minutes so far, and the time out', async () => {
  const { send, boardRow } = await addCrew(server);
  async function timeAfter(...punches) {
    await send(...punches);
    const { workedMin, clockOutAt } = await boardRow();
    return [workedMin, clockOutAt];
  }
  assert.deepEqual(await timeAfter(...shiftOn(9)), [0, null]);
  assert.deepEqual(await timeAfter(...shiftOn(10, '08:00', '10:00')), [120, at('10:00')]);
  assert.deepEqual(await timeAfter(punch('clock_in', at('16:00'))), [360, null]);
  assert.deepEqual(await timeAfter(punch('break_start', at('19:00'))), [300, null]);
});

test('a guard with a longest shift of 25 hours is working at hour 18', async () => {
  const { admin, memberId, send, boardRow } = await addCrew(server);
  await send(punch('clock_in', at('02:00')));
  assert.equal((await boardRow()).status, 'not_started');
  const hours = { stdStart: null, stdEnd: null, longestShiftHours: 25 };
  await ok(admin.post(`/members/${memberId}`, { hours }));
  const { status, workedMin, flags } = await boardRow();
  assert.deepEqual([status, workedMin, flags], ['working', 18 * 60, []]);
  assert.equal((await ok(admin.get('/team/status'))).reviewCount, 0);
});
