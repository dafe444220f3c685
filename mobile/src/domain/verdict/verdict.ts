import type { Activity } from '../activity';
import type { ForecastHour } from '../forecast/forecast';
import { CHECK_NAMES, type CheckName, type CheckStatus } from './check-names';
import { CHECKS } from './checks';
import type { SpotConditions } from './spot-conditions';

export type VerdictLevel = 'go' | 'marginal' | 'noData' | 'no';

/** The level of one hour for one activity, with the result of each check. */
export type Verdict = Record<CheckName, CheckStatus> & { level: VerdictLevel };

/** The order changes no level. Daylight is the cheapest check, and fails about half of the hours. */
const ORDERED_CHECKS = [
  CHECKS.daylight,
  ...CHECK_NAMES.filter((name) => name !== 'daylight').map((name) => CHECKS[name]),
];
const LEVEL_RANKS: Record<VerdictLevel, number> = { go: 3, marginal: 2, noData: 1, no: 0 };

export function isBetterLevel(level: VerdictLevel, otherLevel: VerdictLevel): boolean {
  return LEVEL_RANKS[level] > LEVEL_RANKS[otherLevel];
}

/** Returns the `level` of `computeVerdict`, without running the checks after a failed one. */
export function computeLevel(
  hour: ForecastHour,
  activity: Activity,
  conditions: SpotConditions,
): VerdictLevel {
  let marginalCount = 0;
  let hasMissingValue = false;
  // This runs for every hour of every spot, and an interpreter allocates for each `for…of` step.
  for (let index = 0; index < ORDERED_CHECKS.length; index++) {
    const status = ORDERED_CHECKS[index]!(hour, activity, conditions);
    if (status === 'fail') return 'no';
    if (status === 'marginal') marginalCount++;
    else if (status === 'missing') hasMissingValue = true;
  }
  if (marginalCount > 1) return 'no';
  if (hasMissingValue) return 'noData';
  return marginalCount === 1 ? 'marginal' : 'go';
}

export function computeVerdict(
  hour: ForecastHour,
  activity: Activity,
  conditions: SpotConditions,
): Verdict {
  const statuses = CHECK_NAMES.map((name) => [name, CHECKS[name](hour, activity, conditions)]);
  return { ...Object.fromEntries(statuses), level: computeLevel(hour, activity, conditions) };
}
