import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { pickActivities, type Activity } from '@/domain/activity';
import { DEFAULT_LEVEL, findMatchingLevel, getLevelLimits, type Level } from '@/domain/levels';
import type { Spot } from '@/domain/spot';

import { activityCollection, spotCollection } from './collections';
import { deleteActivityGear } from './gear';
import { updateSessions } from './sessions';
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

export function useActivitySpotIds(activityId: string): string[] {
  return useStore(
    spotCollection.store,
    useShallow((spots) =>
      spots.filter((spot) => spot.activityIds.includes(activityId)).map(({ id }) => id),
    ),
  );
}

/** Replaces the activity that has `activity.id`, or adds `activity` if there is none. */
export function saveActivity(activity: Activity): void {
  void activityCollection.update((activities) => upsertRecord(activities, activity));
}

/** Applies `level` to every activity whose limits equal a preset. The rider's own limits stay. */
export function applyRiderLevel(level: Level): void {
  // The preselected level must not raise limits that the rider has lowered.
  if (level === DEFAULT_LEVEL) return;
  void activityCollection.update((activities) =>
    activities.map((activity) =>
      findMatchingLevel(activity.sport, activity)
        ? { ...activity, ...getLevelLimits(activity.sport, level) }
        : activity,
    ),
  );
}

/** Adds the activity to the spots in `spotIds`, and removes it from every other spot. */
export function setActivitySpots(activityId: string, spotIds: string[]): void {
  void spotCollection.update((spots) =>
    spots.map((spot) => {
      const isIncluded = spotIds.includes(spot.id);
      if (isIncluded === spot.activityIds.includes(activityId)) return spot;
      const otherIds = spot.activityIds.filter((id) => id !== activityId);
      return { ...spot, activityIds: isIncluded ? [...otherIds, activityId] : otherIds };
    }),
  );
}

/** Deletes the activity and its gear, and removes it from every spot. Sessions keep its last name. */
export function deleteActivity(activityId: string): void {
  const activity = activityCollection.getValue().find(({ id }) => id === activityId);
  if (!activity) return;
  const { name, sport } = activity;
  void updateSessions((session) =>
    session.activityId === activityId &&
    (session.activity.name !== name || session.activity.sport !== sport)
      ? { ...session, activity: { name, sport } }
      : null,
  );
  void activityCollection.update((activities) => activities.filter(({ id }) => id !== activityId));
  setActivitySpots(activityId, []);
  deleteActivityGear(activityId);
}
