import type { ForecastModel } from '@/domain/forecast/forecast';
import type { LandSeries } from '@/domain/forecast/forecast-series';
import type { Spot } from '@/domain/spot';
import { useServices } from '@/services/services';

import { createLandResource } from '../forecast-resources';
import { refreshQueries, useCachedQueries } from '../use-cached-queries';
import { hasSettled, useForecastQueries } from './use-forecast-queries';

export interface LandForecastResult {
  series: LandSeries | undefined;
  /** When `series` was downloaded. */
  fetchedAt: number | null;
  /** True when the latest download failed, including for lack of a network. */
  hasFailed: boolean;
  /** Downloads the series again, even if it is fresh. Never rejects. */
  refresh(): Promise<void>;
}

/**
 * Returns the land forecast behind `spot`, requested after the data of `selectedModel`.
 * A spot without an orientation has none and makes no request.
 */
export function useLandForecast(spot: Spot, selectedModel: ForecastModel): LandForecastResult {
  const { forecast: provider } = useServices();
  const [selectedQueries = {}] = useForecastQueries([spot], selectedModel);
  const [query] = useCachedQueries([
    spot.orientationDeg !== null && hasSettled(selectedQueries)
      ? createLandResource(provider, spot, spot.orientationDeg)
      : null,
  ]);
  return {
    series: query?.data?.value,
    fetchedAt: query?.data?.fetchedAt ?? null,
    hasFailed: query?.isError ?? false,
    refresh: () => refreshQueries(query ? [query] : []),
  };
}
