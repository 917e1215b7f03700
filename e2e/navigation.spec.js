import {
  answer,
  button,
  expect,
  expectHome,
  field,
  openScreen,
  shown,
  signIn,
  test,
} from './support/fixtures.js';

const expectTitle = (page, name) =>
  expect(page.getByRole('heading', { name, exact: true, level: 1 })).toBeVisible();

test("the browser's Back button goes back a screen at a time", async ({ page, server }) => {
  const team = await server.addTeam();
  await team.addMember('Mia');
  await signIn(page, team.owner);
  await openScreen(page, 'Team');
  await button(page, /^Mia/).click();
  await button(page, 'Their history').click();
  await expect(button(page, 'Previous period')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Previous day')).toBeVisible();
  await button(page, 'Back').click();
  await openScreen(page, 'Sites');
  await expect(page).toHaveURL('/');
  await page.goBack();
  await expectTitle(page, 'Team board');
  await page.goBack();
  await expectHome(page);
});

test("the browser's Back button closes a sheet, asking about typed text", async ({
  page,
  server,
}) => {
  await signIn(page, (await server.addTeam()).owner);
  await openScreen(page, 'Sites');
  await button(page, 'Add site').click();
  await field(page, 'Site name').fill('Harbour Road');
  await page.goBack();
  await answer(page, 'Keep editing');
  await expect(field(page, 'Site name')).toHaveValue('Harbour Road');
  await page.goBack();
  await answer(page, 'Discard');
  await expectTitle(page, 'Sites');
  await page.goBack();
  await expectHome(page);
});

test('the Today and History tabs open on the present again', async ({ page, server }) => {
  await signIn(page, (await server.addTeam()).owner);
  for (const [tab, back, present] of [
    ['Today', 'Previous day', 'Wed, Mar 10'],
    ['History', 'Previous period', 'Mar 1 – Mar 31'],
  ]) {
    await openScreen(page, tab);
    await button(page, back).click();
    await expect(shown(page, present)).toBeHidden();
    await openScreen(page, 'Home');
    await openScreen(page, tab);
    await expect(shown(page, present)).toBeVisible();
  }
});

test('the menu shuts by Escape or its backdrop, and Space works every control', async ({
  page,
  server,
}) => {
  await signIn(page, (await server.addTeam()).owner);
  const shuts = [() => page.keyboard.press('Escape'), () => page.mouse.click(370, 400)];
  for (const shut of shuts) {
    await button(page, 'Menu').press('Space');
    await expect(button(page, 'Sign out')).toBeInViewport({ ratio: 1 });
    await shut();
    await expectHome(page);
  }
  const history = page.getByRole('tab', { name: 'History' });
  await history.press('Space');
  await expect(history).toHaveAttribute('aria-selected', 'true');
});
