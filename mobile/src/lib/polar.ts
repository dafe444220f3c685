import { getUnitVector } from '@/domain/geometry';

/** Returns the SVG point at `radius` from the origin, on a compass bearing (0 is up). */
export function getPolarPoint(bearingDeg: number, radius: number): { x: number; y: number } {
  const { x, y } = getUnitVector(bearingDeg);
  return { x: radius * x, y: -radius * y };
}
