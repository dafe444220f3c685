import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Session } from '@/domain/sessions/session';

import { sessionStore } from './collections';

/** Returns every session, newest first. Starts reading them if they are unread. */
export function useSessions(): { sessions: Session[]; isLoading: boolean } {
  const { sessions, isLoading } = useStore(sessionStore.store);
  useEffect(() => {
    if (isLoading) void sessionStore.readAll();
  }, [isLoading]);
  return { sessions, isLoading };
}

export function useSession(sessionId: string | undefined) {
  const { sessions, isLoading } = useSessions();
  return { session: sessions.find(({ id }) => id === sessionId), isLoading };
}

/** Adds or replaces `session`. Never rejects: a failed write is a storage problem. */
export function saveSession(session: Session): Promise<void> {
  return sessionStore.setSession(session.id, session);
}

export function deleteSession(sessionId: string): Promise<void> {
  return sessionStore.setSession(sessionId, null);
}

/** Saves each session for which `getUpdate` returns a replacement. Never rejects. */
export async function updateSessions(
  getUpdate: (session: Session) => Session | null,
): Promise<void> {
  const sessions = await sessionStore.readAll();
  await Promise.all(sessions.flatMap((session) => getUpdate(session) ?? []).map(saveSession));
}
