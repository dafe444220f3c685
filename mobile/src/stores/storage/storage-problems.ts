import { create } from 'zustand';

export type CollectionName =
  | 'spots'
  | 'activities'
  | 'checklists'
  | 'businesses'
  | 'feedSources'
  | 'settings'
  | 'reporter'
  | 'sessions';

/**
 * 'setAside': the stored value was invalid; a copy is kept and the collection starts empty.
 * 'recordSetAside': the same for some records of the collection; the others are intact.
 * 'locked': the stored value could not be read or copied, or is from a newer release, so
 * nothing is written over it.
 * 'writeFailed': the latest change exists only in memory.
 */
export type StorageProblem = 'setAside' | 'recordSetAside' | 'locked' | 'writeFailed';

export const useStorageProblems = create<Partial<Record<CollectionName, StorageProblem>>>(
  () => ({}),
);

export function setStorageProblem(name: CollectionName, problem: StorageProblem | undefined): void {
  useStorageProblems.setState({ [name]: problem });
}
