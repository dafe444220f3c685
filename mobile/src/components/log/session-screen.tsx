import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DataCredits } from '@/components/forecast/data-credits';
import { Button, TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { BackButton, Screen, ScreenScroll, screenStyles } from '@/components/ui/screen';
import type { Session } from '@/domain/sessions/session';
import { deleteSession, useSessions } from '@/stores/sessions';

import { DeleteSessionButton } from './delete-session-button';
import { LogSkeleton } from './log-skeleton';
import { MissingConditionsCard } from './missing-conditions-card';
import { openSessionPicker } from './open-session-picker';
import { SessionConditionsCard } from './session-conditions-card';
import { SessionNotes } from './session-notes';
import { SessionSummaryCard } from './session-summary-card';
import { SnapshotBanner } from './snapshot-banner';
import { SnapshotTable } from './snapshot-table';
import { useDisplayedSession } from './use-displayed-session';

export function SessionScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { session, isLoading } = useDisplayedSession(id);
  if (!session && !isLoading) return <NotFoundScreen />;

  const editButton = session && (
    <TextButton
      label={t('actions.edit')}
      onPress={() => router.push({ pathname: '/session/edit/[id]', params: { id } })}
      style={screenStyles.headerAction}
    />
  );
  return (
    <Screen title={t('log.detail.title')} headerLeft={<BackButton />} headerRight={editButton}>
      {session ? <SessionDetails session={session} /> : <LogSkeleton />}
    </Screen>
  );
}

function SessionDetails({ session }: { session: Session }) {
  const { t } = useTranslation();
  const hasOtherSessions = useSessions().sessions.length > 1;
  const hasConditions = session.snapshot.length > 0;

  return (
    <ScreenScroll>
      <SessionSummaryCard session={session} />
      <SnapshotBanner session={session} />
      {hasConditions ? (
        <SessionConditionsCard session={session} />
      ) : (
        <MissingConditionsCard session={session} />
      )}
      <Card title={t('log.gearAndNotes')}>
        <SessionNotes session={session} emptyText={t('log.detail.noNotes')} />
      </Card>
      {hasConditions && <SnapshotTable session={session} />}
      {hasOtherSessions && (
        <Button
          variant="secondary"
          icon="git-compare-outline"
          label={t('log.detail.compare')}
          onPress={() => openSessionPicker(session.id)}
        />
      )}
      <DeleteSessionButton session={session} onConfirm={() => deleteSession(session.id)} />
      {hasConditions && <DataCredits />}
    </ScreenScroll>
  );
}
