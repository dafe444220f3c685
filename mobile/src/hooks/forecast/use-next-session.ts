import {
  findNextWindow,
  listWindows,
  pickComparedSpots,
  type SpotWindow,
} from '@/domain/planner/planner';
import { selectPlannerRows } from '@/queries/planner-rows';
import type { SpotState } from '@/queries/spot-state';
import { useActivities } from '@/stores/activities';

import { useRuntime } from '../runtime-provider';
import { useModelComparisons } from './use-model-comparisons';
import { usePlanOptions } from './use-plan-options';

/** Each costs four requests an hour. */
const MAX_COMPARED_SPOT_COUNT = 3;

export type NextSession =
  /** `isPartial` is true while a spot lacks a forecast, and so might have an earlier window. */
  | { status: 'found'; spotWindow: SpotWindow; isPartial: boolean }
  | { status: 'loading' | 'paused' | 'noActivities' | 'incomplete' | 'notFree' | 'none' };

/** Finds the next window among all spots and activities. Empty `states` count as loading. */
export function useNextSession(states: SpotState[]): NextSession {
  const options = usePlanOptions();
  const rows = selectPlannerRows(useRuntime(), states, useActivities(), options.now);
  // The candidates change as each spot arrives, so their models wait for the last.
  const isLoading = states.length === 0 || rows.some(({ status }) => status === 'loading');
  const candidates = isLoading ? [] : listWindows(rows, options);
  const { modelsBySpotId } = useModelComparisons(
    pickComparedSpots(candidates, MAX_COMPARED_SPOT_COUNT),
  );
  const spotWindow = findNextWindow(listWindows(rows, { ...options, modelsBySpotId }));
  const isPartial = rows.some(({ status }) => status !== 'ready');
  if (spotWindow) return { status: 'found', spotWindow, isPartial };
  if (isLoading) return { status: 'loading' };
  if (states.every(({ spot }) => spot.isPaused)) return { status: 'paused' };
  if (rows.length === 0) return { status: 'noActivities' };
  if (rows.some(({ plan }) => plan?.windows.length)) return { status: 'notFree' };
  return { status: rows.some(({ plan }) => !plan || plan.hasMissingData) ? 'incomplete' : 'none' };
}
