import type { KeyValueStorage } from '@/services/key-value-storage';

/** Returns the keys of `storage` that start with any of `prefixes`. */
export async function listKeys(storage: KeyValueStorage, prefixes: string[]): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}
