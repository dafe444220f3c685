import type { ForecastModel } from '@/domain/forecast/forecast';
import {
  landSeriesSchema,
  marineSeriesSchema,
  weatherSeriesSchema,
  type LandSeries,
  type MarineSeries,
  type WeatherSeries,
} from '@/domain/forecast/forecast-series';
import type { Position } from '@/domain/spot';
import { HOUR_MS } from '@/domain/time';
import type { ForecastProvider } from '@/services/forecast-provider';

import type { CachedResource } from './cached-query-options';

const FORECAST_STALE_TIME_MS = HOUR_MS;

const cachedWeatherSchema = weatherSeriesSchema.nullable();
const cachedMarineSchema = marineSeriesSchema.nullable();

/** The prefix of every cache key that belongs to the spot at this position. */
export function getForecastKeyPrefix({ lat, lon }: Position): string {
  return `forecast:${lat},${lon}:`;
}

export function createWeatherResource(
  provider: ForecastProvider,
  { lat, lon }: Position,
  model: ForecastModel,
): CachedResource<WeatherSeries | null> {
  return {
    key: getForecastKeyPrefix({ lat, lon }) + model,
    version: 1,
    schema: cachedWeatherSchema,
    staleTimeMs: FORECAST_STALE_TIME_MS,
    fetchValue: (signal) => provider.fetchWeather({ lat, lon }, model, signal),
  };
}

export function createMarineResource(
  provider: ForecastProvider,
  { lat, lon }: Position,
): CachedResource<MarineSeries | null> {
  return {
    key: `${getForecastKeyPrefix({ lat, lon })}marine`,
    version: 1,
    schema: cachedMarineSchema,
    staleTimeMs: FORECAST_STALE_TIME_MS,
    fetchValue: (signal) => provider.fetchMarine({ lat, lon }, signal),
  };
}

export function createLandResource(
  provider: ForecastProvider,
  { lat, lon }: Position,
  orientationDeg: number,
): CachedResource<LandSeries> {
  return {
    key: `${getForecastKeyPrefix({ lat, lon })}land:${orientationDeg}`,
    version: 1,
    schema: landSeriesSchema,
    staleTimeMs: FORECAST_STALE_TIME_MS,
    fetchValue: (signal) => provider.fetchLand({ lat, lon }, orientationDeg, signal),
  };
}
