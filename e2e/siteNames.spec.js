import { scan } from './support/axe.js';
import { choose, download } from './support/exports.js';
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
} from './support/fixtures.js';
import { at, daysOf, expectPending, pickSite, setUpCrew } from './support/punching.js';

const rowsOf = (page) => page.getByRole('dialog').getByRole('group');

test('a shared name is warned of, and the two sites are told apart', async ({
  page,
  server,
  setTime,
}) => {
  const { team } = await setUpCrew({ server, setTime }, { siteNames: ['Depot'] });
  await signIn(page, team.owner);
  await openScreen(page, 'Sites');
  await button(page, 'Add site').click();
  await field(page, 'Site name').fill(' DEPOT');
  await expect(shown(page, 'Another site has this name')).toBeVisible();
  await field(page, 'Site name').fill('Depot');
  await loseNextReply(page, '/sites');
  await button(page, 'Save').click();
  await expect(shown(page, 'Depot added')).toBeVisible();
  await expect(button(page, /^Depot \([12]\)/)).toHaveCount(2);
  await openScreen(page, 'Home');
  await button(page, 'Site: No site').click();
  await expect(rowsOf(page)).toContainText(['Depot (1)', 'Depot (2)', 'No site']);
  await expect(rowsOf(page)).toHaveCount(3);
});

test('renaming a site to a name in use offers the merge, which loses nothing that was typed', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime }, { siteNames: ['Oak House'] });
  await setTime(at('13:00'));
  await mia.punch(['clock_in', at('08:00'), { siteName: 'oak hse' }], ['clock_out', at('12:00')]);
  await signIn(page, team.owner);
  await openScreen(page, 'Sites');
  await button(page, /^oak hse/).click();
  await field(page, 'Site name').fill('oak house');
  await field(page, 'Address').fill('3 Oak Lane');
  await button(page, 'Merge').click();
  await expect(page.getByText('Oak House gets the address 3 Oak Lane.')).toBeVisible();
  await answer(page, 'Merge');
  await expect(button(page, /^Oak House/)).toContainText('3 Oak Lane');

  await openScreen(page, 'Home');
  await button(page, /^Site: /).click();
  await expect(page.getByPlaceholder('Search, or type a new site')).toBeVisible();
  await field(page, 'Search sites').fill('oak hse');
  await expect(rowsOf(page)).toHaveText([/Oak House/]);
});

test('a switch put right twice moves only the time since the switch', async ({
  page,
  server,
  setTime,
}) => {
  const { mia, sites } = await setUpCrew(
    { server, setTime },
    { siteNames: ['Depot', 'Harbour', 'School'] },
  );
  await setTime(at('11:50'));
  await mia.punch(['clock_in', at('08:00'), { siteId: sites[0].id, workType: 'Roofing' }]);
  await signIn(page, mia);
  await pickSite(page, 'Switch site', 'Harbour');
  await setTime(at('12:00'));
  await pickSite(page, 'Wrong site?', 'Depot');
  await expectPending(page, 0);
  await page.reload();
  await pickSite(page, 'Wrong site?', 'School');
  await expect
    .poll(async () => (await daysOf(mia))[0].sites.map(({ siteId }) => siteId))
    .toEqual([sites[0].id, sites[2].id]);
  expect((await daysOf(mia))[0].sites[0].onSiteMin).toBe(230);
});

test("a client's two sites make one file, under their name, with only their own concerns", async ({
  page,
  server,
  setTime,
}) => {
  const siteNames = ['Harbour Dental Surgery, the main building on Quay Street', 'Annex', 'Mill'];
  const { team, mia, sites } = await setUpCrew({ server, setTime }, { siteNames });
  const [main, annex, mill] = sites.map(({ id }) => ({ siteId: id }));
  await setTime(at('12:00'));
  await mia.punch(['clock_in', at('08:00'), main], ['site_switch', at('10:00'), annex]);
  await team.owner.punch(['clock_in', at('08:00'), mill]);
  await signIn(page, team.owner);
  await openScreen(page, 'Export');
  await choose(page, 'Site attendance sheet');
  await choose(page, 'CSV');
  await button(page, 'Sites: All sites').click();
  for (const name of [/^Harbour/, /^Annex/]) await page.getByRole('checkbox', { name }).click();
  await scan(page, 'Choosing sites');
  await button(page, 'Done').click();
  await expect(button(page, /Open shift/)).toHaveText([/Mia/]);

  const { name, bytes } = await download(page);
  expect(name).toMatch(/_Harbour-Dental-Surgery-.*-Annex\.csv$/);
  expect(String(bytes).trim().split('\r\n')).toHaveLength(3);
});
