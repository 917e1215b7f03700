import { scan } from './support/axe.js';
import { sheet } from './support/days.js';
import {
  answer,
  button,
  expect,
  field,
  openScreen,
  shown,
  signIn,
  test,
} from './support/fixtures.js';
import { at, punchesOf, setUpCrew } from './support/punching.js';

const YARD = { lat: 53.543, lng: 9.99 };
const sitesOf = async ({ owner }) => (await owner.get('/sites')).sites;

async function openSites(page, { owner }) {
  await signIn(page, owner);
  await openScreen(page, 'Sites');
}

test("a site's position is found, dragged and typed", async ({ server, page }) => {
  const team = await server.addTeam({ locationEnabled: true });
  const savedSite = async () => (await sitesOf(team))[0];
  const degrees = async (name) => Number(await field(page, name).inputValue());
  await openSites(page, team);
  await button(page, 'Add site').click();
  await field(page, 'Site name').fill('Depot');
  await field(page, 'Address').fill('Zzzqq 1');
  await button(page, 'Find address').click();
  await expect(shown(page, 'No town found')).toBeVisible();
  await field(page, 'Address').fill('Marienplatz 8, münchen');
  await button(page, 'Find address').click();
  await expect(page.getByText(/GeoNames/)).toBeVisible();
  await button(page, /Munich/).click();
  await expect(page.getByText(/This is the centre of Munich/)).toBeVisible();
  const town = { lat: await degrees('Latitude'), lng: await degrees('Longitude') };

  const pin = page.getByTestId('pin');
  await expect(pin.or(page.getByText(/Drag the pin/))).toHaveCount(0);
  await button(page, 'Move the pin').click();
  await pin.hover();
  const { x, y, width, height } = await pin.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 - 52, { steps: 5 });
  await page.mouse.up();
  await button(page, 'Save').click();
  // The drawing shows 500 m in 258 px, so 52 px are 100 m.
  await expect
    .poll(savedSite)
    .toMatchObject({ lat: expect.closeTo(town.lat + 0.0009, 4), lng: town.lng });

  await button(page, /Depot/).click();
  await field(page, 'Latitude').fill('−33,5');
  await field(page, 'Longitude').fill('');
  await button(page, 'Save').click();
  await expect(shown(page, 'Give both, or neither.')).toBeVisible();
  await field(page, 'Longitude').fill('151.2°');
  await button(page, 'Save').click();
  await expect.poll(savedSite).toMatchObject({ lat: -33.5, lng: 151.2 });
});

test('a dropped pin waits at the address, and is not saved until it is placed', async ({
  server,
  page,
}) => {
  const team = await server.addTeam({ locationEnabled: true });
  await openSites(page, team);
  await button(page, 'Add site').click();
  await field(page, 'Site name').fill('Yard');
  await button(page, 'Drop a pin').click();
  await expect(shown(page, 'Enter an address with its town, or paste the position.')).toBeVisible();
  await field(page, 'Address').fill('Am Sandtorkai 1, Hamburg');
  await button(page, 'Drop a pin').click();
  await expect(page.getByText(/This is the centre of Hamburg/)).toBeVisible();
  await scan(page, 'A dropped pin');
  await button(page, 'Save').click();
  await expect.poll(() => sitesOf(team)).toMatchObject([{ lat: null, lng: null }]);

  await button(page, /^Yard/).click();
  await field(page, 'Longitude').fill('53.5430, 9.9900');
  await button(page, 'Save').click();
  await expect.poll(() => sitesOf(team)).toMatchObject([YARD]);
});

