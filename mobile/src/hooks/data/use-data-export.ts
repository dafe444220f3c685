import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';

import { MAX_EXPORT_BYTES } from '@/domain/personal-data';
import { countUtf8Bytes } from '@/domain/text';
import { useServices } from '@/services/services';
import { encodeExportFile } from '@/stores/export-file';
import { readPersonalData, readSetAsideEntries } from '@/stores/personal-data';
import type { CollectionName } from '@/stores/storage/storage-problems';

export interface ExportWarnings {
  lockedNames: CollectionName[];
  isTooLargeToImport: boolean;
}

/** Shares the export file. If there are warnings, it returns them instead, unless accepted. */
export function useDataExport() {
  const { files } = useServices();
  return useMutation({
    networkMode: 'always',
    async mutationFn(options: { acceptsWarnings: boolean }): Promise<ExportWarnings | null> {
      const now = new Date();
      const { data, lockedNames } = await readPersonalData();
      const setAside = await readSetAsideEntries();
      const json = encodeExportFile({ exportedAt: now.toISOString(), data, setAside });
      const isTooLargeToImport = countUtf8Bytes(json) > MAX_EXPORT_BYTES;
      const hasWarnings = lockedNames.length > 0 || isTooLargeToImport;
      if (hasWarnings && !options.acceptsWarnings) {
        return { lockedNames, isTooLargeToImport };
      }
      await files.shareJsonFile(`shorecall-${format(now, 'yyyy-MM-dd-HHmm')}.json`, json);
      return null;
    },
  });
}
