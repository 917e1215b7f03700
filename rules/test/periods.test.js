import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { addDays, changeClosingDay, periodAfter, periodOf } from '../index.js';

test('a new closing day starts the next period on the day after the last paid one', () => {
  const closings = changeClosingDay({ closingDay: 0 }, 25, '2026-02-28');
  assert.deepEqual(
    ['2026-02-27', '2026-03-10', '2026-03-26'].map((date) => periodOf(date, closings)),
    [
      { from: '2026-02-01', to: '2026-02-28' },
      { from: '2026-03-01', to: '2026-03-25' },
      { from: '2026-03-26', to: '2026-04-25' },
    ],
  );
  const undone = changeClosingDay(closings, 0, '2026-02-28');
  assert.deepEqual(undone, { closingDay: 0, earlierClosings: [] });
});

test('whatever the closing days, paid periods stay, and no date is in two periods or in none', () => {
  const change = fc.record({ closingDay: fc.nat(28), periodsPaid: fc.nat(2) });
  const holds = fc.property(fc.array(change, { maxLength: 8 }), (changes) => {
    let closings = { closingDay: 0 };
    const paid = [periodOf('2027-12-15', closings)];
    for (const { closingDay, periodsPaid } of changes) {
      for (let n = 0; n < periodsPaid; n++) paid.push(periodAfter(paid.at(-1), closings));
      closings = changeClosingDay(closings, closingDay, paid.at(-1).to);
    }
    for (const period of paid) assert.deepEqual(periodOf(period.from, closings), period);
    for (let period = paid[0], n = 0; n < paid.length + 3; n++) {
      const next = periodAfter(period, closings);
      assert.equal(next.from, addDays(period.to, 1));
      assert.deepEqual(periodOf(next.to, closings), next);
      period = next;
    }
  });
  fc.assert(holds, { seed: 20270106, numRuns: 200 });
});
