import { getUnitVector, RADIANS_PER_DEGREE, type Point } from '../geometry';
import { getClearanceM, getHitDistanceM, type Segment } from './segments';
import type { Arc } from './shore';

/** A rider who meets no land within this distance is blown out to open water. */
export const DRIFT_RANGE_M = 2000;

const RAY_COUNT = 48;
const RAY_STEP_DEG = 360 / RAY_COUNT;
/** Three rays on each side are the 22.5° by which a drift can differ from straight downwind. */
const SIDE_RAY_COUNT = 3;
const RAYS = Array.from({ length: RAY_COUNT }, (_, index) => getUnitVector(index * RAY_STEP_DEG));
/** An open bearing stands for those up to halfway to the next ray. */
const ARC_MARGIN_DEG = RAY_STEP_DEG / 2;
const FULL_CIRCLE: Arc = [0, 359.999];

function getRayPosition(x: number, y: number): number {
  return Math.atan2(x, y) / RADIANS_PER_DEGREE / RAY_STEP_DEG + RAY_COUNT;
}

/** Returns, for each ray from `start`, whether it meets one of `segments` within the range. */
function castRays(segments: Segment[], start: Point): boolean[] {
  const isBlocked = RAYS.map(() => false);
  for (const segment of segments) {
    const clearanceM = getClearanceM(segment, start);
    if (clearanceM <= 0 || clearanceM > DRIFT_RANGE_M) continue;
    // Seen from the water, a segment runs clockwise. Only the rays between its ends can meet it.
    const x = segment.x - start.x;
    const y = segment.y - start.y;
    const first = getRayPosition(x, y);
    const end = getRayPosition(x + segment.deltaX, y + segment.deltaY);
    const last = end < first ? end + RAY_COUNT : end;
    for (let position = Math.ceil(first); position <= last; position++) {
      const index = position % RAY_COUNT;
      isBlocked[index] ||= getHitDistanceM(segment, start, RAYS[index]!) <= DRIFT_RANGE_M;
    }
  }
  return isBlocked;
}

/** Returns the bearings in which someone drifting from `start` would meet no land. */
export function listOpenBearingsDeg(segments: Segment[], start: Point): number[] {
  const isBlocked = castRays(segments, start);
  const bearingsDeg: number[] = [];
  let freeRayCount = 0;
  for (let position = 0; position < RAY_COUNT + 2 * SIDE_RAY_COUNT; position++) {
    freeRayCount = isBlocked[position % RAY_COUNT] ? 0 : freeRayCount + 1;
    if (freeRayCount > 2 * SIDE_RAY_COUNT) {
      bearingsDeg.push(((position - SIDE_RAY_COUNT) % RAY_COUNT) * RAY_STEP_DEG);
    }
  }
  return bearingsDeg;
}

/** Returns the origins of the wind that blows towards `bearingDeg`. */
export function getUpwindArc(bearingDeg: number): Arc {
  return [(bearingDeg + 180 - ARC_MARGIN_DEG) % 360, (bearingDeg + 180 + ARC_MARGIN_DEG) % 360];
}

/** Joins the arcs that touch or overlap. */
export function mergeArcs(arcs: Arc[]): Arc[] {
  const merged: Arc[] = [];
  const unwrapped = arcs.map(([from, to]): Arc => [from, to < from ? to + 360 : to]);
  for (const arc of unwrapped.sort((a, b) => a[0] - b[0])) {
    const previous = merged.at(-1);
    if (previous && arc[0] <= previous[1]) previous[1] = Math.max(previous[1], arc[1]);
    else merged.push(arc);
  }
  const last = merged.at(-1);
  while (last && merged.length > 1 && merged[0]![0] + 360 <= last[1]) {
    last[1] = Math.max(last[1], merged.shift()![1] + 360);
  }
  return merged.map(([from, to]) => (to - from >= 360 ? FULL_CIRCLE : [from, to % 360]));
}
