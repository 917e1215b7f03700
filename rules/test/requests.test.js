import assert from 'node:assert/strict';
import { test } from 'node:test';

import { changesOf, heldOn, joinChanges, latestAnswers, withMend } from '../index.js';

const date = '2026-03-10';
const at = (time) => `${date}T${time}:00.000Z`;
let count = 0;

/** From such as `'clock_in 08:00, site_switch 11:00 Mill'`. */
const listOf = (text, more) =>
  text
    .split(', ')
    .filter(Boolean)
    .map((each) => each.split(' '))
    .map(([type, time, siteId]) => ({
      id: `p${count++}`,
      type,
      deviceTime: at(time),
      siteId,
      ...more,
    }));
const addsOf = (text) => listOf(text, { op: 'add' });
const timesOf = (changes) => changes.map(({ deviceTime }) => deviceTime.slice(11, 16)).join(' ');

for (const [name, punched, older, newer, expected] of [
  [
    'a longer shift',
    '',
    'clock_in 08:00, clock_out 12:00',
    'clock_in 08:00, clock_out 17:00',
    '08:00 17:00',
  ],
  [
    'a second shift',
    '',
    'clock_in 08:00, clock_out 12:00',
    'clock_in 12:00, clock_out 17:00',
    '08:00 12:00 12:00 17:00',
  ],
  [
    'a shift without its break',
    '',
    'clock_in 08:00, break_start 10:00, break_end 10:30, clock_out 12:00',
    'clock_in 09:00, clock_out 17:00',
    '09:00 17:00',
  ],
  ["a break's end again", 'break_start 12:00', 'break_end 12:30', 'break_end 12:45', '12:45'],
  [
    "another break's end",
    'break_start 12:00, break_start 15:00',
    'break_end 12:30',
    'break_end 15:10',
    '12:30 15:10',
  ],
  [
    'a break again',
    '',
    'break_start 12:00, break_end 12:30',
    'break_start 12:15, break_end 12:45',
    '12:15 12:45',
  ],
  [
    'another break',
    '',
    'break_start 10:00, break_end 10:15',
    'break_start 12:15, break_end 12:45',
    '10:00 10:15 12:15 12:45',
  ],
  ['a switch again', '', 'site_switch 11:00 Mill', 'site_switch 11:30 Mill', '11:30'],
  ['another switch', '', 'site_switch 11:00 Mill', 'site_switch 11:30 Quay', '11:00 11:30'],
  [
    'a return',
    'site_switch 12:00 Quay',
    'site_switch 11:00 Mill',
    'site_switch 14:00 Mill',
    '11:00 14:00',
  ],
]) {
  test(`joining changes: ${name}`, () => {
    assert.equal(timesOf(joinChanges(addsOf(older), addsOf(newer), listOf(punched))), expected);
  });
}

test('moving a punch takes the place of the one that was to be added for it', () => {
  const punches = listOf('break_start 12:00, break_end 14:00');
  const moved = [{ op: 'edit', punchId: punches[1].id, deviceTime: at('12:40') }];
  assert.deepEqual(joinChanges(addsOf('break_end 12:30'), moved, punches), moved);
});

test('two changes to one punch become one', () => {
  const [added] = addsOf('clock_in 08:00');
  const punchId = added.id;
  const retimed = { op: 'edit', punchId, deviceTime: at('07:00') };
  const relabelled = { op: 'edit', punchId, siteId: 'Mill' };
  const voided = { op: 'void', punchId };
  for (const [first, second, expected] of [
    [added, retimed, [{ ...added, deviceTime: at('07:00') }]],
    [added, voided, []],
    [retimed, relabelled, [{ ...retimed, siteId: 'Mill' }]],
    [retimed, voided, [voided]],
    [voided, retimed, [retimed]],
  ]) {
    assert.deepEqual(joinChanges([first], [second], []), expected);
  }
});

test('an add that came with no id can be taken back', () => {
  const changes = [{ op: 'add', type: 'break_end', deviceTime: at('12:30') }];
  const requests = [{ id: 'request-ff', date, state: 'waiting', reason: 'Lunch', changes }];
  const drops = heldOn(requests, date, []).changes.map(({ id }) => id);
  assert.deepEqual(drops, [changesOf(requests[0])[0].id]);
  assert.deepEqual(withMend(requests, { date, reason: 'Lunch', drops }, []), {
    reason: 'Lunch',
    changes: [],
  });
});

test('joined reasons stay within the limit, newest kept', () => {
  const requests = [{ date, state: 'waiting', reason: 'x'.repeat(500) }];
  assert.equal(withMend(requests, { date, reason: 'Lunch' }, []).reason, 'Lunch');
});

test("only a day's latest answer counts, and none once it is asked about again", () => {
  const requests = [
    { id: 1, date, state: 'declined', answeredAt: at('09:00') },
    { id: 2, date: '2026-03-09', state: 'declined', answeredAt: at('12:00') },
    { id: 3, date, state: 'approved', answeredAt: at('09:00') },
    { id: 4, date, state: 'withdrawn', answeredAt: at('13:00') },
  ];
  const idsOf = (list) => latestAnswers(list).map(({ id }) => id);
  assert.deepEqual(idsOf(requests), [2, 3]);
  assert.deepEqual(idsOf([...requests, { id: 5, date, state: 'waiting' }]), [2]);
});
