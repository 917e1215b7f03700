import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addCrew, at, punch, shiftOn } from './support/log.js';
import { ok, startServer } from './support/server.js';

const server = await startServer();

// Site A is at 52°, and B 1.1 km north of it.
const AT_B = { lat: 52.01, lng: 13, accuracyM: 20 };
const IN_THE_FIELDS = { lat: 51.9775, lng: 13, accuracyM: 20 };

const farDatesOf = async (crew) =>
  (await crew.days())
    .filter(({ flags }) => flags.includes('far_from_site'))
    .map(({ date }) => Number(date.slice(8)));

async function unusualOf({ admin }, from = '2026-03-01') {
  const { unusual } = await ok(admin.get(`/exports/checks?from=${from}&to=2026-03-10`));
  return unusual.map(({ memberId, ...row }) => row);
}

test('a clock-in far from its site is flagged, until the member names the right one', async () => {
  const crew = await addCrew(server, { locationEnabled: true });
  const forA = (fix) => ({ siteId: crew.A, ...fix });
  const wrong = shiftOn(10, '08:00', '12:00', forA(AT_B));
  await crew.send(
    ...shiftOn(6, '08:00', '12:00', forA({ ...AT_B, accuracyM: 700 })),
    ...shiftOn(7, '08:00', '12:00', forA({ lat: 52.004, lng: 13 })),
    ...shiftOn(8, '08:00', '12:00', forA(AT_B)),
    punch('travel_start', at('08:00', 8), { siteId: crew.A }),
    punch('arrive', at('08:30', 8)),
    ...shiftOn(9, '08:00', '12:00', forA(AT_B)),
    punch('site_switch', at('08:01', 9), { siteId: crew.B }),
    ...wrong,
  );
  assert.deepEqual(await farDatesOf(crew), [10]);
  await ok(crew.relabel(wrong[0], { siteId: crew.B }));
  assert.deepEqual(await farDatesOf(crew), []);
});

test('many clock-ins from one place offer to move the pin, which clears only them', async () => {
  const crew = await addCrew(server, { locationEnabled: true });
  const { admin, A } = crew;
  const misplaced = async () => (await ok(admin.get('/sites/misplaced'))).sites;
  const clockIn = (day, fix) => crew.send(...shiftOn(day, '08:00', '12:00', { siteId: A, ...fix }));
  await clockIn(5, { lat: 52, lng: 13 });
  await clockIn(6, AT_B);
  await clockIn(7, IN_THE_FIELDS);
  await clockIn(8, IN_THE_FIELDS);
  assert.deepEqual(await misplaced(), []);
  await clockIn(9, IN_THE_FIELDS);
  const { lat, lng } = IN_THE_FIELDS;
  assert.deepEqual(await misplaced(), [{ siteId: A, count: 3, lat, lng, distanceM: 2502 }]);

  await ok(admin.post(`/sites/${A}`, { lat, lng }));
  assert.deepEqual([await farDatesOf(crew), await misplaced()], [[6], []]);
  assert.equal((await crew.days())[0].segments[0].clockInFix.distanceM, 0);
});

test("clock-ins from another site's place offer no new pin", async () => {
  const crew = await addCrew(server, { locationEnabled: true });
  const fix = { siteId: crew.A, ...AT_B };
  await crew.send(...[7, 8, 9].flatMap((day) => shiftOn(day, '08:00', '12:00', fix)));
  assert.deepEqual(await ok(crew.admin.get('/sites/misplaced')), { sites: [] });
});

test("a shift far longer than the member's own is unusual, from their sixth on", async () => {
  const crew = await addCrew(server, { stdStart: null, stdEnd: null });
  const ends = ['09:00', '10:00', '09:00', '10:00', '17:00', '12:00', '10:00', '10:00', '17:00'];
  await crew.send(...ends.flatMap((end, day) => shiftOn(day + 1, '06:00', end)));
  const long = [{ date: '2026-03-09', kind: 'long', minutes: 660, usualMin: 360 }];
  assert.deepEqual([await unusualOf(crew), await unusualOf(crew, '2026-03-09')], [long, long]);
});

test('long shifts from before the last few still count as usual', async () => {
  const crew = await addCrew(server, { stdStart: null, stdEnd: null });
  const ends = ['17:00', '17:00', '09:00', '09:00', '09:00', '09:00', '09:00', '09:00', '17:00'];
  await crew.send(...ends.flatMap((end, day) => shiftOn(day + 1, '06:00', end)));
  assert.deepEqual(await unusualOf(crew, '2026-03-09'), []);
});

test('a shift that lies mostly outside the standard hours is unusual', async () => {
  const crew = await addCrew(server);
  await crew.send(...shiftOn(8, '15:00', '19:00'), ...shiftOn(9, '15:01', '19:00'));
  assert.deepEqual(await unusualOf(crew), [
    { date: '2026-03-09', kind: 'outside_hours', minutes: 120 },
  ]);
});
