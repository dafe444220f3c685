import { getDistance } from 'geolib';

import type { Position } from './spot';

/** A position this close to a saved spot is probably the same beach. */
export const NEARBY_SPOT_RADIUS_M = 200;

/** A lower bound, which excludes distant candidates without computing their distance. */
const MIN_LATITUDE_DEGREE_M = 110_000;

/** Returns the great-circle distance, rounded to a metre. */
export function getDistanceM(a: Position, b: Position): number {
  return getDistance({ lat: a.lat, lon: a.lon }, { lat: b.lat, lon: b.lon });
}

/** Returns the `candidates` within `radiusM` (inclusive) of `position`, nearest first. */
export function listWithinRadius<Candidate extends Position>(
  position: Position,
  candidates: readonly Candidate[],
  radiusM: number,
): { candidate: Candidate; distanceM: number }[] {
  return candidates
    .filter(({ lat }) => Math.abs(lat - position.lat) * MIN_LATITUDE_DEGREE_M <= radiusM)
    .map((candidate) => ({ candidate, distanceM: getDistanceM(position, candidate) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM);
}

export function findNearest<Candidate extends Position>(
  position: Position,
  candidates: readonly Candidate[],
  radiusM: number,
): { candidate: Candidate; distanceM: number } | null {
  return listWithinRadius(position, candidates, radiusM)[0] ?? null;
}
