import type { NearbyGauge } from '../tides/gauge';
import { predictGaugeTide } from '../tides/gauge-tide';
import { buildModelTide, MIN_TIDE_RANGE_M } from '../tides/model-tide';
import type { TideExtremum } from '../tides/tide';
import type { TimeRange } from '../time';
import type { Session } from './session';
import { getSessionRange } from './session-snapshot';

export interface SessionTide {
  /** Null for the sea-level model. */
  gauge: NearbyGauge | null;
  shiftMinutes: number;
  trend: 'rising' | 'falling' | 'risingThenFalling' | 'fallingThenRising';
  /** The first high or low water in the session, or else the nearest one that is known. */
  extremum: TideExtremum | null;
}

function selectExtremum(extrema: TideExtremum[], { startTime, endTime }: TimeRange) {
  const getGapMs = ({ time }: TideExtremum) => Math.max(startTime - time, time - endTime, 0);
  return [...extrema].sort((a, b) => getGapMs(a) - getGapMs(b) || a.time - b.time)[0] ?? null;
}

function getTrendAround({ kind, time }: TideExtremum, range: TimeRange): SessionTide['trend'] {
  const isHigh = kind === 'high';
  if (time <= range.startTime) return isHigh ? 'falling' : 'rising';
  if (time >= range.endTime) return isHigh ? 'rising' : 'falling';
  return isHigh ? 'risingThenFalling' : 'fallingThenRising';
}

function getSeaLevelTrend({ snapshot }: Session): SessionTide['trend'] | null {
  const levelsM = snapshot.flatMap(({ seaLevelM }) => seaLevelM ?? []);
  const riseM = (levelsM.at(-1) ?? 0) - (levelsM[0] ?? 0);
  if (Math.abs(riseM) <= MIN_TIDE_RANGE_M) return null;
  return riseM > 0 ? 'rising' : 'falling';
}

/**
 * Predicts the tide of `session` from `gauge`. Without one it uses the snapshot's sea levels, and
 * returns null if they show no trend.
 */
export function computeSessionTide(
  session: Session,
  gauge: NearbyGauge | null,
  shiftMinutes: number,
): SessionTide | null {
  const range = getSessionRange(session);
  const tide = gauge
    ? predictGaugeTide(gauge, range, shiftMinutes)
    : buildModelTide(session.snapshot, shiftMinutes);
  const extremum = selectExtremum(tide?.extrema ?? [], range);
  if (gauge && !extremum) return null;
  const trend = extremum ? getTrendAround(extremum, range) : getSeaLevelTrend(session);
  return trend && { gauge, shiftMinutes, trend, extremum };
}
