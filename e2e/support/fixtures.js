import { test as base, expect } from '@playwright/test';

import { startServer } from './server.js';

export { expect };
export * from './steps.js';

// Every clock starts here and runs on, so that no test depends on the real date or time of day.
const START = '2027-03-10T09:00:00Z';

// A test may be holding the punches back on purpose.
const LONGEST_SEND_MS = 5000;

/** A punch that is on its way while the clocks jump would be flagged for its phone's wrong clock. */
async function letPunchesArrive(page) {
  if (!(await page.evaluate(() => navigator.onLine))) return;
  await page
    .getByRole('button', { name: /^\d+ pending$/ })
    .waitFor({ state: 'hidden', timeout: LONGEST_SEND_MS })
    .catch(() => {});
}

/**
 * Each test has its own `server`. `page` is one phone and `newPhone(options)` gives another.
 * `setTime(instant)` sets the clock of the server and of every phone; they run on from there.
 * An uncaught error on any phone fails the test.
 */
export const test = base.extend({
  // Set with test.use({ newTeams: false }).
  newTeams: [true, { option: true }],
  trustProxy: [false, { option: true }],

  server: async ({ newTeams, trustProxy }, use) => {
    const server = await startServer({ newTeams, trustProxy });
    await use(server);
    await server.stop();
  },

  baseURL: ({ server }, use) => use(server.url),

  phones: [
    async ({ context, server }, use) => {
      const phones = { contexts: [], errors: [] };
      server.setTime(START);
      phones.add = async (added) => {
        phones.contexts.push(added);
        added.on('weberror', (event) => phones.errors.push(event.error().stack));
        await added.clock.setSystemTime(server.now());
      };
      await phones.add(context);
      await use(phones);
      await Promise.all(phones.contexts.slice(1).map((other) => other.close()));
      expect(phones.errors).toEqual([]);
    },
    { auto: true },
  ],

  newPhone: ({ browser, phones }, use) =>
    use(async (options) => {
      const context = await browser.newContext(options);
      await phones.add(context);
      return context.newPage();
    }),

  setTime: ({ server, phones }, use) =>
    use(async (instant) => {
      await Promise.all(phones.contexts.flatMap((each) => each.pages()).map(letPunchesArrive));
      server.setTime(instant);
      await Promise.all(phones.contexts.map(({ clock }) => clock.setSystemTime(server.now())));
    }),
});
