import { isWaterSport, isWindSport, type Activity } from '../activity';
import { getPeakSpeedKt } from '../forecast/beacon';
import { isOffshoreWind } from '../shore/shore';
import { HOUR_MS } from '../time';
import type { CheckStatus, SafetyStop } from './check-names';
import type { Check } from './checks';
import { isAbove } from './measure-checks';

export const OFFSHORE_WIND_ABOVE_KT = 6;
export const OFFSHORE_GUST_ABOVE_KT = 15;
const GUSTY_RATIO = 2;

/** Returns the gust above which the safety stop applies, or null when the stop is off. */
export function getGustLimitKt({ windMaxKt, gustMarginKt }: Activity): number | null {
  return gustMarginKt === null ? null : windMaxKt + gustMarginKt;
}

export function isGusty(wind: number, gust: number, margin: number): boolean {
  return !isAbove(GUSTY_RATIO * wind, gust) && isAbove(gust - wind, margin);
}

function checkGustLimit(gustKt: number | null, activity: Activity): CheckStatus {
  const limitKt = getGustLimitKt(activity);
  if (limitKt === null) return 'unused';
  if (gustKt === null) return 'missing';
  return isAbove(gustKt, limitKt) ? 'fail' : 'pass';
}

function checkHazard(isPresent: boolean | null): CheckStatus {
  if (isPresent === null) return 'missing';
  return isPresent ? 'fail' : 'pass';
}

export const STOP_CHECKS: Record<SafetyStop, Check> = {
  gusts: (hour, activity) => checkGustLimit(hour.gustKt, activity),

  gusty({ windKt, gustKt }, activity) {
    const { gustMarginKt } = activity;
    if (gustMarginKt === null || !isWindSport(activity)) return 'unused';
    if (windKt === null || gustKt === null) return 'missing';
    return checkHazard(isGusty(windKt, gustKt, gustMarginKt));
  },

  liveWind({ time }, activity, { liveWind }) {
    if (!liveWind || !isWaterSport(activity)) return 'unused';
    const isCurrentHour = time <= liveWind.now && liveWind.now < time + HOUR_MS;
    return isCurrentHour ? checkGustLimit(getPeakSpeedKt(liveWind.station), activity) : 'unused';
  },

  offshore({ windKt, gustKt, dirDeg }, { avoidsOffshore }, conditions) {
    const { exposure, shoreUncertainty, isOffshoreSafe } = conditions;
    if (!avoidsOffshore || isOffshoreSafe) return 'unused';
    if (!exposure) return 'missing';
    if (!shoreUncertainty && exposure.offshoreArcs.length === 0) return 'pass';
    const isOffshore = dirDeg !== null && isOffshoreWind(dirDeg, exposure);
    if (!shoreUncertainty && dirDeg !== null && !isOffshore) return 'pass';
    if ((windKt ?? 0) > OFFSHORE_WIND_ABOVE_KT || (gustKt ?? 0) > OFFSHORE_GUST_ABOVE_KT) {
      return isOffshore ? 'fail' : 'missing';
    }
    return windKt === null || gustKt === null ? 'missing' : 'pass';
  },

  thunder: (hour) => checkHazard(hour.isThunderNear),

  fog: (hour, activity) => (isWaterSport(activity) ? checkHazard(hour.hasFog) : 'unused'),
};
