import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageConnection } from './storage-connection';
import { DATA_KEY_PREFIX, type StorageEntry } from './storage-keys';
import { saveCollection, setStorageProblem, type CollectionName } from './storage-problems';
import { createEnvelope, NewerFormatError, readEnvelope, type StoredFormat } from './stored-format';

/** One kind of the rider's data: held in a zustand store, and written through to storage. */
export class Collection<Value> {
  readonly store: StoreApi<Value>;
  /** False until the stored value is read. Nothing is written over it meanwhile. */
  isReadable = false;
  private readonly key: string;
  private connection: StorageConnection | null = null;

  constructor(
    readonly name: CollectionName,
    readonly format: StoredFormat<Value>,
    private readonly defaultValue: Value,
  ) {
    this.key = DATA_KEY_PREFIX + name;
    this.store = createStore(() => defaultValue);
  }

  getValue(): Value {
    return this.store.getState();
  }

  /** Discards the value in memory and uses `connection` from now on. Never rejects. */
  async load(connection: StorageConnection): Promise<void> {
    this.connection = connection;
    await this.reload();
    if (!this.isReadable) this.store.setState(this.defaultValue, true);
  }

  /** Replaces the value with the stored one. A failure keeps it, and is a storage problem. */
  async reload(): Promise<void> {
    const { connection } = this;
    if (!connection) return;
    this.isReadable = false;
    try {
      const { value, problem } = await this.readValue(connection);
      this.isReadable = true;
      this.store.setState(value, true);
      setStorageProblem(this.name, problem);
    } catch (error) {
      connection.logger.logError(`Read ${this.name}`, error);
      setStorageProblem(this.name, 'readFailed');
    }
  }

  /** Throws if `value` is invalid. */
  toStorageEntry(value: Value): StorageEntry {
    return [this.key, JSON.stringify(createEnvelope(this.format, value))];
  }

  /** Applies `change` at once, then stores the result. */
  update(change: (value: Value) => Value): Promise<void> {
    this.store.setState(change(this.getValue()), true);
    return this.save();
  }

  /** Stores the current value. Never rejects: a failure is a storage problem. */
  save(): Promise<void> {
    const value = this.getValue();
    return saveCollection(this.name, this.isReadable ? this.connection : null, (storage) =>
      storage.setItem(...this.toStorageEntry(value)),
    );
  }

  private async readValue(connection: StorageConnection) {
    await connection.prepareDataRead();
    const text = await connection.storage.getItem(this.key);
    if (text === null) return { value: this.defaultValue };
    try {
      return { value: readEnvelope(this.format, JSON.parse(text)) };
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      connection.logger.logError(`Decode ${this.key}`, error);
      await connection.moveCorruptEntry([this.key, text]);
      return { value: this.defaultValue, problem: 'corrupt' as const };
    }
  }
}
