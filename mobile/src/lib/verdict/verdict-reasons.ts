import {
  CHECK_NAMES,
  isOutOfLimits,
  SAFETY_STOPS,
  type CheckName,
  type CheckStatus,
} from '@/domain/verdict/check-names';

import { CHECK_TEXTS, type VerdictContext } from './check-texts';

const OTHER_CHECKS = CHECK_NAMES.filter((check) => !SAFETY_STOPS.some((stop) => stop === check));

/** Returns the sentences that explain a verdict, safety stops first. */
export function listVerdictReasons(context: VerdictContext): string[] {
  const { verdict, t } = context;
  const formatChecks = (status: CheckStatus) =>
    CHECK_NAMES.filter((check) => verdict[check] === status)
      .map((check) => t(`verdict.checks.${check}`).toLowerCase())
      .join(', ');
  const listReasons = (checks: CheckName[]) =>
    checks
      .filter((check) => isOutOfLimits(verdict[check]))
      .map((check) => CHECK_TEXTS[check](context).reason);
  const reasons = listReasons(OTHER_CHECKS);
  // A stop's reason is a clause, and all of them share one sentence.
  const stopClauses = listReasons(SAFETY_STOPS);
  if (stopClauses.length > 0) {
    const hazards = stopClauses.join(t('verdict.reasons.stopSeparator'));
    reasons.unshift(t('verdict.reasons.stops', { count: stopClauses.length, hazards }));
  }

  if (verdict.level === 'no') {
    return formatChecks('fail') ? reasons : [...reasons, t('verdict.reasons.twoOut')];
  }
  if (verdict.level === 'noData') {
    return [t('verdict.reasons.missing', { checks: formatChecks('missing') }), ...reasons];
  }
  return [...reasons, t(`verdict.reasons.${verdict.level === 'go' ? 'allSuit' : 'restSuits'}`)];
}
