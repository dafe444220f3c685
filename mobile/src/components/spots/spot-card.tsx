import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { WindSparkline } from '@/components/charts/wind-sparkline';
import { openForecast } from '@/components/forecast/open-forecast';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { Touchable } from '@/components/ui/touchable';
import { SHADOWS, SPACING } from '@/constants/theme';
import { getUpcomingHours } from '@/domain/forecast/forecast-days';
import type { Spot } from '@/domain/spot';
import { CARD_HOUR_COUNT } from '@/domain/verdict/outlook';
import { useSpotState, type SpotResult } from '@/hooks/forecast/use-spot-states';
import { useIsOnline } from '@/hooks/use-is-online';
import { useQuarterHour } from '@/hooks/use-now';
import { useSetting } from '@/stores/settings';
import { moveSpot } from '@/stores/spots';

import { CurrentWind } from './current-wind';
import { FavouriteButton } from './favourite-button';
import { SpotNotices } from './spot-notices';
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
  const result = useSpotState(spot, useSetting('defaultModel'));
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
            <SpotSubtitle state={result} />
          </Touchable>
          <FavouriteButton spot={spot} />
        </View>
        <SpotCardBody result={result} />
      </Card>
    </Pressable>
  );
});

function SpotCardBody({ result }: { result: SpotResult }) {
  const { t } = useTranslation();
  const now = useQuarterHour();
  const isOnline = useIsOnline();
  const { spot, conditions, forecast, status, refresh } = result;

  if (status === 'unavailable') {
    return (
      <Banner
        icon="cloud-offline-outline"
        message={t(`forecast.${isOnline ? 'failed' : 'offline'}.title`)}
        action={{ label: t('actions.retry'), onPress: () => void refresh() }}
      />
    );
  }
  if (!forecast) return <Skeleton blocks={[...SKELETON_BLOCKS]} />;

  const hours = getUpcomingHours(forecast, now, SPARKLINE_HOUR_COUNT);
  return (
    <>
      <CurrentWind hour={hours[0]!} isFlatWater={spot.isFlatWater} />
      <WindSparkline hours={hours} timeZone={forecast.timeZone} />
      <SpotVerdicts
        spot={spot}
        conditions={conditions}
        forecast={forecast}
        hours={hours.slice(0, CARD_HOUR_COUNT)}
      />
      <SpotNotices result={result} />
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
