import * as z from 'zod';

import { createPersistentCache, type PersistentCache } from '@/stores/storage/persistent-cache';

import { createMemoryStorage } from '../fakes/memory-storage';
import { createConnection } from '../helpers/storage-connection';

/** An entry with its key takes a little over 1,000 bytes. */
const ENTRY = { value: 'x'.repeat(1000), fetchedAt: 5 };

const defineEntry = (key: string, version = 1) => ({ key, version, schema: z.string() });

async function writeEntries(cache: PersistentCache, keys: string[]) {
  await Promise.all(keys.map((key) => cache.write(defineEntry(key), ENTRY)));
}

async function filterStoredKeys(cache: PersistentCache, keys: string[]) {
  const entries = await Promise.all(keys.map((key) => cache.read(defineEntry(key))));
  return keys.filter((_, index) => entries[index] !== null);
}

describe('read', () => {
  test('returns an entry after a restart', async () => {
    const storage = createMemoryStorage();
    await writeEntries(createPersistentCache(createConnection(storage)), ['a']);
    expect(await createPersistentCache(createConnection(storage)).read(defineEntry('a'))).toEqual(
      ENTRY,
    );
  });

  test('reads only the key of the entry', async () => {
    const storage = createMemoryStorage();
    await writeEntries(createPersistentCache(createConnection(storage)), ['a', 'b']);
    const getItem = jest.spyOn(storage, 'getItem');
    await createPersistentCache(createConnection(storage)).read(defineEntry('a'));
    expect(getItem.mock.calls).toEqual([['cache:a']]);
  });

  test.each([
    ['truncated JSON', '{"version":1,"fetch'],
    ['another version', '{"version":2,"fetchedAt":5,"value":"x"}'],
    ['a value that fails the schema', '{"version":1,"fetchedAt":5,"value":7}'],
  ])('treats %s as a miss', async (_name, text) => {
    const storage = createMemoryStorage();
    await storage.setItem('cache:a', text);
    await expect(
      createPersistentCache(createConnection(storage)).read(defineEntry('a')),
    ).resolves.toBeNull();
  });
});

describe('write', () => {
  test('evicts only news to store news', async () => {
    const cache = createPersistentCache(createConnection(), 2500, 2500);
    const keys = ['a', 'b', 'news:1', 'news:2', 'news:3'];
    await writeEntries(cache, keys);
    expect(await filterStoredKeys(cache, keys)).toEqual(['a', 'b', 'news:2', 'news:3']);
  });

  test('evicts the oldest write, counting entries from before a restart', async () => {
    const storage = createMemoryStorage();
    await writeEntries(createPersistentCache(createConnection(storage), 3500), [
      'a',
      'b',
      'c',
      'a',
    ]);
    const cache = createPersistentCache(createConnection(storage), 3500);
    await writeEntries(cache, ['d']);
    expect(await filterStoredKeys(cache, ['a', 'b', 'c', 'd'])).toEqual(['a', 'c', 'd']);
  });

  test('rejects an entry whose UTF-8 size is over the cap, and evicts nothing', async () => {
    const cache = createPersistentCache(createConnection(), 1500);
    await writeEntries(cache, ['a']);
    await expect(
      cache.write(defineEntry('b'), { ...ENTRY, value: 'é'.repeat(1000) }),
    ).resolves.toBe(false);
    expect(await filterStoredKeys(cache, ['a', 'b'])).toEqual(['a']);
  });

  test('removes entries of unknown size when the index is unreadable', async () => {
    const storage = createMemoryStorage();
    await writeEntries(createPersistentCache(createConnection(storage)), ['a']);
    await storage.setItem('cache:index', '[');
    const cache = createPersistentCache(createConnection(storage));
    await writeEntries(cache, ['b']);
    expect(await filterStoredKeys(cache, ['a', 'b'])).toEqual(['b']);
  });

  test('frees half of the cache when the storage is full', async () => {
    const cache = createPersistentCache(createConnection(createMemoryStorage({ maxBytes: 4500 })));
    const keys = ['a', 'b', 'c', 'd', 'e'];
    await writeEntries(cache, keys);
    expect(await filterStoredKeys(cache, keys)).toEqual(['c', 'd']);
  });
});

describe('clear', () => {
  test('removes only the entries with the prefix', async () => {
    const cache = createPersistentCache(createConnection());
    await writeEntries(cache, ['a:1', 'a:2', 'b:1']);
    await cache.clear('a:');
    expect(await filterStoredKeys(cache, ['a:1', 'a:2', 'b:1'])).toEqual(['b:1']);
  });

  test('removes the keys from the index, because they contain coordinates', async () => {
    const storage = createMemoryStorage();
    const cache = createPersistentCache(createConnection(storage));
    await writeEntries(cache, ['47.65:mixed', '51.05:mixed']);
    await cache.clear('47.65:');
    expect(JSON.stringify(await storage.multiGet(await storage.getAllKeys()))).not.toContain(
      '47.65',
    );
  });

  test('removes writes in progress', async () => {
    const storage = createMemoryStorage();
    const cache = createPersistentCache(createConnection(storage));
    await Promise.all([writeEntries(cache, ['a']), cache.clear()]);
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('keeps the data entries', async () => {
    const storage = createMemoryStorage();
    await storage.setItem('data:spots', '[]');
    await createPersistentCache(createConnection(storage)).clear();
    expect(await storage.getAllKeys()).toEqual(['data:spots']);
  });
});
