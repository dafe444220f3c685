import { getExtent } from '@/domain/extent';
import type { ForecastModel } from '@/domain/forecast/forecast';
import {
  needsMixedFill,
  type MarineSeries,
  type WeatherSeries,
} from '@/domain/forecast/forecast-series';
import type { Spot } from '@/domain/spot';
import { useServices } from '@/services/services';

import { createMarineResource, createWeatherResource } from '../forecast-resources';
import { useCachedQueries, type CachedQuery } from '../use-cached-queries';

/** The fields of a spot that its forecast depends on. */
export type ForecastSpot = Pick<Spot, 'lat' | 'lon' | 'isFlatWater'>;

/** The queries behind one spot's forecast. */
export interface ForecastQueries {
  weather?: CachedQuery<WeatherSeries | null>;
  /** Mixed. Present once `weather` is known to end early or not to cover the spot. */
  fill?: CachedQuery<WeatherSeries | null>;
  /** Absent on flat water. */
  marine?: CachedQuery<MarineSeries | null>;
}

/** Returns the queries of each of `spots`, in the same order. */
export function useForecastQueries(
  spots: readonly ForecastSpot[],
  model: ForecastModel,
): ForecastQueries[] {
  const { forecast: provider } = useServices();
  const weatherQueries = useCachedQueries(
    spots.map((spot) => createWeatherResource(provider, spot, model)),
  );
  const marineQueries = useCachedQueries(
    spots.map((spot) => (spot.isFlatWater ? null : createMarineResource(provider, spot))),
  );
  const fillQueries = useCachedQueries(
    spots.map((spot, index) => {
      const entry = weatherQueries[index]?.data;
      const isNeeded = model !== 'mixed' && entry && needsMixedFill(entry.value, entry.fetchedAt);
      return isNeeded ? createWeatherResource(provider, spot, 'mixed') : null;
    }),
  );
  return spots.map((_, index) => ({
    weather: weatherQueries[index],
    fill: fillQueries[index],
    marine: marineQueries[index],
  }));
}

export function listQueries({ weather, fill, marine }: ForecastQueries): CachedQuery<unknown>[] {
  return [weather, fill, marine].filter((query) => query !== undefined);
}

/** Returns when the oldest series in use was downloaded, or null without a weather series. */
export function getFetchedAt({ weather, fill, marine }: ForecastQueries): number | null {
  if (!weather?.data?.value && !fill?.data?.value) return null;
  const times = [weather?.data, fill?.data, marine?.data].flatMap((entry) =>
    entry?.value ? entry.fetchedAt : [],
  );
  return getExtent(times).min;
}

/** A marine failure with no cached data is reported through `seaStatus` instead. */
export function hasFailedQuery({ weather, fill, marine }: ForecastQueries): boolean {
  return Boolean(weather?.isError || fill?.isError || marine?.isRefetchError);
}

/** True once the weather has data and each other query has data or has failed. */
export function hasSettled(queries: ForecastQueries): boolean {
  if (!queries.weather?.data) return false;
  return listQueries(queries).every((query) => query.data || query.errorUpdateCount > 0);
}
