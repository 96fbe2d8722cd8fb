import { defineConfig } from '@playwright/test';

import { loopback } from './dev/ports';
import { findChromium } from './dev/run/prerequisites';
import { ports } from './test/support/emulators';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `test-results/${ports.app}`,
  // Every journey makes its own accounts, so any two can run at once.
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // The Firestore emulator occasionally omits a snapshot. A test that passes on retry is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://${loopback}:${ports.app}`,
    viewport: { width: 360, height: 640 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // No name resolves, so a journey cannot come to depend on anything beyond this machine.
      args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${loopback}`],
    },
  },
});
