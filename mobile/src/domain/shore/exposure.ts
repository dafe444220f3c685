import { getAngleBetween } from '../compass';
import { getBearingDeg, getUnitVector, sumVectors, type Point } from '../geometry';
import { ORIGIN } from './coast';
import { DRIFT_RANGE_M, getUpwindArc, listOpenBearingsDeg, mergeArcs } from './drift';
import {
  getClearanceM,
  getHitDistanceM,
  getLengthWithinM,
  getNearestPoint,
  getNormal,
  type Segment,
} from './segments';
import { getStraightExposure, isOffshoreWind, type Exposure } from './shore';

/** A shore at most this much farther than the nearest one can be the rider's launch as well. */
const LAUNCH_TOLERANCE_M = 300;
/** The error of a lake's outline, any point of which within this distance can be the launch. */
export const LAKE_ERROR_M = 1000;
/** At this radius, the bearing to a lake's water no longer depends on the outline's error. */
export const LAKE_BEARING_RADIUS_M = 4000;
/** Below this length of the summed normals, the lake lies equally on opposite sides. */
const MIN_LAKE_CHORD_M = 1000;
const MIN_LAUNCH_SPACING_M = 60;
const START_OFFSET_M = 100;
/** The drift from any launch stays within this distance beyond the nearest shore. */
export const REACH_M = LAUNCH_TOLERANCE_M + 2 * START_OFFSET_M + DRIFT_RANGE_M;
const ORIENTATION_RADIUS_M = 500;
/** The length of the shore's mean normal: 1 on a straight beach, 0 between opposite banks. */
const MIN_STRAIGHTNESS = 0.7;
const MIN_ANGLE_BETWEEN_SIDES_DEG = 120;

export const NO_EXPOSURE: Exposure = { orientationDeg: null, facingsDeg: [], offshoreArcs: [] };

interface Launch {
  shorePoint: Point;
  /** Where a drift starts: off the shore, or in the middle of a narrower channel. */
  start: Point;
  openBearingsDeg: number[];
}

/** Returns the possible launches, nearest first. */
function listLaunches(segments: Segment[], nearest: Segment): Launch[] {
  const seaRadiusM = nearest.distanceM + LAUNCH_TOLERANCE_M;
  const radiusM = nearest.isLake ? Math.max(seaRadiusM, LAKE_ERROR_M) : seaRadiusM;
  const adjacentSegments = segments.filter(
    ({ distanceM }) => distanceM <= radiusM + 2 * START_OFFSET_M,
  );
  const launches: Launch[] = [];
  for (const segment of segments) {
    if (segment.distanceM > radiusM) break;
    if (segment.distanceM > seaRadiusM && !segment.isLake) continue;
    // From the very end of a segment, the step off the shore could land on the next one.
    const shorePoint = getNearestPoint(segment, ORIGIN, 0.05);
    const normal = getNormal(segment);
    const channelWidthM = Math.min(
      ...adjacentSegments.map((other) => getHitDistanceM(other, shorePoint, normal)),
    );
    const offsetM = Math.min(START_OFFSET_M, channelWidthM / 2);
    const start = { x: shorePoint.x + offsetM * normal.x, y: shorePoint.y + offsetM * normal.y };
    const isDuplicate = launches.some(
      (other) =>
        Math.hypot(other.start.x - start.x, other.start.y - start.y) <
        Math.min(offsetM, MIN_LAUNCH_SPACING_M),
    );
    if (!isDuplicate)
      launches.push({ shorePoint, start, openBearingsDeg: listOpenBearingsDeg(segments, start) });
  }
  return launches;
}

/** Returns the sum of the normals of `segments`, each weighted by its length inside a circle. */
function sumNormals(segments: Segment[], center: Point, radiusM: number) {
  const sum = { x: 0, y: 0, totalLengthM: 0 };
  for (const segment of segments) {
    const lengthM = getLengthWithinM(segment, center, radiusM);
    const normal = getNormal(segment);
    sum.x += lengthM * normal.x;
    sum.y += lengthM * normal.y;
    sum.totalLengthM += lengthM;
  }
  return sum;
}

