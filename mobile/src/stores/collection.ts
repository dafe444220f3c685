import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/services/key-value-storage';

import { setStorageProblem, useStorageProblems, type CollectionName } from './storage-problems';
import {
  decodeStoredValue,
  encodeStoredValue,
  NewerFormatError,
  type StoredFormat,
} from './stored-format';

/** One kind of the rider's data: held in a zustand store, and written through to storage. */
export class Collection<Value> {
  readonly store: StoreApi<Value>;
  private readonly key: string;
  /** Null until the stored value is safe to replace. */
  private writableStorage: KeyValueStorage | null = null;

  constructor(
    readonly name: CollectionName,
    readonly format: StoredFormat<Value>,
    private readonly defaultValue: Value,
  ) {
    this.key = `data:${name}`;
    this.store = createStore(() => defaultValue);
  }

  getValue(): Value {
    return this.store.getState();
  }

  /** Replaces the value with the stored one. Never rejects: a failure is a storage problem. */
  async load(storage: KeyValueStorage): Promise<void> {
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

  /** Applies `change` at once, then stores the result. */
  update(change: (value: Value) => Value): Promise<void> {
    this.store.setState(change(this.getValue()), true);
    return this.save();
  }

  /** Stores the current value. Never rejects: a failure is a storage problem. */
  async save(): Promise<void> {
    if (!this.writableStorage) {
      setStorageProblem(this.name, 'locked');
      return;
    }
    try {
      await this.writableStorage.setItem(this.key, encodeStoredValue(this.format, this.getValue()));
      if (useStorageProblems.getState()[this.name] === 'writeFailed') {
        setStorageProblem(this.name, undefined);
      }
    } catch {
      setStorageProblem(this.name, 'writeFailed');
    }
  }

  private async readValue(storage: KeyValueStorage): Promise<Value> {
    const text = await storage.getItem(this.key);
    if (text === null) return this.defaultValue;
    try {
      return decodeStoredValue(this.format, text);
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      await storage.setItem(`unreadable:${this.name}:${Date.now()}`, text);
      await storage.removeItem(this.key);
      setStorageProblem(this.name, 'setAside');
      return this.defaultValue;
    }
  }
}
