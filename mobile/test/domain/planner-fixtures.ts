import type { ForecastHour, SpotForecast } from '@/domain/forecast/forecast';
import type { PlannerRow } from '@/domain/planner/planner';
import { buildSpotPlan } from '@/domain/planner/spot-plan';
import type { Spot } from '@/domain/spot';
import { HOUR_MS } from '@/domain/time';

import {
  buildActivity,
  buildConditions,
  buildHour,
  buildSpot,
  TEST_NOW,
} from '../helpers/builders';

/** Builds a forecast in Europe/Paris with one hour for each element of `conditions`. */
export function buildHourlyForecast(
  conditions: Partial<ForecastHour>[],
  startTime = TEST_NOW,
): SpotForecast {
  return {
    timeZone: 'Europe/Paris',
    hours: conditions.map((hour, index) => ({
      ...buildHour(hour),
      time: startTime + index * HOUR_MS,
    })),
    sunTimes: [],
    model: 'mixed',
    modelStatus: 'available',
    seaStatus: 'available',
    fetchedAt: startTime,
  };
}

export function buildWindForecast(windsKt: (number | null)[], startTime = TEST_NOW): SpotForecast {
  return buildHourlyForecast(
    windsKt.map((windKt) => ({ windKt })),
    startTime,
  );
}

/** Plans kitesurf at TEST_NOW. */
export function buildPlannerRow(forecast: SpotForecast, overrides: Partial<Spot> = {}): PlannerRow {
  const spot = buildSpot(overrides);
  const activity = buildActivity();
  return {
    spot,
    activity,
    plan: buildSpotPlan(forecast, activity, buildConditions(), TEST_NOW),
  };
}
