import type { Page } from '@playwright/test';

import { HOUR_MS } from '@/domain/time';

import { buildSpot, TEST_NOW } from '../../test/helpers/builders';
import { openApp, restartApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/screens';

/** 19:00 in Paris, on the day of TEST_NOW. */
const EVENING_TIME = TEST_NOW + 7 * HOUR_MS;

function getScheduledAlerts(page: Page, title: string | RegExp) {
  return page.getByTestId('scheduled-alert').filter({ hasText: title });
}

async function runBackgroundTask(page: Page): Promise<void> {
  await getButton(page, 'Open the dev panel').click();
  await getButton(page, 'Run the background task').click();
  await expect(page.getByText('The task has finished.')).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, {
    url: '/planner',
    spots: [buildSpot({ favourite: true })],
    devState: { constantWeather: { windKt: 20 } },
  });
  await getButton(page, 'Alerts').click();
  await page.getByRole('switch', { name: 'The evening before' }).click();
  await expect(page.getByTestId('alert-row').first()).toContainText('Tomorrow is on at Penthièvre');
});

test('a delivered alert opens its window, and "is off" follows when the wind drops', async ({
  page,
}) => {
  await page.getByRole('switch', { name: 'When a plan changes' }).click();
  await getButton(page, 'Open the dev panel').click();
  await getButton(getScheduledAlerts(page, 'Tomorrow is on').first(), 'Deliver').click();
  await expect(page.getByRole('heading', { name: /^Wed 17 · / })).toBeVisible();

  await page.clock.setSystemTime(EVENING_TIME + HOUR_MS);
  await restartApp(page, { constantWeather: { windKt: 8 } });
  await runBackgroundTask(page);

  await expect(getScheduledAlerts(page, /at Penthièvre is off/).first()).toContainText(/8\skt/);
  await expect(getScheduledAlerts(page, 'is on')).toHaveCount(0);
});

test('turning the switch off cancels the scheduled alerts', async ({ page }) => {
  await page.getByRole('switch', { name: 'The evening before' }).click();

  await getButton(page, 'Open the dev panel').click();
  await expect(page.getByText('No alert is scheduled.', { exact: true })).toBeVisible();
});
