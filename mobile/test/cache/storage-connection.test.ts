import { createMemoryStorage } from '../fakes/memory-storage';
import { createConnection } from '../helpers/storage-connection';

async function openNearlyFullStorage() {
  const storage = createMemoryStorage({ maxBytes: 1000 });
  await storage.setItem('data:spots', 'saved');
  await storage.setItem('cache:a', 'x'.repeat(900));
  const connection = createConnection(storage);
  const writeSpots = (text: string) =>
    connection.writeData(() => storage.setItem('data:spots', text));
  return { storage, connection, writeSpots };
}

test('evicts the cache when a write does not fit', async () => {
  const { storage, writeSpots } = await openNearlyFullStorage();
  await writeSpots('x'.repeat(500));
  expect(await storage.getAllKeys()).toEqual(['data:spots']);
});

test('keeps the later of two writes when the earlier one is retried', async () => {
  const { storage, writeSpots } = await openNearlyFullStorage();
  await Promise.all([writeSpots('x'.repeat(500)), writeSpots('later')]);
  expect(await storage.getItem('data:spots')).toBe('later');
});

test('rejects a write that does not fit even without the cache', async () => {
  const { storage, writeSpots } = await openNearlyFullStorage();
  await expect(writeSpots('x'.repeat(2000))).rejects.toThrow('Storage is full');
  expect(await storage.getItem('data:spots')).toBe('saved');
});

test('discards a write once closed', async () => {
  const { storage, connection, writeSpots } = await openNearlyFullStorage();
  await connection.closeAfterWrite(() => Promise.resolve());
  await writeSpots('later');
  expect(await storage.getItem('data:spots')).toBe('saved');
});

test('rejects a second closing write, so that its caller reports no success', async () => {
  const connection = createConnection();
  await connection.closeAfterWrite(() => Promise.resolve());
  await expect(connection.closeAfterWrite(() => Promise.resolve())).rejects.toThrow('closed');
});
