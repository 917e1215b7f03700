import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';

import { addDays, MINUTE, toInstant } from '#rules';

import { addCrew, at, punch, TODAY } from './support/log.js';
import { ok, refused, startServer } from './support/server.js';

const server = await startServer();
const merge = (admin, id, intoId) => admin.post(`/sites/${id}/merge`, { intoId });

function minutesBySite(days) {
  const minutes = {};
  for (const { siteId, onSiteMin, travelMin } of days.flatMap(({ sites }) => sites)) {
    minutes[siteId] = (minutes[siteId] ?? 0) + onSiteMin + travelMin;
  }
  return minutes;
}

test("a merge moves a site's time and schedule, with history, and a repeat changes nothing", async () => {
  const crew = await addCrew(server, { scheduleEnabled: true, locationEnabled: true });
  const { admin, member, send, days, A, B } = crew;
  const plan = { siteId: A, workType: 'Roof', startDate: TODAY, endDate: TODAY };
  await ok(admin.post('/schedule-items', plan));
  await send(
    punch('clock_in', at('08:00'), { siteId: A, workType: 'Roof', lat: 52.01, lng: 13 }),
    punch('site_switch', at('10:00'), { siteId: B }),
    punch('clock_out', at('11:00')),
  );
  assert.equal((await ok(merge(admin, A, B))).id, B);
  await ok(merge(admin, A, B));

  const [day] = await days();
  assert.deepEqual([minutesBySite([day]), day.flags], [{ [B]: 180 }, []]);
  assert.equal(day.segments[0].clockInFix.distanceM, 0);
  const { entries } = await ok(member.get(`/days/${TODAY}/history`));
  assert.deepEqual(
    entries.filter(({ op }) => op === 'merge').map(({ byName, reason }) => [byName, reason]),
    [['Adam', 'Merged "A" into "B"']],
  );
  const [item] = (await ok(member.get('/schedule-items'))).items;
  assert.deepEqual([item.siteId, item.actual], [B, { firstDate: TODAY, lastDate: TODAY }]);
  assert.deepEqual(
    (await ok(admin.get('/sites'))).sites.map(({ id }) => id),
    [B],
  );
});

test('whatever still names a merged site reaches the one that it went into', async () => {
  const { admin, member, send, days, correct, A, B } = await addCrew(server);
  await ok(merge(admin, A, B));
  const [first, second, third] = [
    punch('clock_in', at('08:00'), { siteId: A }),
    punch('site_switch', at('09:00')),
    punch('site_switch', at('10:00')),
  ];
  await send(first, second, third, punch('clock_out', at('11:00')));
  await ok(member.post(`/punches/${second.id}/details`, { siteId: A }));
  await ok(correct({ op: 'edit', punchId: third.id, siteId: A }));
  assert.deepEqual(minutesBySite(await days()), { [B]: 180 });
  const plan = { siteId: A, workType: 'Roof', startDate: TODAY, endDate: TODAY };
  assert.equal((await ok(admin.post('/schedule-items', plan))).siteId, B);
});

test('a survivor gains the address and the pin that it lacks, as last typed, and keeps its own', async () => {
  const { admin } = await addCrew(server);
  const add = async (name, place) => (await ok(admin.post('/sites', { name, ...place }))).id;
  const placeOf = ({ address, lat, lng }) => [address, lat, lng];
  const pinned = { address: '1 Quay', lat: 50, lng: 8 };
  const [bare, first, second] = [await add('C'), await add('D', pinned), await add('E', pinned)];
  await refused(
    admin.post(`/sites/${first}/merge`, { intoId: bare, lat: null }),
    400,
    'invalid_input',
  );
  const typed = { intoId: bare, address: ' 2  Quay ' };
  assert.deepEqual(placeOf(await ok(admin.post(`/sites/${first}/merge`, typed))), [
    '2 Quay',
    50,
    8,
  ]);
  const other = { intoId: bare, lat: 51, lng: 9 };
  assert.deepEqual(placeOf(await ok(admin.post(`/sites/${second}/merge`, other))), [
    '2 Quay',
    50,
    8,
  ]);
});

