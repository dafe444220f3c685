import type { TFunction } from 'i18next';

import type { Activity } from '@/domain/activity';
import type { ForecastHour, SunTimes } from '@/domain/forecast/forecast';
import type { CheckName } from '@/domain/verdict/check-names';
import type { SpotConditions } from '@/domain/verdict/spot-conditions';
import type { Verdict } from '@/domain/verdict/verdict';

import type { Formatter } from '../formatter';
import { MEASURE_TEXTS } from './measure-texts';
import { RULE_TEXTS } from './rule-texts';
import { STOP_TEXTS } from './stop-texts';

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
  /** True if `value` is a compass point, which has its own font. */
  isDirection?: boolean;
  /** The rider's limit, or why the check does not apply. */
  note: string;
  /** The sentence, or for a safety stop the clause, that explains a check out of limits. */
  reason: string;
  /** The section of the activity's or the spot's form that sets the check, if any does. */
  setting: { form: 'activity' | 'spot'; section: string } | null;
  /** Gives the check a row even when it is unused, because the rider has turned it off. */
  isAlwaysListed?: boolean;
}

export type DescribeCheck = (context: VerdictContext) => CheckText;

export const CHECK_TEXTS: Record<CheckName, DescribeCheck> = {
  ...MEASURE_TEXTS,
  ...RULE_TEXTS,
  ...STOP_TEXTS,
};
