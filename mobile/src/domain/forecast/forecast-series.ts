import { tzOffset } from '@date-fns/tz';
import * as z from 'zod';

/** One value per hour from the series' `startTime`. Values past the end are missing, like null. */
export type Column = (number | null)[];

// Not z.array, which copies its input: each cache entry holds thousands of values.
function isColumn(values: unknown): boolean {
  return Array.isArray(values) && values.every((item) => typeof item === 'number' || item === null);
}

export const columnSchema = z.custom<Column>(isColumn, 'Expected an array of numbers and nulls');

export const timeZoneSchema = z
  .string()
  .refine((timeZone) => !Number.isNaN(tzOffset(timeZone, new Date())), 'Unknown time zone');

/** One model's forecast for one position. Each value covers the hour that starts at its index. */
export const weatherSeriesSchema = z.object({
  timeZone: timeZoneSchema,
  /** Start of the first hour, in epoch milliseconds. */
  startTime: z.number(),
  windKt: columnSchema,
  gustKt: columnSchema,
  dirDeg: columnSchema,
  tempC: columnSchema,
  cloudPct: columnSchema,
  rainMmH: columnSchema,
  /** 1 when the hour counts as daylight, else 0. */
  daylight: columnSchema,
  /** WMO codes. */
  weatherCode: columnSchema,
  sunTimes: z.array(z.object({ sunrise: z.number(), sunset: z.number() })),
});
export type WeatherSeries = z.infer<typeof weatherSeriesSchema>;

/** The sea forecast for one position, shared by all weather models. */
export const marineSeriesSchema = z.object({
  /** Start of the first hour, in epoch milliseconds. */
  startTime: z.number(),
  swellM: columnSchema,
  swellPeriodS: columnSchema,
  swellDirDeg: columnSchema,
  surfHeightM: columnSchema,
  surfPeriodS: columnSchema,
  surfDirDeg: columnSchema,
  seaLevelM: columnSchema,
  waterTempC: columnSchema,
});
export type MarineSeries = z.infer<typeof marineSeriesSchema>;

/** The forecast a few kilometres inland of a spot, for its thermal potential. */
export const landSeriesSchema = weatherSeriesSchema.pick({
  startTime: true,
  tempC: true,
  cloudPct: true,
});
export type LandSeries = z.infer<typeof landSeriesSchema>;

/** Returns the length of `column` without its trailing nulls. */
export function getFilledLength(column: Column): number {
  let length = column.length;
  while (length > 0 && column[length - 1] === null) length--;
  return length;
}

/** False for heights that are null or 0 throughout, which is how wave models answer over land. */
export function hasWaves(swellM: Column): boolean {
  return swellM.some((height) => height !== null && height > 0);
}

/** True when a column that has values in the series `previous` is empty in `series`. */
export function hasLostColumn(series: object, previous: object): boolean {
  const previousColumns = new Map(Object.entries(previous));
  return Object.entries(series).some(
    ([name, column]) =>
      name !== 'sunTimes' && column.length === 0 && previousColumns.get(name)?.length > 0,
  );
}
