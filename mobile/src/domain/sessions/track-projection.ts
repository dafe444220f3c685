import { DEGREE_M, getLongitudeDegreeM, type Point } from '../shore/coast';
import type { Position } from '../spot';

export interface TrackProjection {
  /** The centre of the track's bounding box. */
  center: Position;
  /** Metres east and north of `center`. */
  points: Point[];
  widthM: number;
  heightM: number;
}

function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

function getBounds(values: number[]): { middle: number; size: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, size: max - min };
}

/** Projects at least one position onto the plane that the coast uses, also across 180°. */
export function projectTrack(positions: Position[]): TrackProjection {
  const firstLon = positions[0]!.lon;
  const offsets = positions.map(({ lat, lon }) => ({ lat, lon: wrapLongitude(lon - firstLon) }));
  const latBounds = getBounds(offsets.map(({ lat }) => lat));
  const lonBounds = getBounds(offsets.map(({ lon }) => lon));
  const center = { lat: latBounds.middle, lon: wrapLongitude(firstLon + lonBounds.middle) };
  const longitudeDegreeM = getLongitudeDegreeM(center);
  return {
    center,
    points: offsets.map(({ lat, lon }) => ({
      x: (lon - lonBounds.middle) * longitudeDegreeM,
      y: (lat - latBounds.middle) * DEGREE_M,
    })),
    widthM: lonBounds.size * longitudeDegreeM,
    heightM: latBounds.size * DEGREE_M,
  };
}
