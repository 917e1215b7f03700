import {
  button,
  enterCredentials,
  expect,
  expectHome,
  openScreen,
  shown,
  signIn,
  test,
} from './support/fixtures.js';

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

test('a button that is at work takes no second tap', async ({ page, server }) => {
  const { owner } = await server.addTeam();
  await page.goto('/');
  let calls = 0;
  await page.route('**/auth/*', () => (calls += 1));
  await enterCredentials(page, owner, 'Sign in');
  await expect(button(page, 'Sign in')).toBeDisabled();
  await button(page, 'Sign in').click({ force: true });
  expect(calls).toBe(1);
});
