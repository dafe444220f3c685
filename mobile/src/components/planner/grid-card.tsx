import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import type { PlanOptions } from '@/domain/planner/planner';
import { listCalendarDates } from '@/lib/calendar-dates';
import type { PlannerRowState } from '@/queries/planner-rows';

import { DateHeader } from './date-header';
import { getRowCalendar, useGridSizes } from './grid-layout';
import { GridRow } from './grid-row';
import { GridRowLabel } from './grid-row-label';
import { useLinkedScroll, type ScrollGroup } from './use-linked-scroll';

interface GridCardProps {
  rows: PlannerRowState[];
  options: PlanOptions;
  hasTitle: boolean;
  scrollGroup: ScrollGroup;
}

/** A section of the grid. Each has the dates, so that they stay in view in a long grid. */
export function GridCard({ rows, options, hasTitle, scrollGroup }: GridCardProps) {
  const { t } = useTranslation();
  const { datesHeight } = useGridSizes();
  const scrollProps = useLinkedScroll(scrollGroup);
  const hasPhoneDates = rows.some((row) => !getRowCalendar(row, options.now).hasOwnDates);
  return (
    <Card
      title={hasTitle ? t('planner.grid.title') : undefined}
      info={t('planner.grid.info')}
      style={styles.card}
    >
      <View>
        <ScrollView
          testID="planner-days"
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.days}
          contentContainerStyle={styles.daysContent}
          {...scrollProps}
        >
          {hasPhoneDates && <DateHeader dates={listCalendarDates(options.now)} />}
          {rows.map((row) => (
            <GridRow key={row.spot.id} options={options} {...row} />
          ))}
        </ScrollView>
        <View style={[styles.labels, { top: hasPhoneDates ? datesHeight : 0 }]}>
          {rows.map((row) => (
            <GridRowLabel key={row.spot.id} row={row} now={options.now} />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  // The days run to the card's edges, so that a cut column shows that there are more.
  days: { marginHorizontal: -SPACING.lg },
  daysContent: { flexDirection: 'column', paddingHorizontal: SPACING.lg - SPACING.xxs },
  labels: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
