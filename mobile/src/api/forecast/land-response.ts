import * as z from 'zod';

import { columnSchema, type LandSeries } from '@/domain/forecast/forecast-series';

import {
  optionalColumnSchema,
  parseHourlyResponse,
  sanitizeColumn,
  startTimeSchema,
} from './hourly-response';

const variablesSchema = z.object({
  temperature_2m: columnSchema,
  cloud_cover: optionalColumnSchema,
});

export const LAND_VARIABLES = Object.keys(variablesSchema.shape);

const responseSchema = z.object({ hourly: variablesSchema.extend({ time: startTimeSchema }) });

/** Converts a /v1/forecast body for an inland point. Returns null when it has no temperature. */
export function parseLandResponse(text: string): LandSeries | null {
  const hourly = parseHourlyResponse(text, responseSchema)?.hourly;
  if (!hourly) return null;

  const tempC = sanitizeColumn(hourly.temperature_2m, -90, 60, 1);
  if (tempC.length === 0) return null;
  return { startTime: hourly.time, tempC, cloudPct: sanitizeColumn(hourly.cloud_cover, 0, 100, 0) };
}
