import type { KeyValueStorage } from '@/services/key-value-storage';

import { setStorageProblem, useStorageProblems, type CollectionName } from './storage-problems';

export const DATA_KEY_PREFIX = 'data:';
export const UNREADABLE_KEY_PREFIX = 'unreadable:';

export type StorageEntry = readonly [key: string, text: string];

/** One kind of the rider's data, whatever its layout in storage. */
export interface DataStore<Value> {
  readonly name: CollectionName;
  /** Discards the value in memory and uses `storage` from now on. Never rejects. */
  load(storage: KeyValueStorage): Promise<void>;
  /** Like `load`, with the storage in use. */
  reload(): Promise<void>;
  /** Stores the changes that exist only in memory. Never rejects. */
  save(): Promise<void>;
  /** Resolves to the whole value. Rejects with a LockedStoreError if it could not be read. */
  readAll(): Promise<Value>;
  /**
   * Returns the entries that hold `value`, and throws if it is invalid. A store can have a key
   * per record, so replacing its value also requires removing the keys that are not returned.
   */
  toStorageEntries(value: Value): StorageEntry[];
}

export class LockedStoreError extends Error {
  constructor(readonly storeName: CollectionName) {
    super(`Store ${storeName} could not be read`);
  }
}

/** Runs `write` and records its outcome as a storage problem. A null `storage` is locked. */
export async function runReportedWrite(
  name: CollectionName,
  storage: KeyValueStorage | null,
  write: (storage: KeyValueStorage) => Promise<void>,
): Promise<void> {
  if (!storage) {
    setStorageProblem(name, 'locked');
    return;
  }
  try {
    await write(storage);
    if (useStorageProblems.getState()[name] === 'writeFailed') setStorageProblem(name, undefined);
  } catch {
    setStorageProblem(name, 'writeFailed');
  }
}

/** Moves an unreadable entry to a key that the app never reads or overwrites. */
export async function setEntryAside(
  storage: KeyValueStorage,
  [key, text]: StorageEntry,
): Promise<void> {
  await storage.setItem(
    `${UNREADABLE_KEY_PREFIX}${key.slice(DATA_KEY_PREFIX.length)}:${Date.now()}`,
    text,
  );
  await storage.removeItem(key);
}
