import type { Services } from '@/services/services';
import { getStorageHandle } from '@/stores/storage/storage-handle';

import { getAppInstance } from '../app-instance';

export const TASK_TIMEOUT_MS = 25_000;

async function refreshAlerts(services: Services): Promise<void> {
  const { loadData, runAlerts } = getAppInstance(services);
  await loadData();
  // The network monitor of a suspended app can still say offline, which a manual run ignores.
  await runAlerts('manual');
  await getStorageHandle().connection.waitForWrites();
}

/** Call it while the entry loads. */
export function defineAlertTask(services: Services): void {
  services.backgroundTask.define(
    () =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
          const error = new Error(`The task exceeded ${TASK_TIMEOUT_MS} ms`);
          services.logger.logError('Run the background task', error);
          reject(error);
        }, TASK_TIMEOUT_MS);
        refreshAlerts(services)
          .finally(() => clearTimeout(timer))
          .then(resolve, reject);
      }),
  );
}
