import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { shallow, useShallow } from 'zustand/shallow';

import { getSessionSpot } from '@/domain/sessions/session-spot';
import {
  getNextOrder,
  MAX_SPOT_COUNT,
  sortSpots,
  type Spot,
  type SpotDetails,
} from '@/domain/spot';

import { spotCollection } from './collections';
import { updateSessions } from './sessions';

/** Returns every spot in display order. */
export function useSpots(): Spot[] {
  return useStore(spotCollection.store, useShallow(sortSpots));
}

/** Returns the names by spot id. Starring or reordering a spot does not re-render the caller. */
export function useSpotNames(): Map<string, string> {
  return useStore(
    spotCollection.store,
    useShallow((spots) => new Map(spots.map(({ id, name }) => [id, name]))),
  );
}

/** Adds spots at the end of the list, in one update, and returns them. */
export function addSpots(detailsList: SpotDetails[]): Spot[] {
  const spots = spotCollection.getValue();
  const spotCount = spots.length + detailsList.length;
  if (spotCount > MAX_SPOT_COUNT) {
    throw new RangeError(`Spot count ${spotCount} exceeds MAX_SPOT_COUNT (${MAX_SPOT_COUNT})`);
  }
  const firstOrder = getNextOrder(spots);
  const createdAt = new Date().toISOString();
  const newSpots = detailsList.map((details, index) => ({
    ...details,
    id: randomUUID(),
    favourite: false,
    order: firstOrder + index,
    createdAt,
  }));
  void spotCollection.update(() => [...spots, ...newSpots]);
  return newSpots;
}

export function addSpot(details: SpotDetails): Spot {
  return addSpots([details])[0]!;
}

export function updateSpot(spotId: string, changes: Partial<Omit<Spot, 'id'>>): void {
  void spotCollection.update((spots) =>
    spots.map((spot) => (spot.id === spotId ? { ...spot, ...changes } : spot)),
  );
}

/** Deletes the spot. Its sessions keep its last name and tide settings. */
export function deleteSpot(spotId: string): void {
  const deletedSpot = spotCollection.getValue().find(({ id }) => id === spotId);
  void updateSessions((session) => {
    if (session.spotId !== spotId) return null;
    const spot = getSessionSpot(session, deletedSpot);
    return shallow(spot, session.spot) ? null : { ...session, spot };
  });
  void spotCollection.update((spots) => spots.filter((spot) => spot.id !== spotId));
}

/** `order` spans both groups and stays, so that a second call restores the spot's position. */
export function toggleFavourite(spot: Spot): void {
  updateSpot(spot.id, { favourite: !spot.favourite });
}

/**
 * Orders each group as in `spotIds`, which lists all spots. A group's members exchange their
 * positions among themselves, so that their positions relative to the other group are kept.
 */
export function reorderSpots(spotIds: string[]): void {
  void spotCollection.update((spots) => {
    const sortedSpots = [...spots].sort((a, b) => spotIds.indexOf(a.id) - spotIds.indexOf(b.id));
    const favourites = sortedSpots.filter(({ favourite }) => favourite);
    const others = sortedSpots.filter(({ favourite }) => !favourite);
    const reorderedSpots = [...spots]
      .sort((a, b) => a.order - b.order)
      .map(({ favourite }) => (favourite ? favourites : others).shift());
    return spots.map((spot) => {
      const order = reorderedSpots.indexOf(spot);
      return order === spot.order ? spot : { ...spot, order };
    });
  });
}

/** Swaps a spot with its neighbour: -1 is up, 1 is down. At the edge of its group it stays. */
export function moveSpot(spotId: string, step: -1 | 1): void {
  const spotIds = sortSpots(spotCollection.getValue()).map((spot) => spot.id);
  const index = spotIds.indexOf(spotId);
  spotIds.splice(index, 1);
  spotIds.splice(Math.max(0, index + step), 0, spotId);
  reorderSpots(spotIds);
}
