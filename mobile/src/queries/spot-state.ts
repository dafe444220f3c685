import type { ForecastModel, SpotForecast } from '@/domain/forecast/forecast';
import { isForecastExpired } from '@/domain/forecast/forecast-days';
import type { Spot } from '@/domain/spot';

import { createWeatherResource } from './forecast-resources';
import { loadResources } from './load-resources';
import type { Trigger } from './query-options';
import { hasFailed, type Resource, type ResourceReader } from './resource';
import type { Runtime } from './runtime';
import { type ConditionsState, listConditionResources, selectConditions } from './spot-conditions';
import { listForecastResources, selectSpotForecast } from './spot-forecast';

/** Everything that is known about one spot, for one model. */
export interface SpotState extends ConditionsState {
  spot: Spot;
  /** Keeps its identity until its data changes. Undefined once all its hours are past. */
  forecast: SpotForecast | undefined;
  /** 'unavailable' means that there is nothing to show and no download in progress. */
  status: 'loading' | 'ready' | 'unavailable';
  /** True when the latest download of a cached part failed, also for lack of a network. */
  hasRefreshFailed: boolean;
}

export function listSpotResources(
  runtime: Runtime,
  spot: Spot,
  model: ForecastModel,
): Resource<unknown>[] {
  return [...listForecastResources(runtime, spot, model), ...listConditionResources(runtime, spot)];
}

export function selectSpotState(
  runtime: Runtime,
  readResource: ResourceReader,
  spot: Spot,
  model: ForecastModel,
  now: number,
): SpotState {
  const forecast = selectSpotForecast(runtime, readResource, spot, model);
  const conditionsState = selectConditions(runtime, readResource, spot, forecast, now);
  if (forecast && !isForecastExpired(forecast, now)) {
    const hasRefreshFailed =
      hasFailed(readResource(createWeatherResource(runtime, spot, 'mixed'))) ||
      listForecastResources(runtime, spot, model)
        .map(readResource)
        .some((state) => state.data && hasFailed(state));
    return { ...conditionsState, spot, forecast, status: 'ready', hasRefreshFailed };
  }
  const isLoading = [model, 'mixed' as const].some(
    (name) => readResource(createWeatherResource(runtime, spot, name)).fetchStatus === 'fetching',
  );
  const status = isLoading ? 'loading' : 'unavailable';
  return { ...conditionsState, spot, forecast: undefined, status, hasRefreshFailed: !isLoading };
}

/** Resolves once every part of `spots` is fresh or has failed. Never rejects. */
export async function loadSpotStates(
  runtime: Runtime,
  spots: readonly Spot[],
  model: ForecastModel,
  trigger?: Trigger,
): Promise<SpotState[]> {
  const resources = spots.flatMap((spot) => listSpotResources(runtime, spot, model));
  const readResource = await loadResources(runtime, resources, trigger);
  return spots.map((spot) => selectSpotState(runtime, readResource, spot, model, Date.now()));
}
