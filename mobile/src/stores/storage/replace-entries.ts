import { splitIntoChunks } from '@/lib/chunk';
import type { KeyValueStorage } from '@/services/key-value-storage';

import { readBatch } from './read-batch';
import type { StorageConnection } from './storage-connection';
import {
  ALERT_HISTORY_KEY,
  CACHE_KEY_PREFIX,
  CORRUPT_KEY_PREFIX,
  DATA_KEY_PREFIX,
  listKeys,
  NOTICE_KEY_PREFIX,
  type StorageEntry,
} from './storage-keys';

/** Exists from the first change of a replacement to its last. */
const ROLLBACK_MARKER_KEY = 'rollback-pending';
/** Followed by a data key, it holds the text that the key had before the replacement. */
const ROLLBACK_KEY_PREFIX = 'rollback:';
/** The rollback text of a key that did not exist. */
const ABSENT = 'absent';
const BATCH_SIZE = 200;

/** `errorsByKey` has the keys that could not be read. */
async function readEntries(storage: KeyValueStorage, prefix: string) {
  const entries = new Map<string, string>();
  const errorsByKey = new Map<string, unknown>();
  const recordError = (key: string, error: unknown) => errorsByKey.set(key, error);
  for (const keys of splitIntoChunks(await listKeys(storage, prefix), BATCH_SIZE)) {
    for (const [key, text] of await readBatch(storage, keys, recordError)) {
      if (text !== null) entries.set(key, text);
    }
  }
  return { entries, errorsByKey };
}

/** Removes the keys whose text is ABSENT, which frees space, then writes the others. */
async function applyChanges(storage: KeyValueStorage, changes: StorageEntry[]): Promise<void> {
  const removedKeys = changes.filter(([, text]) => text === ABSENT).map(([key]) => key);
  await storage.multiRemove(removedKeys);
  const writtenEntries = changes.filter(([, text]) => text !== ABSENT);
  for (const batch of splitIntoChunks(writtenEntries, BATCH_SIZE)) await storage.multiSet(batch);
}

async function removeRollbackEntries(storage: KeyValueStorage): Promise<void> {
  await storage.multiRemove(await listKeys(storage, ROLLBACK_KEY_PREFIX));
}

/** Without the marker, rollback entries are ignored, so a failure here only wastes space. */
function reclaimRollbackSpace({ storage, logger }: StorageConnection): Promise<void> {
  return removeRollbackEntries(storage).catch((error: unknown) =>
    logger.logError('Remove rollback entries', error),
  );
}

/** The previous data stays in the rollback entries until a later rollback succeeds. */
export class RollbackError extends Error {}

/** Undoes a replacement that failed or was interrupted, if there is one. Safe to repeat. */
export async function rollBackReplacement(connection: StorageConnection): Promise<void> {
  const { storage } = connection;
  try {
    if ((await storage.getItem(ROLLBACK_MARKER_KEY)) === null) return;
    const current = await readEntries(storage, DATA_KEY_PREFIX);
    const previous = await readEntries(storage, ROLLBACK_KEY_PREFIX);
    if (previous.errorsByKey.size > 0) throw [...previous.errorsByKey.values()][0];
    const changes = [...previous.entries]
      .map(([key, text]): StorageEntry => [key.slice(ROLLBACK_KEY_PREFIX.length), text])
      .filter(
        ([key, text]) =>
          current.errorsByKey.has(key) || text !== (current.entries.get(key) ?? ABSENT),
      );
    await applyChanges(storage, changes);
    await storage.removeItem(ROLLBACK_MARKER_KEY);
  } catch (cause) {
    throw new RollbackError('Rollback of the data entries failed', { cause });
  }
  await reclaimRollbackSpace(connection);
}

/**
 * Makes `entries` the only data entries, or rejects and leaves the previous ones. multiSet is not
 * a transaction on iOS and the app can be killed, so the previous texts are first copied to storage.
 * An unreadable entry cannot be copied, so it changes last.
 */
export async function replaceDataEntries(
  connection: StorageConnection,
  entries: StorageEntry[],
): Promise<void> {
  const { storage } = connection;
  await rollBackReplacement(connection);
  await removeRollbackEntries(storage);
  const { entries: previousEntries, errorsByKey } = await readEntries(storage, DATA_KEY_PREFIX);
  const nextEntries = new Map(entries);
  const getPreviousText = (key: string) => previousEntries.get(key) ?? ABSENT;
  const getNextEntry = (key: string): StorageEntry => [key, nextEntries.get(key) ?? ABSENT];
  const changes = [...new Set([...previousEntries.keys(), ...nextEntries.keys()])]
    .map(getNextEntry)
    .filter(([key, text]) => !errorsByKey.has(key) && text !== getPreviousText(key));

  try {
    for (const batch of splitIntoChunks(changes, BATCH_SIZE)) {
      await storage.multiSet(
        batch.map(([key]) => [ROLLBACK_KEY_PREFIX + key, getPreviousText(key)]),
      );
    }
    await storage.setItem(ROLLBACK_MARKER_KEY, 'true');
    await applyChanges(storage, changes);
    await applyChanges(storage, [...errorsByKey.keys()].map(getNextEntry));
    await storage.removeItem(ROLLBACK_MARKER_KEY);
  } catch (error) {
    // A RollbackError would otherwise hide `error`.
    connection.logger.logError('Replace data entries', error);
    await rollBackReplacement(connection);
    await reclaimRollbackSpace(connection);
    throw error;
  }
  await reclaimRollbackSpace(connection);
}

export async function deleteAllEntries({ storage }: StorageConnection): Promise<void> {
  const prefixes = [
    DATA_KEY_PREFIX,
    CORRUPT_KEY_PREFIX,
    NOTICE_KEY_PREFIX,
    CACHE_KEY_PREFIX,
    ROLLBACK_KEY_PREFIX,
  ];
  await storage.multiRemove([
    ROLLBACK_MARKER_KEY,
    ALERT_HISTORY_KEY,
    ...(await listKeys(storage, ...prefixes)),
  ]);
}
