import type { ForecastHour } from '../forecast/forecast';
import { DAY_MS, HOUR_MS, type TimeRange } from '../time';
import { snapshotHourSchema, type Session, type SnapshotHour } from './session';

/** How long the provider keeps past hours. */
export const PAST_FORECAST_DAY_COUNT = 92;

export function getSessionRange({ start, end }: Pick<Session, 'start' | 'end'>): TimeRange {
  return { startTime: Date.parse(start), endTime: Date.parse(end) };
}

export function isTooOldToFetch(session: Session, now: number): boolean {
  return now - Date.parse(session.start) > PAST_FORECAST_DAY_COUNT * DAY_MS;
}

/** Sessions with the same key have the same snapshot. */
export function getSnapshotKey({ spot, start, end }: Session): string {
  return [spot.lat, spot.lon, spot.isFlatWater, Date.parse(start), Date.parse(end)].join();
}

/**
 * Returns the members of the consecutive `hours` that overlap `range`, or none unless they cover
 * all of it and each has a wind speed.
 */
export function selectCoveredHours(
  hours: (ForecastHour | SnapshotHour)[],
  { startTime, endTime }: TimeRange,
): SnapshotHour[] {
  const covered = hours.filter(({ time }) => time < endTime && time + HOUR_MS > startTime);
  const first = covered[0];
  const last = covered.at(-1);
  const isComplete =
    first &&
    last &&
    first.time <= startTime &&
    last.time + HOUR_MS >= endTime &&
    covered.every(({ windKt }) => windKt !== null);
  // Parsing drops the fields that a snapshot does not store.
  return isComplete ? covered.map((hour) => snapshotHourSchema.parse(hour)) : [];
}
