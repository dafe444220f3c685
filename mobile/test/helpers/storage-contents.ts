import type { KeyValueStorage } from '@/services/key-value-storage';

export async function readStorageContents(storage: KeyValueStorage, keyPrefix = '') {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  return Object.fromEntries(await storage.multiGet(keys));
}
