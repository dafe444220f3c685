import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import type { PlanOptions } from '@/domain/planner/planner';
import { listCalendarDates } from '@/lib/calendar-dates';
import type { PlannerRowState } from '@/queries/planner-rows';

import { DateHeader } from './date-header';
import { GridRow } from './grid-row';

interface GridCardProps {
  rows: PlannerRowState[];
  options: PlanOptions;
  hasTitle: boolean;
}

/** A section of the grid. Each has the dates, so that they stay in view in a long grid. */
export function GridCard({ rows, options, hasTitle }: GridCardProps) {
  const { t } = useTranslation();
  return (
    <Card
      title={hasTitle ? t('planner.grid.title') : undefined}
      info={t('planner.grid.info')}
      style={styles.card}
    >
      <DateHeader dates={listCalendarDates(options.now)} />
      <View>
        {rows.map((row) => (
          <GridRow key={row.spot.id} options={options} {...row} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
});
