import { router } from 'expo-router';

import {
  updateForecastSelection,
  useForecastSelection,
  type ForecastSelection,
} from '@/stores/forecast-selection';
import { updateSettings } from '@/stores/settings';

/** Shows a spot in the Forecast tab: now, on the default model, unless `selection` differs. */
export function openForecast(spotId: string, selection: Partial<ForecastSelection> = {}): void {
  updateSettings({ lastSpotId: spotId });
  updateForecastSelection({
    model: null,
    dayTime: null,
    dayTimeZone: null,
    openCount: useForecastSelection.getState().openCount + 1,
    ...selection,
  });
  router.navigate('/forecast');
}
