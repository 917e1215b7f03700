import { test as base, expect } from '@playwright/test';

import { startServer } from './server.js';

export { expect };
export * from './steps.js';

/**
 * Each test has its own `server`. `page` is one phone and `newPhone(options)` gives another.
 * `setTime(instant)` sets the clock of the server and of every phone; they run on from there.
 * An uncaught error on any phone fails the test.
 */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find dependencies.
  server: async ({}, use) => {
    const server = await startServer();
    await use(server);
    await server.stop();
  },

  baseURL: ({ server }, use) => use(server.url),

  phones: [
    async ({ context }, use) => {
      const phones = { contexts: [], errors: [], isClockSet: false };
      phones.add = (added) => {
        phones.contexts.push(added);
        added.on('weberror', (event) => phones.errors.push(event.error().stack));
      };
      phones.add(context);
      await use(phones);
      await Promise.all(phones.contexts.slice(1).map((other) => other.close()));
      expect(phones.errors).toEqual([]);
    },
    { auto: true },
  ],

  newPhone: ({ browser, server, phones }, use) =>
    use(async (options) => {
      const context = await browser.newContext(options);
      phones.add(context);
      if (phones.isClockSet) await context.clock.setSystemTime(server.now());
      return context.newPage();
    }),

  setTime: ({ server, phones }, use) =>
    use(async (instant) => {
      server.setTime(instant);
      phones.isClockSet = true;
      await Promise.all(phones.contexts.map(({ clock }) => clock.setSystemTime(server.now())));
    }),
});
