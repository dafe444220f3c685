import { DAY_MS, HOUR_MS } from '@/domain/time';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { TEST_NOW } from './builders';

/** Thursday 18 June, 14:00 in Paris. */
export const WINDOW_START = TEST_NOW + 2 * DAY_MS + 2 * HOUR_MS;

/** 5 kt, except for 20 kt on Thursday from 14:00 to 17:00 in every model but GFS. */
export function createOneWindowProvider(timeZone?: string) {
  return createConstantForecastProvider(
    { windKt: 5 },
    {
      timeZone,
      getOverrides: (time, model) =>
        model !== 'gfs' && time >= WINDOW_START && time < WINDOW_START + 3 * HOUR_MS
          ? { windKt: 20 }
          : undefined,
    },
  );
}
