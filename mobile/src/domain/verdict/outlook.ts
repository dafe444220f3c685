import type { Activity } from '../activity';
import { getExtent } from '../extent';
import type { ForecastHour } from '../forecast/forecast';
import { HOUR_MS } from '../time';
import { SAFETY_STOPS, type SafetyStop } from './check-names';
import { CHECKS } from './checks';
import type { SpotConditions } from './spot-conditions';
import { computeLevel, computeVerdict, isBetterLevel, type VerdictLevel } from './verdict';

/** A spot card judges the current hour and the next two. */
export const CARD_HOUR_COUNT = 3;

/** Every model has had at least two newer runs by this age. */
const OUTDATED_AGE_MS = 12 * HOUR_MS;

/** True when a forecast downloaded at `fetchedAt` is too old to show without its age. */
export function isForecastOutdated(fetchedAt: number | null, now: number): boolean {
  return fetchedAt !== null && now - fetchedAt >= OUTDATED_AGE_MS;
}

export interface BestHour {
  hour: ForecastHour;
  level: VerdictLevel;
}

/** Returns the earliest of `hours` with the best verdict, or undefined when `hours` is empty. */
export function findBestHour(
  hours: ForecastHour[],
  activity: Activity,
  conditions: SpotConditions,
): BestHour | undefined {
  let best: BestHour | undefined;
  for (const hour of hours) {
    const level = computeLevel(hour, activity, conditions);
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
  const peakHours = daylightHours.length > 0 ? daylightHours : hours;
  return getExtent(peakHours.map((hour) => hour.windKt)).max;
}

export interface UpcomingStop {
  stop: SafetyStop;
  /** The first hour in which the stop applies. */
  hour: ForecastHour;
  /** The hours in which the stop applies to any of `activities`. */
  hours: ForecastHour[];
  /** The activities for which the stop starts in `hour`. */
  activities: Activity[];
}

/**
 * Lists the safety stops within `hours`. Gust limits differ between activities, so a stop has one
 * entry for each hour in which it starts for some of `activities`.
 */
export function listSafetyStops(
  hours: ForecastHour[],
  activities: Activity[],
  conditions: SpotConditions,
): UpcomingStop[] {
  return SAFETY_STOPS.flatMap((stop) => {
    const isStopped = (hour: ForecastHour, activity: Activity) =>
      CHECKS[stop](hour, activity, conditions) === 'fail';
    const firstHours = activities.map((activity) =>
      hours.find((hour) => isStopped(hour, activity)),
    );
    return hours
      .filter((hour) => firstHours.includes(hour))
      .map((hour) => {
        const stoppedActivities = activities.filter((_, index) => firstHours[index] === hour);
        const stoppedHours = hours.filter((candidate) =>
          stoppedActivities.some((activity) => isStopped(candidate, activity)),
        );
        return { stop, hour, hours: stoppedHours, activities: stoppedActivities };
      });
  });
}

/** Lists the safety stops that lack their input in a Go or Marginal member of `hours`. */
export function listSkippedStops(
  hours: ForecastHour[],
  activities: Activity[],
  conditions: SpotConditions,
): SafetyStop[] {
  const verdicts = activities
    .flatMap((activity) => hours.map((hour) => computeVerdict(hour, activity, conditions)))
    .filter(({ level }) => level === 'go' || level === 'marginal');
  return SAFETY_STOPS.filter((stop) => verdicts.some((verdict) => verdict[stop] === 'skipped'));
}
