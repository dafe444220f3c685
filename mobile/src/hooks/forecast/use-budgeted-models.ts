import { useState } from 'react';

import type { Spot } from '@/domain/spot';
import { HOUR_MS } from '@/domain/time';

import { useNow } from '../use-now';
import { useModelComparisons } from './use-model-comparisons';

/** Each costs four requests an hour. */
const SLOT_COUNT = 3;

interface Slot {
  spot: Spot;
  assignedAt: number;
}

/**
 * Returns the compared models of `spots`, whichever screen loaded them. The first SLOT_COUNT are
 * candidates for a download, which needs a slot. A former candidate keeps its slot until an hour
 * after its last download. While `isPaused`, no slot is assigned. `isLoading` is true
 * while a candidate with a slot has a model pending.
 */
export function useBudgetedModels(spots: Spot[], isPaused: boolean) {
  const candidates = spots.slice(0, SLOT_COUNT);
  const now = useNow();
  const [slots, setSlots] = useState<Slot[]>([]);
  const { comparisons, modelsBySpotId } = useModelComparisons(
    [...slots.map(({ spot }) => spot), ...spots],
    { isPassive: true },
  );

  const keptSlots = slots.filter(({ spot, assignedAt }) => {
    const usedAt = Math.max(assignedAt, comparisons.get(spot.id)?.fetchedAt ?? 0);
    return candidates.some(({ id }) => id === spot.id) || now - usedAt <= HOUR_MS;
  });
  const hasSlot = ({ id }: Spot) => keptSlots.some(({ spot }) => spot.id === id);
  const newSlots = (isPaused ? [] : candidates)
    .filter((spot) => !hasSlot(spot))
    .slice(0, SLOT_COUNT - keptSlots.length)
    .map((spot) => ({ spot, assignedAt: now }));
  if (keptSlots.length < slots.length || newSlots.length > 0) setSlots([...keptSlots, ...newSlots]);

  const requestedSpots = candidates.filter(hasSlot);
  useModelComparisons(requestedSpots);
  return { modelsBySpotId, isLoading: requestedSpots.some(({ id }) => !modelsBySpotId.has(id)) };
}
