import { TZDate } from '@date-fns/tz';

import { HOUR_MS } from '../time';
import {
  FORECAST_DAY_COUNT,
  type ForecastDay,
  type ForecastHour,
  type ForecastModel,
  type SpotForecast,
  type SunTimes,
} from './forecast';

type DayRange = Pick<ForecastDay, 'start' | 'end' | 'isWeekend'>;

/** Time zone conversion is slow on Hermes, so each zone's ranges are kept until its day changes. */
const dayRangesByTimeZone = new Map<string, DayRange[]>();

function listDayRanges(timeZone: string, now: number): DayRange[] {
  const cachedRanges = dayRangesByTimeZone.get(timeZone);
  const cachedToday = cachedRanges?.[0];
  if (cachedToday && cachedToday.start <= now && now < cachedToday.end) return cachedRanges;

  const today = new TZDate(now, timeZone);
  const getMidnight = (dayOffset: number) =>
    new TZDate(
      today.getFullYear(),
      today.getMonth(),
      today.getDate() + dayOffset,
      timeZone,
    ).getTime();

  const ranges: DayRange[] = [];
  let start = getMidnight(0);
  while (ranges.length < FORECAST_DAY_COUNT) {
    const end = getMidnight(ranges.length + 1);
    const weekday = (today.getDay() + ranges.length) % 7;
    ranges.push({ start, end, isWeekend: weekday === 0 || weekday === 6 });
    start = end;
  }
  dayRangesByTimeZone.set(timeZone, ranges);
  return ranges;
}

function createEmptyHour(time: number, model: ForecastModel): ForecastHour {
  return {
    time,
    model,
    windKt: null,
    gustKt: null,
    dirDeg: null,
    swellM: null,
    swellPeriodS: null,
    swellDirDeg: null,
    surfHeightM: null,
    surfPeriodS: null,
    surfDirDeg: null,
    seaLevelM: null,
    waterTempC: null,
    tempC: null,
    cloudPct: null,
    rainMmH: null,
    isDay: null,
    isThunderNear: null,
    hasFog: null,
  };
}

function getStartTime(forecast: SpotForecast): number {
  return forecast.hours[0]?.time ?? 0;
}

/** Returns the fractional index of `time` in `forecast.hours`, which may be out of bounds. */
function getHourOffset(forecast: SpotForecast, time: number): number {
  return (time - getStartTime(forecast)) / HOUR_MS;
}

/** Like `hours.slice`, with an empty hour for each index that is out of bounds. */
function sliceHours(forecast: SpotForecast, startIndex: number, endIndex: number): ForecastHour[] {
  const { hours } = forecast;
  if (startIndex >= 0 && endIndex <= hours.length) return hours.slice(startIndex, endIndex);

  const startTime = getStartTime(forecast);
  const model = hours[hours.length - 1]?.model ?? 'mixed';
  const paddedHours: ForecastHour[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    paddedHours.push(hours[index] ?? createEmptyHour(startTime + index * HOUR_MS, model));
  }
  return paddedHours;
}

/** Matches on solar noon, because at high latitudes the sun can rise or set across midnight. */
function findSunTimes(forecast: SpotForecast, { start, end }: DayRange): SunTimes | null {
  for (const sunTimes of forecast.sunTimes) {
    const solarNoon = (sunTimes.sunrise + sunTimes.sunset) / 2;
    if (solarNoon >= start && solarNoon < end) return sunTimes;
  }
  return null;
}

/** Returns FORECAST_DAY_COUNT days, starting with the spot's day that contains `now`. */
export function listForecastDays(forecast: SpotForecast, now: number): ForecastDay[] {
  return listDayRanges(forecast.timeZone, now).map((range) => ({
    ...range,
    hours: sliceHours(
      forecast,
      Math.ceil(getHourOffset(forecast, range.start)),
      Math.ceil(getHourOffset(forecast, range.end)),
    ),
    sunTimes: findSunTimes(forecast, range),
  }));
}

/** Returns `count` hours, starting with the one that contains `now`. */
export function getUpcomingHours(
  forecast: SpotForecast,
  now: number,
  count: number,
): ForecastHour[] {
  const startIndex = Math.floor(getHourOffset(forecast, now));
  return sliceHours(forecast, startIndex, startIndex + count);
}

/** Returns the hour that contains `time`, or undefined outside the forecast. */
export function getHourAt(forecast: SpotForecast, time: number): ForecastHour | undefined {
  return forecast.hours[Math.floor(getHourOffset(forecast, time))];
}

/** True when every hour that has wind data ended at or before `now`. */
export function isForecastExpired(forecast: SpotForecast, now: number): boolean {
  const { hours } = forecast;
  const currentIndex = Math.max(0, Math.floor(getHourOffset(forecast, now)));
  for (let index = currentIndex; index < hours.length; index++) {
    if (hours[index]?.windKt !== null) return false;
  }
  return true;
}