test('a merge into itself, back again, or across teams is refused', async () => {
  const [{ admin, A, B }, other] = [await addCrew(server), await addCrew(server)];
  const C = (await ok(admin.post('/sites', { name: 'C' }))).id;
  await refused(merge(admin, A, A), 400, 'invalid_input');
  await refused(merge(admin, A, other.A), 404, 'not_found');
  await refused(merge(admin, other.A, A), 404, 'not_found');
  await ok(merge(admin, A, B));
  await refused(merge(admin, B, A), 400, 'invalid_input');
  await refused(merge(admin, A, C), 409, 'conflict');
  await refused(admin.post(`/sites/${A}`, { archived: false }), 409, 'conflict');
});

test('a history too long for one step is moved whole', async () => {
  const { admin, send, days, A, B } = await addCrew(server);
  const dates = Array.from({ length: 400 }, (_, back) => addDays(TODAY, -back));
  const shiftOn = (date) => [
    punch('clock_in', `${date}T08:00:00Z`, { siteId: A }),
    punch('clock_out', `${date}T09:00:00Z`),
  ];
  for (const half of [dates.slice(200), dates.slice(0, 200)]) await send(...half.flatMap(shiftOn));
  await ok(merge(admin, A, B));
  const all = [...(await days('2025-01-01', '2025-12-31')), ...(await days())];
  assert.deepEqual(minutesBySite(all), { [B]: 400 * 60 });
});

const SITE_COUNT = 4;
const anySite = fc.nat(SITE_COUNT - 1);
const anyStep = fc.record({
  visits: fc.array(fc.record({ site: anySite, minutes: fc.integer({ min: 1, max: 90 }) }), {
    minLength: 1,
    maxLength: 4,
  }),
  byRoad: fc.boolean(),
  merged: fc.option(fc.tuple(anySite, anySite)),
});

/** A day's punches from a phone that has never heard of a merge. */
function shiftOf({ visits, byRoad }, day, choices) {
  let time = Date.parse(at('08:00', day));
  const punches = visits.flatMap(({ site, minutes }, place) => {
    const start = toInstant(time);
    time += minutes * MINUTE;
    if (place === 0) return [punch('clock_in', start, choices[site])];
    if (!byRoad) return [punch('site_switch', start, choices[site])];
    return [punch('travel_start', start, choices[site]), punch('arrive', toInstant(time - 1000))];
  });
  return [...punches, punch('clock_out', toInstant(time))];
}

test('however merges and late punches meet, each minute is counted once, at the surviving site', async () => {
  const property = fc.asyncProperty(fc.array(anyStep, { maxLength: 8 }), async (steps) => {
    const { admin, member, send, days, A, B } = await addCrew(server);
    const choices = [
      { siteId: A },
      { siteId: B },
      { siteId: randomUUID(), siteName: 'Elm Road' },
      { siteId: randomUUID(), siteName: 'Quay' },
    ];
    const opening = { visits: choices.map((_, site) => ({ site, minutes: 10 })), byRoad: false };
    let survivors = choices.map(({ siteId }) => siteId);

    for (const [place, step] of [opening, ...steps].entries()) {
      const [from, into] = step.merged?.map((site) => survivors[site]) ?? [];
      const merging = from !== into && ok(merge(admin, from, into));
      await Promise.all([merging, send(...shiftOf(step, place + 1, choices))]);
      survivors = survivors.map((id) => (id === from ? into : id));
    }

    const expected = {};
    for (const { site, minutes } of [opening, ...steps].flatMap(({ visits }) => visits)) {
      expected[survivors[site]] = (expected[survivors[site]] ?? 0) + minutes;
    }
    assert.deepEqual(minutesBySite(await days()), expected);
    const { sites } = await ok(member.get('/sites'));
    assert.deepEqual(new Set(sites.map(({ id }) => id)), new Set(survivors));
  });
  await fc.assert(property, { seed: 15, numRuns: 25 });
});
