import { createTidePredictor } from '@neaps/tide-predictor';

import { DAY_MS, HOUR_MS, MINUTE_MS, type TimeRange } from '../time';
import type { NearbyGauge } from './gauge';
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
 * Returns alternating high and low waters. The predictor can give two of a kind in a row, and
 * reports the dip of a double high water as a low water, at which a low-tide rule would pass.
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

/** Predicts the tide of `gauge` over any past or future `range`, to the minute. */
export function predictGaugeTide(
  gauge: NearbyGauge,
  { startTime, endTime }: TimeRange,
  shiftMinutes = 0,
): SpotTide {
  const predictor = createTidePredictor(
    gauge.constituents.map(([name, amplitude, phase]) => ({ name, amplitude, phase })),
    { offset: gauge.meanLevelM },
  );
  const candidates = predictor
    .getExtremesPrediction({
      start: new Date(startTime - MARGIN_MS),
      end: new Date(endTime + MARGIN_MS),
      offsets: gauge.offsets,
    })
    .map(({ high, time, level }): TideExtremum => ({
      kind: high ? 'high' : 'low',
      time: (Math.round(time.getTime() / MINUTE_MS) + shiftMinutes) * MINUTE_MS,
      levelM: level,
    }))
    // Different time offsets for high and low water can reorder two close extrema.
    .sort((a, b) => a.time - b.time);
  return { gauge, shiftMinutes, extrema: removeMinorExtrema(candidates) };
}
