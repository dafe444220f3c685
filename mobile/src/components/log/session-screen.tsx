import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DataCredits } from '@/components/forecast/data-credits';
import { Button, TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { BackButton, Screen, ScreenScroll, screenStyles } from '@/components/ui/screen';
import type { Session } from '@/domain/session';
import { useConfirmSessionDeletion } from '@/hooks/use-confirm-session-deletion';
import { goBack } from '@/lib/navigation';
import { deleteSession, useSession, useSessions } from '@/stores/sessions';

import { openSessionPicker } from './log-navigation';
import { LogSkeleton } from './log-skeleton';
import { MissingConditionsCard } from './missing-conditions-card';
import { SessionNotes } from './session-notes';
import { SessionConditionsCard, SessionSummaryCard } from './session-summary-card';
import { SnapshotTable } from './snapshot-table';

export function SessionScreen() {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmSessionDeletion();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { session: storedSession, isLoading } = useSession(id);
  // Kept so that a deletion does not replace the closing screen with NotFoundScreen.
  const [deletedSession, setDeletedSession] = useState<Session>();
  const session = storedSession ?? deletedSession;
  if (!session && !isLoading) return <NotFoundScreen />;

  async function requestDeletion(target: Session): Promise<void> {
    if (!(await confirmDeletion(target))) return;
    setDeletedSession(target);
    goBack();
    await deleteSession(target.id);
  }

  const editButton = session && (
    <TextButton
      label={t('actions.edit')}
      onPress={() => router.push({ pathname: '/session/edit/[id]', params: { id } })}
      style={screenStyles.headerAction}
    />
  );
  return (
    <Screen title={t('log.detail.title')} headerLeft={<BackButton />} headerRight={editButton}>
      {session ? (
        <SessionDetails session={session} onDelete={() => void requestDeletion(session)} />
      ) : (
        <LogSkeleton />
      )}
    </Screen>
  );
}

function SessionDetails({ session, onDelete }: { session: Session; onDelete: () => void }) {
  const { t } = useTranslation();
  const hasOtherSessions = useSessions().sessions.length > 1;
  const hasConditions = session.snapshot.length > 0;
  return (
    <ScreenScroll>
      <SessionSummaryCard session={session} />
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
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('log.detail.delete')}
        onPress={onDelete}
      />
      {hasConditions && <DataCredits />}
    </ScreenScroll>
  );
}
