import { SPORTS } from '@/domain/activity';

import { buildSpot } from '../../test/helpers/builders';
import { openApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { getDayTabs, openForecast, selectPill } from '../support/screens';

const spot = buildSpot({ lat: 47.609, lon: -3.166 });
const options = { spots: [spot], devState: { constantWeather: { windKt: 20 } } };
/** A phone's status bar and home indicator, which the browser lacks. */
const SAFE_AREA_HEIGHT = 47 + 34;

test('the day’s window, wind, swell and tide show without scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 - SAFE_AREA_HEIGHT });
  await openApp(page, { ...options, url: '/forecast' });

  await expect(page.getByTestId('answer-line')).toContainText(/^Go Now–/);
  for (const testId of ['answer-line', 'wind-lane', 'swell-lane', 'tide-lane']) {
    // A stroke's bounding box overhangs the chart, which clips it.
    await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 0.95 });
  }
});

test('a drag past the end of the timeline opens the next day', async ({ page }) => {
  await openApp(page, { ...options, url: '/forecast' });
  await expect(page.getByTestId('answer-line')).toBeVisible();
  const { x, y, width, height } = (await page.getByTestId('timeline').boundingBox())!;

  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width + 20, y + height / 2, { steps: 40 });
  await page.mouse.up();

  await expect(getDayTabs(page).nth(1)).toHaveAttribute('aria-selected', 'true');
});

test('opening a spot again starts at the top of the page', async ({ page }) => {
  await openApp(page, options);
  await openForecast(page, spot.name);
  await page.getByTestId('models-card').scrollIntoViewIfNeeded();
  await page.getByRole('tab', { name: 'Spots' }).click();

  await openForecast(page, spot.name);

  await expect(page.getByTestId('shore-header')).toBeInViewport();
});

test('the selected activity is in view when the page opens', async ({ page }) => {
  await openApp(page, { ...options, spots: [{ ...spot, activityIds: [...SPORTS] }] });
  await openForecast(page, spot.name);
  await selectPill(page, 'Hiking');
  await page.getByRole('tab', { name: 'Spots' }).click();

  await openForecast(page, spot.name);

  await expect(page.getByRole('radio', { name: 'Hiking' })).toBeInViewport({ ratio: 0.99 });
});

for (const [sport, testId] of [
  ['kitesurf', 'wind-arrows'],
  ['surf', 'swell-lines'],
] as const) {
  test(`the shore picture of ${sport} has ${testId}`, async ({ page }) => {
    await openApp(page, {
      ...options,
      url: '/forecast',
      spots: [{ ...spot, activityIds: [sport] }],
    });

    await expect(page.getByTestId('shore-header').getByTestId(testId)).toBeAttached();
  });
}
