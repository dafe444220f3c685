import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DataCredits } from '@/components/forecast/data-credits';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { BackButton, Screen, ScreenScroll } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { isWaterSport } from '@/domain/activity';
import type { Session } from '@/domain/sessions/session';
import { deleteSession, useSessions } from '@/stores/sessions';

import { DeleteSessionButton } from './delete-session-button';
import { LogSkeleton } from './log-skeleton';
import { MissingConditionsCard } from './missing-conditions-card';
import { openSessionPicker } from './open-session-picker';
import { SessionConditionsCard } from './session-conditions-card';
import { SessionNotes } from './session-notes';
import { SessionPicture } from './session-picture';
import { SessionSummaryCard } from './session-summary-card';
import { SnapshotBanner } from './snapshot-banner';
import { SnapshotTable } from './snapshot-table';
import { useDisplayedSession } from './use-displayed-session';
import { useSessionText } from './use-session-text';

const TRACK_PICTURE_HEIGHT = 208;
const SPOT_PICTURE_HEIGHT = 120;

export function SessionScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { session, isLoading } = useDisplayedSession(id);
  const { getSpotName } = useSessionText();
  if (!session && !isLoading) return <NotFoundScreen />;

  const editButton = session && (
    <IconButton
      icon="create-outline"
      label={t('actions.edit')}
      onPress={() => router.push({ pathname: '/session/edit/[id]', params: { id } })}
    />
  );
  return (
    <Screen
      title={session ? getSpotName(session) : t('log.detail.title')}
      hasNarrowSides
      headerLeft={<BackButton />}
      headerRight={editButton}
    >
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
      <SessionPicture
        track={session.track}
        position={session.spot}
        isOnWater={isWaterSport(session.activity)}
        height={session.track ? TRACK_PICTURE_HEIGHT : SPOT_PICTURE_HEIGHT}
        style={styles.picture}
      />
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
      <DataCredits />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of ScreenScroll.
  picture: { marginTop: -SPACING.md, marginHorizontal: -SPACING.lg },
});
