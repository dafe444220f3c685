import { TZDate } from '@date-fns/tz';
import { computeDestinationPoint } from 'geolib';

import type { Position } from '../spot';
import { HOUR_MS } from '../time';
import type { Column, LandSeries } from './forecast-series';

/** Indexed by score. */
const THERMAL_LEVELS = ['none', 'weak', 'moderate', 'strong'] as const;
type ThermalLevel = (typeof THERMAL_LEVELS)[number];

const INLAND_DISTANCE_M = 4000;
const MORNING_HOURS = [6, 7, 8, 9];
const AFTERNOON_HOURS = [12, 13, 14, 15, 16, 17];
/** Each threshold that the rise reaches adds a point. */
export const RISE_THRESHOLDS_C = [6, 10];
const CLEAR_SKY_MAX_CLOUD_PCT = 30;

interface ThermalPotential {
  /** 0 to 3. */
  score: number;
  level: ThermalLevel;
  /** The afternoon's highest land temperature minus the morning's lowest. */
  riseC: number;
  sky: 'clear' | 'cloudy' | 'unknown';
}

/** Returns the point whose land temperature stands for a beach that faces `orientationDeg`. */
export function getInlandPosition({ lat, lon }: Position, orientationDeg: number): Position {
  const bearingDeg = (orientationDeg + 180) % 360;
  const point = computeDestinationPoint({ lat, lon }, INLAND_DISTANCE_M, bearingDeg);
  return { lat: point.latitude, lon: point.longitude };
}

function classifySky(cloudsPct: number[]): ThermalPotential['sky'] {
  if (cloudsPct.length < AFTERNOON_HOURS.length) return 'unknown';
  const meanPct = cloudsPct.reduce((sum, cloudPct) => sum + cloudPct) / cloudsPct.length;
  return meanPct <= CLEAR_SKY_MAX_CLOUD_PCT ? 'clear' : 'cloudy';
}

/** Scores the day that starts at `dayStart`. Null without a morning and an afternoon temperature. */
export function computeThermalPotential(
  land: LandSeries,
  dayStart: number,
  timeZone: string,
): ThermalPotential | null {
  // Counting from noon keeps the hours right on the day of a clock change, which happens at night.
  const noon = new TZDate(dayStart, timeZone).setHours(12);
  const noonIndex = Math.round((noon - land.startTime) / HOUR_MS);
  const readValues = (column: Column, hours: number[]) =>
    hours.flatMap((hour) => column[noonIndex + hour - 12] ?? []);

  const morningTempsC = readValues(land.tempC, MORNING_HOURS);
  const afternoonTempsC = readValues(land.tempC, AFTERNOON_HOURS);
  if (morningTempsC.length === 0 || afternoonTempsC.length === 0) return null;

  // Rounding to the data's one decimal removes floating-point error at the thresholds.
  const riseC = Math.round((Math.max(...afternoonTempsC) - Math.min(...morningTempsC)) * 10) / 10;
  const sky = classifySky(readValues(land.cloudPct, AFTERNOON_HOURS));
  const risePoints = RISE_THRESHOLDS_C.filter((thresholdC) => riseC >= thresholdC).length;
  const score = risePoints + (sky === 'clear' ? 1 : 0);
  return { score, level: THERMAL_LEVELS[score] ?? 'strong', riseC, sky };
}
