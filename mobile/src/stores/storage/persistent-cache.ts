import * as z from 'zod';

import { countUtf8Bytes } from '@/domain/text';

import type { StorageConnection } from './storage-connection';
import { CACHE_KEY_PREFIX, listKeys } from './storage-keys';

/** Holds Mixed, the sea, the shore and the gauges of 100 spots. */
export const MAX_CACHE_BYTES = 4 * 1024 * 1024;

/** Entries with this key prefix have their own size limit, and evict only each other. */
export const NEWS_KEY_PREFIX = 'news:';
const MAX_NEWS_CACHE_BYTES = 4 * 1024 * 1024;

/** Holds each entry's size, oldest write first, so that eviction reads no entries. */
const INDEX_KEY = 'cache:index';

const indexSchema = z.array(z.tuple([z.string(), z.number()]));
type CacheIndex = z.infer<typeof indexSchema>;
const envelopeSchema = z.object({
  version: z.int(),
  fetchedAt: z.number(),
  value: z.unknown().nonoptional(),
});

export interface CacheEntry<Value> {
  value: Value;
  /** When `value` was downloaded, in epoch milliseconds. */
  fetchedAt: number;
}

export interface CacheEntryDefinition<Value> {
  key: string;
  /** Increment when the meaning of `schema` changes. An entry of another version is a miss. */
  version: number;
  schema: z.ZodType<Value>;
}

/** Storage for data that can be downloaded again. */
export interface PersistentCache {
  /** Resolves to null for an entry that is absent, unreadable or invalid. */
  read<Value>(definition: CacheEntryDefinition<Value>): Promise<CacheEntry<Value> | null>;
  /** Stores `entry`, evicting the oldest writes if needed. Resolves to false if it was not stored. */
  write<Value>(definition: CacheEntryDefinition<Value>, entry: CacheEntry<Value>): Promise<boolean>;
  /** Removes every entry whose key starts with `keyPrefix`, including writes in progress. */
  clear(keyPrefix?: string): Promise<void>;
}

const sumSizes = (index: CacheIndex) => index.reduce((sum, [, size]) => sum + size, 0);
const isNewsKey = (storageKey: string) => storageKey.startsWith(CACHE_KEY_PREFIX + NEWS_KEY_PREFIX);

/** Returns the oldest keys of `index` whose removal leaves at most `targetBytes`. */
function selectEvictedKeys(index: CacheIndex, targetBytes: number): string[] {
  const evictedKeys: string[] = [];
  let totalBytes = sumSizes(index);
  for (const [key, size] of index) {
    if (totalBytes <= targetBytes) break;
    evictedKeys.push(key);
    totalBytes -= size;
  }
  return evictedKeys;
}

export function createPersistentCache(
  connection: StorageConnection,
  maxBytes = MAX_CACHE_BYTES,
  maxNewsBytes = MAX_NEWS_CACHE_BYTES,
): PersistentCache {
  const { storage, logger } = connection;

  async function readJson<Value>(storageKey: string, parse: (json: unknown) => Value) {
    try {
      const text = await storage.getItem(storageKey);
      return text === null ? null : parse(JSON.parse(text));
    } catch (error) {
      logger.logError('Read cache entry', error);
      return null;
    }
  }

  /** Without a valid index the sizes are unknown, so every entry is removed. */
  async function readIndex(): Promise<CacheIndex> {
    const index = await readJson(INDEX_KEY, indexSchema.parse);
    if (!index) await storage.multiRemove(await listKeys(storage, CACHE_KEY_PREFIX));
    return index ?? [];
  }

  /** Keys can contain a spot's coordinates, so `storageKeys` also leave the index. */
  async function removeEntries(index: CacheIndex, storageKeys: string[]): Promise<CacheIndex> {
    if (storageKeys.length === 0) return index;
    await storage.multiRemove(storageKeys);
    const remainingIndex = index.filter(([key]) => !storageKeys.includes(key));
    if (remainingIndex.length > 0) await storage.setItem(INDEX_KEY, JSON.stringify(remainingIndex));
    else await storage.removeItem(INDEX_KEY);
    return remainingIndex;
  }

  async function writeEntry(storageKey: string, text: string): Promise<void> {
    const size = countUtf8Bytes(storageKey + text);
    const limitBytes = isNewsKey(storageKey) ? maxNewsBytes : maxBytes;
    if (size > limitBytes) throw new RangeError(`size ${size} exceeds limitBytes ${limitBytes}`);

    const selectEvictable = (index: CacheIndex) =>
      index.filter(([key]) => key !== storageKey && isNewsKey(key) === isNewsKey(storageKey));
    let index = await readIndex();
    index = await removeEntries(
      index,
      selectEvictedKeys(selectEvictable(index), limitBytes - size),
    );
    const nextIndex = [...index.filter(([key]) => key !== storageKey), [storageKey, size]];
    try {
      // The index is written first, so that an interrupted write leaves no unlisted entry.
      await storage.multiSet([
        [INDEX_KEY, JSON.stringify(nextIndex)],
        [storageKey, text],
      ]);
    } catch (error) {
      // The storage is full: free half of the entries so that the rider's next write fits.
      const evictable = selectEvictable(index);
      await removeEntries(index, selectEvictedKeys(evictable, sumSizes(evictable) / 2));
      throw error;
    }
  }

  return {
    async read({ key, version, schema }) {
      await connection.waitForWrites();
      return readJson(CACHE_KEY_PREFIX + key, (json) => {
        const envelope = envelopeSchema.parse(json);
        if (envelope.version !== version) return null;
        return { value: schema.parse(envelope.value), fetchedAt: envelope.fetchedAt };
      });
    },

    write({ key, version }, entry) {
      const text = JSON.stringify({ version, ...entry });
      return connection
        .enqueueWrite(() => writeEntry(CACHE_KEY_PREFIX + key, text))
        .catch((error: unknown) => {
          logger.logError('Write cache entry', error);
          return false;
        });
    },

    async clear(keyPrefix = '') {
      await connection.enqueueWrite(async () => {
        await removeEntries(
          await readIndex(),
          await listKeys(storage, CACHE_KEY_PREFIX + keyPrefix),
        );
      });
    },
  };
}
