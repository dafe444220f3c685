import type { Services } from '@/services/services';
import { decodeExportFile, encodeExportFile } from '@/stores/export-file';
import { replacePersonalData } from '@/stores/personal-data';
import { openStorage } from '@/stores/storage/storage-handle';
import type { StorageEntry } from '@/stores/storage/storage-keys';

import { createMemoryFileExchange } from '../fakes/memory-file-exchange';
import { createMemoryLogger } from '../fakes/memory-logger';
import { createMemoryStorage } from '../fakes/memory-storage';
import { buildPersonalData } from './personal-data-builders';
import { renderApp } from './render-app';

export const STORED = buildPersonalData();
export const IMPORTED = buildPersonalData({ spots: [], sessions: [] });
export const IMPORTED_JSON = encodeExportFile({
  exportedAt: '2026-06-01T10:00:00.000Z',
  data: IMPORTED,
});

export interface DataScreenOptions {
  url?: string;
  pickedText?: string;
  /** Replaces entries of the stored data. */
  entries?: StorageEntry[];
  services?: Partial<Services>;
}

export async function openDataScreen({
  url = '/more/data',
  pickedText,
  entries = [],
  services,
}: DataScreenOptions) {
  const storage = createMemoryStorage();
  await openStorage(storage, createMemoryLogger());
  await replacePersonalData(STORED);
  await storage.multiSet(entries);
  const files = createMemoryFileExchange(pickedText);
  const logger = createMemoryLogger();
  await renderApp({ url, services: { storage, files, logger, ...services } });
  const readExport = () => decodeExportFile(Buffer.from(files.sharedFiles[0]?.json ?? '')).data;
  return { storage, files, logger, readExport };
}
