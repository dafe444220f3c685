import { findNextWindow, type SpotWindow } from '@/domain/planner';
import { useActivities } from '@/stores/activities';
import { useSetting } from '@/stores/settings';
import { useSpots } from '@/stores/spots';

import { selectPlannerRows } from './select-planner-rows';
import { useDeferredStart } from './use-deferred-start';
import { HOUR_BOUNDARY_RESOLUTION_MS, useNow } from './use-now';
import { useSpotForecasts } from './use-spot-forecasts';

export type NextSession =
  /** `isPartial` is true while a spot has no forecast, and so might have an earlier window. */
  | { status: 'found'; spotWindow: SpotWindow; isPartial: boolean }
  | { status: 'loading' | 'noActivities' | 'incomplete' | 'none' };

/** Finds the next window among all spots and their activities. */
export function useNextSession(): NextSession {
  const spots = useSpots();
  const activities = useActivities();
  const model = useSetting('defaultModel');
  const now = useNow(HOUR_BOUNDARY_RESOLUTION_MS);

  // The other spots are read once the first card is drawn, so that their number cannot delay it.
  const [firstResult] = useSpotForecasts(spots.slice(0, 1), model);
  const isStarted = useDeferredStart(firstResult?.status !== 'loading');
  const results = useSpotForecasts(isStarted ? spots : [], model);
  if (!isStarted) return { status: 'loading' };

  const rows = activities.flatMap((activity) => selectPlannerRows(spots, results, activity, now));
  const spotWindow = findNextWindow(rows, now);
  if (spotWindow) return { status: 'found', spotWindow, isPartial: rows.some(({ plan }) => !plan) };
  if (rows.length === 0) return { status: 'noActivities' };
  if (rows.some(({ status }) => status === 'loading')) return { status: 'loading' };
  return { status: rows.some(({ plan }) => !plan || plan.hasMissingData) ? 'incomplete' : 'none' };
}
