import type { Locator, Page } from '@playwright/test';

import { HOUR_MS } from '@/domain/time';

import { SLOW_DELAY_MS } from '../../dev/dev-state';
import { buildSpot } from '../../test/helpers/builders';
import { openApp, restartApp, waitForCachedForecasts } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { getButton, getHourRows, getSpotCard } from '../support/screens';

const SPOT_COUNT = 17;
const CLOCK_STEP_MS = 50;
/** The list ignores touches for this long after a star. */
const TOUCH_LOCK_MS = 400;

const spots = Array.from({ length: SPOT_COUNT }, (_, index) =>
  buildSpot({
    id: `spot-${index}`,
    name: `Beach ${index + 1}`,
    lat: 47 + index / 20,
    order: index,
  }),
);

/** Advances the paused clock in steps of `stepMs` until `locator` is visible. */
async function advanceUntilVisible(page: Page, locator: Locator, stepMs = CLOCK_STEP_MS) {
  await expect(async () => {
    await page.clock.runFor(stepMs);
    expect(await locator.isVisible()).toBe(true);
  }).toPass({ intervals: [250], timeout: 30_000 });
}

// The cached wind is Go and the provider's is No. With the clock paused, no request can end
// until the test has advanced it by SLOW_DELAY_MS, whatever the machine's speed.
test.beforeEach(async ({ page, now }) => {
  await openApp(page, { spots, devState: { constantWeather: { windKt: 20 } } });
  await waitForCachedForecasts(page, SPOT_COUNT);
  await restartApp(page, { isOffline: true });
  await page.clock.pauseAt(now + 2 * HOUR_MS);
  await restartApp(page, {
    constantWeather: { windKt: 35 },
    serviceModes: { weather: 'slowFailingOnce', marine: 'slow' },
  });
});

test('17 expired spots show and respond before any request ends', async ({ page, now }) => {
  for (const name of ['Beach 1', 'Beach 2', 'Beach 3']) {
    await advanceUntilVisible(page, getButton(getSpotCard(page, name), 'Kitesurf · Go'));
  }

  await getButton(page, 'Add Beach 2 to favourites').click();
  await advanceUntilVisible(page, getButton(page, 'Remove Beach 2 from favourites'));
  await page.clock.runFor(TOUCH_LOCK_MS);
  await getButton(page, 'Beach 2').click();
  await advanceUntilVisible(page, getHourRows(page).first());

  await expect(getHourRows(page).first()).toHaveAccessibleName(/^14:00, Wind 20\skt/);
  expect(await page.evaluate(() => Date.now())).toBeLessThan(now + 2 * HOUR_MS + SLOW_DELAY_MS);
});

test('the spot whose request fails keeps its cache until the retry succeeds', async ({ page }) => {
  const failureNotice = page.getByText('Couldn’t refresh. Last updated');
  const firstCard = getSpotCard(page, 'Beach 1');
  await advanceUntilVisible(page, getButton(firstCard, 'Kitesurf · Go'));

  await advanceUntilVisible(page, failureNotice, 1000);
  await expect(getButton(firstCard, 'Kitesurf · Go')).toBeVisible();

  await advanceUntilVisible(page, getButton(firstCard, 'Kitesurf · No'), 2000);
  await expect(failureNotice).toBeHidden();
});
