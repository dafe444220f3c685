import { MAX_SPOT_COUNT } from '@/domain/spot';

import { buildSpot } from '../../test/helpers/builders';
import { openApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { getButton, getDayTabs } from '../support/screens';

test('with 100 spots, the next session leads to the grid and a cell to its day', async ({
  page,
}) => {
  const spots = Array.from({ length: MAX_SPOT_COUNT }, (_, order) =>
    buildSpot({ id: `spot-${order}`, name: `Beach ${order}`, lat: 47 + order / 100, order }),
  );
  await openApp(page, { spots, devState: { constantWeather: { windKt: 20 } } });

  await getButton(page, /^Next session, Now.*Kitesurf at Beach 0/).click();
  await getButton(page, 'Show all 100 spots').click();
  await expect(getButton(page, /^Beach 12, Tuesday 16 June/)).toBeAttached();
  expect(await page.getByTestId('planner-row').count()).toBeLessThan(MAX_SPOT_COUNT / 2);
  await getButton(page, 'Beach 12, Saturday 20 June, 24 Go hours').click();

  await expect(page.getByRole('button', { name: 'Beach 12. Change spot' })).toBeVisible();
  await expect(getDayTabs(page).nth(4)).toHaveAttribute('aria-selected', 'true');
});
