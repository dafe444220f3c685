import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { pickActivities, type Activity } from '@/domain/activity';
import type { Spot } from '@/domain/spot';

import { activityCollection, spotCollection } from './collections';
import { upsertRecord } from './upsert-record';

export function useActivities(): Activity[] {
  return useStore(activityCollection.store);
}

export function useSpotActivities(spot: Spot): Activity[] {
  return useStore(
    activityCollection.store,
    useShallow((activities) => pickActivities(activities, spot.activityIds)),
  );
}

/** Replaces the activity that has `activity.id`, or adds `activity` if there is none. */
export function saveActivity(activity: Activity): void {
  void activityCollection.update((activities) => upsertRecord(activities, activity));
}

/** Deletes the activity and removes it from every spot. */
export function deleteActivity(activityId: string): void {
  void activityCollection.update((activities) => activities.filter(({ id }) => id !== activityId));
  void spotCollection.update((spots) =>
    spots.map((spot) =>
      spot.activityIds.includes(activityId)
        ? { ...spot, activityIds: spot.activityIds.filter((id) => id !== activityId) }
        : spot,
    ),
  );
}
