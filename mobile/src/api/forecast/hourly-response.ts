import * as z from 'zod';

import { columnSchema, getFilledLength, type Column } from '@/domain/forecast/forecast-series';

import { parseJsonBody } from '../http';

const HOUR_SECONDS = 3600;

/** `hourly.time`, in epoch seconds, converted to the first row's epoch milliseconds. */
export const startTimeSchema = z
  .tuple([z.number()], z.number())
  .refine(
    (times) => times.every((time, index) => time === times[0] + index * HOUR_SECONDS),
    'Expected consecutive hours',
  )
  .transform((times) => times[0] * 1000);

/** A variable that the model lacks may be left out of the response. */
export const optionalColumnSchema = columnSchema.default([]);

/** A position outside the model's area has a null latitude or no hourly block. */
const notCoveredSchema = z.union([
  z.object({ latitude: z.null() }),
  z.object({ latitude: z.number(), hourly: z.never().optional() }),
]);

/** Parses a forecast or marine response body. Returns null when the position is not covered. */
export function parseHourlyResponse<Body>(text: string, schema: z.ZodType<Body>): Body | null {
  // Some server versions write a bare nan, which is invalid JSON.
  const json = text.replace(/:nan\b/g, ':null');
  return parseJsonBody(json, z.union([notCoveredSchema.transform(() => null), schema]));
}

/** Drops trailing nulls, which would otherwise fill most of a short-range model's cache entry. */
export function trimColumn(column: Column): Column {
  return column.slice(0, getFilledLength(column));
}

/** Rounds each value to `decimalCount` decimals and replaces those outside min..max with null. */
export function sanitizeColumn(
  column: Column,
  min: number,
  max: number,
  decimalCount: number,
): Column {
  const scale = 10 ** decimalCount;
  return trimColumn(
    column.map((value) =>
      value === null || value < min || value > max ? null : Math.round(value * scale) / scale,
    ),
  );
}

/** Like `sanitizeColumn` for bearings. The provider writes north as 360. */
export function sanitizeBearingColumn(column: Column): Column {
  return sanitizeColumn(column, 0, 360, 0).map((bearing) => (bearing === 360 ? 0 : bearing));
}
