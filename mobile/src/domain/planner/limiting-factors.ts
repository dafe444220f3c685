import type { Activity } from '../activity';
import { FORECAST_DAY_COUNT, type ForecastHour } from '../forecast/forecast';
import { CHECK_NAMES, isOutOfLimits, type CheckName } from '../verdict/check-names';
import type { SpotConditions } from '../verdict/spot-conditions';
import { computeVerdict } from '../verdict/verdict';
import type { PlannerRow } from './planner';

/** Why an hour is not Go: a check, with its side where it has two limits, or missing data. */
export type LimitingFactor =
  Exclude<CheckName, 'wind' | 'swell'> | `${'wind' | 'swell'}${'Low' | 'High'}` | 'noData';

/** The order breaks ties, and surf depends on swell before wind. */
const SURF_CHECK_NAMES = [...new Set<CheckName>(['swell', ...CHECK_NAMES])];

function listHourFactors(hour: ForecastHour, activity: Activity, conditions: SpotConditions) {
  const verdict = computeVerdict(hour, activity, conditions);
  // Darkness recurs every day, so an hour that it rules out explains nothing.
  if (verdict.daylight === 'fail') return [];
  if (verdict.level === 'noData') return ['noData' as const];
  const checks = activity.sport === 'surf' ? SURF_CHECK_NAMES : CHECK_NAMES;
  return checks
    .filter((check) => isOutOfLimits(verdict[check]))
    .map((check): LimitingFactor => {
      if (check === 'wind') return (hour.windKt ?? 0) < activity.windMinKt ? 'windLow' : 'windHigh';
      if (check !== 'swell') return check;
      return (hour.swellM ?? 0) > (activity.swellMaxM ?? Infinity) ? 'swellHigh' : 'swellLow';
    });
}

/** On a tie, returns the first to occur. */
function findMostFrequent(factors: LimitingFactor[]): LimitingFactor | undefined {
  const counts = new Map<LimitingFactor, number>();
  for (const factor of factors) counts.set(factor, (counts.get(factor) ?? 0) + 1);
  const maxCount = Math.max(...counts.values());
  return factors.find((factor) => counts.get(factor) === maxCount);
}

/** Returns the factor that occurs in the most of `hours`, or undefined if only darkness applies. */
export function findLimitingFactor(
  hours: ForecastHour[],
  activity: Activity,
  conditions: SpotConditions,
): LimitingFactor | undefined {
  return findMostFrequent(hours.flatMap((hour) => listHourFactors(hour, activity, conditions)));
}

function findDayFactor(rows: PlannerRow[], dayIndex: number): LimitingFactor | undefined {
  const factors = rows.flatMap(({ activity, plan }) =>
    (plan?.days[dayIndex]?.hours ?? []).flatMap((hour) =>
      listHourFactors(hour, activity, plan!.conditions),
    ),
  );
  // An hour without a verdict might be Go, so nothing else is known to rule out the day.
  return factors.includes('noData') ? 'noData' : findMostFrequent(factors);
}

/** Returns the factor that prevails on the most days, or undefined if only darkness applies. */
export function findMainLimitingFactor(
  rows: PlannerRow[],
): { factor: LimitingFactor; dayCount: number } | undefined {
  const dayFactors = Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) =>
    findDayFactor(rows, dayIndex),
  ).filter((factor) => factor !== undefined);
  const factor = findMostFrequent(dayFactors);
  return factor && { factor, dayCount: dayFactors.filter((other) => other === factor).length };
}
