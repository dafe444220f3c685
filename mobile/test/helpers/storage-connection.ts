import type { KeyValueStorage } from '@/services/key-value-storage';
import { StorageConnection } from '@/stores/storage/storage-connection';

import { createMemoryLogger } from '../fakes/memory-logger';
import { createMemoryStorage } from '../fakes/memory-storage';

export function createConnection(
  storage: KeyValueStorage = createMemoryStorage(),
  logger = createMemoryLogger(),
): StorageConnection {
  return new StorageConnection(storage, logger);
}
