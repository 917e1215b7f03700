import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  applyCorrection,
  changeHours,
  createCalendar,
  daysOf,
  firstDateAffectedBy,
  HOUR,
  PUNCH_TYPES,
  replayLog,
  standingOf,
  versionsOf,
} from '../index.js';
import { historyOf, hoursIn, punchesOf } from './fixtures.js';

// Two days before clocks go forward in New York.
const START = Date.parse('2026-03-06T12:00:00Z');
const ZONES = ['America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];

const gap = fc.oneof(
  fc.constant(0),
  fc.integer({ min: 1, max: 90_000 }),
  fc.integer({ min: 1, max: 5 * HOUR }),
  fc.constantFrom(16 * HOUR, 30 * HOUR, 48 * HOUR),
);
const maker = fc.constantFrom({}, {}, { byMemberId: 'lead' }, { source: 'correction' });
const site = fc.constantFrom('A', 'B', 'C', null);
const tap = fc.tuple(gap, fc.constantFrom(...PUNCH_TYPES), site, maker);
const logs = fc.array(tap, { minLength: 1, maxLength: 60, size: 'max' }).map((taps) => {
  let time = START;
  return punchesOf(taps.map(([wait, ...rest]) => [(time += wait), ...rest]));
});
const settings = fc.record({
  timeZone: fc.constantFrom(...ZONES),
  stdStart: fc.constantFrom('08:00', '22:00'),
  stdEnd: fc.constantFrom('17:00', '06:00'),
});
const anyHours = fc
  .tuple(settings, settings)
  .map(([first, next]) =>
    hoursIn(createCalendar(changeHours(historyOf(first), next, START + 96 * HOUR))),
  );
const instants = fc.integer({ min: START, max: START + 400 * HOUR });

const holds = (name, ...parts) =>
  test(name, () => fc.assert(fc.property(...parts), { seed: 20270106, numRuns: 500 }));

holds(
  'sites plus travel equal worked, at any moment',
  logs,
  anyHours,
  instants,
  (log, hours, now) => {
    for (const day of daysOf(replayLog(log, hours), hours, now)) {
      const bySite = day.sites.reduce((sum, site) => sum + site.onSiteMin + site.travelMin, 0);
      assert.equal(bySite, day.workedMin);
      assert.ok(day.earlyMin + day.overtimeMin <= day.workedMin);
      assert.ok(day.segments.every((segment) => segment.workedMin >= 0 && segment.breakMin >= 0));
    }
  },
);

holds('worked plus breaks equal the time on the clock', logs, anyHours, (log, hours) => {
  const replay = replayLog(log, hours);
  const minuteOf = ({ time }) => Math.floor(time / 60_000);
  const onClock = replay.shifts.map(({ steps }) => minuteOf(steps.at(-1)) - minuteOf(steps[0]));
  const counted = daysOf(replay, hours, Infinity).map((day) => day.workedMin + day.breakMin);
  const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
  assert.equal(sum(counted), sum(onClock));
});

const shuffledLogs = logs.chain((log) =>
  fc.tuple(fc.constant(log), fc.shuffledSubarray(log, { minLength: log.length })),
);

holds(
  'verdicts do not depend on the order of arrival',
  shuffledLogs,
  anyHours,
  ([log, shuffled], hours) => {
    assert.deepEqual(replayLog(shuffled, hours), replayLog(log, hours));
  },
);

holds(
  'a late punch needs a replay only from the first date that it affects',
  shuffledLogs,
  anyHours,
  ([, [late, ...rest]], hours) => {
    const stored = replayLog(rest, hours).punches;
    const standing = standingOf(replayLog(rest, hours), hours.calendar);
    const from = firstDateAffectedBy(Date.parse(late.deviceTime), hours.calendar, standing);
    const earlier = stored.filter(({ date }) => date < from);
    const replayed = replayLog([...stored.filter(({ date }) => date >= from), late], hours);
    const whole = replayLog([...rest, late], hours);
    const byId = (punches) => Object.fromEntries(punches.map((punch) => [punch.id, punch]));
    assert.deepEqual(byId([...earlier, ...replayed.punches]), byId(whole.punches));
  },
);

holds(
  'a day whose shifts are all closed does not change with the clock',
  logs,
  anyHours,
  instants,
  (log, hours, now) => {
    const replay = replayLog(log, hours);
    const open = replay.shifts.filter(({ state }) => state !== 'done').map(({ date }) => date);
    const settled = (days) => days.filter(({ date }) => !open.includes(date));
    assert.deepEqual(settled(daysOf(replay, hours, now)), settled(daysOf(replay, hours, Infinity)));
  },
);

holds('a day with two versions offers each, and any can be kept', logs, anyHours, (log, hours) => {
  const terms = { hours, now: Infinity };
  const replay = replayLog(log, hours);
  for (const { date, flags } of daysOf(replay, hours, Infinity)) {
    const punches = replay.punches.filter(
      (punch) => punch.date === date && punch.rejectReason !== 'sequence',
    );
    const versions = versionsOf(punches, date, terms);
    assert.equal(versions.length > 1, flags.includes('two_versions'));
    for (const { changes, day } of versions) {
      const kept = applyCorrection(punches, changes, terms).replay;
      const minutes = daysOf(kept, hours, Infinity).map(({ workedMin }) => workedMin);
      assert.equal(
        minutes.reduce((a, b) => a + b),
        day.workedMin,
      );
    }
  }
});
