import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openForecast } from '@/components/forecast/open-forecast';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { listDayOutlooks } from '@/domain/planner/day-outlook';
import { hasPlan, type PlannerRow, type PlanOptions } from '@/domain/planner/planner';
import { useFormatter } from '@/hooks/use-formatter';

import { DateHeader } from './date-header';
import { DayCell, useDayCellText } from './day-cell';
import { getRowCalendar, useGridSizes } from './grid-layout';

export const CELL_HEIGHT = 38;

/** Memoized, so that the arrival of one spot's forecast renders only that row. */
export const GridRow = memo(function GridRow({
  options,
  ...row
}: PlannerRow & { options: PlanOptions }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const describeDay = useDayCellText();
  const { columnWidth, nameHeight } = useGridSizes(row.spot.name);
  const { dates, hasOwnDates } = getRowCalendar(row, options.now);
  const { spot, activity } = row;
  const days = hasPlan(row) ? listDayOutlooks(row, options) : [];

  return (
    <View testID="planner-row" style={{ paddingTop: nameHeight }}>
      {hasOwnDates && <DateHeader dates={dates} />}
      <View style={styles.cells}>
        {days.map((day, dayIndex) => (
          <Touchable
            key={day.start}
            label={t('planner.grid.cell', {
              spot: spot.name,
              date: formatDate(dates[dayIndex]!, 'weekdayDayMonth'),
              verdict: describeDay(day),
            })}
            onPress={() => openForecast(spot.id, { activityId: activity.id, dayTime: day.start })}
            style={[styles.cell, { width: columnWidth }]}
          >
            <DayCell day={day} height={CELL_HEIGHT} />
          </Touchable>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', height: MIN_TARGET_SIZE },
  cell: { paddingHorizontal: 1.5 },
});
