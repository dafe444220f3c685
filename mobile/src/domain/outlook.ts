import type { Activity } from './activity';
import type { ForecastHour } from './forecast';
import { HOUR_MS } from './time';
import {
  computeVerdict,
  isBetterLevel,
  SAFETY_STOPS,
  type SafetyStop,
  type VerdictLevel,
} from './verdict';

/** A spot card judges the current hour and the next two. */
export const CARD_HOUR_COUNT = 3;

export interface BestHour {
  hour: ForecastHour;
  level: VerdictLevel;
}

/** Returns the earliest of `hours` with the best verdict, or undefined when `hours` is empty. */
export function findBestHour(
  hours: ForecastHour[],
  activity: Activity,
  orientationDeg: number | null,
): BestHour | undefined {
  let best: BestHour | undefined;
  for (const hour of hours) {
    const { level } = computeVerdict(hour, activity, orientationDeg);
    if (!best || isBetterLevel(level, best.level)) best = { hour, level };
  }
  return best;
}

/** Returns the members of `hours` that have not ended at `now`. */
export function getRemainingHours(hours: ForecastHour[], now: number): ForecastHour[] {
  return hours.filter((hour) => hour.time + HOUR_MS > now);
}

/** Returns the strongest mean wind of `hours`: in daylight, unless none of them is. */
export function getPeakWindKt(hours: ForecastHour[]): number | null {
  const daylightHours = hours.filter((hour) => hour.isDay);
  const windsKt = (daylightHours.length > 0 ? daylightHours : hours).flatMap(
    (hour) => hour.windKt ?? [],
  );
  return windsKt.length > 0 ? Math.max(...windsKt) : null;
}

export interface UpcomingStop {
  stop: SafetyStop;
  /** The first hour in which the stop applies. */
  hour: ForecastHour;
  /** The activities that the stop applies to in that hour. */
  activities: Activity[];
}

/** Lists each safety stop that applies to any of `activities` within `hours`, once. */
export function listSafetyStops(
  hours: ForecastHour[],
  activities: Activity[],
  orientationDeg: number | null,
): UpcomingStop[] {
  return SAFETY_STOPS.flatMap((stop) => {
    for (const hour of hours) {
      const stoppedActivities = activities.filter(
        (activity) => computeVerdict(hour, activity, orientationDeg)[stop] === 'fail',
      );
      if (stoppedActivities.length > 0) return { stop, hour, activities: stoppedActivities };
    }
    return [];
  });
}
