import { drawPhoto } from '../server/test/support/photos.js';
import { startCaddy } from './support/caddy.js';
import {
  button,
  enterCredentials,
  expect,
  expectHome,
  field,
  openScreen,
  test as base,
  waitForOfflineCopy,
} from './support/fixtures.js';

const test = base.extend({
  caddy: async ({ server }, use) => {
    const caddy = await startCaddy(server.url);
    await use(caddy);
    await caddy.stop();
  },

  behindCaddy: async ({ playwright, launchOptions, caddy, phones }, use) => {
    const browser = await playwright.chromium.launch({ ...launchOptions, args: caddy.browserArgs });
    const context = await browser.newContext({ serviceWorkers: 'allow' });
    await phones.add(context);
    await use(await context.newPage());
    await browser.close();
  },
});

test.use({ trustProxy: true });

test("the hosting page's Caddy set-up carries an invite, a reload offline and a photo", async ({
  server,
  caddy,
  behindCaddy: page,
}) => {
  const { owner } = await server.addTeam();
  await page.goto(`${caddy.url}/join/${(await owner.post('/invites')).code}`);
  await enterCredentials(page, { email: 'mia@example.com', password: 'correct horse' }, 'Sign up');
  await field(page, 'Your name').fill('Mia');
  await button(page, 'Join team').click();
  await expectHome(page);
  await waitForOfflineCopy(page);

  await page.context().setOffline(true);
  await page.reload();
  await button(page, 'Clock in').click();
  await openScreen(page, 'Today');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo from gallery').click();
  await (await chooser).setFiles({ name: 'a', mimeType: 'image/jpeg', buffer: await drawPhoto() });
  await expect(button(page, /^Photo 1/)).toBeVisible();
  await page.context().setOffline(false);

  const { id } = (await owner.get('/members')).members.at(-1);
  const date = new Date(server.now()).toISOString().slice(0, 10);
  await expect
    .poll(async () => (await owner.get(`/days?from=${date}&to=${date}&memberId=${id}`)).days)
    .toMatchObject([{ status: 'working', photos: [{}] }]);
});
