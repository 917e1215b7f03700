import { readFile } from 'node:fs/promises';

import { scan } from './support/axe.js';
import { expectFigures, sheet } from './support/days.js';
import {
  answer,
  button,
  expect,
  field,
  loseNextReply,
  openScreen,
  shown,
  signIn,
  test,
  waitForOfflineCopy,
} from './support/fixtures.js';
import {
  at,
  DATE,
  daysOf,
  expectPending,
  expectStatus,
  pickSite,
  punch,
  setUpCrew,
} from './support/punching.js';

// As on a phone, the whole app is at hand when the signal goes.
test.use({ serviceWorkers: 'allow' });

const rowsOf = (page) => page.getByRole('dialog').getByRole('group');

async function signInAndLoseSignal(page, person) {
  await signIn(page, person);
  await expectPending(page, 0);
  await waitForOfflineCopy(page);
  await page.context().setOffline(true);
}

async function regainSignal(page) {
  await page.context().setOffline(false);
  await expectPending(page, 0);
}

async function useUnlisted(page, opener, name) {
  await button(page, opener).click();
  await page.getByLabel('Search sites').fill(name);
  await button(page, new RegExp(`^Use "${name}"`)).click();
}

/** The rows of a client's own sheet for `DATE`'s month, as `[site, member, minutes on site]`. */
async function sheetOf(office, name) {
  await openScreen(office, 'Time by site');
  await button(office, new RegExp(`^${name}`)).click();
  await button(office, 'Export this site').click();
  await office.getByRole('radio', { name: 'CSV' }).click();
  const download = office.waitForEvent('download');
  await button(office, 'Create file').click();
  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  const [header, ...rows] = lines.map((line) => line.split(','));
  return rows.map((row) => [row[0], row[1], Number(row[header.indexOf('on site')])]);
}

test("a weekly round of six visits among 24 sites, with no signal, ends in each client's sheet", async ({
  page,
  context,
  server,
  setTime,
  newPhone,
}) => {
  test.slow();
  const { team, mia } = await setUpCrew({ server, setTime }, { locationEnabled: true });
  const sites = [];
  for (const letter of 'ABCDEFGHIJKLMNOPQRSTUVWX') {
    sites.push(await team.addSite(`Client ${letter}`, { lat: 53 + sites.length / 100, lng: 10 }));
  }
  const standAt = ({ lat, lng }) =>
    context.setGeolocation({ latitude: lat + 0.0001, longitude: lng, accuracy: 10 });
  const round = [3, 22, 17, 20, 9, 15].map((place) => sites[place]);
  const times = ['08:00', '09:00', '10:30', '11:15', '13:15', '14:05', '15:45'];
  const work = (date, visits) =>
    mia.punch(
      ...visits.map(({ id }, n) => [
        n ? 'site_switch' : 'clock_in',
        at(times[n], date),
        { siteId: id },
      ]),
      ['clock_out', at(times[visits.length], date)],
    );
  await work('2027-03-03', round);
  const others = sites.filter((site) => !round.includes(site));
  for (const [n, day] of ['04', '08', '09'].entries())
    await work(`2027-03-${day}`, others.slice(6 * n, 6 * n + 6));

  await context.grantPermissions(['geolocation']);
  await standAt(round[0]);
  await signInAndLoseSignal(page, mia);
  await expect(button(page, 'Site: Client D')).toBeVisible();
  await setTime(at(times[0]));
  await punch(page, 'Clock in', 'Working');
  for (const [opener, first] of [
    ['Wrong site?', 'Client D11 m'],
    ['Switch site', 'Client W'],
  ]) {
    await button(page, opener).click();
    await expect(rowsOf(page).first()).toContainText(first);
    await button(page, 'Close').click();
  }

  for (const [n, site] of round.slice(1).entries()) {
    await setTime(at(times[n + 1]));
    await standAt(site);
    await button(page, 'Switch site').click();
    await expect(rowsOf(page).first()).toHaveAccessibleName(site.name);
    await expect(page.getByRole('dialog').getByText(/\d k?m$/)).toHaveCount(0);
    await button(rowsOf(page).first(), site.name).click();
    await expectPending(page, n + 2);
  }
  await setTime(at(times.at(-1)));
  await button(page, 'Clock out').click();
  await expectPending(page, 7);
  await regainSignal(page);

  const today = (await daysOf(mia)).find(({ date }) => date === DATE);
  expect(today).toMatchObject({ workedMin: 465, flags: [] });
  const office = await newPhone();
  await signIn(office, team.owner);
  for (const [n, minutes] of [60, 90, 45, 120, 50, 100].entries()) {
    expect(await sheetOf(office, round[n].name)).toEqual([[round[n].name, 'Mia', 2 * minutes]]);
  }
});