test('a pin goes where the crew clocks in, and placing it offers to measure their punches', async ({
  server,
  page,
  setTime,
}) => {
  const crew = { siteNames: ['Yard'], locationEnabled: true };
  const { team, sites, mia } = await setUpCrew({ server, setTime }, crew);
  await mia.punch(
    ['clock_in', at('06:00'), { siteId: sites[0].id, ...YARD }],
    ['clock_out', at('07:00'), { ...YARD, lat: 53.5448 }],
  );
  await openSites(page, team);
  await button(page, /^Yard/).click();
  await button(page, 'Use where the crew clocks in').click();
  await button(page, 'Save').click();
  await expect(page.getByText(/^2 punches at Yard/)).toBeVisible();
  await answer(page, 'Measure again');
  await expect.poll(() => punchesOf(mia)).toMatchObject([{ distanceM: 0 }, { distanceM: 200 }]);

  await button(page, /^Yard/).click();
  await field(page, 'Latitude').fill('53.6');
  await button(page, 'Save').click();
  await answer(page, 'Keep as they are');
  await openScreen(page, 'Punch map');
  await expect(button(page, /Clock-out.*200 m from the site's earlier pin/)).toBeVisible();
});

test('a changed address says that the pin has stayed, and the pin can go where the admin is', async ({
  server,
  page,
  context,
}) => {
  const team = await server.addTeam({ locationEnabled: true });
  await team.addSite('Yard', { ...YARD, address: 'Am Sandtorkai 1, Hamburg' });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.137, longitude: 11.575, accuracy: 10 });
  await openSites(page, team);
  await button(page, /^Yard/).click();
  await field(page, 'Address').fill('Marienplatz 8, München');
  const warning = page.getByText(/the pin is still at the old one/);
  await expect(warning).toBeInViewport();
  await scan(page, 'A changed address');
  await button(page, 'Use where I am now').click();
  await expect(warning).toHaveCount(0);
  await button(page, 'Save').click();
  await expect.poll(() => sitesOf(team)).toMatchObject([{ lat: 48.137, lng: 11.575 }]);

  await button(page, /^Yard/).click();
  await field(page, 'Address').fill('14 Elm Road');
  await button(page, 'Remove the pin').click();
  await button(page, 'Save').click();
  await expect.poll(() => sitesOf(team)).toMatchObject([{ lat: null, lng: null }]);
});

test('with location off a site has no position fields, and keeps its position', async ({
  server,
  page,
}) => {
  const team = await server.addTeam();
  await team.addSite('Yard', YARD);
  await openSites(page, team);
  await button(page, /^Yard/).click();
  await field(page, 'Site name').fill('Old yard');
  await expect(page.getByText(/Latitude|Find address|Drop a pin/)).toHaveCount(0);
  await button(page, 'Save').click();
  await expect.poll(() => sitesOf(team)).toMatchObject([{ name: 'Old yard', ...YARD }]);
});

test('on a crowded map each punch can be reached, and no name covers another', async ({
  server,
  page,
  setTime,
}) => {
  const { team } = await setUpCrew({ server, setTime }, { locationEnabled: true });
  const sites = [];
  for (let n = 0; n < 24; n++) {
    const position = { lat: YARD.lat + (n % 6) * 0.004, lng: YARD.lng + Math.floor(n / 6) * 0.01 };
    sites.push(await team.addSite(`Harbour flats ${n + 1}`, position));
  }
  for (let n = 0; n < 9; n++) {
    const { id: siteId, lat, lng } = n < 5 ? sites[0] : sites[23];
    const person = await team.addMember(`Fitter ${n + 1}`);
    await person.punch(['clock_in', at(`07:0${n}`), { siteId, lat: lat + n * 0.0001, lng }]);
  }
  await signIn(page, team.owner);
  await openScreen(page, 'Punch map');
  await expect(page.getByTestId('pin')).toHaveText(['×5', '×4']);

  const labels = await page.getByTestId('site-label').all();
  const boxes = await Promise.all(labels.map((label) => label.boundingBox()));
  const overlap = (a, b) =>
    a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
  expect(boxes.length).toBeGreaterThan(1);
  expect(boxes.filter((a) => boxes.some((b) => a !== b && overlap(a, b)))).toEqual([]);
  await scan(page, 'Punch map');

  await button(page, 'Pin: 4 punches').click();
  const rows = button(sheet(page, '4 punches here'), /Fitter.*Harbour flats 24/);
  await expect(rows).toContainText(['Fitter 6', 'Fitter 7', 'Fitter 8', 'Fitter 9']);
  await scan(page, 'Punches at one place');
  await rows.last().click();
  await expect(sheet(page, 'Fitter 9 · Clock-in 07:08').getByTestId('pin')).toHaveText('9');
});
