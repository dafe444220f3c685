import * as z from 'zod';

import { roundDecimal } from '../decimal';
import type { Position } from '../spot';
import { HOUR_MS, MINUTE_MS } from '../time';

export const SEA_STATES = ['flat', 'chop', 'medium', 'big'] as const;
export type SeaState = (typeof SEA_STATES)[number];

export const REPORT_MAX_AGE_MS = 3 * HOUR_MS;
export const REPORT_INTERVAL_MS = 15 * MINUTE_MS;
/** Reports this close to a spot are shown under it. */
export const REPORT_RADIUS_KM = 2;
/** The rider must be this close to a spot to report on it. */
export const MAX_REPORTER_DISTANCE_M = 5000;
export const MAX_REPORT_WIND_KT = 100;
export const MAX_REPORT_GUST_KT = 150;
export const MAX_COMMENT_LENGTH = 200;

export const serverReportSchema = z.object({
  id: z.string(),
  spotKey: z.string(),
  windKt: z.number(),
  gustKt: z.number(),
  dirDeg: z.number(),
  seaState: z.enum(SEA_STATES),
  currentFeel: z.int(),
  comment: z.string(),
  /** Set by the server's clock. */
  createdAt: z.iso.datetime(),
  /** Absent from what release 1.0.0 cached or serves. */
  isDisputed: z.boolean().default(false),
});
export type ServerReport = z.infer<typeof serverReportSchema>;

export const reportSchema = serverReportSchema.extend({
  /** The phone's clock minus the server's, when the report was received. */
  clockOffsetMs: z.number().default(0),
});
export type Report = z.infer<typeof reportSchema>;

/** What a rider enters. */
export type ReportDraft = Omit<ServerReport, 'id' | 'createdAt' | 'isDisputed'>;

/** Returns `<lat>_<lon>` with exactly 3 decimals each, never "-0.000". */
export function toSpotKey({ lat, lon }: Position): string {
  return [lat, lon].map((degrees) => roundDecimal(degrees, 3).toFixed(3)).join('_');
}

export function parseSpotKey(spotKey: string): Position {
  const [lat = NaN, lon = NaN] = spotKey.split('_').map(Number);
  return { lat, lon };
}
