import { useQuery } from '@tanstack/react-query';

import type { Coast } from '@/domain/shore/coast';
import type { Position } from '@/domain/spot';
import { useRuntime } from '@/hooks/runtime-provider';
import { createCoastQueryOptions } from '@/queries/shore';

/** Drawings of similar sizes share one query. */
const RADIUS_STEP_M = 5000;

/** Returns the coast within `radiusM` of `origin`, or undefined while loading or unreadable. */
export function useCoast(origin: Position, radiusM: number): Coast | undefined {
  const roundedRadiusM = Math.ceil(radiusM / RADIUS_STEP_M) * RADIUS_STEP_M;
  return useQuery(createCoastQueryOptions(useRuntime(), origin, roundedRadiusM)).data;
}
