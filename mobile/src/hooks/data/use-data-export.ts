import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';

import { MAX_EXPORT_BYTES } from '@/domain/personal-data';
import { countUtf8Bytes } from '@/domain/text';
import { useServices } from '@/services/services';
import { encodeExportFile } from '@/stores/export-file';
import { readPersonalData, readCorruptEntries } from '@/stores/personal-data';
import type { CollectionName } from '@/stores/storage/storage-problems';

interface ExportWarnings {
  unreadableNames: CollectionName[];
  isTooLargeToImport: boolean;
}

/** Shares the export file. If there are warnings, it returns them instead, unless accepted. */
export function useDataExport() {
  const { files, logger } = useServices();
  return useMutation({
    networkMode: 'always',
    async mutationFn(options: { acceptsWarnings: boolean }): Promise<ExportWarnings | null> {
      const now = new Date();
      const { data, unreadableNames } = await readPersonalData();
      const corruptEntries = await readCorruptEntries();
      const json = encodeExportFile({ exportedAt: now.toISOString(), data, corruptEntries });
      const isTooLargeToImport = countUtf8Bytes(json) > MAX_EXPORT_BYTES;
      const hasWarnings = unreadableNames.length > 0 || isTooLargeToImport;
      if (hasWarnings && !options.acceptsWarnings) {
        return { unreadableNames, isTooLargeToImport };
      }
      await files.shareJsonFile(`shorecall-${format(now, 'yyyy-MM-dd-HHmm')}.json`, json);
      return null;
    },
    onError: (error) => logger.logError('Export data', error),
  });
}
