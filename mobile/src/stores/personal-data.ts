import type { PersonalData } from '@/domain/personal-data';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { countUtf8Bytes } from '@/domain/text';

import { activityCollection } from './activities';
import { businessCollection } from './businesses';
import { checklistCollection } from './checklists';
import {
  DATA_KEY_PREFIX,
  LockedStoreError,
  UNREADABLE_KEY_PREFIX,
  type DataStore,
  type StorageEntry,
} from './storage/data-store';
import { feedSourceCollection } from './feed-sources';
import { useForecastSelection } from './forecast-selection';
import { CACHE_KEY_PREFIX } from './storage/persistent-cache';
import {
  replaceDataEntries,
  ROLLBACK_KEY_PREFIX,
  ROLLBACK_MARKER_KEY,
} from './storage/replace-entries';
import { reporterCollection } from './reporter';
import { sessionStore } from './sessions';
import { settingsCollection } from './settings';
import { spotCollection } from './spots';
import { getStorageHandle } from './storage/storage-handle';
import { listKeys } from './storage/storage-keys';
import type { CollectionName } from './storage/storage-problems';

/** Android stores a larger value, but cannot read it back. */
const MAX_ENTRY_BYTES = 2_000_000;

export interface StoredPersonalData {
  /** Lacks the unreadable records of `lockedNames`. Includes changes that failed to save. */
  data: PersonalData;
  lockedNames: CollectionName[];
}

export async function readPersonalData(): Promise<StoredPersonalData> {
  const lockedNames: CollectionName[] = [];
  function readStore<Value>(store: DataStore<Value>, emptyValue: Value): Promise<Value> {
    return store.readAll().catch((error: unknown) => {
      if (!(error instanceof LockedStoreError)) throw error;
      lockedNames.push(store.name);
      return emptyValue;
    });
  }
  const { hiddenReports, ownReports } = await readStore(
    reporterCollection,
    reporterCollection.getValue(),
  );
  await sessionStore.ensureRead();
  const data = {
    spots: await readStore(spotCollection, []),
    activities: await readStore(activityCollection, []),
    // A locked log still holds the sessions that could be read.
    sessions: await readStore(sessionStore, sessionStore.store.getState().sessions),
    checklists: await readStore(checklistCollection, []),
    businesses: await readStore(businessCollection, []),
    feedSources: await readStore(feedSourceCollection, []),
    settings: await readStore(settingsCollection, DEFAULT_SETTINGS),
    reporter: { hiddenReports, ownReports },
  };
  return { data, lockedNames };
}

/** Returns the text of each unreadable copy by key, except the reporter's: it has the device tag. */
export async function readSetAsideEntries(): Promise<Record<string, string | null>> {
  const storage = getStorageHandle();
  const reporterPrefix = `${UNREADABLE_KEY_PREFIX}${reporterCollection.name}:`;
  const keys = await listKeys(storage, [UNREADABLE_KEY_PREFIX]);
  return Object.fromEntries(
    await storage.multiGet(keys.filter((key) => !key.startsWith(reporterPrefix))),
  );
}

function createStorageEntries(data: PersonalData): StorageEntry[] {
  const { deviceTag } = reporterCollection.getValue();
  const entriesByName: Record<CollectionName, StorageEntry[]> = {
    spots: spotCollection.toStorageEntries(data.spots),
    activities: activityCollection.toStorageEntries(data.activities),
    sessions: sessionStore.toStorageEntries(data.sessions),
    checklists: checklistCollection.toStorageEntries(data.checklists),
    businesses: businessCollection.toStorageEntries(data.businesses),
    feedSources: feedSourceCollection.toStorageEntries(data.feedSources),
    settings: settingsCollection.toStorageEntries(data.settings),
    reporter: reporterCollection.toStorageEntries({ ...data.reporter, deviceTag }),
  };
  return Object.values(entriesByName).flat();
}

function resetForecastSelection(): void {
  useForecastSelection.setState(useForecastSelection.getInitialState(), true);
}

/** Stores all of `data`, or rejects and changes nothing. Keeps the device tag. */
export async function replacePersonalData(data: PersonalData): Promise<void> {
  const entries = createStorageEntries(data);
  const oversizedEntry = entries.find(
    ([key, text]) => countUtf8Bytes(key + text) > MAX_ENTRY_BYTES,
  );
  if (oversizedEntry) throw new RangeError(`${oversizedEntry[0]} exceeds ${MAX_ENTRY_BYTES} bytes`);
  await getStorageHandle().rewrite((storage) => replaceDataEntries(storage, entries));
  resetForecastSelection();
}

/** Removes every key of the app, and returns each store to its first-run value. */
export async function deletePersonalData(): Promise<void> {
  await getStorageHandle().rewrite(async (storage) => {
    const keys = await listKeys(storage, [
      DATA_KEY_PREFIX,
      UNREADABLE_KEY_PREFIX,
      CACHE_KEY_PREFIX,
      ROLLBACK_KEY_PREFIX,
    ]);
    await storage.multiRemove([ROLLBACK_MARKER_KEY, ...keys]);
  });
  resetForecastSelection();
}
