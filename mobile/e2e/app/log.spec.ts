import type { Page } from '@playwright/test';

import { DAY_MS } from '@/domain/time';

import { buildSpot } from '../../test/helpers/builders';
import { buildSession } from '../../test/helpers/session-builders';
import { openApp, restartApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/screens';

async function openLog(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Log' }).click();
}

async function logSession(page: Page, date: string, rating: number): Promise<void> {
  await openLog(page);
  await getButton(page, 'Log a session').click();
  await page.getByLabel('Start date').fill(date);
  await page.getByLabel('End date').fill(date);
  await page.getByRole('radio', { name: `${rating} stars out of 5` }).click();
  await getButton(page, 'Save session').click();
}

test("a session's header shows the whole of a long spot name", async ({ page }) => {
  const spot = buildSpot({ name: 'Gâvres, Grande Plage côté océan' });
  await openApp(page, { url: '/log/session-1', spots: [spot], sessions: [buildSession()] });

  const isClipped = await page
    .getByRole('heading', { name: spot.name })
    .evaluate(
      (title) =>
        title.scrollWidth > title.clientWidth || title.scrollHeight > title.clientHeight + 1,
    );
  expect(isClipped).toBe(false);
});

test('acceptance 10: a session saves a snapshot, and a comparison shows both winds', async ({
  page,
}) => {
  const firstHour = page.getByTestId('snapshot-row').first();
  await openApp(page, { spots: [buildSpot()], devState: { constantWeather: { windKt: 18 } } });
  await logSession(page, '2026-06-01', 5);
  await expect(firstHour).toHaveAccessibleName(/Wind 18\skt/);
  await restartApp(page, { constantWeather: { windKt: 28 } });
  await logSession(page, '2026-06-08', 2);
  await expect(firstHour).toHaveAccessibleName(/Wind 28\skt/);

  await restartApp(page, { isOffline: true });
  await openLog(page);
  await getButton(page, 'Compare').click();
  await page.getByRole('checkbox', { name: /5 stars/ }).click();
  await page.getByRole('checkbox', { name: /2 stars/ }).click();

  await expect(page.getByRole('img', { name: /^Average wind/ })).toHaveText(/^18 kt.*28 kt$/);
  await expect(page.getByRole('img', { name: /^Strongest gust/ })).toHaveText(/^23 kt.*33 kt$/);
});

test('with 2,000 sessions, only the rows near the viewport are mounted', async ({ page, now }) => {
  const sessions = Array.from({ length: 2000 }, (_, index) =>
    buildSession({ id: `s${index}`, start: new Date(now - (index + 1) * DAY_MS).toISOString() }),
  );
  const list = page.getByTestId('session-list');
  const newestMonth = list.getByRole('heading', { name: 'June 2026' });
  await openApp(page, { url: '/log', sessions });
  await expect(newestMonth).toBeVisible();

  // The content grows as rows mount, so the offset is reached in several steps.
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = 12_000));
    expect(await list.evaluate((element) => element.scrollTop)).toBe(12_000);
  }).toPass({ intervals: [100] });

  await expect(list.getByRole('heading', { name: 'April 2026' })).not.toBeAttached();
  await expect(list.getByRole('heading', { name: 'January 2026' })).toBeAttached();
  expect(await page.getByTestId('session-row').count()).toBeLessThan(120);
});
