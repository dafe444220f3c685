import type { ForecastHour } from '@/domain/forecast/forecast';
import { snapshotHourSchema, type Session } from '@/domain/sessions/session';
import {
  encodeTrackPath,
  MAX_TRACK_POINT_COUNT,
  type SessionTrack,
} from '@/domain/sessions/session-track';
import { HOUR_MS } from '@/domain/time';

import { buildHour, buildSpot } from './builders';

/** Builds one hour with `conditions` for each hour that `start` to `end` overlaps. */
export function buildSnapshot(
  { start, end }: Pick<Session, 'start' | 'end'>,
  conditions: Partial<ForecastHour> = {},
): Session['snapshot'] {
  const firstHour = Math.floor(Date.parse(start) / HOUR_MS);
  return Array.from({ length: Math.ceil(Date.parse(end) / HOUR_MS) - firstHour }, (_, index) =>
    snapshotHourSchema.parse(buildHour({ ...conditions, time: (firstHour + index) * HOUR_MS })),
  );
}

/**
 * Builds a kitesurf session at the default spot, from 14:00 to 16:00 on the day before TEST_NOW.
 * `end` defaults to two hours after `start`, and `snapshot` to the hours between them.
 */
export function buildSession(overrides: Partial<Session> = {}): Session {
  const { id, name, lat, lon, orientationDeg, isFlatWater } = buildSpot();
  const start = overrides.start ?? '2026-06-15T12:00:00.000Z';
  const end = overrides.end ?? new Date(Date.parse(start) + 2 * HOUR_MS).toISOString();
  return {
    id: 'session-1',
    spotId: id,
    spot: {
      name,
      lat,
      lon,
      orientationDeg,
      isFlatWater,
      tideSource: null,
      tideShiftMinutes: 0,
      timeZone: 'Europe/Paris',
    },
    activityId: 'kitesurf',
    activity: { name: null, sport: 'kitesurf' },
    start,
    end,
    rating: 4,
    gearNotes: '',
    notes: '',
    track: null,
    snapshot: buildSnapshot({ start, end }),
    ...overrides,
  };
}

/** Builds a track of three points off the default spot, recorded with the default session. */
export function buildTrack(overrides: Partial<SessionTrack> = {}): SessionTrack {
  const { lat, lon } = buildSpot();
  return {
    distanceM: 33_600,
    bestSpeedKt: 24.1,
    startTime: Date.parse('2026-06-15T12:00:00.000Z'),
    path: encodeTrackPath([
      { lat, lon },
      { lat: lat + 0.005, lon: lon - 0.01 },
      { lat: lat - 0.005, lon: lon - 0.005 },
    ]),
    ...overrides,
  };
}

/** Repeats the longest polyline number, whose final character JSON escapes. */
export const LARGEST_TRACK = buildTrack({ path: '~~~~~\\'.repeat(2 * MAX_TRACK_POINT_COUNT) });
