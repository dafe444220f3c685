import type { SpotForecast } from '@/domain/forecast/forecast';
import { DAY_MS } from '@/domain/time';
import { listTideResources, selectSpotTide, type TideSpot } from '@/queries/tides';

import { useRuntime } from '../runtime-provider';
import { useNow } from '../use-now';
import { useResources } from '../use-resources';

export function useSpotTide(spot: TideSpot, forecast: SpotForecast | undefined) {
  const runtime = useRuntime();
  const now = useNow(DAY_MS);
  const { readResource, refresh } = useResources(listTideResources(runtime, spot));
  return { tide: selectSpotTide(runtime, readResource, spot, forecast, now), refresh };
}
