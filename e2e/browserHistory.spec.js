import {
  answer,
  button,
  enterCredentials,
  expect,
  expectHome,
  field,
  openScreen,
  shown,
  signIn,
  signOut,
  test,
  waitForOfflineCopy,
} from './support/fixtures.js';

async function expectScreen(page, title, path) {
  await expect(page.getByRole('heading', { name: title, exact: true, level: 1 })).toBeVisible();
  await expect(page).toHaveURL(path);
}

/** The app takes its own steps back a moment after the screen has changed. */
const expectStepsBehind = (page, count) =>
  expect.poll(() => page.evaluate(() => window.navigation.currentEntry.index)).toBe(count);

test('Back and Forward go a screen at a time, also after a reload', async ({ page, server }) => {
  const team = await server.addTeam();
  await team.addMember('Mia');
  await signIn(page, team.owner);
  await openScreen(page, 'Team');
  await button(page, /^Mia/).click();
  await button(page, 'Previous day').click();
  await page.reload();
  await expect(shown(page, 'Tue, Mar 9')).toBeVisible();
  await button(page, 'Their history').click();
  await expect(page).toHaveURL('/app/member-history');

  await page.goBack();
  await expect(shown(page, 'Tue, Mar 9')).toBeVisible();
  await page.reload();
  await page.goForward();
  await expect(button(page, 'Previous period')).toBeVisible();
  await page.reload();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/day');
  await page.goBack();
  await expectScreen(page, 'Team board', '/app/team');
  await page.goBack();
  await expectHome(page);
  await expectStepsBehind(page, 0);
  await page.goForward();
  await expectScreen(page, 'Team board', '/app/team');
});

test('Back shuts the menu, which leaves no step behind', async ({ page, server }) => {
  await signIn(page, (await server.addTeam()).owner);
  for (const shut of [() => page.goBack(), () => page.reload()]) {
    await button(page, 'Menu').click();
    await expectStepsBehind(page, 1);
    await shut();
    await expectHome(page);
    await expectStepsBehind(page, 0);
  }
  await openScreen(page, 'Sites');
  await page.goBack();
  await expectHome(page);
  await expect(button(page, 'Sign out')).toBeHidden();
  await expectStepsBehind(page, 0);
});

test('Back closes a sheet, asking about typed text', async ({ page, server }) => {
  await signIn(page, (await server.addTeam()).owner);
  await button(page, 'All sent').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expectHome(page);

  await openScreen(page, 'Sites');
  await button(page, 'Add site').click();
  await field(page, 'Site name').fill('Harbour Road');
  await page.goBack();
  await answer(page, 'Keep editing');
  await expect(field(page, 'Site name')).toHaveValue('Harbour Road');
  await page.goBack();
  await answer(page, 'Discard');
  await expectScreen(page, 'Sites', '/app/sites');
  await expectStepsBehind(page, 1);
  await page.goBack();
  await expectHome(page);
});

test('a reloaded form still asks before Back or a reload loses its text', async ({
  page,
  server,
}) => {
  await signIn(page, (await server.addTeam()).owner);
  await openScreen(page, 'Team settings');
  await page.reload();
  await field(page, 'Team name').click();
  await field(page, 'Team name').fill('Roofers');
  await page.goBack();
  await answer(page, 'Keep editing');
  await expectScreen(page, 'Team settings', '/app/team-settings');

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(field(page, 'Team name')).toHaveValue('Roofers');

  await page.goBack();
  await answer(page, 'Discard');
  await expectHome(page);
  await expectStepsBehind(page, 0);
});

test('an address opens its screen for whoever may have it, and signing out leaves no trail', async ({
  page,
  server,
}) => {
  const team = await server.addTeam();
  const mia = await team.addMember('Mia');
  await page.goto('/app/members');
  await enterCredentials(page, team.owner, 'Sign in');
  await expectScreen(page, 'Members', '/app/members');
  await button(page, 'Back').click();
  await expectHome(page);
  await signOut(page);
  await expectStepsBehind(page, 0);

  await enterCredentials(page, mia, 'Sign in');
  await expectHome(page);
  await page.goForward();
  await expectStepsBehind(page, 0);
  await expectHome(page);
  for (const path of ['/app/members', '/app/correction', '/app/nothing']) {
    await page.goto(path);
    await expectHome(page);
    await expect(page).toHaveURL('/');
  }
});

test.describe('with the app saved on the device', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a reload with no signal stays on its screen', async ({ page, context, server }) => {
    await signIn(page, (await server.addTeam()).owner);
    await waitForOfflineCopy(page);
    await openScreen(page, 'History');
    await context.setOffline(true);
    await page.reload();
    await expectScreen(page, 'My history', '/app/history');
  });
});
