import * as z from 'zod';

import { MAX_ACTIVITY_NAME_LENGTH, SPORTS } from '../activity';
import { FORECAST_MODELS } from '../forecast/forecast';
import { timeZoneSchema } from '../forecast/forecast-series';
import { MAX_SPOT_NAME_LENGTH } from '../spot';
import { MAX_TIDE_SHIFT_MINUTES } from '../spot-rules';
import { createTextSchema } from '../text';
import { HOUR_MS } from '../time';
import { sessionTrackSchema } from './session-track';

export const MAX_SESSION_HOURS = 24;
export const MAX_SESSION_DURATION_MS = MAX_SESSION_HOURS * HOUR_MS;
export const MAX_RATING = 5;
export const MAX_GEAR_NOTES_LENGTH = 200;
export const MAX_NOTES_LENGTH = 1000;

/** Exceeds every real measurement, in each unit that a snapshot stores. */
const MAX_MEASURE = 1000;
const MAX_SNAPSHOT_TIME = Date.UTC(2200, 0);

const measureSchema = z.number().min(-MAX_MEASURE).max(MAX_MEASURE).nullable();

/** The stored conditions of one hour. Fields have the meaning of their `ForecastHour` namesakes. */
export const snapshotHourSchema = z.object({
  time: z.number().min(0).max(MAX_SNAPSHOT_TIME),
  model: z.enum(FORECAST_MODELS),
  windKt: measureSchema,
  gustKt: measureSchema,
  dirDeg: measureSchema,
  swellM: measureSchema,
  swellPeriodS: measureSchema,
  swellDirDeg: measureSchema,
  seaLevelM: measureSchema,
  waterTempC: measureSchema,
  tempC: measureSchema,
  cloudPct: measureSchema,
  rainMmH: measureSchema,
  isDay: z.boolean().nullable(),
  isThunderNear: z.boolean().nullable(),
  /** Set on an early prediction, until the provider's past data replaces it. */
  isProvisional: z.literal(true).optional(),
});
export type SnapshotHour = z.infer<typeof snapshotHourSchema>;

/** A stored format, so it derives from no schema of the forecast, the spot or the activity. */
export const sessionSchema = z
  .object({
    id: z.string().min(1),
    spotId: z.string().min(1),
    /** A copy taken on save, which outlives the spot. */
    spot: z.object({
      name: createTextSchema(MAX_SPOT_NAME_LENGTH).min(1),
      lat: z.number().min(-90).max(90),
      lon: z.number().min(-180).max(180),
      orientationDeg: z.number().min(0).lt(360).nullable(),
      isFlatWater: z.boolean(),
      tideSource: z.string().min(1).max(200).nullable(),
      tideShiftMinutes: z.int().min(-MAX_TIDE_SHIFT_MINUTES).max(MAX_TIDE_SHIFT_MINUTES),
      /** Null until a forecast for the spot is seen; the phone's zone applies meanwhile. */
      timeZone: timeZoneSchema.nullable(),
      /** Set when the provider answered that it has no swell for this session. */
      isSeaAbsent: z.literal(true).optional(),
    }),
    activityId: z.string().min(1),
    /** A copy taken on save, which outlives the activity. */
    activity: z.object({
      name: createTextSchema(MAX_ACTIVITY_NAME_LENGTH).min(1).nullable(),
      sport: z.enum(SPORTS),
    }),
    start: z.iso.datetime(),
    end: z.iso.datetime(),
    /** Null until the rider rates the session. */
    rating: z.int().min(1).max(MAX_RATING).nullable(),
    gearNotes: createTextSchema(MAX_GEAR_NOTES_LENGTH),
    notes: createTextSchema(MAX_NOTES_LENGTH),
    track: sessionTrackSchema.nullable(),
    /** The known forecast hours that the session overlaps. Empty while all are missing. */
    snapshot: z.array(snapshotHourSchema).max(MAX_SESSION_HOURS + 1),
  })
  .refine(
    (session) => {
      const durationMs = getSessionDurationMs(session);
      return durationMs > 0 && durationMs <= MAX_SESSION_DURATION_MS;
    },
    { path: ['end'], error: `end must be after start, by at most ${MAX_SESSION_HOURS} hours` },
  );
export type Session = z.infer<typeof sessionSchema>;

export function getSessionDurationMs({ start, end }: { start: string; end: string }): number {
  return Date.parse(end) - Date.parse(start);
}

/** Orders sessions newest first, then by id. */
export function compareSessions(a: Session, b: Session): number {
  return Date.parse(b.start) - Date.parse(a.start) || Number(a.id > b.id) - Number(a.id < b.id);
}
