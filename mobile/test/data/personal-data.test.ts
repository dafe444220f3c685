import * as z from 'zod';

import type { KeyValueStorage } from '@/services/key-value-storage';
import { reporterCollection, spotCollection } from '@/stores/collections';
import { deletePersonalData, readPersonalData, replacePersonalData } from '@/stores/personal-data';
import { getOrCreateDeviceTag } from '@/stores/reporter';
import { saveSession } from '@/stores/sessions';
import { RollbackError } from '@/stores/storage/replace-entries';
import { getPersistentCache, openStorage } from '@/stores/storage/storage-handle';

import { createMemoryLogger } from '../fakes/memory-logger';
import { createMemoryStorage } from '../fakes/memory-storage';
import { buildSpot } from '../helpers/builders';
import { buildPersonalData } from '../helpers/personal-data-builders';
import { buildSession } from '../helpers/session-builders';
import { readStorageContents } from '../helpers/storage-contents';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const PREVIOUS = buildPersonalData();
const IMPORTED = buildPersonalData({
  spots: [buildSpot({ name: 'Imported' })],
  sessions: [buildSession({ id: 'imported' })],
  businesses: [],
});

/** Changes one key at a time, as iOS does. Changes are numbered from 0. */
function createFaultyStorage(storage: KeyValueStorage, shouldFail: (index: number) => boolean) {
  let changeCount = 0;
  async function changeKey(change: () => Promise<void>): Promise<void> {
    if (shouldFail(changeCount++)) throw new Error('Write failed');
    await change();
  }
  const faultyStorage: KeyValueStorage = {
    ...storage,
    setItem: (key, text) => changeKey(() => storage.setItem(key, text)),
    removeItem: (key) => changeKey(() => storage.removeItem(key)),
    async multiSet(entries) {
      for (const [key, text] of entries) await faultyStorage.setItem(key, text);
    },
    async multiRemove(keys) {
      for (const key of keys) await faultyStorage.removeItem(key);
    },
  };
  return faultyStorage;
}

/** Fails each read that includes `key`, until that key is written or removed. */
function createUnreadableKeyStorage(storage: KeyValueStorage, key: string): KeyValueStorage {
  const unreadableText = storage.getItem(key);
  return {
    ...storage,
    async multiGet(keys) {
      if (keys.includes(key) && (await storage.getItem(key)) === (await unreadableText)) {
        throw new Error('Read failed');
      }
      return storage.multiGet(keys);
    },
  };
}

async function createFilledStorage(options?: { maxBytes: number }) {
  const storage = createMemoryStorage(options);
  await openStorage(storage, createMemoryLogger());
  await replacePersonalData(PREVIOUS);
  return storage;
}

async function restartAndRead(storage: KeyValueStorage) {
  await openStorage(storage, createMemoryLogger());
  return (await readPersonalData()).data;
}

