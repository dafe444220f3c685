import { createLandResource } from '@/queries/forecast-resources';
import { hasFailed, UNREQUESTED_STATE } from '@/queries/resource';
import type { SpotState } from '@/queries/spot-state';

import { useRuntime } from '../runtime-provider';
import { useResources } from '../use-resources';

/** Returns the land forecast behind a spot that has an orientation, requested after its wind. */
export function useLandForecast({ spot, conditions, forecast }: SpotState) {
  const orientationDeg = conditions.exposure?.orientationDeg ?? null;
  const runtime = useRuntime();
  const resource =
    forecast && orientationDeg !== null && createLandResource(runtime, spot, orientationDeg);
  const { readResource, refresh } = useResources(resource ? [resource] : []);
  const state = resource ? readResource(resource) : UNREQUESTED_STATE;
  return { entry: state.data, hasFailed: hasFailed(state), refresh };
}

export type LandForecastResult = ReturnType<typeof useLandForecast>;
