import { isWeekend } from 'date-fns/isWeekend';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useFormatter } from '@/hooks/use-formatter';

import { useGridSizes } from './grid-layout';

/** The column headings of the grid. Each cell's label has its own date, for screen readers. */
export function DateHeader({ dates }: { dates: number[] }) {
  const { formatDate } = useFormatter();
  const { columnWidth, datesHeight } = useGridSizes();
  return (
    <View aria-hidden style={[styles.row, { height: datesHeight }]}>
      {dates.map((date) => (
        <AppText
          key={date}
          variant={isWeekend(date) ? 'captionStrong' : 'caption'}
          color={isWeekend(date) ? 'brand' : 'textSecondary'}
          isCentered
          isDense
          style={{ width: columnWidth }}
        >
          {`${formatDate(date, 'shortWeekday')}\n${formatDate(date, 'day')}`}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
