import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLimitGuard } from '@/components/ui/record-limit-guard';
import { createStartingActivity, MAX_ACTIVITY_COUNT } from '@/domain/activity';
import { useActivities } from '@/stores/activities';
import { useSpots } from '@/stores/spots';

import { ActivityForm } from './activity-form';

export function AddActivityScreen() {
  const { t } = useTranslation();
  const { origin } = useLocalSearchParams<{ origin?: string }>();
  const offersSpots = useSpots().length > 0 && origin !== 'spot';
  const activityCount = useActivities().length;
  const [activity] = useState(() => ({ ...createStartingActivity('kitesurf'), id: randomUUID() }));

  function openSpots(): void {
    router.replace(`/activity/spots/${activity.id}`);
  }

  return (
    <RecordLimitGuard
      scope="activities"
      header={t('activities.form.newTitle')}
      icon="options"
      recordCount={activityCount}
      limit={MAX_ACTIVITY_COUNT}
    >
      <ActivityForm
        activity={activity}
        isNew
        navigateAfterSave={offersSpots ? openSpots : undefined}
      />
    </RecordLimitGuard>
  );
}
