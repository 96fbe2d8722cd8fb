import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { watchFaults } from './faults';
import { signIn, type Login } from './signIn';

interface Fixtures {
  /** Opens the app on a new device: a browser context that shares nothing with any other. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** A new device on which this person has signed in through the screens. */
  deviceOf: (person: Login, options?: BrowserContextOptions) => Promise<Page>;
  /** Add a pattern for each page or console error that the journey provokes on purpose. */
  expectedErrors: RegExp[];
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  expectedErrors: ({}, provide) => provide([]),

  newDevice: async ({ browser, expectedErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];

    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchFaults(context, (fault) => faults.push(fault));
      const page = await context.newPage();
      await page.goto('/');
      return page;
    });

    const unexpected = faults.filter((fault) => !expectedErrors.some((known) => known.test(fault)));
    await Promise.all(contexts.map((context) => context.close()));
    expect(unexpected, 'errors in the browser').toEqual([]);
  },

  deviceOf: ({ newDevice }, provide) =>
    provide(async (person, options) => {
      const page = await newDevice(options);
      await signIn(page, person);
      return page;
    }),
});

export { expect };
