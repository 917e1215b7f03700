import {
  answer,
  button,
  expect,
  expectHome,
  field,
  loseNextReply,
  openScreen,
  shown,
  signIn,
  test,
  waitForOfflineCopy,
} from './support/fixtures.js';

test('a new owner is led to add a site and invite the crew', async ({ page, server }) => {
  const team = await server.addTeam();
  await signIn(page, team.owner);
  await button(page, /^How often do you pay/).click();
  await button(page, 'Save settings').click();
  await expect(shown(page, 'Settings saved')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Add a site/).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a site name.');
  await field(page, 'Site name').fill('Harbour Road');
  await button(page, 'Save').click();
  await expect(button(page, /^Harbour Road/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Invite your crew/).click();
  await team.addMember('Mia');
  await openScreen(page, 'Home');
  await expect(shown(page, 'Set up your team')).toBeHidden();
});

test('a vehicle is added once, edited, archived and restored', async ({ page, server }) => {
  const { owner, addVehicle } = await server.addTeam();
  await addVehicle('Truck');
  await signIn(page, owner);
  await openScreen(page, 'Vehicles');
  await button(page, 'Add vehicle').click();
  await field(page, 'Vehicle name').fill('Van');
  await loseNextReply(page, '/vehicles');
  await button(page, 'Save').click();
  await button(page, /^Van/).click();
  await field(page, 'Plate').fill('AB 123');
  await button(page, 'Save').click();

  await field(page, 'Search vehicles').fill('ab 1');
  await expect(button(page, /^Truck/)).toBeHidden();
  await button(page, /^Van AB 123/).click();
  await field(page, 'Vehicle name').fill('Blue van');
  await button(page, 'Archive').click();
  await page.getByRole('radio', { name: 'Archived (1)' }).click();
  await button(page, /^Blue van/).click();
  await button(page, 'Restore').click();
  await expect(shown(page, 'Restored')).toBeVisible();
  expect((await owner.get('/vehicles')).vehicles).toMatchObject([
    { name: 'Truck' },
    { name: 'Blue van', plate: 'AB 123', archived: false },
  ]);
});

test('team settings are checked, saved and kept', async ({ page, server }) => {
  const { owner } = await server.addTeam();
  await signIn(page, owner);
  await openScreen(page, 'Team settings');
  await field(page, 'Team name').fill('Night Crew');
  await button(page, /^Closing day/).click();
  await page.getByRole('radio', { name: '25' }).click();
  await button(page, /^Time zone/).click();
  await field(page, 'Search cities').fill('são paulo');
  await button(page, 'America/Sao Paulo').click();
  await page.getByRole('switch', { name: 'Travel punches' }).click();
  await field(page, 'Start time').fill('5 pm');
  await button(page, 'Save settings').click();
  await expect(page.getByRole('alert')).toContainText('same time');
  await field(page, 'End time').fill('2.30');
  await button(page, 'Save settings').click();
  await expect(field(page, 'End time')).toHaveValue('02:30');
  await button(page, 'Back').click();
  await expectHome(page);
  expect(await owner.get('/settings')).toMatchObject({
    name: 'Night Crew',
    closingDay: 25,
    timeZone: 'America/Sao_Paulo',
    stdStart: '17:00',
    stdEnd: '02:30',
    travelEnabled: true,
    locationEnabled: false,
  });
});

test('typed text is not lost without a question', async ({ page, server }) => {
  await signIn(page, (await server.addTeam()).owner);
  await openScreen(page, 'Sites');
  await button(page, 'Add site').click();
  await field(page, 'Site name').fill('Half typed');
  await page.keyboard.press('Escape');
  await answer(page, 'Keep editing');
  await expect(field(page, 'Site name')).toHaveValue('Half typed');
  await button(page, 'Close').click();
  await answer(page, 'Discard');

  await openScreen(page, 'Team settings');
  await field(page, 'Team name').fill('Half typed');
  await button(page, 'Back').click();
  await answer(page, 'Keep editing');
  await button(page, 'Back').click();
  await answer(page, 'Discard');
  await expectHome(page);
});

const fontStatesOf = (page) => page.evaluate(() => [...document.fonts].map(({ status }) => status));

test.describe('with the app saved on the device', () => {
  test.use({ serviceWorkers: 'allow' });

  test('it reloads with no signal, with its icons and screens never opened', async ({
    page,
    context,
    server,
  }) => {
    await signIn(page, (await server.addTeam()).owner);
    await waitForOfflineCopy(page);
    await context.setOffline(true);
    await page.reload();
    await openScreen(page, 'Team settings');
    await expect(field(page, 'Team name')).toHaveValue('Test Crew');
    await expect.poll(() => fontStatesOf(page)).toEqual(['loaded']);
  });
});

test('icons appear although a weak signal lost their font at first', async ({ page, server }) => {
  await page.route('**/*.ttf', (route) => route.abort(), { times: 1 });
  await signIn(page, (await server.addTeam()).owner);
  await expect.poll(() => fontStatesOf(page)).toEqual(['error', 'loaded']);
  await expect(button(page, 'Menu')).toHaveText(/^\p{Co}$/u);
});
