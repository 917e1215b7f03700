import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { addDays, datesIn, HOUR, MINUTE, toInstant } from '#rules';

import { punch } from './support/log.js';
import { ok, startServer } from './support/server.js';

// Three firms work an ordinary month after only the set-up questions. The check before pay has to
// name every slip, and next to nothing else.

const MONTH = { from: '2026-03-01', to: '2026-03-31' };
const server = await startServer({ now: '2026-02-28T12:00:00Z' });

const draws = fc.sample(fc.noBias(fc.nat(999)), { seed: 26, numRuns: 20_000 });
const between = (min, max) => min + ((max - min) * draws.pop()) / 1000;
const oneIn = (count) => between(0, count) < 1;

const SITES = [52, 52.0225];
const HOME = 52.2;
const weekdayOf = (date) => new Date(date).getUTCDay();

// A day is `[type, hour, {site?, lat?}]` taps. A slip turns an ordinary day into what was tapped.

const pause = (from, minutes) => [
  ['break_start', from],
  ['break_end', from + minutes / 60],
];
const without = (taps, place) => taps.filter((tap) => tap !== taps.at(place));
const atWrongSite = ([[type, hour], ...rest]) => [
  [type, hour, { site: 0, lat: SITES[1] }],
  ...rest,
];

function buildersDay(date) {
  if (weekdayOf(date) === 0 || (weekdayOf(date) === 6 && !oneIn(3))) return [];
  const start = between(6.7, 7.1);
  const drive = [
    ['clock_in', start - 0.6, { lat: HOME }],
    ['travel_start', start - 0.6],
    ['arrive', start],
  ];
  return [
    ...(oneIn(4) ? drive : [['clock_in', start]]),
    ...pause(between(9.4, 9.6), between(8, 13)),
    ...pause(between(12, 12.3), between(25, 40)),
    ['clock_out', between(15.4, 15.8) + (oneIn(6) ? between(1, 2.5) : 0)],
  ];
}

function cleanersDay(date) {
  if ([0, 6].includes(weekdayOf(date))) return [];
  return [
    ['clock_in', between(5.9, 6.1)],
    ['clock_out', between(8.8, 9.3) + (oneIn(12) ? 1 : 0)],
    ['clock_in', between(16.9, 17.1), { site: 1 }],
    ['clock_out', between(20.7, 21.2)],
  ];
}

function guardsDay(date, person, startHour = 6) {
  if ((Number(date.slice(8)) + person * 2) % 8 >= 4) return [];
  return [
    ['clock_in', startHour - between(0, 0.25)],
    ['clock_out', startHour + 12 + between(0, 0.2) + (oneIn(10) ? between(0.5, 1.5) : 0)],
  ];
}

const FIRMS = {
  builders: {
    setUp: { payPeriod: 'weekly', weeklyOvertimeHours: 40, paidBreakMinutes: 15 },
    dayOf: buildersDay,
    slips: {
      '0/2026-03-04': (taps) => without(taps, -1),
      '1/2026-03-12': (taps) => without(taps, -2),
      '2/2026-03-18': (taps) => [...without(taps, -1), ['clock_out', 22]],
      '3/2026-03-24': () => atWrongSite([['clock_in', 7], ...pause(12, 30), ['clock_out', 15.5]]),
    },
  },
  'split-shift cleaners': {
    setUp: { payPeriod: 'fortnightly', stdStart: null, stdEnd: null },
    dayOf: cleanersDay,
    slips: {
      // The morning's clock-out is forgotten, and tapped just before the evening's clock-in.
      '0/2026-03-10': ([first, , ...rest]) => [first, ['clock_out', rest[0][1] - 0.01], ...rest],
      '0/2026-03-17': ([first, , ...rest]) => [first, ['clock_out', rest[0][1] - 0.01], ...rest],
      '1/2026-03-19': (taps) => without(taps, 1),
      '2/2026-03-26': atWrongSite,
    },
  },
  '12-hour guards': {
    setUp: { stdStart: '06:00', stdEnd: '18:00' },
    // The last of them works nights, and is left on the team's hours.
    dayOf: (date, person) => guardsDay(date, person, person === 5 ? 18 : 6),
    isAlwaysWrong: (person) => person === 5,
    slips: {
      '0/2026-03-11': (taps) => without(taps, -1),
      '1/2026-03-16': (taps) => [taps[0], ['clock_out', 21.5]],
      '2/2026-03-21': atWrongSite,
    },
  },
};

function toPunch([type, hour, { site = 0, lat = SITES[site] } = {}], date, siteIds) {
  const time = Date.parse(date) + Math.round((hour * HOUR) / 1000) * 1000;
  // Mostly a good fix, and now and then one from a mast.
  const accuracyM = oneIn(15) ? between(300, 900) : between(5, 40);
  const fix = { lat: lat + between(-1, 1) * ((accuracyM + 150) / 111_000), lng: 13, accuracyM };
  const labels = ['clock_in', 'travel_start'].includes(type) && { siteId: siteIds[site] };
  return punch(type, toInstant(time), { ...labels, ...(type === 'clock_in' && fix) });
}

for (const [name, { setUp, dayOf, slips, isAlwaysWrong }] of Object.entries(FIRMS)) {
  test(`the ${name}' slips are all named before pay, and under 3% of their other days`, async () => {
    server.clock.set('2026-02-28T12:00:00Z');
    const { owner, addMember } = await server.addTeam({
      locationEnabled: true,
      travelEnabled: true,
    });
    await ok(owner.post('/settings', setUp));
    const [siteIds, people] = [[], []];
    for (const lat of SITES) {
      siteIds.push((await ok(owner.post('/sites', { name: `Site ${lat}`, lat, lng: 13 }))).id);
    }
    for (let person = 0; person < 6; person++) people.push(await addMember(`Person ${person}`));

    const [planted, ordinary] = [[], []];
    for (const date of datesIn(MONTH)) {
      const now = server.clock.set(`${addDays(date, 1)}T09:00:00Z`);
      for (const [person, { memberId, post }] of people.entries()) {
        const taps = dayOf(date, person);
        const slip = slips[`${person}/${date}`];
        assert.ok(!slip || taps.length > 0, 'A slip needs a working day');
        if (taps.length === 0) continue;
        (slip || isAlwaysWrong?.(person) ? planted : ordinary).push(`${memberId}/${date}`);
        const punches = (slip?.(taps) ?? taps).map((tap) => toPunch(tap, date, siteIds));
        await ok(post('/punches', { memberId, sentAt: toInstant(now + MINUTE), punches }));
      }
    }

    const check = await ok(owner.get(`/exports/checks?from=${MONTH.from}&to=${MONTH.to}`));
    const named = new Set(
      [...check.days, ...check.unusual].map(({ memberId, date }) => `${memberId}/${date}`),
    );
    assert.deepEqual(
      planted.filter((day) => !named.has(day)),
      [],
    );
    const needless = ordinary.filter((day) => named.has(day));
    assert.ok(needless.length < 0.03 * ordinary.length, `${needless.length} of ${ordinary.length}`);
  });
}
