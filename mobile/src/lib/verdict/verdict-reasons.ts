import {
  CHECK_NAMES,
  isOutOfLimits,
  SAFETY_STOPS,
  type CheckStatus,
} from '@/domain/verdict/check-names';

import { CHECK_TEXTS, type VerdictContext } from './check-texts';

const CHECKS_BY_IMPORTANCE = [...new Set([...SAFETY_STOPS, ...CHECK_NAMES])];

/** Returns the sentences that explain a verdict, safety stops first. */
export function listVerdictReasons(context: VerdictContext): string[] {
  const { verdict, t } = context;
  const formatChecks = (status: CheckStatus) =>
    CHECK_NAMES.filter((check) => verdict[check] === status)
      .map((check) => t(`verdict.checks.${check}`).toLowerCase())
      .join(', ');
  const reasons = CHECKS_BY_IMPORTANCE.filter((check) => isOutOfLimits(verdict[check])).map(
    (check) => CHECK_TEXTS[check](context).reason,
  );

  if (verdict.level === 'no') {
    return formatChecks('fail') ? reasons : [...reasons, t('verdict.reasons.twoOut')];
  }
  if (verdict.level === 'noData') {
    return [t('verdict.reasons.missing', { checks: formatChecks('missing') }), ...reasons];
  }
  return [...reasons, t(`verdict.reasons.${verdict.level === 'go' ? 'allSuit' : 'restSuits'}`)];
}
