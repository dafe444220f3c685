import { create } from 'zustand';

import type { ForecastModel } from '@/domain/forecast/forecast';

/** What the Forecast tab shows of its spot. Null selects the default. It is not stored. */
export interface ForecastSelection {
  model: ForecastModel | null;
  activityId: string | null;
  /** Any instant in the selected day. */
  dayTime: number | null;
}

export const useForecastSelection = create<ForecastSelection>(() => ({
  model: null,
  activityId: null,
  dayTime: null,
}));

export function updateForecastSelection(changes: Partial<ForecastSelection>): void {
  useForecastSelection.setState(changes);
}
