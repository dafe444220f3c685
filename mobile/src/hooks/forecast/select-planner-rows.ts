import type { Activity } from '@/domain/activity';
import type { SpotForecast } from '@/domain/forecast/forecast';
import type { PlannerRow } from '@/domain/planner/planner';
import type { Spot } from '@/domain/spot';
import { buildSpotPlan, type SpotPlan } from '@/domain/planner/spot-plan';

import type { ForecastStatus, SpotForecastResult } from './use-spot-forecasts';

export interface PlannerRowState extends PlannerRow {
  /** Also 'loading' while the spot has wind data and its first sea data is pending. */
  status: ForecastStatus;
}

interface BuiltPlan {
  activity: Activity;
  now: number;
  plan: SpotPlan;
}

// Spots at one position share a forecast, so the inner key includes the orientation.
const builtPlansByForecast = new WeakMap<SpotForecast, Map<string, BuiltPlan>>();

function selectSpotPlan(
  forecast: SpotForecast,
  activity: Activity,
  orientationDeg: number | null,
  now: number,
): SpotPlan {
  const builtPlans = builtPlansByForecast.get(forecast) ?? new Map<string, BuiltPlan>();
  const key = `${activity.id}:${orientationDeg}`;
  const previous = builtPlans.get(key);
  if (previous?.activity === activity && previous.now === now) return previous.plan;

  const plan = buildSpotPlan(forecast, activity, orientationDeg, now);
  builtPlansByForecast.set(forecast, builtPlans.set(key, { activity, now, plan }));
  return plan;
}

/**
 * Returns one row for each of `spots` that has `activity`. `results` is in the order of `spots`.
 * A plan is rebuilt only when its forecast, activity, orientation or `now` changes.
 */
export function selectPlannerRows(
  spots: Spot[],
  results: SpotForecastResult[],
  activity: Activity,
  now: number,
): PlannerRowState[] {
  return spots.flatMap((spot, index) => {
    const result = results[index];
    if (!result || !spot.activityIds.includes(activity.id)) return [];
    const status = getLoadStatus(result);
    const forecast = status === 'ready' ? result.forecast : undefined;
    const plan = forecast && selectSpotPlan(forecast, activity, spot.orientationDeg, now);
    return { spot, activity, plan, status };
  });
}

export function getLoadStatus({ forecast, status }: SpotForecastResult): ForecastStatus {
  return forecast?.seaStatus === 'loading' ? 'loading' : status;
}
