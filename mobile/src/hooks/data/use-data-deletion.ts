import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services/services';
import { deletePersonalData } from '@/stores/personal-data';

import { applyPhoneUnits } from '../apply-phone-units';

/** Deletes everything that the app holds. Safe to repeat after a failure. */
export function useDataDeletion() {
  const { files, logger, secrets } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    networkMode: 'always',
    async mutationFn() {
      await secrets.deleteCredential();
      await files.deleteTemporaryFiles();
      logger.deleteLog();
      // Last, because it opens the tutorial, where a failure could not be shown.
      await deletePersonalData();
      queryClient.clear();
      await applyPhoneUnits();
    },
    onError: (error) => logger.logError('Delete all data', error),
  });
}
