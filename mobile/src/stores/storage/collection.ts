import { createStore, type StoreApi } from 'zustand/vanilla';

import { quarantineEntry } from './corrupt-entries';
import { recoverValue } from './recover-value';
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
    /** Replaces a stored value that cannot be read. `defaultValue` is for an absent one. */
    private readonly fallbackValue = defaultValue,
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
    await this.readIntoStore(connection, () => this.fallbackValue);
  }

  /** Replaces the value with the stored one. A failure keeps it, and is a storage problem. */
  async reload(): Promise<void> {
    if (this.connection) await this.readIntoStore(this.connection, () => this.getValue());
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

  private async readIntoStore(connection: StorageConnection, getValueOnFailure: () => Value) {
    this.isReadable = false;
    const { value, isReadable } = await this.readValue(connection).catch((error: unknown) => {
      connection.logger.logError(`Read ${this.name}`, error);
      return { value: getValueOnFailure(), isReadable: false };
    });
    this.isReadable = isReadable;
    this.store.setState(value, true);
    setStorageProblem(this.name, isReadable ? undefined : 'readFailed');
  }

  private async readValue(connection: StorageConnection) {
    await connection.prepareDataRead();
    const text = await connection.storage.getItem(this.key);
    if (text === null) return { value: this.defaultValue, isReadable: true };
    try {
      return { value: readEnvelope(this.format, JSON.parse(text)), isReadable: true };
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      connection.logger.logError(`Decode ${this.key}`, error);
      return this.repairEntry(connection, text);
    }
  }

  /** Stores the valid parts of `text`. If that fails, they are returned and `text` stays. */
  private async repairEntry(connection: StorageConnection, text: string) {
    const recoveredValue = recoverValue(this.format, text, this.fallbackValue);
    const value = recoveredValue ?? this.fallbackValue;
    try {
      await quarantineEntry(connection, [this.key, text], {
        name: this.name,
        notice: recoveredValue ? 'recordCorrupt' : 'corrupt',
        recoveredText: this.toStorageEntry(value)[1],
      });
      return { value, isReadable: true };
    } catch (error) {
      connection.logger.logError(`Repair ${this.key}`, error);
      return { value, isReadable: false };
    }
  }
}
