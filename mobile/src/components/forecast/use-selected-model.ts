import type { ForecastModel } from '@/domain/forecast/forecast';
import { useForecastSelection } from '@/stores/forecast-selection';
import { useSetting } from '@/stores/settings';

export function useSelectedModel(): ForecastModel {
  const defaultModel = useSetting('defaultModel');
  return useForecastSelection((selection) => selection.model) ?? defaultModel;
}
