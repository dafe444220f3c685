import { isWaterSport } from '../activity';
import { getAngleBetween, getSector, SECTORS_DEG, type SectorDeg } from '../compass';
import type { ForecastHour } from '../forecast/forecast';
import { checkTideRule } from '../tides/tide-rule';
import type { CheckStatus, RuleCheck } from './check-names';
import type { Check } from './checks';

const CALM_MAX_KT = 3;
export const MAX_SWELL_ANGLE_DEG = 110;

function checkWindSectors({ windKt, dirDeg }: ForecastHour, sectors: SectorDeg[]): CheckStatus {
  if (sectors.length === SECTORS_DEG.length) return 'unused';
  if (windKt === null) return 'missing';
  if (windKt <= CALM_MAX_KT) return 'unused';
  if (dirDeg === null) return 'missing';
  return sectors.includes(getSector(dirDeg)) ? 'pass' : 'fail';
}

export const RULE_CHECKS: Record<RuleCheck, Check> = {
  daylight({ isDay }, { daylightOnly }) {
    if (!daylightOnly) return 'unused';
    if (isDay === null) return 'missing';
    return isDay ? 'pass' : 'fail';
  },

  direction: (hour, activity) => checkWindSectors(hour, activity.dirsAllowed),

  spotDirection: (hour, activity, { windSectors }) =>
    windSectors && isWaterSport(activity) ? checkWindSectors(hour, windSectors) : 'unused',

  swellDirection({ surfHeightM, surfDirDeg }, { sport }, { swellSectors, exposure }) {
    if (sport !== 'surf' || surfHeightM === 0) return 'unused';
    if (surfDirDeg === null) return 'missing';
    if (swellSectors) return swellSectors.includes(getSector(surfDirDeg)) ? 'pass' : 'fail';
    if (!exposure) return 'missing';
    const isExposed = exposure.facingsDeg.some(
      (facingDeg) => getAngleBetween(surfDirDeg, facingDeg) <= MAX_SWELL_ANGLE_DEG,
    );
    return isExposed ? 'pass' : 'fail';
  },

  tide(hour, activity, { tideRule, tide }) {
    if (!tideRule || !isWaterSport(activity)) return 'unused';
    return checkTideRule(tideRule, tide, hour.time);
  },
};
