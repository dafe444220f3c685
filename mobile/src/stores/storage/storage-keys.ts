import type { KeyValueStorage } from '@/services/key-value-storage';

export const DATA_KEY_PREFIX = 'data:';
export const CACHE_KEY_PREFIX = 'cache:';
/** Holds the text of a data entry that failed validation. The app never overwrites it. */
export const CORRUPT_KEY_PREFIX = 'unreadable:';
/** Followed by a collection's name, it holds a corruption notice until the rider dismisses it. */
export const NOTICE_KEY_PREFIX = 'notice:';
/** Neither evicted, exported nor replaced by an import. */
export const ALERT_HISTORY_KEY = 'alert-history';

export type StorageEntry = readonly [key: string, text: string];

/** Returns the keys of `storage` that start with any of `prefixes`. */
export async function listKeys(storage: KeyValueStorage, ...prefixes: string[]): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}
