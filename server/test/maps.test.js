import assert from 'node:assert/strict';
import { test } from 'node:test';

import { distanceBetween } from '#rules';

import { newPunch } from './support/records.js';
import { ok, refused, startServer } from './support/server.js';

const server = await startServer();
const { admin } = await server.addTeam();
const search = (address, caller = admin) => caller.get('/places', { query: { address } });
const firstFor = async (...query) => (await ok(search(...query))).places[0];

const ADDRESSES = {
  'Marienplatz 8, 80331 MÜNCHEN': ['Munich', 48.137, 11.575],
  '  sao   paulo ': ['São Paulo', -23.55, -46.64],
  '12 Baker Street, London': ['London', 51.51, -0.13],
  '100 Main St, Springfield, IL 62701': ['Springfield', 39.8, -89.64],
  '東京都渋谷区道玄坂１－２': ['Tokyo', 35.69, 139.69],
  'Москва, Тверская 7': ['Moscow', 55.75, 37.62],
};

for (const [address, [name, lat, lng]] of Object.entries(ADDRESSES)) {
  test(`"${address}" finds ${name}`, async () => {
    const place = await firstFor(address);
    assert.equal(place.name, name);
    assert.ok(distanceBetween(place, { lat, lng }) < 2000);
  });
}

test("of namesakes, the one in the team's time zone comes first", async () => {
  const { owner } = await server.addTeam({ timeZone: 'America/Toronto' });
  const { country, timeZone } = await firstFor('London', owner);
  assert.deepEqual([country, timeZone], ['Canada', 'America/Toronto']);
});

test("a street's name is not taken for a town", async () => {
  const { owner } = await server.addTeam({ timeZone: 'Europe/Berlin' });
  for (const street of ['14 Elm Road', 'Elm Road', '5 Victoria Street', 'Am Markt 3']) {
    assert.deepEqual((await ok(search(street, owner))).places, [], street);
  }
  const towns = ['14 Elm Road Buxtehude', '14 Elm Road, Elmira', '9 Oak St St. Louis'];
  assert.deepEqual(
    await Promise.all(towns.map(async (town) => (await firstFor(town, owner)).name)),
    ['Buxtehude', 'Elmira', 'St. Louis'],
  );
});

test('a town comes with its time zone', async () => {
  const zoneOf = async (town) => (await firstFor(town)).timeZone;
  assert.deepEqual(await Promise.all(['Delhi', 'Houston', 'Munich'].map(zoneOf)), [
    'Asia/Kolkata',
    'America/Chicago',
    'Europe/Berlin',
  ]);
});

test('an unknown place finds nothing, and an empty address is refused', async () => {
  assert.deepEqual(await ok(search('Zzzqq 12 (*')), { places: [] });
  await refused(search('  '), 400, 'invalid_input');
});

test("the team's map has that date's accepted punches with a position, and no other team's", async () => {
  const teams = [1, 2].map(() => server.addTeam({ locationEnabled: true }));
  const [team, other] = await Promise.all(teams);
  const site = await ok(team.owner.post('/sites', { name: 'Yard', lat: 35, lng: 139 }));
  const fix = { siteId: site.id, lat: 35.0018, lng: 139 };
  const send = (person, ...punches) =>
    ok(
      person.post('/punches', {
        punches: punches.map(([type, time, rest]) => newPunch(type, Date.parse(time), rest)),
      }),
    );
  await send(team.admin, ['clock_in', '2026-03-09T08:00Z', fix]);
  await send(other.member, ['clock_in', '2026-03-10T08:00Z', fix]);
  await send(
    team.member,
    ['clock_in', '2026-03-10T08:00Z', fix],
    ['clock_in', '2026-03-10T08:01Z', fix],
    ['clock_out', '2026-03-10T11:00Z'],
  );
  const { punches } = await ok(team.admin.get('/team/punches?date=2026-03-10'));
  assert.deepEqual(
    punches.map(({ displayName, type, distanceM }) => [displayName, type, distanceM]),
    [['Mia', 'clock_in', 200]],
  );
});
