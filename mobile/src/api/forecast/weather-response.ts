import * as z from 'zod';

import type { SunTimes } from '@/domain/forecast/forecast';
import {
  columnSchema,
  timeZoneSchema,
  type Column,
  type WeatherSeries,
} from '@/domain/forecast/forecast-series';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import {
  optionalColumnSchema,
  parseHourlyResponse,
  sanitizeBearingColumn,
  sanitizeColumn,
  startTimeSchema,
  trimColumn,
} from './hourly-response';

const MAX_WIND_KT = 250;
const DAWN_MS = 30 * MINUTE_MS;
const MAX_WEATHER_CODE = 99;
const MAX_UTC_OFFSET_SECONDS = 14 * 3600;

const variablesSchema = z.object({
  wind_speed_10m: columnSchema,
  wind_gusts_10m: optionalColumnSchema,
  wind_direction_10m: optionalColumnSchema,
  temperature_2m: optionalColumnSchema,
  cloud_cover: optionalColumnSchema,
  precipitation: optionalColumnSchema,
  is_day: optionalColumnSchema,
  weather_code: optionalColumnSchema,
});

export const WEATHER_VARIABLES = Object.keys(variablesSchema.shape);

// A variable that is null throughout can have the unit "undefined".
const windUnitSchema = z.enum(['kn', 'undefined']);

const responseSchema = z.object({
  timezone: z.string(),
  utc_offset_seconds: z.int().min(-MAX_UTC_OFFSET_SECONDS).max(MAX_UTC_OFFSET_SECONDS),
  hourly_units: z.object({
    wind_speed_10m: windUnitSchema,
    wind_gusts_10m: windUnitSchema.optional(),
  }),
  hourly: variablesSchema.extend({ time: startTimeSchema }),
  daily: z.object({ sunrise: columnSchema, sunset: columnSchema }),
});

/**
 * An hour is daylight from 30 minutes before sunrise, and must end by sunset. The instantaneous
 * `isDay` decides the others, which covers polar days.
 */
function buildDaylightColumn(isDay: Column, startTime: number, sunTimes: SunTimes[]): Column {
  const daylight = isDay.map((atStart, index) => {
    const time = startTime + index * HOUR_MS;
    if (
      sunTimes.some(({ sunrise, sunset }) => time >= sunrise - DAWN_MS && time + HOUR_MS <= sunset)
    ) {
      return 1;
    }
    const atEnd = isDay[index + 1];
    if (atStart === 0 || atEnd === 0) return 0;
    return atStart === 1 && atEnd === 1 ? 1 : null;
  });
  return trimColumn(daylight);
}

/** Leaves out polar nights and days, which the provider writes as 0 and 24 hours of daylight. */
function buildSunTimes(sunrises: Column, sunsets: Column): SunTimes[] {
  return sunrises.flatMap((sunriseSeconds, index) => {
    const sunsetSeconds = sunsets[index] ?? null;
    if (sunriseSeconds === null || sunsetSeconds === null) return [];
    const sunrise = sunriseSeconds * 1000;
    const sunset = sunsetSeconds * 1000;
    return sunset > sunrise && sunset - sunrise < DAY_MS ? [{ sunrise, sunset }] : [];
  });
}

/** Returns the fixed offset, such as "+02:00", if the phone's zone database lacks `timeZone`. */
function resolveTimeZone(timeZone: string, offsetSeconds: number): string {
  if (timeZoneSchema.safeParse(timeZone).success) return timeZone;
  const hoursAndMinutes = new Date(Math.abs(offsetSeconds) * 1000).toISOString().slice(11, 16);
  return `${offsetSeconds < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

/** Converts a /v1/forecast body. Returns null when the model does not cover the position. */
export function parseWeatherResponse(text: string): WeatherSeries | null {
  const response = parseHourlyResponse(text, responseSchema);
  if (!response) return null;

  const { hourly, daily } = response;
  const windKt = sanitizeColumn(hourly.wind_speed_10m, 0, MAX_WIND_KT, 1);
  if (windKt.length === 0) return null;

  const sunTimes = buildSunTimes(daily.sunrise, daily.sunset);
  return {
    timeZone: resolveTimeZone(response.timezone, response.utc_offset_seconds),
    startTime: hourly.time,
    windKt,
    dirDeg: sanitizeBearingColumn(hourly.wind_direction_10m),
    tempC: sanitizeColumn(hourly.temperature_2m, -90, 60, 1),
    cloudPct: sanitizeColumn(hourly.cloud_cover, 0, 100, 0),
    // The provider's gust and rain describe the preceding hour, so both move up one row.
    gustKt: sanitizeColumn(hourly.wind_gusts_10m.slice(1), 0, MAX_WIND_KT, 1),
    rainMmH: sanitizeColumn(hourly.precipitation.slice(1), 0, 500, 2),
    daylight: buildDaylightColumn(hourly.is_day, hourly.time, sunTimes),
    weatherCode: sanitizeColumn(hourly.weather_code, 0, MAX_WEATHER_CODE, 0),
    sunTimes,
  };
}
