import type { Spot } from '../spot';

/** Everything about a spot, besides its forecast, that a verdict depends on. */
export interface SpotConditions {
  /** The bearing from the beach to the water, or null when it is not set. */
  orientationDeg: number | null;
}

export function getSpotConditions({ orientationDeg }: Spot): SpotConditions {
  return { orientationDeg };
}
