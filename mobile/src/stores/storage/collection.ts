import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/services/key-value-storage';

import {
  DATA_KEY_PREFIX,
  LockedStoreError,
  runReportedWrite,
  setEntryAside,
  type DataStore,
  type StorageEntry,
} from './data-store';
import { setStorageProblem, type CollectionName } from './storage-problems';
import {
  decodeStoredValue,
  encodeStoredValue,
  NewerFormatError,
  type StoredFormat,
} from './stored-format';

/** One kind of the rider's data: held in a zustand store, and written through to storage. */
export class Collection<Value> implements DataStore<Value> {
  readonly store: StoreApi<Value>;
  private readonly key: string;
  private storage: KeyValueStorage | null = null;
  /** Null until the stored value is safe to replace. */
  private writableStorage: KeyValueStorage | null = null;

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

  /** Replaces the value with the stored one. Never rejects: a failure is a storage problem. */
  async load(storage: KeyValueStorage): Promise<void> {
    this.storage = storage;
    this.writableStorage = null;
    setStorageProblem(this.name, undefined);
    try {
      this.store.setState(await this.readValue(storage), true);
      this.writableStorage = storage;
    } catch {
      this.store.setState(this.defaultValue, true);
      setStorageProblem(this.name, 'locked');
    }
  }

  async reload(): Promise<void> {
    if (this.storage) await this.load(this.storage);
  }

  readAll(): Promise<Value> {
    return this.writableStorage
      ? Promise.resolve(this.getValue())
      : Promise.reject(new LockedStoreError(this.name));
  }

  toStorageEntries(value: Value): StorageEntry[] {
    return [[this.key, encodeStoredValue(this.format, value)]];
  }

  /** Applies `change` at once, then stores the result. */
  update(change: (value: Value) => Value): Promise<void> {
    this.store.setState(change(this.getValue()), true);
    return this.save();
  }

  /** Stores the current value. Never rejects: a failure is a storage problem. */
  save(): Promise<void> {
    return runReportedWrite(this.name, this.writableStorage, (storage) =>
      storage.setItem(this.key, encodeStoredValue(this.format, this.getValue())),
    );
  }

  private async readValue(storage: KeyValueStorage): Promise<Value> {
    const text = await storage.getItem(this.key);
    if (text === null) return this.defaultValue;
    try {
      return decodeStoredValue(this.format, text);
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      await setEntryAside(storage, [this.key, text]);
      setStorageProblem(this.name, 'setAside');
      return this.defaultValue;
    }
  }
}
