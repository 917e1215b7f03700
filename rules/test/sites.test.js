import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  addDays,
  colorOfSite,
  distinctColorsOf,
  freshFixOf,
  MINUTE,
  pickerOrderOf,
  readPosition,
  siteAtFix,
  siteDirectoryOf,
  siteHabitsOf,
  stayOf,
  suggestionsFor,
  withTypedSites,
} from '../index.js';

const MONDAY = '2026-03-02';
const asIs = (siteId) => siteId ?? null;

function suggestedSiteIds(...terms) {
  const { likely, recent } = suggestionsFor(...terms);
  return [...new Set([...likely, ...recent])];
}

/** A shift as `replayLog` gives it, of an hour at each site. */
function shiftAt(day, siteIds, { isOver = true, fix } = {}) {
  const date = addDays(MONDAY, day);
  const punches = [...siteIds].map((siteId, place) =>
    place === 0 ? { type: 'clock_in', siteId, ...fix } : { type: 'site_switch', siteId },
  );
  if (isOver) punches.push({ type: 'clock_out' });
  const steps = punches.map((punch, place) => ({ punch, time: place * 60 * MINUTE }));
  return { date, steps };
}

/** `days` has a letter for each site visited, and nothing for a day off. */
const shiftsOf = (days) => days.flatMap((sites, day) => (sites ? [shiftAt(day, sites)] : []));
const startAfter = (days, usableId = asIs) =>
  siteHabitsOf(shiftsOf(days), addDays(MONDAY, days.length), usableId).usualStart();
const week = (...days) => [...days, ...Array(7 - days.length).fill('')];

test('on any weekly round, from its second week, the start is right and the next site is among the first three', () => {
  const anyRound = fc
    .array(fc.integer({ min: 1, max: 24 }).map(String), { minLength: 1, maxLength: 8 })
    .map((sites) => sites.filter((site, place) => site !== sites[place - 1]));
  const property = fc.property(fc.array(anyRound, { minLength: 1, maxLength: 7 }), (rounds) => {
    const shifts = rounds.map((round, day) => shiftAt(day, round));
    for (const firstDay of [7, 14]) {
      rounds.forEach((round, weekday) => {
        const day = firstDay + weekday;
        const date = addDays(MONDAY, day);
        const morning = suggestedSiteIds(shifts, { status: 'not_started', date }, asIs);
        const isFirstChange = firstDay === 7 && weekday >= 2;
        assert.ok(morning[0] === round[0] || (isFirstChange && morning.includes(round[0])));
        for (let done = 1; done < round.length; done++) {
          const soFar = [...shifts, shiftAt(day, round.slice(0, done), { isOver: false })];
          const status = { status: 'working', date, siteId: round[done - 1] };
          assert.equal(suggestedSiteIds(soFar, status, asIs)[0], round[done]);
        }
        shifts.push(shiftAt(day, round));
      });
    }
  });
  fc.assert(property, { seed: 15, numRuns: 300 });
});

test('after a detour or a skipped visit, the rest of the round still leads', () => {
  const firstThree = (soFar) => {
    const shifts = [...shiftsOf(week('ABCDEF', 'GHIJKL')), shiftAt(7, soFar, { isOver: false })];
    const status = { status: 'working', date: addDays(MONDAY, 7), siteId: soFar.at(-1) };
    return suggestedSiteIds(shifts, status, asIs).slice(0, 3).join('');
  };
  assert.equal(firstThree('ABX'), 'CDE');
  assert.equal(firstThree('AC'), 'DBE');
});

test("the morning's site is the usual start, not the last site used", () => {
  assert.equal(startAfter([]), null);
  assert.equal(startAfter(['ABC']), 'A');
  assert.equal(startAfter(['AB', 'AB', 'XB']), 'A');
  assert.equal(startAfter([...week('A', 'A', 'A', 'A', 'F'), 'A', 'A', 'A', 'A']), 'F');
  const unlessArchived = (siteId) => (siteId === 'A' ? null : siteId);
  assert.equal(startAfter(['AB'], unlessArchived), 'B');
});

test("a crew that has moved to a new job is not sent back to last week's", () => {
  const old = week('A', 'A', 'A', 'A', 'A');
  assert.equal(startAfter([...old, ...old, 'B', 'B']), 'B');
  assert.equal(startAfter([...old, ...old, ...week('B', 'B', 'B', 'B', 'B'), 'B']), 'B');
});

