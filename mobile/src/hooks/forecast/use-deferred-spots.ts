import { useDeferredValue } from 'react';

import type { ForecastModel } from '@/domain/forecast/forecast';
import type { Spot } from '@/domain/spot';

import { getForecastKeyPrefix } from '../forecast-resources';
import { useDeferredStart } from '../use-deferred-start';
import { useSpotForecasts } from './use-spot-forecasts';

const NO_SPOTS: Spot[] = [];

/**
 * Returns `spots` for work that covers all of them, so that their number cannot delay the screen.
 * The result is empty until the first spot's card is drawn, and changes in a background render.
 */
export function useDeferredSpots(spots: Spot[], model: ForecastModel): Spot[] {
  const [firstResult] = useSpotForecasts(spots.slice(0, 1), model);
  const isStarted = useDeferredStart(firstResult?.status !== 'loading');
  const deferredSpots = useDeferredValue(spots);
  if (!isStarted) return NO_SPOTS;

  // Observing a deleted or moved spot for one more render would download its cleared cache again.
  const keyPrefixes = new Set(spots.map(getForecastKeyPrefix));
  return deferredSpots.every((spot) => keyPrefixes.has(getForecastKeyPrefix(spot)))
    ? deferredSpots
    : spots;
}
