import { findNextWindow, type SpotWindow } from '@/domain/planner/planner';
import { selectPlannerRows } from '@/queries/planner-rows';
import type { SpotState } from '@/queries/spot-state';
import { useActivities } from '@/stores/activities';

import { useRuntime } from '../runtime-provider';
import { useQuarterHour } from '../use-now';

export type NextSession =
  /** `isPartial` is true while a spot lacks a forecast, and so might have an earlier window. */
  | { status: 'found'; spotWindow: SpotWindow; isPartial: boolean }
  | { status: 'loading' | 'paused' | 'noActivities' | 'incomplete' | 'none' };

/** Finds the next window among all spots and activities. Empty `states` count as loading. */
export function useNextSession(states: SpotState[]): NextSession {
  const now = useQuarterHour();
  const rows = selectPlannerRows(useRuntime(), states, useActivities(), now);
  const spotWindow = findNextWindow(rows, now);
  const isPartial = rows.some(({ status }) => status !== 'ready');
  if (spotWindow) return { status: 'found', spotWindow, isPartial };
  if (states.length === 0 || rows.some(({ status }) => status === 'loading')) {
    return { status: 'loading' };
  }
  if (states.every(({ spot }) => spot.isPaused)) return { status: 'paused' };
  if (rows.length === 0) return { status: 'noActivities' };
  return { status: rows.some(({ plan }) => !plan || plan.hasMissingData) ? 'incomplete' : 'none' };
}
