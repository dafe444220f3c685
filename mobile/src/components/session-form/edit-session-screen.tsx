import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/ui/not-found-screen';
import type { Session } from '@/domain/sessions/session';
import { getSessionValues } from '@/lib/forms/session-form';
import { useActivities } from '@/stores/activities';
import { useSession } from '@/stores/sessions';
import { useSpots } from '@/stores/spots';

import { LoadingSessionScreen } from './loading-session-screen';
import { SessionForm } from './session-form';

export function EditSessionScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { session, isLoading } = useSession(id);
  if (isLoading) return <LoadingSessionScreen title={t('sessionForm.editTitle')} />;
  return <EditSessionContent key={id} initialSession={session} />;
}

function EditSessionContent({ initialSession }: { initialSession: Session | undefined }) {
  // Kept, so that a deleted session's form stays on screen during the transition.
  const [session] = useState(initialSession);
  const spots = useSpots();
  const activities = useActivities();
  if (!session) return <NotFoundScreen />;
  return <SessionForm session={session} values={getSessionValues(session, spots, activities)} />;
}
