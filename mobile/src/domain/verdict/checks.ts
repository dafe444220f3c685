import type { Activity } from '../activity';
import { getSector, getShoreAngle, SECTORS_DEG } from '../compass';
import type { ForecastHour } from '../forecast/forecast';
import type { CheckName, CheckStatus } from './check-names';
import type { SpotConditions } from './spot-conditions';

const MARGINAL_RATIO = 0.15;
/** Absorbs floating-point error, so that a value exactly on a boundary counts as inside. */
const EPSILON = 1e-9;
const DRY_BELOW_MM_H = 0.1;
const CALM_MAX_KT = 3;
export const OFFSHORE_STOP_ABOVE_KT = 6;

type Check = (hour: ForecastHour, activity: Activity, conditions: SpotConditions) => CheckStatus;

export const CHECKS: Record<CheckName, Check> = {
  wind: (hour, activity) => checkRange(hour.windKt, activity.windMinKt, activity.windMaxKt),
  gusts: (hour, activity) => checkGusts(hour.gustKt, activity),
  swell: (hour, activity) => checkRange(hour.swellM, activity.swellMinM, activity.swellMaxM),
  period: (hour, activity) => checkRange(hour.swellPeriodS, activity.swellPeriodMinS, null),
  rain: ({ rainMmH }, { rainMaxMmH }) =>
    checkRange(rainMmH !== null && rainMmH < DRY_BELOW_MM_H ? 0 : rainMmH, null, rainMaxMmH),
  direction: (hour, activity) => checkDirection(hour.windKt, hour.dirDeg, activity.dirsAllowed),
  offshore: (hour, activity, conditions) =>
    activity.avoidsOffshore ? checkOffshore(hour, conditions) : 'unused',
  thunder: (hour) => checkThunder(hour.isThunderNear),
  daylight: (hour, activity) => (activity.daylightOnly ? checkDaylight(hour.isDay) : 'unused'),
};

/** Returns the gust above which the safety stop applies, or null when the stop is off. */
export function getGustLimitKt({ windMaxKt, gustMarginKt }: Activity): number | null {
  return gustMarginKt === null ? null : windMaxKt + gustMarginKt;
}

function checkRange(value: number | null, min: number | null, max: number | null): CheckStatus {
  if (!min && max === null) return 'unused';
  if (value === null) return 'missing';
  if (min !== null && value < min - EPSILON) return checkExcess(min - value, min);
  if (max !== null && value > max + EPSILON) return checkExcess(value - max, max);
  return 'pass';
}

function checkExcess(excess: number, limit: number): CheckStatus {
  return excess <= limit * MARGINAL_RATIO + EPSILON ? 'marginal' : 'fail';
}

function checkDirection(
  windKt: number | null,
  dirDeg: number | null,
  dirsAllowed: Activity['dirsAllowed'],
): CheckStatus {
  if (dirsAllowed.length === SECTORS_DEG.length) return 'unused';
  if (windKt === null) return 'missing';
  if (windKt <= CALM_MAX_KT) return 'unused';
  if (dirDeg === null) return 'missing';
  return dirsAllowed.includes(getSector(dirDeg)) ? 'pass' : 'fail';
}

function checkDaylight(isDay: boolean | null): CheckStatus {
  if (isDay === null) return 'missing';
  return isDay ? 'pass' : 'fail';
}

function checkGusts(gustKt: number | null, activity: Activity): CheckStatus {
  const limitKt = getGustLimitKt(activity);
  if (limitKt === null) return 'unused';
  if (gustKt === null) return 'skipped';
  return gustKt > limitKt + EPSILON ? 'fail' : 'pass';
}

function checkOffshore(hour: ForecastHour, { orientationDeg }: SpotConditions): CheckStatus {
  const { windKt, dirDeg } = hour;
  if (orientationDeg === null) return 'skipped';
  if (windKt === null) return 'missing';
  if (windKt <= OFFSHORE_STOP_ABOVE_KT) return 'pass';
  if (dirDeg === null) return 'missing';
  const shoreAngle = getShoreAngle(dirDeg, orientationDeg);
  return shoreAngle === 'crossOff' || shoreAngle === 'offshore' ? 'fail' : 'pass';
}

function checkThunder(isThunderNear: boolean | null): CheckStatus {
  if (isThunderNear === null) return 'skipped';
  return isThunderNear ? 'fail' : 'pass';
}
