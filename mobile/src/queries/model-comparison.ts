import { getExtent } from '@/domain/extent';
import {
  COMPARED_MODELS,
  type ComparedModel,
  type ModelForecasts,
} from '@/domain/planner/model-agreement';
import { isForecastOutdated } from '@/domain/verdict/outlook';

import { createWeatherResource } from './forecast-resources';
import { getValueOrStatus, hasFailed, type Resource, type ResourceReader } from './resource';
import type { Runtime } from './runtime';
import { listForecastResources, selectSpotForecast, type ForecastSpot } from './spot-forecast';

/** 'failed' is a failed download with no cache, also for lack of a network. */
type ModelStatus = 'loading' | 'ready' | 'outdated' | 'notCovered' | 'failed';

/** Keeps its identity until one of its values changes. */
export interface ModelComparison {
  /** Only the models whose status is 'ready'. */
  forecasts: ModelForecasts;
  statuses: Record<ComparedModel, ModelStatus>;
  /** True until every model has data or has failed. A count is incomplete until then. */
  isLoading: boolean;
  /** When the oldest of `forecasts` was downloaded; null when there is none. */
  fetchedAt: number | null;
  hasRefreshFailed: boolean;
}

export function listComparisonResources(runtime: Runtime, spot: ForecastSpot): Resource<unknown>[] {
  return COMPARED_MODELS.flatMap((model) => listForecastResources(runtime, spot, model));
}

export function selectModelComparison(
  runtime: Runtime,
  readResource: ResourceReader,
  spot: ForecastSpot,
  now: number,
): ModelComparison {
  const forecasts: ModelForecasts = {};
  const statuses = {} as ModelComparison['statuses'];
  const fetchTimes: number[] = [];
  let hasRefreshFailed = false;
  for (const model of COMPARED_MODELS) {
    const state = readResource(createWeatherResource(runtime, spot, model));
    const series = getValueOrStatus(state);
    hasRefreshFailed ||= hasFailed(state);
    if (typeof series === 'string') statuses[model] = series;
    else if (!series || !state.data) statuses[model] = 'notCovered';
    else if (isForecastOutdated(state.data.fetchedAt, now)) {
      statuses[model] = hasFailed(state) ? 'outdated' : 'loading';
    } else {
      statuses[model] = 'ready';
      forecasts[model] = selectSpotForecast(runtime, readResource, spot, model);
      fetchTimes.push(state.data.fetchedAt);
    }
  }
  const isLoading = Object.values(statuses).includes('loading');
  const fetchedAt = getExtent(fetchTimes).min;
  const inputs = [
    ...COMPARED_MODELS.flatMap((model) => [statuses[model], forecasts[model]]),
    fetchedAt,
    hasRefreshFailed,
  ];
  return runtime.memoize(runtime, `models:${spot.lat},${spot.lon}`, inputs, () => ({
    forecasts,
    statuses,
    isLoading,
    fetchedAt,
    hasRefreshFailed,
  }));
}
