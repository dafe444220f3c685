import { getExtent } from '../extent';
import { getBearingDeg, RADIANS_PER_DEGREE } from '../geometry';
import { HOUR_MS } from '../time';
import { getSessionDurationMs, type Session, type SnapshotHour } from './session';
import { hasProvisionalHours } from './session-snapshot';

/** Below this length, the mean of the unit vectors has no meaningful bearing. */
const MIN_RESULTANT_LENGTH = 0.1;

type MeanMeasure = 'windKt' | 'dirDeg' | 'swellM' | 'swellPeriodS' | 'swellDirDeg' | 'tempC';

/** Means over the session, except `gustKt`, the maximum. A measure with no value is null. */
type SessionSummary = Pick<SnapshotHour, MeanMeasure | 'gustKt'> & { durationMs: number };

interface WeightedValue {
  value: number;
  weight: number;
}

export function computeWeightedMean(samples: WeightedValue[]): number | null {
  const totalWeight = samples.reduce((sum, { weight }) => sum + weight, 0);
  if (totalWeight === 0) return null;
  return samples.reduce((sum, { value, weight }) => sum + value * weight, 0) / totalWeight;
}

/** Returns the circular mean in whole degrees, or null when the bearings cancel out. */
function computeMeanBearing(samples: WeightedValue[]): number | null {
  const computeComponent = (project: (radians: number) => number) =>
    computeWeightedMean(
      samples.map(({ value, weight }) => ({ value: project(value * RADIANS_PER_DEGREE), weight })),
    ) ?? 0;
  const east = computeComponent(Math.sin);
  const north = computeComponent(Math.cos);
  if (Math.hypot(east, north) < MIN_RESULTANT_LENGTH) return null;
  return getBearingDeg({ x: east, y: north });
}

/** Returns the known values of `measure`, each weighted by its hour's overlap with the session. */
function listSamples(session: Session, measure: MeanMeasure | 'gustKt'): WeightedValue[] {
  const start = Date.parse(session.start);
  const end = Date.parse(session.end);
  const samples: WeightedValue[] = [];
  for (const hour of session.snapshot) {
    const value = hour[measure];
    const weight = Math.min(end, hour.time + HOUR_MS) - Math.max(start, hour.time);
    if (value !== null && weight > 0) samples.push({ value, weight });
  }
  return samples;
}

/** Returns the wind that statistics use: null while the conditions are missing or provisional. */
export function computeMeanWindKt(session: Session): number | null {
  if (hasProvisionalHours(session.snapshot)) return null;
  return computeWeightedMean(listSamples(session, 'windKt'));
}

export function summarizeSession(session: Session): SessionSummary {
  const gustsKt = listSamples(session, 'gustKt').map(({ value }) => value);
  // Flat water stores a period of 0, which means that there are no waves to time.
  const periodSamples = listSamples(session, 'swellPeriodS').filter(({ value }) => value > 0);
  const swellM = computeWeightedMean(listSamples(session, 'swellM'));
  return {
    windKt: computeWeightedMean(listSamples(session, 'windKt')),
    gustKt: getExtent(gustsKt).max,
    dirDeg: computeMeanBearing(listSamples(session, 'dirDeg')),
    swellM,
    swellPeriodS: computeWeightedMean(periodSamples),
    swellDirDeg: swellM ? computeMeanBearing(listSamples(session, 'swellDirDeg')) : null,
    tempC: computeWeightedMean(listSamples(session, 'tempC')),
    durationMs: getSessionDurationMs(session),
  };
}
