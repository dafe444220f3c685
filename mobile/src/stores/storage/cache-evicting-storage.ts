import { createSerialExecutor } from '@/lib/serial-executor';
import type { KeyValueStorage } from '@/services/key-value-storage';

import { CACHE_KEY_PREFIX } from './persistent-cache';
import { listKeys } from './storage-keys';

/** Wraps `storage` for the rider's data: a write that fails evicts the cache and is retried once. */
export function createCacheEvictingStorage(storage: KeyValueStorage): KeyValueStorage {
  // Writes run one at a time, so that a retry cannot overwrite a later value.
  const enqueueWrite = createSerialExecutor();

  async function writeWithEviction(write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch (error) {
      const cacheKeys = await listKeys(storage, [CACHE_KEY_PREFIX]);
      if (cacheKeys.length === 0) throw error;
      await storage.multiRemove(cacheKeys);
      await write();
    }
  }

  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    multiGet: (keys) => storage.multiGet(keys),
    setItem: (key, value) =>
      enqueueWrite(() => writeWithEviction(() => storage.setItem(key, value))),
    multiSet: (entries) => enqueueWrite(() => writeWithEviction(() => storage.multiSet(entries))),
    removeItem: (key) => enqueueWrite(() => storage.removeItem(key)),
    multiRemove: (keys) => enqueueWrite(() => storage.multiRemove(keys)),
  };
}
