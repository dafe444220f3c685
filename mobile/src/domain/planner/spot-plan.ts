import type { Activity } from '../activity';
import type { ForecastDay, ForecastHour, SpotForecast } from '../forecast/forecast';
import { listForecastDays } from '../forecast/forecast-days';
import { getRemainingHours } from '../verdict/outlook';
import type { SpotConditions } from '../verdict/spot-conditions';
import { computeLevel, isBetterLevel, type VerdictLevel } from '../verdict/verdict';
import { groupIntoWindows, type GoWindow } from './windows';

export interface DayPlan extends Pick<ForecastDay, 'start' | 'end' | 'isWeekend'> {
  /** The hours that have not ended. */
  hours: ForecastHour[];
  /** The best verdict of `hours`. */
  level: VerdictLevel;
}

/** One activity at one spot, from the current hour to the end of the last forecast day. */
export interface SpotPlan {
  timeZone: string;
  conditions: SpotConditions;
  days: DayPlan[];
  /** In time order. A window in progress starts at the current hour. */
  windows: GoWindow[];
  /** True when an hour has no verdict, so that `windows` may be incomplete. */
  hasMissingData: boolean;
}

export function buildSpotPlan(
  forecast: SpotForecast,
  activity: Activity,
  conditions: SpotConditions,
  now: number,
): SpotPlan {
  const goHours: ForecastHour[] = [];
  let hasMissingData = false;

  const days = listForecastDays(forecast, now).map((day) => {
    const hours = day.start < now ? getRemainingHours(day.hours, now) : day.hours;
    let bestLevel: VerdictLevel = 'no';
    for (const hour of hours) {
      const level = computeLevel(hour, activity, conditions);
      if (level === 'go') goHours.push(hour);
      else if (level === 'noData') hasMissingData = true;
      if (level !== bestLevel && isBetterLevel(level, bestLevel)) bestLevel = level;
    }
    return { start: day.start, end: day.end, isWeekend: day.isWeekend, hours, level: bestLevel };
  });

  const windows = groupIntoWindows(goHours, now);
  return { timeZone: forecast.timeZone, conditions, days, windows, hasMissingData };
}
