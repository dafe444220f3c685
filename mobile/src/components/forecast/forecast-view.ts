import type { Activity } from '@/domain/activity';
import type { ForecastDay, ForecastHour, SpotForecast } from '@/domain/forecast/forecast';
import type { Spot } from '@/domain/spot';
import type { SpotConditions } from '@/domain/verdict/spot-conditions';

/** What the rider has selected on the Forecast page. Each card of the page draws from it. */
export interface ForecastView {
  spot: Spot;
  conditions: SpotConditions;
  forecast: SpotForecast;
  /** Undefined when the spot has no activities. */
  activity: Activity | undefined;
  day: ForecastDay;
  /** Opens the explanation of the verdict for `hour`. */
  explainHour: (hour: ForecastHour) => void;
}

/** True when `hour` lies past the horizon of the selected model, which covers the spot. */
export function isFilledFromMixed(hour: ForecastHour, { forecast }: ForecastView): boolean {
  return (
    forecast.modelStatus === 'available' && hour.model !== forecast.model && hour.windKt !== null
  );
}
