import { expect } from '@playwright/test';

const named = (name) => (typeof name === 'string' ? { name, exact: true } : { name });

/** `scope` is a page or a locator. A string is the whole name; a RegExp can match part of it. */
export const button = (scope, name) => scope.getByRole('button', named(name));

export const field = (scope, name) => scope.getByRole('textbox', named(name));

/** Text on the screen in view. Screens under it keep theirs, which `getByText` would also find. */
export const shown = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

/** Presses a button of the confirm dialog. */
export const answer = (page, name) => button(page.getByRole('alertdialog'), name).click();

export async function enterCredentials(page, { email, password }, action) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, action).click();
}

export const expectHome = (page) =>
  expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();

/** Opens the app, signs a member of a team in, and waits for Home. */
export async function signIn(page, person) {
  await page.goto('/');
  await enterCredentials(page, person, 'Sign in');
  await expectHome(page);
  // Until every screen has been fetched, a test that goes offline could not open them all.
  await page.waitForFunction(
    () => navigator.serviceWorker?.controller || !document.querySelector('[name="screen-code"]'),
  );
}

/** Opens a tab or a drawer row by its title, from any screen. */
export async function openScreen(page, title) {
  const back = button(page, 'Back');
  const tabs = page.getByRole('tablist');
  await expect(async () => {
    if (await back.isVisible()) await back.click({ timeout: 2000 });
    await expect(tabs).toBeVisible({ timeout: 500 });
  }).toPass();
  const tab = tabs.getByRole('tab', named(title));
  if (await tab.isVisible()) return tab.click();
  await button(page, 'Menu').click();
  await button(page.getByRole('navigation'), title).click();
  await expect(back).toBeVisible();
}

export async function signOut(page, confirmation = 'Sign out') {
  await openScreen(page, 'Home');
  await button(page, 'Menu').click();
  await button(page, 'Sign out').click();
  await answer(page, confirmation);
  await expect(button(page, 'Sign in')).toBeVisible();
}

/** Lets the next POST to `path` reach the server, and drops its reply. */
export async function loseNextReply(page, path) {
  let isLost = false;
  await page.route(
    (url) => url.pathname === path,
    async (route) => {
      if (isLost || route.request().method() !== 'POST') return route.fallback();
      isLost = true;
      await route.fetch();
      await route.abort();
    },
  );
}

/** As `loseNextReply`, for every POST to `path` until the function that it resolves with is called. */
export async function loseReplies(page, path) {
  const matches = (url) => url.pathname === path;
  await page.route(matches, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  return () => page.unroute(matches);
}

/** Waits until the app has been saved for opening with no signal. Needs `serviceWorkers: 'allow'`. */
export const waitForOfflineCopy = (page) =>
  expect.poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);
