import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { openForecast } from '@/components/forecast/open-forecast';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { Touchable } from '@/components/ui/touchable';
import { DENSE_FONT_SCALE_LIMIT, SHADOWS, SPACING } from '@/constants/theme';
import { isLedBySwell, isWaterSport } from '@/domain/activity';
import { getHourAt } from '@/domain/forecast/forecast-days';
import type { Spot } from '@/domain/spot';
import { useSpotState, type SpotResult } from '@/hooks/forecast/use-spot-states';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useIsOnline } from '@/hooks/use-is-online';
import { useQuarterHour } from '@/hooks/use-now';
import { useSpotActivities } from '@/stores/activities';
import { useSetting } from '@/stores/settings';
import { moveSpot } from '@/stores/spots';

import { FavouriteButton } from './favourite-button';
import { LeadingMeasure, OtherMeasures } from './spot-measures';
import { SpotNotices } from './spot-notices';
import { SpotSubtitle } from './spot-subtitle';
import { SpotVerdicts } from './spot-verdicts';
import { SpotWeek, WeekPlaceholder } from './spot-week';
import { TideLine } from './tide-line';

const SKELETON_BLOCKS = [{ height: 28, width: '45%' }, { height: 44 }] as const;
/** Several chips push the other measures onto their own line, and the week gets a caption. */
const TALL_SKELETON_BLOCKS = [
  SKELETON_BLOCKS[0],
  { height: 16, width: '35%' },
  { height: 60 },
] as const;
/** A longer name takes the header's whole width, and the tiles go under it. */
const MAX_INLINE_NAME_LENGTH = 24;
const TITLE_LETTER_WIDTH = 10;

interface SpotCardProps {
  spot: Spot;
  isDragged: boolean;
  onDragStart: () => void;
}

export const SpotCard = memo(function SpotCard({ spot, isDragged, onDragStart }: SpotCardProps) {
  const { t } = useTranslation();
  const result = useSpotState(spot, useSetting('defaultModel'));
  const { conditions, forecast } = result;
  const activities = useSpotActivities(spot);
  const now = useQuarterHour();
  const hour = forecast && getHourAt(forecast, now);
  const { fontScale } = useWindowDimensions();
  const isStacked =
    useIsNarrow() ||
    fontScale > DENSE_FONT_SCALE_LIMIT ||
    spot.name.length > MAX_INLINE_NAME_LENGTH;
  // The week and the tide wait until the current conditions are on screen.
  const showsOutlook = useDeferredValue(forecast !== undefined, false);
  const showsTide = spot.tideRule ? activities.some(isWaterSport) : activities.some(isLedBySwell);
  const pressHandlers = { onPress: () => openForecast(spot.id), onLongPress: onDragStart };

  const leading = hour && <LeadingMeasure hour={hour} activity={activities[0]} />;
  const others = hour && (
    <OtherMeasures spot={spot} hour={hour} activity={activities[0]} conditions={conditions} />
  );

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
          <View style={styles.headline}>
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
              style={[styles.name, { flexBasis: estimateWordWidth(spot.name) * fontScale }]}
              {...pressHandlers}
            >
              <AppText variant="title">{spot.name}</AppText>
              {forecast && showsOutlook && showsTide && (
                <TideLine spot={spot} forecast={forecast} />
              )}
              <SpotSubtitle state={result} />
            </Touchable>
            {!isStacked && leading}
          </View>
          <FavouriteButton spot={spot} onLongPress={onDragStart} />
        </View>
        {forecast ? (
          <>
            {isStacked && (
              <View style={styles.measures}>
                {leading}
                {others}
              </View>
            )}
            <SpotVerdicts
              state={result}
              accessory={!isStacked && others}
              onLongPress={onDragStart}
            />
            {activities.length > 0 &&
              (showsOutlook ? (
                <SpotWeek state={result} onLongPress={onDragStart} />
              ) : (
                <WeekPlaceholder activityCount={activities.length} />
              ))}
            <SpotNotices result={result} />
          </>
        ) : (
          <MissingForecast result={result} />
        )}
      </Card>
    </Pressable>
  );
});

/** Returns the width of the longest word of `name`. With less room, the tiles wrap under the name. */
function estimateWordWidth(name: string): number {
  return Math.max(...name.split(/[\s-]/).map((word) => word.length)) * TITLE_LETTER_WIDTH;
}

function MissingForecast({ result: { spot, status, refresh } }: { result: SpotResult }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const blocks = spot.activityIds.length > 1 ? TALL_SKELETON_BLOCKS : SKELETON_BLOCKS;
  if (status === 'loading') return <Skeleton blocks={[...blocks]} />;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={t(`forecast.${isOnline ? 'failed' : 'offline'}.title`)}
      action={{ label: t('actions.retry'), onPress: () => void refresh() }}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  pressed: { opacity: 0.8 },
  dragged: { boxShadow: SHADOWS.floating, transform: [{ scale: 1.02 }] },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -10 },
  headline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: SPACING.xs,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  measures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
