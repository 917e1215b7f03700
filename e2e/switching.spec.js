import { expectFigures } from './support/days.js';
import { button, expect, field, openScreen, shown, signIn, test } from './support/fixtures.js';
import {
  at,
  DATE,
  daysOf,
  expectPending,
  expectStatus,
  pickSite,
  punch,
  punchesOf,
  setUpCrew,
  typesOf,
} from './support/punching.js';

const siteNames = ['Depot', 'Harbour', 'School'];

const rowsOf = (page) => page.getByRole('dialog').getByRole('group');

async function syncNow(page) {
  await button(page, 'All sent').click();
  await button(page, 'Sync now').click();
  await button(page, 'Close').click();
}

test('Acceptance check 11: travel', async ({ page, server, setTime, newPhone }) => {
  const { team, mia, sites } = await setUpCrew(
    { server, setTime },
    { siteNames, travelEnabled: true },
  );
  const admin = await newPhone();
  await signIn(admin, team.owner);
  await signIn(page, mia);
  await pickSite(page, 'Site: No site', 'Harbour');

  await setTime(at('08:00'));
  await punch(page, 'Clock in with travel', 'Traveling');
  await expectPending(page, 0);
  await openScreen(admin, 'Team');
  await expect(button(admin, /^Mia.*Traveling/)).toBeVisible();
  await setTime(at('08:25'));
  await punch(page, 'Arrive at site', 'Working');

  await expect(shown(page, 'Travel 25m')).toBeVisible();
  await expect(button(admin, /^Mia.*Working/)).toBeVisible();
  expect(await daysOf(mia)).toMatchObject([
    { travelMin: 25, sites: [{ siteId: sites[1].id, travelMin: 25 }] },
  ]);
});

test('a switch is two taps, and cancelling or staying writes nothing', async ({
  page,
  server,
  setTime,
}) => {
  const { mia, sites } = await setUpCrew({ server, setTime }, { siteNames });
  await mia.punch(['clock_in', at('08:00'), { siteId: sites[2].id }]);
  await signIn(page, mia);

  await button(page, 'Switch site').click();
  await expect(button(page, /^School/)).toHaveAttribute('aria-current', 'true');
  await expect(button(page, 'Travel there')).toHaveCount(0);
  await button(page, 'Close').click();
  await pickSite(page, 'Switch site', 'School');
  await setTime(at('09:00'));
  await pickSite(page, 'Switch site', 'Harbour');
  await setTime(at('09:45'));
  await button(page, 'Switch site').click();
  await expect(rowsOf(page)).toContainText(['School', 'Depot', 'Harbour', 'No site']);
  await button(page, /^School/).click();
  await expectFigures(page, 'Here: 0m');
  await setTime(at('10:00'));

  await expectFigures(page, 'Here: 15m');
  await expectFigures(page, 'School: 1h 15m');
  await expectFigures(page, 'Harbour: 45m');
  await expectPending(page, 0);
  expect(await typesOf(mia)).toEqual(['clock_in', 'site_switch', 'site_switch']);
});

test('travel belongs to the site where it ends', async ({ page, server, setTime }) => {
  const { mia, sites } = await setUpCrew({ server, setTime }, { siteNames, travelEnabled: true });
  await mia.punch(['clock_in', at('07:00'), { siteId: sites[0].id }]);
  await signIn(page, mia);
  await button(page, 'Switch site').click();
  await button(page.getByRole('group', { name: 'Harbour' }), 'Travel there').click();
  await expectStatus(page, 'Traveling');
  await setTime(at('08:20'));
  await pickSite(page, 'Somewhere else', 'School');
  await expectStatus(page, 'Working');
  await expectFigures(page, 'School: 20m, 0m on site, 20m travel');

  await pickSite(page, 'Wrong site?', 'Harbour');
  await expectFigures(page, 'Harbour: 20m, 0m on site, 20m travel');
  await expectPending(page, 0);
  expect((await daysOf(mia))[0].sites).toEqual([
    { siteId: sites[0].id, onSiteMin: 60, travelMin: 0 },
    { siteId: sites[1].id, onSiteMin: 0, travelMin: 20 },
  ]);
});

