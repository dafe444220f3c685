import { router } from 'expo-router';

import {
  moveForecastCursor,
  updateForecastSelection,
  useForecastSelection,
  type ForecastSelection,
} from '@/stores/forecast-selection';
import { updateSettings } from '@/stores/settings';

/** Selects what the Forecast tab shows: now, on the default model, unless `selection` differs. */
export function selectForecast(spotId: string, selection: Partial<ForecastSelection> = {}): void {
  updateSettings({ lastSpotId: spotId });
  updateForecastSelection({
    model: null,
    dayTime: null,
    dayTimeZone: null,
    linkedSpan: null,
    openCount: useForecastSelection.getState().openCount + 1,
    ...selection,
  });
  // A cancelled window gives the cursor no default. For a span that has started, it stays on now.
  const { linkedSpan } = selection;
  if (linkedSpan && linkedSpan.start > Date.now()) moveForecastCursor(linkedSpan.start);
}

export function openForecast(spotId: string, selection?: Partial<ForecastSelection>): void {
  selectForecast(spotId, selection);
  router.navigate('/forecast');
}
