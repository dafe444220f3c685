import { buildSpotForecast, type SeaInput } from '@/domain/forecast/build-spot-forecast';
import { getExtent } from '@/domain/extent';
import type { ForecastModel, SpotForecast } from '@/domain/forecast/forecast';
import type { WeatherSeries } from '@/domain/forecast/forecast-series';
import {
  COMPARED_MODELS,
  type ComparedModel,
  type ModelForecasts,
} from '@/domain/planner/model-agreement';
import { splitIntoChunks } from '@/lib/chunk';
import { useServices } from '@/services/services';
import type { CacheEntry } from '@/stores/storage/persistent-cache';
import { useSetting } from '@/stores/settings';

import { createWeatherResource } from '../forecast-resources';
import { getSeaInput } from './select-spot-forecast';
import { refreshQueries, useCachedQueries, type CachedQuery } from '../use-cached-queries';
import { hasSettled, useForecastQueries, type ForecastSpot } from './use-forecast-queries';

/** 'failed' is a failed request with no cache, including for lack of a network. */
type ModelStatus = 'loading' | 'ready' | 'notCovered' | 'failed';

export interface ModelForecastsResult {
  /** Each model's own hours, with no fill from Mixed. */
  forecasts: ModelForecasts;
  statuses: Record<ComparedModel, ModelStatus>;
  /** True until every model has data or has failed. A count is incomplete until then. */
  isLoading: boolean;
  /** When the oldest of `forecasts` was downloaded; null when there is none. */
  fetchedAt: number | null;
  hasRefreshFailed: boolean;
  /** Downloads the models again, even fresh ones. Never rejects. */
  refresh(): Promise<void>;
}

type WeatherEntry = CacheEntry<WeatherSeries | null>;

const builtForecasts = new WeakMap<WeatherEntry, { sea: SeaInput; forecast?: SpotForecast }>();

function selectUnfilledForecast(entry: WeatherEntry, model: ComparedModel, sea: SeaInput) {
  const previous = builtForecasts.get(entry);
  if (previous?.sea === sea) return previous.forecast;
  const { value: weather, fetchedAt } = entry;
  const forecast = buildSpotForecast({ model, weather, fill: null, sea, fetchedAt });
  builtForecasts.set(entry, { sea, forecast });
  return forecast;
}

function getModelStatus(query: CachedQuery<WeatherSeries | null> | undefined): ModelStatus {
  if (query?.data) return query.data.value ? 'ready' : 'notCovered';
  // Counting errors keeps the status at 'failed' during retries.
  return query && query.errorUpdateCount > 0 ? 'failed' : 'loading';
}

function selectModelForecasts(
  queries: (CachedQuery<WeatherSeries | null> | undefined)[],
  sea: SeaInput,
): ModelForecastsResult {
  const forecasts: ModelForecasts = {};
  const statuses = {} as ModelForecastsResult['statuses'];
  COMPARED_MODELS.forEach((model, index) => {
    const entry = queries[index]?.data;
    if (entry?.value) forecasts[model] = selectUnfilledForecast(entry, model, sea);
    statuses[model] = getModelStatus(queries[index]);
  });
  const fetchTimes = Object.values(forecasts).map((forecast) => forecast.fetchedAt);

  return {
    forecasts,
    statuses,
    isLoading: Object.values(statuses).includes('loading'),
    fetchedAt: getExtent(fetchTimes).min,
    hasRefreshFailed: queries.some((query) => query?.isError),
    refresh: () => refreshQueries(queries.filter((query) => query !== undefined)),
  };
}

/**
 * Returns the four compared models of each of `spots`. They are requested only after the weather
 * and marine data of `selectedModel`, which defaults to the `defaultModel` setting.
 */
export function useModelForecastsOfSpots(
  spots: readonly ForecastSpot[],
  selectedModel?: ForecastModel,
): ModelForecastsResult[] {
  const { forecast: provider } = useServices();
  const defaultModel = useSetting('defaultModel');
  const spotQueries = useForecastQueries(spots, selectedModel ?? defaultModel);
  const queries = useCachedQueries(
    spots.flatMap((spot, index) => {
      const isEnabled = hasSettled(spotQueries[index] ?? {});
      return COMPARED_MODELS.map((model) =>
        isEnabled ? createWeatherResource(provider, spot, model) : null,
      );
    }),
  );
  return splitIntoChunks(queries, COMPARED_MODELS.length).map((modelQueries, index) =>
    selectModelForecasts(modelQueries, getSeaInput(spotQueries[index] ?? {})),
  );
}

export function useModelForecasts(
  spot: ForecastSpot,
  selectedModel?: ForecastModel,
): ModelForecastsResult {
  const [result] = useModelForecastsOfSpots([spot], selectedModel);
  if (!result) throw new Error('useModelForecastsOfSpots returned no result for one spot');
  return result;
}
