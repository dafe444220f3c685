import type { Activity } from '@/domain/activity';
import type { ForecastModel } from '@/domain/forecast/forecast';
import { hasPlan } from '@/domain/planner/planner';
import {
  findCurrentWindow,
  findOverlapping,
  type WindowSpan,
} from '@/domain/planner/window-change';
import type { Spot } from '@/domain/spot';
import { selectPlannerRow } from '@/queries/planner-rows';

import { useRuntime } from '../runtime-provider';
import { useModelComparisons } from './use-model-comparisons';
import { usePlanOptions } from './use-plan-options';
import { useSpotState } from './use-spot-states';

export interface WindowTarget {
  spot: Spot;
  activity: Activity;
  span: WindowSpan;
  model: ForecastModel;
}

/** Loads the forecast and the compared models of `spot`, and follows the window at `span`. */
export function useCurrentWindow({ spot, activity, span, model }: WindowTarget) {
  const state = useSpotState(spot, model);
  const models = useModelComparisons([spot]);
  const options = { ...usePlanOptions(), modelsBySpotId: models.modelsBySpotId };
  const row = selectPlannerRow(useRuntime(), state, activity, options.now);
  const spotWindow = hasPlan(row) ? findCurrentWindow(row, span, options) : undefined;
  return {
    state,
    status: row.status,
    /** Undefined without a forecast, and when no window overlaps `span` any more. */
    spotWindow,
    /** The window of `spotWindow` before any trimming. */
    fullWindow: spotWindow && findOverlapping(row.plan?.windows ?? [], spotWindow.window),
    comparison: models.comparisons.get(spot.id)!,
    refresh: () => Promise.all([state.refresh(), models.refresh()]),
  };
}
