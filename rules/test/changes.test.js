import assert from 'node:assert/strict';
import { test } from 'node:test';

import { applyCorrection, daysOf, planTap, replayLog, standingOf, toInstant } from '../index.js';
import { allowedTaps } from './allowedTaps.js';
import { at, calendarOf, hoursIn, punchesOf } from './fixtures.js';

const calendar = calendarOf();
const hours = hoursIn(calendar);
const newId = () => 'new';
const standingAfter = (rows) => standingOf(replayLog(punchesOf(rows), hours), calendar);

test('an overdue shift allows a new clock-in beside its own punches, until it lapses', () => {
  const standing = standingAfter([[at('08:00'), 'clock_in']]);
  const own = ['site_switch', 'break_start', 'clock_out'];
  assert.deepEqual(allowedTaps(standing, at('23:59')), [...own, 'travel_start']);
  const opening = ['clock_in', 'travel_start', 'clock_in_with_travel'];
  assert.deepEqual(allowedTaps(standing, at('00:00', 11)), [...own, ...opening]);
  assert.deepEqual(allowedTaps(standing, at('08:00', 12)), opening);
});

test('a forgotten clock-out takes the time entered, within its shift', () => {
  const standing = standingAfter([[at('08:00:40'), 'clock_in']]);
  const now = at('07:00', 13);
  const clockOut = (time) =>
    planTap(standing, { action: 'clock_out', at: time }, { now, newId }).punches[0];
  assert.equal(clockOut(at('17:00')).deviceTime, toInstant(at('17:00')));
  assert.equal(clockOut(at('17:00')).tappedAt, toInstant(now));
  assert.equal(clockOut(at('08:00')).deviceTime, toInstant(at('08:00:40') + 1));
  assert.throws(() => clockOut(at('07:59')), { code: 'before_last_punch' });
  assert.throws(() => clockOut(at('09:00', 12)), { code: 'shift_too_long' });
  assert.throws(() => clockOut(at('08:00', 13)), { code: 'future_time' });
});

test('a tap that the status no longer allows is refused, not turned into another', () => {
  const standing = standingAfter([[at('08:00'), 'clock_in']]);
  assert.throws(() => planTap(standing, { action: 'clock_in' }, { now: at('09:00'), newId }), {
    code: 'not_allowed_now',
  });
});

const LOG = punchesOf([
  [at('07:00'), 'clock_in', 'A'],
  [at('07:00'), 'travel_start', 'A'],
  [at('08:00'), 'arrive', 'A'],
  [at('11:00'), 'site_switch', 'B'],
  [at('17:00'), 'clock_out', null, { tappedAt: toInstant(at('22:00')) }],
]);

function correct(changes, log = LOG) {
  const options = { hours, now: at('23:00'), newId, editedBy: 'admin', reason: 'Checked' };
  const { replay } = applyCorrection(log, changes, options);
  return { punches: replay.punches, day: daysOf(replay, hours, Infinity)[0] };
}

const edit = (punchId, time) => ({ op: 'edit', punchId, deviceTime: toInstant(at(time)) });

test('moving a switch shifts minutes between sites and leaves worked alone', () => {
  const { day } = correct([edit('p3', '12:00')]);
  assert.deepEqual([day.workedMin, day.sites.map((site) => site.onSiteMin)], [600, [240, 300]]);
});

test('the two punches of a clock-in with travel move together, and keep their first time', () => {
  const { punches } = correct([edit('p1', '06:00')], correct([edit('p0', '06:30')]).punches);
  for (const punch of punches.slice(0, 2)) {
    assert.deepEqual(
      [punch.deviceTime, punch.originalDeviceTime],
      [at('06:00'), at('07:00')].map(toInstant),
    );
  }
});

test('setting the time clears the flag about it', () => {
  assert.deepEqual(correct([edit('p3', '12:00')]).day.flags, ['time_entered']);
  assert.deepEqual(correct([edit('p4', '16:30')]).day.flags, []);
});

test('a correction that breaks the sequence or names a future time is refused', () => {
  assert.throws(() => correct([edit('p4', '10:00')]), { code: 'conflict' });
  assert.throws(() => correct([{ op: 'void', punchId: 'p2' }]), { code: 'conflict' });
  assert.throws(() => correct([edit('p4', '23:01')]), { code: 'future_time' });
  assert.throws(() => correct([edit('nobody', '10:00')]), { code: 'not_found' });
});

test('an edited future punch rejoins the replay', () => {
  const log = [
    ...LOG.slice(0, 4),
    { ...LOG[4], deviceTime: toInstant(at('17:00', 20)), rejectReason: 'future' },
  ];
  assert.equal(correct([edit('p4', '17:00')], log).day.workedMin, 600);
});

test('a rejected clock-in with travel moves and rejoins the replay as a pair', () => {
  for (const rejectReason of ['future', 'inactive']) {
    const misdated = { deviceTime: toInstant(at('07:00', 20)), rejectReason };
    const log = LOG.map((punch, index) => (index < 2 ? { ...punch, ...misdated } : punch));
    const { punches, day } = correct([edit('p0', '07:00')], log);
    assert.ok(punches.every((punch) => punch.rejectReason === null));
    assert.deepEqual([day.workedMin, day.travelMin], [600, 60]);
  }
});

test('a time typed in the minute of a tap lands on the side of it where it fits', () => {
  const log = punchesOf([
    [at('08:00:40'), 'clock_in', 'A'],
    [at('11:00:20'), 'site_switch', 'B'],
    [at('12:00:30'), 'clock_out'],
  ]);
  const timeOf = (change, id = 'new') =>
    correct([change], log).punches.find((punch) => punch.id === id).deviceTime;
  const add = (type, time) => ({ op: 'add', type, deviceTime: toInstant(at(time)) });
  const justAfter = (time) => toInstant(at(time) + 1);

  assert.equal(timeOf(add('site_switch', '08:00')), justAfter('08:00:40'));
  assert.equal(timeOf(add('site_switch', '11:00')), justAfter('11:00:20'));
  assert.equal(timeOf(add('clock_in', '12:00')), justAfter('12:00:30'));
  assert.equal(timeOf(edit('p1', '08:00'), 'p1'), justAfter('08:00:40'));
  assert.equal(timeOf(edit('p2', '11:00'), 'p2'), justAfter('11:00:20'));

  assert.equal(timeOf(add('break_start', '12:00')), toInstant(at('12:00')));
  assert.equal(timeOf(edit('p0', '11:00'), 'p0'), toInstant(at('11:00')));
});
