import { useEffect } from 'react';

import type { ForecastModel } from '@/domain/forecast/forecast';
import { useServices } from '@/services/services';

import type { ForecastSpot } from './use-forecast-queries';
import { useSpotForecasts, type SpotForecastResult } from './use-spot-forecasts';

/** Returns one spot's forecast. With `isOnScreen`, its requests go before those of other spots. */
export function useSpotForecast(
  { lat, lon, isFlatWater }: ForecastSpot,
  model: ForecastModel,
  { isOnScreen = false }: { isOnScreen?: boolean } = {},
): SpotForecastResult {
  const { forecast: provider } = useServices();
  useEffect(
    () => (isOnScreen ? provider.prioritizePosition({ lat, lon }) : undefined),
    [provider, isOnScreen, lat, lon],
  );

  const [result] = useSpotForecasts([{ lat, lon, isFlatWater }], model);
  if (!result) throw new Error('useSpotForecasts returned no result for one spot');
  return result;
}
