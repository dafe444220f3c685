import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { openForecast } from '@/components/forecast/open-forecast';
import { DayCell, useDayCellText } from '@/components/planner/day-cell';
import { AppText } from '@/components/ui/app-text';
import { Skeleton } from '@/components/ui/skeleton';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TARGET_SIZE, SPACING, TEXT_VARIANTS } from '@/constants/theme';
import { CARD_DAY_COUNT, pickBestWeek } from '@/domain/verdict/card-outlook';
import { useDayOutlooks } from '@/hooks/forecast/use-day-outlooks';
import { useModelComparisons } from '@/hooks/forecast/use-model-comparisons';
import { useFormatter } from '@/hooks/use-formatter';
import type { SpotState } from '@/queries/spot-state';
import { useSpotActivities } from '@/stores/activities';

const CELL_INSET = SPACING.xxs;
/** The page's margins, and the card's padding and borders. */
const CONTENT_INSET = 4 * SPACING.lg + 2;
/** How far the days can extend into the card's padding, on each side. */
const MAX_OVERHANG = SPACING.sm;

/** The next days of the spot's best activity, up to a week. It downloads no other model. */
export function SpotWeek({ state, onLongPress }: { state: SpotState; onLongPress: () => void }) {
  const { t } = useTranslation();
  const { formatActivityName, formatDate } = useFormatter();
  const describeDay = useDayCellText();
  const contentWidth = useWindowDimensions().width - CONTENT_INSET;
  const { spot, forecast } = state;
  const activities = useSpotActivities(spot);
  const { modelsBySpotId } = useModelComparisons([spot], { isPassive: true });
  const week = pickBestWeek(useDayOutlooks(state, activities, modelsBySpotId));
  if (!week || !forecast) return <WeekPlaceholder activityCount={activities.length} />;

  const activityName = formatActivityName(week.activity);
  const maxDayCount = Math.floor((contentWidth + 2 * MAX_OVERHANG) / MIN_TARGET_SIZE);
  const dayCount = Math.min(CARD_DAY_COUNT, maxDayCount);
  const overhang = Math.max(CELL_INSET, (dayCount * MIN_TARGET_SIZE - contentWidth) / 2);
  return (
    <View testID="spot-week">
      {activities.length > 1 && (
        <AppText variant="micro" color="textSecondary" style={styles.caption}>
          {t('spots.week.caption', { activity: activityName })}
        </AppText>
      )}
      <View style={[styles.days, { marginHorizontal: -overhang }]}>
        {week.days.slice(0, dayCount).map((day, dayIndex) => {
          const dayName =
            dayIndex === 0
              ? t('spots.week.today')
              : formatDate(day.start, 'shortWeekday', forecast.timeZone);
          return (
            <Touchable
              key={day.start}
              label={t('spots.week.day', {
                day: formatDate(day.start, 'weekdayDay', forecast.timeZone),
                activity: activityName,
                outlook: describeDay(day),
              })}
              onPress={() =>
                openForecast(spot.id, { activityId: week.activity.id, dayTime: day.start })
              }
              onLongPress={onLongPress}
              style={styles.day}
            >
              <DayCell day={day} />
              <AppText
                variant={day.isWeekend ? 'captionStrong' : 'caption'}
                color={day.isWeekend ? 'brand' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                isCentered
              >
                {dayName}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

/** Has the height of `SpotWeek`, so that the cards below do not move. */
export function WeekPlaceholder({ activityCount }: { activityCount: number }) {
  const captionHeight = activityCount > 1 ? TEXT_VARIANTS.micro.lineHeight + SPACING.xxs : 0;
  return <Skeleton blocks={[{ height: MIN_TARGET_SIZE + captionHeight }]} />;
}

const styles = StyleSheet.create({
  caption: { marginBottom: SPACING.xxs },
  days: { flexDirection: 'row' },
  day: { flex: 1, gap: SPACING.xxs, paddingHorizontal: CELL_INSET },
});
