import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  addDays,
  barsOf,
  chartGroupsOf,
  copyNameOf,
  openingDateOf,
  overrunDaysOf,
  progressOf,
  SCHEDULE_STATUSES,
  scheduleFields,
  shiftedDates,
  showsIn,
  windowAround,
  withWork,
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
    assert.throws(() => scheduleFields.shiftDays(bad), { values: { max: 365 } }, String(bad));
  }
});

test('shifting crosses a leap day and stays on the calendar', () => {
  assert.deepEqual(shiftedDates({ startDate: '2028-02-27', endDate: '2028-02-28' }, 2), {
    startDate: '2028-02-29',
    endDate: '2028-03-01',
  });
  const early = { workType: 'Survey', startDate: '1970-01-02', endDate: '1970-01-09' };
  assert.throws(() => shiftedDates(early, -2), {
    reason: 'schedule:off_calendar',
    values: { workType: 'Survey' },
  });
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
    [worked(5, 6), 'on_time', 0],
    [worked(4, 6), 'ahead', 0],
    [{ ...worked(5, 8), status: 'done' }, 'ahead', 0],
    [{ ...worked(4, 9), status: 'done' }, 'on_time', 0],
    [worked(4, 11), 'overrun', 2],
  ];
  for (const [facts, progress, days] of cases) {
    const item = plan(5, 9, facts);
    assert.deepEqual([progressOf(item), overrunDaysOf(item)], [progress, days]);
  }
});

const paint = (start, end, rest) => plan(start, end, { siteId: 'a', workType: 'Paint', ...rest });
const painted = (days) => days.map((day) => ({ siteId: 'a', workType: 'paint', date: march(day) }));
const spansOf = (items, days) => withWork(items, painted(days)).map(({ actual }) => actual);
const span = (first, last) => worked(first, last).actual;

test('an item takes the run of work around its plan, and none that is weeks apart', () => {
  assert.deepEqual(spansOf([paint(2, 3)], [-200, 2, 3, 39]), [span(2, 3)]);
  assert.deepEqual(spansOf([paint(2, 3)], [-13, 18]), [null]);
  assert.deepEqual(spansOf([paint(2, 3)], [-41, -26, -12, 17, 31, 46]), [span(-26, 31)]);
});

test('a day midway between two plans is the first one running late', () => {
  assert.deepEqual(spansOf([paint(11, 12), paint(1, 5)], [8, 9]), [span(9, 9), span(8, 8)]);
});

test('an old name takes only the days that no item of that name is near', () => {
  const renamed = paint(3, 5, { workType: 'Gutters', otherNames: ['Paint'] });
  assert.deepEqual(spansOf([paint(2, 4), renamed], [3, 5]), [span(3, 5), null]);
  assert.deepEqual(spansOf([paint(40, 44), renamed], [3, 41]), [span(41, 41), span(3, 3)]);
});

test('spans never overlap, and work that is counted again changes nothing', () => {
  const starts = fc.uniqueArray(fc.nat(160), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(starts, fc.array(fc.nat(160), { maxLength: 30 }), (drawn, days) => {
      const items = drawn.map((start) => paint(start, start + 3));
      const counted = withWork(items, painted(days));
      assert.deepEqual(withWork(counted, painted(days)), counted);
      const actuals = counted.flatMap(({ actual }) => actual ?? []);
      for (const date of days.map(march)) {
        const holds = ({ firstDate, lastDate }) => firstDate <= date && date <= lastDate;
        assert.ok(actuals.filter(holds).length <= 1);
      }
    }),
    { seed: 1 },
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
