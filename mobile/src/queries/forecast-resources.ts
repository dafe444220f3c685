import type { ForecastModel, WaveModel } from '@/domain/forecast/forecast';
import {
  hasLostColumn,
  landSeriesSchema,
  marineSeriesSchema,
  weatherSeriesSchema,
  type LandSeries,
  type MarineSeries,
  type WeatherSeries,
} from '@/domain/forecast/forecast-series';
import type { Position } from '@/domain/spot';
import { HOUR_MS } from '@/domain/time';
import { isForecastOutdated } from '@/domain/verdict/outlook';
import type { CacheEntry } from '@/stores/storage/persistent-cache';

import type { Resource } from './resource';
import type { Runtime } from './runtime';

const cachedWeatherSchema = weatherSeriesSchema.nullable();
const cachedMarineSchema = marineSeriesSchema.nullable();

/**
 * A model's area does not change, so an empty answer never replaces a series. One that lacks a
 * variable replaces only an outdated series, whose other variables would be the greater risk.
 */
function hasLostData(series: object | null, previous: CacheEntry<object | null>): boolean {
  if (!previous.value) return false;
  if (!series) return true;
  return (
    !isForecastOutdated(previous.fetchedAt, Date.now()) && hasLostColumn(series, previous.value)
  );
}

const MARINE_KEY_SUFFIXES: Record<WaveModel, string> = { default: 'marine', longRange: 'waves' };
const SERIES_OPTIONS = { version: 2, staleTimeMs: HOUR_MS, hasLostData };

/** The prefix of every cache key that belongs to the spot at this position. */
export function getForecastKeyPrefix({ lat, lon }: Position): string {
  return `forecast:${lat},${lon}:`;
}

export function createWeatherResource(
  { services }: Runtime,
  { lat, lon }: Position,
  model: ForecastModel,
): Resource<WeatherSeries | null> {
  return {
    ...SERIES_OPTIONS,
    key: getForecastKeyPrefix({ lat, lon }) + model,
    schema: cachedWeatherSchema,
    fetchValue: (signal) => services.forecast.fetchWeather({ lat, lon }, model, signal),
  };
}

export function createMarineResource(
  { services }: Runtime,
  { lat, lon }: Position,
  waveModel: WaveModel,
): Resource<MarineSeries | null> {
  return {
    ...SERIES_OPTIONS,
    key: getForecastKeyPrefix({ lat, lon }) + MARINE_KEY_SUFFIXES[waveModel],
    schema: cachedMarineSchema,
    fetchValue: (signal) => services.forecast.fetchMarine({ lat, lon }, waveModel, signal),
  };
}

export function createLandResource(
  { services }: Runtime,
  { lat, lon }: Position,
  orientationDeg: number,
): Resource<LandSeries> {
  return {
    ...SERIES_OPTIONS,
    key: `${getForecastKeyPrefix({ lat, lon })}land:${orientationDeg}`,
    schema: landSeriesSchema,
    fetchValue: (signal) => services.forecast.fetchLand({ lat, lon }, orientationDeg, signal),
  };
}
