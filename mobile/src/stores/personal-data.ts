import type { PersonalData } from '@/domain/personal-data';
import { countUtf8Bytes } from '@/domain/text';

import {
  activityCollection,
  businessCollection,
  checklistCollection,
  COLLECTIONS,
  feedSourceCollection,
  gearCollection,
  reporterCollection,
  sessionStore,
  settingsCollection,
  spotCollection,
} from './collections';
import { useForecastSelection } from './forecast-selection';
import { encodeSession } from './session-format';
import { deleteAllEntries, replaceDataEntries } from './storage/replace-entries';
import type { StorageConnection } from './storage/storage-connection';
import { getStorageHandle, openStorage } from './storage/storage-handle';
import { CORRUPT_KEY_PREFIX, listKeys, type StorageEntry } from './storage/storage-keys';
import type { CollectionName } from './storage/storage-problems';

/** Android stores a larger value, but cannot read it back. */
const MAX_ENTRY_BYTES = 2_000_000;

export interface StoredPersonalData {
  /** Lacks the unreadable records of `unreadableNames`. Includes changes that failed to save. */
  data: PersonalData;
  unreadableNames: CollectionName[];
}

export async function readPersonalData(): Promise<StoredPersonalData> {
  const sessions = await sessionStore.readAll();
  const { hiddenReports, ownReports } = reporterCollection.getValue();
  const data = {
    spots: spotCollection.getValue(),
    activities: activityCollection.getValue(),
    gear: gearCollection.getValue(),
    sessions,
    checklists: checklistCollection.getValue(),
    businesses: businessCollection.getValue(),
    feedSources: feedSourceCollection.getValue(),
    settings: settingsCollection.getValue(),
    reporter: { hiddenReports, ownReports },
  };
  const unreadableNames = COLLECTIONS.flatMap(({ name, isReadable }) => (isReadable ? [] : name));
  return { data, unreadableNames };
}

/** Calls `listener` after a change to any collection. Returns the function that unsubscribes. */
export function subscribeToPersonalData(listener: () => void): () => void {
  const unsubscribers = COLLECTIONS.map(({ store }) => store.subscribe(listener));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** Returns the text of each corrupt entry by key, except the reporter's: it has the device tag. */
export async function readCorruptEntries(): Promise<Record<string, string | null>> {
  const { storage } = getStorageHandle().connection;
  const reporterPrefix = `${CORRUPT_KEY_PREFIX}${reporterCollection.name}:`;
  const keys = await listKeys(storage, CORRUPT_KEY_PREFIX);
  return Object.fromEntries(
    await storage.multiGet(keys.filter((key) => !key.startsWith(reporterPrefix))),
  );
}

function createStorageEntries(data: PersonalData): StorageEntry[] {
  const { deviceTag } = reporterCollection.getValue();
  const entriesByName: Record<CollectionName, StorageEntry[]> = {
    spots: [spotCollection.toStorageEntry(data.spots)],
    activities: [activityCollection.toStorageEntry(data.activities)],
    gear: [gearCollection.toStorageEntry(data.gear)],
    sessions: data.sessions.map(encodeSession),
    checklists: [checklistCollection.toStorageEntry(data.checklists)],
    businesses: [businessCollection.toStorageEntry(data.businesses)],
    feedSources: [feedSourceCollection.toStorageEntry(data.feedSources)],
    settings: [settingsCollection.toStorageEntry(data.settings)],
    reporter: [reporterCollection.toStorageEntry({ ...data.reporter, deviceTag })],
  };
  return Object.values(entriesByName).flat();
}

/** Opens a new connection after `write`, so that requests in flight cannot store stale data. */
async function writeAndReopen(write: (connection: StorageConnection) => Promise<void>) {
  const { connection } = getStorageHandle();
  await connection.closeAfterWrite(() => write(connection));
  await openStorage(connection.storage, connection.logger);
  useForecastSelection.setState(useForecastSelection.getInitialState(), true);
}

/** Stores all of `data`, or rejects and changes nothing. Keeps the device tag. */
export async function replacePersonalData(data: PersonalData): Promise<void> {
  const entries = createStorageEntries(data);
  const oversizedEntry = entries.find(
    ([key, text]) => countUtf8Bytes(key + text) > MAX_ENTRY_BYTES,
  );
  if (oversizedEntry) throw new RangeError(`${oversizedEntry[0]} exceeds ${MAX_ENTRY_BYTES} bytes`);
  await writeAndReopen((connection) => replaceDataEntries(connection, entries));
}

/** Removes every key of the app, and returns each store to its first-run value. */
export function deletePersonalData(): Promise<void> {
  return writeAndReopen(deleteAllEntries);
}
