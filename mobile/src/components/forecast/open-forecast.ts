import { router } from 'expo-router';

import { updateForecastSelection, type ForecastSelection } from '@/stores/forecast-selection';
import { updateSettings } from '@/stores/settings';

/** Shows a spot in the Forecast tab: today, on the default model, unless `selection` differs. */
export function openForecast(spotId: string, selection: Partial<ForecastSelection> = {}): void {
  updateSettings({ lastSpotId: spotId });
  updateForecastSelection({ model: null, dayTime: null, ...selection });
  router.navigate('/forecast');
}
