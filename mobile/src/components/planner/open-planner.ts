import { router } from 'expo-router';

/** Without `activityId`, the planner selects the first activity that a spot has. */
export function openPlanner(activityId?: string): void {
  router.navigate({ pathname: '/planner', params: activityId ? { activityId } : {} });
}
