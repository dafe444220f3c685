import type { ForecastModel, SpotForecast } from '@/domain/forecast/forecast';
import { isForecastExpired } from '@/domain/forecast/forecast-days';

import { selectSpotForecast } from './select-spot-forecast';
import { refreshQueries } from '../use-cached-queries';
import {
  hasFailedQuery,
  listQueries,
  useForecastQueries,
  type ForecastQueries,
  type ForecastSpot,
} from './use-forecast-queries';
import { useIsOnline } from '../use-is-online';
import { HOUR_BOUNDARY_RESOLUTION_MS, useNow } from '../use-now';

/** 'offline' and 'failed' mean that there is nothing to show. */
export type ForecastStatus = 'loading' | 'ready' | 'offline' | 'failed';

export interface SpotForecastResult {
  /** Keeps its identity until its data changes. Undefined once all its hours are past. */
  forecast: SpotForecast | undefined;
  status: ForecastStatus;
  /** True while `forecast` is shown and a request for it is in progress. */
  isRefreshing: boolean;
  /** True when the latest download failed, including for lack of a network. */
  hasRefreshFailed: boolean;
  /** Downloads the forecast again, even if it is fresh. Never rejects. */
  refresh(): Promise<void>;
}

function getEmptyStatus({ weather, fill }: ForecastQueries, isOnline: boolean): ForecastStatus {
  if (weather?.isFetching || fill?.isFetching) return 'loading';
  return isOnline ? 'failed' : 'offline';
}

/** Returns the forecast of each of `spots`, in the same order. */
export function useSpotForecasts(
  spots: readonly ForecastSpot[],
  model: ForecastModel,
): SpotForecastResult[] {
  const now = useNow(HOUR_BOUNDARY_RESOLUTION_MS);
  const isOnline = useIsOnline();

  return useForecastQueries(spots, model).map((queries) => {
    const builtForecast = selectSpotForecast(queries, model);
    const isReady = builtForecast !== undefined && !isForecastExpired(builtForecast, now);
    return {
      forecast: isReady ? builtForecast : undefined,
      status: isReady ? 'ready' : getEmptyStatus(queries, isOnline),
      isRefreshing: isReady && listQueries(queries).some((query) => query.isFetching),
      hasRefreshFailed: hasFailedQuery(queries),
      refresh: () => refreshQueries(listQueries(queries)),
    };
  });
}
