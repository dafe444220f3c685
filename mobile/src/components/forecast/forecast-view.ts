import type { Activity } from '@/domain/activity';
import type { ForecastDay, ForecastHour, SpotForecast } from '@/domain/forecast/forecast';
import type { DayOutlook } from '@/domain/planner/day-outlook';
import type { Spot } from '@/domain/spot';
import type { SpotTide } from '@/domain/tides/tide';
import type { SpotConditions } from '@/domain/verdict/spot-conditions';

/** The days of the selected spot, model and activity. A change of day keeps its identity. */
export interface ForecastOverview {
  spot: Spot;
  conditions: SpotConditions;
  forecast: SpotForecast;
  /** Undefined when the spot has no activities. */
  activity: Activity | undefined;
  days: ForecastDay[];
  /** One for each of `days`. Empty without an activity, and while the sea or the tide loads. */
  outlooks: DayOutlook[];
  /** Undefined unless the spot has a tide and it has loaded. */
  tide: SpotTide | undefined;
  /** Opens the explanation of the verdict for `hour`. Without an activity, it does nothing. */
  explainHour: (hour: ForecastHour) => void;
}

/** What the rider has selected on the Forecast page. Each card of the page draws from it. */
export interface ForecastView extends ForecastOverview {
  /** 0 is today. */
  dayIndex: number;
  day: ForecastDay;
}

/** True when `hour` lies past the horizon of the selected model, which covers the spot. */
export function isFilledFromMixed(hour: ForecastHour, { forecast }: ForecastOverview): boolean {
  return (
    forecast.modelStatus === 'available' && hour.model !== forecast.model && hour.windKt !== null
  );
}
