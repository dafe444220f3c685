import { HOUR_MS, MINUTE_MS } from '../time';
import type { SpotTide, TideExtremum, TidePoint } from './tide';

/** A smaller rise or fall is noise in the model, not a tide. */
export const MIN_TIDE_RANGE_M = 0.045;
/** The model's high and low waters come 30 to 80 minutes before those of gauges. */
const MODEL_DELAY_MINUTES = 30;
export const MODEL_RESOLUTION_MINUTES = 30;

type LevelSample = { time: number; seaLevelM: number | null };

function splitIntoSegments(samples: readonly LevelSample[]): TidePoint[][] {
  const segments: TidePoint[][] = [[]];
  for (const { time, seaLevelM } of samples) {
    if (seaLevelM === null) segments.push([]);
    else segments[segments.length - 1]?.push({ time, levelM: seaLevelM });
  }
  return segments.filter((segment) => segment.length > 1);
}

/** Returns the middle of a flat top, or else the vertex of the parabola through three hours. */
function interpolateExtremumTime(segment: TidePoint[], { time, levelM }: TidePoint): number {
  const index = segment.findIndex((point) => point.time === time);
  let lastIndex = index;
  while (segment[lastIndex + 1]?.levelM === levelM) lastIndex++;
  const before = segment[index - 1];
  const after = segment[index + 1];
  if (lastIndex > index || !before || !after) return time + ((lastIndex - index) / 2) * HOUR_MS;

  const curvature = before.levelM - 2 * levelM + after.levelM;
  return time + ((before.levelM - after.levelM) / (2 * curvature)) * HOUR_MS;
}

/** A turning point counts once the level has moved MIN_TIDE_RANGE_M on both sides of it. */
function findSegmentExtrema(segment: TidePoint[]): TideExtremum[] {
  const extrema: TideExtremum[] = [];
  let trend: 'rising' | 'falling' | undefined;
  let highest: TidePoint | undefined;
  let lowest: TidePoint | undefined;

  function addExtremum(kind: TideExtremum['kind'], point: TidePoint): void {
    extrema.push({ kind, time: interpolateExtremumTime(segment, point), levelM: point.levelM });
  }

  for (const point of segment) {
    if (!highest || point.levelM > highest.levelM) highest = point;
    if (!lowest || point.levelM < lowest.levelM) lowest = point;
    if (trend !== 'falling' && highest.levelM - point.levelM > MIN_TIDE_RANGE_M) {
      if (trend === 'rising') addExtremum('high', highest);
      trend = 'falling';
      lowest = point;
    } else if (trend !== 'rising' && point.levelM - lowest.levelM > MIN_TIDE_RANGE_M) {
      if (trend === 'falling') addExtremum('low', lowest);
      trend = 'rising';
      highest = point;
    }
  }
  return extrema;
}

/**
 * Returns the high and low waters of the longest gapless run of hourly `samples`, so that they
 * alternate. An end of the run is neither.
 */
export function findTideExtrema(samples: readonly LevelSample[]): TideExtremum[] {
  const [longestSegment] = splitIntoSegments(samples).sort((a, b) => b.length - a.length);
  return findSegmentExtrema(longestSegment ?? []);
}

/** Returns the tide of the sea-level model. Null if `samples` has no high or low water. */
export function buildModelTide(
  samples: readonly LevelSample[],
  shiftMinutes: number,
): SpotTide | null {
  const delayMs = (MODEL_DELAY_MINUTES + shiftMinutes) * MINUTE_MS;
  const resolutionMs = MODEL_RESOLUTION_MINUTES * MINUTE_MS;
  const extrema = findTideExtrema(samples).map((extremum) => ({
    ...extremum,
    time: Math.round((extremum.time + delayMs) / resolutionMs) * resolutionMs,
  }));
  return extrema.length > 0 ? { gauge: null, shiftMinutes, extrema } : null;
}
