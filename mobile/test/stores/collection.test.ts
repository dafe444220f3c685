import { z } from 'zod';

import { Collection } from '@/stores/storage/collection';
import { useStorageProblems } from '@/stores/storage/storage-problems';

import { createMemoryStorage } from '../fakes/memory-storage';

const KEY = 'data:spots';

async function loadCollection(storedText?: string, storage = createMemoryStorage()) {
  if (storedText) await storage.setItem(KEY, storedText);
  const format = { schema: z.array(z.string()), migrations: [(name: unknown) => [name]] };
  const collection = new Collection<string[]>('spots', format, []);
  await collection.load(storage);
  return { collection, storage };
}

const getProblem = () => useStorageProblems.getState().spots;

test('an update survives a reload', async () => {
  const { collection, storage } = await loadCollection();
  await collection.update(() => ['a']);
  expect((await loadCollection(undefined, storage)).collection.getValue()).toEqual(['a']);
});

test('an older version is migrated', async () => {
  const { collection } = await loadCollection('{"version":1,"data":"a"}');
  expect(collection.getValue()).toEqual(['a']);
});

test.each(['{"version":2,"da', '{"version":2,"data":[1]}'])('%s is set aside', async (text) => {
  const { collection, storage } = await loadCollection(text);
  await collection.update(() => ['b']);
  const copyKey = (await storage.getAllKeys()).find((key) => key.startsWith('unreadable:spots'));
  expect(await storage.getItem(copyKey!)).toBe(text);
  expect(getProblem()).toBe('setAside');
});

test('a newer version is never overwritten', async () => {
  const text = '{"version":3,"data":{}}';
  const { collection, storage } = await loadCollection(text);
  await collection.update(() => ['b']);
  expect(await storage.getItem(KEY)).toBe(text);
  expect(getProblem()).toBe('locked');
});

test('a value that cannot be read is never overwritten', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  const text = '{"version":2,"data":["a"]}';
  const { collection } = await loadCollection(text, storage);
  await collection.update(() => ['b']);
  expect(await storage.getItem(KEY)).toBe(text);
});

test('a failed write keeps the value in memory and is reported', async () => {
  const { collection } = await loadCollection(undefined, createMemoryStorage({ maxBytes: 0 }));
  await collection.update(() => ['a']);
  expect(collection.getValue()).toEqual(['a']);
  expect(getProblem()).toBe('writeFailed');
});

test('a successful retry clears the write failure', async () => {
  const { collection, storage } = await loadCollection();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await collection.update(() => ['a']);
  await collection.save();
  expect(getProblem()).toBeUndefined();
});