test("a day's second shift starts where it usually does, or else where the first ended", () => {
  const secondStart = (shifts) => siteHabitsOf(shifts, addDays(MONDAY, 7), asIs).usualStart();
  assert.equal(secondStart([shiftAt(0, 'A'), shiftAt(0, 'B'), shiftAt(7, 'A')]), 'B');
  assert.equal(secondStart([shiftAt(0, 'A'), shiftAt(0, 'A'), shiftAt(7, 'CD')]), 'D');
});

test('a round with a clock-in at each site is followed, past a skipped stop too', () => {
  const roundOn = (day, sites) => [...sites].map((site) => shiftAt(day, site));
  const lastWeek = [0, 1, 2, 3, 4].flatMap((day) => roundOn(day, 'ABCDEF'));
  const next = (soFar) =>
    siteHabitsOf([...lastWeek, ...roundOn(7, soFar)], addDays(MONDAY, 7), asIs).usualStart();
  assert.equal(['', 'A', 'AB', 'ABC', 'ABCD', 'ABCDE'].map(next).join(''), 'ABCDEF');
  assert.equal(['AC', 'ABB'].map(next).join(''), 'DC');
});

test('a stop skipped on one Monday is no habit, and skipped on two it is', () => {
  const nextAfterA = (days) => {
    const shifts = [...shiftsOf(days), shiftAt(days.length, 'A', { isOver: false })];
    const status = { status: 'working', date: addDays(MONDAY, days.length), siteId: 'A' };
    return suggestedSiteIds(shifts, status, asIs)[0];
  };
  const weekWith = (monday) => week(monday, 'ABCD', 'ABCD', 'ABCD', 'ABCD');
  assert.equal(nextAfterA(weekWith('ACD')), 'B');
  assert.equal(nextAfterA([...weekWith('ABCD'), ...weekWith('ACD')]), 'B');
  assert.equal(nextAfterA([...weekWith('ACD'), ...weekWith('ACD')]), 'C');
  assert.equal(nextAfterA(weekWith('AXY')), 'X');
  assert.equal(startAfter(weekWith('BCD')), 'A');
});

test('a switch that was relabelled to the site before it stays a visit of its own', () => {
  const punches = [
    { id: 'in', type: 'clock_in', siteId: 'A', workType: 'Roofing' },
    { id: 'switch', type: 'site_switch', siteId: 'A' },
    { id: 'tiling', type: 'site_switch', siteId: 'A', workType: 'Tiling' },
  ];
  const shift = { steps: punches.map((punch, time) => ({ punch, time })) };
  assert.deepEqual(stayOf(shift, 'tiling').punchIds, ['in', 'switch', 'tiling']);
  assert.deepEqual(stayOf(shift, 'tiling', ['switch']).punchIds, ['switch', 'tiling']);
});

const HERE = { lat: 53.5, lng: 10 };
const withDistance = ({ id, distanceM }) => id + (distanceM ?? '');
const north = (id, metres) => ({ id, lat: 53.5 + metres / 111_195, lng: 10 });

test('the picker is sorted by distance only while the fix is fresh and the member has not moved on', () => {
  const sites = [north('A', 11), north('B', 2566), north('C', 900), { id: 'D' }];
  const order = (visited, minutes) => {
    const fix = freshFixOf([shiftAt(0, visited, { isOver: false, fix: HERE })], minutes * MINUTE);
    return pickerOrderOf(sites, { likely: ['B'], recent: ['D'], fix }).map(withDistance);
  };
  assert.deepEqual(order('A', 2), ['A11', 'D', 'C900', 'B2566']);
  assert.deepEqual(order('A', 50), ['B', 'D', 'A', 'C']);
  assert.deepEqual(order('AC', 61), ['B', 'D', 'A', 'C']);
});

test('for a switch the usual next site leads, whatever the fix, and a site with no pin keeps its place', () => {
  const sites = [north('A', 11), north('B', 2566), north('C', 900), { id: 'D' }, north('E', 300)];
  const order = (likely, recent) =>
    pickerOrderOf(sites, { likely, recent, fix: HERE, movingOn: true, leftId: 'A' }).map(
      withDistance,
    );
  assert.deepEqual(order(['B'], ['A', 'D']), ['B2566', 'E300', 'D', 'C900', 'A11']);
  assert.deepEqual(order(['D', 'B'], ['A']), ['D', 'B2566', 'E300', 'C900', 'A11']);
  assert.deepEqual(order([], ['A']), ['E300', 'C900', 'D', 'B2566', 'A11']);
});

