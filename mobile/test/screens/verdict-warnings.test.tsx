import { screen } from 'expo-router/testing-library';

import { DAY_MS, HOUR_MS } from '@/domain/time';
import type { ForecastProvider } from '@/services/forecast-provider';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { advanceTime, renderApp } from '../helpers/render-app';
import { renderCommunity } from '../helpers/render-community';
import { buildReport } from '../helpers/report-builders';

async function renderSpot(url: string, forecast: ForecastProvider) {
  const view = await renderApp({ url, spots: [buildSpot()], services: { forecast } });
  await advanceTime(100);
  return view;
}

test('an hour without gusts has no verdict', async () => {
  await renderSpot('/', createConstantForecastProvider({ gustKt: null }));
  expect(screen.getByText('Kitesurf · No data')).toBeOnTheScreen();
});

describe('a rider report over the gust limit', () => {
  async function renderWithReport(url: string) {
    const services = { forecast: createConstantForecastProvider() };
    await renderCommunity([buildReport({ windKt: 45, gustKt: 60 })], { url, services });
    await advanceTime(100);
  }

  test("leaves the card's verdict at Go", async () => {
    await renderWithReport('/');
    expect(await screen.findByText(/Report just now$/)).toBeOnTheScreen();
    expect(screen.getByText('Kitesurf · Go')).toBeOnTheScreen();
  });

  test('leaves the current hour on Forecast at Go', async () => {
    await renderWithReport('/forecast');
    expect(await screen.findByTestId('report-row')).toHaveTextContent(/45.*60/);
    expect(screen.getAllByTestId('hour-row')[0]).toHaveAccessibleName(/^12:00.*, Go$/);
  });
});

test('Forecast names a safety stop on a Go day', async () => {
  const getOverrides = (time: number) => ({ hasThunder: time === TEST_NOW + 4 * HOUR_MS });
  await renderSpot('/forecast', createConstantForecastProvider({}, { getOverrides }));
  expect(screen.getByText('Thunder between 15:00 and 18:00')).toBeOnTheScreen();
});

test('Forecast says that the sea forecast has run out', async () => {
  const getOverrides = (time: number) => (time > TEST_NOW ? { swellM: null } : undefined);
  await renderSpot('/forecast', createConstantForecastProvider({}, { getOverrides }));
  expect(screen.getByText(/^The sea forecast has run out/)).toBeOnTheScreen();
});

test('an outdated forecast shows its age while the refresh is pending', async () => {
  const { services, unmount } = await renderSpot('/', createConstantForecastProvider());
  await advanceTime(5000);
  unmount();
  const forecast = { ...services.forecast, fetchWeather: () => new Promise<null>(() => undefined) };
  await renderApp({ services: { ...services, forecast }, now: TEST_NOW + 3.2 * DAY_MS });
  expect(await screen.findByText(/^Updating\. Last updated .* 3 days ago\./)).toBeOnTheScreen();
});

test('old swell dates a forecast whose wind is fresh', async () => {
  const { services, unmount } = await renderSpot('/', createConstantForecastProvider());
  await advanceTime(5000);
  unmount();
  const forecast = {
    ...services.forecast,
    fetchMarine: () => Promise.reject(new Error('Timeout')),
  };
  await renderApp({ services: { ...services, forecast }, now: TEST_NOW + 3.2 * DAY_MS });
  await advanceTime(5000);
  expect(screen.getByText(/^Couldn’t refresh\. Last updated .* 3 days ago\./)).toBeOnTheScreen();
});

test('Forecast gives the update time in the zone of the spot', async () => {
  await renderSpot(
    '/forecast',
    createConstantForecastProvider({}, { timeZone: 'Pacific/Marquesas' }),
  );
  expect(screen.getByText('Updated 00:30')).toBeOnTheScreen();
});
