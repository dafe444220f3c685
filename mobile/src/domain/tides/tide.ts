import type { TideRule } from '../spot-rules';
import { MINUTE_MS, type TimeRange } from '../time';
import type { NearbyGauge } from './gauge';

const CURVE_STEP_MS = 15 * MINUTE_MS;

export interface TidePoint {
  time: number;
  /** Above the gauge's chart datum. The model's levels have no usable datum and are not shown. */
  levelM: number;
}

export interface TideExtremum extends TidePoint {
  kind: 'high' | 'low';
}

export interface SpotTide {
  /** Null for the sea-level model, whose times are approximate. */
  gauge: NearbyGauge | null;
  /** The rider's correction, which `extrema` includes. */
  shiftMinutes: number;
  /** Alternating high and low waters in time order. The tide is known from the first to the last. */
  extrema: TideExtremum[];
}

/** A spot's tide, or the reason why there is none. Null means that the spot has no tide. */
export type TideResult = SpotTide | 'loading' | 'failed' | null;

interface TideState {
  trend: 'rising' | 'falling';
  /** Each stage is a third of the time between two extrema. */
  stage: TideRule['stage'];
  levelM: number;
  nearestExtremum: TideExtremum;
}

/** Returns the index of the last of `extrema` at or before `time`, or -1, by binary search. */
export function findPreviousIndex(extrema: readonly TideExtremum[], time: number): number {
  let startIndex = 0;
  let endIndex = extrema.length;
  while (startIndex < endIndex) {
    const middleIndex = (startIndex + endIndex) >> 1;
    if (extrema[middleIndex]!.time <= time) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return startIndex - 1;
}

/** Null where the tide is unknown. The level follows a half cosine between two extrema. */
export function getTideState({ extrema }: SpotTide, time: number): TideState | null {
  const index = findPreviousIndex(extrema, time);
  const previous = extrema[index];
  const next = extrema[index + 1];
  if (!previous || !next) return null;

  const fraction = (time - previous.time) / (next.time - previous.time);
  const nearestExtremum = fraction < 0.5 ? previous : next;
  const weight = (1 - Math.cos(Math.PI * fraction)) / 2;
  return {
    trend: next.kind === 'high' ? 'rising' : 'falling',
    stage: fraction > 1 / 3 && fraction < 2 / 3 ? 'mid' : nearestExtremum.kind,
    levelM: previous.levelM + (next.levelM - previous.levelM) * weight,
    nearestExtremum,
  };
}

/** Returns the high and low waters from `startTime` up to `endTime`. */
export function listTideExtrema(tide: SpotTide, { startTime, endTime }: TimeRange): TideExtremum[] {
  return tide.extrema.filter(({ time }) => time >= startTime && time < endTime);
}

/** Samples the level from `startTime` to `endTime` inclusive, where it is known. */
export function sampleTideCurve(tide: SpotTide, { startTime, endTime }: TimeRange): TidePoint[] {
  const points: TidePoint[] = [];
  for (let time = startTime; time <= endTime; time += CURVE_STEP_MS) {
    const state = getTideState(tide, time);
    if (state) points.push({ time, levelM: state.levelM });
  }
  return points;
}