test('a fix is at a site only when it is exact, close, and closer than to any other', () => {
  const idAt = (accuracyM, ...sites) => siteAtFix({ ...HERE, accuracyM }, sites)?.id;
  assert.equal(idAt(12, north('A', 2566), north('B', 11)), 'B');
  assert.equal(idAt(3000, north('B', 11)), undefined);
  assert.equal(idAt(12, north('B', 600)), undefined);
  assert.equal(idAt(40, north('A', 90), north('B', 11)), undefined);
  assert.equal(idAt(12, { ...north('B', 11), archived: true }), undefined);
});

test('up to twelve sites shown together each have a colour of their own', () => {
  const property = fc.property(fc.uniqueArray(fc.nat(60), { maxLength: 12 }), (indexes) => {
    const sites = indexes.map((colorIndex) => ({ id: colorIndex, colorIndex }));
    const colors = distinctColorsOf([...sites, ...sites]);
    assert.equal(new Set(colors.values()).size, sites.length);
    assert.deepEqual(distinctColorsOf([...sites].reverse()), colors);
    const usual = new Set(sites.map(colorOfSite));
    assert.equal(
      sites.filter((site) => colors.get(site.id) === colorOfSite(site)).length,
      usual.size,
    );
  });
  fc.assert(property, { seed: 15 });
});

test('sites of one name are told apart, and a merged one reads as its survivor', () => {
  const { siteOf, usableId } = siteDirectoryOf([
    { id: 'a', name: 'Depot', address: 'Mill Lane' },
    { id: 'b', name: 'dépôt', address: 'Quay' },
    { id: 'c', name: 'Yard', address: null },
    { id: 'd', name: 'Yard', address: null },
    { id: 'e', name: 'Elm', archived: true, mergedIntoId: 'f' },
    { id: 'f', name: 'Elm' },
  ]);
  assert.deepEqual(
    [...'abcdef', null].map((id) => siteOf(id).name),
    ['Depot (Mill Lane)', 'dépôt (Quay)', 'Yard (1)', 'Yard (2)', 'Elm', 'Elm', null],
  );
  assert.equal(usableId('e'), 'f');
  assert.deepEqual([siteOf('e').formerName, siteOf('f').formerName], ['Elm', undefined]);
});

test('a position is read as maps copy it, and one number is none', () => {
  const texts = [
    '53.5430, 9.9900',
    ' (53.543,9.99) ',
    '53,543 9,99',
    '53,543; 9,99',
    '５３．５４３，９．９９',
  ];
  for (const text of [
    ...texts,
    '53.543° N, 9.99° E',
    '9.99E 53.543N',
    `53°32'34.8"N 9°59'24.0"E`,
  ]) {
    const { lat, lng } = readPosition(text);
    assert.deepEqual([lat.toFixed(4), lng.toFixed(4)], ['53.5430', '9.9900'], text);
  }
  assert.deepEqual(readPosition('−33.5, 70.25 W'), { lat: -33.5, lng: -70.25 });
  for (const text of ['53,5430', '53.5430', '', '14 Elm Road', '95.1, 9.9', '1.5, 2.5, 3.5']) {
    assert.equal(readPosition(text), null, text);
  }
});

test('a typed site has its name at once, and stands for the site in use that its name reaches', () => {
  const listed = [
    { id: 'cafe', name: 'Café', archived: false },
    { id: 'mill', name: 'Mill', archived: true },
    { id: 'caff', name: 'Caff', archived: true, mergedIntoId: 'cafe' },
  ];
  const typed = [
    ['a', 'CAFE'],
    ['b', 'Mill'],
    ['c', 'Hill Farm'],
    ['d', 'caff'],
    ['e', 'hill farm'],
  ];
  const { usableId, siteOf } = siteDirectoryOf(withTypedSites(listed, typed));
  assert.deepEqual([...'abcde'].map(usableId), ['cafe', 'b', 'c', 'cafe', 'c']);
  const names = ['mill', 'b', 'c'].map((id) => siteOf(id).name);
  assert.deepEqual(names, ['Mill (1)', 'Mill', 'Hill Farm']);
});
