import { MAX_SPOT_COUNT } from '@/domain/spot';

import { buildSpot } from '../../test/helpers/builders';
import { openApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { getButton, getDayTabs } from '../support/screens';

test.beforeEach(async ({ page }) => {
  const spots = Array.from({ length: MAX_SPOT_COUNT }, (_, order) =>
    buildSpot({ id: `spot-${order}`, name: `Beach ${order}`, lat: 47 + order / 100, order }),
  );
  await openApp(page, { url: '/planner', spots, devState: { constantWeather: { windKt: 20 } } });
  await getButton(page, /^Beach 5, Tuesday 16 June/).scrollIntoViewIfNeeded();
});

test('with 100 spots, the grid is virtualized and a cell opens its day', async ({ page }) => {
  expect(await page.getByTestId('planner-row').count()).toBeLessThan(MAX_SPOT_COUNT / 2);
  await getButton(page, /^Beach 7, Saturday 20 June, Go from/).click();

  await expect(page.getByRole('button', { name: 'Beach 7. Change spot' })).toBeVisible();
  await expect(getDayTabs(page).nth(4)).toHaveAttribute('aria-selected', 'true');
});

test('the days of every card scroll together under fixed names', async ({ page }) => {
  const name = page.getByText('Beach 5', { exact: true });
  const initialX = (await name.boundingBox())!.x;
  await expect(getButton(page, /^Beach 6, Saturday 27 June/)).toBeAttached();
  const scrollers = page.getByTestId('planner-days');
  await scrollers.first().evaluate((element) => (element.scrollLeft = 150));

  await expect(scrollers.nth(1)).toHaveJSProperty('scrollLeft', 150);
  expect((await name.boundingBox())!.x).toBe(initialX);
});
