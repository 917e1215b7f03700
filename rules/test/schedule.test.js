import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  addDays,
  barsOf,
  chartGroupsOf,
  copyNameOf,
  dateClaimsOf,
  daysBetween,
  openingDateOf,
  overrunDaysOf,
  progressOf,
  SCHEDULE_STATUSES,
  scheduleFields,
  shiftedDates,
  showsIn,
  windowAround,
} from '../index.js';

const march = (day) => addDays('2026-03-01', day - 1);
const plan = (start, end, rest) => ({
  id: `${start}-${end}`,
  status: 'planned',
  startDate: march(start),
  endDate: march(end),
  actual: null,
  ...rest,
});
const worked = (first, last) => ({ actual: { firstDate: march(first), lastDate: march(last) } });
const MARCH = { from: march(1), to: march(31) };
const [GREEN, RED] = ['#15803D', '#DC2626'];

test('a shift is whole days from -365 to 365, however it is typed', () => {
  const typed = ['3', ' +3 ', '−３', '– 7', -365, 365, 0];
  assert.deepEqual(typed.map(scheduleFields.shiftDays), [3, 3, -3, -7, -365, 365, 0]);
  for (const bad of ['', '366', -366, '1.5', 'three', '1e2', '--1']) {
    assert.throws(() => scheduleFields.shiftDays(bad), /from −365 to 365/, String(bad));
  }
});

test('shifting crosses a leap day and stays on the calendar', () => {
  assert.deepEqual(shiftedDates({ startDate: '2028-02-27', endDate: '2028-02-28' }, 2), {
    startDate: '2028-02-29',
    endDate: '2028-03-01',
  });
  const early = { workType: 'Survey', startDate: '1970-01-02', endDate: '1970-01-09' };
  assert.throws(() => shiftedDates(early, -2), /Survey off the calendar/);
});

test('the copy of the longest name is still a valid name', () => {
  assert.equal(copyNameOf('Framing'), 'Framing (copy)');
  const copy = copyNameOf('🚧'.repeat(100));
  assert.equal(scheduleFields.workType(copy), `${'🚧'.repeat(93)} (copy)`);
});

test('the actual bar is green up to the planned end and red past it', () => {
  assert.deepEqual(barsOf(plan(3, 6, worked(4, 8)), MARCH), {
    planned: [{ column: 2, days: 4, color: SCHEDULE_STATUSES.planned.color }],
    actual: [
      { column: 3, days: 3, color: GREEN },
      { column: 6, days: 2, color: RED },
    ],
  });
  const actualOf = (first, last) => barsOf(plan(3, 6, worked(first, last)), MARCH).actual;
  assert.deepEqual(actualOf(6, 6), [{ column: 5, days: 1, color: GREEN }]);
  assert.deepEqual(actualOf(9, 10), [{ column: 8, days: 2, color: RED }]);
});

test('bars are cut to the window, and an overrun alone keeps an item in it', () => {
  assert.deepEqual(
    barsOf(plan(-5, 40), MARCH).planned.map(({ column, days }) => [column, days]),
    [[0, 31]],
  );
  assert.equal(showsIn(plan(-9, 0), MARCH), false);
  assert.equal(showsIn(plan(-9, 0, worked(-3, 1)), MARCH), true);
});

test('the window holds today and every bar, but not a mistyped year', () => {
  assert.deepEqual(windowAround([plan(10, 12, worked(11, 20))], march(8)), {
    from: march(1),
    to: march(27),
  });
  assert.equal(windowAround([plan(1, 2, { endDate: '9026-03-02' })], march(1)).to, '2036-03-05');
});

test('the chart opens near today, or else where there is work to see', () => {
  const items = [plan(2, 4), plan(20, 22)];
  assert.deepEqual(
    [1, 4, 8, 15, 28].map((today) => openingDateOf(items, MARCH, march(today))),
    [1, 2, 18, 13, 18].map(march),
  );
});

test('work is ahead, on time or overrunning', () => {
  const cases = [
    [{}, null, 0],
    [worked(5, 6), 'On time', 0],
    [worked(4, 6), 'Ahead', 0],
    [{ ...worked(5, 8), status: 'done' }, 'Ahead', 0],
    [{ ...worked(4, 9), status: 'done' }, 'On time', 0],
    [worked(4, 11), 'Overrun', 2],
  ];
  for (const [facts, progress, days] of cases) {
    const item = plan(5, 9, facts);
    assert.deepEqual([progressOf(item), overrunDaysOf(item)], [progress, days]);
  }
});

test('a day midway between two plans is the first one running late', () => {
  assert.deepEqual(dateClaimsOf([plan(11, 12), plan(1, 5)]), [
    { itemId: '1-5', from: '1970-01-01', to: march(8) },
    { itemId: '11-12', from: march(9), to: '9999-12-31' },
  ]);
});

test('every day is claimed once, by a nearest plan', () => {
  const spans = fc.array(fc.tuple(fc.nat(40), fc.nat(15)), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(spans, (drawn) => {
      const items = drawn.map(([start, length], id) => plan(start, start + length, { id }));
      const claims = dateClaimsOf(items);
      for (let day = -3; day < 60; day++) {
        const date = march(day);
        const gaps = items.map(({ startDate, endDate }) =>
          Math.max(0, daysBetween(date, startDate), daysBetween(endDate, date)),
        );
        const holders = claims.filter(({ from, to }) => from <= date && date <= to);
        assert.deepEqual(
          holders.map(({ itemId }) => gaps[itemId]),
          [Math.min(...gaps)],
        );
      }
    }),
  );
});

test('rows of one work type lie together, however it is spelled', () => {
  const items = [
    plan(9, 9, { workType: 'Façade' }),
    plan(1, 2, { workType: 'Roof' }),
    plan(3, 4, { workType: 'ＦＡＣＡＤＥ' }),
  ].map((item, sortOrder) => ({ ...item, sortOrder, siteId: 'a' }));
  const groups = chartGroupsOf([{ id: 'empty' }, { id: 'a' }], items);
  assert.deepEqual(
    groups.map(({ site, items: rows }) => [site.id, rows.map(({ id }) => id)]),
    [['a', ['3-4', '9-9', '1-2']]],
  );
});
