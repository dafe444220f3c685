import { computeDestinationPoint, getPathLength } from 'geolib';

import {
  encodeTrackPath,
  MAX_TRACK_POINT_COUNT,
  type SessionTrack,
} from '@/domain/sessions/session-track';
import type { Position } from '@/domain/spot';

export interface SampleRoute {
  launch: Position;
  /** The bearing of each outward reach. */
  bearingDeg: number;
  reachM: number;
  reachCount: number;
  /** How far the reaches move to the right of `bearingDeg`. */
  driftM: number;
  /** Ends at the far side of the drift, not at the launch. */
  isOneWay?: boolean;
}

function movePosition(position: Position, distanceM: number, bearingDeg: number): Position {
  const { latitude, longitude } = computeDestinationPoint(position, distanceM, bearingDeg);
  return { lat: latitude, lon: longitude };
}

/** Generates out-and-back reaches of uneven length, with rounded turns. */
export function buildSampleTrack(route: SampleRoute, startTime: number): SessionTrack {
  const { launch, bearingDeg, reachM, reachCount, driftM, isOneWay } = route;
  const points = Array.from({ length: MAX_TRACK_POINT_COUNT }, (_, index) => {
    const progress = index / (MAX_TRACK_POINT_COUNT - 1);
    const phase = progress * reachCount * Math.PI;
    const envelope = Math.min(1, 12 * progress, 12 * (1 - progress));
    const amplitude = 0.36 + 0.08 * Math.sin(phase * 0.37);
    const outwardM = reachM * envelope * (0.56 - amplitude * Math.cos(phase));
    const sidewaysM = isOneWay
      ? driftM * progress
      : driftM * (Math.sin(progress * 2 * Math.PI) / 2 + 0.14 * envelope * Math.sin(phase * 0.83));
    return movePosition(movePosition(launch, outwardM, bearingDeg), sidewaysM, bearingDeg + 90);
  });
  return {
    distanceM: getPathLength(points),
    bestSpeedKt: 24.1,
    startTime,
    path: encodeTrackPath(points),
  };
}
