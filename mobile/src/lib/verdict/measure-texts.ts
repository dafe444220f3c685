import { roundDecimal } from '@/domain/decimal';
import type { MeasureCheck } from '@/domain/verdict/check-names';
import { getJudgedRainMmH, getRiddenWaves, isAbove } from '@/domain/verdict/measure-checks';

import type { Measure } from '../formatting/quantity-format';
import { findAgreeingDecimals, roundLimit } from './agreeing-decimals';
import type { CheckText, DescribeCheck, VerdictContext } from './check-texts';

interface Comparison {
  measure: Measure;
  value: number | null;
  min?: number | null;
  max?: number | null;
  /** Replaces the check's name in the reason. */
  name?: string;
}

function roundLimits({ measure, value, min = null, max = null }: Comparison) {
  return { min: roundLimit(measure, min, value), max: roundLimit(measure, max, value) };
}

function findDecimals(comparison: Comparison): number {
  const { measure, value } = comparison;
  const { min, max } = roundLimits(comparison);
  if (value === null) return measure.inputDecimals;
  return findAgreeingDecimals(
    measure,
    [value, min ?? 0, max ?? Infinity],
    (amount, lower, upper) => isAbove(lower, amount) || isAbove(amount, upper),
  );
}

function describeMeasure(
  check: MeasureCheck,
  { t, formatter }: VerdictContext,
  comparison: Comparison,
  decimals = findDecimals(comparison),
): CheckText {
  const { measure, value, name = t(`verdict.checks.${check}`) } = comparison;
  const { min, max } = roundLimits(comparison);
  const formatAmount = (amount: number | null) => measure.format(amount, decimals);
  const roundAmount = (amount?: number | null) =>
    roundDecimal(measure.convert(amount ?? 0), decimals);

  let note: string = t('verdict.notes.upTo', { limit: formatAmount(max) });
  if (min && max !== null) {
    note = t('verdict.notes.range', {
      range: `${measure.formatValue(min, decimals)}–${formatAmount(max)}`,
    });
  } else if (min) {
    note = t('verdict.notes.atLeast', { limit: formatAmount(min) });
  }
  // The amount is the difference of the displayed numbers, so that the three add up.
  const isUnder = isAbove(min ?? 0, value ?? 0);
  const difference = Math.abs(roundAmount(value) - roundAmount(isUnder ? min : max));
  const reason = t(`verdict.reasons.${isUnder ? 'under' : 'over'}`, {
    measure: name,
    amount: formatter.formatQuantity(difference, measure.unitLabel, decimals),
  });
  return {
    value: formatAmount(value),
    note,
    reason,
    setting: { form: 'activity', section: check },
  };
}

function describeSwell(context: VerdictContext): CheckText {
  const { hour, activity, formatter, t } = context;
  const { swellMinM: min, swellMaxM: max } = activity;
  const measure = formatter.measures.height;
  const ridden = { measure, value: getRiddenWaves(hour, activity).heightM, min, max };
  if (activity.sport !== 'surf' || hour.swellM === null)
    return describeMeasure('swell', context, ridden);

  // Surf's maximum applies to the total sea.
  const total = { measure, value: hour.swellM, max, name: t('verdict.totalSea') };
  const decimals = Math.max(findDecimals(ridden), findDecimals(total));
  const riddenText = describeMeasure('swell', context, ridden, decimals);
  const totalText = describeMeasure('swell', context, total, decimals);
  return {
    ...riddenText,
    value: t('verdict.values.swellInSea', { swell: riddenText.value, sea: totalText.value }),
    reason: max !== null && isAbove(hour.swellM, max) ? totalText.reason : riddenText.reason,
  };
}

export const MEASURE_TEXTS: Record<MeasureCheck, DescribeCheck> = {
  wind: (context) =>
    describeMeasure('wind', context, {
      value: context.hour.windKt,
      min: context.activity.windMinKt,
      max: context.activity.windMaxKt,
      measure: context.formatter.measures.speed,
    }),

  onshoreWind(context) {
    const { hour, activity, conditions, formatter } = context;
    const text = describeMeasure('onshoreWind', context, {
      value: hour.windKt,
      max: activity.onshoreWindMaxKt,
      measure: formatter.measures.speed,
    });
    const angle = formatter.formatShoreAngle(hour.dirDeg, conditions.exposure);
    return { ...text, value: angle ? `${text.value} ${angle}` : text.value };
  },

  swell: describeSwell,

  period: (context) =>
    describeMeasure('period', context, {
      value: getRiddenWaves(context.hour, context.activity).periodS,
      min: context.activity.swellPeriodMinS,
      measure: context.formatter.measures.period,
    }),

  rain: (context) =>
    describeMeasure('rain', context, {
      value: getJudgedRainMmH(context.hour),
      max: context.activity.rainMaxMmH,
      measure: context.formatter.measures.rain,
    }),
};
