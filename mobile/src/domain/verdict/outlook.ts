import type { Activity } from '../activity';
import { getExtent } from '../extent';
import type { ForecastHour } from '../forecast/forecast';
import { type HourRun, groupIntoRuns } from '../forecast/hour-runs';
import { HOUR_MS } from '../time';
import { CHECK_NAMES, SAFETY_STOPS, type SafetyStop } from './check-names';
import { CHECKS } from './checks';
import type { SpotConditions } from './spot-conditions';
import { getGustLimitKt } from './stop-checks';
import { computeLevel, computeVerdict, isBetterLevel, type VerdictLevel } from './verdict';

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

/** Returns the highest `measure` of `hours`: in daylight, unless none of them is. */
export function getDaylightPeak(
  hours: ForecastHour[],
  measure: 'windKt' | 'surfHeightM',
): number | null {
  const daylightHours = hours.filter((hour) => hour.isDay);
  const peakHours = daylightHours.length > 0 ? daylightHours : hours;
  return getExtent(peakHours.map((hour) => hour[measure])).max;
}

/** Returns the hour to explain a day by: its best, or else the daylight hour that comes closest. */
export function findClosestHour(
  hours: ForecastHour[],
  activity: Activity,
  conditions: SpotConditions,
): ForecastHour | undefined {
  const daylightHours = hours.filter(
    (hour) => CHECKS.daylight(hour, activity, conditions) !== 'fail',
  );
  const candidates = daylightHours.length > 0 ? daylightHours : hours;
  const best = findBestHour(candidates, activity, conditions);
  if (best?.level !== 'no') return best?.hour;

  const scoredHours = candidates.map((hour) => {
    const verdict = computeVerdict(hour, activity, conditions);
    const windKt = hour.windKt ?? 0;
    return {
      hour,
      failureCount: CHECK_NAMES.filter((check) => verdict[check] === 'fail').length,
      excessKt:
        Math.max(0, activity.windMinKt - windKt, windKt - activity.windMaxKt) +
        Math.max(0, (hour.gustKt ?? 0) - (getGustLimitKt(activity) ?? Infinity)),
    };
  });
  return scoredHours.sort((a, b) => a.failureCount - b.failureCount || a.excessKt - b.excessKt)[0]
    ?.hour;
}

/** Consecutive hours in which a safety stop applies. */
export interface StopSpell extends HourRun {
  stop: SafetyStop;
  /** The activities for which the spell starts at `start`. It lasts as long as any is stopped. */
  activities: Activity[];
}

/** Lists each spell of each safety stop within `hours`. */
export function listStopSpells(
  hours: ForecastHour[],
  activities: Activity[],
  conditions: SpotConditions,
): StopSpell[] {
  return SAFETY_STOPS.flatMap((stop) => {
    const spellsByStart = new Map<number, StopSpell>();
    for (const activity of activities) {
      const stoppedHours = hours.filter(
        (hour) => CHECKS[stop](hour, activity, conditions) === 'fail',
      );
      for (const run of groupIntoRuns(stoppedHours)) {
        const other = spellsByStart.get(run.start);
        spellsByStart.set(run.start, {
          ...(other && other.end > run.end ? other : run),
          stop,
          activities: [...(other?.activities ?? []), activity],
        });
      }
    }
    return [...spellsByStart.values()].sort((a, b) => a.start - b.start);
  });
}
