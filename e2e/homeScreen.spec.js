import { chromium } from '@playwright/test';

import { scan } from './support/axe.js';
import { button, enterCredentials, expect, shown, signIn, test } from './support/fixtures.js';
import { expectInView, holdAsPhone, SMALL_PHONE } from './support/phone.js';
import { expectPending, expectStatus, punch, setUpCrew, typesOf } from './support/punching.js';

const OFFER = 'Put this app on your home screen.';

/** iOS says by `navigator.standalone` whether a page was opened from its icon. */
const actAsIphone = (page, { fromIcon }) =>
  page.addInitScript((standalone) => (navigator.standalone = standalone), fromIcon);

test('Chromium finds the app installable, also from an invite', async ({
  server,
  launchOptions,
}, testInfo) => {
  // Playwright's usual contexts are private windows, which install nothing.
  const profile = await chromium.launchPersistentContext(testInfo.outputPath(), launchOptions);
  try {
    const page = await profile.newPage();
    const devTools = await profile.newCDPSession(page);
    for (const path of ['/', '/join/ABCD2345']) {
      await page.goto(server.url + path);
      const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
      expect(installabilityErrors).toEqual([]);
      const { manifest } = await devTools.send('Page.getAppManifest');
      expect(manifest).toMatchObject({ startUrl: `${server.url}/`, display: 'kStandalone' });
    }
    const touchIcon = await page.locator('[rel="apple-touch-icon"]').getAttribute('href');
    const reply = await page.request.get(server.url + touchIcon);
    expect(reply.headers()['content-type']).toBe('image/png');
  } finally {
    await profile.close();
  }
});

test("the browser's offer becomes one line, which moves no button and stays dismissed", async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await setUpCrew({ server, setTime });
  await page.addInitScript(() => {
    window.asked = [];
    navigator.storage.persist = async () => window.asked.push('persist');
  });
  const offer = () =>
    page.evaluate(() => {
      const event = new Event('beforeinstallprompt', { cancelable: true });
      window.dispatchEvent(Object.assign(event, { prompt: () => window.asked.push('install') }));
    });
  await holdAsPhone(page, SMALL_PHONE);
  await signIn(page, mia);
  const place = await button(page, 'Clock in').boundingBox();

  await offer();
  await expectInView(button(page, 'Install'));
  await expectInView(button(page, 'Clock in'));
  expect(await button(page, 'Clock in').boundingBox()).toEqual(place);
  await button(page, 'Install').click();
  await expect(shown(page, OFFER)).toBeHidden();
  expect(await page.evaluate(() => window.asked)).toEqual(['persist', 'install']);

  await offer();
  await button(page, 'Dismiss').click();
  await expect(shown(page, OFFER)).toBeHidden();
  await page.reload();
  await offer();
  await punch(page, 'Clock in', 'Working');
  await expect(shown(page, OFFER)).toBeHidden();
});

test("an iPhone's steps wait until all is sent, and its icon asks to sign in once more", async ({
  page,
  context,
  server,
  setTime,
  newPhone,
}) => {
  const { mia } = await setUpCrew({ server, setTime });
  await actAsIphone(page, { fromIcon: false });
  await holdAsPhone(page, SMALL_PHONE);
  await signIn(page, mia);
  await context.setOffline(true);
  await punch(page, 'Clock in', 'Working');
  await expectPending(page, 1);
  await button(page, 'Show me how').click();
  await expect(shown(page, 'Send what is waiting first')).toBeVisible();
  await expect(shown(page, '1. Tap Share')).toBeHidden();

  await context.setOffline(false);
  await expect(shown(page, '2. Tap Add to Home Screen')).toBeVisible();
  expect(await typesOf(mia)).toEqual(['clock_in']);
  await scan(page, 'Add to your home screen');
  await button(page, 'Done').click();
  await expect(shown(page, OFFER)).toBeHidden();

  const icon = await newPhone();
  await actAsIphone(icon, { fromIcon: true });
  await icon.goto('/');
  await expect(icon.getByText(/^Sign in once more here/)).toBeVisible();
  await enterCredentials(icon, mia, 'Sign in');
  await expectStatus(icon, 'Working');
  await expect(shown(icon, OFFER)).toBeHidden();
  await button(icon, 'Menu').click();
  await Promise.all([icon.waitForEvent('load'), button(icon, 'Reload').click()]);
  await expectStatus(icon, 'Working');
});

test.describe('a dead end offers a reload', () => {
  test('when the first script is lost', async ({ page }) => {
    await page.route('**/index-*.js', (route) => route.abort(), { times: 1 });
    await page.goto('/');
    await page.getByRole('link', { name: 'Reload' }).click();
    await expect(button(page, 'Sign in')).toBeVisible();
  });

  test('when storage never opens', async ({ page }) => {
    await page.addInitScript(() => {
      if (sessionStorage.hasHung) return;
      sessionStorage.hasHung = true;
      indexedDB.open = () => ({ addEventListener() {}, __proto__: IDBRequest.prototype });
    });
    await page.goto('/');
    await button(page, 'Reload').click();
    await expect(button(page, 'Sign in')).toBeVisible();
  });

  test("when a screen's script is lost", async ({ page, server, phones }) => {
    await page.route('**/HistoryScreen-*.js', (route) => route.abort());
    await page.goto('/');
    await enterCredentials(page, (await server.addTeam()).owner, 'Sign in');
    await page.getByRole('tab', { name: 'History' }).click();
    await expect(shown(page, 'Something went wrong')).toBeVisible();
    // React reports the failed import to the page as well.
    phones.errors.length = 0;
    await page.unrouteAll();
    await button(page, 'Reload').click();
    await expect(button(page, 'Previous period')).toBeVisible();
  });

  test('when the server counts by newer rules', async ({ page, server }) => {
    await page.route('**/sync*', async (route) => {
      const json = await (await route.fetch()).json();
      await route.fulfill({ json: { ...json, rulesVersion: json.rulesVersion + 1 } });
    });
    await signIn(page, (await server.addTeam()).owner);
    await expect(shown(page, 'Update the app')).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });
    await button(page, 'Reload').click();
    await expect(shown(page, 'Update the app')).toBeHidden();
    await expectPending(page, 0);
  });
});
