import { test as base, expect, type Page } from '@playwright/test';

import { TEST_NOW } from '../../test/helpers/builders';

interface Fixtures {
  /** The start of the browser's clock, in epoch milliseconds. The clock runs on from there. */
  now: number;
  /** Console errors that a test causes on purpose, such as Chromium's log of an HTTP 429. */
  expectedErrorPattern: RegExp | null;
  /** The app on another device, with its own storage. */
  secondPage: Page;
}

async function runWithPage(
  page: Page,
  { now, expectedErrorPattern }: Omit<Fixtures, 'secondPage'>,
  runTest: (page: Page) => Promise<void>,
): Promise<void> {
  const errors: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  await page.clock.install({ time: now });

  await runTest(page);

  const unexpectedErrors = errors.filter((error) => !expectedErrorPattern?.test(error));
  expect(unexpectedErrors, 'console errors').toEqual([]);
}

/** A test whose pages start at `now`, and which fails on any console error or uncaught error. */
export const test = base.extend<Fixtures>({
  now: [TEST_NOW, { option: true }],
  expectedErrorPattern: [null, { option: true }],

  page: ({ page, now, expectedErrorPattern }, runTest) =>
    runWithPage(page, { now, expectedErrorPattern }, runTest),

  secondPage: async ({ browser, now, expectedErrorPattern }, runTest) => {
    const page = await browser.newPage();
    await runWithPage(page, { now, expectedErrorPattern }, runTest);
    await page.close();
  },
});

export { expect };
