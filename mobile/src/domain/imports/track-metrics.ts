import { MINUTE_MS } from '../time';
import { convertToKnots } from '../units';
import type { ImportSteps } from './import-file';
import { getLegLengthM, getLegSpeed, type Fix } from './recording';
import { forEachItem } from './steps';
import { MAX_SPEED_M_PER_S, type FilteredTrack } from './track-filter';

/** Movement within this radius of the last counted fix is jitter. */
const JITTER_RADIUS_M = 10;
/** A shorter gap is a loss of signal, and a longer one is a pause. */
const MAX_SIGNAL_LOSS_MS = 5 * MINUTE_MS;
const SPEED_WINDOW_MS = 10_000;
/** Fixes further apart than this cannot measure a 10-second speed. */
const MAX_SPEED_WINDOW_MS = 30_000;

/** Excludes what was covered during a pause, or at an impossible speed. */
export function* measureDistanceM({ fixes, maxIntervalMs }: FilteredTrack): ImportSteps<number> {
  let distanceM = 0;
  let countedFix: Fix | undefined;
  yield* forEachItem(fixes, (fix, index) => {
    const previousFix = fixes[index - 1];
    if (
      !countedFix ||
      !previousFix ||
      fix.time - previousFix.time > Math.max(maxIntervalMs, MAX_SIGNAL_LOSS_MS) ||
      getLegSpeed(previousFix, fix) > MAX_SPEED_M_PER_S
    ) {
      countedFix = fix;
      return;
    }
    const lengthM = getLegLengthM(countedFix, fix);
    if (lengthM < JITTER_RADIUS_M) return;
    distanceM += lengthM;
    countedFix = fix;
  });
  return distanceM;
}

/** Measures in a straight line, over each shortest window of at least 10 s that has no jump. */
export function* measureBestSpeedKt({ fixes }: FilteredTrack): ImportSteps<number | null> {
  let bestSpeed = -Infinity;
  let startIndex = 0;
  yield* forEachItem(fixes, (fix, index) => {
    const previousFix = fixes[index - 1];
    if (previousFix && getLegSpeed(previousFix, fix) > fix.speedLimit) startIndex = index;
    while (fix.time - (fixes[startIndex + 1]?.time ?? Infinity) >= SPEED_WINDOW_MS) startIndex++;
    const startFix = fixes[startIndex] ?? fix;
    const durationMs = fix.time - startFix.time;
    if (durationMs < SPEED_WINDOW_MS || durationMs > MAX_SPEED_WINDOW_MS) return;
    bestSpeed = Math.max(bestSpeed, getLegSpeed(startFix, fix));
  });
  return bestSpeed < 0 ? null : convertToKnots(bestSpeed, 'ms');
}
