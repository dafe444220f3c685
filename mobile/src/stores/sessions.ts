import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Session } from '@/domain/sessions/session';

import { sessionStore } from './collections';

/** Starts reading the sessions if they are unread. Returns true until they are in memory. */
function useIsLoading(): boolean {
  const isLoading = useStore(sessionStore.store, (state) => state.isLoading);
  useEffect(() => {
    if (isLoading) void sessionStore.readAll();
  }, [isLoading]);
  return isLoading;
}

/** Returns every session, newest first. */
export function useSessions(): { sessions: Session[]; isLoading: boolean } {
  const sessions = useStore(sessionStore.store, (state) => state.sessions);
  return { sessions, isLoading: useIsLoading() };
}

export function useSession(sessionId: string | undefined) {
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
