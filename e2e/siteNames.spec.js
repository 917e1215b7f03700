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
import { at, setUpCrew } from './support/punching.js';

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
