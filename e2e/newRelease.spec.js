import fs from 'node:fs';
import path from 'node:path';

import {
  expect,
  field,
  openScreen,
  signIn,
  test as base,
  waitForOfflineCopy,
} from './support/fixtures.js';
import { startServer } from './support/server.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find dependencies.
  server: async ({}, use, testInfo) => {
    const webDir = testInfo.outputPath('web');
    fs.cpSync('web', webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    const server = await startServer({ webDir });
    await use({ ...server, webDir });
    await server.stop();
  },
});
test.use({ serviceWorkers: 'allow' });

/** Changes the page, and takes the old release's scripts off the server's disk. */
function publishRelease(webDir) {
  const edit = (name, from, to) => {
    const file = path.join(webDir, name);
    fs.writeFileSync(file, fs.readFileSync(file, 'utf8').replace(from, to));
  };
  edit('index.html', '<body>', '<body data-release="2">');
  edit('sw.js', /(url:"index.html",revision:")/, '$1new');
  fs.rmSync(path.join(webDir, '_expo'), { recursive: true });
}

test('a new release leaves an open app working, and takes over at the next launch', async ({
  page,
  server,
}) => {
  await signIn(page, (await server.addTeam()).owner);
  await waitForOfflineCopy(page);
  publishRelease(server.webDir);
  const isWaiting = () =>
    page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
  // As when an installed app comes back to the front.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(isWaiting).toBe(true);

  await openScreen(page, 'Team settings');
  await expect(field(page, 'Team name')).toHaveValue('Test Crew');
  await expect(page.locator('body')).not.toHaveAttribute('data-release');

  await page.reload({ waitUntil: 'commit' });
  await expect(page.locator('body')).toHaveAttribute('data-release', '2');
  await expect(field(page, 'Team name')).toHaveValue('Test Crew');
});
