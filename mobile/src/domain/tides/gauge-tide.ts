import { DAY_MS, HOUR_MS, MINUTE_MS, type TimeRange } from '../time';
import type { NearbyGauge } from './gauge';
import { findHarmonicExtrema } from './harmonics';
import type { SpotTide, TideExtremum } from './tide';

/** Predicted beyond each end of a range, so that an extremum lies outside it on both sides. */
const MARGIN_MS = DAY_MS;
/** Official tables leave out a smaller rise or fall. */
const MIN_TIDE_RANGE_M = 0.03;
/** The dip of a double high water, or the rise of a double low water, stays under both limits. */
const DOUBLE_TIDE_LIMITS = { durationMs: 3 * HOUR_MS, rangeFraction: 0.3 };

function isMoreExtreme(extremum: TideExtremum, other: TideExtremum): boolean {
  return extremum.kind === 'high' ? extremum.levelM > other.levelM : extremum.levelM < other.levelM;
}

/** True if the change from `last` to `next` is too small for a tide. `earlier` precedes `last`. */
function isMinorChange(earlier: TideExtremum | undefined, last: TideExtremum, next: TideExtremum) {
  const rangeM = Math.abs(next.levelM - last.levelM);
  const earlierRangeM = earlier ? Math.abs(last.levelM - earlier.levelM) : 0;
  return (
    rangeM < MIN_TIDE_RANGE_M ||
    !isMoreExtreme(next, last) ||
    (next.time - last.time < DOUBLE_TIDE_LIMITS.durationMs &&
      rangeM < earlierRangeM * DOUBLE_TIDE_LIMITS.rangeFraction)
  );
}

/**
 * Returns alternating high and low waters. The dip of a double high water is a turning point but
 * no low water: a low-tide rule must not pass there.
 */
export function removeMinorExtrema(candidates: readonly TideExtremum[]): TideExtremum[] {
  const extrema: TideExtremum[] = [];
  for (const candidate of candidates) {
    const last = extrema.at(-1);
    const earlier = extrema.at(-2);
    if (last?.kind === candidate.kind) {
      if (isMoreExtreme(candidate, last)) extrema.splice(-1, 1, candidate);
    } else if (!last || !isMinorChange(earlier, last, candidate)) {
      extrema.push(candidate);
    } else if (earlier && isMoreExtreme(candidate, earlier)) {
      extrema.splice(-2, 2, candidate);
    }
  }
  return extrema;
}

/** Applies a subordinate gauge's height offset to `levelM`, which is above chart datum. */
function correctLevel({ offsets }: NearbyGauge, kind: TideExtremum['kind'], levelM: number) {
  if (!offsets) return levelM;
  const { height } = offsets;
  return height.type === 'fixed' ? levelM + height[kind] : levelM * height[kind];
}

/** Predicts the tide of `gauge` to the minute, over any past or future `range` of a few weeks. */
export function predictGaugeTide(
  gauge: NearbyGauge,
  { startTime, endTime }: TimeRange,
  shiftMinutes = 0,
): SpotTide {
  const paddedRange = { startTime: startTime - MARGIN_MS, endTime: endTime + MARGIN_MS };
  const candidates = findHarmonicExtrema(gauge.constituents, paddedRange)
    .map(({ kind, time, levelM }) => {
      const offsetMinutes = (gauge.offsets?.time[kind] ?? 0) + shiftMinutes;
      return {
        kind,
        time: (Math.round(time / MINUTE_MS) + offsetMinutes) * MINUTE_MS,
        levelM: correctLevel(gauge, kind, gauge.meanLevelM + levelM),
      };
    })
    // Different time offsets for high and low water can reorder two close extrema.
    .sort((a, b) => a.time - b.time);
  return { gauge, shiftMinutes, extrema: removeMinorExtrema(candidates) };
}
