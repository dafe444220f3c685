import { listHoursWithin } from '../forecast/hour-runs';
import { listFreeWindows, rateWindow, type SpotWindow } from '../planner/planner';
import { rankWindows } from '../planner/ranking';
import { groupIntoWindows } from '../planner/windows';
import type { Alert } from './alert';
import {
  createAlert,
  getPhoneTime,
  isSameDayIn,
  listFreshRows,
  MIN_ALERT_DELAY_MS,
  type AlertContext,
  type AlertRow,
} from './alert-context';

/** Returns tonight's time, if it is still to come, and tomorrow's. */
function listFireTimes(context: AlertContext, eveningMinutes: number): number[] {
  const { now, pending, timeZone } = context;
  const tonight = getPhoneTime(context, 0, eveningMinutes);
  const tomorrowNight = getPhoneTime(context, 1, eveningMinutes);
  if (tonight > now) return [tonight, tomorrowNight];

  // Android delivers late to save power, and rescheduling must not lose that alert.
  const retryAt = now + MIN_ALERT_DELAY_MS;
  const isOverdue = pending.some(
    ({ kind, fireAt }) =>
      kind === 'evening' && fireAt >= tonight && isSameDayIn(timeZone, fireAt, retryAt),
  );
  return isOverdue ? [retryAt, tomorrowNight] : [tomorrowNight];
}

/** Returns the free windows of `row`, cut to the spot's day that follows `fireAt`. */
function listNextDayWindows(row: AlertRow, fireAt: number, context: AlertContext): SpotWindow[] {
  const day = row.plan.days.find(({ start }) => start > fireAt);
  if (!day) return [];
  const hours = listHoursWithin(listFreeWindows(row.plan, context), day);
  return groupIntoWindows(hours, context.now).map((window) => rateWindow(row, window, context));
}

/** Decides the alerts of the next two evenings, since no run may happen between them. */
export function decideEveningAlerts(context: AlertContext, eveningMinutes: number): Alert[] {
  const { rows, timeZone } = context;
  const deliveredEvenings = context.delivered.filter(({ kind }) => kind === 'evening');

  return listFireTimes(context, eveningMinutes).flatMap((fireAt) => {
    const [best] = rankWindows(
      listFreshRows(rows, fireAt)
        .flatMap((row) => listNextDayWindows(row, fireAt, context))
        .filter(({ confidence }) => confidence === 'likely'),
    );
    if (!best) return [];
    // An evening recurs when the rider sets a later time, or flies west.
    const isRepeat = deliveredEvenings.some(
      (record) =>
        isSameDayIn(timeZone, record.fireAt, fireAt) ||
        isSameDayIn(best.timeZone, record.target.start, best.window.start),
    );
    return isRepeat ? [] : createAlert('evening', fireAt, best, rows);
  });
}
