import {
  findNextWindow,
  listWindows,
  pickComparedSpots,
  type SpotWindow,
} from '@/domain/planner/planner';
import { HOUR_MS } from '@/domain/time';
import { selectPlannerRows } from '@/queries/planner-rows';
import type { SpotState } from '@/queries/spot-state';
import { useActivities } from '@/stores/activities';

import { useRuntime } from '../runtime-provider';
import { useBudgetedModels } from './use-budgeted-models';
import { usePlanOptions } from './use-plan-options';

/** Bounds the subscriptions to cached models, which are four for each spot. */
const MAX_COMPARED_SPOT_COUNT = 12;

export type NextSession =
  /** `isPartial` is true while a spot lacks a forecast, and so might have an earlier window. */
  | { status: 'found'; spotWindow: SpotWindow; isPartial: boolean }
  | { status: 'loading' | 'paused' | 'noActivities' | 'incomplete' | 'notFree' | 'none' };

/** Finds the next window among all spots and activities. Empty `states` count as loading. */
export function useNextSession(states: SpotState[]): NextSession {
  const options = usePlanOptions();
  const rows = selectPlannerRows(useRuntime(), states, useActivities(), options.now);
  const isLoading = states.length === 0 || rows.some(({ status }) => status === 'loading');
  // The candidates change as each spot arrives, so their models wait for the last.
  const isRefreshing = states.some(
    ({ forecast, hasRefreshFailed }) =>
      forecast && !hasRefreshFailed && options.now - forecast.fetchedAt >= HOUR_MS,
  );
  const { modelsBySpotId } = useBudgetedModels(
    pickComparedSpots(listWindows(rows, options), MAX_COMPARED_SPOT_COUNT),
    isLoading || isRefreshing,
  );
  const spotWindow = findNextWindow(listWindows(rows, { ...options, modelsBySpotId }));
  const isPartial = rows.some(({ status }) => status !== 'ready');
  if (spotWindow) return { status: 'found', spotWindow, isPartial };
  if (isLoading) return { status: 'loading' };
  if (rows.length === 0) {
    const canResume = states.some(({ spot }) => spot.isPaused && spot.activityIds.length > 0);
    return { status: canResume ? 'paused' : 'noActivities' };
  }
  if (rows.some(({ plan }) => plan?.windows.length)) return { status: 'notFree' };
  return { status: rows.some(({ plan }) => !plan || plan.hasMissingData) ? 'incomplete' : 'none' };
}
