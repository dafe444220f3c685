import type { Position } from './spot';

/** The length of a degree of latitude. */
export const DEGREE_M = 111_195;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Metres east and north of an origin. */
export interface Point {
  x: number;
  y: number;
}

export function getLongitudeDegreeM({ lat }: Position): number {
  return DEGREE_M * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the bearing of a vector, in whole degrees. */
export function getBearingDeg({ x, y }: Point): number {
  return (Math.round(Math.atan2(x, y) / RADIANS_PER_DEGREE) + 360) % 360;
}

export function getUnitVector(bearingDeg: number): Point {
  const angle = bearingDeg * RADIANS_PER_DEGREE;
  return { x: Math.sin(angle), y: Math.cos(angle) };
}

export function sumVectors(vectors: Point[]): Point {
  return vectors.reduce((sum, { x, y }) => ({ x: sum.x + x, y: sum.y + y }), { x: 0, y: 0 });
}

/** Returns `lon` from −180 up to 180. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

export function measureRange(values: number[]): { middle: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, span: max - min };
}
