import type { TFunction } from 'i18next';

import { getExtent } from '@/domain/extent';
import { getPeakSpeedKt, type Beacon } from '@/domain/forecast/beacon';
import type { SafetyStop } from '@/domain/verdict/check-names';
import { isAbove } from '@/domain/verdict/measure-checks';
import type { StopSpell } from '@/domain/verdict/outlook';
import type { SpotConditions } from '@/domain/verdict/spot-conditions';
import {
  getGustLimitKt,
  isGusty,
  OFFSHORE_GUST_ABOVE_KT,
  OFFSHORE_WIND_ABOVE_KT,
} from '@/domain/verdict/stop-checks';

import { MISSING_VALUE, type Formatter } from '../formatter';
import { findAgreeingDecimals, roundLimit } from './agreeing-decimals';
import type { CheckText, DescribeCheck, VerdictContext } from './check-texts';

const GUST_SETTING = { form: 'activity', section: 'gusts' } as const;

function findGustDecimals(
  gustKt: number | null,
  limitKt: number | null,
  { measures }: Formatter,
): number {
  return findAgreeingDecimals(measures.speed, [gustKt ?? 0, limitKt ?? Infinity], isAbove);
}

function formatReading(
  station: Beacon | undefined,
  t: TFunction,
  formatter: Formatter,
  decimals?: number,
): string {
  const wind = formatter.formatSpeed(station?.windKt ?? null, decimals);
  if (!station?.gustKt) return wind;
  return t('verdict.values.gusting', {
    wind,
    gust: formatter.formatSpeed(station.gustKt, decimals),
  });
}

function describeHazard(stop: 'thunder' | 'fog', isPresent: boolean | null, t: TFunction) {
  return {
    value:
      isPresent === null ? MISSING_VALUE : t(`verdict.values.${isPresent ? 'forecast' : 'none'}`),
    note: t(`verdict.notes.${isPresent === null ? 'notForecast' : stop}`),
    reason: t(`verdict.reasons.${stop}`),
    setting: null,
  };
}

function describeOffshore(context: VerdictContext): CheckText {
  const { verdict, hour, activity, conditions, t, formatter } = context;
  const { shoreUncertainty, isOffshoreSafe } = conditions;
  const exposure = shoreUncertainty && verdict.offshore !== 'fail' ? null : conditions.exposure;
  const { speed } = formatter.measures;
  let note: string = t('verdict.notes.offshoreAbove', {
    wind: speed.format(roundLimit(speed, OFFSHORE_WIND_ABOVE_KT, hour.windKt), 1),
    gust: speed.format(roundLimit(speed, OFFSHORE_GUST_ABOVE_KT, hour.gustKt), 1),
  });
  if (exposure?.offshoreArcs.length === 0) note = t('verdict.notes.noOffshore');
  if (!exposure && verdict.offshore !== 'pass') note = t('verdict.notes.shoreUnknown');
  if (isOffshoreSafe) note = t('verdict.notes.offshoreSafe');
  const unangledValue = exposure && hour.dirDeg !== null ? t('verdict.values.no') : MISSING_VALUE;
  return {
    value: formatter.formatShoreAngle(hour.dirDeg, exposure) ?? unangledValue,
    note,
    reason: t('verdict.reasons.offshore'),
    setting: { form: 'spot', section: isOffshoreSafe ? 'offshore' : 'shore' },
    isAlwaysListed: activity.avoidsOffshore,
  };
}

export const STOP_TEXTS: Record<SafetyStop, DescribeCheck> = {
  gusts({ verdict, hour, activity, t, formatter }) {
    const limitKt = roundLimit(formatter.measures.speed, getGustLimitKt(activity), hour.gustKt);
    const decimals = findGustDecimals(hour.gustKt, limitKt, formatter);
    const gust = formatter.formatSpeed(hour.gustKt, decimals);
    const limit = formatter.formatSpeed(limitKt, decimals);
    let note: string = t('verdict.notes.upTo', { limit });
    if (verdict.gusts === 'unused') note = t('verdict.notes.gustStopOff');
    if (verdict.gusts === 'missing') note = t('verdict.notes.notForecast');
    const reason = t('verdict.reasons.gusts', { gust, limit });
    return { value: gust, note, reason, setting: GUST_SETTING, isAlwaysListed: true };
  },

  gusty({ verdict, hour, activity, t, formatter }) {
    const { speed } = formatter.measures;
    const [windKt, gustKt] = [hour.windKt ?? 0, hour.gustKt ?? 0];
    const marginKt = roundLimit(speed, activity.gustMarginKt, gustKt - windKt);
    const decimals = findAgreeingDecimals(speed, [windKt, gustKt, marginKt ?? 0], isGusty);
    const value = verdict.gusty === 'fail' ? t('verdict.values.yes') : t('verdict.values.no');
    return {
      value: verdict.gusty === 'missing' ? MISSING_VALUE : value,
      note: t('verdict.notes.gusty', {
        margin: formatter.formatSpeed(marginKt, decimals),
      }),
      reason: t('verdict.reasons.gusty', {
        wind: formatter.formatSpeed(hour.windKt, decimals),
        gust: formatter.formatSpeed(hour.gustKt, decimals),
      }),
      setting: GUST_SETTING,
    };
  },

  liveWind({ activity, conditions, timeZone, t, formatter }) {
    const station = conditions.liveWind?.station;
    const peakKt = station ? getPeakSpeedKt(station) : null;
    const limitKt = roundLimit(formatter.measures.speed, getGustLimitKt(activity), peakKt);
    const decimals = findGustDecimals(peakKt, limitKt, formatter);
    const values = {
      station: station?.name,
      reading: formatReading(station, t, formatter, decimals),
      time: station && formatter.formatTime(Date.parse(station.observedAt), timeZone),
      limit: formatter.formatSpeed(limitKt, decimals),
    };
    return {
      value: values.reading,
      note: t('verdict.notes.liveWind', values),
      reason: t('verdict.reasons.liveWind', values),
      setting: GUST_SETTING,
    };
  },

  offshore: describeOffshore,
  thunder: ({ hour, t }) => describeHazard('thunder', hour.isThunderNear, t),
  fog: ({ hour, t }) => describeHazard('fog', hour.hasFog, t),
};

/** Names a spell of a safety stop in one line. `when` is its time in words. */
export function describeSpell(
  { stop, hours }: StopSpell,
  { liveWind }: SpotConditions,
  when: string,
  t: TFunction,
  formatter: Formatter,
): string {
  return t(`spots.stops.${stop}`, {
    when,
    gust: formatter.formatSpeed(getExtent(hours.map(({ gustKt }) => gustKt)).max),
    station: liveWind?.station.name,
    reading: formatReading(liveWind?.station, t, formatter),
  });
}
