import type { Spot } from '@/domain/spot';
import { listComparisonResources, selectModelComparison } from '@/queries/model-comparison';

import { useRuntime } from '../runtime-provider';
import { useQuarterHour } from '../use-now';
import { useResources } from '../use-resources';

/**
 * Keeps the compared models of `spots` downloaded, and returns them by spot id. With `isPassive`,
 * it requests nothing and returns what other screens have loaded.
 */
export function useModelComparisons(spots: readonly Spot[], { isPassive = false } = {}) {
  const runtime = useRuntime();
  const now = useQuarterHour();
  const { readResource, refresh } = useResources(
    spots.flatMap((spot) => listComparisonResources(runtime, spot)),
    // These include each spot's sea, whose failure has its own retry delay.
    { retryOnMount: false, enabled: !isPassive },
  );
  const comparisons = new Map(
    spots.map((spot) => [spot.id, selectModelComparison(runtime, readResource, spot, now)]),
  );
  // A partial count would make a confidence jump as each model arrives.
  const modelsBySpotId = new Map(
    [...comparisons].flatMap(([id, { isLoading, forecasts }]) =>
      isLoading ? [] : [[id, forecasts]],
    ),
  );
  return { comparisons, modelsBySpotId, refresh };
}
