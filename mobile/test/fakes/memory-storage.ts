import type { KeyValueStorage } from '@/services/key-value-storage';

export interface MemoryStorage extends KeyValueStorage {
  /** The UTF-8 size of all keys and values. */
  getUsedBytes(): number;
}

/** An in-memory store. Like AsyncStorage on Android, it rejects a write past `maxBytes`. */
export function createMemoryStorage({
  maxBytes = Infinity,
}: { maxBytes?: number } = {}): MemoryStorage {
  let items = new Map<string, { value: string; size: number }>();
  const sumSizes = (map: typeof items) =>
    [...map.values()].reduce((sum, { size }) => sum + size, 0);

  async function multiSet(entries: readonly (readonly [string, string])[]): Promise<void> {
    const nextItems = new Map(items);
    for (const [key, value] of entries) {
      nextItems.set(key, { value, size: new TextEncoder().encode(key + value).length });
    }
    if (sumSizes(nextItems) > maxBytes) throw new Error(`Storage is full (maxBytes: ${maxBytes})`);
    items = nextItems;
  }

  async function multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) items.delete(key);
  }

  return {
    getItem: async (key) => items.get(key)?.value ?? null,
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => multiRemove([key]),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key)?.value ?? null] as const),
    multiSet,
    multiRemove,
    getUsedBytes: () => sumSizes(items),
  };
}
