import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { BackButton, Screen } from '@/components/ui/screen';
import { useSpots } from '@/stores/spots';

import { ReportForm } from './report-form';

export function ReportScreen() {
  const { t } = useTranslation();
  const { spotId } = useLocalSearchParams<{ spotId?: string }>();
  const spots = useSpots();
  const initialSpot = spots.find(({ id }) => id === spotId);
  const [firstSpot, ...otherSpots] = spots;
  if (firstSpot) return <ReportForm spots={[firstSpot, ...otherSpots]} initialSpot={initialSpot} />;
  return (
    <Screen title={t('reportForm.title')} headerLeft={<BackButton />}>
      <EmptyState
        icon="megaphone"
        title={t('reportForm.noSpots.title')}
        message={t('reportForm.noSpots.message')}
        action={{ label: t('spots.add'), onPress: () => router.replace('/spot/new') }}
      />
    </Screen>
  );
}
