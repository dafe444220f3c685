import type { KeyValueStorage } from '@/services/key-value-storage';

import { activityCollection } from './activities';
import { businessCollection } from './businesses';
import { checklistCollection } from './checklists';
import { feedSourceCollection } from './feed-sources';
import { reporterCollection } from './reporter';
import { sessionStore } from './sessions';
import { settingsCollection } from './settings';
import { spotCollection } from './spots';

export const COLLECTIONS = [
  spotCollection,
  activityCollection,
  checklistCollection,
  businessCollection,
  feedSourceCollection,
  settingsCollection,
  reporterCollection,
  sessionStore,
];

/** Loads each collection separately, so that an unreadable one leaves the others intact. */
export async function loadCollections(storage: KeyValueStorage): Promise<void> {
  await Promise.all(COLLECTIONS.map((collection) => collection.load(storage)));
}
