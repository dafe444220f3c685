import * as z from 'zod';

import { Collection } from '@/stores/storage/collection';
import { corruptionNoticeStore } from '@/stores/storage/corrupt-entries';
import { storageProblemStore } from '@/stores/storage/storage-problems';

import { createMemoryLogger } from '../fakes/memory-logger';
import { createMemoryStorage } from '../fakes/memory-storage';
import { createConnection } from '../helpers/storage-connection';
import { readStorageContents } from '../helpers/storage-contents';

const KEY = 'data:spots';

async function loadCollection(storedText?: string, storage = createMemoryStorage()) {
  if (storedText) await storage.setItem(KEY, storedText);
  const format = { schema: z.array(z.string()), migrations: [(name: unknown) => [name]] };
  const collection = new Collection<string[]>('spots', format, []);
  const logger = createMemoryLogger();
  await collection.load(createConnection(storage, logger));
  return { collection, storage, logger };
}

const getProblem = () => storageProblemStore.getState().spots;

test('an update survives a reload', async () => {
  const { collection, storage } = await loadCollection();
  await collection.update(() => ['a']);
  expect((await loadCollection(undefined, storage)).collection.getValue()).toEqual(['a']);
});

test('an older version is migrated', async () => {
  const { collection } = await loadCollection('{"version":1,"data":"a"}');
  expect(collection.getValue()).toEqual(['a']);
});

describe.each(['{"version":2,"da', '{"version":2,"data":[1]}'])('the corrupt value %s', (text) => {
  test('is kept under another key', async () => {
    const { collection, storage } = await loadCollection(text);
    await collection.update(() => ['b']);
    expect(Object.values(await readStorageContents(storage, 'unreadable:spots'))).toEqual([text]);
  });

  test('is reported', async () => {
    corruptionNoticeStore.setState({}, true);
    await loadCollection(text);
    expect(corruptionNoticeStore.getState().spots).toBe('corrupt');
  });
});

describe('a newer version', () => {
  const text = '{"version":3,"data":{}}';

  test('is never overwritten', async () => {
    const { collection, storage } = await loadCollection(text);
    await collection.update(() => ['b']);
    expect(await storage.getItem(KEY)).toBe(text);
  });

  test('is reported', async () => {
    await loadCollection(text);
    expect(getProblem()).toBe('readFailed');
  });

  test('leaves the changes in memory on reload', async () => {
    const { collection } = await loadCollection(text);
    await collection.update(() => ['b']);
    await collection.reload();
    expect(collection.getValue()).toEqual(['b']);
  });
});

describe('a failed read', () => {
  const text = '{"version":2,"data":["a"]}';
  const error = new Error('I/O error');

  function loadAfterFailedRead() {
    const storage = createMemoryStorage();
    jest.spyOn(storage, 'getItem').mockResolvedValueOnce(null).mockRejectedValueOnce(error);
    return loadCollection(text, storage);
  }

  test('prevents overwriting the value', async () => {
    const { collection, storage } = await loadAfterFailedRead();
    await collection.update(() => ['b']);
    expect(await storage.getItem(KEY)).toBe(text);
  });

  test('is logged', async () => {
    const { logger } = await loadAfterFailedRead();
    expect(logger.entries).toEqual([{ operation: 'Read spots', error }]);
  });

  test('is repeated by reload', async () => {
    const { collection } = await loadAfterFailedRead();
    await collection.reload();
    expect(collection.getValue()).toEqual(['a']);
  });
});

test('an invalid value does not evict the cache', async () => {
  const { collection, storage } = await loadCollection();
  await storage.setItem('cache:a', '{}');
  await collection.update(() => [1 as unknown as string]);
  expect(await storage.getAllKeys()).toEqual(['cache:a']);
});

describe('a failed write', () => {
  const error = new Error('Disk full');

  async function updateWithFailedWrite() {
    const loadedCollection = await loadCollection();
    jest.spyOn(loadedCollection.storage, 'setItem').mockRejectedValueOnce(error);
    await loadedCollection.collection.update(() => ['a']);
    return loadedCollection;
  }

  test('keeps the value in memory', async () => {
    const { collection } = await updateWithFailedWrite();
    expect(collection.getValue()).toEqual(['a']);
  });

  test('is reported', async () => {
    await updateWithFailedWrite();
    expect(getProblem()).toBe('writeFailed');
  });

  test('is logged', async () => {
    const { logger } = await updateWithFailedWrite();
    expect(logger.entries).toEqual([{ operation: 'Write spots', error }]);
  });

  test('is cleared by a successful save', async () => {
    const { collection } = await updateWithFailedWrite();
    await collection.save();
    expect(getProblem()).toBeUndefined();
  });
});
