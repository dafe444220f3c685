import { pickActivities, type Activity, type Sport } from './activity';
import type { Spot } from './spot';

/** Returns the activities to preselect for a new spot: the last added spot's, else Kitesurf. */
export function getDefaultActivityIds(spots: readonly Spot[], activities: Activity[]): string[] {
  const lastAddedSpot = [...spots].sort((a, b) => a.createdAt.localeCompare(b.createdAt)).at(-1);
  const lastSpotActivities = pickActivities(activities, lastAddedSpot?.activityIds ?? []);
  const defaults =
    lastSpotActivities.length > 0 ? lastSpotActivities : pickActivities(activities, ['kitesurf']);
  return defaults.map(({ id }) => id);
}

export function findSportActivity(activities: Activity[], sport: Sport): Activity | undefined {
  return activities.find((activity) => activity.sport === sport);
}
