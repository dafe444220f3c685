import type { TFunction } from 'i18next';

import type { Alert } from '@/domain/alerts/alert';
import { decideAlerts } from '@/domain/alerts/decide-alerts';
import { formatAlert } from '@/lib/alerts/alert-text';
import type { Formatter } from '@/lib/formatter';
import type { Notifications, ScheduledNotification } from '@/services/notifications';
import { readAlertHistory, writeAlertHistory } from '@/stores/alert-history';
import type { AlertStatus } from '@/stores/alert-status';
import { gearCollection, settingsCollection } from '@/stores/collections';
import type { StorageConnection } from '@/stores/storage/storage-connection';

import type { Runtime } from '../runtime';
import { selectSpotTide } from '../tides';
import { selectAlertRows, type AlertInputs } from './alert-inputs';

export interface RunnerContext {
  runtime: Runtime;
  notifications: Notifications;
  /** Applies the rider's current language and units. */
  applyLocale(): { t: TFunction; formatter: Formatter };
}

/**
 * Decides the alerts, schedules them and stores the history. Like `cancelAlerts`, it must run in
 * the write queue of `connection`, so that an import or a deletion precedes or follows all of it.
 */
export async function scheduleAlerts(
  { runtime, notifications, applyLocale }: RunnerContext,
  connection: StorageConnection,
  { readResource, modelsBySpotId }: AlertInputs,
): Promise<AlertStatus> {
  const previousHistory = await readAlertHistory(connection);
  const rows = selectAlertRows(runtime, readResource, Date.now());
  const scheduledIds = await notifications.listScheduledIds();
  const { alerts: settings, freeHours } = settingsCollection.getValue();
  const now = Date.now();
  const { alerts, history } = decideAlerts({
    rows,
    settings,
    freeHours,
    modelsBySpotId,
    history: previousHistory,
    scheduledIds,
    now,
  });

  const textOptions = { ...applyLocale(), gear: gearCollection.getValue() };
  function createNotification(alert: Alert): ScheduledNotification {
    const { id, fireAt, target, spotWindow } = alert;
    const forecast = rows.find(({ spot }) => spot.id === target.spotId)?.forecast;
    const tide = selectSpotTide(runtime, readResource, spotWindow.spot, forecast, now);
    return { id, fireAt, target, ...formatAlert(alert, { ...textOptions, tide }) };
  }
  const scheduled = alerts.map(createNotification);

  try {
    await notifications.replaceScheduled(scheduled);
    await writeAlertHistory(connection, history);
  } catch (error) {
    // An alert that the history lacks would be announced again by every run.
    await notifications.replaceScheduled([]);
    await writeAlertHistory(connection, { ...history, scheduled: [] });
    throw error;
  }
  const hasRefreshFailed = rows.some((row) => row.hasRefreshFailed);
  return { checkedAt: now, scheduled, failure: hasRefreshFailed ? 'forecast' : null };
}

/** With `isPermitted`, an alert that has left the system's schedule is recorded as delivered. */
export async function cancelAlerts(
  { notifications }: RunnerContext,
  connection: StorageConnection,
  isPermitted: boolean,
): Promise<void> {
  const scheduledIds = await notifications.listScheduledIds();
  await notifications.replaceScheduled([]);
  const { delivered, scheduled } = await readAlertHistory(connection);
  if (scheduled.length === 0) return;
  const fired = isPermitted ? scheduled.filter(({ id }) => !scheduledIds.includes(id)) : [];
  await writeAlertHistory(connection, { delivered: [...delivered, ...fired], scheduled: [] });
}
