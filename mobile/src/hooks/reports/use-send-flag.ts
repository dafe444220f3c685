import { useServices } from '@/services/services';
import { useUnsentFlagIds } from '@/stores/unsent-flags';

/** Returns a function that sends a flag once, and lists a failed one in `useUnsentFlagIds`. */
export function useSendFlag(): (reportId: string) => Promise<void> {
  const { reports, logger } = useServices();
  return (reportId) =>
    reports.flagReport(reportId).catch((error: unknown) => {
      logger.logError('Flag report', error);
      useUnsentFlagIds.setState((ids) => [...ids, reportId], true);
    });
}
