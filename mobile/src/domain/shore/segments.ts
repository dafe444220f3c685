import type { Point } from '../geometry';
import { ORIGIN, type Ring } from './coast';

/** A straight piece of shore from (x, y), with water on its right. */
export interface Segment extends Point {
  deltaX: number;
  deltaY: number;
  lengthM: number;
  isLake: boolean;
  /** The distance from the coast's origin. */
  distanceM: number;
}

/** Returns the fraction of `segment` at which its line is nearest to `point`. */
function getNearestFraction({ x, y, deltaX, deltaY, lengthM }: Segment, point: Point): number {
  return ((point.x - x) * deltaX + (point.y - y) * deltaY) / (lengthM * lengthM);
}

/** Returns the point of `segment` nearest to `point`, at least `marginRatio` from its ends. */
export function getNearestPoint(segment: Segment, point: Point, marginRatio = 0): Point {
  const fraction = Math.max(
    marginRatio,
    Math.min(1 - marginRatio, getNearestFraction(segment, point)),
  );
  return { x: segment.x + fraction * segment.deltaX, y: segment.y + fraction * segment.deltaY };
}

function getSegmentDistanceM(segment: Segment, point: Point): number {
  const { x, y } = getNearestPoint(segment, point);
  return Math.hypot(x - point.x, y - point.y);
}

/** Returns the distance from the line of `segment` to `point`, negative on the side of the land. */
export function getClearanceM({ x, y, deltaX, deltaY, lengthM }: Segment, point: Point): number {
  return ((point.x - x) * deltaY - (point.y - y) * deltaX) / lengthM;
}

/** Returns the unit vector from `segment` towards its water. */
export function getNormal({ deltaX, deltaY, lengthM }: Segment): Point {
  return { x: deltaY / lengthM, y: -deltaX / lengthM };
}

/** Returns the length of the part of `segment` that is within `radiusM` of `point`. */
export function getLengthWithinM(segment: Segment, point: Point, radiusM: number): number {
  const halfChordM = Math.sqrt(Math.max(0, radiusM ** 2 - getClearanceM(segment, point) ** 2));
  const middleM = getNearestFraction(segment, point) * segment.lengthM;
  return Math.max(
    0,
    Math.min(segment.lengthM, middleM + halfChordM) - Math.max(0, middleM - halfChordM),
  );
}

/** Returns how far a ray along the unit vector `direction` runs until it lands on `segment`. */
export function getHitDistanceM(segment: Segment, start: Point, direction: Point): number {
  const determinant = direction.x * segment.deltaY - direction.y * segment.deltaX;
  if (determinant >= 0) return Infinity;
  const x = segment.x - start.x;
  const y = segment.y - start.y;
  const fraction = (x * direction.y - y * direction.x) / determinant;
  const distanceM = (x * segment.deltaY - y * segment.deltaX) / determinant;
  return fraction >= 0 && fraction <= 1 && distanceM >= 0 ? distanceM : Infinity;
}

/** Returns the shore segments of `rings` within `radiusM` of the origin. */
export function listSegments(rings: Ring[], radiusM: number): Segment[] {
  const segments: Segment[] = [];
  for (const { layer, vertices } of rings) {
    let { x, y } = vertices[vertices.length - 1]!;
    for (const end of vertices) {
      const isOutside =
        (x > radiusM && end.x > radiusM) ||
        (x < -radiusM && end.x < -radiusM) ||
        (y > radiusM && end.y > radiusM) ||
        (y < -radiusM && end.y < -radiusM);
      if (!isOutside && end.isShore) {
        const deltaX = end.x - x;
        const deltaY = end.y - y;
        const lengthM = Math.hypot(deltaX, deltaY);
        const segment = { x, y, deltaX, deltaY, lengthM, isLake: layer === 'lake', distanceM: 0 };
        segment.distanceM = getSegmentDistanceM(segment, ORIGIN);
        if (segment.distanceM <= radiusM) segments.push(segment);
      }
      x = end.x;
      y = end.y;
    }
  }
  return segments;
}
