import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { useSession } from '@/stores/sessions';

/**
 * Like `useSession`, but returns to the Log once the session is deleted, from any screen. The last
 * value is kept, so that the closing screen does not turn into NotFoundScreen.
 */
export function useDisplayedSession(sessionId: string): ReturnType<typeof useSession> {
  const navigation = useNavigation();
  const { session, isLoading } = useSession(sessionId);
  const [lastSession, setLastSession] = useState(session);
  if (session && session !== lastSession) setLastSession(session);
  const displayedSession = session ?? (lastSession?.id === sessionId ? lastSession : undefined);
  const wasDeleted = !isLoading && !session && displayedSession !== undefined;

  useEffect(() => {
    if (!wasDeleted) return;
    // Without a target, the action would bubble to the root stack.
    navigation.dispatch({ ...StackActions.popToTop(), target: navigation.getState()?.key });
  }, [wasDeleted, navigation]);

  return { session: displayedSession, isLoading };
}
