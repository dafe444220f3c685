import type { TFunction } from 'i18next';

import type { Activity } from '@/domain/activity';
import type { ForecastHour } from '@/domain/forecast/forecast';
import {
  getGustLimitKt,
  MEASURE_CHECKS,
  SAFETY_STOPS,
  type CheckName,
  type CheckStatus,
  type MeasureCheck,
  type Verdict,
} from '@/domain/verdict/verdict';

import type { Formatter } from './formatter';

export interface VerdictContext {
  verdict: Verdict;
  hour: ForecastHour;
  activity: Activity;
  t: TFunction;
  formatter: Formatter;
}

const ALL_CHECKS: CheckName[] = [...MEASURE_CHECKS, 'direction', 'daylight', ...SAFETY_STOPS];

/** A measure's value and limits. Its text is exact enough to show why a limit is crossed. */
export function getMeasure(check: MeasureCheck, { hour, activity, formatter }: VerdictContext) {
  const { formatSpeed, formatQuantity } = formatter;
  const measures = {
    wind: {
      value: hour.windKt,
      min: activity.windMinKt,
      max: activity.windMaxKt,
      formatValue: (value: number | null) => formatSpeed(value, 1),
    },
    swell: {
      value: hour.swellM,
      min: activity.swellMinM,
      max: activity.swellMaxM,
      formatValue: (value: number | null) => formatQuantity(value, 'm', 2),
    },
    period: {
      value: hour.swellPeriodS,
      min: activity.swellPeriodMinS,
      max: null,
      formatValue: (value: number | null) => formatQuantity(value, 's', 1),
    },
    rain: {
      value: hour.rainMmH,
      min: null,
      max: activity.rainMaxMmH,
      formatValue: (value: number | null) => formatQuantity(value, 'mm/h', 1),
    },
  };
  return measures[check];
}

/** Returns the sentences that explain a verdict, safety stops first. */
export function listVerdictReasons(context: VerdictContext): string[] {
  const { verdict, t } = context;
  const formatChecks = (status: CheckStatus) =>
    ALL_CHECKS.filter((check) => verdict[check] === status)
      .map((check) => t(`verdict.checks.${check}`).toLowerCase())
      .join(', ');

  const failures = listFailures(context);
  const outOfRange = MEASURE_CHECKS.filter(
    (check) => verdict[check] === 'marginal' || verdict[check] === 'fail',
  );
  const reasons = [...failures, ...outOfRange.map((check) => describeExcess(check, context))];

  if (verdict.level === 'no') {
    const hasFailedCheck = ALL_CHECKS.some((check) => verdict[check] === 'fail');
    return hasFailedCheck ? reasons : [...reasons, t('verdict.reasons.twoOut')];
  }
  if (verdict.level === 'noData') {
    return [t('verdict.reasons.missing', { checks: formatChecks('missing') }), ...reasons];
  }
  reasons.push(t(verdict.level === 'go' ? 'verdict.reasons.allSuit' : 'verdict.reasons.restSuits'));
  const skippedChecks = formatChecks('skipped');
  if (skippedChecks) reasons.push(t('verdict.reasons.skipped', { checks: skippedChecks }));
  return reasons;
}

function listFailures({ verdict, hour, activity, t, formatter }: VerdictContext): string[] {
  const failures: string[] = [];
  if (verdict.thunder === 'fail') failures.push(t('verdict.reasons.thunder'));
  if (verdict.gusts === 'fail') {
    const gust = formatter.formatSpeed(hour.gustKt, 1);
    const limit = formatter.formatSpeed(getGustLimitKt(activity), 1);
    failures.push(t('verdict.reasons.gusts', { gust, limit }));
  }
  if (verdict.offshore === 'fail') failures.push(t('verdict.reasons.offshore'));
  if (verdict.daylight === 'fail') failures.push(t('verdict.reasons.daylight'));
  if (verdict.direction === 'fail' && hour.dirDeg !== null) {
    const direction = formatter.formatDirectionName(hour.dirDeg);
    failures.push(t('verdict.reasons.direction', { direction }));
  }
  return failures;
}

function describeExcess(check: MeasureCheck, context: VerdictContext): string {
  const { value, min, max, formatValue } = getMeasure(check, context);
  const measure = context.t(`verdict.checks.${check}`);
  const shortfall = (min ?? 0) - (value ?? 0);
  if (shortfall > 0) {
    return context.t('verdict.reasons.under', { measure, amount: formatValue(shortfall) });
  }
  const excess = (value ?? 0) - (max ?? 0);
  return context.t('verdict.reasons.over', { measure, amount: formatValue(excess) });
}
