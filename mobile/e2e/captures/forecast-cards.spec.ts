import { buildSpot } from '../../test/helpers/builders';
import { openApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { fetchServedHours, getReplayServerUrl } from '../support/replay-server';
import { selectDay } from '../support/screens';
import { TIDAL_SITE } from './sites';

test('the model at Dunkerque gives approximate high and low waters', async ({ page }) => {
  const { name, lat, lon } = TIDAL_SITE;
  const url = getReplayServerUrl();
  await page.clock.setSystemTime((await fetchServedHours(TIDAL_SITE))[0]!.time);

  await openApp(page, {
    url: '/forecast',
    spots: [buildSpot({ name, lat, lon, tideSource: 'model' })],
    devState: { serviceUrls: { forecastApiUrl: url, marineApiUrl: url } },
  });

  // The capture's turning points are 1.84 m at 03:00, −2.6 at 10:00, 1.73 at 15:00, −1.86 at 22:00.
  const card = page.getByTestId('timeline-card');
  await expect(card.getByRole('img')).toHaveAccessibleName(
    /Tide: High about 03:30, Low about 10:30, High about 16:00, Low about 22:30$/,
  );
  await expect(page.getByTestId('shore-header')).toContainText('Water 9°');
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
