import { findLimitingFactor } from '../planner/limiting-factors';
import { listFreeWindows, rateWindow } from '../planner/planner';
import { rankWindows } from '../planner/ranking';
import { findOverlapping } from '../planner/window-change';
import { DAY_MS, HOUR_MS } from '../time';
import { computeLevel } from '../verdict/verdict';
import type { Alert, AlertRecord, AlertTarget } from './alert';
import {
  createAlert,
  findTargetRow,
  getPhoneTime,
  getTarget,
  isSameDayIn,
  listFreshRows,
  MIN_ALERT_DELAY_MS,
  type AlertContext,
} from './alert-context';

const MAX_DAILY_COUNT = 2;
export const QUIET_END_MINUTE = 7 * 60;
export const QUIET_START_MINUTE = 22 * 60;
const MAX_LEAD_TIME_MS = 3 * DAY_MS;
const MIN_WINDOW_HOUR_COUNT = 2;

/** Overlapping spans are one window, so a shift of one hour is no change. */
function isSameWindow(a: AlertTarget, b: AlertTarget): boolean {
  return a.spotId === b.spotId && a.activityId === b.activityId && !!findOverlapping([a], b);
}

/** Returns the members of `records` that announce a window and that no later one supersedes. */
function listOpenAnnouncements(records: AlertRecord[]): AlertRecord[] {
  return records.filter(
    ({ kind, target }, index) =>
      kind !== 'off' &&
      !records.slice(index + 1).some((later) => isSameWindow(later.target, target)),
  );
}

/** Returns an 'off' or 'changed' alert once most remaining hours of `target` are in no window. */
function decideLossAlert(
  { target, fetchedAt }: AlertRecord,
  fireAt: number,
  context: AlertContext,
): Alert | undefined {
  const { now, rows, pending } = context;
  const row = findTargetRow(listFreshRows(rows, fireAt), target);
  if (!row || row.fetchedAt <= fetchedAt) return undefined;
  // What a successful refresh found during the night still holds after a failed one.
  const isPending = pending.some(
    (alert) =>
      (alert.kind === 'off' || alert.kind === 'changed') && isSameWindow(alert.target, target),
  );
  if (row.hasRefreshFailed && !isPending) return undefined;

  const { days, windows, conditions } = row.plan;
  const hours = days
    .flatMap((day) => day.hours)
    .filter(({ time }) => time >= target.start && time < target.end && time + HOUR_MS > fireAt);
  const keptHours = hours.filter(({ time }) =>
    windows.some(({ start, end }) => time >= start && time < end),
  );
  if (hours.length < MIN_WINDOW_HOUR_COUNT || 2 * keptHours.length >= hours.length)
    return undefined;
  const levels = hours.map((hour) => computeLevel(hour, row.activity, conditions));
  if (levels.includes('noData')) return undefined;

  const freeWindows = listFreeWindows(row.plan, context).filter(({ end }) => end > fireAt);
  const newWindow = findOverlapping(freeWindows, target);
  // `windows` omits a window that is about to end, so close to the start any Go hour counts.
  const isImminent = target.start - now < MIN_WINDOW_HOUR_COUNT * HOUR_MS;
  if (!newWindow && isImminent && levels.includes('go')) return undefined;

  const window = newWindow ?? { start: target.start, end: target.end, hours };
  return {
    ...createAlert(newWindow ? 'changed' : 'off', fireAt, rateWindow(row, window, context), rows),
    limitingFactor: findLimitingFactor(hours, row.activity, conditions),
  };
}

function decideAppearedAlert(
  records: AlertRecord[],
  fireAt: number,
  context: AlertContext,
): Alert | undefined {
  const { now, rows } = context;
  const openTargets = listOpenAnnouncements(records)
    .map(({ target }) => target)
    .filter((target) => target.end > fireAt && findTargetRow(rows, target));

  const upcomingWindows = listFreshRows(rows, fireAt).flatMap((row) =>
    listFreeWindows(row.plan, context)
      .filter(({ start }) => start > fireAt && start - now <= MAX_LEAD_TIME_MS)
      .map((window) => rateWindow(row, window, context)),
  );
  const [best] = rankWindows(
    upcomingWindows.filter((spotWindow) => {
      const { confidence, timeZone, window } = spotWindow;
      return (
        confidence === 'likely' &&
        !records.some(({ target }) => isSameWindow(target, getTarget(spotWindow))) &&
        !openTargets.some(({ start }) => isSameDayIn(timeZone, start, window.start))
      );
    }),
  );
  return best && createAlert('appeared', fireAt, best, rows);
}

/** Returns the next change to announce at `fireAt`, after `records`. An 'off' alert has precedence. */
function decideNextChange(
  records: AlertRecord[],
  eveningAlerts: Alert[],
  fireAt: number,
  context: AlertContext,
): Alert | undefined {
  const sameDayChanges = records.filter(
    (record) => record.kind !== 'evening' && isSameDayIn(context.timeZone, record.fireAt, fireAt),
  );
  if (sameDayChanges.length >= MAX_DAILY_COUNT) return undefined;

  const [lossAlert] = listOpenAnnouncements(records)
    .flatMap((announcement) => decideLossAlert(announcement, fireAt, context) ?? [])
    .sort((a, b) => a.target.start - b.target.start);
  // New windows never use up both of a day's alerts.
  if (lossAlert || sameDayChanges.some(({ kind }) => kind === 'appeared')) return lossAlert;
  // The window of this day's evening alert counts as announced before that alert fires.
  const sameDayEvenings = eveningAlerts.filter(
    (alert) => alert.fireAt > fireAt && isSameDayIn(context.timeZone, alert.fireAt, fireAt),
  );
  return decideAppearedAlert([...records, ...sameDayEvenings], fireAt, context);
}

/** Returns the first time outside the quiet hours today, if any remains, and tomorrow. */
function listFireTimes(context: AlertContext): number[] {
  const today = Math.max(
    context.now + MIN_ALERT_DELAY_MS,
    getPhoneTime(context, 0, QUIET_END_MINUTE),
  );
  const tomorrow = getPhoneTime(context, 1, QUIET_END_MINUTE);
  return today < getPhoneTime(context, 0, QUIET_START_MINUTE) ? [today, tomorrow] : [tomorrow];
}

/** Decides today's and tomorrow's changes of plan. None repeats one of `eveningAlerts`. */
export function decideChangeAlerts(context: AlertContext, eveningAlerts: Alert[]): Alert[] {
  const alerts: Alert[] = [];
  for (const fireAt of listFireTimes(context)) {
    for (let count = 0; count < MAX_DAILY_COUNT; count++) {
      const earlierAlerts = [...eveningAlerts, ...alerts]
        .filter((alert) => alert.fireAt <= fireAt)
        .sort((a, b) => a.fireAt - b.fireAt);
      const records = [...context.delivered, ...earlierAlerts];
      const alert = decideNextChange(records, eveningAlerts, fireAt, context);
      if (!alert) break;
      alerts.push(alert);
    }
  }
  return alerts;
}
