import type { Activity } from '../activity';
import type { ForecastHour } from '../forecast/forecast';
import type { CheckName, CheckStatus } from './check-names';
import { MEASURE_CHECKS } from './measure-checks';
import { RULE_CHECKS } from './rule-checks';
import type { SpotConditions } from './spot-conditions';
import { STOP_CHECKS } from './stop-checks';

export type Check = (
  hour: ForecastHour,
  activity: Activity,
  conditions: SpotConditions,
) => CheckStatus;

export const CHECKS: Record<CheckName, Check> = {
  ...MEASURE_CHECKS,
  ...RULE_CHECKS,
  ...STOP_CHECKS,
};
