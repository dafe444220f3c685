import * as z from 'zod';

import { SPORTS } from '@/domain/activity';
import type { ImportedTrack } from '@/domain/imports/track-session';
import { positionSchema } from '@/domain/spot';

const paramsSchema = z.object({
  trackLat: z.coerce.number().pipe(positionSchema.shape.lat),
  trackLon: z.coerce.number().pipe(positionSchema.shape.lon),
  trackSport: z.enum(SPORTS).optional(),
});

export type TrackStart = Pick<ImportedTrack, 'start' | 'sport'>;

/** Returns the route parameters with which the spot form starts at a track's first point. */
export function getTrackStartParams({ start, sport }: TrackStart) {
  return { trackLat: start.lat, trackLon: start.lon, ...(sport && { trackSport: sport }) };
}

export function parseTrackStartParams(params: unknown): TrackStart | undefined {
  const { data } = paramsSchema.safeParse(params);
  return (
    data && { start: { lat: data.trackLat, lon: data.trackLon }, sport: data.trackSport ?? null }
  );
}
