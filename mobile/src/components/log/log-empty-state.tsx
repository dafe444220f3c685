import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { useSpots } from '@/stores/spots';

import { ImportTrackButton } from './import-track-button';

export function LogEmptyState() {
  const { t } = useTranslation();
  const hasSpots = useSpots().length > 0;
  return (
    <EmptyState
      icon="journal"
      title={t('log.empty.title')}
      message={t(hasSpots ? 'log.empty.message' : 'log.empty.noSpotMessage')}
      action={{
        label: t(hasSpots ? 'log.add' : 'log.empty.addSpot'),
        onPress: () => router.push(hasSpots ? '/session/new' : '/spot/new'),
      }}
    >
      <ImportTrackButton />
    </EmptyState>
  );
}
