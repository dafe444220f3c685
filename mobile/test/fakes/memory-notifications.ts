import { createStore, type StoreApi } from 'zustand';

import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@/services/notifications';

export interface NotificationsState {
  permission: NotificationPermission;
  /** The rider's answer to the system's prompt. */
  promptAnswer: NotificationPermission;
  scheduled: ScheduledNotification[];
  delivered: ScheduledNotification[];
  settingsOpenCount: number;
}

const DEFAULT_NOTIFICATIONS_STATE: NotificationsState = {
  permission: 'undetermined',
  promptAnswer: 'granted',
  scheduled: [],
  delivered: [],
  settingsOpenCount: 0,
};

interface MemoryNotifications extends Notifications {
  store: StoreApi<NotificationsState>;
  /** Moves the notification `id` from the scheduled ones to the delivered ones. */
  deliver(id: string): void;
  /** Without a subscriber, the tap is kept for the next one, as on a cold start. */
  tap(target: ScheduledNotification['target']): void;
}

export function createMemoryNotifications(
  initialState: Partial<NotificationsState> = {},
): MemoryNotifications {
  const store = createStore(() => ({ ...DEFAULT_NOTIFICATIONS_STATE, ...initialState }));
  let tapListener: ((target: ScheduledNotification['target']) => void) | null = null;
  let pendingTap: ScheduledNotification['target'] | null = null;
  return {
    store,
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const { permission, promptAnswer } = store.getState();
      if (permission === 'undetermined') store.setState({ permission: promptAnswer });
      return store.getState().permission;
    },
    openSettings: async () =>
      store.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 })),
    replaceScheduled: async (scheduled) => store.setState({ scheduled }),
    listScheduledIds: async () => store.getState().scheduled.map(({ id }) => id),
    dismissDelivered: async () => store.setState({ delivered: [] }),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingTap) listener(pendingTap);
      pendingTap = null;
      return () => {
        tapListener = null;
      };
    },
    deliver(id) {
      store.setState(({ scheduled, delivered }) => ({
        scheduled: scheduled.filter((item) => item.id !== id),
        delivered: [...delivered, ...scheduled.filter((item) => item.id === id)],
      }));
    },
    tap(target) {
      if (tapListener) tapListener(target);
      else pendingTap = target;
    },
  };
}
