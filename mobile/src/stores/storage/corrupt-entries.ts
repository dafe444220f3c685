import { createStore } from 'zustand/vanilla';

import type { StorageConnection } from './storage-connection';
import {
  CORRUPT_KEY_PREFIX,
  DATA_KEY_PREFIX,
  NOTICE_KEY_PREFIX,
  type StorageEntry,
} from './storage-keys';
import type { CollectionName } from './storage-problems';

/** 'corrupt': nothing of the stored value was valid. 'recordCorrupt': the valid records are kept. */
type CorruptionNotice = 'corrupt' | 'recordCorrupt';

/** The notices that the rider has not dismissed. Each is also stored, so it survives a restart. */
export const corruptionNoticeStore = createStore<Partial<Record<CollectionName, CorruptionNotice>>>(
  () => ({}),
);

/** Reads in the write queue, so that it precedes each later `quarantineEntry`. Never rejects. */
export async function loadCorruptionNotices(
  connection: StorageConnection,
  names: CollectionName[],
): Promise<void> {
  corruptionNoticeStore.setState({}, true);
  await connection
    .enqueueWrite(async (storage) => {
      const entries = await storage.multiGet(names.map((name) => NOTICE_KEY_PREFIX + name));
      for (const [key, notice] of entries) {
        if (notice !== 'corrupt' && notice !== 'recordCorrupt') continue;
        corruptionNoticeStore.setState({ [key.slice(NOTICE_KEY_PREFIX.length)]: notice });
      }
    })
    .catch((error: unknown) => connection.logger.logError('Read corruption notices', error));
}

/** Copies `text` and raises `notice`, then sets `key` to `recoveredText`, or removes it without one. */
export function quarantineEntry(
  connection: StorageConnection,
  [key, text]: StorageEntry,
  options: { name: CollectionName; notice: CorruptionNotice; recoveredText?: string },
): Promise<void> {
  const { name, notice, recoveredText } = options;
  const copyKey = `${key.replace(DATA_KEY_PREFIX, CORRUPT_KEY_PREFIX)}:${Date.now()}`;
  return connection.writeData(async (storage) => {
    corruptionNoticeStore.setState({ [name]: notice });
    await storage.setItem(NOTICE_KEY_PREFIX + name, notice);
    await storage.setItem(copyKey, text);
    await (recoveredText ? storage.setItem(key, recoveredText) : storage.removeItem(key));
  });
}

/** Never rejects: after a failure, the notice returns at the next start. */
export function dismissCorruptionNotice(
  connection: StorageConnection,
  name: CollectionName,
): Promise<void> {
  corruptionNoticeStore.setState({ [name]: undefined });
  return connection
    .writeData((storage) => storage.removeItem(NOTICE_KEY_PREFIX + name))
    .catch((error: unknown) => connection.logger.logError(`Dismiss the ${name} notice`, error));
}
