import { useDeferredValue } from 'react';

import { getExtent } from '@/domain/extent';
import type { ForecastModel } from '@/domain/forecast/forecast';

import { refreshQueries } from '../use-cached-queries';
import {
  getFetchedAt,
  hasFailedQuery,
  listQueries,
  useForecastQueries,
  type ForecastSpot,
} from './use-forecast-queries';

export interface ForecastSync {
  /** When the oldest forecast was downloaded; null when no spot has one. */
  oldestFetchedAt: number | null;
  hasRefreshFailed: boolean;
  /** Downloads every forecast again, even fresh ones. Never rejects. */
  refreshAll(): Promise<void>;
}

/** Keeps the forecasts of all `spots` downloaded, whether or not their cards are mounted. */
export function useForecastSync(
  spots: readonly ForecastSpot[],
  model: ForecastModel,
): ForecastSync {
  // Starts after the first render, so that the visible cards load first however many spots exist.
  const isStarted = useDeferredValue(true, false);
  const spotQueries = useForecastQueries(isStarted ? spots : [], model);
  return {
    oldestFetchedAt: getExtent(spotQueries.map(getFetchedAt)).min,
    hasRefreshFailed: spotQueries.some(hasFailedQuery),
    refreshAll: () => refreshQueries(spotQueries.flatMap(listQueries)),
  };
}
