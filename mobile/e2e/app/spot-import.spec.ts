import { buildSpot } from '../../test/helpers/builders';
import { buildPlaces } from '../../test/helpers/place-builders';
import { buildGpxPlaces } from '../../test/helpers/place-file-builders';
import { openApp } from '../support/app-state';
import { chooseFile } from '../support/choose-file';
import { expect, test } from '../support/fixtures';
import { getButton, getSpotCard, getSpotCards } from '../support/screens';

test('importing from 50,000 places fills the list and shows the first new card', async ({
  page,
}) => {
  const spots = Array.from({ length: 12 }, (_, order) =>
    buildSpot({ id: `spot-${order}`, name: `Saved ${order}`, lat: 30 + order, order }),
  );
  await openApp(page, { spots, devState: { position: { lat: 47, lon: -3 } } });
  await page.getByRole('tab', { name: 'More' }).click();
  const gpx = buildGpxPlaces(buildPlaces(50_000));
  await chooseFile(page, () => getButton(page, 'Import spots').click(), 'coast.gpx', gpx);

  const rows = page.getByRole('checkbox', { name: /^Place/ });
  await expect(rows.first()).toHaveAccessibleName(/^Place 100, Open/, { timeout: 30_000 });
  expect(await rows.count()).toBeLessThan(100);
  await getButton(page, 'All').click();
  await getButton(page, 'Add 88 spots').click();

  await expect(getSpotCard(page, 'Place 100')).toBeInViewport({ timeout: 30_000 });
  await expect(getButton(getSpotCard(page, 'Place 100'), /^Kitesurf · \w/)).toBeInViewport();
  expect(await getSpotCards(page).count()).toBeLessThan(40);
});
