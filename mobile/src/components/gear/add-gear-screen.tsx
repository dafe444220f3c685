import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { RecordLimitGuard } from '@/components/ui/record-limit-guard';
import { MAX_GEAR_COUNT } from '@/domain/gear';
import { useActivities } from '@/stores/activities';
import { useGear } from '@/stores/gear';

import { GearForm } from './gear-form';

export function AddGearScreen() {
  const { t } = useTranslation();
  const { activityId } = useLocalSearchParams<{ activityId?: string }>();
  const activity = useActivities().find(({ id }) => id === activityId);
  const itemCount = useGear().length;
  if (!activity) return <NotFoundScreen />;

  return (
    <RecordLimitGuard
      scope="gear"
      header={t('gear.form.addTitle')}
      icon="bag-handle"
      recordCount={itemCount}
      limit={MAX_GEAR_COUNT}
    >
      <GearForm activity={activity} />
    </RecordLimitGuard>
  );
}
