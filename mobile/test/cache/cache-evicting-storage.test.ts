import { createCacheEvictingStorage } from '@/stores/storage/cache-evicting-storage';

import { createMemoryStorage } from '../fakes/memory-storage';

async function createNearlyFullStorage() {
  const storage = createMemoryStorage({ maxBytes: 1000 });
  await storage.setItem('data:spots', 'saved');
  await storage.setItem('cache:a', 'x'.repeat(900));
  return createCacheEvictingStorage(storage);
}

test('evicts the cache when a write does not fit', async () => {
  const storage = await createNearlyFullStorage();
  await storage.setItem('data:sessions', 'x'.repeat(500));
  expect(await storage.getAllKeys()).toEqual(['data:spots', 'data:sessions']);
});

test('keeps the later of two writes when the earlier one is retried', async () => {
  const storage = await createNearlyFullStorage();
  await Promise.all([
    storage.setItem('data:spots', 'x'.repeat(500)),
    storage.setItem('data:spots', 'later'),
  ]);
  expect(await storage.getItem('data:spots')).toBe('later');
});

test('rejects a write that does not fit even without the cache', async () => {
  const storage = await createNearlyFullStorage();
  await expect(storage.setItem('data:spots', 'x'.repeat(2000))).rejects.toThrow('Storage is full');
  expect(await storage.getItem('data:spots')).toBe('saved');
});
