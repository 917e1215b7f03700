import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  flagCausesOf,
  isSmallStake,
  replayLog,
  splitByDate,
  stakesOf,
  withStakes,
} from '../index.js';
import { calendarOf, hoursIn } from './fixtures.js';

const hours = hoursIn(calendarOf());

/** `+07:00` is on the next day. */
const at = (time) => `2026-03-${time.startsWith('+') ? 11 : 10}T${time.slice(-5)}:00.000Z`;
const clockOf = (instant) => instant?.slice(11, 16) ?? '?';

/** From such as `'clock_in 07:15 08:00, clock_out 17:00'`, where a second time is the tap's own. */
function stakesIn(text, more = () => {}) {
  const punches = text.split(', ').map((each, id) => {
    const [type, time, tapped] = each.split(' ');
    return { id, type, deviceTime: at(time), tappedAt: tapped && at(tapped), ...more(id) };
  });
  const part = splitByDate(replayLog(punches, hours)).get('2026-03-10');
  return stakesOf(withStakes(flagCausesOf(part, hours, Infinity), part, hours));
}

const inWords = (stakes) =>
  stakes.map((s) => `${s.effect} ${s.minutes} ${clockOf(s.from)}-${clockOf(s.to)}`).join(', ');

const inactive = (id) => id === 0 && { rejectReason: 'inactive' };
const late = () => ({ receiptFlags: ['late_arrival'] });
const restored = () => ({ receiptFlags: ['restored'] });
const ownEdit = (id) => id === 1 && { receiptFlags: ['own_edit'], originalDeviceTime: at('15:30') };

// prettier-ignore
for (const [punched, expected, isSmall, more] of [
  ['clock_in 07:15 08:00, clock_out 17:00', 'added 45 08:00-07:15', false],
  ['clock_in 07:50 08:00, travel_start 07:50 08:00, arrive 09:00, clock_out 17:00', 'added 10 08:00-07:50', true],
  ['clock_in 08:00, clock_out 17:00 17:20', 'added -20 17:20-17:00', true],
  ['clock_in 07:40 08:00, clock_out 17:00 17:20', 'added 20 08:00-07:40, added -20 17:20-17:00', false],
  ['clock_in 08:00, site_switch 15:30, clock_out 17:30 +07:00', 'added 120 15:30-17:30', false],
  ['clock_in 08:00, break_start 12:00 16:00, break_end 12:30 16:00, clock_out 17:00', 'added -30 12:00-12:30', true],
  ['clock_in 08:00, site_switch 11:00 14:00, clock_out 17:00', 'doubted 180 14:00-11:00', false],
  ['clock_in 08:00, clock_in 08:02, clock_out 17:00', 'doubted 2 08:00-08:02', true],
  ['clock_in 06:00, clock_in 15:00, clock_out 17:00', 'doubted 540 06:00-15:00', false],
  ['clock_in 08:00, clock_out 08:12, clock_out 17:00', 'unpaid 528 08:12-17:00', false],
  ['clock_out 17:00', 'unpaid null ?-17:00', false],
  ['clock_in 08:00', 'unpaid null 08:00-?', false],
  ['clock_in 09:00', 'unpaid null 09:00-?', false, inactive],
  ['clock_in 09:00, break_start 12:00, break_end 12:30, clock_out 17:00', 'unpaid 180 09:00-12:00, unpaid 270 12:30-17:00', false, inactive],
  ['clock_in 06:00, clock_out 22:00', 'doubted 960 06:00-22:00', false],
  ['clock_in 08:00, break_start 12:00, clock_out 16:30', 'unpaid 270 12:00-16:30', false],
  ['clock_in 08:00, clock_out 16:00', 'doubted 480 08:00-16:00', false, late],
  ['clock_in 08:00, clock_out 16:00', '', true, restored],
  ['clock_in 08:00, clock_out 17:30', 'added 120 15:30-17:30', false, ownEdit],
]) {
  test(`at stake in ${punched}: ${expected || 'nothing'}`, () => {
    const stakes = stakesIn(punched, more);
    assert.deepEqual([inWords(stakes), isSmallStake(stakes)], [expected, isSmall]);
  });
}
