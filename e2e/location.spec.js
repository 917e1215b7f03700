import { readFile } from 'node:fs/promises';

import { button, expect, openScreen, shown, signIn, test } from './support/fixtures.js';

const DATE = '2026-03-10';
const SITE = { lat: 35.68, lng: 139.76 };
const NORTH_200_M = { latitude: 35.6818, longitude: 139.76, accuracy: 12 };
const EXPLANATION = /^Your team records your location/;
const NOTICE = 'Punch saved without a location';

const punchesOf = async (person) => (await person.get(`/punches?from=${DATE}&to=${DATE}`)).punches;

/** Mia worked at Site A yesterday, so that is where she clocks in. */
async function addCrew(server, setTime, settings = { locationEnabled: true }) {
  await setTime(`${DATE}T08:00:00Z`);
  const team = await server.addTeam(settings);
  const site = await team.addSite('Site A', SITE);
  const mia = await team.addMember('Mia');
  await mia.punch(
    ['clock_in', '2026-03-09T08:00:00Z', { siteId: site.id }],
    ['clock_out', '2026-03-09T17:00:00Z'],
  );
  return { team, site, mia };
}

async function standAt(context, position) {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(position);
}

test('Acceptance check 8: location off or unavailable', async ({
  server,
  page,
  context,
  setTime,
}) => {
  const { mia } = await addCrew(server, setTime);
  // Granting a list denies whatever is not on it.
  await context.grantPermissions([]);
  await signIn(page, mia);
  await expect(page.getByText(EXPLANATION)).toBeInViewport({ ratio: 1 });
  await button(page, 'Clock in').click();

  await expect(shown(page, NOTICE)).toBeVisible();
  await expect(button(page, 'Clock out')).toBeVisible();
  await expect
    .poll(() => punchesOf(mia))
    .toMatchObject([{ lat: null, lng: null, distanceM: null }]);
  await button(page, 'Dismiss').click();
  await expect(shown(page, NOTICE)).toBeHidden();
});

test('a fix that never comes delays only the sending', async ({
  server,
  page,
  context,
  setTime,
}) => {
  const { mia } = await addCrew(server, setTime);
  await standAt(context, NORTH_200_M);
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await signIn(page, mia);
  await button(page, 'Clock in').click();
  await expect(button(page, 'Clock out')).toBeVisible();
  await expect(button(page, '1 pending')).toBeVisible();
  await expect(shown(page, NOTICE)).toBeVisible({ timeout: 30_000 });
  await expect.poll(() => punchesOf(mia)).toMatchObject([{ type: 'clock_in', lat: null }]);
});

test('on a small phone the explanation is seen with the first request', async ({
  server,
  page,
  context,
  setTime,
}) => {
  const { mia } = await addCrew(server, setTime);
  await page.setViewportSize({ width: 320, height: 568 });
  await standAt(context, NORTH_200_M);
  await signIn(page, mia);
  await button(page, 'Clock in').click();
  await expect(page.getByText(EXPLANATION).last()).toBeInViewport({ ratio: 1 });
  await expect.poll(() => punchesOf(mia)).toMatchObject([{ distanceM: 200 }]);
});

test('on a small phone the notice and the main button are both in view', async ({
  server,
  page,
  context,
  setTime,
}) => {
  const { mia } = await addCrew(server, setTime);
  await page.setViewportSize({ width: 320, height: 568 });
  await context.grantPermissions([]);
  await signIn(page, mia);
  await button(page, 'Clock in').click();
  await expect(shown(page, NOTICE)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Clock out')).toBeInViewport({ ratio: 1 });
});

test('Acceptance check 9: distance', async ({ server, page, context, setTime, newPhone }) => {
  const { team, mia } = await addCrew(server, setTime);
  await standAt(context, NORTH_200_M);
  await signIn(page, mia);
  await button(page, 'Clock in').click();
  await openScreen(page, 'Today');
  await expect(page.getByText(/200 m from the site/)).toBeVisible();

  const office = await newPhone();
  await signIn(office, team.owner);
  await openScreen(office, 'Punch map');
  await expect(button(office, /Mia · Clock-in 08:0\d.*200 m from the site/)).toBeVisible();
  await expect(office.getByTestId('pin')).toBeInViewport();

  await openScreen(office, 'Export');
  const download = office.waitForEvent('download');
  await button(office, 'Create file').click();
  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split(/\r?\n/);
  expect(lines[0]).toMatch(/punch location,distance$/i);
  expect(lines.at(-1)).toMatch(/Mia,Site A,.*35\.6818.*139\.76.*,200$/);
});

test('queued punches keep their own fixes, and breaks take none', async ({
  server,
  page,
  context,
  setTime,
}) => {
  const { mia } = await addCrew(server, setTime);
  await standAt(context, NORTH_200_M);
  await signIn(page, mia);
  await button(page, 'Allow').click();
  await expect(page.getByText(EXPLANATION)).toBeHidden();
  await page.route('**/punches', (route) => route.abort());
  for (const name of ['Clock in', 'Start break', 'End break']) await button(page, name).click();
  // A break has a Clock out too, in the place that Start break is about to take.
  await expect(shown(page, 'Working')).toBeVisible();
  await context.setGeolocation({ ...NORTH_200_M, latitude: 35.6827 });
  await button(page, 'Clock out').click();
  await openScreen(page, 'Punch map');
  await expect(button(page, /Clock-.*Pending/)).toHaveCount(2);

  await page.unroute('**/punches');
  await page.reload();
  const distances = async () => (await punchesOf(mia)).map(({ distanceM }) => distanceM);
  await expect.poll(distances).toEqual([200, null, null, 300]);
});

test('switched off, location is hidden and never asked for, and its data is kept', async ({
  server,
  page,
  context,
  setTime,
}) => {
  const { team, site, mia } = await addCrew(server, setTime);
  await mia.punch(['clock_in', `${DATE}T07:00:00Z`, { siteId: site.id, ...SITE }]);
  await team.owner.punch(['clock_in', `${DATE}T07:10:00Z`, SITE]);
  await team.owner.post('/settings', { locationEnabled: false });
  await standAt(context, NORTH_200_M);
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => (window.wasAsked = true);
  });
  await signIn(page, mia);
  await button(page, 'Clock out').click();
  await expect.poll(async () => (await punchesOf(mia)).length).toBe(2);
  expect(await page.evaluate(() => window.wasAsked)).toBeUndefined();
  await expect(page.getByText(/location/i)).toHaveCount(0);
  await button(page, 'Menu').click();
  await expect(button(page, 'Account')).toBeVisible();
  await expect(button(page, 'Punch map')).toHaveCount(0);

  await team.owner.post('/settings', { locationEnabled: true });
  await page.reload();
  await expect(page.getByText(EXPLANATION)).toBeVisible();
  await openScreen(page, 'Punch map');
  await expect(button(page, /Clock-in.* from the site/)).toHaveText([/07:00Site A · 0 m from/]);
});
