import { create } from 'zustand';

import type { ForecastModel } from '@/domain/forecast/forecast';
import type { WindowSpan } from '@/domain/planner/window-change';

/** What the Forecast tab shows of its spot. Null selects the default. It is not stored. */
export interface ForecastSelection {
  model: ForecastModel | null;
  activityId: string | null;
  /** Any instant in the selected day. */
  dayTime: number | null;
  /** The zone in which `dayTime` names its date. Null until the spot's forecast has given it. */
  dayTimeZone: string | null;
  /** The window of `activityId` whose sheet an alert has opened. */
  linkedSpan: WindowSpan | null;
  /** Counts the times that another screen has opened the tab. Each starts a new page. */
  openCount: number;
}

export const useForecastSelection = create<ForecastSelection>(() => ({
  model: null,
  activityId: null,
  dayTime: null,
  dayTimeZone: null,
  linkedSpan: null,
  openCount: 0,
}));

/** The start of the hour under the timeline's cursor. Its own store keeps a drag cheap. */
export const useForecastCursor = create<{ time: number | null }>(() => ({ time: null }));

/** A change of `dayTime` also returns the cursor to its default. */
export function updateForecastSelection(changes: Partial<ForecastSelection>): void {
  if (changes.dayTime !== undefined) useForecastCursor.setState({ time: null });
  useForecastSelection.setState(changes);
}

export function moveForecastCursor(time: number): void {
  useForecastCursor.setState({ time });
}
