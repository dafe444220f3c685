import { createStore } from 'zustand';

import { compareSessions, type Session } from '@/domain/sessions/session';
import { splitIntoChunks } from '@/lib/chunk';
import { createSerialExecutor } from '@/lib/serial-executor';
import type { KeyValueStorage } from '@/services/key-value-storage';

import {
  LockedStoreError,
  runReportedWrite,
  setEntryAside,
  type DataStore,
  type StorageEntry,
} from './storage/data-store';
import { decodeSession, encodeSession, SESSION_KEY_PREFIX } from './session-format';
import { listKeys } from './storage/storage-keys';
import { setStorageProblem } from './storage/storage-problems';
import { NewerFormatError } from './storage/stored-format';

/** Sessions are read in batches, so that frames are drawn between them. */
const READ_BATCH_SIZE = 100;

export interface SessionState {
  /** Newest first. */
  sessions: Session[];
  status: 'unread' | 'loading' | 'ready';
}

/** Returns the index that `session` has, or would have, in the sorted `sessions`. */
function findSortedIndex(sessions: Session[], session: Session): number {
  let low = 0;
  let high = sessions.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const candidate = sessions[middle];
    if (candidate && compareSessions(candidate, session) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `isComplete` is false when storage failed or holds a record from a newer release. */
async function readSessions(storage: KeyValueStorage) {
  const result = { sessions: [] as Session[], isComplete: true, hasInvalidRecord: false };
  try {
    const keys = await listKeys(storage, [SESSION_KEY_PREFIX]);
    for (const batch of splitIntoChunks(keys, READ_BATCH_SIZE)) {
      for (const [key, text] of await storage.multiGet(batch)) {
        if (text === null) continue;
        try {
          result.sessions.push(decodeSession([key, text]));
        } catch (error) {
          if (error instanceof NewerFormatError) {
            result.isComplete = false;
          } else {
            result.hasInvalidRecord = true;
            // A record that cannot be moved stays under its key, which no other session uses.
            await setEntryAside(storage, [key, text]).catch(() => undefined);
          }
        }
      }
    }
  } catch {
    result.isComplete = false;
  }
  return result;
}

/** The session log: one storage key per session, read on first use. */
export class SessionStore implements DataStore<Session[]> {
  readonly name = 'sessions';
  readonly store = createStore<SessionState>(() => ({ sessions: [], status: 'unread' }));
  private storage: KeyValueStorage | null = null;
  private isLocked = false;
  private reading: Promise<void> | null = null;
  private sessionsById = new Map<string, Session>();
  /** The sessions whose latest change, or deletion, exists only in memory. */
  private unsavedIds = new Set<string>();
  private readonly enqueueWrite = createSerialExecutor();

  /** Reads nothing: `ensureRead` does, when the sessions are first needed. */
  load(storage: KeyValueStorage): Promise<void> {
    this.storage = storage;
    return this.reload();
  }

  reload(): Promise<void> {
    this.reading = null;
    this.sessionsById = new Map();
    this.unsavedIds = new Set();
    setStorageProblem(this.name, undefined);
    this.store.setState({ sessions: [], status: 'unread' });
    return Promise.resolve();
  }

  /** Reads the sessions unless that has been done. Never rejects. */
  async ensureRead(): Promise<void> {
    const { storage } = this;
    if (!storage) return;
    // A reload discards the read in progress, which is then repeated.
    while (this.store.getState().status !== 'ready') {
      await (this.reading ??= this.read(this.storage ?? storage));
    }
  }

  async readAll(): Promise<Session[]> {
    await this.ensureRead();
    if (this.isLocked) throw new LockedStoreError(this.name);
    return this.store.getState().sessions;
  }

  toStorageEntries(sessions: Session[]): StorageEntry[] {
    return sessions.map(encodeSession);
  }

  /** Undefined until the sessions are read. */
  getSession(sessionId: string): Session | undefined {
    return this.sessionsById.get(sessionId);
  }

  /** Adds or replaces a session, or deletes it when `session` is null, then stores that change. */
  async setSession(sessionId: string, session: Session | null): Promise<void> {
    if (this.store.getState().status !== 'ready') await this.ensureRead();
    const sessions = this.store.getState().sessions.slice();
    const previous = this.sessionsById.get(sessionId);
    if (previous) sessions.splice(findSortedIndex(sessions, previous), 1);
    if (session) {
      sessions.splice(findSortedIndex(sessions, session), 0, session);
      this.sessionsById.set(sessionId, session);
    } else {
      this.sessionsById.delete(sessionId);
    }
    this.unsavedIds.add(sessionId);
    this.store.setState({ sessions });
    await this.save();
  }

  save(): Promise<void> {
    return this.enqueueWrite(() =>
      runReportedWrite(this.name, this.isLocked ? null : this.storage, (storage) =>
        this.writeUnsaved(storage),
      ),
    );
  }

  private async writeUnsaved(storage: KeyValueStorage): Promise<void> {
    const { unsavedIds, sessionsById } = this;
    const changes = [...unsavedIds].map((id) => ({ id, session: sessionsById.get(id) }));
    const deletedKeys = changes.flatMap(({ id, session }) =>
      session ? [] : SESSION_KEY_PREFIX + id,
    );
    const entries = this.toStorageEntries(changes.flatMap(({ session }) => session ?? []));
    // Deletions go first, because they free the space that the writes may need.
    if (deletedKeys.length > 0) await storage.multiRemove(deletedKeys);
    if (entries.length > 0) await storage.multiSet(entries);
    for (const { id, session } of changes) {
      if (sessionsById.get(id) === session) unsavedIds.delete(id);
    }
  }

  private async read(storage: KeyValueStorage): Promise<void> {
    const { sessionsById } = this;
    this.store.setState({ status: 'loading' });
    const { sessions, isComplete, hasInvalidRecord } = await readSessions(storage);
    const wasReloaded = sessionsById !== this.sessionsById;
    if (wasReloaded) return;

    this.isLocked = !isComplete;
    if (!isComplete) setStorageProblem(this.name, 'locked');
    else if (hasInvalidRecord) setStorageProblem(this.name, 'recordSetAside');
    for (const session of sessions) sessionsById.set(session.id, session);
    this.store.setState({ sessions: sessions.sort(compareSessions), status: 'ready' });
  }
}
