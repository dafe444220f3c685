import type { Activity } from '@/domain/activity';
import type { PlannerRow } from '@/domain/planner/planner';
import { buildSpotPlan } from '@/domain/planner/spot-plan';
import { HOUR_BOUNDARY_RESOLUTION_MS } from '@/domain/time';

import type { Runtime } from './runtime';
import type { SpotState } from './spot-state';

export interface PlannerRowState extends PlannerRow {
  /** With 'seaMissing', hours have no verdict for lack of a sea forecast. */
  status: SpotState['status'] | 'seaMissing';
}

/** Also true while the spot has wind data and its first sea data or its conditions are pending. */
export function isSpotLoading({ forecast, status, areConditionsLoading }: SpotState): boolean {
  // The model's tide stays pending without a forecast, even one that has failed.
  if (!forecast) return status === 'loading';
  return areConditionsLoading || forecast.seaStatus === 'loading';
}

export function selectPlannerRow(
  runtime: Runtime,
  state: SpotState,
  activity: Activity,
  now: number,
): PlannerRowState {
  const { spot, conditions, forecast } = state;
  if (isSpotLoading(state)) return { spot, activity, plan: undefined, status: 'loading' };
  if (!forecast) return { spot, activity, plan: undefined, status: 'unavailable' };

  // Hours start, and windows lapse, only on quarter hours.
  const quarterCount = now / HOUR_BOUNDARY_RESOLUTION_MS;
  const inputs = [activity, conditions, Math.floor(quarterCount), Math.ceil(quarterCount)];
  const plan = runtime.memoize(forecast, `${spot.id}:${activity.id}`, inputs, () =>
    buildSpotPlan(forecast, activity, conditions, now),
  );
  const hasSea = forecast.seaStatus === 'available' || forecast.seaStatus === 'flatWater';
  return { spot, activity, plan, status: !hasSea && plan.hasMissingData ? 'seaMissing' : 'ready' };
}

/** Returns a row for each of `activities` at each spot of `states` that has it and is not paused. */
export function selectPlannerRows(
  runtime: Runtime,
  states: SpotState[],
  activities: Activity[],
  now: number,
): PlannerRowState[] {
  return activities.flatMap((activity) =>
    states
      .filter(({ spot }) => !spot.isPaused && spot.activityIds.includes(activity.id))
      .map((state) => selectPlannerRow(runtime, state, activity, now)),
  );
}
