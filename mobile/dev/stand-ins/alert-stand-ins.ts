import AsyncStorage from '@react-native-async-storage/async-storage';

import { createManualBackgroundTask } from '../../test/fakes/manual-background-task';
import { createMemoryNotifications } from '../../test/fakes/memory-notifications';
import { DEV_NOTIFICATIONS_KEY } from '../dev-state';

export const notificationsStandIn = createMemoryNotifications();
export const backgroundTaskStandIn = createManualBackgroundTask();

/** Restores the stand-in's state and stores each change, as a phone keeps it across launches. */
export async function persistNotificationsStandIn(): Promise<void> {
  const { store } = notificationsStandIn;
  store.setState(JSON.parse((await AsyncStorage.getItem(DEV_NOTIFICATIONS_KEY)) ?? '{}'));
  store.subscribe((state) => AsyncStorage.setItem(DEV_NOTIFICATIONS_KEY, JSON.stringify(state)));
}
