import type { KeyValueStorage } from '@/services/key-value-storage';

import { activityCollection } from './activities';
import { reporterCollection } from './reporter';
import { settingsCollection } from './settings';
import { spotCollection } from './spots';

export const COLLECTIONS = [
  spotCollection,
  activityCollection,
  settingsCollection,
  reporterCollection,
];

/** Loads each collection separately, so that an unreadable one leaves the others intact. */
export async function loadCollections(storage: KeyValueStorage): Promise<void> {
  await Promise.all(COLLECTIONS.map((collection) => collection.load(storage)));
}
