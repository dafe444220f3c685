import { createStore } from 'zustand/vanilla';

import { compareSessions, type Session } from '@/domain/sessions/session';
import type { KeyValueStorage } from '@/services/key-value-storage';

import { readSessions } from './read-sessions';
import { encodeSession, SESSION_KEY_PREFIX } from './session-format';
import type { StorageConnection } from './storage/storage-connection';
import { saveCollection, setStorageProblem } from './storage/storage-problems';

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

/** The session log: one storage key per session, read on first use. */
export class SessionStore {
  readonly name = 'sessions';
  /** `sessions` are newest first. */
  readonly store = createStore(() => ({ sessions: [] as Session[], isLoading: true }));
  /** False when the last read was incomplete. A write touches only its own session's key. */
  isReadable = true;
  private connection: StorageConnection | null = null;
  private pendingRead: Promise<void> | null = null;
  private sessionsById = new Map<string, Session>();
  /** The changes that exist only in memory, by session id. Null is a deletion. */
  private unsavedChanges = new Map<string, Session | null>();

  /** Discards the sessions in memory. Reads nothing: `readAll` does, on first use. */
  async load(connection: StorageConnection): Promise<void> {
    this.connection = connection;
    this.pendingRead = null;
    this.sessionsById = new Map();
    this.unsavedChanges = new Map();
    setStorageProblem(this.name, undefined);
    this.store.setState({ sessions: [], isLoading: true });
  }

  /** Reads the sessions again, then stores the unsaved changes. Never rejects. */
  async reload(): Promise<void> {
    this.store.setState({ isLoading: true });
    await this.readAll();
    await this.save();
  }

  /** Reads the sessions unless they are in memory. Never rejects. */
  async readAll(): Promise<Session[]> {
    // `load` discards the read in progress, which is then repeated.
    while (this.connection && this.store.getState().isLoading) {
      await (this.pendingRead ??= this.readFromStorage(this.connection));
    }
    return this.store.getState().sessions;
  }

  /** Undefined until the sessions are read. */
  getSession(sessionId: string): Session | undefined {
    return this.sessionsById.get(sessionId);
  }

  /** Adds or replaces a session, or deletes it when `session` is null, then stores that change. */
  async setSession(sessionId: string, session: Session | null): Promise<void> {
    if (this.store.getState().isLoading) await this.readAll();
    const sessions = this.store.getState().sessions.slice();
    const previous = this.sessionsById.get(sessionId);
    if (previous) sessions.splice(findSortedIndex(sessions, previous), 1);
    if (session) {
      sessions.splice(findSortedIndex(sessions, session), 0, session);
      this.sessionsById.set(sessionId, session);
    } else {
      this.sessionsById.delete(sessionId);
    }
    this.unsavedChanges.set(sessionId, session);
    this.store.setState({ sessions });
    await this.save();
  }

  /** Stores the unsaved changes. Never rejects: a failure is a storage problem. */
  save(): Promise<void> {
    const { unsavedChanges } = this;
    const writeChanges = async (storage: KeyValueStorage) => {
      const changes = [...unsavedChanges];
      const deletedKeys = changes.flatMap(([id, session]) =>
        session ? [] : SESSION_KEY_PREFIX + id,
      );
      const entries = changes.flatMap(([, session]) => (session ? [encodeSession(session)] : []));
      // Deletions run first, because they free the space that the writes may need.
      await storage.multiRemove(deletedKeys);
      if (entries.length > 0) await storage.multiSet(entries);
      for (const [id, session] of changes) {
        if (unsavedChanges.get(id) === session) unsavedChanges.delete(id);
      }
    };
    const readProblem = this.isReadable ? undefined : 'recordReadFailed';
    return saveCollection(this.name, this.connection, writeChanges, readProblem);
  }

  private async readFromStorage(connection: StorageConnection): Promise<void> {
    const { sessionsById, problem } = await readSessions(connection);
    if (connection !== this.connection) return;
    for (const [id, session] of this.unsavedChanges) {
      if (session) sessionsById.set(id, session);
      else sessionsById.delete(id);
    }
    this.pendingRead = null;
    this.sessionsById = sessionsById;
    this.isReadable = problem !== 'recordReadFailed';
    setStorageProblem(this.name, problem);
    const sessions = [...sessionsById.values()].sort(compareSessions);
    this.store.setState({ sessions, isLoading: false });
  }
}
