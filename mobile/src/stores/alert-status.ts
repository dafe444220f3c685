import { create } from 'zustand';

import type { ScheduledNotification } from '@/services/notifications';

export interface AlertStatus {
  /** When the alerts were last decided, in epoch milliseconds. Null before the first run. */
  checkedAt: number | null;
  /** Soonest first. */
  scheduled: ScheduledNotification[];
  /** Of the last run: a favourite's forecast was not refreshed, or nothing could be scheduled. */
  failure: 'forecast' | 'scheduling' | null;
}

export const INITIAL_ALERT_STATUS: AlertStatus = { checkedAt: null, scheduled: [], failure: null };

/** The result of the last run, which only the alert runner sets. */
export const useAlertStatus = create<AlertStatus>(() => INITIAL_ALERT_STATUS);
