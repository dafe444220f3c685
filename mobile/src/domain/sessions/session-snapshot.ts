import type { ForecastHour } from '../forecast/forecast';
import { DAY_MS, HOUR_MS, type TimeRange } from '../time';
import { snapshotHourSchema, type Session, type SnapshotHour } from './session';

/** How long the provider keeps past hours. */
export const PAST_FORECAST_DAY_COUNT = 92;
/** An hour that was downloaded longer than this before its start is provisional. */
const MAX_FINAL_LEAD_TIME_MS = 3 * HOUR_MS;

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

export function hasProvisionalHours(hours: SnapshotHour[]): boolean {
  return hours.some(({ isProvisional }) => isProvisional);
}

export function markProvisionalHours(hours: SnapshotHour[], fetchedAt: number): SnapshotHour[] {
  return hours.map((hour) =>
    hour.time - fetchedAt > MAX_FINAL_LEAD_TIME_MS ? { ...hour, isProvisional: true } : hour,
  );
}

export function selectOverlappingHours<Hour extends { time: number }>(
  hours: Hour[],
  { startTime, endTime }: TimeRange,
): Hour[] {
  return hours.filter(({ time }) => time < endTime && time + HOUR_MS > startTime);
}

/**
 * Returns the members of the consecutive `hours` that overlap `range`, or none unless they cover
 * all of it and each has a wind speed.
 */
export function selectCoveredHours(
  hours: (ForecastHour | SnapshotHour)[],
  range: TimeRange,
): SnapshotHour[] {
  const covered = selectOverlappingHours(hours, range);
  const first = covered[0];
  const last = covered.at(-1);
  const isComplete =
    first &&
    last &&
    first.time <= range.startTime &&
    last.time + HOUR_MS >= range.endTime &&
    covered.every(({ windKt }) => windKt !== null);
  // Parsing drops the fields that a snapshot does not store.
  return isComplete ? covered.map((hour) => snapshotHourSchema.parse(hour)) : [];
}

/** True when the snapshot has hours, but not for the whole session. */
export function isSnapshotPartial(session: Session): boolean {
  const { snapshot } = session;
  return snapshot.length > 0 && selectCoveredHours(snapshot, getSessionRange(session)).length === 0;
}

/** Returns `hour` with the sea values that it lacks taken from `source`. */
function fillSeaValues(hour: SnapshotHour, source: SnapshotHour): SnapshotHour {
  return {
    ...hour,
    swellM: hour.swellM ?? source.swellM,
    swellPeriodS: hour.swellPeriodS ?? source.swellPeriodS,
    swellDirDeg: hour.swellDirDeg ?? source.swellDirDeg,
    seaLevelM: hour.seaLevelM ?? source.seaLevelM,
    waterTempC: hour.waterTempC ?? source.waterTempC,
  };
}

/**
 * Returns an hour for each of `fetchedHours`. A saved value is replaced only if it is provisional
 * and the fetched one is not. With `hasSeaFailed`, a provisional hour keeps its sea and its mark.
 */
export function mergeSnapshotHours(
  savedHours: SnapshotHour[],
  fetchedHours: SnapshotHour[],
  hasSeaFailed: boolean,
): SnapshotHour[] {
  return fetchedHours.map((fetched) => {
    const saved = savedHours.find(({ time }) => time === fetched.time);
    if (!saved) return fetched;
    if (fetched.isProvisional) return saved;
    if (!saved.isProvisional) return fillSeaValues(saved, fetched);
    return hasSeaFailed ? { ...fillSeaValues(fetched, saved), isProvisional: true } : fetched;
  });
}
