import type { KeyValueStorage } from '@/services/key-value-storage';

/** Like `multiGet`, which one unreadable key fails as a whole, but omits each such key. */
export async function readBatch(
  storage: KeyValueStorage,
  keys: string[],
  onUnreadableKey: (key: string, error: unknown) => void,
): ReturnType<KeyValueStorage['multiGet']> {
  try {
    return await storage.multiGet(keys);
  } catch (error) {
    if (keys.length > 1) {
      const reads = keys.map((key) => readBatch(storage, [key], onUnreadableKey));
      return (await Promise.all(reads)).flat();
    }
    onUnreadableKey(keys[0]!, error);
    return [];
  }
}
