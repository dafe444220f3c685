import type { ForecastModel, SpotForecast } from '@/domain/forecast/forecast';
import type { Spot } from '@/domain/spot';
import {
  listForecastResources,
  selectSpotForecast,
  type ForecastSpot,
} from '@/queries/spot-forecast';
import { listSpotResources, selectSpotState } from '@/queries/spot-state';
import { useSetting } from '@/stores/settings';

import { useRuntime } from '../runtime-provider';
import { useNow } from '../use-now';
import { useResources } from '../use-resources';

/** Keeps the forecasts of `spots` downloaded, and returns their states in the same order. */
export function useSpotStates(spots: readonly Spot[], model: ForecastModel) {
  const runtime = useRuntime();
  const now = useNow();
  const { readResource, refresh } = useResources(
    spots.flatMap((spot) => listSpotResources(runtime, spot, model)),
  );
  const states = spots.map((spot) => selectSpotState(runtime, readResource, spot, model, now));
  return { states, refresh };
}

export function useSpotState(spot: Spot, model: ForecastModel) {
  const { states, refresh } = useSpotStates([spot], model);
  return { ...states[0]!, refresh };
}

export type SpotResult = ReturnType<typeof useSpotState>;

/** Returns the forecast of the default model, for a screen that needs no verdict. */
export function useSpotForecast(spot: ForecastSpot | null): SpotForecast | undefined {
  const runtime = useRuntime();
  const model = useSetting('defaultModel');
  const { readResource } = useResources(spot ? listForecastResources(runtime, spot, model) : []);
  return spot ? selectSpotForecast(runtime, readResource, spot, model) : undefined;
}
