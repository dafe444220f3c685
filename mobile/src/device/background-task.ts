import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '@/services/background-task';

/** The system stores the registration under this name, across upgrades. */
const TASK_NAME = 'refresh-alerts';
const MIN_INTERVAL_MINUTES = 180;

export const backgroundTask: BackgroundTask = {
  define(run) {
    defineTask(TASK_NAME, () =>
      run().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  isAvailable: async () => (await getStatusAsync()) === BackgroundTaskStatus.Available,
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
