import type { Activity } from '@/domain/activity';
import type { ModelForecasts } from '@/domain/planner/model-agreement';
import { pickComparedSpots } from '@/domain/planner/planner';
import type { Spot } from '@/domain/spot';
import { useSetting } from '@/stores/settings';

import { getLoadStatus, selectPlannerRows, type PlannerRowState } from './select-planner-rows';
import { useDeferredStart } from '../use-deferred-start';
import { useForecastSync, type ForecastSync } from './use-forecast-sync';
import { useModelForecastsOfSpots } from './use-model-forecasts';
import { HOUR_BOUNDARY_RESOLUTION_MS, useNow } from '../use-now';
import { useSpotForecasts } from './use-spot-forecasts';

export interface Planner extends ForecastSync {
  now: number;
  rows: PlannerRowState[];
  /** Has an entry for each compared spot whose models have all loaded or failed. */
  modelForecastsBySpotId: Map<string, ModelForecasts>;
}

/** Plans `selectedActivity` at `spots`. No query depends on which activity is selected. */
export function usePlanner(
  spots: Spot[],
  activities: Activity[],
  selectedActivity: Activity,
): Planner {
  const model = useSetting('defaultModel');
  const now = useNow(HOUR_BOUNDARY_RESOLUTION_MS);
  const sync = useForecastSync(spots, model);
  const results = useSpotForecasts(spots, model);
  const selectRows = (activity: Activity) => selectPlannerRows(spots, results, activity, now);

  const isGridLoaded = useDeferredStart(
    results.every((result) => getLoadStatus(result) !== 'loading'),
  );
  const comparedSpots = isGridLoaded ? pickComparedSpots(activities.map(selectRows), now) : [];
  const modelResults = useModelForecastsOfSpots(comparedSpots);
  const modelForecastsBySpotId = new Map<string, ModelForecasts>();
  comparedSpots.forEach((spot, index) => {
    const result = modelResults[index];
    if (result && !result.isLoading) modelForecastsBySpotId.set(spot.id, result.forecasts);
  });

  return { ...sync, now, rows: selectRows(selectedActivity), modelForecastsBySpotId };
}
