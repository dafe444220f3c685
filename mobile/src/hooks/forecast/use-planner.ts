import type { Activity } from '@/domain/activity';
import { pickComparedSpots } from '@/domain/planner/planner';
import type { Spot } from '@/domain/spot';
import { selectPlannerRows } from '@/queries/planner-rows';
import { useSetting } from '@/stores/settings';

import { useRuntime } from '../runtime-provider';
import { useQuarterHour } from '../use-now';
import { useModelComparisons } from './use-model-comparisons';
import { useSpotStates } from './use-spot-states';

/** Plans `selectedActivity` at `spots`. No query depends on which activity is selected. */
export function usePlanner(spots: Spot[], activities: Activity[], selectedActivity: Activity) {
  const runtime = useRuntime();
  const now = useQuarterHour();
  const { states, refresh } = useSpotStates(spots, useSetting('defaultModel'));
  const selectRows = (activity: Activity) => selectPlannerRows(runtime, states, [activity], now);
  // Every spot's wind is already queued by then, so the compared models come after it.
  const models = useModelComparisons(pickComparedSpots(activities.map(selectRows), now));
  return {
    now,
    states,
    rows: selectRows(selectedActivity),
    comparisons: models.comparisons,
    refresh: () => Promise.all([refresh(), models.refresh()]),
  };
}

export type Planner = ReturnType<typeof usePlanner>;
