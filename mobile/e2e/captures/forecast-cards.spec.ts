import { buildSpot } from '../../test/helpers/builders';
import { openApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { fetchServedHours, getReplayServerUrl } from '../support/replay-server';
import { openForecast, selectDay } from '../support/screens';
import { addSite, TIDAL_SITE } from './sites';

test('the Dunkerque site shows its high and low waters', async ({ page }) => {
  await addSite(page, TIDAL_SITE, ['SUP']);

  await openForecast(page, TIDAL_SITE.name);

  // The capture's turning points are 1.84 m at 03:00, −2.6 at 10:00, 1.73 at 15:00, −1.86 at 22:00.
  const card = page.getByTestId('tide-card');
  await expect(card.getByRole('img')).toHaveAccessibleName(
    'Tide: High 02:55, Low 09:50, High 15:25, Low 22:00',
  );
  await expect(card).toContainText('Water 9°');
  await selectDay(page, 3);
  await expect(card).toContainText('The tide forecast doesn’t reach this day.');
});

test('a north-facing beach takes its thermal from the land to its south', async ({ page }) => {
  const { name, lat, lon } = TIDAL_SITE;
  const hours = await fetchServedHours(TIDAL_SITE);
  const readTempsC = (startHour: number, endHour: number) =>
    hours.slice(startHour, endHour + 1).map((hour) => hour.tempC!);
  const riseC = Math.max(...readTempsC(12, 17)) - Math.min(...readTempsC(6, 9));
  const url = getReplayServerUrl();
  await page.clock.setSystemTime(hours[0]!.time);
  const landRequest = page.waitForRequest(/cell_selection=land/);

  await openApp(page, {
    url: '/forecast',
    spots: [buildSpot({ name, lat, lon, orientationDeg: 0 })],
    devState: { serviceUrls: { forecastApiUrl: url, marineApiUrl: url } },
  });

  const { searchParams } = new URL((await landRequest).url());
  expect(Object.fromEntries(searchParams)).toMatchObject({ latitude: '51.01', longitude: '2.37' });
  await expect(page.getByTestId('thermal-card')).toContainText(
    `Land warms by ${Number(riseC.toFixed(1))}°`,
  );
});
