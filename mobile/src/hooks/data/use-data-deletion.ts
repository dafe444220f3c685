import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services/services';
import { deleteCredential } from '@/stores/ai-credential';
import { deletePersonalData } from '@/stores/personal-data';

import { getAppInstance } from '../app-instance';
import { applyPhoneUnits } from '../apply-phone-units';

/** Deletes everything that the app holds. Safe to repeat after a failure. */
export function useDataDeletion() {
  const services = useServices();
  const { files, logger, notifications, secrets } = services;
  const queryClient = useQueryClient();
  return useMutation({
    networkMode: 'always',
    async mutationFn() {
      await deleteCredential(secrets);
      await files.deleteTemporaryFiles();
      await notifications.dismissDelivered();
      logger.deleteLog();
      // Last, because it opens the tutorial, where a failure could not be shown.
      await deletePersonalData();
      queryClient.clear();
      await applyPhoneUnits();
      // Alerts are now off, so this cancels them and unregisters the task.
      await getAppInstance(services).runAlerts();
    },
    onError: (error) => logger.logError('Delete all data', error),
  });
}
