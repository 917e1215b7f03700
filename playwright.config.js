import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (name) =>
  process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name));

const executablePath = process.env.CHROMIUM_PATH ?? BROWSERS.flatMap(onPath).find(existsSync);
if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to its program.');

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The app polls on real timers, which a busy machine can reorder. A pass on retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // A US phone that is set to the 24-hour clock.
    locale: 'en-US-u-hc-h23',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    // A test that reloads offline asks for it: test.use({ serviceWorkers: 'allow' }).
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
