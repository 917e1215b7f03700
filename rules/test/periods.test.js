import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  addDays,
  CALENDAR_MONTHS,
  changePeriods,
  daysBetween,
  firstWeekdayOf,
  PAY_PERIODS,
  periodAfter,
  periodOf,
  weekOf,
  weeksIn,
} from '../index.js';

const THURSDAY = '2026-03-05';

// prettier-ignore
for (const [rule, date, from, to] of [
  [{ payPeriod: 'weekly' }, '2026-03-01', '2026-02-23', '2026-03-01'],
  [{ payPeriod: 'weekly', periodAnchor: THURSDAY }, '2026-03-04', '2026-02-26', '2026-03-04'],
  [{ payPeriod: 'fortnightly', periodAnchor: THURSDAY }, '2026-03-18', THURSDAY, '2026-03-18'],
  [{ payPeriod: 'fortnightly', periodAnchor: THURSDAY }, '2026-02-18', '2026-02-05', '2026-02-18'],
  [{ payPeriod: 'twice_monthly', closingDay: 25 }, '2026-03-15', '2026-03-01', '2026-03-15'],
  [{ payPeriod: 'twice_monthly' }, '2028-02-16', '2028-02-16', '2028-02-29'],
  [{ closingDay: 25 }, '2026-12-26', '2026-12-26', '2027-01-25'],
]) {
  test(`${JSON.stringify(rule)} puts ${date} in ${from} to ${to}`, () =>
    assert.deepEqual(periodOf(date, rule), { from, to }));
}

test('a new closing day starts the next period on the day after the last paid one', () => {
  const closings = changePeriods(CALENDAR_MONTHS, { closingDay: 25 }, '2026-03-03');
  assert.deepEqual(
    ['2026-02-27', '2026-03-10', '2026-03-26'].map((date) => periodOf(date, closings)),
    [
      { from: '2026-02-01', to: '2026-02-28' },
      { from: '2026-03-01', to: '2026-03-25' },
      { from: '2026-03-26', to: '2026-04-25' },
    ],
  );
  const undone = changePeriods(closings, CALENDAR_MONTHS, '2026-02-28');
  assert.deepEqual(undone, { ...CALENDAR_MONTHS, earlierClosings: [], earlierWeeks: [] });
});

test('under a new anchor, a week that is partly paid runs to its end', () => {
  const closings = changePeriods(CALENDAR_MONTHS, { periodAnchor: THURSDAY }, '2026-03-31');
  assert.deepEqual(weeksIn({ from: '2026-03-28', to: '2026-04-16' }, closings), [
    { from: '2026-03-28', to: '2026-03-29' },
    { from: '2026-03-30', to: '2026-04-05' },
    { from: '2026-04-06', to: '2026-04-08' },
    { from: '2026-04-09', to: '2026-04-15' },
    { from: '2026-04-16', to: '2026-04-16' },
  ]);
  assert.deepEqual([firstWeekdayOf({}), firstWeekdayOf(closings)], [1, 4]);
});

test('whatever the changes, what is paid keeps its dates, and each date is in one period and week', () => {
  const change = fc.record({
    payPeriod: fc.constantFrom(...PAY_PERIODS),
    closingDay: fc.nat(28),
    periodAnchor: fc.nat(13).map((days) => addDays(THURSDAY, days)),
    periodsPaid: fc.nat(2),
  });
  const holds = fc.property(fc.array(change, { maxLength: 6 }), (changes) => {
    let closings = CALENDAR_MONTHS;
    const paid = [periodOf('2027-12-15', closings)];
    for (const { periodsPaid, ...rule } of changes) {
      for (let n = 0; n < periodsPaid; n++) paid.push(periodAfter(paid.at(-1), closings));
      const paidWeeks = () => paid.map(({ to }) => weekOf(to, closings));
      const weeks = paidWeeks();
      closings = changePeriods(closings, rule, paid.at(-1).to);
      assert.deepEqual(paidWeeks(), weeks);
    }
    for (const period of paid) assert.deepEqual(periodOf(period.from, closings), period);
    for (const rangeOf of [periodOf, weekOf]) {
      let range = rangeOf(paid[0].from, closings);
      while (daysBetween(paid.at(-1).to, range.to) < 60) {
        const next = rangeOf(addDays(range.to, 1), closings);
        assert.equal(next.from, addDays(range.to, 1));
        assert.deepEqual(rangeOf(next.to, closings), next);
        range = next;
      }
    }
  });
  fc.assert(holds, { seed: 20270106, numRuns: 150 });
});
