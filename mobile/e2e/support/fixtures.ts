import { test as base, expect } from '@playwright/test';

import { TEST_NOW } from '../../test/helpers/builders';

interface Fixtures {
  /** The start of the browser's clock, in epoch milliseconds. The clock runs on from there. */
  now: number;
}

/** A test whose page starts at `now`, and which fails on any console error or uncaught error. */
export const test = base.extend<Fixtures>({
  now: [TEST_NOW, { option: true }],

  page: async ({ page, now }, runTest) => {
    const errors: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await page.clock.install({ time: now });

    await runTest(page);

    expect(errors, 'console errors').toEqual([]);
  },
});

export { expect };
