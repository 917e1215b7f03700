import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  changeHours,
  createCalendar,
  isDate,
  periodAfter,
  periodBefore,
  periodOf,
  readInstant,
  toInstant,
} from '../index.js';
import { at, calendarOf, daysFrom, historyOf, punchesOf } from './fixtures.js';

for (const [date, closingDay, from, to] of [
  ['2026-03-10', 25, '2026-02-26', '2026-03-25'],
  ['2026-03-25', 25, '2026-02-26', '2026-03-25'],
  ['2026-12-31', 25, '2026-12-26', '2027-01-25'],
  ['2028-03-01', 28, '2028-02-29', '2028-03-28'],
  ['2027-03-01', 28, '2027-03-01', '2027-03-28'],
  ['2028-02-10', 0, '2028-02-01', '2028-02-29'],
  ['2026-01-01', 1, '2025-12-02', '2026-01-01'],
]) {
  test(`with closing day ${closingDay}, ${date} lies in ${from} to ${to}`, () => {
    const period = periodOf(date, { closingDay });
    assert.deepEqual(period, { from, to });
    assert.deepEqual(periodAfter(periodBefore(period, { closingDay }), { closingDay }), period);
  });
}

test('instants take any offset, and nothing that is not a real instant', () => {
  assert.equal(readInstant('2026-02-10T08:00:00+0545'), '2026-02-10T02:15:00.000Z');
  assert.equal(readInstant('2026-02-10T08:00-05:00'), '2026-02-10T13:00:00.000Z');
  for (const text of ['2026-02-10 08:00:00.5+09', '2026-02-09t23:00:00,500z']) {
    assert.equal(readInstant(text), '2026-02-09T23:00:00.500Z');
  }
  assert.equal(readInstant('2026-02-10T08:00-00:30'), '2026-02-10T08:30:00.000Z');
  assert.equal(readInstant('2026-02-10T08:00+99'), null);
  for (const bad of ['2026-02-30T08:00:00Z', '2026-02-10T08:00:00', '2026-02-10', 'now', 5, null]) {
    assert.equal(readInstant(bad), null);
  }
});

test('daylight saving skips one hour and repeats another', () => {
  const instants = (date, time) => calendarOf().instantsAt(date, time).map(toInstant);
  assert.deepEqual(instants('2026-03-08', '02:30'), []);
  assert.deepEqual(instants('2026-03-08', '03:30'), ['2026-03-08T07:30:00.000Z']);
  assert.deepEqual(instants('2026-11-01', '01:30'), [
    '2026-11-01T05:30:00.000Z',
    '2026-11-01T06:30:00.000Z',
  ]);
});

test('changed hours apply from today on, and a second change today replaces the first', () => {
  const change = (history, stdEnd) =>
    changeHours(history, { ...history[0], stdEnd }, at('20:00', 11));
  const history = change(change(historyOf(), '15:00'), '16:00');
  const log = punchesOf(
    [10, 11].flatMap((day) => [
      [at('08:00', day), 'clock_in'],
      [at('18:00', day), 'clock_out'],
    ]),
  );
  assert.equal(history.length, 2);
  assert.deepEqual(
    daysFrom(log, Infinity, createCalendar(history)).map((day) => day.overtimeMin),
    [60, 120],
  );
});

test('past days keep their zone', () => {
  const history = historyOf();
  const calendar = createCalendar(
    changeHours(history, { ...history[0], timeZone: 'Asia/Tokyo' }, at('12:00', 11)),
  );
  assert.equal(calendar.dateTimeOf(at('20:00', 10)), '2026-02-10 20:00');
  assert.equal(calendar.dateTimeOf(at('20:00', 11)), '2026-02-12 10:00');
});

test('a mistaken zone, undone the same day, leaves the morning as it was', () => {
  const [home] = historyOf();
  const mistaken = changeHours([home], { ...home, timeZone: 'Asia/Tokyo' }, at('12:00'));
  const undone = createCalendar(changeHours(mistaken, home, at('12:01')));
  const log = punchesOf([
    [at('07:30'), 'clock_in'],
    [at('11:30'), 'clock_out'],
  ]);
  assert.deepEqual(daysFrom(log, Infinity, undone), daysFrom(log));
});

test('a punch from a clock that was reset lands on a date that can be asked for', () => {
  assert.ok(isDate(calendarOf().dateOf(0)));
});
