import type { Page } from '@playwright/test';

import { SAMPLE_SPOTS } from '../../dev/sample-data/sample-spots';
import { buildSpot } from '../../test/helpers/builders';
import { openApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { addSpot, expectSpotOrder, getButton, getSpotCard, selectPill } from '../support/screens';

async function openDevPanel(page: Page): Promise<void> {
  await getButton(page, 'Open the dev panel').click();
}

test('"Load sample data" skips the tutorial and adds the sample spots', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Skip')).toBeVisible();
  await openDevPanel(page);

  await getButton(page, 'Load sample data').click();

  await expectSpotOrder(
    page,
    SAMPLE_SPOTS.map((spot) => spot.name),
  );
});

test('a spot with no cache loads when "Go offline" is switched off', async ({ page }) => {
  await openApp(page, {
    spots: [buildSpot()],
    devState: { isOffline: true, constantWeather: { windKt: 20 } },
  });
  await expect(page.getByText('No forecast offline')).toBeVisible();

  await openDevPanel(page);
  await page.getByRole('switch', { name: 'Go offline' }).click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Kitesurf · Go')).toBeVisible();
});

test('a failing marine service leaves the wind usable', async ({ page }) => {
  await openApp(page, { devState: { constantWeather: { windKt: 20 } } });
  await openDevPanel(page);
  await page.getByRole('group', { name: 'Marine forecast' }).getByLabel('Failing').click();
  await getButton(page, 'Done').click();

  await addSpot(page, { name: 'Conleau', latitude: '47.65', longitude: '-2.76' });

  await expect(getSpotCard(page, 'Conleau')).toContainText('The sea forecast didn’t load.');
  await expect(getSpotCard(page, 'Conleau')).toContainText(/20\s*kt/);
});

test('"My location" returns the position that the panel sets', async ({ page }) => {
  await openApp(page, { url: '/spot/new' });
  await openDevPanel(page);
  await selectPill(page, 'Paris');
  await getButton(page, 'Done').click();

  await getButton(page, 'My location').click();

  await expect(page.getByRole('textbox', { name: 'Latitude' })).toHaveValue('48.8566');
});

test('"My location" is refused while the panel denies location', async ({ page }) => {
  await openApp(page, { url: '/spot/new' });
  await openDevPanel(page);
  await page.getByRole('switch', { name: 'Deny location' }).click();
  await getButton(page, 'Done').click();

  await getButton(page, 'My location').click();

  await expect(page.getByText('not allowed to use your location')).toBeVisible();
});
