import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type { PlannedRow, PlanOptions, SpotWindow } from '../planner/planner';
import { HOUR_MS, MINUTE_MS } from '../time';
import { getCalendarDayIndex } from '../time-zone';
import type { Alert, AlertRecord, AlertTarget } from './alert';

const MAX_FORECAST_AGE_MS = 36 * HOUR_MS;

/** The delay of an alert that is due at once. A further edit within it replaces the alert. */
export const MIN_ALERT_DELAY_MS = MINUTE_MS;

export interface ForecastStatus {
  /** When the row's forecast was downloaded. */
  fetchedAt: number;
  hasRefreshFailed: boolean;
}

export type AlertRow = PlannedRow & ForecastStatus;

/** What both kinds of alert are decided from. */
export interface AlertContext extends PlanOptions {
  rows: AlertRow[];
  /** Oldest first. */
  delivered: AlertRecord[];
  /** The previous run's alerts that the phone has not delivered. */
  pending: AlertRecord[];
  /** The phone's zone. Undefined stands for the system's. */
  timeZone: string | undefined;
}

const getZoneOptions = (timeZone: string | undefined) => ({
  in: timeZone ? tz(timeZone) : undefined,
});

export function isSameDayIn(timeZone: string | undefined, a: number, b: number): boolean {
  return getCalendarDayIndex(a, timeZone) === getCalendarDayIndex(b, timeZone);
}

/** Returns the instant when the phone's clock reads `minuteOfDay`, `dayOffset` days from today. */
export function getPhoneTime(
  { now, timeZone }: AlertContext,
  dayOffset: number,
  minuteOfDay: number,
): number {
  const day = addDays(now, dayOffset, getZoneOptions(timeZone));
  const clock = { hours: 0, minutes: minuteOfDay, seconds: 0, milliseconds: 0 };
  return set(day, clock, getZoneOptions(timeZone)).getTime();
}

/** Returns the rows whose forecast is still recent enough at `fireAt`. */
export function listFreshRows(rows: AlertRow[], fireAt: number): AlertRow[] {
  return rows.filter(({ fetchedAt }) => fireAt - fetchedAt <= MAX_FORECAST_AGE_MS);
}

export function findTargetRow(
  rows: AlertRow[],
  { spotId, activityId }: AlertTarget,
): AlertRow | undefined {
  return rows.find(({ spot, activity }) => spot.id === spotId && activity.id === activityId);
}

export function getTarget({ spot, activity, window }: SpotWindow): AlertTarget {
  return { spotId: spot.id, activityId: activity.id, start: window.start, end: window.end };
}

/** `spotWindow` belongs to one of `rows`. */
export function createAlert(
  kind: AlertRecord['kind'],
  fireAt: number,
  spotWindow: SpotWindow,
  rows: AlertRow[],
): Alert {
  const target = getTarget(spotWindow);
  const { fetchedAt } = findTargetRow(rows, target)!;
  const id = [kind, target.spotId, target.activityId, target.start].join(':');
  return { id, kind, fireAt, fetchedAt, target, spotWindow };
}
