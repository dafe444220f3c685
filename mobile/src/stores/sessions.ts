import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Session } from '@/domain/sessions/session';

import { SessionStore } from './session-store';

export const sessionStore = new SessionStore();

/** Starts reading the sessions if they are unread. Returns true until they are in memory. */
function useIsLoading(): boolean {
  const status = useStore(sessionStore.store, (state) => state.status);
  useEffect(() => {
    if (status === 'unread') void sessionStore.ensureRead();
  }, [status]);
  return status !== 'ready';
}

/** Returns every session, newest first. */
export function useSessions(): { sessions: Session[]; isLoading: boolean } {
  const sessions = useStore(sessionStore.store, (state) => state.sessions);
  return { sessions, isLoading: useIsLoading() };
}

export function useSession(sessionId: string | undefined): {
  session: Session | undefined;
  isLoading: boolean;
} {
  const session = useStore(sessionStore.store, () =>
    sessionId === undefined ? undefined : sessionStore.getSession(sessionId),
  );
  return { session, isLoading: useIsLoading() };
}

/** Adds or replaces `session`. Never rejects: a failed write is a storage problem. */
export function saveSession(session: Session): Promise<void> {
  return sessionStore.setSession(session.id, session);
}

export function deleteSession(sessionId: string): Promise<void> {
  return sessionStore.setSession(sessionId, null);
}