describe('replacePersonalData', () => {
  /** Four rollback entries, the marker, four data keys, and the marker's removal. */
  const CHANGE_INDEXES = [...Array(10).keys()];

  test('leaves only the imported records', async () => {
    const storage = await createFilledStorage();
    await replacePersonalData(IMPORTED);
    expect(await restartAndRead(storage)).toEqual(IMPORTED);
  });

  test('leaves no rollback entries', async () => {
    const storage = await createFilledStorage();
    await replacePersonalData(IMPORTED);
    expect(await readStorageContents(storage, 'rollback')).toEqual({});
  });

  test('keeps the device tag', async () => {
    await createFilledStorage();
    const deviceTag = getOrCreateDeviceTag();
    await replacePersonalData(IMPORTED);
    expect(reporterCollection.getValue().deviceTag).toBe(deviceTag);
  });

  test.each(CHANGE_INDEXES)('changes nothing when change %i fails', async (failingIndex) => {
    const storage = await createFilledStorage();
    const contents = await readStorageContents(storage);
    await openStorage(
      createFaultyStorage(storage, (index) => index === failingIndex),
      createMemoryLogger(),
    );

    await expect(replacePersonalData(IMPORTED)).rejects.toThrow('Write failed');

    expect(await readStorageContents(storage)).toEqual(contents);
  });

  test.each(CHANGE_INDEXES)('is undone on restart if it stops at change %i', async (lastIndex) => {
    const storage = await createFilledStorage();
    await openStorage(
      createFaultyStorage(storage, (index) => index >= lastIndex),
      createMemoryLogger(),
    );
    await expect(replacePersonalData(IMPORTED)).rejects.toThrow();
    expect(await restartAndRead(storage)).toEqual(PREVIOUS);
  });

  describe('with an unreadable session', () => {
    const key = `data:sessions:${PREVIOUS.sessions[0]!.id}`;

    test('leaves only the imported records', async () => {
      const storage = await createFilledStorage();
      await openStorage(createUnreadableKeyStorage(storage, key), createMemoryLogger());
      await replacePersonalData(IMPORTED);
      expect(await restartAndRead(storage)).toEqual(IMPORTED);
    });

    test.each(CHANGE_INDEXES.slice(0, 8))(
      'changes nothing when change %i fails',
      async (failingIndex) => {
        const storage = await createFilledStorage();
        const contents = await readStorageContents(storage);
        const faultyStorage = createFaultyStorage(storage, (index) => index === failingIndex);
        await openStorage(createUnreadableKeyStorage(faultyStorage, key), createMemoryLogger());

        await expect(replacePersonalData(IMPORTED)).rejects.toThrow('Write failed');

        expect(await readStorageContents(storage)).toEqual(contents);
      },
    );
  });

  test('a change made after a failed rollback survives a restart', async () => {
    const storage = await createFilledStorage();
    await openStorage(
      createFaultyStorage(storage, (index) => index === 8 || index === 9),
      createMemoryLogger(),
    );
    await expect(replacePersonalData(IMPORTED)).rejects.toThrow(RollbackError);

    await spotCollection.update(() => []);

    expect(await restartAndRead(storage)).toEqual({ ...PREVIOUS, spots: [] });
  });

  test('a rollback that fails at startup makes the stores unreadable', async () => {
    const storage = await createFilledStorage();
    await storage.setItem('rollback-pending', 'true');
    await openStorage(
      createFaultyStorage(storage, () => true),
      createMemoryLogger(),
    );
    expect((await readPersonalData()).unreadableNames).toContain('spots');
  });

  test('a rollback that fails at startup is repeated by reload', async () => {
    const storage = await createFilledStorage();
    await storage.setItem('rollback-pending', 'true');
    let isFailing = true;
    await openStorage(
      createFaultyStorage(storage, () => isFailing),
      createMemoryLogger(),
    );
    isFailing = false;
    await spotCollection.reload();
    expect(spotCollection.getValue()).toEqual(PREVIOUS.spots);
  });

  test('is not undone by an openStorage call while it runs', async () => {
    const storage = await createFilledStorage();
    let reopenPromise: Promise<void> | undefined;
    const setItem = storage.setItem;
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
      await setItem(key, text);
      reopenPromise = openStorage(storage, createMemoryLogger());
      await new Promise((resolve) => setTimeout(resolve, 0));
    });
    const removeItem = jest.spyOn(storage, 'removeItem');
    await replacePersonalData(IMPORTED);
    await reopenPromise;
    expect(removeItem.mock.calls).toEqual([['rollback-pending']]);
  });

  test('evicts the cache to free space', async () => {
    const storage = await createFilledStorage({ maxBytes: 20_000 });
    await storage.setItem('cache:forecast', 'x'.repeat(19_900 - storage.getUsedBytes()));
    await replacePersonalData(IMPORTED);
    expect(await restartAndRead(storage)).toEqual(IMPORTED);
  });

  test('rejects a value that Android could not read back', async () => {
    await createFilledStorage();
    const spots = [buildSpot({ id: 'x'.repeat(2_000_000) })];
    await expect(replacePersonalData({ ...IMPORTED, spots })).rejects.toThrow(RangeError);
  });
});

describe('deletePersonalData', () => {
  test('removes the data, the caches, the corrupt entries and the rollback entries', async () => {
    const storage = await createFilledStorage();
    const keys = ['cache:index', 'unreadable:spots:1', 'rollback:data:spots', 'rollback-pending'];
    await storage.multiSet(keys.map((key) => [key, '{}']));
    await deletePersonalData();
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('discards the writes that start while it runs', async () => {
    const storage = await createFilledStorage();
    await readPersonalData();
    await Promise.all([deletePersonalData(), spotCollection.save(), saveSession(buildSession())]);
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('discards a later write through the previous cache', async () => {
    const storage = await createFilledStorage();
    const previousCache = getPersistentCache();
    await deletePersonalData();
    await previousCache.write(
      { key: 'a', version: 1, schema: z.string() },
      { value: '', fetchedAt: 0 },
    );
    expect(await storage.getAllKeys()).toEqual([]);
  });
});
