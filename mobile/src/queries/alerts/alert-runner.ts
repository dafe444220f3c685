import pLimit from 'p-limit';

import type { BackgroundTask } from '@/services/background-task';
import { INITIAL_ALERT_STATUS, useAlertStatus } from '@/stores/alert-status';
import { activityCollection, settingsCollection, spotCollection } from '@/stores/collections';
import { getStorageHandle } from '@/stores/storage/storage-handle';

import type { Trigger } from '../query-options';
import { loadAlertInputs } from './alert-inputs';
import { cancelAlerts, scheduleAlerts, type RunnerContext } from './schedule-alerts';

/** Counted from the call of `runAlerts`, so it includes the wait for earlier runs. */
export const LOAD_TIMEOUT_MS = 20_000;

export function areAlertsOn({ alerts } = settingsCollection.getValue()): boolean {
  return alerts.isEveningOn || alerts.isChangeOn;
}

/** False during an import or a deletion and after a failed read, when the values are not the rider's. */
function isDataReadable(): boolean {
  if (!settingsCollection.isReadable) return false;
  // A cancellation needs only the settings, which an import can load before the spots.
  return !areAlertsOn() || (spotCollection.isReadable && activityCollection.isReadable);
}

/** Returns `runAlerts`, which needs the storage open. */
export function createAlertRunner(context: RunnerContext, backgroundTask: BackgroundTask) {
  const { runtime, notifications } = context;
  const { logger } = runtime.services;
  const enqueueRun = pLimit(1);
  const controllers = new Set<AbortController>();

  async function executeRun(trigger: Trigger, signal: AbortSignal): Promise<void> {
    if (!isDataReadable()) return;
    const { connection } = getStorageHandle();
    const isPermitted = (await notifications.getPermission()) === 'granted';
    const isActive = isPermitted && areAlertsOn();
    await backgroundTask
      .setEnabled(areAlertsOn())
      .catch((error: unknown) => logger.logError('Register the background task', error));
    const inputs = isActive ? await loadAlertInputs(runtime, trigger, signal) : null;

    // An import or a deletion since the start of the run has closed the connection.
    await connection.enqueueWrite(async () => {
      if (inputs && areAlertsOn()) {
        useAlertStatus.setState(await scheduleAlerts(context, connection, inputs));
      } else {
        await cancelAlerts(context, connection, isPermitted);
        useAlertStatus.setState(INITIAL_ALERT_STATUS, true);
      }
    });
  }

  /**
   * Makes the scheduled alerts and the task's registration match the rider's data and the
   * forecasts, after any earlier run. A 'manual' run also downloads fresh forecasts. Never rejects.
   */
  return async function runAlerts(trigger: Trigger = 'automatic'): Promise<void> {
    // A cancellation does not wait for the downloads of earlier runs.
    if (!areAlertsOn()) controllers.forEach((earlier) => earlier.abort());
    const controller = new AbortController();
    controllers.add(controller);
    const timer = setTimeout(() => controller.abort(), LOAD_TIMEOUT_MS);
    await enqueueRun(executeRun, trigger, controller.signal).catch((error: unknown) => {
      logger.logError('Run alerts', error);
      useAlertStatus.setState({ scheduled: [], failure: 'scheduling' });
    });
    clearTimeout(timer);
    controllers.delete(controller);
  };
}
