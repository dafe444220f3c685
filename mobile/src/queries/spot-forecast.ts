import { getExtent } from '@/domain/extent';
import { buildSpotForecast } from '@/domain/forecast/build-spot-forecast';
import type { ForecastModel, SpotForecast } from '@/domain/forecast/forecast';
import type { Spot } from '@/domain/spot';

import { createMarineResource, createWeatherResource } from './forecast-resources';
import { getValueOrStatus, type Resource, type ResourceReader } from './resource';
import type { Runtime } from './runtime';

/** The fields of a spot that its forecast depends on. */
export type ForecastSpot = Pick<Spot, 'lat' | 'lon' | 'isFlatWater'>;

function createResources(runtime: Runtime, spot: ForecastSpot, model: ForecastModel) {
  return {
    mixed: model === 'mixed' ? null : createWeatherResource(runtime, spot, 'mixed'),
    weather: createWeatherResource(runtime, spot, model),
    sea: spot.isFlatWater ? null : createMarineResource(runtime, spot, 'default'),
    longRangeSea: spot.isFlatWater ? null : createMarineResource(runtime, spot, 'longRange'),
  };
}

export function listForecastResources(
  runtime: Runtime,
  spot: ForecastSpot,
  model: ForecastModel,
): Resource<unknown>[] {
  return Object.values(createResources(runtime, spot, model)).filter((resource) => !!resource);
}

/**
 * Builds the forecast from the resources that have arrived. Every caller gets the same object
 * until one of them changes. Undefined without any wind, and while `model` or Mixed, which has
 * hazards of its own, is loading.
 */
export function selectSpotForecast(
  runtime: Runtime,
  readResource: ResourceReader,
  spot: ForecastSpot,
  model: ForecastModel,
): SpotForecast | undefined {
  const resources = createResources(runtime, spot, model);
  const weather = getValueOrStatus(readResource(resources.weather));
  const mixed = resources.mixed && getValueOrStatus(readResource(resources.mixed));
  const entries = Object.values(resources).flatMap((resource) => {
    const entry = resource && readResource<unknown>(resource).data;
    return entry?.value ? entry : [];
  });
  const fetchedAt = getExtent(entries.map((entry) => entry.fetchedAt)).min;
  if (weather === 'loading' || mixed === 'loading' || !entries[0] || fetchedAt === null)
    return undefined;

  const inputs = {
    model,
    weather,
    fill: mixed === 'failed' ? null : mixed,
    sea: resources.sea ? getValueOrStatus(readResource(resources.sea)) : ('flatWater' as const),
    longRangeSea: resources.longRangeSea && getValueOrStatus(readResource(resources.longRangeSea)),
    fetchedAt,
  };
  // Two spots can share a position and differ in isFlatWater.
  return runtime.memoize(entries[0], `${model}:${spot.isFlatWater}`, Object.values(inputs), () =>
    buildSpotForecast(inputs),
  );
}
