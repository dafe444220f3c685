import * as z from 'zod';

import { FORECAST_DAY_COUNT, type SpotForecast } from '@/domain/forecast/forecast';
import type { MarineSeries } from '@/domain/forecast/forecast-series';
import type { Position, Spot } from '@/domain/spot';
import {
  hasTide,
  MODEL_TIDE_SOURCE,
  nearbyGaugeSchema,
  selectGauge,
  type NearbyGauge,
} from '@/domain/tides/gauge';
import { readNearbyGauges } from '@/domain/tides/gauge-asset';
import { predictGaugeTide } from '@/domain/tides/gauge-tide';
import { buildModelTide } from '@/domain/tides/model-tide';
import type { TideResult } from '@/domain/tides/tide';
import { DAY_MS, HOUR_MS, type TimeRange } from '@/domain/time';

import { createMarineResource, getForecastKeyPrefix } from './forecast-resources';
import { loadResources } from './load-resources';
import { MEMORY_QUERY_OPTIONS } from './query-options';
import { getValueOrStatus, type Resource, type ResourceReader } from './resource';
import type { Runtime } from './runtime';
import { createShoreResource } from './shore';

/** Increase it when the gauge asset changes, to discard stored gauges. */
const GAUGES_VERSION = 1;
const gaugesSchema = z.array(nearbyGaugeSchema);

/** The fields of a spot that its tide depends on. */
export type TideSpot = Pick<
  Spot,
  'lat' | 'lon' | 'isFlatWater' | 'tideSource' | 'tideShiftMinutes'
>;

function loadNearbyGauges({ services }: Runtime, position: Position): Promise<NearbyGauge[]> {
  return readNearbyGauges(
    (offset, length) => services.bundledData.readBytes('tide-gauges', offset, length),
    position,
  );
}

function createGaugesResource(runtime: Runtime, { lat, lon }: Position): Resource<NearbyGauge[]> {
  return {
    key: `${getForecastKeyPrefix({ lat, lon })}gauges`,
    version: GAUGES_VERSION,
    schema: gaugesSchema,
    staleTimeMs: Infinity,
    isLocal: true,
    fetchValue: () => loadNearbyGauges(runtime, { lat, lon }),
  };
}

/** The gauges near any position, such as that of an unsaved spot. They are kept in memory only. */
export function createGaugesQueryOptions(runtime: Runtime, position: Position | null) {
  return {
    ...MEMORY_QUERY_OPTIONS,
    queryKey: ['gauges', position?.lat, position?.lon],
    queryFn: () => position && loadNearbyGauges(runtime, position),
    enabled: position !== null,
  };
}

/** Returns where the tide of `spot` comes from, or null if the spot has no tide. */
function selectTideSource(
  runtime: Runtime,
  readResource: ResourceReader,
  spot: TideSpot,
): NearbyGauge | 'model' | 'loading' | 'failed' | null {
  const shore = getValueOrStatus(readResource(createShoreResource(runtime, spot)));
  if (shore === 'loading') return shore;
  if (shore !== 'failed' && !hasTide(shore, spot.tideSource)) return null;
  if (spot.tideSource === MODEL_TIDE_SOURCE) return 'model';
  const gauges = getValueOrStatus(readResource(createGaugesResource(runtime, spot)));
  return typeof gauges === 'string' ? gauges : (selectGauge(gauges, spot.tideSource) ?? 'model');
}

/** Flat water has no marine forecast. This resource downloads one only if the tide needs it. */
function createSeaLevelResource(runtime: Runtime, spot: TideSpot): Resource<MarineSeries | null> {
  const marine = createMarineResource(runtime, spot, 'default');
  return {
    ...marine,
    // Whether the model is needed depends on tideSource.
    key: `${getForecastKeyPrefix(spot)}sea-level:${spot.tideSource}`,
    async fetchValue(signal) {
      const readResource = await loadResources(runtime, listLocalResources(runtime, spot));
      const source = selectTideSource(runtime, readResource, spot);
      if (source === 'failed') throw new Error('The sea level depends on the gauges, which failed');
      return source === 'model' ? marine.fetchValue(signal) : null;
    },
  };
}

function listLocalResources(runtime: Runtime, spot: TideSpot): Resource<unknown>[] {
  return [createShoreResource(runtime, spot), createGaugesResource(runtime, spot)];
}

/** Lists what `selectSpotTide` reads, besides the forecast. */
export function listTideResources(runtime: Runtime, spot: TideSpot): Resource<unknown>[] {
  const resources = listLocalResources(runtime, spot);
  return spot.isFlatWater ? [...resources, createSeaLevelResource(runtime, spot)] : resources;
}

function selectFlatWaterModelTide(runtime: Runtime, readResource: ResourceReader, spot: TideSpot) {
  const series = getValueOrStatus(readResource(createSeaLevelResource(runtime, spot)));
  if (!series || typeof series === 'string') return series;
  return runtime.memoize(series, `tide:${spot.tideShiftMinutes}`, [], () => {
    const samples = series.seaLevelM.map((seaLevelM, index) => ({
      time: series.startTime + index * HOUR_MS,
      seaLevelM,
    }));
    return buildModelTide(samples, spot.tideShiftMinutes);
  });
}

function selectModelTide(runtime: Runtime, spot: TideSpot, forecast: SpotForecast | undefined) {
  if (!forecast || forecast.seaStatus === 'loading') return 'loading';
  const tide = runtime.memoize(forecast, `tide:${spot.tideShiftMinutes}`, [], () =>
    buildModelTide(forecast.hours, spot.tideShiftMinutes),
  );
  const hasSeaFailed = forecast.seaStatus === 'failed' || forecast.seaStatus === 'partial';
  return tide ?? (hasSeaFailed ? 'failed' : null);
}

/** Returns a range that holds yesterday to the last forecast day, in every time zone. */
export function getTideRange(now: number): TimeRange {
  const utcDayStart = Math.floor(now / DAY_MS) * DAY_MS;
  return {
    startTime: utcDayStart - 2 * DAY_MS,
    endTime: utcDayStart + (FORECAST_DAY_COUNT + 1) * DAY_MS,
  };
}

/**
 * Returns the tide of `spot`, with the rider's source and shift. Every caller gets the same object
 * until its data or the UTC day changes. Only the model's tide needs `forecast`.
 */
export function selectSpotTide(
  runtime: Runtime,
  readResource: ResourceReader,
  spot: TideSpot,
  forecast: SpotForecast | undefined,
  now: number,
): TideResult {
  const source = selectTideSource(runtime, readResource, spot);
  if (source === 'model') {
    return spot.isFlatWater
      ? selectFlatWaterModelTide(runtime, readResource, spot)
      : selectModelTide(runtime, spot, forecast);
  }
  if (!source || typeof source === 'string') return source;
  const range = getTideRange(now);
  return runtime.memoize(source, `tide:${spot.tideShiftMinutes}`, [range.startTime], () =>
    predictGaugeTide(source, range, spot.tideShiftMinutes),
  );
}
