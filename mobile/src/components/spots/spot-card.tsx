import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { WindSparkline } from '@/components/charts/wind-sparkline';
import { openForecast } from '@/components/forecast/open-forecast';
import { SeaNotice } from '@/components/forecast/sea-notice';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { Touchable } from '@/components/ui/touchable';
import { SHADOWS, SPACING } from '@/constants/theme';
import { getUpcomingHours } from '@/domain/forecast/forecast-days';
import { CARD_HOUR_COUNT } from '@/domain/verdict/outlook';
import type { Spot } from '@/domain/spot';
import { HOUR_BOUNDARY_RESOLUTION_MS, useNow } from '@/hooks/use-now';
import { useSpotForecast } from '@/hooks/forecast/use-spot-forecast';
import type { SpotForecastResult } from '@/hooks/forecast/use-spot-forecasts';
import { useSetting } from '@/stores/settings';
import { moveSpot } from '@/stores/spots';

import { FavouriteButton } from './favourite-button';
import { SpotConditions } from './spot-conditions';
import { SpotSubtitle } from './spot-subtitle';
import { SpotVerdicts } from './spot-verdicts';

const SPARKLINE_HOUR_COUNT = 24;
const SKELETON_BLOCKS = [
  { height: 40, width: '55%' },
  { height: 44 },
  { height: 28, width: '40%' },
] as const;

interface SpotCardProps {
  spot: Spot;
  isDragged: boolean;
  onDragStart: () => void;
}

export const SpotCard = memo(function SpotCard({ spot, isDragged, onDragStart }: SpotCardProps) {
  const { t } = useTranslation();
  const result = useSpotForecast(spot, useSetting('defaultModel'));
  const pressHandlers = { onPress: () => openForecast(spot.id), onLongPress: onDragStart };

  // The whole card takes touches. Screen readers use its name, so that the chips stay reachable.
  return (
    <Pressable
      testID="spot-card"
      accessible={false}
      tabIndex={-1}
      style={({ pressed }) => pressed && !isDragged && styles.pressed}
      {...pressHandlers}
    >
      <Card style={[styles.card, isDragged && styles.dragged]}>
        <View style={styles.header}>
          <Touchable
            label={spot.name}
            accessibilityHint={t('spots.openHint')}
            accessibilityActions={[
              { name: 'moveUp', label: t('actions.moveUp') },
              { name: 'moveDown', label: t('actions.moveDown') },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              moveSpot(spot.id, nativeEvent.actionName === 'moveUp' ? -1 : 1)
            }
            style={styles.name}
            {...pressHandlers}
          >
            <AppText variant="title">{spot.name}</AppText>
            <SpotSubtitle spot={spot} forecast={result.forecast} />
          </Touchable>
          <FavouriteButton spot={spot} />
        </View>
        <SpotCardBody spot={spot} result={result} />
      </Card>
    </Pressable>
  );
});

function SpotCardBody({ spot, result }: { spot: Spot; result: SpotForecastResult }) {
  const { t } = useTranslation();
  const now = useNow(HOUR_BOUNDARY_RESOLUTION_MS);
  const { forecast, status, refresh } = result;

  if (status === 'offline' || status === 'failed') {
    return (
      <Banner
        icon="cloud-offline-outline"
        message={t(`forecast.${status}.title`)}
        action={{ label: t('actions.retry'), onPress: () => void refresh() }}
      />
    );
  }
  if (!forecast) return <Skeleton blocks={[...SKELETON_BLOCKS]} />;

  const hours = getUpcomingHours(forecast, now, SPARKLINE_HOUR_COUNT);
  return (
    <>
      <SpotConditions hour={hours[0]!} isFlatWater={spot.isFlatWater} />
      <WindSparkline hours={hours} timeZone={forecast.timeZone} />
      <SpotVerdicts spot={spot} forecast={forecast} hours={hours.slice(0, CARD_HOUR_COUNT)} />
      <SeaNotice spotId={spot.id} seaStatus={forecast.seaStatus} onRetry={refresh} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md },
  pressed: { opacity: 0.8 },
  dragged: { boxShadow: SHADOWS.floating, transform: [{ scale: 1.02 }] },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -10 },
  name: { flex: 1 },
});