/** Returns the mean normal of the shore that faces `launch`, or null where it is not straight. */
function getOrientationDeg(segments: Segment[], { shorePoint, start }: Launch): number | null {
  const facingSegments = segments.filter((segment) => getClearanceM(segment, start) > 0);
  const sum = sumNormals(facingSegments, shorePoint, ORIENTATION_RADIUS_M);
  return Math.hypot(sum.x, sum.y) > MIN_STRAIGHTNESS * sum.totalLengthM ? getBearingDeg(sum) : null;
}

function getMeanBearingDeg(bearingsDeg: number[]): number {
  return getBearingDeg(sumVectors(bearingsDeg.map(getUnitVector)));
}

function getFacingDeg(segments: Segment[], launch: Launch): number {
  return getOrientationDeg(segments, launch) ?? getMeanBearingDeg(launch.openBearingsDeg);
}

/**
 * Returns each orientation that a beach can have on a misplaced outline: those of `launches`, and
 * the bearing to the body of the lake, which differs from them at the end of a long lake.
 */
function listLakeFacingsDeg(segments: Segment[], launches: Launch[]): number[] {
  const lakeSegments = segments.filter(({ isLake }) => isLake);
  const sum = sumNormals(lakeSegments, ORIGIN, LAKE_BEARING_RADIUS_M);
  const facingsDeg = launches.map((launch) => getFacingDeg(segments, launch));
  if (Math.hypot(sum.x, sum.y) > MIN_LAKE_CHORD_M) facingsDeg.push(getBearingDeg(sum));
  return facingsDeg;
}

function isOppositeSide({ openBearingsDeg }: Launch, other: Launch): boolean {
  return (
    !openBearingsDeg.some((bearingDeg) => other.openBearingsDeg.includes(bearingDeg)) &&
    getAngleBetween(getMeanBearingDeg(openBearingsDeg), getMeanBearingDeg(other.openBearingsDeg)) >=
      MIN_ANGLE_BETWEEN_SIDES_DEG
  );
}

/** `segments` is sorted by distance from the origin, and starts with `nearestSegment`. */
export function computeExposure(segments: Segment[], nearestSegment: Segment): Exposure {
  const openLaunches = listLaunches(segments, nearestSegment).filter(
    ({ openBearingsDeg }) => openBearingsDeg.length > 0,
  );
  const [nearest] = openLaunches;
  if (!nearest) return NO_EXPOSURE;
  const openBearingsDeg = new Set(openLaunches.flatMap((launch) => launch.openBearingsDeg));
  const lakeFacingsDeg = nearestSegment.isLake ? listLakeFacingsDeg(segments, openLaunches) : [];
  const offshoreArcs = mergeArcs([
    ...[...openBearingsDeg].map(getUpwindArc),
    ...lakeFacingsDeg.flatMap((facingDeg) => getStraightExposure(facingDeg).offshoreArcs),
  ]);
  const drift = { ...NO_EXPOSURE, offshoreArcs };

  const opposite = openLaunches.find((launch) => isOppositeSide(nearest, launch));
  if (opposite) {
    const facingsDeg = [nearest, opposite].map((launch) => getFacingDeg(segments, launch));
    return { ...drift, facingsDeg };
  }

  const orientationDeg = getOrientationDeg(segments, nearest);
  // At the tip of a headland, wind that the orientation calls onshore also blows out to sea.
  if (orientationDeg === null || isOffshoreWind(orientationDeg, drift)) {
    return { ...drift, facingsDeg: [getMeanBearingDeg(nearest.openBearingsDeg)] };
  }
  const straight = getStraightExposure(orientationDeg);
  return { ...straight, offshoreArcs: mergeArcs([...offshoreArcs, ...straight.offshoreArcs]) };
}
