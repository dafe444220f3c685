import { createStore } from 'zustand/vanilla';

import type { PersonalData } from '@/domain/personal-data';
import type { KeyValueStorage } from '@/services/key-value-storage';

import type { StorageConnection } from './storage-connection';

export type CollectionName = keyof PersonalData;

/**
 * 'readFailed': the stored value could not be read or copied, or has a newer version, so
 * nothing is written over it.
 * 'recordReadFailed': the same for some records with their own keys. The others are written.
 * 'writeFailed': the latest change exists only in memory.
 */
export type StorageProblem = 'readFailed' | 'recordReadFailed' | 'writeFailed';

export const storageProblemStore = createStore<Partial<Record<CollectionName, StorageProblem>>>(
  () => ({}),
);

export function setStorageProblem(name: CollectionName, problem: StorageProblem | undefined): void {
  storageProblemStore.setState((state) => (state[name] === problem ? state : { [name]: problem }));
}

/**
 * Runs `write` and records its outcome. `connection` is null if the store must not be written.
 * A success replaces an earlier 'writeFailed' with `readProblem`.
 */
export async function saveCollection(
  name: CollectionName,
  connection: StorageConnection | null,
  write: (storage: KeyValueStorage) => Promise<void>,
  readProblem?: StorageProblem,
): Promise<void> {
  if (!connection) return setStorageProblem(name, 'readFailed');
  try {
    await connection.writeData(write);
    if (storageProblemStore.getState()[name] === 'writeFailed')
      setStorageProblem(name, readProblem);
  } catch (error) {
    connection.logger.logError(`Write ${name}`, error);
    setStorageProblem(name, 'writeFailed');
  }
}
