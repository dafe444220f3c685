import type { MeasureCheck } from '@/domain/verdict/check-names';
import { getRiddenWaves } from '@/domain/verdict/measure-checks';

import type { CheckText, DescribeCheck, VerdictContext } from './check-texts';

interface Measure {
  value: number | null;
  min?: number | null;
  max?: number | null;
  formatValue: (value: number | null) => string;
  /** Replaces the check's name in the reason. */
  name?: string;
}

function describeMeasure(check: MeasureCheck, { t }: VerdictContext, measure: Measure): CheckText {
  const { value, min, max = null, formatValue, name = t(`verdict.checks.${check}`) } = measure;
  let note: string = t('verdict.notes.upTo', { limit: formatValue(max) });
  if (min && max !== null) {
    const [minText] = formatValue(min).split('\u00A0');
    note = t('verdict.notes.range', { range: `${minText}–${formatValue(max)}` });
  } else if (min) {
    note = t('verdict.notes.atLeast', { limit: formatValue(min) });
  }
  const shortfall = (min ?? 0) - (value ?? 0);
  const reason =
    shortfall > 0
      ? t('verdict.reasons.under', { measure: name, amount: formatValue(shortfall) })
      : t('verdict.reasons.over', {
          measure: name,
          amount: formatValue((value ?? 0) - (max ?? 0)),
        });
  return { value: formatValue(value), note, reason, setting: { form: 'activity', section: check } };
}

function describeSwell(context: VerdictContext): CheckText {
  const { hour, activity, formatter, t } = context;
  const { swellMinM: min, swellMaxM: max } = activity;
  const formatValue = (value: number | null) => formatter.formatQuantity(value, 'm', 2);
  const { heightM } = getRiddenWaves(hour, activity);
  const text = describeMeasure('swell', context, { value: heightM, min, max, formatValue });
  if (activity.sport !== 'surf' || hour.swellM === null) return text;

  // Surf's maximum applies to the total sea.
  const total = { value: hour.swellM, max, formatValue, name: t('verdict.totalSea') };
  return {
    ...text,
    value: t('verdict.values.swellInSea', { swell: text.value, sea: formatValue(hour.swellM) }),
    reason:
      max !== null && hour.swellM > max
        ? describeMeasure('swell', context, total).reason
        : text.reason,
  };
}

export const MEASURE_TEXTS: Record<MeasureCheck, DescribeCheck> = {
  wind: (context) =>
    describeMeasure('wind', context, {
      value: context.hour.windKt,
      min: context.activity.windMinKt,
      max: context.activity.windMaxKt,
      formatValue: (value) => context.formatter.formatSpeed(value, 1),
    }),

  onshoreWind(context) {
    const { hour, activity, conditions, formatter } = context;
    const text = describeMeasure('onshoreWind', context, {
      value: hour.windKt,
      max: activity.onshoreWindMaxKt,
      formatValue: (value) => formatter.formatSpeed(value, 1),
    });
    const angle = formatter.formatShoreAngle(hour.dirDeg, conditions.exposure);
    return { ...text, value: angle ? `${text.value} ${angle}` : text.value };
  },

  swell: describeSwell,

  period: (context) =>
    describeMeasure('period', context, {
      value: getRiddenWaves(context.hour, context.activity).periodS,
      min: context.activity.swellPeriodMinS,
      formatValue: (value) => context.formatter.formatQuantity(value, 's', 1),
    }),

  rain: (context) =>
    describeMeasure('rain', context, {
      value: context.hour.rainMmH,
      max: context.activity.rainMaxMmH,
      formatValue: (value) => context.formatter.formatQuantity(value, 'mm/h', 1),
    }),
};