test('site, vehicle and work type are relabelled offline, and no time moves', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia, sites } = await setUpCrew(
    { server, setTime },
    { siteNames, scheduleEnabled: true },
  );
  const van = await team.addVehicle('Blue van');
  const planned = { siteId: sites[1].id, workType: 'Roofing', startDate: DATE, endDate: DATE };
  await team.owner.post('/schedule-items', planned);
  await mia.punch(['clock_in', at('07:00'), { siteId: sites[0].id }]);
  await signIn(page, mia);
  await page.context().setOffline(true);

  await pickSite(page, 'Wrong site?', 'Harbour');
  await button(page, 'Vehicle: None').click();
  await button(page, /^Blue van/).click();
  await button(page, 'Work type: None').click();
  await page.getByRole('radio', { name: 'Roofing' }).click();
  await expect(button(page, 'Work type: Roofing')).toBeVisible();
  await expectFigures(page, 'Harbour: 1h 00m');

  await pickSite(page, 'Switch site', 'School');
  await expect(button(page, 'Vehicle: Blue van')).toBeVisible();
  await button(page, 'Work type: None').click();
  await field(page, 'Work type').fill('  Façade   repair ');
  await button(page, 'Save').click();
  await button(page, 'Vehicle: Blue van').click();
  await button(page, 'None').click();
  await expectPending(page, 6);

  await page.context().setOffline(false);
  await expectPending(page, 0);
  expect((await daysOf(mia))[0].segments).toMatchObject([
    { start: at('07:00'), siteId: sites[1].id, vehicleId: van.id, workType: 'Roofing' },
    { siteId: sites[2].id, vehicleId: null, workType: 'Façade repair' },
  ]);
});

test('"Wrong site?" on a trip changes its clock-in too, and says what moves', async ({
  page,
  server,
  setTime,
}) => {
  const { mia, sites } = await setUpCrew({ server, setTime }, { siteNames, travelEnabled: true });
  const depot = { siteId: sites[0].id };
  await mia.punch(['clock_in', at('07:00'), depot], ['travel_start', at('07:00'), depot]);
  await signIn(page, mia);
  const sitesOfPunches = async () => (await punchesOf(mia)).map(({ siteId }) => siteId);

  await pickSite(page, 'Wrong site?', 'Harbour');
  await expect.poll(sitesOfPunches).toEqual([sites[1].id, sites[1].id]);
  await punch(page, 'Arrive at site', 'Working');
  await setTime(at('09:30'));
  await button(page, 'Wrong site?').click();
  await expect(
    shown(page, 'The 2h 30m since 07:00 will count for it, the trip there too.'),
  ).toBeVisible();
  await button(page, /^School/).click();
  await expect.poll(sitesOfPunches).toEqual([sites[2].id, sites[2].id, sites[2].id]);
});

test('a new work type begins a stretch, unless it is meant for the whole one', async ({
  page,
  server,
  setTime,
}) => {
  const { mia, sites } = await setUpCrew({ server, setTime }, { siteNames });
  await mia.punch(['clock_in', at('08:00'), { siteId: sites[0].id, workType: 'Framing' }]);
  await signIn(page, mia);
  await page.context().setOffline(true);
  async function change(from, to, reach) {
    await button(page, `Work type: ${from}`).click();
    if (reach) await page.getByRole('radio', { name: reach }).click();
    await field(page, 'Work type').fill(to);
    await button(page, 'Save').click();
    await expect(button(page, `Work type: ${to}`)).toBeVisible();
  }

  await setTime(at('11:00'));
  await expectFigures(page, 'Here: 3h 00m');
  await change('Framing', 'Sanding');
  await setTime(at('12:00'));
  await expectFigures(page, 'Here: 4h 00m');
  await change('Sanding', 'Filling', 'Since 11:00');
  await punch(page, 'Start break', 'On break');
  await change('Filling', 'Painting');
  await setTime(at('13:00'));
  await punch(page, 'End break', 'Working');
  await pickSite(page, 'Wrong site?', 'Harbour');

  await page.context().setOffline(false);
  await expectPending(page, 0);
  const siteId = sites[1].id;
  expect((await daysOf(mia))[0].segments).toMatchObject([
    { siteId, workType: 'Framing', workedMin: 180 },
    { siteId, workType: 'Filling', workedMin: 60 },
    { siteId, workType: 'Painting', start: expect.stringContaining('T13:00') },
  ]);
});

