import { SECTORS_DEG } from '@/domain/compass';
import type { SunTimes } from '@/domain/forecast/forecast';
import {
  getGustLimitKt,
  OFFSHORE_STOP_ABOVE_KT,
  type CheckName,
  type MeasureCheck,
} from '@/domain/verdict/verdict';

import { MISSING_VALUE } from './formatter';
import { getMeasure, type VerdictContext } from './verdict-reasons';

export interface CheckDescription {
  check: CheckName;
  /** What the forecast says. */
  value: string;
  /** The rider's limit, or why the check does not apply. */
  note: string;
}

interface CheckContext extends VerdictContext {
  orientationDeg: number | null;
  sunTimes: SunTimes | null;
  timeZone: string;
}

/** Describes each check of a verdict, in display order. */
export function describeChecks(context: CheckContext): CheckDescription[] {
  const { verdict } = context;
  return [
    describeMeasure('wind', context),
    describeGusts(context),
    ...(verdict.swell === 'unused' ? [] : [describeMeasure('swell', context)]),
    ...(verdict.period === 'unused' ? [] : [describeMeasure('period', context)]),
    describeMeasure('rain', context),
    describeDirection(context),
    ...(verdict.offshore === 'unused' ? [] : [describeOffshore(context)]),
    describeThunder(context),
    describeDaylight(context),
  ];
}

function describeMeasure(check: MeasureCheck, context: CheckContext): CheckDescription {
  const { t, formatter } = context;
  const { value, min, max, formatValue } = getMeasure(check, context);
  let note: string = t('verdict.notes.noLimit');
  if (min && max !== null) {
    const minText =
      check === 'wind' ? formatter.formatSpeedValue(min, 1) : formatter.formatNumber(min, 2);
    note = t('verdict.notes.range', { range: `${minText}–${formatValue(max)}` });
  } else if (min) {
    note = t('verdict.notes.atLeast', { limit: formatValue(min) });
  } else if (max !== null) {
    note = t('verdict.notes.upTo', { limit: formatValue(max) });
  }
  return { check, value: formatValue(value), note };
}

function describeGusts({ verdict, hour, activity, t, formatter }: CheckContext): CheckDescription {
  const limit = formatter.formatSpeed(getGustLimitKt(activity), 1);
  let note: string = t('verdict.notes.upTo', { limit });
  if (verdict.gusts === 'unused') note = t('verdict.notes.gustStopOff');
  if (verdict.gusts === 'skipped') note = t('verdict.notes.notForecast');
  return { check: 'gusts', value: formatter.formatSpeed(hour.gustKt, 1), note };
}

function describeDirection(context: CheckContext): CheckDescription {
  const { verdict, hour, activity, t, formatter } = context;
  const directions = SECTORS_DEG.filter((sector) => activity.dirsAllowed.includes(sector));
  let note: string = t('verdict.notes.directions', {
    directions: directions.map(formatter.formatDirection).join(', '),
  });
  if (verdict.direction === 'unused') note = t('verdict.notes.calm');
  if (directions.length === SECTORS_DEG.length) note = t('verdict.notes.anyDirection');
  return { check: 'direction', value: formatter.formatDirection(hour.dirDeg), note };
}

function describeOffshore({ hour, orientationDeg, t, formatter }: CheckContext): CheckDescription {
  if (orientationDeg === null) {
    return { check: 'offshore', value: MISSING_VALUE, note: t('verdict.notes.noOrientation') };
  }
  return {
    check: 'offshore',
    value: formatter.formatShoreAngle(hour.dirDeg, orientationDeg) ?? MISSING_VALUE,
    note: t('verdict.notes.offshoreAbove', {
      limit: formatter.formatSpeed(OFFSHORE_STOP_ABOVE_KT),
    }),
  };
}

function describeThunder({ hour, t }: CheckContext): CheckDescription {
  if (hour.isThunderNear === null) {
    return { check: 'thunder', value: MISSING_VALUE, note: t('verdict.notes.notForecast') };
  }
  const value = t(hour.isThunderNear ? 'verdict.values.thunder' : 'verdict.values.noThunder');
  return { check: 'thunder', value, note: t('verdict.notes.thunderWindow') };
}

function describeDaylight(context: CheckContext): CheckDescription {
  const { hour, activity, sunTimes, timeZone, t, formatter } = context;
  const value =
    hour.isDay === null
      ? MISSING_VALUE
      : t(hour.isDay ? 'verdict.values.yes' : 'verdict.values.no');
  if (!activity.daylightOnly)
    return { check: 'daylight', value, note: t('verdict.notes.dayOrNight') };
  if (!sunTimes) return { check: 'daylight', value, note: '' };
  const event = hour.time < sunTimes.sunrise ? 'sunrise' : 'sunset';
  const time = formatter.formatTime(sunTimes[event], timeZone);
  return { check: 'daylight', value, note: t(`forecast.sun.${event}`, { time }) };
}
