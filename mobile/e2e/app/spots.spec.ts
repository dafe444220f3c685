import { buildSpot } from '../../test/helpers/builders';
import { openApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { addSpot, getButton, getSpotCard } from '../support/screens';

function buildSpots(spotCount: number, favouriteCount: number) {
  return Array.from({ length: spotCount }, (_, order) =>
    buildSpot({
      id: `spot-${order}`,
      name: `Spot ${order}`,
      lat: 47 + order / 10,
      order,
      favourite: order < favouriteCount,
      activityIds: ['kitesurf', 'surf'],
    }),
  );
}

for (const [width, dayCount] of [
  [320, 6],
  [360, 7],
] as const) {
  test(`a card shows ${dayCount} whole days at ${width} pt`, async ({ page }) => {
    await page.setViewportSize({ width, height: 844 });
    await openApp(page, { spots: buildSpots(1, 0) });

    const days = page.getByTestId('spot-week').getByRole('button');
    await expect(days).toHaveCount(dayCount);
    await expect(days.last()).toBeInViewport({ ratio: 1 });
  });
}

test('seven days at two favourites are in view without scrolling', async ({ page }) => {
  await openApp(page, { spots: buildSpots(4, 2) });

  for (const name of ['Spot 0', 'Spot 1']) {
    const days = getSpotCard(page, name).getByTestId('spot-week').getByRole('button');
    await expect(days).toHaveCount(7);
    for (const day of await days.all()) await expect(day).toBeInViewport({ ratio: 1 });
  }
});

test('a double tap on a star changes only its own spot', async ({ page }) => {
  await openApp(page, {
    spots: buildSpots(3, 3),
    devState: { constantWeather: { windKt: 20 } },
  });
  await expect(page.getByTestId('spot-week')).toHaveCount(3);

  await getButton(page, 'Remove Spot 0 from favourites').dblclick({ delay: 30 });

  await expect(getButton(page, 'Add Spot 0 to favourites')).toBeAttached();
  await expect(getButton(page, /^Remove Spot \d from favourites$/)).toHaveCount(2);
});

test('a newly saved spot is in view at the end of a long list', async ({ page }) => {
  await openApp(page, { spots: buildSpots(20, 2) });

  await addSpot(page, { name: 'Conleau', latitude: '47.65', longitude: '−2.76' });

  await expect(getButton(page, 'Conleau')).toBeInViewport({ ratio: 1 });
});

for (const [controlName, label] of [
  ['chip', 'Kitesurf · Go'],
  ['day cell', /^Wednesday 17/],
  ['star', 'Add Spot 0 to favourites'],
] as const) {
  test(`a long press on a ${controlName} lifts the card`, async ({ page }) => {
    await openApp(page, { spots: buildSpots(1, 0), devState: { constantWeather: { windKt: 20 } } });
    const name = getButton(page, 'Spot 0');
    await expect(page.getByTestId('spot-week')).toBeVisible();
    await getButton(page, label).hover();
    const initialWidth = (await name.boundingBox())!.width;

    await page.mouse.down();

    await expect.poll(async () => (await name.boundingBox())!.width).toBeGreaterThan(initialWidth);
  });
}
