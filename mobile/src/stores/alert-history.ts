import { alertHistorySchema, EMPTY_ALERT_HISTORY, type AlertHistory } from '@/domain/alerts/alert';

import type { StorageConnection } from './storage/storage-connection';
import { ALERT_HISTORY_KEY } from './storage/storage-keys';

/** An invalid history reads as empty. Rejects if the storage cannot be read. */
export async function readAlertHistory({ storage, logger }: StorageConnection) {
  const text = await storage.getItem(ALERT_HISTORY_KEY);
  try {
    return text === null ? EMPTY_ALERT_HISTORY : alertHistorySchema.parse(JSON.parse(text));
  } catch (error) {
    logger.logError('Decode the alert history', error);
    return EMPTY_ALERT_HISTORY;
  }
}

/** Call it from a task of the connection's write queue. An empty history has no entry. */
export function writeAlertHistory({ storage }: StorageConnection, history: AlertHistory) {
  return history.delivered.length + history.scheduled.length === 0
    ? storage.removeItem(ALERT_HISTORY_KEY)
    : storage.setItem(ALERT_HISTORY_KEY, JSON.stringify(history));
}
