import type { Page } from '@playwright/test';

import { buildSpot } from '../../test/helpers/builders';
import { openApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { getReplayServerUrl } from '../support/replay-server';

/** Opens Forecast at a position, and returns the card once both sources are in the cache. */
async function openBeacons(page: Page, lat: number, lon: number) {
  // The server dates its newest reading at the time of the request.
  await page.clock.setSystemTime(Date.now());
  const url = getReplayServerUrl();
  await openApp(page, {
    url: '/forecast',
    spots: [buildSpot({ lat, lon })],
    devState: { serviceUrls: { stationApiUrl: url, metarApiUrl: url } },
  });
  await page.waitForFunction(
    () => Object.keys(localStorage).filter((key) => key.startsWith('cache:beacons:')).length === 2,
  );
  const card = page.getByTestId('beacons-card');
  await expect(card).toContainText(/OpenWindMap|No live beacon/);
  return { card, rows: card.getByTestId('beacon-row') };
}

test('Vannes airfield is a beacon for 47.65, −2.76, once', async ({ page }) => {
  const { rows } = await openBeacons(page, 47.65, -2.76);
  await expect(rows.filter({ hasText: 'LFRV' })).toHaveAccessibleName(
    /^Vannes\/Meucon \(LFRV\), 8\.4\skm, \d+ min ago, Airfield, Wind 5\skt, from the west/,
  );
});

test('a variable direction and an absent gust show as such at 48.44, −4.41', async ({ page }) => {
  const { rows } = await openBeacons(page, 48.44, -4.41);
  await expect(rows.filter({ hasText: 'LFRB' })).toContainText('VRB2–');
});

test('station 1708 is live, in knots, at 45.90, 6.22', async ({ page }) => {
  const { rows } = await openBeacons(page, 45.9, 6.22);
  // The capture has 24.5 km/h and gusts of 57 km/h.
  await expect(rows.filter({ hasText: 'Déco Anglettaz 1570m' })).toHaveAccessibleName(
    /min ago, Wind 13\skt, gusts 31\skt, from the south/,
  );
});

test('the stale station 1720 is not shown at 45.90, 6.22', async ({ page }) => {
  const { card } = await openBeacons(page, 45.9, 6.22);
  await expect(card).toContainText('Anglettaz');
  await expect(card).not.toContainText('Doussard');
});

test('the station that is off is not shown at 45.42, 6.17', async ({ page }) => {
  const { card } = await openBeacons(page, 45.42, 6.17);
  await expect(card).not.toContainText('Val Pelouse');
});

test('0, 0 has none near, despite a station without coordinates and a 204', async ({ page }) => {
  const metarResponse = page.waitForResponse(/\/api\/data\/metar/);
  const { card } = await openBeacons(page, 0, 0);
  expect((await metarResponse).status()).toBe(204);
  await expect(card).toContainText('No live beacon within 30 km of this spot.');
});
