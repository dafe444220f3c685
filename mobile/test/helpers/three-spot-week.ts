import { DAY_MS, HOUR_MS } from '@/domain/time';
import type { ForecastProvider } from '@/services/forecast-provider';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { buildSpot, TEST_NOW } from './builders';

export const THREE_SPOTS = ['Penthièvre', 'La Torche', 'Le Dossen'].map((name, order) =>
  buildSpot({ id: name, name, order, lat: 47 + order }),
);

/** The planner screen and the runtime without React must both give these windows. */
export const THREE_SPOT_WINDOWS = [
  'Wed 17 · 12:00–14:00, Penthièvre',
  'Thu 18 · 12:00–15:00, La Torche',
  'Fri 19 · 12:00–16:00, Le Dossen',
];

/** 5 kt, except for 20 kt in the hours of THREE_SPOT_WINDOWS. */
export function createThreeSpotProvider(): ForecastProvider {
  return {
    ...createConstantForecastProvider(),
    fetchWeather(position, model) {
      const index = THREE_SPOTS.findIndex(({ lat }) => lat === position.lat);
      const start = TEST_NOW + (index + 1) * DAY_MS;
      const getOverrides = (time: number) => ({
        windKt: time >= start && time < start + (index + 2) * HOUR_MS ? 20 : 5,
      });
      return createConstantForecastProvider({}, { getOverrides }).fetchWeather(position, model);
    },
  };
}
