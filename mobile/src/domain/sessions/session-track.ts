import { decode, encode } from '@googlemaps/polyline-codec';
import * as z from 'zod';

import type { Position } from '../spot';

const MIN_TRACK_POINT_COUNT = 2;
export const MAX_TRACK_POINT_COUNT = 300;
export const MAX_TRACK_DISTANCE_M = 5_000_000;
const MAX_TRACK_SPEED_KT = 200;
const MAX_TRACK_TIME = Date.UTC(2200, 0);

/** A polyline point is two numbers, each of at most five continuation characters and a final one. */
const PATH_PATTERN = new RegExp(
  `^(?:[_-~]{0,5}[?-^][_-~]{0,5}[?-^]){${MIN_TRACK_POINT_COUNT},${MAX_TRACK_POINT_COUNT}}$`,
);

export const sessionTrackSchema = z.object({
  distanceM: z.number().min(0).max(MAX_TRACK_DISTANCE_M),
  /** The best mean speed over 10 seconds. Null if the recording does not give one. */
  bestSpeedKt: z.number().min(0).max(MAX_TRACK_SPEED_KT).nullable(),
  /** The time of the recording's first point. It identifies the file, so an edit keeps it. */
  startTime: z.number().min(0).max(MAX_TRACK_TIME),
  /** An encoded polyline with 5 decimals. Only a screen that draws it decodes it. */
  path: z.string().regex(PATH_PATTERN),
});
export type SessionTrack = z.infer<typeof sessionTrackSchema>;

export function encodeTrackPath(points: readonly Position[]): string {
  return encode(points.map(({ lat, lon }) => [lat, lon]));
}

/** Returns no points if `path` is malformed or has a coordinate out of range. */
export function decodeTrackPath(path: string): Position[] {
  if (!PATH_PATTERN.test(path)) return [];
  const points = decode(path).map(([lat, lon]) => ({ lat, lon }));
  return points.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180) ? points : [];
}
