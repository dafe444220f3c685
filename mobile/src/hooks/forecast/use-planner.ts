import type { Activity } from '@/domain/activity';
import { listWindows, pickComparedSpots } from '@/domain/planner/planner';
import { pickBestWindows, rankWindows } from '@/domain/planner/ranking';
import type { Spot } from '@/domain/spot';
import { selectPlannerRows } from '@/queries/planner-rows';
import { useSetting } from '@/stores/settings';

import { useRuntime } from '../runtime-provider';
import { useModelComparisons } from './use-model-comparisons';
import { usePlanOptions } from './use-plan-options';
import { useSpotStates } from './use-spot-states';

/** Bounds the planner's extra downloads, which are one request per spot and model. */
const MAX_COMPARED_SPOT_COUNT = 12;

/** Plans `selectedActivity` at `spots`. No query depends on which activity is selected. */
export function usePlanner(spots: Spot[], activities: Activity[], selectedActivity: Activity) {
  const runtime = useRuntime();
  const baseOptions = usePlanOptions();
  const { states, refresh } = useSpotStates(spots, useSetting('defaultModel'));
  const selectRows = (activity: Activity) =>
    selectPlannerRows(runtime, states, [activity], baseOptions.now);

  // Each day's best windows come first, then the others that the models might promote.
  const windowsByActivity = activities.map((activity) =>
    listWindows(selectRows(activity), baseOptions),
  );
  const candidates = [
    ...windowsByActivity.flatMap(pickBestWindows),
    ...rankWindows(windowsByActivity.flat()),
  ];
  const models = useModelComparisons(pickComparedSpots(candidates, MAX_COMPARED_SPOT_COUNT));

  const options = { ...baseOptions, modelsBySpotId: models.modelsBySpotId };
  const rows = selectRows(selectedActivity);
  return {
    options,
    states,
    rows,
    /** In time order, within the rider's free hours. */
    windows: listWindows(rows, options),
    refresh: () => Promise.all([refresh(), models.refresh()]),
  };
}

export type Planner = ReturnType<typeof usePlanner>;
