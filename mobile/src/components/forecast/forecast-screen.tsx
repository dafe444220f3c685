import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FavouriteButton } from '@/components/spots/favourite-button';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import { LinkedWindowSheet } from '@/components/window/linked-window-sheet';
import { useForecastSelection } from '@/stores/forecast-selection';
import { useSetting } from '@/stores/settings';
import { useSpots } from '@/stores/spots';

import { ForecastPage } from './forecast-page';
import { SpotSwitcher } from './spot-switcher';

export function ForecastScreen({ headerLeft }: Pick<ScreenProps, 'headerLeft'>) {
  const { t } = useTranslation();
  const spots = useSpots();
  const lastSpotId = useSetting('lastSpotId');
  const openCount = useForecastSelection((selection) => selection.openCount);
  const spot = spots.find(({ id }) => id === lastSpotId) ?? spots[0];

  if (!spot) {
    return (
      <Screen title={t('tabs.forecast')}>
        <EmptyState
          icon="partly-sunny"
          title={t('forecast.empty.title')}
          message={t('forecast.empty.message')}
          action={{ label: t('spots.add'), onPress: () => router.push('/spot/new') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={<SpotSwitcher key={openCount} spot={spot} />}
      headerLeft={headerLeft}
      headerRight={
        <>
          <FavouriteButton spot={spot} />
          <IconButton
            icon="create-outline"
            label={t('forecast.editSpot')}
            onPress={() => router.push(`/spot/${spot.id}`)}
          />
        </>
      }
    >
      <ForecastPage key={`${spot.id}:${openCount}`} spot={spot} />
      <LinkedWindowSheet key={openCount} spot={spot} />
    </Screen>
  );
}
