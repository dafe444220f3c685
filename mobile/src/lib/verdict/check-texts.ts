import type { TFunction } from 'i18next';

import type { Activity } from '@/domain/activity';
import { SECTORS_DEG } from '@/domain/compass';
import type { ForecastHour, SunTimes } from '@/domain/forecast/forecast';
import type { CheckName, MeasureCheck } from '@/domain/verdict/check-names';
import { getGustLimitKt, OFFSHORE_STOP_ABOVE_KT } from '@/domain/verdict/checks';
import type { SpotConditions } from '@/domain/verdict/spot-conditions';
import type { Verdict } from '@/domain/verdict/verdict';

import { MISSING_VALUE, type Formatter } from '../formatter';

export interface VerdictContext {
  verdict: Verdict;
  hour: ForecastHour;
  activity: Activity;
  conditions: SpotConditions;
  sunTimes: SunTimes | null;
  timeZone: string;
  t: TFunction;
  formatter: Formatter;
}

export interface CheckText {
  /** What the forecast says. */
  value: string;
  /** The rider's limit, or why the check does not apply. */
  note: string;
  /** The sentence that explains the check when it is out of limits. */
  reason: string;
  /** True when the check has no row, because it does not concern the activity. */
  isHidden?: boolean;
}

export const CHECK_TEXTS: Record<CheckName, (context: VerdictContext) => CheckText> = {
  wind: ({ hour, activity, formatter, t }) =>
    describeMeasure(t, 'wind', hour.windKt, [activity.windMinKt, activity.windMaxKt], (value) =>
      formatter.formatSpeed(value, 1),
    ),
  swell: ({ hour, activity, formatter, t }) =>
    describeMeasure(t, 'swell', hour.swellM, [activity.swellMinM, activity.swellMaxM], (value) =>
      formatter.formatQuantity(value, 'm', 2),
    ),
  period: ({ hour, activity, formatter, t }) =>
    describeMeasure(t, 'period', hour.swellPeriodS, [activity.swellPeriodMinS, null], (value) =>
      formatter.formatQuantity(value, 's', 1),
    ),
  rain: ({ hour, activity, formatter, t }) =>
    describeMeasure(t, 'rain', hour.rainMmH, [null, activity.rainMaxMmH], (value) =>
      formatter.formatQuantity(value, 'mm/h', 1),
    ),
  gusts: describeGusts,
  direction: describeDirection,
  offshore: describeOffshore,
  thunder: describeThunder,
  daylight: describeDaylight,
};

function describeMeasure(
  t: TFunction,
  check: MeasureCheck,
  value: number | null,
  [min, max]: [number | null, number | null],
  formatValue: (value: number | null) => string,
): CheckText {
  let note: string = t('verdict.notes.upTo', { limit: formatValue(max) });
  if (min && max !== null) {
    const [minText] = formatValue(min).split('\u00A0');
    note = t('verdict.notes.range', { range: `${minText}–${formatValue(max)}` });
  } else if (min) {
    note = t('verdict.notes.atLeast', { limit: formatValue(min) });
  }
  const measure = t(`verdict.checks.${check}`);
  const shortfall = (min ?? 0) - (value ?? 0);
  const reason =
    shortfall > 0
      ? t('verdict.reasons.under', { measure, amount: formatValue(shortfall) })
      : t('verdict.reasons.over', { measure, amount: formatValue((value ?? 0) - (max ?? 0)) });
  return { value: formatValue(value), note, reason, isHidden: !min && max === null };
}

function describeGusts({ verdict, hour, activity, t, formatter }: VerdictContext): CheckText {
  const gust = formatter.formatSpeed(hour.gustKt, 1);
  const limit = formatter.formatSpeed(getGustLimitKt(activity), 1);
  let note: string = t('verdict.notes.upTo', { limit });
  if (verdict.gusts === 'unused') note = t('verdict.notes.gustStopOff');
  if (verdict.gusts === 'skipped') note = t('verdict.notes.notForecast');
  return { value: gust, note, reason: t('verdict.reasons.gusts', { gust, limit }) };
}

function describeDirection({ verdict, hour, activity, t, formatter }: VerdictContext): CheckText {
  const directions = SECTORS_DEG.filter((sector) => activity.dirsAllowed.includes(sector));
  let note: string = t('verdict.notes.directions', {
    directions: directions.map(formatter.formatDirection).join(', '),
  });
  if (verdict.direction === 'unused') note = t('verdict.notes.calm');
  if (directions.length === SECTORS_DEG.length) note = t('verdict.notes.anyDirection');
  const direction = formatter.formatDirectionName(hour.dirDeg ?? 0);
  const reason = t('verdict.reasons.direction', { direction });
  return { value: formatter.formatDirection(hour.dirDeg), note, reason };
}

function describeOffshore({ hour, activity, conditions, t, formatter }: VerdictContext): CheckText {
  const limit = formatter.formatSpeed(OFFSHORE_STOP_ABOVE_KT);
  const { orientationDeg } = conditions;
  return {
    value: formatter.formatShoreAngle(hour.dirDeg, orientationDeg) ?? MISSING_VALUE,
    note: t(`verdict.notes.${orientationDeg === null ? 'noOrientation' : 'offshoreAbove'}`, {
      limit,
    }),
    reason: t('verdict.reasons.offshore'),
    isHidden: !activity.avoidsOffshore,
  };
}

function describeThunder({ hour: { isThunderNear }, t }: VerdictContext): CheckText {
  const reason = t('verdict.reasons.thunder');
  if (isThunderNear === null) {
    return { value: MISSING_VALUE, note: t('verdict.notes.notForecast'), reason };
  }
  const value = t(isThunderNear ? 'verdict.values.thunder' : 'verdict.values.noThunder');
  return { value, note: t('verdict.notes.thunderWindow'), reason };
}

function describeDaylight(context: VerdictContext): CheckText {
  const { hour, activity, sunTimes, timeZone, t, formatter } = context;
  const reason = t('verdict.reasons.daylight');
  const value =
    hour.isDay === null ? MISSING_VALUE : t(`verdict.values.${hour.isDay ? 'yes' : 'no'}`);
  if (!activity.daylightOnly) return { value, note: t('verdict.notes.dayOrNight'), reason };
  if (!sunTimes) return { value, note: '', reason };
  const event = hour.time < sunTimes.sunrise ? 'sunrise' : 'sunset';
  const time = formatter.formatTime(sunTimes[event], timeZone);
  return { value, note: t(`forecast.sun.${event}`, { time }), reason };
}
