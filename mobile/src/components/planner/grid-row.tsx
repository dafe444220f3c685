import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openForecast } from '@/components/forecast/open-forecast';
import { AppText } from '@/components/ui/app-text';
import { Skeleton } from '@/components/ui/skeleton';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { type DayOutlook, listDayOutlooks } from '@/domain/planner/day-outlook';
import type { PlanOptions } from '@/domain/planner/planner';
import { hasDifferentUtcOffset } from '@/domain/time-zone';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { listCalendarDates } from '@/lib/calendar-dates';
import type { PlannerRowState } from '@/queries/planner-rows';

import { DateHeader } from './date-header';
import { useDayCellText, DayCell } from './day-cell';

const TILE_HEIGHT = 32;

/** Memoized, so that the arrival of one spot's forecast renders only that row. */
export const GridRow = memo(function GridRow(props: PlannerRowState & { options: PlanOptions }) {
  const { spot, activity, plan, status, options } = props;
  const { now } = options;
  const describeDay = useDayCellText();
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isOnline = useIsOnline();
  const spotTimeZone =
    plan && hasDifferentUtcOffset(plan.timeZone, now) ? plan.timeZone : undefined;
  const dates = listCalendarDates(now, spotTimeZone);
  const hasOwnDates = dates[0] !== listCalendarDates(now)[0];

  function getCellLabel(day: DayOutlook, dayIndex: number): string {
    return t('planner.grid.cell', {
      spot: spot.name,
      date: formatDate(dates[dayIndex]!, 'weekdayDayMonth'),
      verdict: describeDay(day),
    });
  }

  return (
    <View testID="planner-row">
      <AppText variant="captionStrong">
        {spot.name}
        {spotTimeZone && (
          <AppText variant="caption" color="textSecondary">
            {` · ${formatDate(now, 'utcOffset', spotTimeZone)}`}
          </AppText>
        )}
        {status === 'seaMissing' && (
          <AppText variant="caption" color="textSecondary">
            {` · ${t('planner.grid.seaMissing')}`}
          </AppText>
        )}
      </AppText>
      {hasOwnDates && <DateHeader dates={dates} />}
      {plan ? (
        <View style={styles.cells}>
          {listDayOutlooks({ spot, activity, plan }, options).map((day, dayIndex) => (
            <Touchable
              key={day.start}
              label={getCellLabel(day, dayIndex)}
              onPress={() => openForecast(spot.id, { activityId: activity.id, dayTime: day.start })}
              style={styles.cell}
            >
              <DayCell day={day} height={TILE_HEIGHT} />
            </Touchable>
          ))}
        </View>
      ) : (
        <View style={styles.placeholder}>
          {status === 'unavailable' ? (
            <AppText variant="caption" color="textSecondary">
              {t(`forecast.${isOnline ? 'failed' : 'offline'}.title`)}
            </AppText>
          ) : (
            <Skeleton blocks={[{ height: TILE_HEIGHT }]} />
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cells: { flexDirection: 'row' },
  // Twelve columns cannot each be MIN_TARGET_SIZE wide. The targets keep its height and touch.
  cell: { flex: 1, minWidth: 0, paddingHorizontal: SPACING.xxs / 2 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    height: TILE_HEIGHT,
    borderRadius: RADIUS.sm,
  },
  placeholder: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
});