test('a corrected time leaves the labels free, and an archived vehicle stays behind', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia, sites } = await setUpCrew({ server, setTime }, { siteNames });
  const van = await team.addVehicle('Blue van');
  await mia.punch(['clock_in', at('07:30'), { siteId: sites[0].id }]);
  const [{ id: punchId }] = await punchesOf(mia);
  const correct = (change) =>
    team.owner.post('/corrections', {
      memberId: mia.memberId,
      reason: 'As agreed',
      changes: [{ op: 'edit', punchId, ...change }],
    });
  await correct({ deviceTime: at('07:00') });
  await signIn(page, mia);

  await button(page, 'Vehicle: None').click();
  await button(page, /^Blue van/).click();
  await pickSite(page, 'Wrong site?', 'Harbour');
  await expect
    .poll(() => punchesOf(mia))
    .toMatchObject([{ siteId: sites[1].id, vehicleId: van.id }]);

  await correct({ siteId: sites[0].id });
  await team.owner.post(`/vehicles/${van.id}`, { archived: true });
  await syncNow(page);
  await button(page, 'Wrong site?').click();
  await expect(page.getByRole('alert')).toContainText('An admin has set this');
  await expect(page.getByRole('dialog')).toBeHidden();

  await pickSite(page, 'Switch site', 'School');
  await expect(button(page, /^Vehicle/)).toBeHidden();
  await expect
    .poll(() => punchesOf(mia))
    .toMatchObject([{}, { siteId: sites[2].id, vehicleId: null }]);
});

test('a renamed or archived site keeps its minutes, and its crew can go on', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia, sites } = await setUpCrew({ server, setTime }, { siteNames });
  await mia.punch(['clock_in', at('07:00'), { siteId: sites[0].id }]);
  await signIn(page, mia);
  await team.owner.post(`/sites/${sites[0].id}`, { name: 'Old depot', archived: true });
  await syncNow(page);
  await expectFigures(page, 'Old depot: 1h 00m');

  await button(page, 'Switch site').click();
  await expect(rowsOf(page)).toHaveText([/Harbour/, /School/, /No site/]);
  await button(page, /^School/).click();
  await punch(page, 'Clock out', 'Done');
  await expect(button(page, 'Site: School')).toBeVisible();

  await team.owner.post(`/sites/${sites[2].id}`, { archived: true });
  await syncNow(page);
  await expect(button(page, 'Site: No site')).toBeVisible();
  await punch(page, 'Clock in', 'Working');
  await expectPending(page, 0);
  const [{ segments }] = await daysOf(mia);
  expect(segments.map(({ siteId }) => siteId)).toEqual([sites[0].id, sites[2].id, null]);
});

test('search ignores case, accents and character width', async ({ page, server, setTime }) => {
  const { team, mia } = await setUpCrew(
    { server, setTime },
    { siteNames: ['Depot 12', 'ｻｸﾗ工場'] },
  );
  await team.addSite('Café Müller', { address: 'Große Straße 4' });
  await signIn(page, mia);
  await button(page, 'Site: No site').click();

  for (const [typed, name] of [
    ['CAFE muller', /Café Müller/],
    ['ｄｅｐｏｔ　１２', /Depot 12/],
    [' strasse ', /Café Müller/],
    ['さくら', /ｻｸﾗ工場/],
  ]) {
    await field(page, 'Search sites').fill(typed);
    await expect(rowsOf(page).filter({ hasNotText: 'Not in this list' })).toHaveText([name]);
  }
  await field(page, 'Search sites').fill('(.*');
  await expect(rowsOf(page)).toHaveText([/Use "\(\.\*"/]);
});
