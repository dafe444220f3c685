import { findNextWindow, type SpotWindow } from '@/domain/planner/planner';
import type { Spot } from '@/domain/spot';
import { useActivities } from '@/stores/activities';
import { useSetting } from '@/stores/settings';

import { selectPlannerRows } from './select-planner-rows';
import { HOUR_BOUNDARY_RESOLUTION_MS, useNow } from '../use-now';
import { useSpotForecasts } from './use-spot-forecasts';

export type NextSession =
  /** `isPartial` is true while a spot has no forecast, and so might have an earlier window. */
  | { status: 'found'; spotWindow: SpotWindow; isPartial: boolean }
  | { status: 'loading' | 'noActivities' | 'incomplete' | 'none' };

/** Finds the next window among `spots` and their activities. Empty `spots` count as loading. */
export function useNextSession(spots: Spot[]): NextSession {
  const activities = useActivities();
  const model = useSetting('defaultModel');
  const now = useNow(HOUR_BOUNDARY_RESOLUTION_MS);
  const results = useSpotForecasts(spots, model);
  if (spots.length === 0) return { status: 'loading' };

  const rows = activities.flatMap((activity) => selectPlannerRows(spots, results, activity, now));
  const spotWindow = findNextWindow(rows, now);
  if (spotWindow) return { status: 'found', spotWindow, isPartial: rows.some(({ plan }) => !plan) };
  if (rows.length === 0) return { status: 'noActivities' };
  if (rows.some(({ status }) => status === 'loading')) return { status: 'loading' };
  return { status: rows.some(({ plan }) => !plan || plan.hasMissingData) ? 'incomplete' : 'none' };
}
