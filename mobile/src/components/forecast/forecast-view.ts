import type { Activity } from '@/domain/activity';
import type {
  ForecastDay,
  ForecastHour,
  ForecastModel,
  SpotForecast,
} from '@/domain/forecast/forecast';
import type { Spot } from '@/domain/spot';

/** What the rider has selected on the Forecast page. Each card of the page draws from it. */
export interface ForecastView {
  spot: Spot;
  forecast: SpotForecast;
  model: ForecastModel;
  /** Undefined when the spot has no activities. */
  activity: Activity | undefined;
  day: ForecastDay;
  /** Opens the explanation of the verdict for `hour`. */
  explainHour: (hour: ForecastHour) => void;
}

/** True when `hour` lies past the horizon of the selected model, which covers the spot. */
export function isFilledFromMixed(hour: ForecastHour, { forecast, model }: ForecastView): boolean {
  return forecast.isModelCovered && hour.model !== model && hour.windKt !== null;
}
