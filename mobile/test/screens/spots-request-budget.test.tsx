import { screen } from 'expo-router/testing-library';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { ForecastProvider } from '@/services/forecast-provider';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { advanceTime, renderApp } from '../helpers/render-app';

const SPOTS = Array.from({ length: 12 }, (_, order) =>
  buildSpot({ id: `spot-${order}`, name: `Spot ${order}`, lat: 30 + order, order }),
);

/** Each hour, the wind moves to the next three spots. */
function createMovingWindProvider(requestTimes: number[]): ForecastProvider {
  const windyProvider = createConstantForecastProvider({ windKt: 20 });
  const calmProvider = createConstantForecastProvider({ windKt: 5 });
  return {
    ...calmProvider,
    fetchWeather(position, model) {
      requestTimes.push(Date.now());
      const hourIndex = Math.floor((Date.now() - TEST_NOW) / HOUR_MS);
      const isWindy = Math.floor((position.lat - 30) / 3) === hourIndex;
      return (isWindy ? windyProvider : calmProvider).fetchWeather(position, model);
    },
    fetchMarine(position, waveModel) {
      requestTimes.push(Date.now());
      return calmProvider.fetchMarine(position, waveModel);
    },
  };
}

test('12 spots on Mixed cost 48 requests in their busiest hour, while the best spots change', async () => {
  const requestTimes: number[] = [];
  await renderApp({ spots: SPOTS, services: { forecast: createMovingWindProvider(requestTimes) } });
  await screen.findByText(/^Likely/);

  for (let step = 0; step < 20; step++) await advanceTime(10 * MINUTE_MS);

  const hourlyCounts = requestTimes.map(
    (start) => requestTimes.filter((time) => time >= start && time < start + HOUR_MS).length,
  );
  expect(Math.max(...hourlyCounts)).toBe(48);
  expect(screen.getByText('Kitesurf at Spot 9')).toBeOnTheScreen();
}, 60_000);
