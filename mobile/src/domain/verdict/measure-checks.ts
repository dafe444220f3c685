import type { Activity } from '../activity';
import { getAngleBetween } from '../compass';
import type { ForecastHour } from '../forecast/forecast';
import type { CheckStatus, MeasureCheck } from './check-names';
import type { Check } from './checks';

const MARGINAL_RATIO = 0.15;
/** Absorbs floating-point error, so that a value exactly on a boundary counts as inside. */
const EPSILON = 1e-9;
const DRY_BELOW_MM_H = 0.1;
/** The onshore and cross-on bands. */
const ONSHORE_BELOW_DEG = 67.5;

/** Returns the waves that `activity` rides: the swell component for surf, else the total sea. */
export function getRiddenWaves(hour: ForecastHour, { sport }: Pick<Activity, 'sport'>) {
  return sport === 'surf'
    ? { heightM: hour.surfHeightM, periodS: hour.surfPeriodS, dirDeg: hour.surfDirDeg }
    : { heightM: hour.swellM, periodS: hour.swellPeriodS, dirDeg: hour.swellDirDeg };
}

export function isAbove(value: number, limit: number): boolean {
  return value > limit + EPSILON;
}

/** Returns the rain that is judged: a trace counts as dry. */
export function getJudgedRainMmH({ rainMmH }: ForecastHour): number | null {
  return rainMmH !== null && rainMmH < DRY_BELOW_MM_H ? 0 : rainMmH;
}

function checkRange(value: number | null, min: number | null, max: number | null): CheckStatus {
  if (!min && max === null) return 'unused';
  if (value === null) return 'missing';
  if (min !== null && isAbove(min, value)) return checkExcess(min - value, min);
  if (max !== null && isAbove(value, max)) return checkExcess(value - max, max);
  return 'pass';
}

function checkExcess(excess: number, limit: number): CheckStatus {
  return excess <= limit * MARGINAL_RATIO + EPSILON ? 'marginal' : 'fail';
}

export const MEASURE_CHECKS: Record<MeasureCheck, Check> = {
  wind: (hour, activity) => checkRange(hour.windKt, activity.windMinKt, activity.windMaxKt),

  onshoreWind({ windKt, dirDeg }, { onshoreWindMaxKt, windMaxKt }, { exposure }) {
    // A limit that is no lower than the wind's own would count the same excess twice.
    if (onshoreWindMaxKt === null || onshoreWindMaxKt >= windMaxKt) return 'unused';
    const status = checkRange(windKt, null, onshoreWindMaxKt);
    if (status === 'pass') return status;
    if (!exposure || dirDeg === null) return 'missing';
    const isOnshore = exposure.facingsDeg.some(
      (facingDeg) => getAngleBetween(dirDeg, facingDeg) < ONSHORE_BELOW_DEG,
    );
    return isOnshore ? status : 'pass';
  },

  swell(hour, { sport, swellMinM, swellMaxM }) {
    if (sport !== 'surf' || !swellMinM) return checkRange(hour.swellM, swellMinM, swellMaxM);
    const minStatus = checkRange(hour.surfHeightM, swellMinM, null);
    const maxStatus = checkRange(hour.swellM, null, swellMaxM);
    if (maxStatus === 'pass' || maxStatus === 'unused') return minStatus;
    if (minStatus === 'pass') return maxStatus;
    const isKnown = minStatus !== 'missing' && maxStatus !== 'missing';
    return isKnown || minStatus === 'fail' || maxStatus === 'fail' ? 'fail' : 'missing';
  },

  period: (hour, activity) =>
    activity.swellPeriodMinS
      ? checkRange(getRiddenWaves(hour, activity).periodS, activity.swellPeriodMinS, null)
      : 'unused',

  rain: (hour, { rainMaxMmH }) => checkRange(getJudgedRainMmH(hour), null, rainMaxMmH),
};