test("a day at unlisted sites, with no signal, is kept or merged and ends in each client's sheet", async ({
  page,
  server,
  setTime,
  newPhone,
}) => {
  test.slow();
  const { team, mia } = await setUpCrew({ server, setTime }, { siteNames: ['Oak House'] });
  await signInAndLoseSignal(page, mia);
  await useUnlisted(page, 'Site: No site', '14 Elm Road');
  await expect(button(page, 'Site: 14 Elm Road')).toBeVisible();
  await setTime(at('08:00'));
  await punch(page, 'Clock in', 'Working');
  await setTime(at('11:00'));
  await useUnlisted(page, 'Switch site', 'oak hse');
  await expectPending(page, 2);
  await page.reload();
  await expectStatus(page, 'Working');
  await setTime(at('12:00'));
  await pickSite(page, 'Switch site', '14 Elm Road');
  await regainSignal(page);

  // The admin tidies up while the phone, out of reach again, still holds both names.
  await page.context().setOffline(true);
  await setTime(at('14:00'));
  await pickSite(page, 'Switch site', 'oak hse');
  const office = await newPhone();
  await signIn(office, team.owner);
  await openScreen(office, 'Sites');
  await expect(shown(office, '2 new sites to check')).toBeVisible();
  await expect(button(office, /^14 Elm Road/)).toContainText('Named by Mia on Mar 10 5h 00m');
  await scan(office, 'New sites');
  await button(office, /^14 Elm Road/).click();
  await field(office, 'Site name').fill('Elm Surgery');
  await scan(office, 'A new site');
  await button(office, 'Keep this site').click();
  await button(office, /^oak hse/).click();
  await button(office, 'Merge into another site').click();
  await button(sheet(office, 'Merge into'), /^Oak House/).click();
  await loseNextReply(office, `/sites/${(await team.owner.get('/sites')).sites.at(-1).id}/merge`);
  await answer(office, 'Merge');
  await expect(shown(office, 'Merged into Oak House')).toBeVisible();
  await expect(office.getByText(/to check|oak hse/)).toHaveCount(0);

  await setTime(at('16:30'));
  await button(page, 'Clock out').click();
  await expectPending(page, 2);
  await regainSignal(page);
  await openScreen(page, 'Today');
  await expectFigures(page, 'Elm Surgery: 5h 00m', 'Oak House: 3h 30m');
  expect(await daysOf(mia)).toMatchObject([{ workedMin: 510, flags: [] }]);
  expect(await sheetOf(office, 'Elm Surgery')).toEqual([['Elm Surgery', 'Mia', 300]]);
  expect(await sheetOf(office, 'Oak House')).toEqual([['Oak House', 'Mia', 210]]);
});

test('an unlisted site is still preselected after a night with no signal', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  await signInAndLoseSignal(page, mia);
  await useUnlisted(page, /^Site: /, 'Hill Farm');
  for (const [n, date] of [DATE, '2027-03-11'].entries()) {
    await setTime(at('08:00', date));
    await page.reload();
    await expect(button(page, 'Site: Hill Farm')).toBeVisible();
    await punch(page, 'Clock in', 'Working');
    await setTime(at('12:00', date));
    await button(page, 'Clock out').click();
    await expectPending(page, 2 * n + 2);
  }
  await regainSignal(page);
  const { sites } = await team.owner.get('/sites');
  expect(sites).toMatchObject([{ name: 'Hill Farm', provisional: true }]);
  const day = { sites: [{ siteId: sites[0].id, onSiteMin: 240 }] };
  expect(await daysOf(mia)).toMatchObject([day, day]);
});

test('a listed name is not offered again, however it is typed', async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await setUpCrew({ server, setTime }, { siteNames: ['Café Nord'] });
  await signIn(page, mia);
  await button(page, 'Site: No site').click();
  await page.getByLabel('Search sites').fill('cafe');
  await expect(rowsOf(page)).toContainText(['Café Nord', 'Use "cafe"']);
  await scan(page, 'The picker');
  await page.getByLabel('Search sites').fill(' CAFE  nord ');
  await expect(rowsOf(page)).toHaveText([/Café Nord/]);
});

test("a member gives a site to an earlier day's No site time, with no signal", async ({
  page,
  server,
  setTime,
}) => {
  const { mia, sites } = await setUpCrew({ server, setTime }, { siteNames: ['Depot'] });
  await mia.punch(
    ['clock_in', at('08:00', '2027-03-09')],
    ['clock_out', at('12:00', '2027-03-09')],
  );
  await signInAndLoseSignal(page, mia);
  await openScreen(page, 'Today');
  await button(page, 'Previous day').click();
  await button(page, /No site/).click();
  await button(page.getByRole('dialog'), /^Site/).click();
  await button(sheet(page, 'Choose a site'), /^Depot/).click();
  await expect(sheet(page, 'Depot')).toBeVisible();
  await expect(button(page.getByRole('dialog'), /^(Site|Vehicle|Work type)/)).toHaveCount(0);
  await page.context().setOffline(false);
  await expect
    .poll(() => daysOf(mia))
    .toMatchObject([{ sites: [{ siteId: sites[0].id, onSiteMin: 240 }] }]);
});

test('relabelling a trip says that the stay after it moves too', async ({
  page,
  server,
  setTime,
}) => {
  const crew = { siteNames: ['Depot', 'School'], travelEnabled: true };
  const { mia, sites } = await setUpCrew({ server, setTime }, crew);
  const [depot, school] = sites.map(({ id }) => ({ siteId: id }));
  await setTime(at('14:00'));
  await mia.punch(
    ['clock_in', at('08:00'), depot],
    ['travel_start', at('08:00'), depot],
    ['arrive', at('08:30'), depot],
    ['clock_out', at('13:00')],
  );
  await signIn(page, mia);
  await openScreen(page, 'Today');
  await button(page, /Travel.*Depot/).click();
  await button(page.getByRole('dialog'), /^Site/).click();
  const picker = sheet(page, 'Choose a site');
  await expect(shown(picker, 'This also moves the 4h 30m stay after it.')).toBeVisible();
  await button(picker, /^School/).click();
  await expect
    .poll(() => daysOf(mia))
    .toMatchObject([{ sites: [{ ...school, onSiteMin: 270, travelMin: 30 }] }]);
  await scan(page, 'A segment');
  const { punches } = await mia.get(`/punches?from=${DATE}&to=${DATE}`);
  expect(punches.slice(0, 3)).toMatchObject([school, school, school]);
});
