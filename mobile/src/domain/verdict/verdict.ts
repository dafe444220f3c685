import type { Activity } from '../activity';
import { getSector, getShoreAngle, SECTORS_DEG } from '../compass';
import type { ForecastHour } from '../forecast/forecast';

export type VerdictLevel = 'go' | 'marginal' | 'noData' | 'no';

/**
 * 'missing': a limited value is unknown, so there is no verdict.
 * 'skipped': a safety stop lacks its input and was left out.
 * 'unused': the activity or the conditions do not call for the check.
 */
export type CheckStatus = 'pass' | 'marginal' | 'fail' | 'missing' | 'skipped' | 'unused';

export const MEASURE_CHECKS = ['wind', 'swell', 'period', 'rain'] as const;
export const SAFETY_STOPS = ['thunder', 'gusts', 'offshore'] as const;
export type MeasureCheck = (typeof MEASURE_CHECKS)[number];
export type SafetyStop = (typeof SAFETY_STOPS)[number];
export type CheckName = MeasureCheck | SafetyStop | 'direction' | 'daylight';

/** The level of one hour for one activity, with the result of each check. */
export interface Verdict extends Record<CheckName, CheckStatus> {
  level: VerdictLevel;
}

const MARGINAL_RATIO = 0.15;
/** Absorbs floating-point error, so that a value exactly on a boundary counts as inside. */
const EPSILON = 1e-9;
const DRY_BELOW_MM_H = 0.1;
const CALM_MAX_KT = 3;
export const OFFSHORE_STOP_ABOVE_KT = 6;

const LEVEL_RANKS: Record<VerdictLevel, number> = { go: 3, marginal: 2, noData: 1, no: 0 };

export function isBetterLevel(level: VerdictLevel, otherLevel: VerdictLevel): boolean {
  return LEVEL_RANKS[level] > LEVEL_RANKS[otherLevel];
}

/** `orientationDeg` is the bearing from the beach to the water, or null when it is not set. */
export function computeVerdict(
  hour: ForecastHour,
  activity: Activity,
  orientationDeg: number | null,
): Verdict {
  const { windKt, rainMmH } = hour;
  const effectiveRainMmH = rainMmH !== null && rainMmH < DRY_BELOW_MM_H ? 0 : rainMmH;
  const verdict: Verdict = {
    level: 'no',
    wind: checkRange(windKt, activity.windMinKt, activity.windMaxKt),
    swell: checkRange(hour.swellM, activity.swellMinM, activity.swellMaxM),
    period: checkRange(hour.swellPeriodS, activity.swellPeriodMinS, null),
    rain: checkRange(effectiveRainMmH, null, activity.rainMaxMmH),
    direction: checkDirection(windKt, hour.dirDeg, activity.dirsAllowed),
    daylight: activity.daylightOnly ? checkDaylight(hour.isDay) : 'unused',
    gusts: checkGusts(hour.gustKt, activity),
    offshore: activity.avoidsOffshore ? checkOffshore(hour, orientationDeg) : 'unused',
    thunder: checkThunder(hour.isThunderNear),
  };
  verdict.level = combineChecks(verdict);
  return verdict;
}

/** Returns the gust above which the safety stop applies, or null when the stop is off. */
export function getGustLimitKt({ windMaxKt, gustMarginKt }: Activity): number | null {
  return gustMarginKt === null ? null : windMaxKt + gustMarginKt;
}

// Runs for every hour of every spot, so it compares fields directly and allocates nothing.
function combineChecks(checks: Verdict): VerdictLevel {
  const { wind, swell, period, rain, direction, daylight, gusts, offshore, thunder } = checks;
  if (wind === 'fail' || swell === 'fail' || period === 'fail' || rain === 'fail') return 'no';
  if (direction === 'fail' || daylight === 'fail') return 'no';
  if (gusts === 'fail' || offshore === 'fail' || thunder === 'fail') return 'no';

  let marginalCount = 0;
  if (wind === 'marginal') marginalCount++;
  if (swell === 'marginal') marginalCount++;
  if (period === 'marginal') marginalCount++;
  if (rain === 'marginal') marginalCount++;
  if (marginalCount > 1) return 'no';

  if (wind === 'missing' || swell === 'missing' || period === 'missing') return 'noData';
  if (rain === 'missing' || direction === 'missing' || daylight === 'missing') return 'noData';
  if (offshore === 'missing') return 'noData';
  return marginalCount === 1 ? 'marginal' : 'go';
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

function checkOffshore(hour: ForecastHour, orientationDeg: number | null): CheckStatus {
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
