import * as z from 'zod';

import type { KeyValueStorage } from '@/services/key-value-storage';
import type { Logger } from '@/services/logger';

import { rollBackReplacement } from './replace-entries';
import { CACHE_KEY_PREFIX, listKeys } from './storage-keys';

type WriteTask = (storage: KeyValueStorage) => Promise<void>;

/** Owns the write queue of the stores and the cache. Once closed, it discards every write. */
export class StorageConnection {
  private lastTask: Promise<unknown> = Promise.resolve();
  private isClosed = false;
  /** True at startup and after a failed replacement, until the rollback marker is absent. */
  private needsRollback = true;

  constructor(
    readonly storage: KeyValueStorage,
    readonly logger: Logger,
  ) {}

  /** Runs `task` once all earlier tasks have settled. Resolves to false if it was discarded. */
  enqueueWrite(task: WriteTask): Promise<boolean> {
    const result = this.lastTask.then(async () => {
      if (this.isClosed) return false;
      await task(this.storage);
      return true;
    });
    this.lastTask = Promise.allSettled([result]);
    return result;
  }

  async waitForWrites(): Promise<void> {
    await this.lastTask;
  }

  /** Enqueues a write of the rider's data. `task` must be safe to repeat. */
  async writeData(task: WriteTask): Promise<void> {
    await this.enqueueWrite(() =>
      this.runWithCacheEviction(async (storage) => {
        // A later rollback would undo this write.
        if (this.needsRollback) await rollBackReplacement(this);
        this.needsRollback = false;
        await task(storage);
      }),
    );
  }

  /** Resolves once the data entries are consistent. Rejects if a pending rollback fails. */
  prepareDataRead(): Promise<void> {
    return this.writeData(() => Promise.resolve());
  }

  /** Enqueues `task`, and closes the connection if it succeeds. */
  async closeAfterWrite(task: WriteTask): Promise<void> {
    const hasRun = await this.enqueueWrite(async () => {
      this.needsRollback = true;
      await this.runWithCacheEviction(task);
      this.isClosed = true;
    });
    if (!hasRun) throw new Error('closeAfterWrite was called on a closed connection');
  }

  /** If `task` fails for any reason but validation, evicts the cache to free space and retries it once. */
  private async runWithCacheEviction(task: WriteTask): Promise<void> {
    try {
      await task(this.storage);
    } catch (error) {
      if (error instanceof z.ZodError) throw error;
      const cacheKeys = await listKeys(this.storage, CACHE_KEY_PREFIX);
      if (cacheKeys.length === 0) throw error;
      this.logger.logError('Write before cache eviction', error);
      await this.storage.multiRemove(cacheKeys);
      await task(this.storage);
    }
  }
}
