import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  applyCorrection,
  createHours,
  DAY,
  daysOf,
  replayLog,
  toInstant,
  versionsOf,
} from '../index.js';
import { at, calendarOf, daysFrom, hoursIn, punchesOf } from './fixtures.js';

const TYPES = { in: 'clock_in', out: 'clock_out', break: 'break_start', back: 'break_end' };
const MAKERS = { lead: { byMemberId: 'lead' }, member: {}, admin: { source: 'correction' } };
const terms = { hours: hoursIn(), now: Infinity, newId: () => 'new' };

/** Punches from each maker's taps, such as "in 08:00, out 01:00+". A plus is the next day. */
const logOf = (tapsByMaker) =>
  punchesOf(
    Object.entries(tapsByMaker).flatMap(([maker, taps]) =>
      taps.split(', ').map((tap) => {
        const [, type, time, isNextDay] = /(\w+) ([\d:]+)(\+)?/.exec(tap);
        return [at(time, isNextDay ? 11 : 10), TYPES[type], null, MAKERS[maker]];
      }),
    ),
  );

const outcomeOf = (punches) => daysFrom(punches).map(({ workedMin, flags }) => [workedMin, flags]);
const LUNCH = 'in 08:00, break 12:00, back 12:30, out 16:00';

// [taps, worked, each version's worked minutes]
const DAYS = [
  [{ lead: 'in 08:00, out 16:00' }, 480],
  [{ lead: LUNCH, member: 'in 08:02, break 12:01, back 12:31, out 16:03' }, 450],
  [{ lead: 'in 08:00', member: 'break 12:00, back 12:30, out 17:00' }, 510],
  [{ lead: 'in 08:00, out 15:00', member: 'in 08:02, out 17:00' }, 420, { lead: 420, member: 538 }],
  [{ lead: LUNCH, member: 'break 13:00, back 13:30' }, 420, { lead: 450, member: 450 }],
  [
    { admin: LUNCH, member: 'in 07:58, break 12:30, back 13:00, out 16:05' },
    422,
    { admin: 450, member: 457 },
  ],
  [{ lead: 'in 08:00, out 16:00', member: 'in 08:10' }, 480],
  [{ lead: 'in 08:00, out 16:00', member: 'in 08:11' }, 480, { lead: 480, member: 469 }],
  [{ lead: LUNCH, member: 'back 12:45' }, 450, { lead: 450, member: 435 }],
  [{ lead: LUNCH, member: 'in 08:01, out 17:00' }, 450, { lead: 450, member: 509 }],
  [{ lead: LUNCH, member: 'break 12:01, back 12:30, break 14:00, back 14:10' }, 440],
  [{ lead: 'in 16:00, out 23:58', member: 'out 00:03+' }, 478],
  [{ lead: 'in 22:00, out 05:00+', member: 'out 07:00+' }, 420, { lead: 420, member: 540 }],
];

for (const [taps, workedMin, versions] of DAYS) {
  test(JSON.stringify(taps), () => {
    const punches = logOf(taps);
    const outcome = [[workedMin, versions ? ['two_versions'] : []]];
    assert.deepEqual([outcomeOf(punches), outcomeOf(punches.toReversed())], [outcome, outcome]);

    const offered = versionsOf(punches, '2026-02-10', terms);
    assert.deepEqual(
      Object.fromEntries(offered.map(({ maker, day }) => [maker, day.workedMin])),
      versions ?? {},
    );
    for (const { changes, day } of offered) {
      const { replay } = applyCorrection(punches, changes, terms);
      const kept = replay.punches.filter(({ rejectReason }) => rejectReason !== 'voided');
      assert.deepEqual(outcomeOf(kept), [[day.workedMin, []]]);
    }
  });
}

test("one maker's own punches out of sequence are rejected, whoever else punched", () => {
  for (const member of ['in 08:02, in 09:00', 'out 17:00, out 17:30', 'back 10:00']) {
    const { punches } = replayLog(logOf({ lead: 'in 08:00', member }), terms.hours);
    assert.equal(punches.at(-1).rejectReason, 'sequence', member);
  }
});

test('a break that an admin adds beside another is a second break', () => {
  const changes = [
    { op: 'add', id: 'a', type: 'break_start', deviceTime: toInstant(at('14:00')) },
    { op: 'add', id: 'b', type: 'break_end', deviceTime: toInstant(at('14:15')) },
  ];
  const { replay } = applyCorrection(logOf({ member: LUNCH }), changes, terms);
  assert.deepEqual(outcomeOf(replay.punches), [[435, []]]);
});

test("a corrected time holds against the punch's duplicate", () => {
  const punches = logOf({ lead: 'in 08:00, out 16:00', member: 'in 08:02' });
  for (const [time, workedMin] of [
    ['09:00', 420],
    ['07:00', 540],
  ]) {
    const changes = [{ op: 'edit', punchId: 'p0', deviceTime: toInstant(at(time)) }];
    const { replay } = applyCorrection(punches, changes, terms);
    assert.deepEqual(outcomeOf(replay.punches), [[workedMin, []]]);
  }
});

test('an upgrade leaves a day over 31 days old with the flags that it had', () => {
  const punches = logOf({ admin: LUNCH, member: 'in 07:58, break 12:30, back 13:00, out 16:05' });
  const flagsAfter = (days) => {
    const hours = createHours(calendarOf(), [], {
      upgrades: [{ at: at('12:00') + days * DAY, from: 2 }],
    });
    return daysOf(replayLog(punches, hours), hours, Infinity)[0].flags;
  };
  assert.deepEqual([flagsAfter(31), flagsAfter(32)], [['two_versions'], ['rejected_punch']]);
});
