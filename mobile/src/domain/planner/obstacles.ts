import type { Activity } from '../activity';
import { FORECAST_DAY_COUNT, type ForecastHour } from '../forecast/forecast';
import type { PlannerRow } from './planner';
import { computeVerdict, type CheckStatus } from '../verdict/verdict';

/** Why an hour is not Go. The earlier entry wins a tie. */
const OBSTACLES = [
  'windLow',
  'windHigh',
  'swellLow',
  'swellHigh',
  'period',
  'offshore',
  'direction',
  'gusts',
  'thunder',
  'rain',
  'noData',
] as const;
export type Obstacle = (typeof OBSTACLES)[number];

const UNSIGNED_CHECKS = ['period', 'offshore', 'direction', 'gusts', 'thunder', 'rain'] as const;

export interface MainObstacle {
  obstacle: Obstacle;
  /** The number of days on which it was the most frequent obstacle. */
  dayCount: number;
}

function isOutOfRange(status: CheckStatus): boolean {
  return status === 'fail' || status === 'marginal';
}

function listHourObstacles(
  hour: ForecastHour,
  activity: Activity,
  orientationDeg: number | null,
): Obstacle[] {
  const verdict = computeVerdict(hour, activity, orientationDeg);
  // Darkness recurs every day, so an hour that it rules out explains nothing.
  if (verdict.daylight === 'fail') return [];
  if (verdict.level === 'noData') return ['noData'];

  const obstacles: Obstacle[] = UNSIGNED_CHECKS.filter((check) => isOutOfRange(verdict[check]));
  if (isOutOfRange(verdict.wind)) {
    obstacles.push((hour.windKt ?? 0) < activity.windMinKt ? 'windLow' : 'windHigh');
  }
  if (isOutOfRange(verdict.swell)) {
    obstacles.push((hour.swellM ?? 0) < (activity.swellMinM ?? 0) ? 'swellLow' : 'swellHigh');
  }
  return obstacles;
}

function findMostFrequent(obstacles: Obstacle[]): Obstacle | undefined {
  const counts = new Map<Obstacle, number>();
  for (const obstacle of obstacles) counts.set(obstacle, (counts.get(obstacle) ?? 0) + 1);
  const maxCount = Math.max(...counts.values());
  return OBSTACLES.find((obstacle) => counts.get(obstacle) === maxCount);
}

function findDayObstacle(rows: PlannerRow[], dayIndex: number): Obstacle | undefined {
  return findMostFrequent(
    rows.flatMap(({ spot, activity, plan }) =>
      (plan?.days[dayIndex]?.hours ?? []).flatMap((hour) =>
        listHourObstacles(hour, activity, spot.orientationDeg),
      ),
    ),
  );
}

/** Returns the obstacle that prevails on the most days, or undefined if only darkness applies. */
export function findMainObstacle(rows: PlannerRow[]): MainObstacle | undefined {
  const dayObstacles = Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) =>
    findDayObstacle(rows, dayIndex),
  ).filter((obstacle) => obstacle !== undefined);
  const obstacle = findMostFrequent(dayObstacles);
  if (!obstacle) return undefined;
  return { obstacle, dayCount: dayObstacles.filter((other) => other === obstacle).length };
}
