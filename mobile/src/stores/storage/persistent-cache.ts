import { z } from 'zod';

import { countUtf8Bytes } from '@/domain/text';
import { createSerialExecutor } from '@/lib/serial-executor';
import type { KeyValueStorage } from '@/services/key-value-storage';

import { listKeys } from './storage-keys';

export const CACHE_KEY_PREFIX = 'cache:';

/** Half of AsyncStorage's default size on Android. The rest is left for the rider's data. */
export const MAX_CACHE_BYTES = 3 * 1024 * 1024;

/** Entries with this key prefix have their own size limit, and evict only each other. */
export const NEWS_KEY_PREFIX = 'news:';
const MAX_NEWS_CACHE_BYTES = 4 * 1024 * 1024;

/** Holds each entry's size, oldest write first, so that eviction reads no entries. */
const INDEX_KEY = 'cache:index';

const indexSchema = z.array(z.tuple([z.string(), z.number()]));
const envelopeSchema = z.object({ version: z.int(), fetchedAt: z.number(), value: z.unknown() });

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
  /** Stores `entry`, evicting the oldest writes to make room. Resolves to false if it failed. */
  write<Value>(definition: CacheEntryDefinition<Value>, entry: CacheEntry<Value>): Promise<boolean>;
  /** Removes every entry whose key starts with `keyPrefix`, including writes in progress. */
  clear(keyPrefix?: string): Promise<void>;
}

function sumSizes(sizes: Map<string, number>): number {
  let totalBytes = 0;
  for (const size of sizes.values()) totalBytes += size;
  return totalBytes;
}

function isNewsKey(storageKey: string): boolean {
  return storageKey.startsWith(CACHE_KEY_PREFIX + NEWS_KEY_PREFIX);
}

/** Returns the elements of `sizes` that share a size limit with `storageKey`. */
function selectPartition(sizes: Map<string, number>, storageKey: string): Map<string, number> {
  return new Map([...sizes].filter(([key]) => isNewsKey(key) === isNewsKey(storageKey)));
}

export function createPersistentCache(
  storage: KeyValueStorage,
  maxBytes = MAX_CACHE_BYTES,
  maxNewsBytes = MAX_NEWS_CACHE_BYTES,
): PersistentCache {
  let loadedSizes: Map<string, number> | null = null;
  // Mutations run one at a time, because each one updates the index.
  const enqueueMutation = createSerialExecutor();
  const waitForMutations = () => enqueueMutation(() => Promise.resolve());

  async function readJson<Value>(storageKey: string, schema: z.ZodType<Value>) {
    try {
      const text = await storage.getItem(storageKey);
      return text === null ? null : schema.parse(JSON.parse(text));
    } catch {
      return null;
    }
  }

  function listStorageKeys(keyPrefix = ''): Promise<string[]> {
    return listKeys(storage, [CACHE_KEY_PREFIX + keyPrefix]);
  }

  async function removeEntries(storageKeys: string[]): Promise<void> {
    if (storageKeys.length > 0) await storage.multiRemove(storageKeys);
    for (const key of storageKeys) loadedSizes?.delete(key);
  }

  /** Reads the index and removes the entries that it does not list, whose size is unknown. */
  async function loadSizes(): Promise<Map<string, number>> {
    const storageKeys = new Set(await listStorageKeys());
    const index = (await readJson(INDEX_KEY, indexSchema)) ?? [];
    const sizes = new Map(index.filter(([key]) => storageKeys.has(key)));
    await removeEntries([...storageKeys].filter((key) => key !== INDEX_KEY && !sizes.has(key)));
    return sizes;
  }

  async function evictOldest(sizes: Map<string, number>, targetBytes: number): Promise<void> {
    const evictedKeys: string[] = [];
    let totalBytes = sumSizes(sizes);
    for (const [key, size] of sizes) {
      if (totalBytes <= targetBytes) break;
      evictedKeys.push(key);
      totalBytes -= size;
    }
    await removeEntries(evictedKeys);
  }

  async function storeText(storageKey: string, text: string): Promise<boolean> {
    const size = countUtf8Bytes(storageKey + text);
    const partitionBytes = isNewsKey(storageKey) ? maxNewsBytes : maxBytes;
    if (size > partitionBytes) return false;

    loadedSizes ??= await loadSizes();
    const sizes = selectPartition(loadedSizes, storageKey);
    sizes.delete(storageKey);
    await evictOldest(sizes, partitionBytes - size);

    const index = [...loadedSizes].filter(([key]) => key !== storageKey);
    index.push([storageKey, size]);
    try {
      await storage.multiSet([
        [storageKey, text],
        [INDEX_KEY, JSON.stringify(index)],
      ]);
      loadedSizes = new Map(index);
      return true;
    } catch {
      // The storage is full: free half of the partition so that the rider's next write fits.
      const remainingSizes = selectPartition(loadedSizes, storageKey);
      await evictOldest(remainingSizes, sumSizes(remainingSizes) / 2);
      return false;
    }
  }

  return {
    async read({ key, version, schema }) {
      await waitForMutations();
      const envelope = await readJson(CACHE_KEY_PREFIX + key, envelopeSchema);
      if (envelope?.version !== version) return null;
      const result = schema.safeParse(envelope.value);
      return result.success ? { value: result.data, fetchedAt: envelope.fetchedAt } : null;
    },

    write({ key, version }, entry) {
      const text = JSON.stringify({ version, ...entry });
      return enqueueMutation(() => storeText(CACHE_KEY_PREFIX + key, text)).catch(() => false);
    },

    clear(keyPrefix) {
      return enqueueMutation(async () => {
        const sizes = (loadedSizes ??= await loadSizes());
        await removeEntries(await listStorageKeys(keyPrefix));
        // Keys can contain a spot's coordinates, so the removed ones also leave the index.
        if (sizes.size > 0) await storage.setItem(INDEX_KEY, JSON.stringify([...sizes]));
        else await storage.removeItem(INDEX_KEY);
      });
    },
  };
}
