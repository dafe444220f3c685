import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { alertTargetSchema } from '@/domain/alerts/alert';
import { i18n } from '@/lib/i18n';
import type { NotificationPermission, Notifications } from '@/services/notifications';

const CHANNEL_ID = 'alerts';
/** iOS keeps at most 64 pending notifications. */
const MAX_SCHEDULED_COUNT = 60;
/** iOS truncates a trigger's date to seconds, and throws unless the result is in the future. */
const MIN_TRIGGER_DELAY_MS = 3000;

// Without a handler, a notification that fires in the foreground is discarded.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toPermission(status: NotificationPermissionsStatus): NotificationPermission {
  if (status.status === PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports `granted` with a denied status when notifications are off in its settings.
  return status.canAskAgain && !status.granted ? 'undetermined' : 'denied';
}

/** Creates the channel, or renames it in the current language. */
async function updateChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('alertChannel'),
    importance: AndroidImportance.DEFAULT,
  });
}

async function listScheduledIds(): Promise<string[]> {
  return (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
}

export const notifications: Notifications = {
  getPermission: async () => toPermission(await getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await updateChannel();
    return toPermission(
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  openSettings: () => Linking.openSettings(),

  async replaceScheduled(requested) {
    const kept = [...requested].sort((a, b) => a.fireAt - b.fireAt).slice(0, MAX_SCHEDULED_COUNT);
    // A kept id is overwritten, so that an interruption cannot leave it cancelled.
    for (const scheduledId of await listScheduledIds()) {
      if (kept.every(({ id }) => id !== scheduledId)) {
        await cancelScheduledNotificationAsync(scheduledId);
      }
    }
    if (kept.length > 0) await updateChannel();
    for (const { id, title, body, fireAt, target } of kept) {
      const date = Math.max(fireAt, Date.now() + MIN_TRIGGER_DELAY_MS);
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: target, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      });
    }
  },

  listScheduledIds,
  dismissDelivered: () => dismissAllNotificationsAsync(),

  subscribeToTaps(listener) {
    let lastId: string | undefined;
    function handleResponse(response: NotificationResponse | null): void {
      if (!response) return;
      clearLastNotificationResponse();
      const { date, request } = response.notification;
      // The tap that launched the app can arrive both as the last response and as an event.
      const id = `${request.identifier}:${date}`;
      const target = alertTargetSchema.safeParse(request.content.data).data;
      if (target && id !== lastId) listener(target);
      lastId = id;
    }
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    handleResponse(getLastNotificationResponse());
    return () => subscription.remove();
  },
};
