import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LimitScreen } from '@/components/ui/limit-screen';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { MAX_GEAR_COUNT } from '@/domain/gear';
import { useActivities } from '@/stores/activities';
import { useGear } from '@/stores/gear';

import { GearForm } from './gear-form';

export function AddGearScreen() {
  const { t } = useTranslation();
  const { activityId } = useLocalSearchParams<{ activityId?: string }>();
  const activity = useActivities().find(({ id }) => id === activityId);
  // A snapshot, so that the saved item does not trigger the limit during the transition.
  const [itemCount] = useState(useGear().length);
  if (!activity) return <NotFoundScreen />;
  if (itemCount < MAX_GEAR_COUNT) return <GearForm activity={activity} />;
  return (
    <LimitScreen
      header={t('gear.form.addTitle')}
      icon="bag-handle"
      title={t('gear.limit.title')}
      message={t('gear.limit.message', { limit: MAX_GEAR_COUNT })}
    />
  );
}
