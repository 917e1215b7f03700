import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  changesForEarlier,
  offeredTaps,
  planTap,
  remindersEndedBy,
  remindersFor,
  replayLog,
  shownStandingOf,
  standingOf,
  statusAt,
  toInstant,
} from '../index.js';
import { at, calendarOf, hoursIn, punchesOf } from './fixtures.js';

const own = (hours) => hoursIn(calendarOf(), [{ from: '2026-01-01', hours }]);
const NO_HOURS = { stdStart: null, stdEnd: null };

const replayOf = (rows, hours = hoursIn()) => replayLog(punchesOf(rows), hours);
const standingAfter = (rows, hours = hoursIn()) =>
  standingOf(replayOf(rows, hours), hours.calendar);

test('the taps on offer follow the status, the team and the member', () => {
  const offered = (status, { active = true, travelEnabled = true } = {}) =>
    offeredTaps(status, { member: { active }, org: { travelEnabled } }).join(' ');
  assert.equal(offered('done'), 'clock_in clock_in_with_travel');
  assert.equal(offered('not_started', { travelEnabled: false }), 'clock_in');
  assert.equal(offered('not_started', { active: false }), '');
  assert.equal(offered('working'), 'site_switch break_start clock_out travel_start');
  assert.equal(offered('working', { active: false }), 'site_switch break_start clock_out');
  assert.equal(offered('traveling', { travelEnabled: false }), 'arrive clock_out');
  assert.equal(offered('on_break'), 'break_end clock_out');
});

test('the reminder comes an hour past the standard end, or else past the longest shift', () => {
  const reminderAt = (start, hours = hoursIn()) =>
    remindersFor(standingAfter([[at(start), 'clock_in']], hours), hours)['still-at-work'];
  assert.equal(reminderAt('07:30'), at('18:00'));
  assert.equal(reminderAt('18:00'), at('07:00', 11));
  assert.equal(reminderAt('21:50', own({ stdStart: '22:00', stdEnd: '06:00' })), at('07:00', 11));
  assert.equal(reminderAt('08:00', own({ ...NO_HOURS, longestShiftHours: 25 })), at('10:00', 11));
  assert.deepEqual(remindersEndedBy('break_end'), ['long-break']);
  assert.deepEqual(remindersEndedBy('clock_out'), ['still-at-work', 'long-break']);
  assert.deepEqual(remindersEndedBy('break_start'), []);
});

test('"Still working" holds for its own shift only', () => {
  const rows = [[at('08:00'), 'clock_in']];
  const standing = standingAfter(rows);
  const statusWith = (start, now = at('09:00', 11)) => {
    const prefs = { stillWorking: { start, at: at('02:00', 11) } };
    const shown = shownStandingOf({ replay: replayOf(rows), standing }, prefs);
    return statusAt(shown, now, '2026-02-11').status;
  };
  assert.equal(statusWith(standing.start), 'working');
  assert.equal(statusWith(standing.start - 1), 'not_started');
  assert.equal(statusWith(standing.start, at('10:00', 11)), 'not_started');
});

test('a shift is shown as overdue once a clock-in waits for its end', () => {
  const rows = [
    [at('18:00'), 'clock_in'],
    [at('07:00', 11), 'clock_in'],
  ];
  const shown = shownStandingOf({ replay: replayOf(rows), standing: standingAfter(rows) }, {});
  assert.equal(shown.mustClose, true);
  assert.equal(statusAt(shown, at('07:00', 11), '2026-02-11').status, 'not_started');
});

test('a break that was never tapped counts at once, is asked for, or is refused', () => {
  const rows = [[at('08:00'), 'clock_in']];
  const tap = { action: 'break_start', at: at('12:00'), lastedMin: 30 };
  const timesIn = (punches) => punches.map(({ type, deviceTime }) => [type, deviceTime]);
  const both = [
    ['break_start', toInstant(at('12:00'))],
    ['break_end', toInstant(at('12:30'))],
  ];
  const planAt = (time) => planTap(standingAfter(rows), tap, { now: at(time), newId: String });
  const changesIfOutAt = (time) =>
    changesForEarlier(replayOf([...rows, [at(time), 'clock_out']]), tap);

  assert.equal(changesForEarlier(replayOf(rows), tap), null);
  assert.deepEqual(timesIn(planAt('14:00').punches), both);
  assert.throws(() => planAt('12:20'), { reason: 'tap:break_not_over' });
  assert.deepEqual(timesIn(changesIfOutAt('16:00')), both);
  assert.throws(() => changesIfOutAt('12:20'), { reason: 'earlier:break_past_punch' });
  assert.throws(() => changesIfOutAt('11:00'), { reason: 'earlier:not_working' });
});

test('an earlier tap counts at once, moves a late one, is added, or is refused', () => {
  const replay = replayOf([
    [at('10:00'), 'clock_in', 'depot'],
    [at('12:00'), 'break_start'],
    [at('12:30'), 'break_end'],
    [at('14:00'), 'site_switch', 'yard'],
  ]);
  const changes = (action, time, siteId) =>
    changesForEarlier(replay, { action, at: at(time), siteId }, () => ({ siteId }));
  const dated = (time, change) => [{ ...change, deviceTime: toInstant(at(time)) }];

  assert.equal(changes('clock_out', '16:00'), null);
  assert.deepEqual(changes('clock_in', '07:30'), dated('07:30', { op: 'edit', punchId: 'p0' }));
  assert.deepEqual(
    changes('site_switch', '11:00', 'yard'),
    dated('11:00', { op: 'edit', punchId: 'p3' }),
  );
  assert.deepEqual(
    changes('site_switch', '11:00', 'school'),
    dated('11:00', { op: 'add', type: 'site_switch', siteId: 'school' }),
  );
  assert.throws(() => changes('site_switch', '12:15', 'yard'), { reason: 'earlier:not_working' });
  assert.throws(() => changes('break_end', '11:00'), { reason: 'earlier:not_on_break' });
  assert.throws(() => changes('clock_out', '13:00'), { reason: 'earlier:before_others' });
});

test('an earlier start moves the trip of a clock-in with travel too', () => {
  const replay = replayOf([
    [at('08:00'), 'clock_in'],
    [at('08:00'), 'travel_start'],
    [at('08:30'), 'arrive'],
  ]);
  assert.deepEqual(
    changesForEarlier(replay, { action: 'clock_in', at: at('07:00') }),
    ['p0', 'p1'].map((punchId) => ({ op: 'edit', punchId, deviceTime: toInstant(at('07:00')) })),
  );
});
