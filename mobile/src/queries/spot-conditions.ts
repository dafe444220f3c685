import { findLiveStation, listSpotStations, type Beacon } from '@/domain/forecast/beacon';
import type { SpotForecast } from '@/domain/forecast/forecast';
import { type Shore } from '@/domain/shore/shore';
import type { Spot } from '@/domain/spot';
import { HOUR_BOUNDARY_RESOLUTION_MS } from '@/domain/time';
import { getShoreConditions, type SpotConditions } from '@/domain/verdict/spot-conditions';

import { createStationsResource } from './beacons';
import { getValueOrStatus, type Resource, type ResourceReader } from './resource';
import type { Runtime } from './runtime';
import { createShoreResource } from './shore';
import { listTideResources, selectSpotTide } from './tides';

export interface ConditionsState {
  /** Keeps its identity until something that a verdict depends on changes. */
  conditions: SpotConditions;
  /** Null when the rider has set the orientation. */
  shore: Shore | 'loading' | 'failed' | null;
  /** True while the shore or the tide that a verdict needs is being read. */
  areConditionsLoading: boolean;
}

export function listConditionResources(runtime: Runtime, spot: Spot): Resource<unknown>[] {
  return [
    spot.orientationDeg === null ? createShoreResource(runtime, spot) : [],
    spot.tideRule ? listTideResources(runtime, spot) : [],
    createStationsResource(runtime) ?? [],
  ].flat();
}

function selectLiveStation(
  runtime: Runtime,
  readResource: ResourceReader,
  spot: Spot,
  now: number,
): Beacon | undefined {
  const resource = createStationsResource(runtime);
  const entry = resource && readResource(resource).data;
  if (!entry) return undefined;
  const stations = runtime.memoize(entry, `${spot.lat},${spot.lon}`, [], () =>
    listSpotStations(entry.value, spot),
  );
  return findLiveStation(stations, now);
}

export function selectConditions(
  runtime: Runtime,
  readResource: ResourceReader,
  spot: Spot,
  forecast: SpotForecast | undefined,
  now: number,
): ConditionsState {
  const { orientationDeg, tideRule, windSectors, swellSectors, isOffshoreSafe } = spot;
  const rules = { tideRule, windSectors, swellSectors, isOffshoreSafe };
  const shore =
    orientationDeg === null
      ? getValueOrStatus(readResource(createShoreResource(runtime, spot)))
      : null;
  const tide = tideRule && selectSpotTide(runtime, readResource, spot, forecast, now);
  const station = selectLiveStation(runtime, readResource, spot, now);
  // Rounded, so that a live station does not rebuild the spot's plans every minute.
  const roundedNow = now - (now % HOUR_BOUNDARY_RESOLUTION_MS);

  const inputs = [
    ...Object.values(rules),
    orientationDeg,
    spot.isFlatWater,
    shore,
    tide,
    station,
    station && roundedNow,
  ];
  const conditions = runtime.memoize(runtime, `conditions:${spot.id}`, inputs, () => ({
    ...rules,
    ...getShoreConditions(spot, typeof shore === 'string' ? null : shore),
    tide: typeof tide === 'string' ? null : tide,
    liveWind: station ? { station, now: roundedNow } : null,
  }));
  return { conditions, shore, areConditionsLoading: shore === 'loading' || tide === 'loading' };
}
