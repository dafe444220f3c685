import { pickActivities, type Activity } from './activity';
import type { Spot } from './spot';

/** Returns the activities to preselect for a new spot: the last added spot's, else Kitesurf. */
export function getDefaultActivityIds(spots: readonly Spot[], activities: Activity[]): string[] {
  const lastAddedSpot = [...spots].sort((a, b) => a.createdAt.localeCompare(b.createdAt)).at(-1);
  const inherited = pickActivities(activities, lastAddedSpot?.activityIds ?? []);
  const defaults = inherited.length > 0 ? inherited : pickActivities(activities, ['kitesurf']);
  return defaults.map(({ id }) => id);
}
