import type { KeyValueStorage } from '@/services/key-value-storage';
import type { Logger } from '@/services/logger';

import { COLLECTIONS } from '../collections';
import { loadCorruptionNotices } from './corrupt-entries';
import { createPersistentCache, type PersistentCache } from './persistent-cache';
import { StorageConnection } from './storage-connection';

let openHandle: { connection: StorageConnection; cache: PersistentCache } | null = null;

/** Undoes an interrupted import, then loads each store through a new connection. Never rejects. */
export async function openStorage(storage: KeyValueStorage, logger: Logger): Promise<void> {
  // An import that is still running must not be rolled back.
  await openHandle?.connection.waitForWrites();
  const connection = new StorageConnection(storage, logger);
  openHandle = { connection, cache: createPersistentCache(connection) };
  const names = COLLECTIONS.map(({ name }) => name);
  await Promise.all([
    loadCorruptionNotices(connection, names),
    ...COLLECTIONS.map((collection) => collection.load(connection)),
  ]);
}

export function getStorageHandle() {
  if (!openHandle) throw new Error('getStorageHandle was called before openStorage');
  return openHandle;
}

/** Returns the cache of the open storage. An import or a deletion makes it discard its writes. */
export function getPersistentCache(): PersistentCache {
  return getStorageHandle().cache;
}
