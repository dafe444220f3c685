import type { ForecastDay, SpotForecast } from '../forecast/forecast';
import { getUpcomingHours } from '../forecast/forecast-days';
import { HOUR_MS, MINUTE_MS } from '../time';

/** A smaller rise or fall is noise in the model, not a tide. */
const MIN_TIDE_RANGE_M = 0.045;
const TIME_RESOLUTION_MS = 5 * MINUTE_MS;
/** Hours read on each side of a day, to confirm the turning points near midnight. */
const MARGIN_HOUR_COUNT = 7;

/** The sea level at an instant, relative to global mean sea level. */
export interface TidePoint {
  time: number;
  levelM: number;
}

export interface TideExtremum extends TidePoint {
  kind: 'high' | 'low';
}

export interface DayTide {
  /** Runs of two or more consecutive hourly levels, from one midnight to the next inclusive. */
  segments: TidePoint[][];
  extrema: TideExtremum[];
}

type LevelSample = { time: number; seaLevelM: number | null };

function splitIntoSegments(samples: LevelSample[]): TidePoint[][] {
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
    const stepCount = Math.round(interpolateExtremumTime(segment, point) / TIME_RESOLUTION_MS);
    extrema.push({ kind, time: stepCount * TIME_RESOLUTION_MS, levelM: point.levelM });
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

/** Returns the high and low waters of consecutive hourly `samples`. An end of the data is neither. */
export function findTideExtrema(samples: LevelSample[]): TideExtremum[] {
  return splitIntoSegments(samples).flatMap(findSegmentExtrema);
}

export function getDayTide(forecast: SpotForecast, { start, end, hours }: ForecastDay): DayTide {
  const samples = getUpcomingHours(
    forecast,
    start - MARGIN_HOUR_COUNT * HOUR_MS,
    hours.length + 2 * MARGIN_HOUR_COUNT,
  );
  return {
    segments: splitIntoSegments(samples.filter(({ time }) => time >= start && time <= end)),
    extrema: findTideExtrema(samples).filter(({ time }) => time >= start && time < end),
  };
}

/** Interpolates linearly between hours. Null where `segments` has no data. */
export function getLevelAt(segments: TidePoint[][], time: number): number | null {
  for (const segment of segments) {
    const index = segment.findIndex((point) => point.time > time);
    const before = segment[index - 1];
    const after = segment[index];
    if (before && after) {
      return before.levelM + ((after.levelM - before.levelM) * (time - before.time)) / HOUR_MS;
    }
  }
  return null;
}
