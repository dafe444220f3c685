import { isWeekend } from 'date-fns/isWeekend';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useFormatter } from '@/hooks/use-formatter';

/** The column headings of the grid. Each cell's label has its own date, for screen readers. */
export function DateHeader({ dates }: { dates: number[] }) {
  const { formatDate } = useFormatter();
  return (
    <View aria-hidden style={styles.row}>
      {dates.map((date) => (
        <AppText
          key={date}
          variant={isWeekend(date) ? 'captionStrong' : 'caption'}
          color={isWeekend(date) ? 'brand' : 'textSecondary'}
          isCentered
          isDense
          style={styles.date}
        >
          {`${formatDate(date, 'weekdayInitial')}\n${formatDate(date, 'day')}`}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  date: { flex: 1 },
});
