import { useState } from 'react';

import type { Spot } from '@/domain/spot';
import { HOUR_MS } from '@/domain/time';

import { useNow } from '../use-now';
import { useModelComparisons } from './use-model-comparisons';

/** Each costs four requests an hour. */
export const MAX_COMPARED_SPOT_COUNT = 3;

interface Slot {
  spot: Spot;
  assignedAt: number;
}

/**
 * Returns the compared models of `candidates`, and downloads those of MAX_COMPARED_SPOT_COUNT spots
 * an hour at most. A former candidate keeps its slot until an hour after its last download. While
 * `isPaused`, no slot is assigned.
 */
export function useBudgetedModels(candidates: Spot[], isPaused: boolean) {
  const now = useNow();
  const [slots, setSlots] = useState<Slot[]>([]);
  const { comparisons, modelsBySpotId } = useModelComparisons(
    [...slots.map(({ spot }) => spot), ...candidates],
    { isPassive: true },
  );

  const keptSlots = slots.filter(({ spot, assignedAt }) => {
    const usedAt = Math.max(assignedAt, comparisons.get(spot.id)?.fetchedAt ?? 0);
    return candidates.some(({ id }) => id === spot.id) || now - usedAt <= HOUR_MS;
  });
  const hasSlot = ({ id }: Spot) => keptSlots.some(({ spot }) => spot.id === id);
  const newSlots = (isPaused ? [] : candidates)
    .filter((spot) => !hasSlot(spot))
    .slice(0, MAX_COMPARED_SPOT_COUNT - keptSlots.length)
    .map((spot) => ({ spot, assignedAt: now }));
  if (keptSlots.length < slots.length || newSlots.length > 0) setSlots([...keptSlots, ...newSlots]);

  useModelComparisons(candidates.filter(hasSlot));
  return modelsBySpotId;
}
