import {
  DEGREE_M,
  getLongitudeDegreeM,
  measureRange,
  wrapLongitude,
  type Point,
} from '../geometry';
import type { Position } from '../spot';

export interface TrackProjection {
  /** The centre of the track's bounding box. */
  center: Position;
  /** Metres east and north of `center`. */
  points: Point[];
  widthM: number;
  heightM: number;
}

/** Projects at least one position onto the plane that the coast uses, also across 180°. */
export function projectTrack(positions: Position[]): TrackProjection {
  const firstLon = positions[0]!.lon;
  const offsets = positions.map(({ lat, lon }) => ({ lat, lon: wrapLongitude(lon - firstLon) }));
  const latitudes = measureRange(offsets.map(({ lat }) => lat));
  const longitudes = measureRange(offsets.map(({ lon }) => lon));
  const center = { lat: latitudes.middle, lon: wrapLongitude(firstLon + longitudes.middle) };
  const longitudeDegreeM = getLongitudeDegreeM(center);
  return {
    center,
    points: offsets.map(({ lat, lon }) => ({
      x: (lon - longitudes.middle) * longitudeDegreeM,
      y: (lat - latitudes.middle) * DEGREE_M,
    })),
    widthM: longitudes.span * longitudeDegreeM,
    heightM: latitudes.span * DEGREE_M,
  };
}
