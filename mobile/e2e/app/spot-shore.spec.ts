import type { Page } from '@playwright/test';

import { buildSpot } from '../../test/helpers/builders';
import { openApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { addSpot, getButton, getSpotCard, openForecast } from '../support/screens';

const NAME = 'Kerhillio';

/** Adds the beach in 20 kt from `dirDeg`. Only the app's own files can be requested. */
async function addBeach(page: Page, dirDeg: number): Promise<void> {
  await openApp(page, { devState: { constantWeather: { windKt: 20, gustKt: 24, dirDeg } } });
  const { origin } = new URL(page.url());
  await page.route(
    (url) => url.origin !== origin,
    (route) => route.abort('internetdisconnected'),
  );
  await addSpot(page, { name: NAME, latitude: '47.609', longitude: '−3.166' });
}

test('a beach added with only a name is No in 20 kt from the NE', async ({ page }) => {
  await addBeach(page, 45);
  await expect(getButton(getSpotCard(page, NAME), 'Kitesurf · No')).toBeVisible();
});

test('a beach added with only a name is Go in 20 kt from the SW', async ({ page }) => {
  await addBeach(page, 225);
  await expect(getButton(getSpotCard(page, NAME), 'Kitesurf · Go')).toBeVisible();
});

test('the same beach is No outside its tide span', async ({ page }) => {
  await addBeach(page, 225);
  await openForecast(page, NAME);
  await getButton(page, /^Edit/).click();
  await getButton(page, /^When it works here/).click();
  await page.getByRole('radio', { name: 'High' }).click();
  await getButton(page, 'Save spot').click();

  // High water is at 18:33, and the span is 2 h either side.
  await expect(getButton(page, /^14:00.*, No$/)).toBeVisible();
  await expect(getButton(page, /^18:00.*, Go$/)).toBeVisible();
});

test('the form reads the shore and the tide gauges while the phone is offline', async ({
  page,
}) => {
  await openApp(page, { url: '/spot/new', devState: { isOffline: true } });
  await page.getByRole('textbox', { name: 'Latitude' }).fill('47.609, −3.166');
  await expect(page.getByText('Open sea to the SW')).toBeVisible();
  await getButton(page, /^When it works here/).click();
  await expect(page.getByText('Gauge: Port Tudy')).toBeVisible();
});

for (const [section, label] of [
  ['shore', 'Adjust'],
  ['activities', 'Kitesurf'],
  ['flatWater', 'Flat water'],
  ['tide', 'High'],
  ['sectors', 'Wind'],
  ['offshore', 'Offshore wind is safe here'],
  ['pause', 'Pause this spot'],
] as const) {
  test(`a link to ${section} opens with that setting in view`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 480 });
    await openApp(page, { url: `/spot/spot-1?section=${section}`, spots: [buildSpot()] });
    await expect(page.getByLabel(label, { exact: true })).toBeInViewport({ ratio: 1 });
  });
}
