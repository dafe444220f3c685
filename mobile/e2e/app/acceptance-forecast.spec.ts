import { HOUR_MS } from '@/domain/time';

import { buildSpot } from '../../test/helpers/builders';
import { openApp, restartApp, waitForCachedForecasts } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getDayTabs,
  getHourRows,
  getModelMenu,
  openForecast,
  readLabels,
  selectModel,
} from '../support/screens';

const spot = buildSpot({ orientationDeg: null });

for (const [windKt, level] of [
  [20, 'Go'],
  [27, 'Marginal'],
  [35, 'No'],
] as const) {
  test(`acceptance 5: ${windKt} kt is "${level}" for a range of 15–25 kt`, async ({ page }) => {
    await openApp(page, { spots: [spot], devState: { constantWeather: { windKt } } });

    await expect(getButton(page, `Kitesurf · ${level}`)).toBeVisible();
  });
}

test('acceptance 6: switching from Mixed to GFS reloads the forecast, still of 12 days', async ({
  page,
}) => {
  await openApp(page, { spots: [spot] });
  await openForecast(page, spot.name);
  await expect(getModelMenu(page)).toHaveText(/^Mixed/);
  await expect(getDayTabs(page)).toHaveCount(12);
  const mixedRows = await readLabels(getHourRows(page));

  await selectModel(page, 'GFS');

  await expect(async () => {
    const gfsRows = await readLabels(getHourRows(page));
    expect(gfsRows).toHaveLength(mixedRows.length);
    expect(gfsRows).not.toEqual(mixedRows);
  }).toPass();
  await expect(getDayTabs(page)).toHaveCount(12);
  await expect(getDayTabs(page).last()).toHaveAccessibleName(
    /wind up to \d+\skt, (Go.*|Marginal|No)(, \w+ thermal)?$/,
  );
});

test('acceptance 7: offline, a cached spot shows its forecast and "last updated"', async ({
  page,
  now,
}) => {
  await page.clock.setFixedTime(now);
  await openApp(page, { spots: [spot], devState: { constantWeather: { windKt: 20 } } });
  await waitForCachedForecasts(page, 1);
  await getButton(page, 'Open the dev panel').click();
  await page.getByRole('switch', { name: 'Go offline' }).click();

  await page.clock.setSystemTime(now + 2 * HOUR_MS);
  await restartApp(page);
  await openForecast(page, spot.name);

  await expect(
    page.getByText('You’re offline. Last updated 12:00, 2 h ago.').last(),
  ).toBeInViewport();
  await expect(getHourRows(page).first()).toHaveAccessibleName(/^14:00, Wind 20\skt/);
});
