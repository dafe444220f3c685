import { create } from 'zustand';

import { createSerialExecutor } from '@/lib/serial-executor';
import type { KeyValueStorage } from '@/services/key-value-storage';

import { createCacheEvictingStorage } from './cache-evicting-storage';
import { loadCollections } from '../collections';
import { createPersistentCache, type PersistentCache } from './persistent-cache';
import { rollBackReplacement, RollbackError } from './replace-entries';

type StorageTask = (storage: KeyValueStorage) => Promise<void>;

/** The access to storage of the stores and the cache. Once closed, it discards every write. */
export interface StorageHandle extends KeyValueStorage {
  /**
   * Runs `task` while no other write does. If it succeeds, closes this handle and loads the stores
   * through a new one, so that work still in progress cannot write the previous data back.
   */
  rewrite(task: StorageTask): Promise<void>;
}

/** Null until the first load. */
export const useStorageHandle = create<StorageHandle | null>(() => null);

let persistentCache: PersistentCache | null = null;

function createStorageHandle(storage: KeyValueStorage): StorageHandle {
  const enqueueTask = createSerialExecutor();
  let isClosed = false;
  let isRollbackPending = false;

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    return enqueueTask(async () => {
      if (isClosed) return;
      // A later rollback would undo this write.
      if (isRollbackPending) await rollBackReplacement(storage);
      isRollbackPending = false;
      await write();
    });
  }

  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    multiGet: (keys) => storage.multiGet(keys),
    setItem: (key, value) => enqueueWrite(() => storage.setItem(key, value)),
    multiSet: (entries) => enqueueWrite(() => storage.multiSet(entries)),
    removeItem: (key) => enqueueWrite(() => storage.removeItem(key)),
    multiRemove: (keys) => enqueueWrite(() => storage.multiRemove(keys)),
    rewrite: (task) =>
      enqueueTask(async () => {
        if (isClosed) throw new Error('rewrite was called on a closed storage handle');
        try {
          await task(createCacheEvictingStorage(storage));
        } catch (error) {
          if (error instanceof RollbackError) isRollbackPending = true;
          throw error;
        }
        isClosed = true;
      }).then(() => openStorage(storage)),
  };
}

/** Rejects every read, which locks every store. */
function createUnreadableStorage(storage: KeyValueStorage, error: unknown): KeyValueStorage {
  const rejectRead = () => Promise.reject(error);
  return { ...storage, getItem: rejectRead, getAllKeys: rejectRead, multiGet: rejectRead };
}

/** Undoes an interrupted import, then loads the stores through a new handle. Never rejects. */
export async function openStorage(storage: KeyValueStorage): Promise<void> {
  const handle = createStorageHandle(storage);
  const dataStorage = createCacheEvictingStorage(handle);
  await rollBackReplacement(dataStorage).then(
    () => loadCollections(dataStorage),
    (error: unknown) => loadCollections(createUnreadableStorage(dataStorage, error)),
  );
  persistentCache = createPersistentCache(handle);
  useStorageHandle.setState(handle, true);
}

export function getStorageHandle(): StorageHandle {
  const handle = useStorageHandle.getState();
  if (!handle) throw new Error('getStorageHandle was called before openStorage resolved');
  return handle;
}

/** Returns the cache of the open storage. An import or a deletion makes it discard its writes. */
export function getPersistentCache(): PersistentCache {
  if (!persistentCache)
    throw new Error('getPersistentCache was called before openStorage resolved');
  return persistentCache;
}
