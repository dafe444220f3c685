import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { BackButton, Screen } from '@/components/ui/screen';
import { useNow } from '@/hooks/use-now';
import { createSessionValues } from '@/lib/forms/session-form';
import { useActivities } from '@/stores/activities';
import { useSessions } from '@/stores/sessions';
import { useSpots } from '@/stores/spots';

import { LoadingSessionScreen } from './loading-session-screen';
import { SessionForm } from './session-form';

/** Returns the record of the first of `preferredIds` that exists, or else the first record. */
function findPreferredRecord<Item extends { id: string }>(
  items: Item[],
  preferredIds: (string | undefined)[],
): Item | undefined {
  return preferredIds.flatMap((id) => items.filter((item) => item.id === id))[0] ?? items[0];
}

/** Without parameters, the spot is that of the last session, and the activity the last one there. */
export function AddSessionScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ spotId?: string; activityId?: string }>();
  const { sessions, isLoading } = useSessions();
  const now = useNow();
  const spot = findPreferredRecord(useSpots(), [params.spotId, sessions[0]?.spotId]);
  const activity = findPreferredRecord(useActivities(), [
    params.activityId,
    sessions.find(({ spotId }) => spotId === spot?.id)?.activityId,
    ...(spot?.activityIds ?? []),
  ]);

  if (isLoading) return <LoadingSessionScreen title={t('sessionForm.newTitle')} />;
  if (spot && activity) return <SessionForm values={createSessionValues(spot, activity, now)} />;

  const emptyStateKey = spot ? 'noActivities' : 'noSpots';
  return (
    <Screen title={t('sessionForm.newTitle')} headerLeft={<BackButton />}>
      <EmptyState
        icon="book"
        title={t(`sessionForm.${emptyStateKey}.title`)}
        message={t(`sessionForm.${emptyStateKey}.message`)}
        action={{
          label: t(spot ? 'spotForm.activities.add' : 'spots.add'),
          onPress: () => router.replace(spot ? '/activity/new' : '/spot/new'),
        }}
      />
    </Screen>
  );
}
