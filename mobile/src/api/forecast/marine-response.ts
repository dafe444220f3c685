import * as z from 'zod';

import { columnSchema, hasWaves, type MarineSeries } from '@/domain/forecast/forecast-series';

import {
  optionalColumnSchema,
  parseHourlyResponse,
  sanitizeBearingColumn,
  sanitizeColumn,
  startTimeSchema,
} from './hourly-response';

const waveVariablesSchema = z.object({
  wave_height: columnSchema,
  wave_period: optionalColumnSchema,
  wave_direction: optionalColumnSchema,
  swell_wave_height: optionalColumnSchema,
  swell_wave_period: optionalColumnSchema,
  swell_wave_direction: optionalColumnSchema,
});
const marineVariablesSchema = waveVariablesSchema.extend({
  sea_level_height_msl: optionalColumnSchema,
  sea_surface_temperature: optionalColumnSchema,
});

export const WAVE_VARIABLES = Object.keys(waveVariablesSchema.shape);
export const MARINE_VARIABLES = Object.keys(marineVariablesSchema.shape);

const responseSchema = z.object({
  hourly: marineVariablesSchema.extend({ time: startTimeSchema }),
});

/** Converts a /v1/marine body. Returns null when the wave height is null or 0 throughout. */
export function parseMarineResponse(text: string): MarineSeries | null {
  const response = parseHourlyResponse(text, responseSchema);
  if (!response) return null;

  const { hourly } = response;
  const swellM = sanitizeColumn(hourly.wave_height, 0, 35, 2);
  if (!hasWaves(swellM)) return null;

  return {
    startTime: hourly.time,
    swellM,
    swellPeriodS: sanitizeColumn(hourly.wave_period, 0, 40, 2),
    swellDirDeg: sanitizeBearingColumn(hourly.wave_direction),
    surfHeightM: sanitizeColumn(hourly.swell_wave_height, 0, 35, 2),
    surfPeriodS: sanitizeColumn(hourly.swell_wave_period, 0, 40, 2),
    surfDirDeg: sanitizeBearingColumn(hourly.swell_wave_direction),
    seaLevelM: sanitizeColumn(hourly.sea_level_height_msl, -15, 15, 2),
    waterTempC: sanitizeColumn(hourly.sea_surface_temperature, -5, 45, 1),
  };
}
