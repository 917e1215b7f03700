import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { judgeReceipt, replayLog, standingOf, statusAt } from '../index.js';
import { at, calendarOf, daysFrom, hoursIn, punchesOf } from './fixtures.js';

const cases = JSON.parse(readFileSync(new URL('days.json', import.meta.url)));

function asInCases(day) {
  const { date, workedMin, breakMin, travelMin, earlyMin, overtimeMin, flags } = day;
  const sites = Object.fromEntries(
    day.sites.map((site) => [site.siteId ?? 'none', [site.onSiteMin, site.travelMin]]),
  );
  return { date, workedMin, breakMin, travelMin, earlyMin, overtimeMin, sites, flags };
}

for (const { name, settings, punches, rejected, days } of cases) {
  test(name, () => {
    const calendar = calendarOf(settings);
    const log = punchesOf(punches);
    const rejectedIds = replayLog(log, hoursIn(calendar))
      .punches.filter((punch) => punch.rejectReason)
      .map((punch) => Number(punch.id.slice(1)));
    assert.deepEqual(rejectedIds, rejected);
    assert.deepEqual(daysFrom(log, Infinity, calendar).map(asInCases), days);
  });
}

test('an open shift counts up to now, and an open break does not', () => {
  const log = punchesOf([
    [at('08:00'), 'clock_in', 'A'],
    [at('12:00'), 'break_start'],
  ]);
  const [day] = daysFrom(log, at('12:20'));
  assert.deepEqual([day.status, day.workedMin, day.breakMin], ['on_break', 240, 20]);
  assert.equal(day.segments[0].end, null);
});

test('status follows a shift past midnight, stays done until the next, and turns overdue at 16 hours', () => {
  const calendar = calendarOf();
  const statusOf = (rows, now) => {
    const standing = standingOf(replayLog(punchesOf(rows), hoursIn(calendar)), calendar);
    const { status, date, overdueSince } = statusAt(standing, now, calendar.dateOf(now));
    return [status, date, overdueSince !== null];
  };
  const open = [[at('22:00'), 'clock_in']];
  const closed = [...open, [at('06:00', 11), 'clock_out']];
  assert.deepEqual(statusOf(open, at('13:59', 11)), ['working', '2026-02-10', false]);
  assert.deepEqual(statusOf(open, at('14:00', 11)), ['not_started', '2026-02-11', true]);
  assert.deepEqual(statusOf(closed, at('23:59', 11)), ['done', '2026-02-10', false]);
  assert.deepEqual(statusOf(closed, at('00:00', 12)), ['not_started', '2026-02-12', false]);
});

test('an arrival with no site means the destination, and the fix survives a dropped segment', () => {
  const fix = { lat: 1, lng: 2, accuracyM: 5, distanceM: 30 };
  const [day] = daysFrom(
    punchesOf([
      [at('07:00'), 'clock_in', 'A', fix],
      [at('07:00'), 'travel_start', 'A'],
      [at('07:30'), 'arrive'],
      [at('09:00'), 'clock_out'],
    ]),
  );
  assert.deepEqual(day.sites, [{ siteId: 'A', onSiteMin: 90, travelMin: 30 }]);
  assert.deepEqual(
    day.segments.map((segment) => segment.clockInFix),
    [fix, null],
  );
});

test('an accepted flag stays away until a new cause raises it', () => {
  const rows = [
    [at('08:00'), 'clock_in'],
    [at('08:05'), 'clock_in', null, { acceptedFlags: ['rejected_punch'] }],
    [at('17:00'), 'clock_out'],
  ];
  assert.deepEqual(daysFrom(punchesOf(rows))[0].flags, []);
  const [day] = daysFrom(punchesOf([...rows, [at('17:10'), 'clock_out']]));
  assert.deepEqual(day.causes, [{ flag: 'rejected_punch', punchId: 'p3' }]);
});

test('a punch is judged on receipt by the clocks and by deactivation', () => {
  const now = at('12:00');
  const judge = (time, type, receipt) =>
    Object.values(judgeReceipt(punchesOf([[time, type]])[0], { now, sentAt: now, ...receipt }));
  assert.deepEqual(judge(at('12:00', 11), 'clock_in'), [null, ['clock_skew']]);
  assert.deepEqual(judge(at('12:01', 11), 'clock_in'), ['future', ['clock_skew']]);
  assert.deepEqual(judge(at('12:05'), 'clock_in'), [null, []]);
  assert.deepEqual(judge(at('12:06'), 'clock_in'), [null, ['clock_skew']]);
  assert.deepEqual(judge(now, 'clock_in', { sentAt: at('12:06') }), [null, ['clock_skew']]);
  assert.deepEqual(judge(at('11:59', '08'), 'clock_in'), [null, ['late_arrival']]);
  const deactivated = { deactivatedAt: at('10:00') };
  assert.deepEqual(judge(now, 'clock_in', deactivated), ['inactive', ['late_arrival']]);
  assert.deepEqual(judge(now, 'clock_out', deactivated), [null, ['late_arrival']]);
});
