import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import type { DateTimeInputProps } from '@/services/date-time-input';

import { AppText } from './app-text';

export function useDateTimeText({ mode, value, timeZone }: DateTimeInputProps): string {
  const { formatDate, formatTime } = useFormatter();
  return mode === 'date' ? formatDate(value, 'd MMM y', timeZone) : formatTime(value, timeZone);
}

/** The face of a date or time input, where the platform draws none. */
export function DateTimeChip({ text }: { text: string }) {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors.muted }]}>
      <AppText variant="rowTitle" isDense style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { padding: SPACING.sm, borderRadius: RADIUS.md },
  text: { fontVariant: ['tabular-nums'] },
});
