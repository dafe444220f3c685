import type { Activity } from '@/domain/activity';
import { listDayOutlooks, type DayOutlook } from '@/domain/planner/day-outlook';
import { hasPlan, type PlanOptions } from '@/domain/planner/planner';
import { selectPlannerRow } from '@/queries/planner-rows';
import type { SpotState } from '@/queries/spot-state';

import { useRuntime } from '../runtime-provider';
import { useNow } from '../use-now';

/** Returns the 12 days of each of `activities`, also at a paused spot. Empty without a plan. */
export function useDayOutlooks(
  state: SpotState,
  activities: Activity[],
  modelsBySpotId?: PlanOptions['modelsBySpotId'],
): { activity: Activity; days: DayOutlook[] }[] {
  const runtime = useRuntime();
  const now = useNow();
  return activities
    .map((activity) => selectPlannerRow(runtime, state, activity, now))
    .filter(hasPlan)
    .map((row) => ({
      activity: row.activity,
      days: listDayOutlooks(row, { now, modelsBySpotId }),
    }));
}
