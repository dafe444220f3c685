import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LimitScreen } from '@/components/ui/limit-screen';
import { createStartingActivity, MAX_ACTIVITY_COUNT } from '@/domain/activity';
import { activityCollection } from '@/stores/collections';
import { useSpots } from '@/stores/spots';

import { ActivityForm } from './activity-form';

export function AddActivityScreen() {
  const { t } = useTranslation();
  const { origin } = useLocalSearchParams<{ origin?: string }>();
  const offersSpots = useSpots().length > 0 && origin !== 'spot';
  // Read once, so that saving the last allowed activity does not replace the closing form.
  const [isAtLimit] = useState(() => activityCollection.getValue().length >= MAX_ACTIVITY_COUNT);
  const [activity] = useState(() => ({ ...createStartingActivity('kitesurf'), id: randomUUID() }));

  function openSpots(): void {
    router.replace(`/activity/spots/${activity.id}`);
  }

  if (!isAtLimit) {
    return (
      <ActivityForm
        activity={activity}
        isNew
        navigateAfterSave={offersSpots ? openSpots : undefined}
      />
    );
  }
  return (
    <LimitScreen
      header={t('activities.form.newTitle')}
      icon="options"
      title={t('activities.limit.title')}
      message={t('activities.limit.message', { limit: MAX_ACTIVITY_COUNT })}
    />
  );
}
