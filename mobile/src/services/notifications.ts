import type { AlertRecord, AlertTarget } from '@/domain/alerts/alert';

/** With 'undetermined' the system can still ask. With 'denied' only its settings can grant it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface ScheduledNotification extends Pick<AlertRecord, 'id' | 'fireAt' | 'target'> {
  title: string;
  body: string;
}

/** Local notifications. Nothing is pushed. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt if it can, and resolves to the resulting permission. */
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the app's page in the phone's settings. */
  openSettings(): Promise<void>;
  /** Makes `notifications` the only scheduled ones. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Removes the delivered notifications from the phone's notification list. */
  dismissDelivered(): Promise<void>;
  /** Reports each tap once, also the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: AlertTarget) => void): () => void;
}
