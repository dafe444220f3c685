import type { Spot } from '@/domain/spot';
import { listComparisonResources, selectModelComparison } from '@/queries/model-comparison';

import { useRuntime } from '../runtime-provider';
import { useQuarterHour } from '../use-now';
import { useResources } from '../use-resources';

/** Keeps the compared models of `spots` downloaded, and returns them by spot id. */
export function useModelComparisons(spots: readonly Spot[]) {
  const runtime = useRuntime();
  const now = useQuarterHour();
  const { readResource, refresh } = useResources(
    spots.flatMap((spot) => listComparisonResources(runtime, spot)),
    // These include each spot's sea, whose failure has its own retry delay.
    { retryOnMount: false },
  );
  const comparisons = new Map(
    spots.map((spot) => [spot.id, selectModelComparison(runtime, readResource, spot, now)]),
  );
  return { comparisons, refresh };
}
